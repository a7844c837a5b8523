import { among } from "../bulk.js";

/** @typedef {import("../database.js").Database} Database */

const SHEETS = ["skills", "lists", "forms", "requirements"];

/**
 * A program's skills in list order, retired ones too.
 * @param {Database} db
 * @param {string} programId
 * @returns {Promise<object[]>}
 */
export async function listSkills(db, programId) {
  const rows = await db("skills")
    .where({ programId })
    .orderBy(["position", "code"])
    .select(
      "id",
      "code",
      "title",
      "category",
      "requiredCount",
      "elective",
      "simulated",
      "version",
      "retiredAt",
    );
  return rows.map(({ retiredAt, ...skill }) => ({
    ...skill,
    elective: Boolean(skill.elective),
    retired: retiredAt !== null,
  }));
}

/**
 * The ids of a program's skills, retired ones too.
 * @param {Database} db
 * @param {string} programId
 * @returns {Promise<string[]>}
 */
export function listSkillIds(db, programId) {
  return db("skills").where({ programId }).pluck("id");
}

/**
 * Keeps a version of the curriculum, and makes it the program's latest.
 * @param {Database} trx
 * @param {{ programId: string, version: number, createdAt: string, createdBy: string }} about
 * @param {Record<string, object[]>} sheets
 */
export async function insertVersion(trx, about, sheets) {
  const columns = SHEETS.map((name) => [name, JSON.stringify(sheets[name])]);
  await trx("skillListVersions").insert({ ...about, ...Object.fromEntries(columns) });
  await trx("programs").where({ id: about.programId }).update({ skillListVersion: about.version });
}

/**
 * The versions of a program's curriculum, newest first.
 * @param {Database} db
 * @param {string} programId
 * @returns {Promise<{ version: number, createdAt: string }[]>}
 */
export function listVersions(db, programId) {
  return db("skillListVersions")
    .where({ programId })
    .orderBy("version", "desc")
    .select("version", "createdAt");
}

/**
 * Some sheets of one version of a curriculum. `skills` has only those that were in use.
 * @param {Database} db
 * @param {string} programId
 * @param {{ version?: number, sheets?: string[] }} [wanted] the latest version and every sheet, if left out
 * @returns {Promise<object | undefined>} `version`, `createdAt` and the rows of each sheet
 */
export async function findVersion(db, programId, { version, sheets = SHEETS } = {}) {
  const row = await db("skillListVersions")
    .where({ programId, ...(version && { version }) })
    .orderBy("version", "desc")
    .first("version", "createdAt", ...sheets);
  return row && { ...row, ...Object.fromEntries(sheets.map((name) => [name, JSON.parse(row[name])])) };
}

/**
 * A column for a query of `users` and `programs`: the version that applies to each user. That is the one they
 * finished on, else the one their cohort is kept on, else the latest.
 * @param {Database} db
 * @returns {import("knex").Knex.Raw}
 */
export const versionOfUser = (db) =>
  db.raw(`coalesce(
    (select "skillListVersion" from completions where "studentId" = users.id),
    (select "skillListVersion" from cohorts as kept where kept.id = users."cohortId"),
    programs."skillListVersion") as "skillListVersion"`);

/**
 * The version that applies to each of some students.
 * @param {Database} db
 * @param {string[]} studentIds
 * @returns {Promise<Map<string, number>>}
 */
export async function findStudentVersions(db, studentIds) {
  const rows = await db("users")
    .join("programs", "programs.id", "programId")
    .where(among(db, "users.id", studentIds))
    .select("users.id", versionOfUser(db));
  return new Map(rows.map(({ id, skillListVersion }) => [id, skillListVersion]));
}

/**
 * Keeps a cohort on a version.
 * @param {Database} trx
 * @param {string} id
 * @param {number | null} skillListVersion `null` follows the latest
 */
export async function setCohortVersion(trx, id, skillListVersion) {
  await trx("cohorts").where({ id }).update({ skillListVersion });
}

/**
 * The rows that say what a program's tags, forms and questions are called, retired ones too.
 * @param {Database} db
 * @param {string} programId
 * @returns {Promise<{ lists?: object[], forms?: object[] }>}
 */
export async function findLabels(db, programId) {
  const { lists, forms } = (await findVersion(db, programId, { sheets: ["lists", "forms"] })) ?? {};
  return { lists, forms };
}

/**
 * Some students' credit for work that is not in their logbooks.
 * @param {Database} db
 * @param {Iterable<string>} studentIds
 * @returns {Promise<{ studentId: string, code: string, amount: number, reason: string }[]>}
 */
export function listCredits(db, studentIds) {
  return db("credits")
    .where(among(db, "studentId", studentIds))
    .orderBy(["studentId", "code"])
    .select("studentId", "code", "amount", "reason");
}

/**
 * Removes all of some students' credit.
 * @param {Database} trx
 * @param {Iterable<string>} studentIds
 */
export async function clearCredits(trx, studentIds) {
  await trx("credits")
    .where(among(trx, "studentId", studentIds))
    .delete();
}
