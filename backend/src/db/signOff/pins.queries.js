import { among, updateRows } from "../bulk.js";

/** @typedef {import("../database.js").Database} Database */

/**
 * @typedef {object} Pin
 * @property {string} preceptorId
 * @property {string | null} verifier `null` if the PIN was removed
 * @property {number | null} replacedAt
 * @property {number} failures
 * @property {number} failuresExpireAt
 */

/**
 * Locks PINs until the transaction ends, always in the same order, and reads them. Lock students first.
 * @param {Database} trx
 * @param {Iterable<string>} preceptorIds
 * @returns {Promise<Pin[]>}
 */
export function lockPins(trx, preceptorIds) {
  return trx("pins")
    .where(among(trx, "preceptorId", preceptorIds))
    .orderBy("preceptorId")
    .forUpdate();
}

/**
 * Today's failures of a preceptor's PIN, if they have one.
 * @param {Database} db
 * @param {string} preceptorId
 * @returns {Promise<Pick<Pin, "failures" | "failuresExpireAt"> | undefined>}
 */
export function findPinFailures(db, preceptorId) {
  return db("pins").where({ preceptorId }).whereNotNull("verifier").first("failures", "failuresExpireAt");
}

/**
 * Stores a PIN's verifier. The failures of an earlier PIN stay.
 * @param {Database} trx
 * @param {Pick<Pin, "preceptorId" | "verifier" | "replacedAt">} pin
 */
export async function savePin(trx, pin) {
  await trx("pins").insert(pin).onConflict("preceptorId").merge();
}

/**
 * Stores changed counts of failures.
 * @param {Database} trx
 * @param {Pin[]} pins
 * @returns {Promise<void>}
 */
export function updatePinFailures(trx, pins) {
  const counts = pins.map(({ verifier, replacedAt, ...count }) => count);
  return updateRows(trx, "pins", ["preceptorId"], counts);
}

/**
 * Removes a person's PIN. Its row stays, so that the next one counts as a replacement, and what was signed
 * with this one is not taken for wrong guesses.
 * @param {Database} trx
 * @param {string} preceptorId
 */
export async function deletePin(trx, preceptorId) {
  await trx("pins").where({ preceptorId }).update({ verifier: null });
}

/**
 * The sign-offs that a preceptor's PIN has proved from a time on, and that still count.
 * @param {Database} db
 * @param {string} preceptorId
 * @param {string} since
 * @returns {Promise<object[]>}
 */
export function listProvedByPin(db, preceptorId, since) {
  return db("signOffs")
    .where({ preceptorId, channel: "device", failure: null, disownedAt: null })
    .where("checkedAt", ">=", since);
}
