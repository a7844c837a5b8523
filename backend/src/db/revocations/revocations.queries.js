import { among } from "../bulk.js";

// These work on the database and on the revocations file, which have the same table.

/** @typedef {import("../database.js").Database} Database */
/** @typedef {{ id: string, kind: string, userId: string, recordId?: string, at: number, sealed: string }} Revocation */

/**
 * The revocations from a time on, in the order that they were made.
 * @param {Database} db
 * @param {number} [since]
 * @returns {Promise<Omit<Revocation, "recordId" | "sealed">[]>}
 */
export async function listRevocations(db, since = 0) {
  const rows = await db("revocations").where("at", ">=", since).select("seq", "id", "kind", "userId", "at");
  // Asked for this order, SQLite would walk the whole table.
  return rows.sort((one, other) => one.seq - other.seq);
}

/**
 * One whole revocation.
 * @param {Database} db
 * @param {string} id
 * @returns {Promise<Revocation | undefined>}
 */
export function findRevocation(db, id) {
  return db("revocations").where({ id }).first("id", "kind", "userId", "recordId", "at", "sealed");
}

const alike = (db, { userId, kind, recordId = null }) => db("revocations").where({ userId, kind, recordId });

/**
 * The latest revocation of a kind about a person, or about one of their records.
 * @param {Database} db
 * @param {Pick<Revocation, "userId" | "kind" | "recordId">} subject
 * @returns {Promise<{ id: string, at: number } | undefined>}
 */
export function findLatest(db, subject) {
  return alike(db, subject).orderBy("at", "desc").orderBy("seq", "desc").first("id", "at");
}

// An earlier one holds an old PIN, or what a redaction has since removed. Its row stays, so that it is not copied in again.
async function emptyAllButLatest(db, subject) {
  const { id } = await findLatest(db, subject);
  await alike(db, subject).whereNot({ id }).update({ sealed: "" });
}

/**
 * Stores a revocation, unless it is there already. One about a record or a PIN replaces any earlier one.
 * @param {Database} db
 * @param {Revocation} revocation
 * @returns {Promise<boolean>} whether it was stored
 */
export async function insertRevocation(db, revocation) {
  const stored = await db("revocations").insert(revocation).onConflict("id").ignore().returning("id");
  if (revocation.recordId || revocation.kind === "pin") await emptyAllButLatest(db, revocation);
  return stored.length === 1;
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
