import { FACULTY, LATE_SIGN_OFFS } from "@practicum-logbook/domain";
import { among, insertRows } from "../bulk.js";
import { signOffsWithContent } from "./signedContents.queries.js";
import { unconfirmedByMail } from "../records/unconfirmed.queries.js";

/** @typedef {import("../database.js").Database} Database */

/**
 * Stores sign-offs, those that counted and those that failed.
 * @param {Database} trx
 * @param {object[]} signOffs
 * @returns {Promise<void>}
 */
export function insertSignOffs(trx, signOffs) {
  return insertRows(trx, "signOffs", signOffs);
}

/**
 * Removes sign-offs that are about to be filed anew.
 * @param {Database} trx
 * @param {string[]} ids
 */
export async function deleteSignOffs(trx, ids) {
  if (ids.length > 0)
    await trx("signOffs")
      .where(among(trx, "id", ids))
      .delete();
}

/**
 * Which of some signers the server knows, whether or not their logins are switched on.
 * @param {Database} db
 * @param {Iterable<string>} ids
 * @returns {Promise<string[]>}
 */
export function findSignerIds(db, ids) {
  return db("users")
    .where(among(db, "id", ids))
    .pluck("id");
}

/**
 * Which of some sign-off ids have been used.
 * @param {Database} db
 * @param {string[]} ids
 * @returns {Promise<string[]>}
 */
export function findUsedSignOffIds(db, ids) {
  return db("signOffs")
    .where(among(db, "id", ids))
    .pluck("id");
}

/**
 * The sign-offs that failed their check or were disowned, in some of a student's sittings.
 * @param {Database} db
 * @param {string} studentId
 * @param {string[]} sittingPublics
 * @returns {Promise<{ sittingPublic: string, failure: string | null }[]>} `failure` is null if disowned
 */
export function findSpoiledSittings(db, studentId, sittingPublics) {
  return db("signOffs")
    .where({ studentId })
    .where(among(db, "sittingPublic", sittingPublics))
    .where((spoiled) =>
      spoiled.whereNotIn("failure", Object.keys(LATE_SIGN_OFFS)).orWhereNotNull("disownedAt"),
    )
    .distinct("sittingPublic", "failure");
}

/**
 * One of a preceptor's own sign-offs.
 * @param {Database} db
 * @param {string} preceptorId
 * @param {string} id
 * @returns {Promise<object | undefined>}
 */
export function findOwnSignOff(db, preceptorId, id) {
  return db("signOffs").where({ id, preceptorId }).first();
}

/**
 * Marks a sign-off as disowned.
 * @param {Database} trx
 * @param {string} id
 * @param {string} disownedAt
 */
export async function markDisowned(trx, id, disownedAt) {
  await trx("signOffs").where({ id }).update({ disownedAt });
}

/** @typedef {{ after?: [string, string], limit: number }} Page `after` is a `checkedAt` and an id */

const checkedSignOffs = (db) =>
  signOffsWithContent(db)
    .join("users as signers", "signers.id", "preceptorId")
    .select("signers.name as preceptorName");

const mailedSignOffs = (db) =>
  signOffsWithContent(db, unconfirmedByMail(db)).select("signerName as preceptorName", "signerEmail");

function pageSignOffs(query, { after, limit }) {
  if (after) query.whereRaw('("checkedAt", "signOffs"."id") < (?, ?)', after);
  return query
    .orderBy("checkedAt", "desc")
    .orderBy("signOffs.id", "desc")
    .limit(limit)
    .select(
      ...["id", "studentId", "recordType", "recordId"].map((column) => `signOffs.${column}`),
      ...["users.name as studentName", "channel", "decision", "comment"],
      ...["signedAt", "signatureId", "failure", "checkedAt", "disownedAt", "answers", "content"],
    );
}

/**
 * A page of the sign-offs made in a preceptor's name, newest first, with their `content` as JSON.
 * @param {Database} db
 * @param {string} preceptorId
 * @param {Page} page
 * @returns {Promise<object[]>}
 */
export function listOwnSignOffs(db, preceptorId, page) {
  return pageSignOffs(checkedSignOffs(db), page).where({ preceptorId });
}

/**
 * The same, of some of a student's sign-offs together with some that were never confirmed by mail.
 * @param {Database} db
 * @param {string} studentId
 * @param {Page} page
 * @param {Record<"checked" | "mailed", import("knex").Knex.Raw | Function>} wanted a condition for `where` on each
 * @returns {Promise<object[]>}
 */
export async function pageVerdicts(db, studentId, page, wanted) {
  const read = (query, condition) =>
    pageSignOffs(query, page).where("signOffs.studentId", studentId).where(condition);
  const [checked, mailed] = [
    read(checkedSignOffs(db).select(db.raw('null as "signerEmail"')), wanted.checked),
    read(mailedSignOffs(db), wanted.mailed),
  ].map((query) => db(query.as("part")));
  return db(checked.unionAll(mailed).as("verdicts"))
    .orderBy("checkedAt", "desc")
    .orderBy("id", "desc")
    .limit(page.limit);
}

/**
 * The same, of a student's rejections and of their sign-offs that did not count.
 * @param {Database} db
 * @param {string} studentId
 * @param {Page} page
 * @returns {Promise<object[]>}
 */
export function listRejections(db, studentId, page) {
  return pageVerdicts(db, studentId, page, {
    // Spelled out, so that the partial index `sign_offs_not_approvals` applies.
    checked: db.raw("(decision = 'reject' or failure is not null)"),
    mailed: db.raw("(decision = 'reject' or failure <> 'awaiting')"),
  });
}

/**
 * All that was signed on some records, counted or not, unless it was disowned. Oldest first, with `answers` as JSON.
 * @param {Database} db
 * @param {string[]} recordIds
 * @returns {Promise<object[]>}
 */
export function listSignOffsOn(db, recordIds) {
  return db("signOffs")
    .join("users", "users.id", "preceptorId")
    .where(among(db, "recordId", recordIds))
    .whereNull("disownedAt")
    .orderBy(["checkedAt", "signedAt"])
    .select(
      ...["signOffs.id", "recordId", "preceptorId", "users.name as preceptorName"],
      ...["decision", "comment", "answers", "contentHash", "signatureId", "signedAt", "checkedAt", "failure"],
    );
}

/**
 * The start of a query over the sign-offs that a member of staff may see whatever became of their records:
 * their own, and for faculty all in their program.
 * @param {Database} db
 * @param {{ id: string, role: string, programId: string }} staff
 * @returns {import("knex").Knex.QueryBuilder}
 */
export function visibleSignOffs(db, { id, role, programId }) {
  const query = db("signOffs").join("users", "users.id", "signOffs.studentId");
  return query.where(FACULTY.includes(role) ? { programId } : { preceptorId: id });
}
