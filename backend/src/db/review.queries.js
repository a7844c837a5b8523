import { among } from "./bulk.js";
import { fromRow, visibleRecords } from "./records.queries.js";

/** @typedef {import("./database.js").Database} Database */

const QUEUE_ORDER = ["submittedAt", "seq", "records.id"];

/**
 * A page of the submitted records that a member of staff may decide, longest waiting first.
 * @param {Database} db
 * @param {{ id: string, role: string, programId: string }} staff
 * @param {object} page
 * @param {string} [page.studentId]
 * @param {string} [page.placementId]
 * @param {string} [page.cohortId]
 * @param {string} [page.type] a type of entry, or "shift"
 * @param {[string, number, string]} [page.after] a `submittedAt`, `seq` and id
 * @param {number} page.limit
 * @returns {Promise<import("./records.queries.js").StoredRecord[]>}
 */
export async function listWaiting(db, staff, { studentId, placementId, cohortId, type, after, limit }) {
  // A literal, so that the index of waiting records applies.
  const query = visibleRecords(db, staff).whereRaw("status = 'submitted'");
  if (studentId) query.where({ studentId });
  if (placementId) query.where({ placementId });
  if (cohortId) query.whereIn("studentId", db("users").where({ cohortId }).select("id"));
  if (type) query.where(type === "shift" ? { recordType: type } : { type });
  if (after) query.whereRaw("(??, ??, ??) > (?, ?, ?)", [...QUEUE_ORDER, ...after]);
  const rows = await query
    .orderBy(QUEUE_ORDER)
    .limit(limit)
    .select("recordType", "seq", "submittedAt", "scoredBy", "copy");
  return rows.map(fromRow);
}

/**
 * The students, placements and skills that some records name, each by id.
 * @param {Database} db
 * @param {object[]} copies
 * @returns {Promise<Record<"students" | "placements" | "skills", Map<string, object>>>}
 */
export async function findNamesFor(db, copies) {
  const lookUp = async (table, field, columns) => {
    const ids = new Set(copies.map((copy) => copy[field]).filter(Boolean));
    const rows = await db(table)
      .where(among(db, "id", ids))
      .select("id", ...columns);
    return new Map(rows.map((row) => [row.id, row]));
  };
  return {
    students: await lookUp("users", "studentId", ["name"]),
    placements: await lookUp("placements", "placementId", ["siteName"]),
    skills: await lookUp("skills", "skillId", ["code", "title"]),
  };
}
