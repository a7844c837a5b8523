import { IMPORT_LIMITS, nameKey } from "@practicum-logbook/domain";
import { csvTables } from "./csv.js";
import { placeColumns } from "./header.js";
import { MOST_LINES, tooManyRows, unreadable } from "./table.js";
import { workbookTables } from "./workbook.js";

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04");
const MOST_VALUES_OFFERED = 30;
const TOTAL = /^(grand |sub-?)?totals?:?$/i;

/** @typedef {{ line: number, cells: Record<string, string>, problem?: string }} SheetRow */

/**
 * @typedef {object} Choices how the coordinator says that a file is to be read
 * @property {string} [sheet]
 * @property {Record<string, string | null>} [columns] the heading of each of our columns; `null` for none
 * @property {{ heading: string, value: string }} [only] keeps the rows that have this value
 * @property {Record<string, Record<string, string>>} [values] for each column, what its unknown values mean
 */

/**
 * Opens an Excel workbook or a CSV file.
 * @param {Buffer} bytes
 * @returns {Promise<import("./table.js").Table[]>}
 */
export async function openTables(bytes) {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)
    ? workbookTables(bytes)
    : csvTables(bytes);
}

function isTotal({ cells }) {
  const [first, ...rest] = cells.filter(Boolean);
  return TOTAL.test(first) && rest.every((cell) => /^[\d.,' ]+$/.test(cell));
}

function linesUnder({ table, line, headings }) {
  const all = table.read(MOST_LINES);
  // Pasting two exports together repeats the header.
  const lines = all.filter((row) => row.line > line && row.cells.join() !== headings.join() && !isTotal(row));
  if (all.length >= MOST_LINES || lines.length > IMPORT_LIMITS.rows) throw tooManyRows();
  return lines;
}

/** The values under each heading that has few enough to choose among. */
function valuesUnder(headings, lines) {
  const seen = headings.map(() => new Map());
  for (const { cells } of lines.toReversed()) {
    for (const [place, cell] of cells.entries()) if (cell) seen[place]?.set(nameKey(cell), cell);
  }
  const entries = headings.map((heading, place) => [heading, [...seen[place].values()].sort()]);
  return Object.fromEntries(
    entries.filter(([heading, { length }]) => heading && length > 0 && length <= MOST_VALUES_OFFERED),
  );
}

function keptLines(lines, headings, only, fail) {
  if (!only) return lines;
  const place = headings.indexOf(only.heading);
  const kept = lines.filter(
    ({ cells, problem }) => problem || nameKey(cells[place] ?? "") === nameKey(only.value),
  );
  if (kept.length === 0) fail(`No row has "${only.value}" under ${only.heading}. Choose which rows to keep.`);
  return kept;
}

function rowReader({ table, headings }, places, values = {}) {
  const columns = Object.entries(places).flatMap(([column, [place]]) => {
    const meanings = new Map(
      Object.entries(values[column] ?? {}).map(([text, meant]) => [nameKey(text), meant]),
    );
    return place === undefined ? [] : { column, place, meanings };
  });
  const tooWide = `This row has more cells than the header. Put double quotes around any value that holds "${table.delimiter}".`;
  return ({ line, cells, problem }) => {
    if (problem) return { line, cells: {}, problem };
    const named = columns.map(({ column, place, meanings }) => {
      const text = cells[place] ?? "";
      return [column, meanings.size > 0 ? (meanings.get(nameKey(text)) ?? text) : text];
    });
    // In a workbook a stray cell can't have pushed the others along.
    const isShifted = table.delimiter && cells.slice(headings.length).some(Boolean);
    return { line, cells: Object.fromEntries(named), ...(isShifted && { problem: tooWide }) };
  };
}

/**
 * Reads the rows under a header into our columns.
 * @param {import("./header.js").Header} header
 * @param {import("@practicum-logbook/domain").Sheet} format
 * @param {Choices} [choices]
 * @param {(source: object) => void} [onSource] told how the file is being read, even if it then can't be
 * @returns {SheetRow[]} with a cell for each of our columns that the file has
 */
export function readSheet(header, format, choices = {}, onSource = () => {}) {
  const { line, headings } = header;
  const fail = (message) => {
    throw unreadable(message);
  };
  const lines = linesUnder(header);
  const { places, missing } = placeColumns(headings, format, choices.columns);
  onSource({
    headings: headings.filter(Boolean),
    columns: Object.fromEntries(
      Object.entries(places).map(([column, [place]]) => [column, headings[place] ?? null]),
    ),
    values: valuesUnder(headings, lines),
    rows: lines.length,
  });

  const lost = Object.keys(places).filter(
    (column) => choices.columns?.[column] && places[column].length === 0,
  );
  const absent = [...new Set([...missing, ...lost])];
  if (absent.length > 0) {
    fail(
      `Line ${line} has no column for ${absent.join(", ")}. Say which column is which, or use these headings: ${format.needs.join(", ")}.`,
    );
  }
  const doubled = Object.keys(places).find((column) => places[column].length > 1);
  if (doubled) fail(`Line ${line} has two ${doubled} columns. Remove or rename one of them.`);
  if (lines.length === 0 && !format.mayBeEmpty)
    fail("This file has a header and no rows. Add a row under the header.");
  return keptLines(lines, headings, choices.only, fail).map(rowReader(header, places, choices.values));
}
