import { MINUTE } from "@practicum-logbook/domain";
import { rateLimit } from "express-rate-limit";
import { tooOften } from "../utils/refusal.js";

/**
 * Limits the calls of one signed-in account, which must be in `request.user`. Each process counts for
 * itself: the limit is there to spare that process, and a count in the database would make every read a write.
 * @param {import("../context.js").Context} context
 * @returns {import("express").RequestHandler}
 */
export function accountLimit({ settings }) {
  return rateLimit({
    windowMs: MINUTE,
    limit: () => settings.callsPerAccount,
    keyGenerator: ({ user }) => user.id,
    legacyHeaders: false,
    standardHeaders: false,
    handler(request, _response, next) {
      const wait = request.rateLimit.resetTime - Date.now();
      next(
        tooOften("too_many_requests", "Your account is calling the server too often. Wait a minute.", wait),
      );
    },
  });
}
