import { skillSearchText } from "@practicum-logbook/domain";
import { LIST, upsertRows } from "../sql.js";

const FIELDS = [
  "id",
  "code",
  "title",
  "category",
  "requiredCount",
  "version",
  "retired",
  "elective",
  "simulated",
];

const fromRow = (row) => ({ ...row, retired: Boolean(row.retired), elective: Boolean(row.elective) });

/**
 * Replaces the skill list. A skill that is left out stays, as retired, for the entries that name it.
 * @param {import("../connection.js").Sql} tx
 * @param {object[]} skills
 */
export async function replaceSkills(tx, skills) {
  await tx.run("UPDATE skills SET retired = 1");
  const rows = skills.map((skill, position) => ({
    ...skill,
    position,
    searchText: skillSearchText(skill),
  }));
  await upsertRows(tx, "skills", [...FIELDS, "position", "searchText"], rows);
}

/**
 * Finds skills. Those that don't exist are left out.
 * @param {import("../connection.js").Sql} tx
 * @param {(string | null | undefined)[]} ids
 * @returns {Promise<Map<string, object>>} by id
 */
export async function findSkills(tx, ids) {
  const wanted = [...new Set(ids.filter(Boolean))];
  if (wanted.length === 0) return new Map();
  const rows = await tx.all(`SELECT ${FIELDS} FROM skills WHERE id IN ${LIST}`, [JSON.stringify(wanted)]);
  return new Map(rows.map((row) => [row.id, fromRow(row)]));
}

/**
 * Finds a skill.
 * @param {import("../connection.js").Sql} tx
 * @param {string | null} id
 * @returns {Promise<object | null>}
 */
export async function findSkill(tx, id) {
  return (await findSkills(tx, [id])).get(id) ?? null;
}

/**
 * Every skill, in the program's order.
 * @param {import("../connection.js").Sql} tx
 * @returns {Promise<object[]>}
 */
export async function allSkills(tx) {
  return (await tx.all(`SELECT ${FIELDS} FROM skills ORDER BY position`)).map(fromRow);
}

/**
 * The retired skills that no entry names.
 * @param {import("../connection.js").Sql} tx
 * @returns {Promise<Set<string>>} their ids
 */
export async function unusedSkillIds(tx) {
  const rows = await tx.all(
    "SELECT id FROM skills WHERE retired AND NOT EXISTS (SELECT 1 FROM entries WHERE skillId = skills.id)",
  );
  return new Set(rows.map(({ id }) => id));
}
