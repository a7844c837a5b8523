import { LIST } from "../sql.js";

// Photos that the server may lack. `mayBeSent` marks one that it probably has, which is asked about first.

/** @typedef {import("../connection.js").Sql} Sql */

const AMONG = "(recordId, photoId) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))";
const keysOf = (uploads) => [JSON.stringify(uploads.map(({ recordId, photoId }) => [recordId, photoId]))];

/**
 * Lists some of an entry's photos for upload.
 * @param {Sql} tx
 * @param {string} recordId
 * @param {string[]} photoIds
 * @param {{ mayBeSent: boolean }} options
 */
export async function addUploads(tx, recordId, photoIds, { mayBeSent }) {
  if (photoIds.length === 0) return;
  await tx.run(
    "INSERT OR IGNORE INTO uploads (recordId, photoId, mayBeSent) SELECT ?, value, ? FROM json_each(?)",
    [recordId, Number(mayBeSent), JSON.stringify(photoIds)],
  );
}

/**
 * Stops assuming that the server has any photo.
 * @param {Sql} tx
 */
export function doubtAllPhotos(tx) {
  return tx.run(`
    INSERT OR IGNORE INTO uploads (recordId, photoId, mayBeSent)
    SELECT entries.id, value, 1 FROM entries, json_each(photoIds) WHERE photoIds != '[]'`);
}

/**
 * Drops the uploads of photos that some entries no longer have.
 * @param {Sql} tx
 * @param {string[]} recordIds
 */
export function pruneUploads(tx, recordIds) {
  return tx.run(
    `DELETE FROM uploads WHERE recordId IN ${LIST}
     AND NOT EXISTS (SELECT 1 FROM entries WHERE id = recordId AND instr(photoIds, photoId))`,
    [JSON.stringify(recordIds)],
  );
}

/**
 * The uploads whose entry is settled on the server. Before then, a change still in the queue could make
 * the server drop the photo as unused. Those that have failed most come last, so they hold back no other.
 * @param {Sql} tx
 * @returns {Promise<object[]>}
 */
export function readyUploads(tx) {
  return tx.all(`
    SELECT * FROM uploads
    WHERE recordId NOT IN (SELECT recordId FROM queue) AND recordId NOT IN (SELECT recordId FROM server_copies)
      AND recordId NOT IN (SELECT recordId FROM unconfirmed)
    ORDER BY attempts, rowid`);
}

/**
 * An entry's uploads.
 * @param {Sql} tx
 * @param {string} recordId
 * @returns {Promise<object[]>}
 */
export function uploadsFor(tx, recordId) {
  return tx.all("SELECT * FROM uploads WHERE recordId = ?", [recordId]);
}

/**
 * Stores how an upload's latest try went.
 * @param {Sql} tx
 * @param {object} upload
 */
export function storeUploadFailure(
  tx,
  { recordId, photoId, attempts, lastError, lastCode, failedAt, retryAt },
) {
  return tx.run(
    `UPDATE uploads SET mayBeSent = 0, attempts = ?, lastError = ?, lastCode = ?, failedAt = ?, retryAt = ?
     WHERE recordId = ? AND photoId = ?`,
    [attempts, lastError, lastCode, failedAt, retryAt, recordId, photoId],
  );
}

/**
 * Ends uploads. One whose entry has changed meanwhile stays, to be checked after that change is sent.
 * @param {Sql} tx
 * @param {{ recordId: string, photoId: string }[]} uploads
 */
export function removeUploads(tx, uploads) {
  return tx.run(
    `DELETE FROM uploads WHERE ${AMONG} AND recordId NOT IN (SELECT recordId FROM queue)`,
    keysOf(uploads),
  );
}

/**
 * Notes that the server is known to lack some photos, so that they count as unsent.
 * @param {Sql} tx
 * @param {{ recordId: string, photoId: string }[]} uploads
 */
export function markUnsent(tx, uploads) {
  return tx.run(`UPDATE uploads SET mayBeSent = 0 WHERE ${AMONG}`, keysOf(uploads));
}
