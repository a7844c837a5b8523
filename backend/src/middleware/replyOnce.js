import { parseOrRefuse } from "@practicum-logbook/domain";
import { z } from "zod";
import { doOnce } from "../services/repeats.service.js";
import { reply } from "./envelope.js";

/** @typedef {import("../context.js").Context} Context */

const keySchema = z
  .string()
  .regex(/^[ -~]{1,255}$/, "An Idempotency-Key is 1 to 255 printable ASCII characters.")
  .optional();

/**
 * Does a request's work, but only once for each `Idempotency-Key` of a caller's.
 * @param {Context} context
 * @param {import("express").Request} request
 * @param {string} callerId
 * @param {(context: Context) => Promise<unknown>} work must reach the database only through that context
 * @returns {Promise<unknown>}
 */
export function onceForKey(context, request, callerId, work) {
  const key = parseOrRefuse(keySchema, request.get("Idempotency-Key"));
  return key ? doOnce(context, { userId: callerId, key }, work) : work(context);
}

/**
 * Like `reply`, for a change that a signed-in caller may repeat under an `Idempotency-Key`.
 * @param {Context} context
 * @param {(request: import("express").Request, context: Context) => unknown} produce must reach the database
 *   only through the context that it is given
 * @param {() => Promise<void>} [afterCommit] also run for a repeat
 * @returns {import("express").RequestHandler}
 */
export function replyOnce(context, produce, afterCommit) {
  return reply(async (request) => {
    const outcome = await onceForKey(context, request, request.user.id, (within) => produce(request, within));
    await afterCommit?.();
    return outcome;
  });
}
