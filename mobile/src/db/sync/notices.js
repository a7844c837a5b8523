/** @typedef {import("../connection.js").Sql} Sql */

/**
 * @typedef {object} Notice how a record came to be as it is. It holds until it is read or the record moves on.
 * @property {string} recordId
 * @property {string} recordType
 * @property {"pin_failed" | "sign_off_dropped" | "not_deleted" | "not_counted" | "saved_as_copy" | "kept_unfinished"} kind
 * @property {string | null} [code] the server's reason, for `pin_failed`
 * @property {string} message
 */

// The history's length tells one spell in a status from the next.
const stageIn = (table) =>
  `(SELECT status || ' ' || json_array_length(history) FROM ${table} WHERE id = recordId)`;
const STAGE = `coalesce(${stageIn("entries")}, ${stageIn("shifts")}, 'gone')`;
const CURRENT = `SELECT recordId, recordType, kind, code, message FROM notices WHERE stage = ${STAGE}`;

/**
 * Leaves a notice about a record as it now stands, in place of any earlier one.
 * @param {Sql} tx
 * @param {Notice} notice
 */
export function leaveNotice(tx, { recordId, recordType, kind, code = null, message }) {
  return tx.run(
    `INSERT OR REPLACE INTO notices (recordId, recordType, kind, code, message, stage)
     SELECT recordId, ?, ?, ?, ?, ${STAGE} FROM (SELECT ? AS recordId)`,
    [recordType, kind, code, message, recordId],
  );
}

/**
 * Every notice that still holds, oldest first.
 * @param {Sql} tx
 * @returns {Promise<Notice[]>}
 */
export function allNotices(tx) {
  return tx.all(`${CURRENT} ORDER BY rowid`);
}

/**
 * The notice about a record, if it still holds.
 * @param {Sql} tx
 * @param {string} recordId
 * @returns {Promise<Notice | null>}
 */
export async function findNotice(tx, recordId) {
  return (await tx.get(`${CURRENT} AND recordId = ?`, [recordId])) ?? null;
}

/**
 * Removes the notice about a record.
 * @param {Sql} tx
 * @param {string} recordId
 */
export function removeNotice(tx, recordId) {
  return tx.run("DELETE FROM notices WHERE recordId = ?", [recordId]);
}
