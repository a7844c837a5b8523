import { IMPORT_SHEETS, RuleError } from "@practicum-logbook/domain";
import { readTransaction, writeTransaction } from "../../db/database.js";
import { findImportChoices, saveImportChoices } from "../../db/program/importChoices.queries.js";
import { findProgram } from "../../db/program/program.queries.js";
import { sha256Hex } from "../../utils/crypto.js";
import { notFound, Refusal } from "../../utils/refusal.js";
import { planCredits } from "./imports/credits.import.js";
import { FORMS_SHEET } from "./imports/curriculum/forms.import.js";
import { LISTS_SHEET } from "./imports/curriculum/lists.import.js";
import { planCurriculum } from "./imports/curriculum/plan.js";
import { REQUIREMENTS_SHEET } from "./imports/curriculum/requirements.import.js";
import { SKILLS_SHEET } from "./imports/curriculum/skills.import.js";
import { findHeader } from "./imports/files/header.js";
import { readSheet } from "./imports/files/sheet.js";
import { bareText, tidy } from "./imports/files/table.js";
import { planStaff, planStudents } from "./imports/people.import.js";
import { planPlacements } from "./imports/placements.import.js";
import { collectFaults } from "./imports/rows.js";

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../auth/session.service.js").User} User */

/**
 * @typedef {object} Options
 * @property {boolean} [dryRun] only report
 * @property {"dmy" | "mdy" | "ymd"} [dateOrder]
 * @property {boolean} [keepCohorts] keep on today's version the cohorts in which someone would lose something
 * @property {import("./imports/files/sheet.js").Choices} [choices]
 * @property {(string | undefined)[]} [placementIds] the placement that each row is, where that is known
 */

/**
 * @typedef {Options & object} ImportJob
 * @property {Context} context
 * @property {import("../../db/database.js").Database} trx
 * @property {User} user
 * @property {{ id: string, name: string, skillListVersion: number }} program
 * @property {import("./imports/files/sheet.js").SheetRow[]} sheet
 * @property {object} defaults what an empty cell means, for the columns that may have one
 * @property {import("./imports/rows.js").Faults} faults
 * @property {(line: number | null, message: string) => void} warn notes what is allowed but may not be meant
 */

/**
 * @typedef {object} Plan what a file would do. Making it writes nothing, and throws if any line is bad.
 * @property {{ line: number | null, action: "add" | "update" | "retire", subject: string, details: string[] }[]} changes
 * @property {{ unchanged: number, invited?: number, skillListVersion?: number, losing?: object }} counts
 * @property {() => Promise<void>} save
 */

const PLANNERS = {
  skills: (job) => planCurriculum(SKILLS_SHEET, job),
  lists: (job) => planCurriculum(LISTS_SHEET, job),
  forms: (job) => planCurriculum(FORMS_SHEET, job),
  requirements: (job) => planCurriculum(REQUIREMENTS_SHEET, job),
  staff: planStaff,
  students: planStudents,
  placements: planPlacements,
  credits: planCredits,
};

async function runPlan(trx, context, user, kind, { dryRun = false, ...given }) {
  const program = await findProgram(trx, user.programId, { lock: !dryRun });
  const warnings = [];
  const warn = (line, message) => warnings.push({ line, message });
  const { defaults } = IMPORT_SHEETS[kind];
  const job = { context, trx, user, program, defaults, faults: collectFaults(), warn, ...given };
  const { changes, counts, save } = await PLANNERS[kind](job);
  if (!dryRun && changes.length > 0) await save();
  const count = (wanted) => changes.filter(({ action }) => action === wanted).length;
  const figures = { added: count("add"), updated: count("update"), retired: count("retire"), invited: 0 };
  return { dryRun, ...figures, ...counts, changes, warnings };
}

const inTransaction = ({ db }, { dryRun }, work) => (dryRun ? readTransaction : writeTransaction)(db, work);

/**
 * Imports a spreadsheet into the coordinator's program: every row, or none.
 * @param {Context} context
 * @param {User} user
 * @param {string} kind
 * @param {import("./imports/files/table.js").Table[]} tables the file, opened
 * @param {Options} [options]
 * @returns {Promise<object>} the counts, each change, any warnings, and in `source` how the file was read
 */
export async function importSheet(context, user, kind, tables, { choices: given = {}, ...options } = {}) {
  if (!Object.hasOwn(PLANNERS, kind)) throw notFound("kind of import");
  const format = IMPORT_SHEETS[kind];
  const { sheet: sheetName, ...chosen } = given;
  const header = findHeader(tables, format, { kind, sheet: sheetName });
  const layout = sha256Hex(header.headings.map(bareText).filter(Boolean).sort().join());
  const key = { programId: user.programId, kind, layout };
  const source = { sheets: tables.flatMap(({ sheet }) => sheet ?? []), sheet: header.table.sheet ?? null };

  try {
    return await inTransaction(context, options, async (trx) => {
      source.choices = { ...(await findImportChoices(trx, key)), ...chosen };
      const sheet = readSheet(header, format, source.choices, (read) => Object.assign(source, read));
      const outcome = await runPlan(trx, context, user, kind, { ...options, sheet });
      if (!options.dryRun && Object.keys(chosen).length > 0)
        await saveImportChoices(trx, key, source.choices);
      return { ...outcome, source: { ...source, kept: sheet.length } };
    });
  } catch (error) {
    // How the file was read is what the coordinator needs in order to choose otherwise.
    if (error instanceof Refusal) error.details = { ...error.details, source };
    throw error;
  }
}

/**
 * Imports rows that come from a form and not from a file.
 * @param {Context} context
 * @param {User} user
 * @param {string} kind
 * @param {Record<string, string>[]} rows each one's cells
 * @param {Options} [options]
 * @returns {Promise<object>} as for `importSheet`
 */
export async function importRows(context, user, kind, rows, options = {}) {
  const tidied = (cells) =>
    Object.fromEntries(Object.entries(cells).map(([column, text]) => [column, tidy(text)]));
  const sheet = rows.map((cells, at) => ({ line: at + 1, cells: tidied(cells) }));
  try {
    return await writeTransaction(context.db, (trx) =>
      runPlan(trx, context, user, kind, { ...options, sheet }),
    );
  } catch (error) {
    // A form has no lines to name.
    throw error.code === "bad_rows" ? new RuleError("invalid", error.details.rows[0].message) : error;
  }
}
