// What is typed in a form and not yet saved. It is never queued, and may break any rule.

/** @typedef {import("../connection.js").Sql} Sql */
/** @typedef {{ recordType: string, recordId: string, savedAt: string, values: object, base: object | null }} Scratch */

const fromRow = ({ form, base, ...row }) => ({ ...row, values: JSON.parse(form), base: JSON.parse(base) });

/**
 * Stores a form's values.
 * @param {Sql} tx
 * @param {Scratch} scratch
 */
export function putScratch(tx, { recordId, recordType, savedAt, values, base }) {
  return tx.run(
    "INSERT OR REPLACE INTO scratch (recordId, recordType, savedAt, form, base) VALUES (?, ?, ?, ?, ?)",
    [recordId, recordType, savedAt, JSON.stringify(values), JSON.stringify(base)],
  );
}

/**
 * Finds a record's unsaved form.
 * @param {Sql} tx
 * @param {string} recordId
 * @returns {Promise<Scratch | null>}
 */
export async function findScratch(tx, recordId) {
  const row = await tx.get("SELECT * FROM scratch WHERE recordId = ?", [recordId]);
  return row ? fromRow(row) : null;
}

/**
 * Every unsaved form, the last one typed in first.
 * @param {Sql} tx
 * @returns {Promise<Scratch[]>}
 */
export async function allScratch(tx) {
  return (await tx.all("SELECT * FROM scratch ORDER BY rowid DESC")).map(fromRow);
}

/**
 * Removes a record's unsaved form.
 * @param {Sql} tx
 * @param {string} recordId
 */
export function removeScratch(tx, recordId) {
  return tx.run("DELETE FROM scratch WHERE recordId = ?", [recordId]);
}
