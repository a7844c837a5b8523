/** @typedef {import("../database.js").Database} Database */

/**
 * The first bytes of a photo that is arriving in pieces.
 * @param {Database} db
 * @param {string} studentId
 * @param {string} id
 * @returns {Promise<Buffer>} empty if none have come
 */
export async function findUnfinishedFile(db, studentId, id) {
  return (await db("unfinishedFiles").where({ studentId, id }).first("bytes"))?.bytes ?? Buffer.alloc(0);
}

/**
 * Stores the first bytes of a photo, and keeps only the student's latest few such photos.
 * @param {Database} trx
 * @param {{ studentId: string, id: string, updatedAt: string, bytes: Buffer }} file
 * @param {number} most how many the student may have
 */
export async function putUnfinishedFile(trx, file, most) {
  const others = () => trx("unfinishedFiles").where({ studentId: file.studentId }).whereNot({ id: file.id });
  const latest = others()
    .orderBy("updatedAt", "desc")
    .limit(most - 1);
  await others().whereNotIn("id", latest.select("id")).delete();
  await trx("unfinishedFiles").insert(file).onConflict(["studentId", "id"]).merge();
}

/**
 * Removes what was kept of one photo.
 * @param {Database} trx
 * @param {string} studentId
 * @param {string} id
 */
export async function removeUnfinishedFile(trx, studentId, id) {
  await trx("unfinishedFiles").where({ studentId, id }).delete();
}

/**
 * Removes everyone's photos that no piece has come for since some time.
 * @param {Database} trx
 * @param {string} stamp
 */
export async function removeUnfinishedFilesBefore(trx, stamp) {
  await trx("unfinishedFiles").where("updatedAt", "<", stamp).delete();
}
