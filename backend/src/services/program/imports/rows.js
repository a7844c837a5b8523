import { isDeepStrictEqual } from "node:util";
import { countOf } from "@practicum-logbook/domain";
import { Refusal } from "../../../utils/refusal.js";

const QUOTED_LENGTH = 60;
const LINES_IN_MESSAGE = 20;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;

/** @typedef {ReturnType<typeof collectFaults>} Faults */

/** Gathers what is wrong with a file, so that one try names every bad line. */
export function collectFaults() {
  const byLine = new Map();
  let ambiguousDates = false;
  return {
    add(line, message, { ambiguous } = {}) {
      byLine.set(line, byLine.has(line) ? `${byLine.get(line)} ${message}` : message);
      ambiguousDates ||= Boolean(ambiguous);
    },
    has: (line) => byLine.has(line),

    /** @throws {Refusal} with `rows[] { line, message }`, if there are any faults */
    assertNone() {
      if (byLine.size === 0) return;
      const rows = [...byLine].map(([line, message]) => ({ line, message })).sort((a, b) => a.line - b.line);
      const summary = [
        `Nothing was imported: ${countOf(rows.length, "line needs", "lines need")} mending.`,
        ...rows.slice(0, LINES_IN_MESSAGE).map(({ line, message }) => `Line ${line}: ${message}`),
      ];
      throw new Refusal("invalid", "bad_rows", summary.join("\n"), { rows, ambiguousDates });
    },
  };
}

const quoted = (text) =>
  `"${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH).toWellFormed()}…` : text}"`;

function readCells({ line, cells }, readers, optional, faults) {
  const values = {};
  for (const [column, read] of Object.entries(readers)) {
    const text = cells[column];
    if (text === "" && !optional.includes(column)) {
      faults.add(line, `${column} is empty.`);
      continue;
    }
    const reading = FORMULA_ERROR.test(text)
      ? { problem: "is a formula's error. Mend the formula." }
      : read(text);
    if (reading.problem) faults.add(line, `${column} ${quoted(text)} ${reading.problem}`, reading);
    else values[column] = reading.value;
  }
  return values;
}

/**
 * Turns a sheet's rows into values. A row that repeats an earlier one exactly is dropped.
 * @param {import("./sheet.js").SheetRow[]} sheet
 * @param {object} format
 * @param {Record<string, import("./cells.js").CellReader>} format.readers
 * @param {string[]} [format.optional] the columns that may be empty
 * @param {(values: object) => string} format.keyOf what two rows may not share
 * @param {string} format.keyName
 * @param {Faults} faults
 * @returns {object[]} each row's `line` and values; a value that couldn't be read is missing
 */
export function readRows(sheet, { readers, optional = [], keyOf, keyName }, faults) {
  const firstByKey = new Map();
  return sheet.flatMap((row) => {
    const { line, problem } = row;
    if (problem) {
      faults.add(line, problem);
      return [];
    }
    const values = readCells(row, readers, optional, faults);
    if (faults.has(line)) return [{ line, ...values }];
    const first = firstByKey.get(keyOf(values));
    if (!first) {
      firstByKey.set(keyOf(values), { line, values });
      return [{ line, ...values }];
    }
    if (!isDeepStrictEqual(first.values, values)) {
      faults.add(
        line,
        `Line ${first.line} has the same ${keyName}, with other details. Keep one of the two.`,
      );
    }
    return [];
  });
}

/**
 * How a row would change what is stored, for the preview.
 * @param {{ line: number, subject: string }} row
 * @param {Record<string, string | number> | undefined} before words for each detail, if it is stored already
 * @param {Record<string, string | number>} after
 * @returns {{ line: number, action: "add" | "update", subject: string, details: string[] } | null}
 */
export function describeChange(row, before, after) {
  const details = Object.entries(after)
    .filter(([name, value]) => value !== before?.[name])
    .map(([name, value]) => (before ? `${name}: ${before[name]} → ${value}` : `${name}: ${value}`));
  return details.length > 0 ? { ...row, action: before ? "update" : "add", details } : null;
}
