import { LIST, upsertRows } from "../sql.js";

// The sealed copy of each remark. One is `owed` from a restore until the server is known to have it again.

/** @typedef {import("../connection.js").Sql} Sql */
/** @typedef {{ id: string, itemType: string, sealed: object }} Remark */

const fromRow = (row) => ({ ...row, sealed: JSON.parse(row.sealed) });

/**
 * Keeps remarks that the server has.
 * @param {Sql} tx
 * @param {Remark[]} remarks
 */
export const keepRemarks = (tx, remarks) =>
  upsertRows(tx, "sealed_remarks", ["id", "itemType", "sealed"], remarks, { derived: { owed: () => 0 } });

/**
 * Lets go of the sign-offs that are not owed, before the server's whole list of them is kept.
 * @param {Sql} tx
 */
export const forgetUncounted = (tx) =>
  tx.run("DELETE FROM sealed_remarks WHERE itemType != 'message' AND NOT owed");

/**
 * Stops assuming that the server has any remark.
 * @param {Sql} tx
 */
export const oweAllRemarks = (tx) => tx.run("UPDATE sealed_remarks SET owed = 1");

/**
 * The remarks that are owed, oldest first.
 * @param {Sql} tx
 * @param {string[]} [ids] to look only among these
 * @returns {Promise<Remark[]>}
 */
export async function owedRemarks(tx, ids) {
  const query = `SELECT id, itemType, sealed FROM sealed_remarks WHERE owed ${ids ? `AND id IN ${LIST}` : ""}`;
  return (await tx.all(`${query} ORDER BY rowid`, ids ? [JSON.stringify(ids)] : [])).map(fromRow);
}

/**
 * Notes that the server has some remarks again.
 * @param {Sql} tx
 * @param {string[]} ids
 */
export const markRemarksBack = (tx, ids) =>
  tx.run(`UPDATE sealed_remarks SET owed = 0 WHERE id IN ${LIST}`, [JSON.stringify(ids)]);
