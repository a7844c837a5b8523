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
 * Like `reply`, for a change that a signed-in caller may repeat under an `Idempotency-Key`.
 * @param {Context} context
 * @param {(request: import("express").Request, context: Context) => unknown} produce must reach the database
 *   only through the context that it is given
 * @param {() => Promise<void>} [afterCommit] also run for a repeat
 * @returns {import("express").RequestHandler}
 */
export function replyOnce(context, produce, afterCommit) {
  return reply(async (request) => {
    const key = parseOrRefuse(keySchema, request.get("Idempotency-Key"));
    const work = (within) => produce(request, within);
    const outcome = await (key ? doOnce(context, { userId: request.user.id, key }, work) : work(context));
    await afterCommit?.();
    return outcome;
  });
}
