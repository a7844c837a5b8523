import { isDeepStrictEqual } from "node:util";
import { nameKey } from "@practicum-logbook/domain";

/**
 * Gives each row of a group, such as a category, the spelling of its name that comes first.
 * @param {object[]} rows
 * @param {string} column the group's name
 * @returns {object[]}
 */
export function spelledAlike(rows, column) {
  const named = rows.filter((row) => row[column]);
  const spellings = new Map(named.toReversed().map((row) => [nameKey(row[column]), row[column]]));
  return rows.map((row) => (row[column] ? { ...row, [column]: spellings.get(nameKey(row[column])) } : row));
}

/**
 * Files a fault against each row that differs from its group's first in what the group must share.
 * @param {object[]} rows with their groups spelled alike
 * @param {string} column the group's name
 * @param {string[]} shared
 * @param {import("../rows.js").Faults} faults
 */
export function requireShared(rows, column, shared, faults) {
  const firsts = new Map(rows.toReversed().map((row) => [row[column], row]));
  for (const row of rows) {
    const first = firsts.get(row[column]);
    for (const name of shared.filter((name) => !isDeepStrictEqual(row[name], first[name]))) {
      faults.add(row.line, `${name} differs from line ${first.line}. Give each row of a ${column} the same.`);
    }
  }
}

/**
 * Files a fault against each row whose code another sheet has in use. Credit names either by its code alone.
 * @param {object[]} rows
 * @param {object[]} others
 * @param {string} noun what the others are
 * @param {import("../rows.js").Faults} faults
 */
export function requireOwnCodes(rows, others, noun, faults) {
  const taken = new Set(others.filter(({ retired }) => !retired).map(({ code }) => nameKey(code)));
  for (const { line, code } of rows.filter(({ code }) => taken.has(nameKey(code)))) {
    faults.add(line, `A ${noun} has the code ${code}. Give this row another.`);
  }
}
