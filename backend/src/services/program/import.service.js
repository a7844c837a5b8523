import { IMPORT_SHEETS } from "@practicum-logbook/domain";
import { readTransaction, writeTransaction } from "../../db/database.js";
import { findProgram } from "../../db/program.queries.js";
import { planCredits } from "./imports/credits.import.js";
import { FORMS_SHEET } from "./imports/curriculum/forms.import.js";
import { LISTS_SHEET } from "./imports/curriculum/lists.import.js";
import { planCurriculum } from "./imports/curriculum/plan.js";
import { REQUIREMENTS_SHEET } from "./imports/curriculum/requirements.import.js";
import { SKILLS_SHEET } from "./imports/curriculum/skills.import.js";
import { planStaff, planStudents } from "./imports/people.import.js";
import { planPlacements } from "./imports/placements.import.js";
import { collectFaults } from "./imports/rows.js";
import { readSheet } from "./imports/sheet.js";
import { notFound } from "../../utils/refusal.js";

/**
 * @typedef {object} ImportJob
 * @property {import("../../context.js").Context} context
 * @property {import("../../db/database.js").Database} trx
 * @property {import("../auth/session.service.js").User} user
 * @property {{ id: string, name: string, skillListVersion: number }} program
 * @property {import("./imports/sheet.js").SheetRow[]} sheet
 * @property {object} defaults what an empty cell means, for the columns that may have one
 * @property {import("./imports/rows.js").Faults} faults
 * @property {"dmy" | "mdy"} [dateOrder]
 * @property {boolean} [keepCohorts] keep on today's version the cohorts in which someone would lose something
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

/**
 * Imports a spreadsheet into the coordinator's program: every row, or none.
 * @param {import("../../context.js").Context} context
 * @param {import("../auth/session.service.js").User} user
 * @param {string} kind
 * @param {Buffer} bytes
 * @param {{ dryRun?: boolean, dateOrder?: "dmy" | "mdy", keepCohorts?: boolean }} [options] a dry run only reports
 * @returns {Promise<object>} the counts, and each change
 */
export function importSheet(context, user, kind, bytes, { dryRun = false, ...choices } = {}) {
  if (!Object.hasOwn(PLANNERS, kind)) throw notFound("kind of import");
  const sheet = readSheet(bytes, IMPORT_SHEETS[kind]);
  const { defaults } = IMPORT_SHEETS[kind];
  return (dryRun ? readTransaction : writeTransaction)(context.db, async (trx) => {
    const program = await findProgram(trx, user.programId, { lock: !dryRun });
    const job = { context, trx, user, program, sheet, defaults, faults: collectFaults(), ...choices };
    const { changes, counts, save } = await PLANNERS[kind](job);
    if (!dryRun && changes.length > 0) await save();
    const count = (wanted) => changes.filter(({ action }) => action === wanted).length;
    return {
      dryRun,
      added: count("add"),
      updated: count("update"),
      retired: count("retire"),
      invited: 0,
      ...counts,
      changes,
    };
  });
}
