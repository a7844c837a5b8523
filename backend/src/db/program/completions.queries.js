import { among } from "../bulk.js";

/** @typedef {import("../database.js").Database} Database */

/**
 * What was frozen when some students finished.
 * @param {Database} db
 * @param {string[]} studentIds
 * @returns {Promise<Map<string, { attestation: object, transcript: object }>>} by student
 */
export async function findCompletions(db, studentIds) {
  const rows = await db("completions")
    .where(among(db, "studentId", studentIds))
    .select("studentId", "attestation", "transcript");
  return new Map(
    rows.map(({ studentId, attestation, transcript }) => [
      studentId,
      { attestation: JSON.parse(attestation), transcript: JSON.parse(transcript) },
    ]),
  );
}

/**
 * The students of a program who have finished.
 * @param {Database} db
 * @param {string} programId
 * @returns {Promise<string[]>}
 */
export function listFinished(db, programId) {
  return db("completions").join("users", "users.id", "studentId").where({ programId }).pluck("studentId");
}

/**
 * Records that a student has finished, and which of their records are verified.
 * @param {Database} trx
 * @param {string} studentId
 * @param {{ attestation: object, transcript: { skillListVersion: number } }} completion
 */
export async function insertCompletion(trx, studentId, { attestation, transcript }) {
  const recordIds = await trx("records").where({ studentId, status: "verified" }).pluck("id");
  await trx("completions").insert({
    studentId,
    skillListVersion: transcript.skillListVersion,
    attestation: JSON.stringify(attestation),
    transcript: JSON.stringify(transcript),
    recordIds: JSON.stringify(recordIds),
  });
}

/**
 * How many of the records that were verified when a student finished are so no longer.
 * @param {Database} db
 * @param {string} studentId one who has finished
 * @returns {Promise<number>}
 */
export async function countNoLongerVerified(db, studentId) {
  const ids = JSON.parse((await db("completions").where({ studentId }).first("recordIds")).recordIds);
  const statuses = await db("records")
    .where(among(db, "id", ids))
    .pluck("status");
  return ids.length - statuses.filter((status) => status === "verified").length;
}

/**
 * Reopens a student's record.
 * @param {Database} trx
 * @param {string} studentId
 * @returns {Promise<boolean>} whether they had finished
 */
export async function deleteCompletion(trx, studentId) {
  return (await trx("completions").where({ studentId }).delete()) > 0;
}
