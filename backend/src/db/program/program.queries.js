import { among } from "../bulk.js";
import { idsMergedInto } from "./mergedPlacements.queries.js";

/** @typedef {import("../database.js").Database} Database */

/**
 * A program.
 * @param {Database} db
 * @param {string} id
 * @param {{ lock?: boolean }} [options] `lock` makes changes to its set-up take turns
 * @returns {Promise<{ id: string, name: string, disciplineName: string, skillListVersion: number }>}
 */
export function findProgram(db, id, { lock } = {}) {
  const query = db("programs").where({ id }).first();
  return lock ? query.forNoKeyUpdate() : query;
}

/**
 * A placement, from its row.
 * @param {object} row
 * @returns {object}
 */
export const placementFrom = (row) => ({
  ...row,
  tags: JSON.parse(row.tags),
  simulated: Boolean(row.simulated),
});

/**
 * Some students' placements, earliest first, each with its `preceptors`.
 * @param {Database} db
 * @param {Iterable<string>} studentIds
 * @returns {Promise<object[]>}
 */
export async function listPlacementsOf(db, studentIds) {
  const rows = await db("placements")
    .leftJoin("placementPreceptors", "placementId", "placements.id")
    .leftJoin("users", "users.id", "preceptorId")
    .where(among(db, "studentId", studentIds))
    .orderBy(["startDate", "placements.id", "name"])
    .select("placements.*", "preceptorId", "name");
  const placements = new Map();
  for (const { preceptorId, name, ...placement } of rows) {
    if (!placements.has(placement.id))
      placements.set(placement.id, { ...placementFrom(placement), preceptors: [] });
    if (preceptorId) placements.get(placement.id).preceptors.push({ id: preceptorId, name });
  }
  return [...placements.values()];
}

/**
 * Takes every preceptor off some placements.
 * @param {Database} trx
 * @param {string[]} placementIds
 */
export async function clearPreceptors(trx, placementIds) {
  await trx("placementPreceptors")
    .where(among(trx, "placementId", placementIds))
    .delete();
}

/**
 * A placement of one of a program's students.
 * @param {Database} db
 * @param {string} programId
 * @param {string} id
 * @returns {Promise<{ id: string, studentId: string, siteName: string, startDate: string } | undefined>}
 */
export function findPlacement(db, programId, id) {
  return db("placements")
    .join("users", "users.id", "studentId")
    .where({ programId, "placements.id": id, mergedInto: null })
    .first("placements.*");
}

/**
 * Whether any entry or shift names a placement, drafts included.
 * @param {Database} db
 * @param {{ id: string, studentId: string }} placement
 * @returns {Promise<boolean>}
 */
export async function hasRecords(db, { id, studentId }) {
  return Boolean(
    await db("records").where({ studentId }).whereIn("placementId", idsMergedInto(db, id)).first("id"),
  );
}

/**
 * Whether any entry or shift at a placement is verified.
 * @param {Database} db
 * @param {{ id: string, studentId: string }} placement
 * @returns {Promise<boolean>}
 */
export async function hasVerifiedWork(db, { id, studentId }) {
  const verified = db("records").where({ studentId, status: "verified" });
  return Boolean(await verified.whereIn("placementId", idsMergedInto(db, id)).first("studentId"));
}

/**
 * How many of a placement's entries and shifts lie outside some dates. Drafts are not staff's to know of.
 * @param {Database} db
 * @param {{ id: string, studentId: string, startDate: string, endDate: string }} placement
 * @returns {Promise<number>}
 */
export async function countRecordsOutside(db, { id, studentId, startDate, endDate }) {
  const [{ total }] = await db("records")
    .where({ studentId })
    .whereIn("placementId", idsMergedInto(db, id))
    .whereNot({ status: "draft" })
    .whereNotBetween("date", [startDate, endDate])
    .count("* as total");
  return total;
}

/**
 * Deletes a placement.
 * @param {Database} trx
 * @param {string} id
 */
export async function deletePlacement(trx, id) {
  const ids = (await idsMergedInto(trx, id)).map((placement) => placement.id);
  await clearPreceptors(trx, ids);
  await trx("placements").whereIn("id", ids).delete();
}
