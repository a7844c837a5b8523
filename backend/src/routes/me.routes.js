import { STAFF } from "@practicum-logbook/domain";
import { Router } from "express";
import { z } from "zod";
import { allow } from "../middleware/auth.js";
import { reply } from "../middleware/envelope.js";
import { setPin } from "../services/signOff/pin.service.js";
import { describeStaff } from "../services/sync/reference.service.js";
import { bodyOf } from "./input.js";

const pinSchema = z.object({ pin: z.string("A PIN is exactly 6 digits.") });

/**
 * A member of staff's own details and PIN.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function meRoutes(context) {
  const staff = allow(context, STAFF);
  return Router()
    .get(
      "/staff/me",
      staff,
      reply(({ user }) => describeStaff(context, user)),
    )
    .put(
      "/staff/pin",
      staff,
      reply((request) => setPin(context, request.user, bodyOf(pinSchema, request).pin)),
    );
}
