import { among } from "../bulk.js";

// Verdicts that were entered on a phone with no PIN and never confirmed, in the shape of failed sign-offs.

/** @typedef {import("../database.js").Database} Database */

/**
 * The start of a query over them. A confirmed one is left out, since it became a sign-off.
 * @param {Database} db
 * @returns {import("knex").Knex.QueryBuilder} its table is named `signOffs`
 */
export function unconfirmedByMail(db) {
  const own = ["id", "studentId", "recordType", "recordId", "contentHash", "signatureId"];
  const rows = db("mailSignOffs")
    .join("mailRequests", "mailRequests.id", "requestId")
    .whereNotNull("decision")
    .whereRaw("coalesce(ending, '') <> 'confirmed'")
    .select(...own.map((column) => `mailSignOffs.${column}`))
    .select("decision", "comment", "answers", "signedAt", "checkedAt")
    .select("name as signerName", "mailRequests.email as signerEmail")
    .select(db.raw(`coalesce(ending, 'awaiting') as failure, 'device' as channel, null as "disownedAt"`));
  return db(rows.as("signOffs"));
}

/**
 * Those on some records, oldest first, with `answers` as JSON. What its signer denied was not their word.
 * @param {Database} db
 * @param {string[]} recordIds
 * @returns {Promise<object[]>}
 */
export function listUnconfirmedOn(db, recordIds) {
  return unconfirmedByMail(db)
    .where(among(db, "recordId", recordIds))
    .whereNot({ failure: "denied" })
    .orderBy(["checkedAt", "signedAt"])
    .select("id", "recordId", "signerName as preceptorName", "signerEmail")
    .select(
      "decision",
      "comment",
      "answers",
      "contentHash",
      "signatureId",
      "signedAt",
      "checkedAt",
      "failure",
    );
}

/**
 * A student's records that have a rejection that never counted, made with a PIN or without.
 * @param {Database} db
 * @param {string} studentId
 * @returns {Promise<{ id: string }[]>}
 */
export async function listRejectedInVain(db, studentId) {
  const rejectedIn = (signOffs) =>
    signOffs
      .join("records", "records.id", "recordId")
      .where("signOffs.studentId", studentId)
      .whereRaw("decision = 'reject' and failure is not null")
      .distinct("records.id");
  return [...(await rejectedIn(db("signOffs"))), ...(await rejectedIn(unconfirmedByMail(db)))];
}
