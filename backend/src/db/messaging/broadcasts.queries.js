/** @typedef {import("../database.js").Database} Database */

/**
 * The name of one of a program's cohorts.
 * @param {Database} db
 * @param {string} programId
 * @param {string} cohortId
 * @returns {Promise<string | undefined>}
 */
export async function findCohortName(db, programId, cohortId) {
  return (await db("cohorts").where({ programId, id: cohortId }).first("name"))?.name;
}

/**
 * The students whom a broadcast reaches. A site type means a placement of that type that runs today.
 * Those who have finished are reached only through their cohort.
 * @param {Database} db
 * @param {{ programId: string, cohortId: string | null, siteType: string | null }} audience
 * @param {string} today
 * @returns {Promise<string[]>}
 */
export function listAudience(db, { programId, cohortId, siteType }, today) {
  const students = db("users").where({ programId, role: "student", disabledAt: null });
  if (cohortId) students.where({ cohortId });
  else students.whereNotExists(db("completions").where({ studentId: db.ref("users.id") }));
  if (siteType) {
    students.whereExists(
      db("placements")
        .where({ studentId: db.ref("users.id"), siteType })
        .where("startDate", "<=", today)
        .where("endDate", ">=", today),
    );
  }
  return students.pluck("id");
}

/**
 * A program's latest broadcasts, newest first, with how many students got and read each.
 * @param {Database} db
 * @param {string} programId
 * @param {number} limit
 * @returns {Promise<object[]>}
 */
export async function listBroadcasts(db, programId, limit) {
  const countOf = (column) =>
    db("messageRecipients")
      .where({ messageId: db.ref("messages.id") })
      .count(column);
  const rows = await db("messages")
    .join("users", "users.id", "authorId")
    .where({ "messages.programId": programId, kind: "broadcast" })
    .orderBy("sentAt", "desc")
    .limit(limit)
    .select("messages.id", "title", "body", "sentAt", "audience", "users.name as authorName")
    .select(countOf("studentId").as("recipients"), countOf("readAt").as("read"));
  return rows.map((row) => ({ ...row, audience: JSON.parse(row.audience) }));
}
