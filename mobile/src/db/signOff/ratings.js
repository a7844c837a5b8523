/**
 * The latest verified sign-offs with answers on a skill's entries, newest entry first.
 * @param {import("../connection.js").Sql} tx
 * @param {string} skillId
 * @param {number} limit
 * @returns {Promise<{ id: string, at: string, answers: object }[]>} `at` is when the skill was done
 */
export async function answersOnSkill(tx, skillId, limit) {
  const rows = await tx.all(
    `SELECT value ->> 'id' AS id, sortKey AS at, value ->> 'answers' AS answers
     FROM entries, json_each(signOffs)
     WHERE skillId = ? AND value ->> 'answers' IS NOT NULL AND value ->> 'verified' AND value ->> 'disownedAt' IS NULL
     ORDER BY sortKey DESC, key DESC LIMIT ?`,
    [skillId, limit],
  );
  return rows.map((row) => ({ ...row, answers: JSON.parse(row.answers) }));
}
