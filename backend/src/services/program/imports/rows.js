import { isDeepStrictEqual } from "node:util";
import { countOf, nameKey } from "@practicum-logbook/domain";
import { Refusal } from "../../../utils/refusal.js";

const QUOTED_LENGTH = 60;
const LINES_IN_MESSAGE = 20;
const MOST_UNKNOWN_VALUES = 50;
const CHANGES_IN_TRAIL = 10;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;

/** @typedef {ReturnType<typeof collectFaults>} Faults */

/** Gathers what is wrong with a file, so that one try names every bad line. */
export function collectFaults() {
  const byLine = new Map();
  const unknown = new Map();
  let ambiguousDates = false;
  return {
    /** `line` is `null` for what the file lacks. */
    add(line, message, { ambiguous, options, column, text } = {}) {
      if (options) unknown.set(`${column} ${nameKey(text)}`, { column, value: text, options });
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
        ...rows
          .slice(0, LINES_IN_MESSAGE)
          .map(({ line, message }) => (line ? `Line ${line}: ${message}` : message)),
      ];
      const unknownValues = [...unknown.values()].slice(0, MOST_UNKNOWN_VALUES);
      throw new Refusal("invalid", "bad_rows", summary.join("\n"), { rows, ambiguousDates, unknownValues });
    },
  };
}

const quoted = (text) =>
  `"${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH).toWellFormed()}…` : text}"`;

function readCells({ line, cells }, readers, { defaults, faults }) {
  const values = {};
  for (const [column, read] of Object.entries(readers)) {
    const text = cells[column];
    if (text === undefined) continue;
    if (text === "") {
      if (column in defaults) values[column] = defaults[column];
      else faults.add(line, `${column} is empty.`);
      continue;
    }
    const reading = FORMULA_ERROR.test(text)
      ? { problem: "is a formula's error. Mend the formula." }
      : read(text);
    if (reading.problem)
      faults.add(line, `${column} ${quoted(text)} ${reading.problem}`, { ...reading, column, text });
    else values[column] = reading.value;
  }
  return values;
}

/**
 * Turns a sheet's rows into values. A row that repeats an earlier one exactly is dropped.
 * @param {import("../import.service.js").ImportJob} job
 * @param {object} format
 * @param {Record<string, import("./cells.js").CellReader>} format.readers
 * @param {(values: object) => string} format.keyOf what two rows may not share
 * @param {string} format.keyName
 * @returns {object[]} each row's `line` and values; one that couldn't be read, or has no column, is missing
 */
export function readRows(job, { readers, keyOf, keyName }) {
  const { sheet, faults } = job;
  const firstByKey = new Map();
  return sheet.flatMap((row) => {
    const { line, problem } = row;
    if (problem) {
      faults.add(line, problem);
      return [];
    }
    const values = readCells(row, readers, job);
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
 * @param {Record<string, string | number | null> | undefined} before words for each detail, if it is stored already
 * @param {Record<string, string | number | null>} after
 * @returns {{ line: number, action: "add" | "update", subject: string, details: string[] } | null}
 */
export function describeChange(row, before, after) {
  const details = Object.entries(after)
    .filter(([name, value]) => value !== (before?.[name] ?? null))
    .map(([name, value]) => `${name}: ${before ? `${before[name] ?? "none"} → ` : ""}${value ?? "none"}`);
  return details.length > 0 ? { ...row, action: before ? "update" : "add", details } : null;
}

/**
 * The fault of a row that names a student whom the program doesn't have.
 * @param {string} email
 * @returns {string}
 */
export const notAStudent = (email) =>
  `${email} is not a student here. Check the address, or import the students first.`;

/**
 * Some changes in words, for the audit trail.
 * @param {string} what such as "Placement"
 * @param {{ action: string, subject: string, details: string[] }[]} changes
 * @returns {string}
 */
export function inTrailWords(what, changes) {
  const verbs = { add: "added", update: "changed", retire: "retired" };
  const told = changes
    .slice(0, CHANGES_IN_TRAIL)
    .map(
      ({ action, subject, details }) =>
        `${subject} ${verbs[action]}${details.length > 0 ? ` (${details.join("; ")})` : ""}`,
    );
  if (changes.length > told.length) told.push(`${changes.length - told.length} more`);
  return `${what}: ${told.join(", ")}`;
}
