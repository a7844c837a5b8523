import { LIST } from "../sql.js";

/** @typedef {import("../connection.js").Sql} Sql */

/**
 * @typedef {object} QueueItem
 * @property {number} seq its place in line; a counter, since clocks jump
 * @property {string} id names the change and its audit event
 * @property {"entry" | "shift" | "signOff" | "message"} itemType what the snapshot is
 * @property {"entry" | "shift" | "message" | "remark"} recordType what it is about: for a sign-off, the signed record
 * @property {string} recordId
 * @property {string} action
 * @property {string} at
 * @property {number} revision the server revision that the change was made on
 * @property {string} snapshot JSON
 * @property {number} attempts
 * @property {string | null} lastError in words
 * @property {string | null} lastCode
 * @property {number | null} failedAt
 * @property {number | null} retryAt
 * @property {0 | 1} refused its latest send stands refused, so the server is known not to hold it
 * @property {string | null} replaced as JSON, the narrative and photos that an entry had before this change
 * @property {number | null} batchLimit the largest batch that it may travel in
 */

/**
 * Puts a change at the end of the queue.
 * @param {Sql} tx
 * @param {object} change
 */
export function enqueue(
  tx,
  { id, itemType, recordType, recordId, action, at, revision, snapshot, replaced = null },
) {
  return tx.run(
    `INSERT INTO queue (id, itemType, recordType, recordId, action, at, revision, snapshot, replaced)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, itemType, recordType, recordId, action, at, revision, JSON.stringify(snapshot), replaced],
  );
}

/** Follows `FROM`: the signatures that the queue's row names, and that the server may lack. */
export const UNSENT_SIGNATURES = `json_each(CASE WHEN action IN ('sign', 'restore')
    THEN coalesce(snapshot -> 'signOffs', '[' || snapshot || ']') END) AS named
  CROSS JOIN signatures ON signatures.id = named.value ->> 'signatureId' AND NOT uploaded`;

const READY = `action != 'restore' AND recordId NOT IN (SELECT recordId FROM server_copies WHERE inConflict)
  AND recordId NOT IN (SELECT recordId FROM unconfirmed)`;

/**
 * The next items in line, leaving out the records that are in conflict or in doubt.
 * @param {Sql} tx
 * @param {{ afterSeq: number, handsBack: boolean }} line `handsBack` gives a restore's sealed copies instead
 * @param {number} limit
 * @returns {Promise<(QueueItem & { awaitsSignature: 0 | 1 })[]>}
 */
export function itemsAfter(tx, { afterSeq, handsBack }, limit) {
  return tx.all(
    `SELECT *, CASE WHEN action IN ('sign', 'restore')
       THEN EXISTS (SELECT 1 FROM ${UNSENT_SIGNATURES}) ELSE 0 END AS awaitsSignature
     FROM queue WHERE seq > ? AND ${handsBack ? "action = 'restore'" : READY}
     ORDER BY seq LIMIT ?`,
    [afterSeq, limit],
  );
}

/**
 * A record's items, in the order that they go.
 * @param {Sql} tx
 * @param {string} recordId
 * @returns {Promise<QueueItem[]>}
 */
export function itemsFor(tx, recordId) {
  return tx.all("SELECT * FROM queue WHERE recordId = ? ORDER BY action != 'restore', seq", [recordId]);
}

/**
 * Removes items.
 * @param {Sql} tx
 * @param {{ seq: number }[]} items
 */
export async function removeItems(tx, items) {
  if (items.length === 0) return;
  await tx.run(`DELETE FROM queue WHERE seq IN ${LIST}`, [JSON.stringify(items.map(({ seq }) => seq))]);
}

/**
 * Stores how some items' latest send went.
 * @param {Sql} tx
 * @param {Partial<QueueItem>[]} failures
 */
export async function storeItemFailures(tx, failures) {
  if (failures.length === 0) return;
  await tx.run(
    `UPDATE queue SET attempts = value ->> 'attempts', lastError = value ->> 'lastError', lastCode = value ->> 'lastCode',
       failedAt = value ->> 'failedAt', retryAt = value ->> 'retryAt', refused = coalesce(value ->> 'refused', 0),
       batchLimit = coalesce(value ->> 'batchLimit', batchLimit)
     FROM json_each(?) WHERE seq = value ->> 'seq'`,
    [JSON.stringify(failures)],
  );
}

/**
 * Notes that refused items are being sent again, so the server may now come to hold them.
 * @param {Sql} tx
 * @param {{ seq: number }[]} items
 */
export function clearRefusals(tx, items) {
  return tx.run(`UPDATE queue SET refused = 0 WHERE seq IN ${LIST}`, [
    JSON.stringify(items.map(({ seq }) => seq)),
  ]);
}

/**
 * The number of the newest item, or 0.
 * @param {Sql} tx
 * @returns {Promise<number>}
 */
export async function newestSeq(tx) {
  return (await tx.get("SELECT coalesce(max(seq), 0) AS seq FROM queue")).seq;
}
