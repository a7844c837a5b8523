/** @typedef {import("../database.js").Database} Database */

/**
 * Has a ruling wait.
 * @param {Database} trx
 * @param {import("./revocations.queries.js").Revocation} revocation
 */
export async function insertWaitingRuling(trx, { userId, sealed }) {
  await trx("waitingRulings").insert({ studentId: userId, sealed });
}

/**
 * A student's waiting rulings, in the order that they were made.
 * @param {Database} db
 * @param {string} studentId
 * @returns {Promise<{ seq: number, sealed: string }[]>}
 */
export function listWaitingRulings(db, studentId) {
  return db("waitingRulings").where({ studentId }).orderBy("seq").select("seq", "sealed");
}

/**
 * Ends a ruling's wait.
 * @param {Database} trx
 * @param {number} seq
 */
export async function deleteWaitingRuling(trx, seq) {
  await trx("waitingRulings").where({ seq }).delete();
}
