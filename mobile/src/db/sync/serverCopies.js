import { LIST, upsertRows } from "../sql.js";

// The server's copy of a record that has unsent changes here: set aside until they are sent,
// or in conflict with them until the student chooses. A `copy` of `null` means that it was deleted.

/** @typedef {import("../connection.js").Sql} Sql */
/** @typedef {{ recordType: string, recordId: string, copy: object | null }} ServerCopy */

const fromRow = (row) => ({ ...row, copy: JSON.parse(row.copy) });

/**
 * Keeps server copies.
 * @param {Sql} tx
 * @param {ServerCopy[]} copies
 * @param {{ inConflict: boolean }} options
 */
export function keepServerCopies(tx, copies, { inConflict }) {
  const derived = { inConflict: () => inConflict, copy: ({ copy }) => JSON.stringify(copy) };
  return upsertRows(tx, "server_copies", ["recordId", "recordType"], copies, { derived });
}

/**
 * The server's side of a record's conflict.
 * @param {Sql} tx
 * @param {string} recordId
 * @returns {Promise<ServerCopy | null>}
 */
export async function findConflict(tx, recordId) {
  const row = await tx.get("SELECT * FROM server_copies WHERE recordId = ? AND inConflict", [recordId]);
  return row ? fromRow(row) : null;
}

/**
 * The ids of the records that are in conflict.
 * @param {Sql} tx
 * @returns {Promise<string[]>}
 */
export async function conflictIds(tx) {
  return (await tx.all("SELECT recordId FROM server_copies WHERE inConflict")).map(
    ({ recordId }) => recordId,
  );
}

/**
 * Takes out the copies that were set aside for records whose changes have all left the queue.
 * @param {Sql} tx
 * @returns {Promise<ServerCopy[]>}
 */
export async function takeFreedCopies(tx) {
  const rows = await tx.all(`
    DELETE FROM server_copies
    WHERE NOT inConflict AND NOT EXISTS (SELECT 1 FROM queue WHERE recordId = server_copies.recordId)
    RETURNING *`);
  return rows.map(fromRow);
}

/**
 * Drops the kept copies of records.
 * @param {Sql} tx
 * @param {string[]} recordIds
 */
export async function dropServerCopies(tx, recordIds) {
  if (recordIds.length === 0) return;
  await tx.run(`DELETE FROM server_copies WHERE recordId IN ${LIST}`, [JSON.stringify(recordIds)]);
}

/**
 * Which of some records a server copy must not simply overwrite.
 * @param {Sql} tx
 * @param {string[]} recordIds
 * @returns {Promise<Map<string, "queued" | "contested">>} by record id; `contested` goes by the conflict rules
 */
export async function guardedRecords(tx, recordIds) {
  const rows = await tx.all(
    `SELECT DISTINCT recordId, 'queued' AS guard FROM queue WHERE recordId IN ${LIST}
     UNION ALL SELECT recordId, 'contested' FROM server_copies WHERE inConflict`,
    [JSON.stringify(recordIds)],
  );
  return new Map(rows.map(({ recordId, guard }) => [recordId, guard]));
}
