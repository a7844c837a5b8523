import { COUNTED_ENTRY, skillSearchText } from "@practicum-logbook/domain";
import { REJECTED_ON_PHONE, upsertRows } from "./sql.js";

const FIELDS = ["id", "code", "title", "category", "requiredCount", "version", "retired"];
const AWAITING = `status IN ('submitted', 'signed_pending') AND NOT ${REJECTED_ON_PHONE}`;

const fromRow = (row) => ({ ...row, retired: Boolean(row.retired) });

/**
 * Replaces the skill list. A skill that is left out stays, as retired, for the entries that name it.
 * @param {import("./connection.js").Sql} tx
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
 * Finds a skill.
 * @param {import("./connection.js").Sql} tx
 * @param {string | null} id
 * @returns {Promise<object | null>}
 */
export async function findSkill(tx, id) {
  const row = await tx.get(`SELECT ${FIELDS} FROM skills WHERE id = ?`, [id]);
  return row ? fromRow(row) : null;
}

/**
 * Every skill in the program's order, with its `verifiedCount`, `awaitingCount` and whether it was ever `logged`.
 * @param {import("./connection.js").Sql} tx
 * @returns {Promise<object[]>}
 */
export async function countedSkills(tx) {
  const count = (condition) =>
    `(SELECT count(*) FROM entries WHERE skillId = skills.id AND ${condition} AND role = ?)`;
  const rows = await tx.all(
    `SELECT ${FIELDS}, ${count("status = ?")} AS verifiedCount, ${count(AWAITING)} AS awaitingCount,
       EXISTS (SELECT 1 FROM entries WHERE skillId = skills.id) AS logged
     FROM skills ORDER BY position`,
    [COUNTED_ENTRY.status, COUNTED_ENTRY.role, COUNTED_ENTRY.role],
  );
  return rows.map((row) => ({ ...fromRow(row), logged: Boolean(row.logged) }));
}
