import { IMPORT_LIMITS } from "@practicum-logbook/domain";
import { stringify } from "csv-stringify/sync";
import fc from "fast-check";
import { expect, test } from "vitest";
import { csvTables } from "./csv.js";
import { findHeader } from "./header.js";
import { readSheet } from "./sheet.js";

const COLUMNS = ["name", "email", "cohort"];
const FORMAT = { needs: COLUMNS };
const ZOE = { name: "Zoë O'Neil", email: "zoe@example.org", cohort: "Year 2" };
const read = (text) =>
  readSheet(findHeader(csvTables(Buffer.from(text)), FORMAT, { kind: "students" }), FORMAT);

test.each([
  [
    "a byte-order mark and Windows line ends",
    "\uFEFFname,email,cohort\r\nZoë O'Neil,zoe@example.org,Year 2\r\n",
    2,
  ],
  ["old Mac line ends", "name,email,cohort\rZoë O'Neil,zoe@example.org,Year 2", 2],
  ["semicolons and Excel's sep line", "sep=;\nname;email;cohort\nZoë O'Neil;zoe@example.org;Year 2", 3],
  ["tabs and an empty first column", "\tname\temail\tcohort\n\tZoë O'Neil\tzoe@example.org\tYear 2", 2],
  [
    "other case, spacing and order",
    " COHORT ,E-Mail Address,Full_Name\nYear 2,zoe@example.org,Zoë O'Neil",
    2,
  ],
  ["extra columns", 'id,name,notes,email,cohort,\n7,Zoë O\'Neil,"a, b",zoe@example.org,Year 2,', 2],
  [
    "a title and empty rows",
    "Class list, 2027\n\n,,\nname,email,cohort\n,,\nZoë O'Neil,zoe@example.org,Year 2\n,,\n",
    6,
  ],
  ["spaces around quoted cells", 'name, email, cohort\n "Zoë O\'Neil" , "zoe@example.org" , "Year 2" ', 2],
  ["pasted spaces and accents", "name,email,cohort\nZoe\u0308\u00A0 O'Neil ,zoe@example.org\u200B,Year 2", 2],
  ["a repeated header", "name,email,cohort\nZoë O'Neil,zoe@example.org,Year 2\nname,email,cohort", 2],
])("a file with %s is read", (_, text, line) => {
  expect(read(text)).toEqual([{ line, cells: ZOE }]);
});

test("empty rows at the foot don't count towards the limit", () => {
  expect(read(`name,email,cohort\nA,a@example.org,1\n${",,\n".repeat(100_000)}`)).toHaveLength(1);
});

test("a row is named by the line on which it starts, after cells that span lines", () => {
  const rows = read('name,email,cohort,notes\r\nA,a@example.org,1,"one\r\ntwo"\r\n\r\nB,b@example.org,1,');
  expect(rows.map(({ line }) => line)).toEqual([2, 5]);
});

test("a comma that splits a name is a fault of that row, and not a shifted reading", () => {
  expect(read("name,email,cohort\nO'Neil, Zoë,zoe@example.org,Year 2")[0].problem).toMatch(/more cells/);
});

test.each(["C", 'C "Cee" C'])("a quote that is never closed is named by its line, before %s", (next) => {
  const rows = read(`name,email,cohort\nA,a@example.org,1\n"B,b@example.org,1\n${next},c@example.org,1`);
  expect(rows.slice(1)).toMatchObject([
    { line: 3, problem: expect.stringMatching(/never closed/) },
    { line: 4, cells: { name: next } },
  ]);
});

test.each(["latin1", "utf16le"])("a file saved as %s is refused with the cure", (encoding) => {
  const bytes = Buffer.from("name,email,cohort\nZoë,zoe@example.org,1", encoding);
  expect(() => read(bytes)).toThrow(/not UTF-8.*xlsx.*"CSV UTF-8"/);
});

test.each([
  ["", /No header row/],
  ["name,email\nA,a@example.org", /Line 1 has no column for cohort/],
  ["name,email,Email,cohort\nA,a@example.org,b@example.org,1", /two email columns/],
  ["name,email,cohort\n,,\n", /no rows/],
  [`name,email,cohort\n${"\n".repeat(1_000_000)}A,a@example.org,1`, /at most 10,000 rows/],
  [`name,email,cohort\nA${",".repeat(1_000_000)}`, /Line 2 is too long/],
  [`name,email,cohort\n${"A,a@example.org,1\n".repeat(IMPORT_LIMITS.rows + 1)}`, /at most 10,000 rows/],
])("unusable file %# says why", (text, message) => {
  expect(() => read(text)).toThrow(message);
});

test("whatever a spreadsheet writes is read back, with any delimiter", () => {
  const cell = fc.stringMatching(/^[a-zé"',;|=]([a-zé"',;|=] ?){0,8}x$/);
  const people = fc.array(fc.record({ name: cell, email: cell, cohort: cell }), { minLength: 1 });
  const property = fc.property(
    people,
    fc.constantFrom(",", ";", "\t"),
    fc.boolean(),
    (rows, delimiter, quoted) => {
      const text = stringify(rows, { header: true, columns: COLUMNS, delimiter, quoted });
      expect(read(text).map(({ cells }) => cells)).toEqual(rows);
    },
  );
  fc.assert(property, { seed: 7 });
});
