import { among } from "../bulk.js";
import { versionOfUser } from "../program/curriculum.queries.js";
import { pinSigners } from "../signOff/guests.queries.js";
import { placementFrom } from "../program/program.queries.js";

/** @typedef {import("../database.js").Database} Database */

/**
 * A user with their cohort and program.
 * @param {Database} db
 * @param {string} userId
 * @returns {Promise<object>}
 */
export function findProfile(db, userId) {
  return db("users")
    .join("programs", "programs.id", "users.programId")
    .leftJoin("cohorts", "cohorts.id", "cohortId")
    .where("users.id", userId)
    .first(
      ...["users.id", "users.name", "email", "users.programId", "cohortId", "cohorts.name as cohortName"],
      ...["programs.name as programName", "disciplineName", versionOfUser(db)],
    );
}

/**
 * A student's placements, by start date.
 * @param {Database} db
 * @param {string} studentId
 * @returns {Promise<object[]>}
 */
export async function listPlacements(db, studentId) {
  const rows = await db("placements")
    .where({ studentId })
    .orderBy(["startDate", "siteName"])
    .select("id", "siteName", "siteType", "startDate", "endDate", "tags", "simulated", "mergedInto");
  return rows.map(placementFrom);
}

/**
 * Who may sign at each of a student's placements: a row for each placement and preceptor.
 * @param {Database} db
 * @param {string} studentId
 * @returns {Promise<object[]>} the PIN's fields are null if there is none
 */
export function listPreceptorAssignments(db, studentId) {
  const own = (assigned) =>
    assigned.whereIn("placementId", db("placements").where({ studentId }).select("id"));
  return db("placements")
    .join(pinSigners(db, own, ["placementId", "preceptorId"]).as("assigned"), "placementId", "placements.id")
    .join("users", "users.id", "assigned.preceptorId")
    .leftJoin("pins", (join) => join.on("pins.preceptorId", "users.id").andOnNotNull("verifier"))
    .where({ studentId })
    .whereNull("disabledAt")
    .orderBy(["name", "users.id", "startDate"])
    .select("users.id", "name", "email", "role", "placementId", "failures", "failuresExpireAt");
}

/**
 * The students who have any of these preceptors on a placement.
 * @param {Database} db
 * @param {string[]} preceptorIds
 * @returns {Promise<string[]>}
 */
export function listStudentsOfPreceptors(db, preceptorIds) {
  const theirs = (assigned) => assigned.where(among(db, "preceptorId", preceptorIds));
  return db("placements")
    .whereIn("id", pinSigners(db, theirs, ["placementId"]))
    .distinct()
    .pluck("studentId");
}
