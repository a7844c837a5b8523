import { CONTENT_FIELDS, shiftHours } from "@practicum-logbook/domain";
import { readPage, REJECTED_ON_PHONE, syncStateOf } from "./sql.js";

/** How `records.js` stores a shift. */
export const shiftTable = {
  name: "shifts",
  fields: CONTENT_FIELDS.shift,
  jsonFields: [],
  derived: {
    startAt: ({ start }) => Date.parse(start),
    endAt: ({ end }) => (end ? Date.parse(end) : null),
    hours: shiftHours,
  },
};

const SUMMARY = `SELECT id, placementId, start, "end", absenceReason, status, hours,
  ${REJECTED_ON_PHONE} AS sentBack, ${syncStateOf("shifts.id")} FROM shifts`;

/**
 * One page of shifts, newest first.
 * @param {import("./connection.js").Sql} tx
 * @param {number} page
 * @returns {Promise<{ items: object[], more: boolean }>}
 */
export function shiftPage(tx, page) {
  return readPage(tx, `${SUMMARY} ORDER BY startAt DESC, rowid DESC`, [], page);
}

/**
 * The oldest shift that has not ended.
 * @param {import("./connection.js").Sql} tx
 * @returns {Promise<object | null>}
 */
export async function findOpenShift(tx) {
  return (
    (await tx.get(`${SUMMARY} INDEXED BY shifts_by_end WHERE endAt IS NULL ORDER BY startAt LIMIT 1`)) ?? null
  );
}

/**
 * The shifts that may overlap a span of time.
 * @param {import("./connection.js").Sql} tx
 * @param {{ start: number, end: number }} interval
 * @returns {Promise<object[]>}
 */
export function shiftsAround(tx, { start, end }) {
  return tx.all(`${SUMMARY} WHERE (endAt >= ? OR endAt IS NULL) AND +startAt <= ?`, [start, end]);
}

/**
 * Hours for each placement. A rejected shift counts for nothing until it is corrected.
 * @param {import("./connection.js").Sql} tx
 * @returns {Promise<{ placementId: string, hours: number, verifiedHours: number }[]>}
 */
export function hoursByPlacement(tx) {
  return tx.all(`
    SELECT placementId, total(hours) AS hours, total(hours) FILTER (WHERE status = 'verified') AS verifiedHours
    FROM shifts WHERE status != 'rejected' GROUP BY placementId`);
}
