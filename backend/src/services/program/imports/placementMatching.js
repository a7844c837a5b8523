import { groupBy, nameKey } from "@practicum-logbook/domain";

const placeKey = ({ studentEmail, siteName }) => `${studentEmail} ${nameKey(siteName)}`;

/**
 * Tells whether two placements share a day.
 * @param {{ startDate: string, endDate: string }} one
 * @param {{ startDate: string, endDate: string }} other
 * @returns {boolean}
 */
export const overlap = (one, other) => one.startDate <= other.endDate && other.startDate <= one.endDate;

function matchAtOnePlace(rows, stored, matches) {
  const byStart = new Map(stored.map((placement) => [placement.startDate, placement]));
  for (const row of rows) if (byStart.has(row.startDate)) matches.set(row, byStart.get(row.startDate));
  const named = new Set(rows.map((row) => matches.get(row)));
  const free = stored.filter((placement) => !named.has(placement));
  const moved = rows.filter((row) => !matches.has(row));
  for (const placement of free) {
    const [row, ...rivals] = moved.filter((one) => overlap(one, placement));
    if (row && rivals.length === 0 && free.filter((one) => overlap(one, row)).length === 1)
      matches.set(row, placement);
  }
}

/**
 * Finds the stored placement that each row means: the student's at that site with the same start, or else the
 * only one there whose dates overlap the row's and no other row's.
 * @param {object[]} rows
 * @param {object[]} stored with `studentEmail`
 * @returns {Map<object, object>} by row
 */
export function matchPlacements(rows, stored) {
  const storedByPlace = groupBy(stored, placeKey);
  const matches = new Map();
  for (const [key, alike] of groupBy(rows, placeKey))
    matchAtOnePlace(alike, storedByPlace.get(key) ?? [], matches);
  return matches;
}

/**
 * Like `matchPlacements`, for rows from a form, which knows the placement that each is.
 * @param {import("../import.service.js").ImportJob} job
 * @param {object[]} rows
 * @param {object[]} stored
 * @returns {Map<object, object | undefined>} by row
 */
export function namedPlacements({ placementIds, faults }, rows, stored) {
  const storedByPlace = groupBy(stored, placeKey);
  const byId = new Map(stored.map((placement) => [placement.id, placement]));
  return new Map(
    rows.map((row) => {
      const id = placementIds[row.line - 1];
      if (
        storedByPlace
          .get(placeKey(row))
          ?.some((other) => other.id !== id && other.startDate === row.startDate)
      ) {
        faults.add(
          row.line,
          "The student has a placement at that site from that date already. Edit it, or merge the two.",
        );
      }
      return [row, byId.get(id)];
    }),
  );
}
