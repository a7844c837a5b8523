import { classRoutes } from "./class.routes.js";
import { healthRoutes } from "./health.routes.js";
import { importRoutes } from "./imports.routes.js";
import { peopleRoutes } from "./people.routes.js";
import { reportRoutes } from "./reports.routes.js";

// Each makes a router from the context. Routers spell out whole paths, and guard each route with `allow`.

/** Routes that read large bodies themselves, once they know who is calling. */
export const BULK_ROUTES = [importRoutes];

/** Routes whose bodies are small JSON. */
export const ROUTES = [classRoutes, peopleRoutes, reportRoutes, healthRoutes];
