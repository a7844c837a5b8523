import { LIST } from "../sql.js";

// Sign-offs made on this phone, with their proofs, until a sealed copy holds them.

/** @typedef {import("../connection.js").Sql} Sql */

/**
 * Keeps a sign-off.
 * @param {Sql} tx
 * @param {string} recordId
 * @param {object} signOff
 */
export function keepSignOff(tx, recordId, signOff) {
  return tx.run("INSERT OR IGNORE INTO sign_offs (id, recordId, signOff) VALUES (?, ?, ?)", [
    signOff.id,
    recordId,
    JSON.stringify(signOff),
  ]);
}

/**
 * The kept sign-offs of a record, oldest first.
 * @param {Sql} tx
 * @param {string} recordId
 * @returns {Promise<object[]>}
 */
export async function keptSignOffs(tx, recordId) {
  const rows = await tx.all("SELECT signOff FROM sign_offs WHERE recordId = ? ORDER BY rowid", [recordId]);
  return rows.map(({ signOff }) => JSON.parse(signOff));
}

/**
 * Discards sign-offs.
 * @param {Sql} tx
 * @param {{ id: string }[]} signOffs
 */
export async function forgetSignOffs(tx, signOffs) {
  if (signOffs.length === 0) return;
  await tx.run(`DELETE FROM sign_offs WHERE id IN ${LIST}`, [JSON.stringify(signOffs.map(({ id }) => id))]);
}
