import { LIST } from "../sql.js";

/** @typedef {import("../connection.js").Sql} Sql */

/**
 * The skills of the latest 300 entries, the most used first and then the latest.
 * @param {Sql} tx
 * @returns {Promise<string[]>} skill ids
 */
export async function mostUsedSkillIds(tx) {
  const rows = await tx.all(`
    SELECT skillId FROM (SELECT skillId, sortKey FROM entries ORDER BY sortKey DESC LIMIT 300)
    WHERE skillId IS NOT NULL GROUP BY skillId ORDER BY count(*) DESC, max(sortKey) DESC`);
  return rows.map(({ skillId }) => skillId);
}

/**
 * The skill entries of some patient contacts, in the order that they were stored.
 * @param {Sql} tx
 * @param {string[]} contactIds
 * @returns {Promise<{ id: string, hasScratch: 0 | 1 }[]>}
 */
export function skillEntryIds(tx, contactIds) {
  return tx.all(
    `SELECT id, EXISTS (SELECT 1 FROM scratch WHERE recordId = entries.id) AS hasScratch
     FROM entries WHERE contactId IN ${LIST} AND +type = 'skill_demonstration' AND skillId IS NOT NULL
     ORDER BY rowid`,
    [JSON.stringify(contactIds)],
  );
}

/**
 * Tells whether an entry has this id, or had it until it was deleted.
 * @param {Sql} tx
 * @param {string} id
 * @returns {Promise<boolean>}
 */
export async function isIdUsed(tx, id) {
  const query = `SELECT 1 FROM entries WHERE id = ? UNION ALL SELECT 1 FROM queue WHERE recordId = ?
    UNION ALL SELECT 1 FROM server_versions WHERE recordId = ?`;
  return Boolean(await tx.get(query, [id, id, id]));
}

/**
 * Tells whether the program has any skill that is not retired.
 * @param {Sql} tx
 * @returns {Promise<boolean>}
 */
export async function hasSkills(tx) {
  return Boolean(await tx.get("SELECT 1 FROM skills WHERE NOT retired LIMIT 1"));
}
