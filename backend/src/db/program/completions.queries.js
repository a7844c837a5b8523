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
 * A student's verified records.
 * @param {Database} db
 * @param {string} studentId
 * @returns {Promise<string[]>}
 */
export function listVerifiedIds(db, studentId) {
  return db("records").where({ studentId, status: "verified" }).pluck("id");
}

/**
 * Records that a student has finished, and which of their records were verified.
 * @param {Database} trx
 * @param {string} studentId
 * @param {{ attestation: object, transcript: { skillListVersion: number }, recordIds: string[] }} completion
 */
export async function insertCompletion(trx, studentId, { attestation, transcript, recordIds }) {
  await trx("completions").insert({
    studentId,
    skillListVersion: transcript.skillListVersion,
    attestation: JSON.stringify(attestation),
    transcript: JSON.stringify(transcript),
    recordIds: JSON.stringify(recordIds),
  });
}

/**
 * The records that were verified when a student finished.
 * @param {Database} db
 * @param {string} studentId one who has finished
 * @returns {Promise<string[]>} none if they have been reopened meanwhile
 */
export async function listAttested(db, studentId) {
  const row = await db("completions").where({ studentId }).first("recordIds");
  return row ? JSON.parse(row.recordIds) : [];
}

/**
 * The approvals that have counted for some records, whatever became of them since.
 * @param {Database} db
 * @param {string[]} recordIds
 * @returns {Promise<{ id: string, recordId: string, contentHash: string }[]>}
 */
export function listApprovals(db, recordIds) {
  return db("signOffs")
    .where({ decision: "approve", failure: null })
    .where(among(db, "recordId", recordIds))
    .select("id", "recordId", "contentHash");
}

/**
 * A student's records that changed after a point in the log. A deleted one has no `status`.
 * @param {Database} db
 * @param {string} studentId
 * @param {number} afterSeq
 * @returns {Promise<{ id: string, status?: string }[]>}
 */
export async function listStatusesSince(db, studentId, afterSeq) {
  const since = (table) => db(table).where({ studentId }).where("seq", ">", afterSeq);
  return [
    ...(await since("deletions").select({ id: "recordId" })),
    ...(await since("records").select("id", "status")),
  ];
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
