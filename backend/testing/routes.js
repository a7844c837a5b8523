import { createApp } from "../src/app.js";

function routesIn({ stack }) {
  return stack.flatMap(({ route, handle }) => {
    if (route) return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack ? routesIn(handle) : [];
  });
}

/**
 * Every route of the API, such as "GET /files/:id".
 * @param {{ context: object }} server
 * @returns {string[]}
 */
export const routesOf = ({ context }) => routesIn(createApp(context).router);
