import { among, insertRows, updateRows } from "../bulk.js";

/** @typedef {import("../database.js").Database} Database */
/** @typedef {{ id: string, logSeq: number, logHash: string, logSeal: string | null, referenceSeq: number }} Head */

const HEAD = ["id", "logSeq", "logHash", "logSeal", "referenceSeq"];

/**
 * Locks students until the transaction ends, always in the same order, and reads where their logs end.
 * @param {Database} trx
 * @param {Iterable<string>} studentIds
 * @returns {Promise<Head[]>}
 */
export function lockHeads(trx, studentIds) {
  return trx("users")
    .where(among(trx, "id", studentIds))
    .orderBy("id")
    .forNoKeyUpdate()
    .select(HEAD);
}

/**
 * Reads where a student's log ends.
 * @param {Database} db
 * @param {string} studentId
 * @returns {Promise<Head>}
 */
export function findHead(db, studentId) {
  return db("users").where("id", studentId).first(HEAD);
}

/**
 * The hash at which each of some students' logs ends.
 * @param {Database} db
 * @param {string[]} studentIds
 * @returns {Promise<Map<string, string>>} by student
 */
export async function findLogHashes(db, studentIds) {
  const heads = await db("users")
    .where(among(db, "id", studentIds))
    .select("id", "logHash");
  return new Map(heads.map(({ id, logHash }) => [id, logHash]));
}

/**
 * Stores events, and the new ends of their logs.
 * @param {Database} trx
 * @param {object[]} events
 * @param {Head[]} heads
 */
export async function insertEvents(trx, events, heads) {
  await insertRows(trx, "events", events);
  await updateRows(trx, "users", ["id"], heads);
}

/**
 * The hash of one event.
 * @param {Database} db
 * @param {string} studentId
 * @param {number} seq
 * @returns {Promise<string | undefined>}
 */
export async function findEventHash(db, studentId, seq) {
  return (await db("events").where({ studentId, seq }).first("hash"))?.hash;
}

/**
 * The events that some of a student's changes have already made.
 * @param {Database} db
 * @param {string} studentId
 * @param {string[]} changeIds
 * @returns {Promise<object[]>}
 */
export function findEventsByChange(db, studentId, changeIds) {
  return db("events")
    .where({ studentId })
    .where(among(db, "changeId", changeIds))
    .select("changeId", "action", "recordType", "recordId", "revision", "detail", "serverAt");
}

/**
 * A stretch of a student's log, in order.
 * @param {Database} db
 * @param {string} studentId
 * @param {number} afterSeq
 * @param {number} limit
 * @returns {Promise<object[]>}
 */
export function listEvents(db, studentId, afterSeq, limit) {
  return db("events").where({ studentId }).where("seq", ">", afterSeq).orderBy("seq").limit(limit);
}

/**
 * The events that left some of a student's records with a known content, in order.
 * @param {Database} db
 * @param {string} studentId
 * @param {string[]} recordIds
 * @returns {Promise<{ recordId: string, contentHash: string, serverAt: string, action: string,
 *   detail: string | null }[]>}
 */
export function listContentEvents(db, studentId, recordIds) {
  return db("events")
    .where({ studentId })
    .where(among(db, "recordId", recordIds))
    .whereNotNull("copyHash")
    .orderBy("seq")
    .select("recordId", "contentHash", "serverAt", "action", "detail");
}

/**
 * The revisions of some records that only say how a request by mail has fared.
 * @param {Database} db
 * @param {string} studentId
 * @param {string[]} recordIds
 * @returns {Promise<{ recordId: string, revision: number }[]>}
 */
export function listRequestNews(db, studentId, recordIds) {
  return db("events")
    .where({ studentId })
    .where(among(db, "recordId", recordIds))
    .whereIn("action", ["request_moved", "request_ended"])
    .select("recordId", "revision");
}
