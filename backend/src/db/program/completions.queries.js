import { groupBy } from "@practicum-logbook/domain";
import { among } from "../bulk.js";
import { findRecords } from "../records/records.queries.js";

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

// A restore loses the trail's events, and brings a record's history back. So this goes by the history.
function approvalAt({ history }, completedAt) {
  const isLater = (step) => !step || Date.parse(step.at) >= Date.parse(completedAt);
  return history.find(({ status }, at) => status === "verified" && isLater(history[at + 1])).signOffId;
}

async function countRewritten(db, recordIds, completedAt) {
  if (recordIds.length === 0) return 0;
  const approvals = await db("signOffs")
    .where({ decision: "approve", failure: null })
    .where(among(db, "recordId", recordIds))
    .select("id", "recordId", "contentHash");
  const hashes = new Map(approvals.map(({ id, contentHash }) => [id, contentHash]));
  const approvedAgain = [...groupBy(approvals, ({ recordId }) => recordId)]
    .filter(([, ofRecord]) => ofRecord.length > 1)
    .map(([recordId]) => recordId);
  return (await findRecords(db, approvedAgain)).filter(
    ({ copy }) => hashes.get(approvalAt(copy, completedAt)) !== hashes.get(copy.history.at(-1).signOffId),
  ).length;
}

/**
 * How many of the records that were verified when a student finished are so no longer, or only after a rewrite.
 * @param {Database} db
 * @param {string} studentId one who has finished
 * @param {{ head: { seq: number }, completedAt: string }} attestation
 * @returns {Promise<number>}
 */
export async function countNoLongerVerified(db, studentId, { head, completedAt }) {
  const since = (table) => db(table).where({ studentId }).where("seq", ">", head.seq);
  const changed = [
    ...(await since("deletions").select({ id: "recordId" })),
    ...(await since("records").select("id", "status")),
  ];
  if (changed.length === 0) return 0;
  const statuses = new Map(changed.map(({ id, status }) => [id, status]));
  const attested = (await listAttested(db, studentId)).filter((id) => statuses.has(id));
  const verified = attested.filter((id) => statuses.get(id) === "verified");
  return attested.length - verified.length + (await countRewritten(db, verified, completedAt));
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
