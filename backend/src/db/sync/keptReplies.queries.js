/** @typedef {import("../database.js").Database} Database */
/** @typedef {{ userId: string, key: string }} RequestName */

/**
 * Takes a key, or finds the reply that it already has. While another transaction holds the key, this waits
 * to see whether that one commits.
 * @param {Database} trx
 * @param {RequestName} name
 * @param {{ now: number, expiresAt: number }} times
 * @returns {Promise<string | null>} the sealed reply, or `null` if the key is now this transaction's
 */
export async function claimKey(trx, name, { now, expiresAt }) {
  await trx("keptReplies").where("expiresAt", "<=", now).delete();
  await trx("keptReplies")
    .insert({ ...name, expiresAt })
    .onConflict(["userId", "key"])
    .ignore();
  return (await trx("keptReplies").where(name).first("sealed")).sealed;
}

/**
 * Stores the reply for a key that this transaction has claimed.
 * @param {Database} trx
 * @param {RequestName} name
 * @param {string} sealed
 */
export async function keepReply(trx, name, sealed) {
  await trx("keptReplies").where(name).update({ sealed });
}
