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
import { reply, replyWithFile } from "../middleware/envelope.js";
import { jsonBody } from "../middleware/jsonBody.js";
import {
  confirm,
  deny,
  readConfirmation,
  readConfirmationFile,
} from "../services/signOff/byMail/confirmation.service.js";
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
  return Router()
    .post(
      "/confirmations/read",
      open(),
      reply((request) => readConfirmation(context, bodyOf(linkSchema, request).token)),
    )
    .post(
      "/confirmations/file",
      open(),
      replyWithFile((request) => {
        const { token, id } = bodyOf(fileSchema, request);
        return readConfirmationFile(context, token, id);
      }),
    )
    .post(
      "/confirmations",
      open(CONFIRMATION_BYTES),
      reply((request) => {
        assertAtMost(request.body?.items, LIMITS.pushItems);
        return confirm(context, bodyOf(confirmationSchema, request));
      }),
    )
    .post(
      "/confirmations/deny",
      open(),
      reply((request) => deny(context, bodyOf(answerSchema, request))),
    );
}
