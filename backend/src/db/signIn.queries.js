/** @typedef {import("./database.js").Database} Database */
/** @typedef {{ userId: string, codeHash: string, wrongTries: number, expiresAt: number }} Code */

/**
 * Stores a user's one code, in place of any other.
 * @param {Database} trx
 * @param {Code} code
 */
export async function saveCode(trx, code) {
  await trx("signInCodes").insert(code).onConflict("userId").merge();
}

/**
 * A user's code, unless it has expired.
 * @param {Database} db
 * @param {string} userId
 * @param {number} now
 * @returns {Promise<Code | undefined>}
 */
export function findCode(db, userId, now) {
  return db("signInCodes").where({ userId }).where("expiresAt", ">", now).first();
}

/**
 * Ends a user's code.
 * @param {Database} trx
 * @param {string} userId
 */
export async function deleteCode(trx, userId) {
  await trx("signInCodes").where({ userId }).delete();
}

/**
 * Counts an attempt against a user until it ages out, and forgets those that have.
 * @param {Database} trx
 * @param {{ userId: string, kind: string, expiresAt: number }} attempt
 * @param {number} now
 */
export async function insertAttempt(trx, attempt, now) {
  await trx("signInAttempts").where({ userId: attempt.userId }).where("expiresAt", "<=", now).delete();
  await trx("signInAttempts").insert(attempt);
}

/**
 * When each of a user's attempts of one kind ages out, soonest first.
 * @param {Database} db
 * @param {string} userId
 * @param {string} kind
 * @param {number} now
 * @returns {Promise<number[]>}
 */
export function listAttemptExpiries(db, userId, kind, now) {
  return db("signInAttempts")
    .where({ userId, kind })
    .where("expiresAt", ">", now)
    .orderBy("expiresAt")
    .pluck("expiresAt");
}

/**
 * Counts a call in a key's current window, starting one if there is none.
 * @param {Database} trx
 * @param {string} key
 * @param {number} now
 * @param {number} windowMs
 * @returns {Promise<{ hits: number, expiresAt: number }>}
 */
export async function countHit(trx, key, now, windowMs) {
  await trx("rateLimits").where("expiresAt", "<=", now).delete();
  const [window] = await trx("rateLimits")
    .insert({ key, hits: 1, expiresAt: now + windowMs })
    .onConflict("key")
    .merge({ hits: trx.raw("?? + 1", ["rateLimits.hits"]) })
    .returning(["hits", "expiresAt"]);
  return window;
}
