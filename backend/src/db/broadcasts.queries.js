/** @typedef {import("./database.js").Database} Database */

/**
 * Tells whether a program has a cohort.
 * @param {Database} db
 * @param {string} programId
 * @param {string} cohortId
 * @returns {Promise<boolean>}
 */
export async function hasCohort(db, programId, cohortId) {
  return Boolean(await db("cohorts").where({ programId, id: cohortId }).first("id"));
}

/**
 * The students whom a broadcast reaches. A site type means a placement of that type that hasn't ended.
 * @param {Database} db
 * @param {{ programId: string, cohortId: string | null, siteType: string | null }} audience
 * @param {string} today
 * @returns {Promise<string[]>}
 */
export function listAudience(db, { programId, cohortId, siteType }, today) {
  const students = db("users").where({ programId, role: "student", disabledAt: null });
  if (cohortId) students.where({ cohortId });
  if (siteType) {
    students.whereExists(
      db("placements")
        .where({ studentId: db.ref("users.id"), siteType })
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
export function listBroadcasts(db, programId, limit) {
  const countOf = (column) =>
    db("messageRecipients")
      .where({ messageId: db.ref("messages.id") })
      .count(column);
  return db("messages")
    .join("users", "users.id", "authorId")
    .where({ "messages.programId": programId, kind: "broadcast" })
    .orderBy("sentAt", "desc")
    .limit(limit)
    .select("messages.id", "title", "body", "sentAt", "users.name as authorName")
    .select(countOf("studentId").as("recipients"), countOf("readAt").as("read"));
}
