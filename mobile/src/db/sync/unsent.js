import { readPage } from "../sql.js";

// Questions about all that the server is not known to hold: queued changes, photos, conflicts, and records
// that a restore has put in doubt. The badge, the waiting list and signing out all count from here.

/** @typedef {import("../connection.js").Sql} Sql */

// Read marks and remarks are queued too, but they are no work that the student could lose.
const UNSENT = `
  SELECT recordId, recordType, attempts, refused, seq AS place FROM queue WHERE recordType IN ('entry', 'shift')
  UNION ALL SELECT recordId, 'entry', attempts, 0, NULL FROM uploads
  UNION ALL SELECT recordId, recordType, 0, 0, NULL FROM unconfirmed
  UNION ALL SELECT recordId, recordType, 0, 0, 0 FROM server_copies WHERE inConflict`;

/**
 * Counts the records that have something unsent, and those of them that stand refused.
 * @param {Sql} tx
 * @returns {Promise<{ count: number, refusedCount: number, mostAttempts: number }>}
 */
export function summariseUnsent(tx) {
  return tx.get(`
    SELECT count(DISTINCT recordId) AS count, count(DISTINCT recordId) FILTER (WHERE refused) AS refusedCount,
      coalesce(max(attempts), 0) AS mostAttempts
    FROM (${UNSENT})`);
}

/**
 * One page of the records that have something unsent, the most troubled first.
 * @param {Sql} tx
 * @param {number} page
 * @returns {Promise<{ items: { recordId: string, recordType: string }[], more: boolean }>}
 */
export function unsentPage(tx, page) {
  return readPage(
    tx,
    `SELECT recordId, recordType FROM (${UNSENT}) GROUP BY recordId
     ORDER BY min(place) IS 0 DESC, max(attempts) DESC, min(place) NULLS LAST`,
    [],
    page,
  );
}

/**
 * The first time after a moment at which an item or photo that failed may be tried again.
 * @param {Sql} tx
 * @param {number} after
 * @returns {Promise<number | null>}
 */
export async function nextRetryAt(tx, after) {
  const { at } = await tx.get(
    `SELECT min(retryAt) AS at FROM (SELECT retryAt FROM queue UNION ALL SELECT retryAt FROM uploads)
     WHERE retryAt > ?`,
    [after],
  );
  return at;
}
