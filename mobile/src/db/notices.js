/** @typedef {import("./connection.js").Sql} Sql */

/**
 * @typedef {object} Notice something that happened to a record, which stays until the student has read it
 * @property {string} recordId
 * @property {string} recordType
 * @property {"pin_failed" | "sign_off_dropped" | "not_deleted" | "saved_as_copy"} kind
 * @property {string} message
 */

/**
 * Leaves a notice, in place of any earlier one about the same record.
 * @param {Sql} tx
 * @param {Notice} notice
 */
export function leaveNotice(tx, { recordId, recordType, kind, message }) {
  return tx.run("INSERT OR REPLACE INTO notices (recordId, recordType, kind, message) VALUES (?, ?, ?, ?)", [
    recordId,
    recordType,
    kind,
    message,
  ]);
}

/**
 * Every notice, oldest first.
 * @param {Sql} tx
 * @returns {Promise<Notice[]>}
 */
export function allNotices(tx) {
  return tx.all("SELECT * FROM notices ORDER BY rowid");
}

/**
 * The notice about a record.
 * @param {Sql} tx
 * @param {string} recordId
 * @returns {Promise<Notice | null>}
 */
export async function findNotice(tx, recordId) {
  return (await tx.get("SELECT * FROM notices WHERE recordId = ?", [recordId])) ?? null;
}

/**
 * Removes the notice about a record.
 * @param {Sql} tx
 * @param {string} recordId
 */
export function removeNotice(tx, recordId) {
  return tx.run("DELETE FROM notices WHERE recordId = ?", [recordId]);
}
