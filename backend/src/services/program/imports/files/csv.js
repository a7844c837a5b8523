import { isUtf8 } from "node:buffer";
import { IMPORT_LIMITS } from "@practicum-logbook/domain";
import { CsvError, parse } from "csv-parse/sync";
import { HEADER_SEARCH_LINES, tidy, tooManyRows, unreadable } from "./table.js";

const DELIMITERS = [",", ";", "\t", "|"];
const LONGEST_LINE = 20_000;
// Stray quotes are let through, as in 5" gauge. One that opens a cell swallows the lines up to the next quote.
const RUNAWAY_QUOTE = /^"[^"\n]*\n/;
const LENIENT = { trim: true, relax_quotes: true, relax_column_count: true };

function decode(bytes) {
  // UTF-16 without a byte-order mark is valid UTF-8, full of NULs.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw unreadable(
      'This file is not UTF-8 text. In your spreadsheet choose Save As, then "Excel Workbook (.xlsx)" or "CSV UTF-8", and import that.',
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
  return Buffer.from(lines.join("\n"));
}

/**
 * Adds the rows of some text to `rows`, until there are `count`.
 * @returns {{ line: number, offset: number } | null} where a row begins whose quote is never closed
 */
function parseInto(rows, text, firstLine, { delimiter, count }) {
  const next = { line: firstLine, offset: 0 };
  const on_record = (record, { lines, bytes }) => {
    if (record.some((cell) => RUNAWAY_QUOTE.test(cell))) throw new CsvError("CSV_QUOTE_NOT_CLOSED", "", {});
    const cells = record.map(tidy);
    if (cells.some(Boolean) && rows.length < count) rows.push({ line: next.line, cells });
    Object.assign(next, { line: firstLine + lines, offset: bytes });
  };
  try {
    parse(text, { ...LENIENT, delimiter, on_record, to_line: 2 * count });
    return null;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return next;
  }
}

// Reading goes on from the line after an unclosed quote, so that one try names every bad line.
function readLines(text, options) {
  const rows = [];
  let [rest, line] = [text, 1];
  while (rows.length < options.count) {
    const broken = parseInto(rows, rest, line, options);
    if (!broken) break;
    rows.push({
      line: broken.line,
      cells: [],
      problem: 'A double quote (") opens here and is never closed.',
    });
    const end = rest.indexOf("\n", broken.offset);
    if (end < 0) break;
    [rest, line] = [rest.subarray(end + 1), broken.line + 1];
  }
  return rows;
}

/**
 * Reads a spreadsheet saved as CSV.
 * @param {Buffer} bytes
 * @returns {import("./table.js").Table[]} one for each delimiter that it might have
 */
export function csvTables(bytes) {
  const text = boundedText(decode(bytes));
  return DELIMITERS.map((delimiter) => ({
    delimiter,
    read: (count) => readLines(text, { delimiter, count }),
  }));
}
