import { appLinkRoutes } from "./appLinks.routes.js";
import { authRoutes } from "./auth.routes.js";
import { classRoutes } from "./class.routes.js";
import { confirmationRoutes } from "./confirmations.routes.js";
import { deviceRoutes } from "./devices.routes.js";
import { fileRoutes } from "./files.routes.js";
import { guestRoutes } from "./guests.routes.js";
import { healthRoutes } from "./health.routes.js";
import { importRoutes } from "./imports.routes.js";
import { labSheetRoutes } from "./labSheets.routes.js";
import { meRoutes } from "./me.routes.js";
import { messageRoutes } from "./messages.routes.js";
import { pagesRoutes } from "./pages.routes.js";
import { peopleRoutes } from "./people.routes.js";
import { placementRoutes } from "./placements.routes.js";
import { reportRoutes } from "./reports.routes.js";
import { reviewRoutes } from "./review.routes.js";
import { rulingRoutes } from "./rulings.routes.js";
import { standingRoutes } from "./standing.routes.js";
import { syncRoutes } from "./sync.routes.js";

// Each makes a router from the context. Routers spell out whole paths, and guard each route with `allow`.

/** Routes that read large bodies themselves, once the caller is known or counted. */
export const BULK_ROUTES = [syncRoutes, importRoutes, confirmationRoutes];

/** Routes whose bodies are small JSON. */
export const ROUTES = [
  authRoutes,
  fileRoutes,
  meRoutes,
  reviewRoutes,
  rulingRoutes,
  appLinkRoutes,
  classRoutes,
  standingRoutes,
  labSheetRoutes,
  peopleRoutes,
  guestRoutes,
  placementRoutes,
  reportRoutes,
  healthRoutes,
  messageRoutes,
  deviceRoutes,
  pagesRoutes,
];
