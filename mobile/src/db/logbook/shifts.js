import { KINDS, shiftHours } from "@practicum-logbook/domain";
import { awaitingColumn, readPage, REJECTED_ON_PHONE, standsRejected, syncStateOf } from "../sql.js";

/** How `records.js` stores a shift. */
export const shiftTable = {
  name: "shifts",
  fields: KINDS.shift.hashedFirst,
  jsonFields: [],
  derived: {
    startAt: ({ start }) => Date.parse(start),
    endAt: ({ end }) => (end ? Date.parse(end) : null),
    hours: shiftHours,
  },
};

const SUMMARY = `SELECT id, placementId, start, "end", absenceReason, status, hours,
  ${REJECTED_ON_PHONE} AS sentBack, ${awaitingColumn("shifts")}, ${syncStateOf("shifts.id")} FROM shifts`;

// A rejected shift gives up its time and its hours until it is corrected, as it does on the server.
const STANDS = `status != 'rejected' AND NOT ${REJECTED_ON_PHONE}`;

/**
 * One page of shifts, newest first.
 * @param {import("../connection.js").Sql} tx
 * @param {number} page
 * @returns {Promise<{ items: object[], more: boolean }>}
 */
export function shiftPage(tx, page) {
  return readPage(tx, `${SUMMARY} ORDER BY startAt DESC, rowid DESC`, [], page);
}

/**
 * How many shifts have a rejection to answer.
 * @param {import("../connection.js").Sql} tx
 * @returns {Promise<number>}
 */
export async function countRejectedShifts(tx) {
  return (await tx.get(`SELECT count(*) AS count FROM shifts WHERE ${standsRejected("shifts")}`)).count;
}

/**
 * The oldest shift that has not ended.
 * @param {import("../connection.js").Sql} tx
 * @returns {Promise<object | null>}
 */
export async function findOpenShift(tx) {
  return (
    (await tx.get(`${SUMMARY} INDEXED BY shifts_by_end WHERE endAt IS NULL ORDER BY startAt LIMIT 1`)) ?? null
  );
}

/**
 * The shifts that hold their time, and may overlap a span of it.
 * @param {import("../connection.js").Sql} tx
 * @param {{ start: number, end: number }} interval
 * @returns {Promise<object[]>}
 */
export function shiftsAround(tx, { start, end }) {
  return tx.all(`${SUMMARY} WHERE (endAt >= ? OR endAt IS NULL) AND +startAt <= ? AND ${STANDS}`, [
    start,
    end,
  ]);
}
