import { DAY } from "@practicum-logbook/domain";
import { writeTransaction } from "../db/database.js";
import { claimKey, keepReply } from "../db/sync/keptReplies.queries.js";

/** @typedef {import("../context.js").Context} Context */

const REPLY_LIFE = 7 * DAY;

/**
 * Does some work once for a person's key, and gives every repeat the first outcome. The key, the work and
 * its outcome are one transaction, so work that fails leaves the key unused.
 * @template T
 * @param {Context} context
 * @param {import("../db/sync/keptReplies.queries.js").RequestName} name
 * @param {(context: Context) => Promise<T>} work given a context whose `db` is that transaction
 * @returns {Promise<T>}
 */
export function doOnce(context, name, work) {
  const { clock, secrets } = context;
  return writeTransaction(context.db, async (trx) => {
    const now = clock.now();
    const kept = await claimKey(trx, name, { now, expiresAt: now + REPLY_LIFE });
    if (kept) return JSON.parse(secrets.unseal(kept));
    const outcome = await work({ ...context, db: trx });
    await keepReply(trx, name, secrets.seal(JSON.stringify(outcome ?? null)));
    return outcome;
  });
}
