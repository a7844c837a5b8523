import { Router } from "express";
import { reply } from "../middleware/envelope.js";

/**
 * Says that the server is ready.
 * @returns {Router}
 */
export function healthRoutes() {
  return Router().get(
    "/health",
    reply(() => ({ status: "ok" })),
  );
}
