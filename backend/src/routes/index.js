import { healthRoutes } from "./health.routes.js";

// Each makes a router from the context. Routers spell out whole paths, and guard each route with `allow`.

/** Routes that read large bodies themselves, once they know who is calling. */
export const BULK_ROUTES = [];

/** Routes whose bodies are small JSON. */
export const ROUTES = [healthRoutes];
