import {
  answersSchema,
  clientIdSchema,
  hashSchema,
  LIMITS,
  MB,
  signerNameSchema,
  verdictSchema,
} from "@practicum-logbook/domain";
import { Router } from "express";
import { z } from "zod";
import { addressLimit } from "../middleware/addressLimit.js";
import { download } from "../middleware/download.js";
import { reply } from "../middleware/envelope.js";
import { jsonBody } from "../middleware/jsonBody.js";
import { onceForKey } from "../middleware/replyOnce.js";
import {
  confirm,
  deny,
  readConfirmation,
  readConfirmationFile,
} from "../services/signOff/byMail/confirmation.service.js";
import { sha256Hex } from "../utils/crypto.js";
import { assertAtMost, bodyOf } from "./input.js";

// The token comes in the body, and in the page's address only after the #, so no log or proxy sees it.

const CONFIRMATION_BYTES = 2 * MB;

const linkSchema = z.object({ token: z.string() });
const fileSchema = linkSchema.extend({ id: hashSchema });
const answerSchema = linkSchema.extend({ name: signerNameSchema });
const confirmationSchema = answerSchema.extend({
  items: z
    .array(verdictSchema.safeExtend({ id: clientIdSchema, answers: answersSchema }))
    .min(1, "Decide at least one item."),
});

function noStore(_request, response, next) {
  response.set("Cache-Control", "no-store");
  next();
}

/**
 * What the holder of a mailed link can do, with no login.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function confirmationRoutes(context) {
  const limit = addressLimit(context, "calls about mailed links");
  const open = (mostBytes) => [limit, noStore, jsonBody(mostBytes)];
  // An answer ends its link, so only a kept reply can tell a retry that it was recorded.
  const answerOnce = (request, schema, answer) => {
    const body = bodyOf(schema, request);
    return onceForKey(context, request, sha256Hex(body.token), (once) => answer(once, body));
  };
  return Router()
    .post(
      "/confirmations/read",
      open(),
      reply((request) => readConfirmation(context, bodyOf(linkSchema, request).token)),
    )
    .post(
      "/confirmations/file",
      open(),
      download((request) => {
        const { token, id } = bodyOf(fileSchema, request);
        return readConfirmationFile(context, token, id);
      }),
    )
    .post(
      "/confirmations",
      open(CONFIRMATION_BYTES),
      reply((request) => {
        assertAtMost(request.body?.items, LIMITS.pushItems);
        return answerOnce(request, confirmationSchema, confirm);
      }),
    )
    .post(
      "/confirmations/deny",
      open(),
      reply((request) => answerOnce(request, answerSchema, deny)),
    );
}
