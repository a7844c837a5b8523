import { among, insertRows } from "./bulk.js";

/** @typedef {import("./database.js").Database} Database */

/**
 * Stores sign-offs, those that counted and those that failed.
 * @param {Database} trx
 * @param {object[]} signOffs
 * @returns {Promise<void>}
 */
export function insertSignOffs(trx, signOffs) {
  return insertRows(trx, "signOffs", signOffs);
}

/**
 * Which of some sign-off ids have been used.
 * @param {Database} db
 * @param {string[]} ids
 * @returns {Promise<string[]>}
 */
export function findUsedSignOffIds(db, ids) {
  return db("signOffs")
    .where(among(db, "id", ids))
    .pluck("id");
}

/**
 * The failed and disowned sign-offs in some of a student's sittings.
 * @param {Database} db
 * @param {string} studentId
 * @param {string[]} sittingPublics
 * @returns {Promise<{ sittingPublic: string, failure: string | null }[]>} `failure` is null if disowned
 */
export function findSpoiledSittings(db, studentId, sittingPublics) {
  return db("signOffs")
    .where({ studentId })
    .where(among(db, "sittingPublic", sittingPublics))
    .where((spoiled) => spoiled.whereNotNull("failure").orWhereNotNull("disownedAt"))
    .distinct("sittingPublic", "failure");
}

/**
 * One of a preceptor's own sign-offs.
 * @param {Database} db
 * @param {string} preceptorId
 * @param {string} id
 * @returns {Promise<object | undefined>}
 */
export function findOwnSignOff(db, preceptorId, id) {
  return db("signOffs").where({ id, preceptorId }).first();
}

/**
 * Marks a sign-off as disowned.
 * @param {Database} trx
 * @param {string} id
 * @param {string} disownedAt
 */
export async function markDisowned(trx, id, disownedAt) {
  await trx("signOffs").where({ id }).update({ disownedAt });
}

/**
 * A page of the sign-offs made in a preceptor's name, newest first.
 * @param {Database} db
 * @param {string} preceptorId
 * @param {{ after?: [string, string], limit: number }} page `after` is a `checkedAt` and an id
 * @returns {Promise<object[]>}
 */
export function listOwnSignOffs(db, preceptorId, { after, limit }) {
  const query = db("signOffs").join("users", "users.id", "studentId").where({ preceptorId });
  if (after) query.whereRaw('("checkedAt", "signOffs"."id") < (?, ?)', after);
  return query
    .orderBy("checkedAt", "desc")
    .orderBy("signOffs.id", "desc")
    .limit(limit)
    .select(
      ...["signOffs.id", "studentId", "users.name as studentName", "recordType", "recordId", "channel"],
      ...["decision", "comment", "signedAt", "signatureId", "failure", "checkedAt", "disownedAt"],
    );
}
