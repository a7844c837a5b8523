/** @typedef {import("../database.js").Database} Database */

/**
 * @typedef {object} Code
 * @property {string} userId
 * @property {string} codeHash
 * @property {number | null} triesLeft `null` if it is too long to guess
 * @property {string | null} deviceId the device that has signed in with it
 * @property {number} expiresAt
 */

/**
 * Stores a new code, and forgets that user's expired ones.
 * @param {Database} trx
 * @param {Code} code
 * @param {number} now
 */
export async function insertCode(trx, code, now) {
  await trx("signInCodes").where({ userId: code.userId }).where("expiresAt", "<=", now).delete();
  await trx("signInCodes").insert(code).onConflict(["userId", "codeHash"]).merge();
}

/**
 * The codes with which an address can sign in on a device.
 * @param {Database} db
 * @param {string} email
 * @param {string} deviceId
 * @param {number} now
 * @returns {Promise<Code[]>}
 */
export function listCodes(db, email, deviceId, now) {
  return db("signInCodes")
    .whereIn("userId", db("users").where({ email }).select("id"))
    .where("expiresAt", ">", now)
    .where((open) => open.whereNull("triesLeft").orWhere("triesLeft", ">", 0))
    .where((free) => free.whereNull("deviceId").orWhere({ deviceId }));
}

/**
 * Changes a code, if it is still there.
 * @param {Database} trx
 * @param {Code} code
 * @param {Partial<Code>} change
 */
export async function updateCode(trx, { userId, codeHash }, change) {
  await trx("signInCodes").where({ userId, codeHash }).update(change);
}

/**
 * Ends the code that started a session.
 * @param {Database} trx
 * @param {{ sessionId: string, email: string, codeHash: string }} session
 */
export async function spendCode(trx, { sessionId, email, codeHash }) {
  await trx("sessions").where({ id: sessionId }).update({ codeHash: null });
  const logins = trx("users").where({ email }).select("id");
  await trx("signInCodes").whereIn("userId", logins).where({ codeHash }).delete();
}

/**
 * Counts an attempt against an address until it ages out, and forgets those that have.
 * @param {Database} trx
 * @param {{ userId: string, email: string, kind: string, expiresAt: number }} attempt
 * @param {number} now
 */
export async function insertAttempt(trx, attempt, now) {
  await trx("signInAttempts").where({ email: attempt.email }).where("expiresAt", "<=", now).delete();
  await trx("signInAttempts").insert(attempt);
}

/**
 * When each of an address's attempts of one kind ages out, soonest first.
 * @param {Database} db
 * @param {string} email
 * @param {string} kind
 * @param {number} now
 * @returns {Promise<number[]>}
 */
export function listAttemptExpiries(db, email, kind, now) {
  return db("signInAttempts")
    .where({ email, kind })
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
