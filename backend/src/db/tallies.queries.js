import { COUNTED_ENTRY } from "@practicum-logbook/domain";

/** @typedef {import("./database.js").Database} Database */
/** @typedef {{ programId: string, studentId?: string }} Scope a whole program, or one student in it */

// Each of these reads only the index `records_tally`, never the records' text.

const byStudent = (rows) => new Map(rows.map(({ studentId, total }) => [studentId, total]));

/**
 * How many entries count towards each skill.
 * @param {Database} db
 * @param {Scope} scope
 * @returns {Promise<{ studentId: string, skillId: string, total: number }[]>}
 */
export function tallySkills(db, scope) {
  return db("records")
    .where({ ...scope, ...COUNTED_ENTRY })
    .groupBy("studentId", "skillId")
    .select("studentId", "skillId")
    .count("* as total");
}

/**
 * Verified hours of attendance.
 * @param {Database} db
 * @param {Scope} scope
 * @returns {Promise<Map<string, number | null>>} by student
 */
export async function tallyHours(db, scope) {
  // No shift has a role, which narrows the part of the index to read.
  const query = db("records").where({ ...scope, status: "verified", role: null });
  return byStudent(await query.groupBy("studentId").select("studentId").sum("hours as total"));
}

/**
 * How many entries and shifts wait for a decision.
 * @param {Database} db
 * @param {Scope} scope
 * @returns {Promise<Map<string, number>>} by student
 */
export async function tallyWaiting(db, scope) {
  const query = db("records").where({ ...scope, status: "submitted" });
  return byStudent(await query.groupBy("studentId").select("studentId").count("* as total"));
}
