import { among } from "../bulk.js";
import { idsMergedInto } from "../program/mergedPlacements.queries.js";
import { fromRow } from "./records.queries.js";
import { visibleRecords } from "./visibleRecords.js";

/** @typedef {import("../database.js").Database} Database */

const QUEUE_ORDER = ["submittedAt", "seq", "records.id"];

// A literal, so that the index of waiting records applies.
const waitingFor = (db, staff) => visibleRecords(db, staff).whereRaw("status = 'submitted'");

function namedBy(db, records, table, field) {
  const ids = new Set(records.map((record) => record[field]).filter(Boolean));
  return db(table).where(among(db, "id", ids));
}

/**
 * A page of the submitted records that a member of staff may decide, longest waiting first.
 * @param {Database} db
 * @param {{ id: string, role: string, programId: string }} staff
 * @param {object} page
 * @param {string} [page.studentId]
 * @param {string} [page.placementId]
 * @param {string} [page.cohortId]
 * @param {string} [page.siteName]
 * @param {string} [page.skillId]
 * @param {string} [page.from] the first date, as the student wrote it
 * @param {string} [page.to] the last
 * @param {string} [page.type] a type of entry, or "shift"
 * @param {[string, number, string]} [page.after] a `submittedAt`, `seq` and id
 * @param {number} page.limit
 * @returns {Promise<import("./records.queries.js").StoredRecord[]>}
 */
export async function listWaiting(db, staff, page) {
  const { studentId, placementId, cohortId, siteName, skillId, from, to, type, after, limit } = page;
  const query = waitingFor(db, staff);
  if (studentId) query.where({ studentId });
  if (placementId) query.whereIn("placementId", idsMergedInto(db, placementId));
  if (cohortId) query.whereIn("studentId", db("users").where({ cohortId }).select("id"));
  if (siteName) query.whereIn("placementId", db("placements").where({ siteName }).select("id"));
  if (skillId) query.where({ skillId });
  if (from) query.where("date", ">=", from);
  if (to) query.where("date", "<=", to);
  if (type) query.where(type === "shift" ? { recordType: type } : { type });
  if (after) query.whereRaw("(??, ??, ??) > (?, ?, ?)", [...QUEUE_ORDER, ...after]);
  const rows = await query
    .orderBy(QUEUE_ORDER)
    .limit(limit)
    .select("recordType", "seq", "submittedAt", "scoredBy", "copy");
  return rows.map(fromRow);
}

/**
 * The students, types, sites and skills of all that waits for a member of staff.
 * @param {Database} db
 * @param {{ id: string, role: string, programId: string }} staff
 * @returns {Promise<{ students: object[], types: string[], siteNames: string[], skills: object[] }>}
 */
export async function findWaitingChoices(db, staff) {
  const waiting = await waitingFor(db, staff).distinct(
    "studentId",
    "placementId",
    "skillId",
    "recordType",
    "type",
  );
  const named = (table, field) => namedBy(db, waiting, table, field);
  const sites = await named("placements", "placementId").distinct("siteName").orderBy("siteName");
  return {
    students: await named("users", "studentId")
      .orderByRaw('coalesce("familyName", name), name')
      .select("id", "name", "email"),
    types: [...new Set(waiting.map(({ recordType, type }) => type ?? recordType))].sort(),
    siteNames: sites.map(({ siteName }) => siteName),
    skills: await named("skills", "skillId").orderBy("code").select("id", "code", "title"),
  };
}

/**
 * The students, placements and skills that some records name, each by id.
 * @param {Database} db
 * @param {object[]} copies
 * @returns {Promise<Record<"students" | "placements" | "skills", Map<string, object>>>}
 */
export async function findNamesFor(db, copies) {
  const lookUp = async (table, field, columns) => {
    const rows = await namedBy(db, copies, table, field).select("id", ...columns);
    return new Map(rows.map((row) => [row.id, row]));
  };
  return {
    students: await lookUp("users", "studentId", ["name", "programId"]),
    placements: await lookUp("placements", "placementId", ["siteName"]),
    skills: await lookUp("skills", "skillId", [
      "code",
      "title",
      { retired: db.raw('"retiredAt" is not null') },
    ]),
  };
}
