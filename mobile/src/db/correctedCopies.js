// A corrected copy's id begins with the end of its original's. So the link between them reaches the server and
// every other phone with no field of its own, and is there for just as long as the copy is.

/** @typedef {import("./connection.js").Sql} Sql */

// 60 bits: enough that two ids never share them by chance, and leaving as many for the copy's own.
const SHARED = 10;

// "~" sorts after every character of an id, which makes this a range of the primary key.
const COPY = `
  SELECT copy.id FROM entries AS copy WHERE copy.id != entries.id
    AND copy.id BETWEEN substr(entries.id, -${SHARED}) AND substr(entries.id, -${SHARED}) || '~'`;

/** A column of `entries` that gives the id of an entry's corrected copy, or `null`. */
export const CORRECTED_COPY_ID = `(${COPY}) AS correctedCopyId`;

/**
 * The id for a corrected copy.
 * @param {string} originalId
 * @param {string} randomId a new id
 * @returns {string}
 */
export const idForCopyOf = (originalId, randomId) => originalId.slice(-SHARED) + randomId.slice(SHARED);

/**
 * Finds the entry that one is a corrected copy of, if that still stands rejected.
 * @param {Sql} tx
 * @param {string} copyId
 * @returns {Promise<string | null>} its id
 */
export async function findRejectedOriginalId(tx, copyId) {
  const row = await tx.get(
    `SELECT id FROM entries WHERE status IN ('rejected', 'signed_pending') AND substr(id, -${SHARED}) = ?`,
    [copyId.slice(0, SHARED)],
  );
  return row?.id ?? null;
}

// A copy answers no rejection of what was submitted after it was made.
const COPY_IS_LATEST = `unixepoch(copy.history ->> '$[0].at') >= (
  SELECT max(unixepoch(value ->> 'at')) FROM json_each(entries.history) WHERE value ->> 'status' = 'submitted')`;

/**
 * How many rejected entries have no corrected copy that answers the rejection.
 * @param {Sql} tx
 * @returns {Promise<number>}
 */
export async function countUncorrected(tx) {
  const { count } = await tx.get(
    `SELECT count(*) AS count FROM entries
     WHERE status = 'rejected' AND NOT EXISTS (${COPY} AND ${COPY_IS_LATEST})`,
  );
  return count;
}
