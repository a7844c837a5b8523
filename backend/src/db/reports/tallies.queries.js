import { among } from "../bulk.js";

// These gather and group. What counts towards what is decided in the domain's `createCounter`.

/** @typedef {import("../database.js").Database} Database */

/**
 * Some students' verified work. With no limits it reads only the index `records_work`, never the records' text.
 * @param {Database} db
 * @param {string[]} studentIds
 * @param {{ placementIds?: string[], from?: string, to?: string, recordIds?: string[] }} [limits] dates as written in the records
 * @returns {Promise<{ studentId: string, placementId: string, works: string }[]>} `works` is the items of a JSON
 *   array, one for each record: one long text is several times quicker to fetch than a row for each
 */
export function gatherWork(db, studentIds, { placementIds, from, to, recordIds } = {}) {
  const query = db("records")
    .where(among(db, "studentId", studentIds))
    .where({ status: "verified" })
    .groupBy("studentId", "status", "placementId")
    .select("studentId", "placementId", db.raw("string_agg(work, ',') as works"));
  if (placementIds) query.where(among(db, "placementId", placementIds));
  if (recordIds) query.where(among(db, "id", recordIds));
  if (from) query.where("date", ">=", from);
  if (to) query.where("date", "<=", to);
  return query;
}

/**
 * How many of some students' entries and shifts wait for a decision.
 * @param {Database} db
 * @param {string[]} studentIds
 * @returns {Promise<{ studentId: string, total: number }[]>}
 */
export function tallyWaiting(db, studentIds) {
  return db("records")
    .where(among(db, "studentId", studentIds))
    .where({ status: "submitted" })
    .groupBy("studentId")
    .select("studentId")
    .count("* as total");
}

/**
 * The skills that some students have demonstrated on a day, verified or waiting to be.
 * @param {Database} db
 * @param {string[]} studentIds
 * @param {string} date as written in the records
 * @returns {Promise<{ studentId: string, skillId: string, work: string }[]>}
 */
export function listSkillsOfDay(db, studentIds, date) {
  return db("records")
    .where(among(db, "studentId", studentIds))
    .whereIn("status", ["verified", "submitted"])
    .where({ date, type: "skill_demonstration" })
    .select("studentId", "skillId", "work");
}

/**
 * For each of some students, when their latest record happened and since when their oldest has waited.
 * @param {Database} db
 * @param {string[]} studentIds
 * @returns {Promise<{ id: string, entryMs: number | null, shiftMs: number | null, waitingSince: string | null }[]>}
 */
export function listActivity(db, studentIds) {
  const own = () => db("records").where("studentId", db.ref("users.id"));
  // Spelled out, so that the partial index `records_by_time` applies.
  const latest = (recordType) => own().whereRaw("status <> 'draft'").where({ recordType }).max("startMs");
  // Spelled out, so that the partial index `sign_offs_not_approvals` applies.
  const flagged = db("signOffs")
    .join("records", "records.id", "recordId")
    .where("signOffs.studentId", db.ref("users.id"))
    .whereRaw("(decision = 'reject' or failure is not null)")
    .where({ failure: "counts_twice", status: "submitted" });
  return db("users")
    .where(among(db, "id", studentIds))
    .select(flagged.max("checkedAt").as("flaggedAt"))
    .select("id", latest("entry").as("entryMs"), latest("shift").as("shiftMs"))
    .select(own().where({ status: "submitted" }).min("submittedAt").as("waitingSince"));
}

/**
 * Who approved a student's verified records, and how many each.
 * @param {Database} db
 * @param {string} studentId
 * @returns {Promise<{ id: string, name: string, email: string, role: string, approved: number }[]>}
 */
export function tallySigners(db, studentId) {
  return db("signOffs")
    .join("records", "records.id", "recordId")
    .join("users", "users.id", "preceptorId")
    .where({ "signOffs.studentId": studentId, status: "verified" })
    .where({ decision: "approve", failure: null, disownedAt: null })
    .groupBy("users.id")
    .orderBy(["name", "users.id"])
    .select("users.id", "name", "email", "role")
    .countDistinct("recordId as approved");
}
