import { standsRejected } from "../sql.js";

// A corrected copy names its original in the column `originalId`.

/** @typedef {import("../connection.js").Sql} Sql */

const COPY = `SELECT copy.id FROM entries AS copy WHERE copy.originalId = entries.id AND copy.id != entries.id`;

/** A column of `entries` that gives the id of an entry's corrected copy, or `null`. */
export const CORRECTED_COPY_ID = `(${COPY}) AS correctedCopyId`;

/**
 * Every corrected copy, and every entry that has one.
 * @param {Sql} tx
 * @returns {Promise<{ id: string, status: string, originalId: string | null }[]>}
 */
export function linkedEntries(tx) {
  const copies = "FROM entries WHERE originalId IS NOT NULL";
  return tx.all(`SELECT id, status, originalId ${copies}
    UNION SELECT id, status, originalId FROM entries WHERE id IN (SELECT originalId ${copies})`);
}

/**
 * Links the copies that were made before `correctsId` to the originals that reference data names for them.
 * @param {Sql} tx
 */
export function linkEarlierCopies(tx) {
  return tx.run(`
    UPDATE entries SET earlierCorrectsId = link.value ->> 'originalId'
    FROM json_each((SELECT value FROM meta WHERE key = 'reference'), '$.earlierCopies') AS link
    WHERE entries.id = link.value ->> 'id' AND earlierCorrectsId IS NULL`);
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
     WHERE ${standsRejected("entries")} AND NOT EXISTS (${COPY} AND ${COPY_IS_LATEST})`,
  );
  return count;
}
