import { groupBy } from "@practicum-logbook/domain";
import { listApprovals, listAttested, listStatusesSince } from "../../db/program/completions.queries.js";
import { findRecords } from "../../db/records/records.queries.js";

// The approval that stood when the student finished. It is read from the record's history, which a restore
// brings back, and not from the audit trail, whose events a restore loses.
function approvalAt({ history }, completedAt) {
  const isLater = (step) => !step || Date.parse(step.at) >= Date.parse(completedAt);
  return history.find(({ status }, at) => status === "verified" && isLater(history[at + 1])).signOffId;
}

async function countRewritten(db, recordIds, completedAt) {
  if (recordIds.length === 0) return 0;
  const approvals = await listApprovals(db, recordIds);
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
 * @param {import("../../db/database.js").Database} db
 * @param {string} studentId one who has finished
 * @param {{ head: { seq: number }, completedAt: string }} attestation
 * @returns {Promise<number>}
 */
export async function countNoLongerVerified(db, studentId, { head, completedAt }) {
  const changed = await listStatusesSince(db, studentId, head.seq);
  if (changed.length === 0) return 0;
  const statuses = new Map(changed.map(({ id, status }) => [id, status]));
  const attested = (await listAttested(db, studentId)).filter((id) => statuses.has(id));
  const verified = attested.filter((id) => statuses.get(id) === "verified");
  return attested.length - verified.length + (await countRewritten(db, verified, completedAt));
}
