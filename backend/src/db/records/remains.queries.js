import { among } from "../bulk.js";

/** @typedef {import("../database.js").Database} Database */

/**
 * The signed versions of a student's deleted entries that have been redacted, the latest redaction last.
 * @param {Database} db
 * @param {string} studentId
 * @returns {Promise<{ recordId: string, deletedAt: string, redactedAt: string, content: object, contentHash: string }[]>}
 */
export async function listRedactedOfDeleted(db, studentId) {
  const rows = await db("signedContents")
    .join("deletions", "signedContents.recordId", "deletions.recordId")
    .join("events", { "events.studentId": "deletions.studentId", "events.seq": "deletions.seq" })
    .where("signedContents.studentId", studentId)
    .whereNotNull("redactedAt")
    .orderBy(["redactedAt", "signedContents.contentHash"])
    .select("deletions.recordId", "serverAt as deletedAt", "redactedAt", "content")
    .select("signedContents.contentHash");
  return rows.map((row) => ({ ...row, content: JSON.parse(row.content) }));
}

/**
 * The sign-offs that counted on some records, oldest first.
 * @param {Database} db
 * @param {Iterable<string>} recordIds
 * @returns {Promise<object[]>}
 */
export async function listCountedSignOffs(db, recordIds) {
  const rows = await db("signOffs")
    .join("users", "users.id", "preceptorId")
    .where(among(db, "recordId", recordIds))
    .whereNull("failure")
    .orderBy(["checkedAt", "signOffs.id"])
    .select("signOffs.id", "recordId", "preceptorId", "name as preceptorName", "channel", "decision")
    .select("comment", "answers", "signedAt", "signatureId", "checkedAt", "disownedAt", "contentHash");
  return rows.map((row) => ({ ...row, answers: JSON.parse(row.answers) ?? undefined }));
}
