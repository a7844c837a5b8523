import { columnsOf } from "@practicum-logbook/domain";
import { bareText, HEADER_SEARCH_LINES, unreadable } from "./table.js";

// What people and student record systems call our columns. An earlier name wins where a file has two.
const OTHER_NAMES = {
  name: ["full name", "student name", "staff name", "first name", "first names", "given name", "forename"],
  lastName: ["surname", "family name"],
  email: ["email address", "student email", "staff email"],
  cohort: ["cohort name", "group", "groups", "class", "section", "intake"],
  code: ["skill code"],
  title: ["skill title", "skill name", "skill", "item", "procedure", "competency"],
  category: ["area", "domain", "section", "group"],
  requiredCount: ["required", "number required", "minimum"],
  studentEmail: ["student email address", "email", "email address"],
  siteName: ["site"],
  startDate: ["start"],
  endDate: ["end"],
  preceptorEmails: ["preceptor email", "preceptors"],
};

/**
 * @typedef {object} Header
 * @property {import("./table.js").Table} table
 * @property {number} line
 * @property {string[]} headings
 */

function placesOf(names, headings) {
  const matches = names.map((name) =>
    headings.flatMap((heading, place) => (heading === name ? [place] : [])),
  );
  return matches.find((places) => places.length > 0) ?? [];
}

/**
 * Where each of our columns is among a file's headings.
 * @param {string[]} headings
 * @param {import("@practicum-logbook/domain").Sheet} format
 * @param {Record<string, string | null>} [chosen] the coordinator's heading for some columns; `null` for none
 * @returns {{ places: Record<string, number[]>, missing: string[] }} `missing` are those that the file must have
 */
export function placeColumns(headings, format, chosen = {}) {
  const bare = headings.map(bareText);
  const namesOf = (column) =>
    column in chosen ? [chosen[column] ?? []].flat() : [column, ...(OTHER_NAMES[column] ?? [])];
  const places = Object.fromEntries(
    columnsOf(format).map((column) => [column, placesOf(namesOf(column).map(bareText), bare)]),
  );
  const missing = format.needs.filter(
    (column) => places[column].length === 0 && !format.mayLack?.includes(column),
  );
  return { places, missing };
}

// Best is a row with every column that is needed, and the most of the rest. Failing that, the widest is likeliest.
function rank({ cells }, format) {
  const { places, missing } = placeColumns(cells, format);
  const known = Object.values(places).filter(({ length }) => length > 0).length;
  const width = cells.filter(Boolean).length;
  return missing.length === 0 ? [1, known, width] : [0, width, known];
}

const byRank = (one, other) => other.rank.map((value, at) => value - one.rank[at]).find(Boolean) ?? 0;

function bestHeader(table, format) {
  const rows = table.read(HEADER_SEARCH_LINES).filter(({ problem }) => !problem);
  const [best] = rows.map((row) => ({ ...row, rank: rank(row, format) })).sort(byRank);
  return best ? { table, line: best.line, headings: best.cells, rank: best.rank } : [];
}

/**
 * Finds the row of headings, and with it the sheet or the delimiter.
 * @param {import("./table.js").Table[]} tables
 * @param {import("@practicum-logbook/domain").Sheet} format
 * @param {{ kind: string, sheet?: string }} wanted
 * @returns {Header}
 * @throws {import("../../../../utils/refusal.js").Refusal} if there is none, or several sheets would do
 */
export function findHeader(tables, format, { kind, sheet }) {
  const sheets = tables.flatMap((table) => table.sheet ?? []);
  const askForSheet = (lead) =>
    unreadable(`${lead} Choose one of: ${sheets.join(", ")}.`, { source: { sheets } });
  if (sheet && sheets.length > 0 && !sheets.includes(sheet))
    throw askForSheet(`No sheet is called "${sheet}".`);

  const named = tables.filter((table) =>
    sheet ? table.sheet === sheet : bareText(table.sheet ?? "") === kind,
  );
  const headers = (named.length > 0 ? named : tables)
    .flatMap((table) => bestHeader(table, format))
    .sort(byRank);
  if (headers.length === 0)
    throw unreadable(`No header row was found. It needs these columns: ${format.needs.join(", ")}.`);
  if (sheets.length > 0 && headers[1]?.rank[0] === 1)
    throw askForSheet("More than one sheet could be meant.");
  return headers[0];
}
