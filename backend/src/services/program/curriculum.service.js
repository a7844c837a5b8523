import { CURRICULUM_KEYS, IMPORT_SHEETS } from "@practicum-logbook/domain";
import { findVersion, listSkills } from "../../db/curriculum.queries.js";
import { notFound } from "../../utils/refusal.js";

/**
 * @typedef {object} Curriculum every row that the program has ever had, each marked `retired` or not
 * @property {number} skillListVersion
 * @property {object[]} skills
 * @property {object[]} lists
 * @property {object[]} forms
 * @property {object[]} requirements
 */

const NO_VERSION = { version: 0, lists: [], forms: [], requirements: [] };

/**
 * The rows that are in use.
 * @param {object[]} rows
 * @returns {object[]}
 */
export const inUse = (rows) => rows.filter(({ retired }) => !retired);

/**
 * The latest version of a program's curriculum.
 * @param {import("../../db/database.js").Database} db
 * @param {string} programId
 * @returns {Promise<Curriculum>}
 */
export async function loadCurriculum(db, programId) {
  const latest = await findVersion(db, programId, { sheets: ["lists", "forms", "requirements"] });
  const { version: skillListVersion, lists, forms, requirements } = latest ?? NO_VERSION;
  return { skillListVersion, skills: await listSkills(db, programId), lists, forms, requirements };
}

/**
 * The curriculum as it stood in one version.
 * @param {import("../../context.js").Context} context
 * @param {import("../auth/session.service.js").User} user
 * @param {number} version
 * @returns {Promise<object>}
 */
export async function readVersion({ db }, { programId }, version) {
  const kept = await findVersion(db, programId, { version });
  if (!kept) throw notFound("version of the curriculum");
  const sheets = Object.fromEntries(Object.keys(CURRICULUM_KEYS).map((name) => [name, inUse(kept[name])]));
  return {
    ...kept,
    ...sheets,
    skills: kept.skills.map((skill) => ({ ...IMPORT_SHEETS.skills.defaults, ...skill })),
  };
}
