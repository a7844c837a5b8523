import { countOf, groupBy, nameKey } from "@practicum-logbook/domain";

// Which stored skill each row means, when its code is missing or a spreadsheet has rewritten it.

const NO_CATEGORY = "General";
const NUMBER = /^[+-]?\d*[.,]?\d+(e[+-]?\d+)?$/i;
const MONTH = "(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*";
const PART = `(\\d+|${MONTH})`;
const DATE = new RegExp(`^(${PART}([-/. ]${PART}){1,2}|${MONTH}\\d+|\\d{5})$`, "i");

const numberIn = (code) => (NUMBER.test(code) ? Number(code.replace(",", ".")) : NaN);

// Opened in a spreadsheet, 001 becomes 1, 1.10 becomes 1.1, and 3-4 becomes a date.
const couldBecome = (code, seen) =>
  numberIn(code) === numberIn(seen) ||
  (DATE.test(code) && DATE.test(seen) && !(NUMBER.test(code) && NUMBER.test(seen)));

const theOnly = (skills = []) => (skills.length === 1 ? skills[0] : undefined);

function restoreCodes(sheet, skills, warn) {
  const byTitle = groupBy(skills, ({ title }) => nameKey(title));
  const byCode = new Map(skills.map((skill) => [nameKey(skill.code), skill]));
  const inFile = new Set(sheet.map(({ cells }) => nameKey(cells.code ?? "")));
  const padded = groupBy(
    skills.filter(({ code }) => /^0\d+$/.test(code) && !inFile.has(code)),
    ({ code }) => String(Number(code)),
  );
  return sheet.map((row) => {
    const { code, title } = row.cells;
    const named = code && byCode.get(nameKey(code));
    if (!code || (named && nameKey(named.title) === nameKey(title))) return row;
    const alike = byTitle
      .get(nameKey(title))
      ?.filter((skill) => couldBecome(skill.code, code) && !inFile.has(nameKey(skill.code)));
    // Lost zeros are plain enough without the title. 1.1 and 1.10 are not.
    const meant = theOnly(alike) ?? (named ? undefined : theOnly(padded.get(code)));
    if (!meant) return row;
    warn(
      row.line,
      `The code ${code} is read as ${meant.code}, which a spreadsheet would have changed to that.`,
    );
    return { ...row, cells: { ...row.cells, code: meant.code } };
  });
}

function codeMaker(skills) {
  const taken = new Set(skills.map(({ code }) => nameKey(code)));
  const lastNumbers = new Map();
  return (category = "") => {
    const prefix =
      category
        .toUpperCase()
        .replace(/[^A-Z]/g, "")
        .slice(0, 3) || "SK";
    let code;
    do {
      lastNumbers.set(prefix, (lastNumbers.get(prefix) ?? 0) + 1);
      code = `${prefix}-${String(lastNumbers.get(prefix)).padStart(2, "0")}`;
    } while (taken.has(nameKey(code)));
    return code;
  };
}

function makeCodes(sheet, skills) {
  const fullKey = ({ category = "", title = "" }) => nameKey(`${category}\n${title}`);
  const titleKey = ({ title = "" }) => nameKey(title);
  const codes = new Map(
    skills.toSorted((a, b) => b.retired - a.retired).map((skill) => [fullKey(skill), skill.code]),
  );
  const storedByTitle = groupBy(skills, titleKey);
  const listedByTitle = groupBy(sheet, ({ cells }) => titleKey(cells));
  const newCode = codeMaker(skills);
  return sheet.map((row) => {
    const { cells } = row;
    // A title that only one skill has, before and after, is that skill in another category.
    const moved = theOnly(listedByTitle.get(titleKey(cells))) && theOnly(storedByTitle.get(titleKey(cells)));
    if (!codes.has(fullKey(cells))) codes.set(fullKey(cells), moved?.code ?? newCode(cells.category));
    return { ...row, cells: { ...cells, code: codes.get(fullKey(cells)) } };
  });
}

/**
 * Gives each row of a skills file the code of the skill that it means.
 * @param {import("../../import.service.js").ImportJob} job
 * @param {{ skills: object[] }} curriculum
 * @returns {import("../files/sheet.js").SheetRow[]}
 */
export function withSkillCodes({ sheet, warn }, { skills }) {
  if (sheet.some(({ cells }) => "code" in cells)) return restoreCodes(sheet, skills, warn);
  warn(
    null,
    "No column has codes, so skills are matched by category and title, and new ones get a code made for them.",
  );
  return makeCodes(sheet, skills);
}

/**
 * Fills in the category and the count of new skills, if the file has no column for them.
 * @param {object[]} rows
 * @param {import("../../import.service.js").ImportJob["warn"]} warn
 * @returns {object[]}
 */
export function withSkillDefaults(rows, warn) {
  const lacking = (column) => rows.filter((row) => row[column] === undefined).length;
  const [uncounted, unsorted] = ["requiredCount", "category"].map(lacking);
  if (uncounted)
    warn(
      null,
      `No column says how often a skill is needed, so ${countOf(uncounted, "new skill is", "new skills are")} needed once.`,
    );
  if (unsorted)
    warn(
      null,
      `No column has categories, so ${countOf(unsorted, "new skill goes", "new skills go")} under ${NO_CATEGORY}.`,
    );
  return rows.map((row) => ({ category: NO_CATEGORY, requiredCount: 1, ...row }));
}
