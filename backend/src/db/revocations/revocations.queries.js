import { among } from "../bulk.js";

// These work on the database and on the revocations file, which have the same table.

/** @typedef {import("../database.js").Database} Database */
/** @typedef {{ id: string, kind: string, userId: string, at: number, sealed: string }} Revocation */

/**
 * The revocations from a time on, in the order that they were made.
 * @param {Database} db
 * @param {number} [since]
 * @returns {Promise<Omit<Revocation, "sealed">[]>}
 */
export function listRevocations(db, since = 0) {
  return db("revocations").where("at", ">=", since).orderBy("seq").select("id", "kind", "userId", "at");
}

/**
 * One whole revocation.
 * @param {Database} db
 * @param {string} id
 * @returns {Promise<Revocation | undefined>}
 */
export function findRevocation(db, id) {
  return db("revocations").where({ id }).first("id", "kind", "userId", "at", "sealed");
}

/**
 * Stores a revocation, unless it is there already.
 * @param {Database} db
 * @param {Revocation} revocation
 * @returns {Promise<boolean>} whether it was stored
 */
export async function insertRevocation(db, revocation) {
  return (await db("revocations").insert(revocation).onConflict("id").ignore().returning("id")).length === 1;
}

/**
 * Forgets the sign-outs from before a time.
 * @param {Database} db
 * @param {number} before
 */
export async function deleteSignOuts(db, before) {
  await db("revocations").where({ kind: "session" }).where("at", "<", before).delete();
}

/**
 * The lists of sign-offs that were kept when some signers' PINs or logins ended, each with its signer.
 * @param {Database} db the database
 * @param {Iterable<string>} signerIds
 * @returns {Promise<{ at: number, sealed: string, id: string, name: string, role: string }[]>}
 */
export function listProvedLists(db, signerIds) {
  return db("revocations")
    .join("users", "users.id", "userId")
    .where({ kind: "proved" })
    .where(among(db, "userId", signerIds))
    .orderBy("seq")
    .select("at", "sealed", "users.id", "name", "role");
}
