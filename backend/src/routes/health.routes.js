import { Router } from "express";
import { reply } from "../middleware/envelope.js";
import { readinessCheck } from "../services/readiness.service.js";

/**
 * Tells a phone that the server can be reached, and a monitor whether it can do its work.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function healthRoutes(context) {
  return Router()
    .get(
      "/health",
      reply(() => ({ status: "ok" })),
    )
    .get("/ready", reply(readinessCheck(context)));
}
