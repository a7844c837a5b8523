import { workOf, writtenDate } from "@practicum-logbook/domain";
import { among, insertRows, selectRows, updateRows } from "../bulk.js";
import { findLinksInIds } from "./linksInIds.queries.js";
import { isVisible } from "./visibleRecords.js";

/** @typedef {import("../database.js").Database} Database */

/**
 * @typedef {object} StoredRecord an entry or shift
 * @property {"entry" | "shift"} recordType
 * @property {string} programId
 * @property {number} seq
 * @property {string | null} submittedAt
 * @property {string | null} scoredBy
 * @property {string | null} [earlierCorrectsId] the original of a corrected copy made before `correctsId` existed
 * @property {object} copy the server copy
 * @property {string} json `copy` as it is stored, which is what the log vouches for
 */

const STORED = ["recordType", "programId", "seq", "submittedAt", "scoredBy", "earlierCorrectsId", "copy"];

/**
 * Reads a row of `records`.
 * @param {{ copy: string }} row
 * @returns {StoredRecord}
 */
export const fromRow = (row) => ({ ...row, copy: JSON.parse(row.copy), json: row.copy });

function toRow({ recordType, programId, seq, submittedAt, scoredBy, copy, json }) {
  const when = copy.occurredAt ?? copy.start;
  return {
    id: copy.id,
    recordType,
    studentId: copy.studentId,
    programId,
    seq,
    status: copy.status,
    placementId: copy.placementId,
    type: copy.type ?? null,
    skillId: copy.skillId ?? null,
    correctsId: copy.correctsId ?? null,
    contactId: copy.contactId ?? null,
    date: when ? writtenDate(when) : null,
    startMs: when ? Date.parse(when) : null,
    endMs: copy.end ? Date.parse(copy.end) : null,
    work: copy.status === "verified" ? JSON.stringify(workOf(recordType, copy)) : null,
    submittedAt,
    scoredBy,
    copy: json,
  };
}

const SEARCHED_BY = Object.keys(toRow({ copy: {} })).filter((column) => column !== "copy");

/**
 * Records by id, whoever's they are.
 * @param {Database} db
 * @param {Iterable<string>} ids
 * @returns {Promise<StoredRecord[]>}
 */
export async function findRecords(db, ids) {
  const rows = await db("records")
    .where(among(db, "id", ids))
    .select(STORED);
  return rows.map(fromRow);
}

/**
 * Those of some records that a member of staff may see.
 * @param {Database} db
 * @param {{ id: string, role: string, programId: string }} staff
 * @param {Iterable<string>} ids
 * @returns {Promise<StoredRecord[]>}
 */
export async function findVisibleRecords(db, staff, ids) {
  // Asked this way round, SQLite looks up the ids instead of walking the program's records.
  const rows = await db("records as wanted")
    .where(among(db, "wanted.id", ids))
    .whereExists(isVisible(db, staff, "wanted.id"))
    .select(STORED);
  return rows.map(fromRow);
}

/**
 * The ids of the entries that name one of some contacts, whoever's they are.
 * @param {Database} db
 * @param {Iterable<string>} contactIds
 * @param {number} limit
 * @returns {Promise<string[]>}
 */
export function listIdsLinkedTo(db, contactIds, limit) {
  return db("records")
    .where(among(db, "contactId", contactIds))
    .limit(limit)
    .pluck("id");
}

/**
 * A student's submitted and verified shifts that reach into a span of time.
 * @param {Database} db
 * @param {string} studentId
 * @param {{ start: number, end: number }} span
 * @returns {Promise<object[]>} server copies
 */
export async function listStandingShifts(db, studentId, { start, end }) {
  const copies = await db("records")
    .where({ studentId })
    .where("endMs", ">", start)
    .where("startMs", "<", end)
    .whereIn("status", ["submitted", "verified"])
    .pluck("copy");
  return copies.map((copy) => JSON.parse(copy));
}

