/** @typedef {import("../database.js").Database} Database */
/** @typedef {{ email: string, bouncedAt: number, reason: string }} Bounce */

/**
 * Keeps an address's latest bounce.
 * @param {Database} db
 * @param {Bounce} bounce
 */
export async function saveBounce(db, bounce) {
  await db("mailBounces").insert(bounce).onConflict("email").merge();
}

/**
 * Forgets an address's bounce, if it has one.
 * @param {Database} db
 * @param {string} email
 */
export async function deleteBounce(db, email) {
  await db("mailBounces").where({ email }).delete();
}

/**
 * The bounces of a program's people.
 * @param {Database} db
 * @param {string} programId
 * @returns {Promise<Bounce[]>}
 */
export function listBounces(db, programId) {
  return db("mailBounces").whereIn("email", db("users").select("email").where({ programId }));
}
