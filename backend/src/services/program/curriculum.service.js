import { CURRICULUM_KEYS, IMPORT_SHEETS } from "@practicum-logbook/domain";
import { findStudentVersions, findVersion, listSkills } from "../../db/program/curriculum.queries.js";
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

// Rows that came later are there as retired, since a student may have logged them before being kept back.
function asKept(latest, kept, key, defaults) {
  const latestByKey = new Map(latest.map((row) => [row[key], row]));
  const keptKeys = new Set(kept.map((row) => row[key]));
  return [
    ...kept.map((row) => ({ ...latestByKey.get(row[key]), ...defaults, retired: false, ...row })),
    ...latest.filter((row) => !keptKeys.has(row[key])).map((row) => ({ ...row, retired: true })),
  ];
}

/**
 * A program's curriculum.
 * @param {import("../../db/database.js").Database} db
 * @param {string} programId
 * @param {number} [version] the latest, if left out
 * @returns {Promise<Curriculum>}
 */
export async function loadCurriculum(db, programId, version) {
  const found = await findVersion(db, programId, { sheets: ["lists", "forms", "requirements"] });
  const { version: latest, lists, forms, requirements } = found ?? NO_VERSION;
  const skills = await listSkills(db, programId);
  if ((version ?? latest) === latest) return { skillListVersion: latest, skills, lists, forms, requirements };
  const kept = version === 0 ? { ...NO_VERSION, skills: [] } : await findVersion(db, programId, { version });
  return {
    skillListVersion: version,
    skills: asKept(skills, kept.skills, "id", IMPORT_SHEETS.skills.defaults),
    lists: asKept(lists, kept.lists, "code"),
    forms: asKept(forms, kept.forms, "question"),
    requirements: kept.requirements,
  };
}

/**
 * Something of the curriculum that each of some students is held to.
 * @template T
 * @param {import("../../db/database.js").Database} db
 * @param {string} programId
 * @param {string[]} studentIds
 * @param {(curriculum: Curriculum) => T} pick called once for each version
 * @returns {Promise<Map<string, T>>} by student
 */
export async function pickPerStudent(db, programId, studentIds, pick) {
  const versions = await findStudentVersions(db, studentIds);
  const picked = new Map();
  for (const version of new Set(versions.values()))
    picked.set(version, pick(await loadCurriculum(db, programId, version)));
  return new Map(Array.from(versions, ([id, version]) => [id, picked.get(version)]));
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
