import { COORDINATORS } from "@practicum-logbook/domain";
import { Router } from "express";
import { allow } from "../middleware/auth.js";
import { replyOnce } from "../middleware/replyOnce.js";
import { removePlacement } from "../services/program/placement.service.js";
import { idOf } from "./input.js";

/**
 * Undoing a placement's import.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function placementRoutes(context) {
  return Router().delete(
    "/staff/placements/:id",
    allow(context, COORDINATORS),
    replyOnce(context, (request, once) => removePlacement(once, request.user, idOf("placement", request))),
  );
}
