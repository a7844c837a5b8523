import { awaitingOf, LIST, upsertRows } from "../sql.js";

// The latest request to sign by e-mail that this phone made for each record. One is `owed` until the server has
// answered it, and again if the server is restored while it is open.

/** @typedef {import("../connection.js").Sql} Sql */

const fromRow = ({ recordId, signOff }) => ({ recordId, signOff: JSON.parse(signOff) });

/**
 * Keeps a request as owed, in place of its record's earlier one.
 * @param {Sql} tx
 * @param {string} recordId
 * @param {object} signOff
 */
export function keepMailSignOff(tx, recordId, signOff) {
  return upsertRows(tx, "mail_sign_offs", ["recordId", "owed", "signOff"], [{ recordId, owed: 1, signOff }]);
}

/**
 * The requests that were made in one sitting with a record's.
 * @param {Sql} tx
 * @param {string} recordId
 * @returns {Promise<{ recordId: string, signOff: object }[]>} none if it was made on another phone
 */
export async function sittingOfRequest(tx, recordId) {
  const rows = await tx.all(
    `SELECT * FROM mail_sign_offs WHERE signOff ->> 'sittingId' =
       (SELECT signOff ->> 'sittingId' FROM mail_sign_offs WHERE recordId = ?)`,
    [recordId],
  );
  return rows.map(fromRow);
}

/**
 * The requests that are owed, and not in the queue, for records that are neither in conflict nor in doubt.
 * @param {Sql} tx
 * @returns {Promise<{ recordId: string, signOff: object }[]>}
 */
export async function unqueuedRequests(tx) {
  const rows = await tx.all(`
    SELECT * FROM mail_sign_offs WHERE owed
      AND NOT EXISTS (SELECT 1 FROM queue WHERE recordId = mail_sign_offs.recordId AND itemType = 'mailSignOff')
      AND recordId NOT IN (SELECT recordId FROM server_copies WHERE inConflict)
      AND recordId NOT IN (SELECT recordId FROM unconfirmed)`);
  return rows.map(fromRow);
}

/**
 * Who is named in the requests that the server has yet to get, latest first.
 * @param {Sql} tx
 * @returns {Promise<{ name: string, email: string }[]>}
 */
export function unsentSigners(tx) {
  return tx.all(`
    SELECT signOff ->> 'name' AS name, signOff ->> 'email' AS email, max(signOff ->> 'signedAt') AS at
    FROM mail_sign_offs WHERE owed GROUP BY email ORDER BY at DESC`);
}

/**
 * Notes that some requests need not be sent.
 * @param {Sql} tx
 * @param {{ id: string, recordId: string }[]} requests
 */
export async function settleRequests(tx, requests) {
  if (requests.length === 0) return;
  const each = (field) => JSON.stringify(requests.map((request) => request[field]));
  await tx.run(
    `UPDATE mail_sign_offs SET owed = 0 WHERE recordId IN ${LIST} AND signOff ->> 'id' IN ${LIST}`,
    [each("recordId"), each("id")],
  );
}

/**
 * Stops assuming that the server has any request that is still open.
 * @param {Sql} tx
 */
export async function doubtOpenRequests(tx) {
  for (const table of ["entries", "shifts"]) {
    await tx.run(`UPDATE mail_sign_offs SET owed = 1 WHERE signOff ->> 'email' =
      (SELECT ${awaitingOf(table)} ->> 'email' FROM ${table} WHERE id = mail_sign_offs.recordId)`);
  }
}
