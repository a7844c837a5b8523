import { UNSENT_SIGNATURES } from "../sync/queue.js";
import { LIST, upsertRows } from "../sql.js";

/** @typedef {import("../connection.js").Sql} Sql */

/**
 * Stores a signature's SVG path.
 * @param {Sql} tx
 * @param {{ id: string, path: string, uploaded: boolean }} signature
 */
export function putSignature(tx, { id, path, uploaded }) {
  return tx.run("INSERT OR IGNORE INTO signatures (id, uploaded, path) VALUES (?, ?, ?)", [
    id,
    Number(uploaded),
    path,
  ]);
}

/**
 * Stores signatures that came from the server.
 * @param {Sql} tx
 * @param {{ id: string, path: string }[]} signatures
 */
export function keepFetchedSignatures(tx, signatures) {
  return upsertRows(tx, "signatures", ["id", "path"], signatures, { derived: { uploaded: () => 1 } });
}

/**
 * A signature's SVG path, if this phone has it.
 * @param {Sql} tx
 * @param {string} id
 * @returns {Promise<string | null>}
 */
export async function findSignaturePath(tx, id) {
  return (await tx.get("SELECT path FROM signatures WHERE id = ?", [id]))?.path ?? null;
}

/**
 * The queued sign-offs and sealed copies whose signature the server does not have yet.
 * @param {Sql} tx
 * @returns {Promise<object[]>} queue items, each with its `signatureId`
 */
export function itemsAwaitingSignature(tx) {
  return tx.all(`
    SELECT seq, attempts, lastCode, failedAt, retryAt, signatures.id AS signatureId
    FROM queue CROSS JOIN ${UNSENT_SIGNATURES}
    WHERE action IN ('sign', 'restore') ORDER BY seq`);
}

/**
 * Notes whether the server has some signatures.
 * @param {Sql} tx
 * @param {string[]} ids
 * @param {boolean} uploaded
 */
export function markSignatures(tx, ids, uploaded) {
  return tx.run(`UPDATE signatures SET uploaded = ? WHERE id IN ${LIST}`, [
    Number(uploaded),
    JSON.stringify(ids),
  ]);
}

/**
 * Stops assuming that the server has any signature.
 * @param {Sql} tx
 */
export function doubtAllSignatures(tx) {
  return tx.run("UPDATE signatures SET uploaded = 0");
}
