/** @typedef {import("../connection.js").Sql} Sql */

/**
 * Notes that the phone has heard of some redactions.
 * @param {Sql} tx
 * @param {string[]} ids
 * @returns {Promise<Set<string>>} those that are news
 */
export async function noteRedactions(tx, ids) {
  if (ids.length === 0) return new Set();
  const rows = await tx.all(
    "INSERT OR IGNORE INTO redactions (id) SELECT value FROM json_each(?) RETURNING id",
    [JSON.stringify(ids)],
  );
  return new Set(rows.map(({ id }) => id));
}

/**
 * Tells whether the phone's files may still hold something that was redacted.
 * @param {Sql} tx
 * @returns {Promise<boolean>}
 */
export const hasUnerased = async (tx) =>
  Boolean(await tx.get("SELECT 1 FROM redactions WHERE NOT erased LIMIT 1"));

/**
 * Marks every redaction as erased from the phone's files, or not.
 * @param {Sql} tx
 * @param {boolean} erased
 */
export const markErased = (tx, erased) => tx.run("UPDATE redactions SET erased = ?", [Number(erased)]);

/**
 * Rewrites a column of JSON in a record's rows of some table.
 * @param {Sql} tx
 * @param {string} recordId
 * @param {[string, string]} place the table and column
 * @param {(value: object) => object} rewrite not called for `null`
 */
export async function rewriteJson(tx, recordId, [table, column], rewrite) {
  const rows = await tx.all(`SELECT rowid AS row, ${column} AS json FROM ${table} WHERE recordId = ?`, [
    recordId,
  ]);
  for (const { row, json } of rows) {
    const value = JSON.parse(json);
    if (value)
      await tx.run(`UPDATE ${table} SET ${column} = ? WHERE rowid = ?`, [
        JSON.stringify(rewrite(value)),
        row,
      ]);
  }
}
