/** @typedef {import("../database.js").Database} Database */
/** @typedef {{ id: string, publicKey: Uint8Array, counter: number, transports?: string[] }} Credential */

/**
 * A user's passkeys.
 * @param {Database} db
 * @param {string} userId
 * @returns {Promise<Credential[]>}
 */
export async function listPasskeys(db, userId) {
  const rows = await db("passkeys").where({ userId }).orderBy("createdAt");
  return rows.map(({ id, publicKey, counter, transports }) => ({
    id,
    publicKey: Buffer.from(publicKey, "base64url"),
    counter,
    transports: JSON.parse(transports),
  }));
}

/**
 * Stores a passkey, unless anyone has one with its id.
 * @param {Database} trx
 * @param {string} userId
 * @param {Credential} credential
 * @param {number} createdAt
 * @returns {Promise<boolean>} whether it was stored
 */
export async function insertPasskey(trx, userId, { id, publicKey, counter, transports }, createdAt) {
  const stored = await trx("passkeys")
    .insert({
      id,
      userId,
      publicKey: Buffer.from(publicKey).toString("base64url"),
      counter,
      transports: JSON.stringify(transports ?? []),
      createdAt,
    })
    .onConflict("id")
    .ignore()
    .returning("id");
  return stored.length === 1;
}

/**
 * Stores how often a passkey says it has been used.
 * @param {Database} db
 * @param {string} id
 * @param {number} counter
 */
export async function updatePasskeyCounter(db, id, counter) {
  await db("passkeys").where({ id }).where("counter", "<", counter).update({ counter });
}

/**
 * Removes all of a user's passkeys.
 * @param {Database} db
 * @param {string} userId
 */
export async function deletePasskeys(db, userId) {
  await db("passkeys").where({ userId }).delete();
}

/**
 * Stores a challenge, and forgets expired ones.
 * @param {Database} trx
 * @param {{ challenge: string, userId: string, purpose: string, expiresAt: number }} challenge
 * @param {number} now
 */
export async function insertChallenge(trx, challenge, now) {
  await trx("passkeyChallenges").where("expiresAt", "<=", now).delete();
  await trx("passkeyChallenges").insert(challenge);
}

/**
 * Uses a challenge up.
 * @param {Database} db
 * @param {{ challenge: string, userId: string, purpose: string }} challenge
 * @param {number} now
 * @returns {Promise<boolean>} whether it was there to use
 */
export async function spendChallenge(db, challenge, now) {
  return (await db("passkeyChallenges").where(challenge).where("expiresAt", ">", now).delete()) === 1;
}
