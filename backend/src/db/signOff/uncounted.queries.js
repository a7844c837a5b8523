import { among, insertRows } from "../bulk.js";

// The sign-offs that will never count, as a student's phones keep them against a restore.

/** @typedef {import("../database.js").Database} Database */

const SUBJECT = ["id", "studentId", "recordType", "recordId", "contentHash"];
const VERDICT = [...SUBJECT, "decision", "comment", "answers", "signatureId", "signedAt", "checkedAt"];
const WITH_PIN = [...VERDICT, "preceptorId", "channel", "sittingPublic", "failure"];
const BY_MAIL = [...VERDICT, "requestId", "ending"];
const REQUEST = ["sittingId", "name", "email", "state"];

const pick = (from, columns) => Object.fromEntries(columns.map((column) => [column, from[column]]));
const fromRow = (row) => ({ ...row, answers: JSON.parse(row.answers) });
const toRow = (signOff, columns) => ({
  ...pick(signOff, columns),
  answers: signOff.answers && JSON.stringify(signOff.answers),
});

/**
 * A student's sign-offs that failed their check, came too late or would count twice.
 * @param {Database} db
 * @param {string} studentId
 * @returns {Promise<object[]>}
 */
export async function listFailedSignOffs(db, studentId) {
  const rows = await db("signOffs")
    .where({ studentId })
    // Spelled out, so that the partial index `sign_offs_not_approvals` applies.
    .whereRaw("(decision = 'reject' or failure is not null)")
    .whereNotNull("failure")
    .orderBy(["checkedAt", "id"])
    .select(WITH_PIN);
  return rows.map(fromRow);
}

/**
 * A student's sign-offs with no PIN that ended unconfirmed, each with its request's fields.
 * @param {Database} db
 * @param {string} studentId
 * @returns {Promise<object[]>}
 */
export async function listEndedByMail(db, studentId) {
  const rows = await db("mailSignOffs")
    .join("mailRequests", "mailRequests.id", "requestId")
    .where("mailSignOffs.studentId", studentId)
    .whereNotNull("decision")
    .where("ending", "<>", "confirmed")
    .select(...BY_MAIL.map((column) => `mailSignOffs.${column}`), ...REQUEST);
  return rows.map(fromRow);
}

/**
 * What some of a student's sign-offs say, whether or not they count.
 * @param {Database} db
 * @param {"signOffs" | "mailSignOffs"} table
 * @param {string} studentId
 * @param {string[]} ids
 * @returns {Promise<object[]>}
 */
export async function findOwnVerdicts(db, table, studentId, ids) {
  const rows = await db(table).where(among(db, "id", ids));
  return rows.filter((row) => row.studentId === studentId).map(fromRow);
}

/**
 * Stores failed sign-offs that a phone has handed back.
 * @param {Database} trx
 * @param {object[]} signOffs as `listFailedSignOffs` gives them
 * @returns {Promise<void>}
 */
export function putBackFailedSignOffs(trx, signOffs) {
  const rows = signOffs.map((signOff) => toRow(signOff, WITH_PIN));
  // The same push may have brought one back with its record.
  return insertRows(trx, "signOffs", rows, { unlessStored: true });
}

/**
 * Stores ended sign-offs by mail that a phone has handed back. Their requests have no link, and nothing due.
 * @param {Database} trx
 * @param {object[]} signOffs as `listEndedByMail` gives them, each with its `programId`
 */
export async function putBackEndedByMail(trx, signOffs) {
  const requests = signOffs.map((one) => ({
    id: one.requestId,
    ...pick(one, ["programId", "studentId", ...REQUEST]),
  }));
  await insertRows(trx, "mailRequests", requests, { unlessStored: true });
  const rows = signOffs.map((signOff) => toRow(signOff, BY_MAIL));
  await insertRows(trx, "mailSignOffs", rows, { unlessStored: true });
}
