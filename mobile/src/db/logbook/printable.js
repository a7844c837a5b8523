import { LIST } from "../sql.js";

// The reads behind the printed logbook.

/** @typedef {import("../connection.js").Sql} Sql */

const IN_ORDER = { entry: ["entries", "sortKey"], shift: ["shifts", "startAt"] };

/**
 * The ids of all entries or shifts but drafts, oldest first.
 * @param {Sql} tx
 * @param {"entry" | "shift"} recordType
 * @param {string[] | null} placementIds `null` for every placement
 * @returns {Promise<string[]>}
 */
export async function printableIds(tx, recordType, placementIds) {
  const [table, time] = IN_ORDER[recordType];
  const ids = placementIds && JSON.stringify(placementIds);
  const rows = await tx.all(
    `SELECT id FROM ${table} WHERE status != 'draft' AND (? IS NULL OR placementId IN ${LIST}) ORDER BY ${time}, rowid`,
    [ids, ids],
  );
  return rows.map(({ id }) => id);
}

/**
 * Those of some signatures that this phone has.
 * @param {Sql} tx
 * @param {string[]} ids
 * @returns {Promise<{ id: string, path: string }[]>}
 */
export function signaturesAmong(tx, ids) {
  return tx.all(`SELECT id, path FROM signatures WHERE id IN ${LIST}`, [JSON.stringify(ids)]);
}
