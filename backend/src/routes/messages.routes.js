import {
  clientIdSchema,
  FACULTY,
  messageTextSchema,
  oneOf,
  orNull,
  parseOrRefuse,
  serverIdSchema,
  SITE_TYPES,
  STAFF,
} from "@practicum-logbook/domain";
import { Router } from "express";
import { allow } from "../middleware/auth.js";
import { reply } from "../middleware/envelope.js";
import { replyOnce } from "../middleware/replyOnce.js";
import { readBroadcasts, sendMessage } from "../services/messaging/message.service.js";

const messageSchema = messageTextSchema
  .extend({
    cohortId: orNull(serverIdSchema),
    siteType: orNull(oneOf(SITE_TYPES)),
    studentId: orNull(serverIdSchema),
    entryId: orNull(clientIdSchema),
    shiftId: orNull(clientIdSchema),
  })
  .refine(
    ({ cohortId, siteType, studentId, entryId, shiftId }) =>
      [cohortId ?? siteType, studentId, entryId, shiftId].filter(Boolean).length <= 1,
    "A message is about one entry or shift, or for one student, or a broadcast. Choose one.",
  );

/**
 * Broadcasts and feedback from staff.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function messageRoutes(context) {
  return Router()
    .post(
      "/staff/messages",
      allow(context, STAFF),
      replyOnce(context, ({ user, body }, once) =>
        sendMessage(once, user, parseOrRefuse(messageSchema, body)),
      ),
    )
    .get(
      "/staff/messages",
      allow(context, FACULTY),
      reply(({ user }) => readBroadcasts(context, user)),
    );
}
