import { LIST } from "../sql.js";

// After the server is restored from a backup: the records that it once had, and has not shown to be as they were.
// Their queued changes wait, since the revisions that those were made on may now mean something else.

/** @typedef {import("../connection.js").Sql} Sql */

/**
 * @typedef {object} Doubt
 * @property {string} recordId
 * @property {string} recordType
 * @property {object | null | undefined} copy the restored server's: `null` if deleted, `undefined` if it has none
 * @property {0 | 1} offered any sealed copy has been queued to be handed back
 */

const fromRow = (row) => ({ ...row, copy: row.copy === null ? undefined : JSON.parse(row.copy) });

/**
 * Stops assuming that the server has any record, or that the copies it sent before still stand.
 * @param {Sql} tx
 */
export async function doubtAllRecords(tx) {
  await tx.run("DELETE FROM queue WHERE action = 'restore'");
  await tx.run("UPDATE unconfirmed SET copy = NULL, offered = 0");
  await tx.run(`
    INSERT OR IGNORE INTO unconfirmed (recordId, recordType)
    SELECT id, 'entry' FROM entries WHERE revision > 0
    UNION ALL SELECT id, 'shift' FROM shifts WHERE revision > 0
    UNION ALL SELECT recordId, recordType FROM server_versions
    UNION ALL SELECT recordId, recordType FROM queue WHERE revision > 0
    UNION ALL SELECT recordId, recordType FROM server_copies WHERE inConflict`);
  await tx.run("DELETE FROM server_copies WHERE NOT inConflict");
}

/**
 * Those of some records that are in doubt.
 * @param {Sql} tx
 * @param {string[]} recordIds
 * @returns {Promise<Map<string, Doubt>>}
 */
export async function findDoubts(tx, recordIds) {
  const rows = await tx.all(`SELECT * FROM unconfirmed WHERE recordId IN ${LIST}`, [
    JSON.stringify(recordIds),
  ]);
  return new Map(rows.map((row) => [row.recordId, fromRow(row)]));
}

/**
 * Tells whether any record or remark is in doubt.
 * @param {Sql} tx
 * @returns {Promise<boolean>}
 */
export const hasDoubts = async (tx) =>
  Boolean(
    await tx.get("SELECT 1 FROM unconfirmed UNION ALL SELECT 1 FROM sealed_remarks WHERE owed LIMIT 1"),
  );

/**
 * Keeps what the server now holds of records that stay in doubt.
 * @param {Sql} tx
 * @param {import("./serverCopies.js").ServerCopy[]} copies
 */
export async function keepWithDoubts(tx, copies) {
  if (copies.length === 0) return;
  await tx.run(
    "UPDATE unconfirmed SET copy = kept.value FROM json_each(?) AS kept WHERE recordId = kept.key",
    [
      JSON.stringify(
        Object.fromEntries(copies.map(({ recordId, copy }) => [recordId, JSON.stringify(copy)])),
      ),
    ],
  );
}

/**
 * Ends the doubt about some records.
 * @param {Sql} tx
 * @param {string[]} recordIds
 */
export async function confirmRecords(tx, recordIds) {
  if (recordIds.length === 0) return;
  await tx.run(`DELETE FROM unconfirmed WHERE recordId IN ${LIST}`, [JSON.stringify(recordIds)]);
}

/**
 * Marks some records as offered, and gives them. Those that count on the server come first: until one is put
 * right, an approval of the same work would seem to count twice.
 * @param {Sql} tx
 * @param {number} limit
 * @returns {Promise<Doubt[]>}
 */
export async function takeUnoffered(tx, limit) {
  const rows = await tx.all(
    "SELECT * FROM unconfirmed WHERE NOT offered ORDER BY copy ->> 'status' IS NOT 'verified', rowid LIMIT ?",
    [limit],
  );
  await tx.run(`UPDATE unconfirmed SET offered = 1 WHERE recordId IN ${LIST}`, [
    JSON.stringify(rows.map(({ recordId }) => recordId)),
  ]);
  return rows.map(fromRow);
}

/**
 * The first of the records that have no sealed copy left to hand back.
 * @param {Sql} tx
 * @param {number} limit
 * @returns {Promise<Doubt[]>}
 */
export async function listAnswered(tx, limit) {
  const rows = await tx.all(
    `SELECT * FROM unconfirmed WHERE offered
     AND NOT EXISTS (SELECT 1 FROM queue WHERE recordId = unconfirmed.recordId AND action = 'restore')
     ORDER BY rowid LIMIT ?`,
    [limit],
  );
  return rows.map(fromRow);
}
