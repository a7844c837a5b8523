import { among } from "../bulk.js";

/**
 * The pairs of some students' records that release 1.0.0 counted twice, where both are verified now.
 * @param {import("../database.js").Database} db
 * @param {string[]} studentIds
 * @returns {Promise<object[][]>} two server copies each, oldest pair first
 */
export async function listCountedTwice(db, studentIds) {
  const rows = await db("countedTwice")
    .join("records as one", "one.id", "recordId")
    .join("records as other", "other.id", "otherId")
    .where(among(db, "countedTwice.studentId", studentIds))
    .where({ "one.status": "verified", "other.status": "verified" })
    .orderBy("one.startMs")
    .select({ one: "one.copy", other: "other.copy" });
  return rows.map(({ one, other }) => [JSON.parse(one), JSON.parse(other)]);
}
