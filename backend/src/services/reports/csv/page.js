import Papa from "papaparse";
import { wallClockIn } from "../../../utils/time.js";
import { CELLS_OF, READER_OF } from "./cells.js";

/**
 * @typedef {object} Layout what the pages of a report share. It is plain data, so that a thread can be sent it.
 * @property {string} name the report's
 * @property {string[]} columns
 * @property {string} timeZone the program's
 * @property {{ lists?: object[], forms?: object[] }} labels
 * @property {Map<string, object>} skills by id
 */

/**
 * @typedef {object} Page some of one student's rows
 * @property {{ name: string, email: string, cohortName: string | null }} student
 * @property {Map<string, object>} placements by id
 * @property {object[] | string[]} rows records and events are still JSON
 */

// Papa Parse builds its text piece by piece, and a short text of that kind is much quicker to encode.
const ROWS_AT_ONCE = 25;

// Text is always quoted, so that no spreadsheet splits it at a semicolon, tab or line break,
// and is marked as text wherever it would be run as a formula.
const CSV = { quotes: (cell) => typeof cell === "string", escapeFormulae: /^[=+\-@\t\r＝＋－＠]/ };

/**
 * Writes rows as lines of CSV.
 * @param {unknown[][]} rows
 * @returns {string}
 */
export const csvOf = (rows) => `${Papa.unparse(rows, CSV)}\r\n`;

/**
 * Makes the writer of a report's pages. It asks nothing of the database.
 * @param {Layout} layout
 * @returns {(page: Page) => Uint8Array}
 */
export function pageWriter({ name, columns, timeZone, labels, skills }) {
  const read = READER_OF[name] ?? ((row) => row);
  const cells = columns.map((column) => CELLS_OF[name]?.[column] ?? ((row) => row[column]));
  const wallClock = wallClockIn(timeZone);
  return ({ student, placements, rows }) => {
    const names = { labels, placements, skills, wallClock };
    const whose = { student: student.name, email: student.email, cohort: student.cohortName };
    const shared = columns.map((column) => whose[column]);
    const lineOf = (row) => cells.map((cellOf, at) => shared[at] ?? cellOf(row));
    const parts = [];
    for (let at = 0; at < rows.length; at += ROWS_AT_ONCE) {
      const some = rows.slice(at, at + ROWS_AT_ONCE);
      parts.push(Buffer.from(csvOf(some.map((stored) => lineOf(read(stored, names))))));
    }
    return Buffer.concat(parts);
  };
}
