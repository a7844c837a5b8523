import { LIST } from "./sql.js";

// After the server is restored from a backup: the records that it once had, and has not shown again yet.

/** @typedef {import("./connection.js").Sql} Sql */

/**
 * Stops assuming that the server has any record, or that the copies it sent before still stand.
 * @param {Sql} tx
 */
export async function doubtAllRecords(tx) {
  // They are sent back in this order. A rejected shift goes as submitted, so it must not be first to claim a time.
  await tx.run(`
    INSERT OR IGNORE INTO unconfirmed (recordId, recordType)
    SELECT id, 'entry' FROM entries WHERE revision > 0
    UNION ALL SELECT id, 'shift' FROM shifts WHERE revision > 0 AND status != 'rejected'
    UNION ALL SELECT id, 'shift' FROM shifts WHERE revision > 0 AND status = 'rejected'
    UNION ALL SELECT recordId, recordType FROM queue WHERE revision > 0
    UNION ALL SELECT recordId, recordType FROM server_copies WHERE inConflict`);
  await tx.run("DELETE FROM server_copies WHERE NOT inConflict");
}

/**
 * Confirms that the server has some records.
 * @param {Sql} tx
 * @param {string[]} recordIds
 * @returns {Promise<string[]>} those of them that were in doubt
 */
export async function confirmRecords(tx, recordIds) {
  const rows = await tx.all(`DELETE FROM unconfirmed WHERE recordId IN ${LIST} RETURNING recordId`, [
    JSON.stringify(recordIds),
  ]);
  return rows.map(({ recordId }) => recordId);
}

/**
 * Takes out the first of the records that the server never showed.
 * @param {Sql} tx
 * @param {number} limit
 * @returns {Promise<{ recordId: string, recordType: string }[]>}
 */
export async function takeUnconfirmed(tx, limit) {
  const rows = await tx.all("SELECT recordId, recordType FROM unconfirmed ORDER BY rowid LIMIT ?", [limit]);
  await confirmRecords(
    tx,
    rows.map(({ recordId }) => recordId),
  );
  return rows;
}