const changedSince = (db, studentId, afterSeq, limit) =>
  db("records").where({ studentId }).where("seq", ">", afterSeq).orderBy("seq").limit(limit);

/**
 * A student's records that changed after a point in the log, in that order, with `copy` still as JSON.
 * @param {Database} db
 * @param {string} studentId
 * @param {number} afterSeq
 * @param {number} limit
 * @returns {Promise<{ seq: number, recordType: string, copy: string }[]>}
 */
export function listRecordsSince(db, studentId, afterSeq, limit) {
  return selectRows(db, changedSince(db, studentId, afterSeq, limit).select("seq", "recordType", "copy"));
}

/**
 * How many bytes each of the copies that `listRecordsSince` would give takes.
 * @param {Database} db
 * @param {string} studentId
 * @param {number} afterSeq
 * @param {number} limit
 * @returns {Promise<{ seq: number, size: number }[]>}
 */
export function listRecordSizesSince(db, studentId, afterSeq, limit) {
  const size = db.raw("octet_length(??)", ["copy"]);
  return selectRows(db, changedSince(db, studentId, afterSeq, limit).select("seq", { size }));
}

/**
 * A page of a student's records as they are stored, with every column, in the order of their changes.
 * @param {Database} db
 * @param {string} studentId
 * @param {{ after?: { seq: number }, limit: number }} page
 * @returns {Promise<object[]>}
 */
export function pageRecordRows(db, studentId, { after, limit }) {
  const query = db("records").where({ studentId });
  if (after) query.where("seq", ">", after.seq);
  return query.orderBy("seq").limit(limit);
}

/**
 * Tells whether the columns that searches and counts go by say what a row's `copy` says.
 * @param {object} row
 * @returns {boolean}
 */
export function agreesWithCopy(row) {
  const { recordType, programId, seq, submittedAt, scoredBy } = row;
  const made = toRow({ recordType, programId, seq, submittedAt, scoredBy, copy: JSON.parse(row.copy) });
  return SEARCHED_BY.every((column) => row[column] === made[column]);
}

/**
 * Stores new and changed records. A new one is never an upsert, which could overwrite another student's.
 * @param {Database} trx
 * @param {{ added: StoredRecord[], changed: StoredRecord[] }} records
 */
export async function saveRecords(trx, { added, changed }) {
  await insertRows(trx, "records", added.map(toRow));
  await updateRows(trx, "records", ["id"], changed.map(toRow));
  const links = await findLinksInIds(
    trx,
    added.map(({ copy }) => copy),
  );
  const linked = Array.from(links, ([id, earlierCorrectsId]) => ({ id, earlierCorrectsId }));
  await updateRows(trx, "records", ["id"], linked);
}

/**
 * Removes records, and remembers that they were deleted.
 * @param {Database} trx
 * @param {{ recordId: string, recordType: string, studentId: string, seq: number }[]} deletions
 */
export async function deleteRecords(trx, deletions) {
  if (deletions.length === 0) return;
  const ids = deletions.map(({ recordId }) => recordId);
  await trx("records")
    .where(among(trx, "id", ids))
    .delete();
  await insertRows(trx, "deletions", deletions);
}

/**
 * Which of some ids were deleted, and whose they were.
 * @param {Database} db
 * @param {Iterable<string>} ids
 * @returns {Promise<{ recordId: string, studentId: string }[]>}
 */
export function findDeletions(db, ids) {
  return db("deletions")
    .where(among(db, "recordId", ids))
    .select("recordId", "studentId");
}

/**
 * A student's deletions after a point in the log, in that order.
 * @param {Database} db
 * @param {string} studentId
 * @param {number} afterSeq
 * @param {number} limit
 * @returns {Promise<{ seq: number, recordType: string, recordId: string }[]>}
 */
export function listDeletionsSince(db, studentId, afterSeq, limit) {
  return db("deletions")
    .where({ studentId })
    .where("seq", ">", afterSeq)
    .orderBy("seq")
    .limit(limit)
    .select("seq", "recordType", "recordId");
}
