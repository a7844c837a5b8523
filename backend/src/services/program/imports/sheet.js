import { isUtf8 } from "node:buffer";
import { stripVTControlCharacters } from "node:util";
import { columnsOf, foldText, formatCount, IMPORT_LIMITS, RuleError } from "@practicum-logbook/domain";
import { CsvError, parse } from "csv-parse/sync";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_LINES = 30;
const LONGEST_LINE = 20_000;
// Stray quotes are let through, as in 5" gauge. One that opens a cell swallows the lines up to the next quote.
const RUNAWAY_QUOTE = /^"[^"\n]*\n/;

// What people and student record systems call our columns. Our own name wins where a file has both.
const OTHER_NAMES = {
  name: ["full name", "student name", "staff name"],
  email: ["email address", "student email", "staff email"],
  code: ["skill code"],
  title: ["skill title", "skill name", "skill"],
  requiredCount: ["required", "number required"],
  studentEmail: ["student email address", "email"],
  siteName: ["site"],
  startDate: ["start"],
  endDate: ["end"],
  preceptorEmails: ["preceptor email", "preceptors"],
};

/** @typedef {{ line: number, cells: Record<string, string>, problem?: string }} SheetRow */

const unreadable = (message) => new RuleError("unreadable_file", message);
const tooManyRows = () =>
  unreadable(`An import takes at most ${formatCount(IMPORT_LIMITS.rows)} rows. Split the file.`);

/**
 * Text without its letter case, accents, spaces or punctuation, so that "E-mail " matches "email".
 * @param {string} text
 * @returns {string}
 */
export function bareText(text) {
  return foldText(text).replace(/[^a-z0-9]/g, "");
}

function decode(bytes) {
  // UTF-16 without a byte-order mark is valid UTF-8, full of NULs.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw unreadable(
      'This file is not UTF-8 text. In your spreadsheet choose Save As, then "CSV UTF-8", and import that.',
    );
  }
  return new TextDecoder().decode(bytes);
}

/** Drops the empty rows that spreadsheets leave at the foot, and refuses what would be slow to parse. */
function boundedText(text) {
  const lines = text.split(/\r\n?|\n/);
  lines.length = lines.findLastIndex((line) => /[^\s,;|]/.test(line)) + 1;
  // Room for an empty line after each row.
  if (lines.length > 2 * IMPORT_LIMITS.rows + HEADER_SEARCH_LINES) throw tooManyRows();
  const long = lines.findIndex(({ length }) => length > LONGEST_LINE);
  if (long >= 0)
    throw unreadable(`Line ${long + 1} is too long. Remove the columns that the import doesn't need.`);
  return lines.join("\n");
}

// Cells are single lines of text: pasted line breaks, odd spaces and invisible marks are noise.
const tidy = (cell) =>
  stripVTControlCharacters(cell)
    .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .normalize();

/**
 * Calls `visit` with the cells of each row that has any, and the line on which it starts.
 * @returns {number | null} the line from which the text could not be parsed, if any
 */
function eachRecord(text, options, visit) {
  let nextLine = 1;
  const on_record = (record, { lines }) => {
    if (record.some((cell) => RUNAWAY_QUOTE.test(cell))) throw new CsvError("CSV_QUOTE_NOT_CLOSED", "", {});
    const cells = record.map(tidy);
    if (cells.some(Boolean)) visit(cells, nextLine);
    nextLine = lines + 1;
  };
  try {
    parse(text, { ...options, on_record, trim: true, relax_quotes: true, relax_column_count: true });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return nextLine;
  }
  return null;
}

function placesOf(column, headings) {
  const matches = [column, ...(OTHER_NAMES[column] ?? [])]
    .map(bareText)
    .map((name) => headings.flatMap((heading, place) => (heading === name ? [place] : [])));
  return matches.find((places) => places.length > 0) ?? [];
}

/** The row near the top that names the most of our columns, and the delimiter under which it does. */
function findHeader(text, format) {
  const columns = columnsOf(format);
  let best = { missing: format.needs };
  for (const delimiter of DELIMITERS) {
    eachRecord(text, { delimiter, to_line: HEADER_SEARCH_LINES }, (cells, line) => {
      const headings = cells.map(bareText);
      const places = Object.fromEntries(columns.map((column) => [column, placesOf(column, headings)]));
      const missing = format.needs.filter((column) => places[column].length === 0);
      if (missing.length < best.missing.length) best = { delimiter, line, cells, places, missing };
    });
  }
  return best;
}

function assertUsable({ line, places, missing }, columns) {
  const cure = `The header row needs these columns: ${columns.join(", ")}.`;
  if (!line) throw unreadable(`No header row was found. ${cure}`);
  if (missing.length > 0) throw unreadable(`Line ${line} has no column for ${missing.join(", ")}. ${cure}`);
  const doubled = Object.keys(places).find((column) => places[column].length > 1);
  if (doubled) throw unreadable(`Line ${line} has two ${doubled} columns. Remove or rename one of them.`);
}

function toRow(cells, line, header) {
  const named = Object.entries(header.places).flatMap(([column, places]) =>
    places.map((place) => [column, cells[place] ?? ""]),
  );
  const row = { line, cells: Object.fromEntries(named) };
  if (cells.slice(header.cells.length).some(Boolean)) {
    row.problem = `This row has more cells than the header. Put double quotes around any value that holds "${header.delimiter}".`;
  }
  return row;
}

/**
 * Reads a spreadsheet saved as CSV, however it was laid out.
 * @param {Buffer} bytes
 * @param {{ needs: string[], defaults?: object, mayBeEmpty?: boolean }} format other columns are ignored
 * @returns {SheetRow[]} with a cell for each of our columns that the file has
 * @throws {RuleError} if the file as a whole can't be read
 */
export function readSheet(bytes, format) {
  const text = boundedText(decode(bytes));
  const header = findHeader(text, format);
  assertUsable(header, format.needs);

  const rows = [];
  const brokenLine = eachRecord(text, { delimiter: header.delimiter }, (cells, line) => {
    // Pasting two exports together repeats the header.
    if (line <= header.line || cells.join() === header.cells.join()) return;
    if (rows.push(toRow(cells, line, header)) > IMPORT_LIMITS.rows) throw tooManyRows();
  });
  if (brokenLine) {
    rows.push({ line: brokenLine, cells: {}, problem: 'A double quote (") opens here and is never closed.' });
  }
  if (rows.length === 0 && !format.mayBeEmpty) {
    throw unreadable("This file has a header and no rows. Add a row under the header.");
  }
  return rows;
}
