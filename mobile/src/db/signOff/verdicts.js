import { keepOutlines } from "../sync/rejectedOutlines.js";
import { LIST } from "../sql.js";

// Each signer's last approval and last rejection of a record on this phone. They outlast their sign-offs,
// which may be discarded.

/** @typedef {import("../connection.js").Sql} Sql */

const SITTING = "json_extract(verdict, '$.preceptorId', '$.signatureId', '$.signedAt')";
const fromRow = ({ recordId, verdict }) => ({ ...JSON.parse(verdict), recordId });

/**
 * Keeps all of a sign-off but its proof, in place of its signer's earlier one with that decision on that record.
 * @param {Sql} tx
 * @param {object} record
 * @param {object} signOff
 */
export async function keepVerdict(tx, record, { pinProof: _proof, ...verdict }) {
  if (verdict.decision === "reject") await keepOutlines(tx, [{ signOffId: verdict.id, record }]);
  await tx.run("INSERT OR REPLACE INTO verdicts (recordId, preceptorId, verdict) VALUES (?, ?, ?)", [
    record.id,
    verdict.preceptorId,
    JSON.stringify(verdict),
  ]);
}

/**
 * Drops the verdicts on a record that bear a signature, which is about to go under another address.
 * @param {Sql} tx
 * @param {string} recordId
 * @param {string} signatureId
 */
export function dropVerdicts(tx, recordId, signatureId) {
  return tx.run("DELETE FROM verdicts WHERE recordId = ? AND verdict ->> 'signatureId' = ?", [
    recordId,
    signatureId,
  ]);
}

/**
 * The verdicts that were signed together with a record's latest, but for any that their signer has since changed.
 * @param {Sql} tx
 * @param {string} recordId
 * @returns {Promise<object[]>} each with its `recordId`
 */
export async function sittingOfVerdict(tx, recordId) {
  const rows = await tx.all(
    `SELECT recordId, verdict FROM verdicts AS said
     WHERE ${SITTING} = (SELECT ${SITTING} FROM verdicts WHERE recordId = ? ORDER BY rowid DESC LIMIT 1)
       AND rowid = (SELECT max(rowid) FROM verdicts WHERE recordId = said.recordId AND preceptorId = said.preceptorId)`,
    [recordId],
  );
  return rows.map(fromRow);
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
  return rows.map(fromRow);
}
