import { isPostgres } from "../database.js";

/** @typedef {import("../database.js").Database} Database */
/** @typedef {{ table: string, lane: string }} Queue */

export const URGENT_MAIL = { table: "mailOutbox", lane: "urgent" };
export const ORDINARY_MAIL = { table: "mailOutbox", lane: "ordinary" };
export const BULK_MAIL = { table: "mailOutbox", lane: "bulk" };
export const UNSENT_PUSHES = { table: "pushOutbox", lane: "send" };
export const AWAITED_RECEIPTS = { table: "pushOutbox", lane: "receipt" };

// Longer than any send can take, so that only a process that died loses its claim.
const LEASE = 5 * 60_000;

/**
 * Takes a queue's oldest due rows for this process alone, in one statement, and counts the attempt.
 * @param {Database} db
 * @param {Queue} queue
 * @param {number} now
 * @param {number} limit
 * @returns {Promise<object[]>}
 */
export async function claimDue(db, { table, lane }, now, limit) {
  const due = db(table)
    .select("id")
    .where({ lane })
    .where("dueAt", "<=", now)
    .where("expiresAt", ">", now)
    .orderBy(["dueAt", "id"])
    .limit(limit);
  // As an array, PostgreSQL runs the locking query once, whatever plan it picks.
  const isDue = isPostgres(db)
    ? db.raw("id = any(array(?))", [due.forUpdate().skipLocked()])
    : db.raw("id in ?", [due]);
  const claim = { dueAt: now + LEASE, attempts: db.raw("attempts + 1") };
  const rows = await db(table).where(isDue).update(claim).returning("*");
  return rows.sort((one, other) => one.id - other.id);
}

/**
 * Puts a claimed row back, for another try.
 * @param {Database} db
 * @param {Queue} queue
 * @param {{ id: number }} row
 * @param {number} dueAt
 */
export async function postponeRow(db, { table }, { id }, dueAt) {
  await db(table).where({ id }).update({ dueAt });
}

/**
 * Removes rows that need nothing more.
 * @param {Database} db
 * @param {Queue} queue
 * @param {{ id: number }[]} rows
 */
export async function removeRows(db, { table }, rows) {
  const ids = rows.map(({ id }) => id);
  if (ids.length > 0) await db(table).whereIn("id", ids).delete();
}

const expired = (db, { table, lane }, now) => db(table).where({ lane }).where("expiresAt", "<=", now);

/**
 * A queue's rows that are too old to be worth sending.
 * @param {Database} db
 * @param {Queue} queue
 * @param {number} now
 * @returns {Promise<object[]>}
 */
export function listExpired(db, queue, now) {
  return expired(db, queue, now);
}

/**
 * Removes a queue's rows that are too old to be worth sending.
 * @param {Database} db
 * @param {Queue} queue
 * @param {number} now
 * @returns {Promise<number>} how many
 */
export function removeExpired(db, queue, now) {
  return expired(db, queue, now).delete();
}
