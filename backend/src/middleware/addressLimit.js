import { MINUTE } from "@practicum-logbook/domain";
import { rateLimit } from "express-rate-limit";
import { writeTransaction } from "../db/database.js";
import { countHit } from "../db/auth/signIn.queries.js";
import { tooOften } from "../utils/refusal.js";

const WINDOW = 15 * MINUTE;

// The counts are in the database, so that they hold across processes.
function sharedStore({ db, clock }, calls) {
  const unused = () => {
    throw new Error("Calls are never uncounted.");
  };
  return {
    async increment(address) {
      const { hits, expiresAt } = await writeTransaction(db, (trx) =>
        countHit(trx, `${calls} ${address}`, clock.now(), WINDOW),
      );
      return { totalHits: hits, resetTime: new Date(expiresAt) };
    },
    decrement: unused,
    resetKey: unused,
  };
}

/**
 * Limits one kind of call that needs no login, from one network address.
 * @param {import("../context.js").Context} context
 * @param {string} [calls] what the refusal calls them; each kind has its own count
 * @returns {import("express").RequestHandler}
 */
export function addressLimit(context, calls = "sign-ins") {
  return rateLimit({
    windowMs: WINDOW,
    limit: context.settings.signInCallsPerAddress,
    store: sharedStore(context, calls),
    legacyHeaders: false,
    standardHeaders: false,
    handler(request, _response, next) {
      const wait = request.rateLimit.resetTime - context.clock.now();
      next(tooOften("too_many_requests", `Too many ${calls} came from this network. Wait a little.`, wait));
    },
  });
}
