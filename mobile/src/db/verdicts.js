import { LIST } from "./sql.js";

// What each signer last said of a record on this phone. It outlasts its sign-off, which may be discarded.

/** @typedef {import("./connection.js").Sql} Sql */

/**
 * Keeps all of a sign-off but its proof, in place of its signer's earlier one on the same record.
 * @param {Sql} tx
 * @param {string} recordId
 * @param {object} signOff
 */
export function keepVerdict(tx, recordId, { pinProof: _proof, ...verdict }) {
  return tx.run("INSERT OR REPLACE INTO verdicts (recordId, preceptorId, verdict) VALUES (?, ?, ?)", [
    recordId,
    verdict.preceptorId,
    JSON.stringify(verdict),
  ]);
}

/**
 * The verdicts on some records, oldest first.
 * @param {Sql} tx
 * @param {string[]} recordIds
 * @returns {Promise<object[]>} each with its `recordId`
 */
export async function verdictsOn(tx, recordIds) {
  const rows = await tx.all(
    `SELECT recordId, verdict FROM verdicts WHERE recordId IN ${LIST} ORDER BY rowid`,
    [JSON.stringify(recordIds)],
  );
  return rows.map(({ recordId, verdict }) => ({ ...JSON.parse(verdict), recordId }));
}
