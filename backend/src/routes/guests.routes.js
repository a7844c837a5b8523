import { COORDINATORS, emailSchema, LIMITS } from "@practicum-logbook/domain";
import { Router } from "express";
import { z } from "zod";
import { allow } from "../middleware/auth.js";
import { reply } from "../middleware/envelope.js";
import { replyOnce } from "../middleware/replyOnce.js";
import { decideGuests, readGuests } from "../services/signOff/byMail/guests.service.js";
import { assertAtMost, bodyOf } from "./input.js";

const decisionSchema = z.object({
  emails: z.array(emailSchema).min(1, "Choose at least one address."),
  approve: z.boolean(),
});

/**
 * The coordinator's say over who may sign by e-mail.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function guestRoutes(context) {
  const coordinator = allow(context, COORDINATORS);
  return Router()
    .get(
      "/staff/guests",
      coordinator,
      reply(({ user }) => readGuests(context, user)),
    )
    .post(
      "/staff/guests/decisions",
      coordinator,
      replyOnce(context, (request, once) => {
        assertAtMost(request.body?.emails, LIMITS.pushItems);
        return decideGuests(once, request.user, bodyOf(decisionSchema, request));
      }),
    );
}
