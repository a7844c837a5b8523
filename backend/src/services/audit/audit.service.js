import { setImmediate as yieldToRequests } from "node:timers/promises";
import { listStudentsById } from "../../db/auth/accounts.queries.js";
import { findHead, listEvents } from "../../db/audit/log.queries.js";
import { agreesWithCopy, listRecordsSince, pageRecordRows } from "../../db/records/records.queries.js";
import { sha256Hex } from "../../utils/crypto.js";
import { hashEvent, sealHead } from "./trail.service.js";
import { notFound } from "../../utils/refusal.js";

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {{ seq: number, problem: "altered" | "removed" | "truncated" | "mismatched" }} Break */

const EVENTS_PER_READ = 200;
const RECORDS_PER_READ = 200;
const STUDENTS_PER_PAGE = 50;

// Reads only as far as the head, so events that are added meanwhile don't matter.
// It leaves the latest event of each record that should exist in `latest`.
async function walk({ db, secrets }, head, latest) {
  let last = { seq: 0, hash: "" };
  while (last.seq < head.logSeq) {
    const events = await listEvents(db, head.id, last.seq, Math.min(EVENTS_PER_READ, head.logSeq - last.seq));
    if (events.length === 0) return { seq: last.seq + 1, problem: "truncated" };
    for (const event of events) {
      if (event.seq !== last.seq + 1) return { seq: last.seq + 1, problem: "removed" };
      if (event.hash !== hashEvent(secrets, last.hash, event)) return { seq: event.seq, problem: "altered" };
      const { action, recordId, seq, recordType, copyHash, foundHash } = event;
      const leftHash = latest.get(recordId)?.copyHash ?? "";
      if (foundHash !== null && foundHash !== leftHash) return { seq, problem: "mismatched" };
      if (action === "delete") latest.delete(recordId);
      else if (copyHash) latest.set(recordId, { seq, recordType, copyHash });
      last = event;
    }
    await yieldToRequests();
  }
  return last.hash === head.logHash ? null : { seq: last.seq, problem: "altered" };
}

// An empty log has no seal, and an old seal can be put back. Either way, later records give it away.
async function isCutShort({ db, secrets }, head) {
  if (head.logSeq > 0 && head.logSeal !== sealHead(secrets, head)) return true;
  const [later] = await listRecordsSince(db, head.id, head.logSeq, 1);
  return Boolean(later) && later.seq > (await findHead(db, head.id)).logSeq;
}

const matches = (row, event) =>
  row.recordType === event.recordType && sha256Hex(row.copy) === event.copyHash && agreesWithCopy(row);

// Finds a record that was edited, removed or added behind the log's back.
async function findMismatch({ db }, head, latest) {
  const suspects = new Map(latest);
  let rows = [];
  do {
    rows = await pageRecordRows(db, head.id, { after: rows.at(-1), limit: RECORDS_PER_READ });
    for (const row of rows) {
      const event = latest.get(row.id);
      if (!event) suspects.set(row.id, row);
      else if (matches(row, event)) suspects.delete(row.id);
    }
    await yieldToRequests();
  } while (rows.length === RECORDS_PER_READ);

  // Records that changed during the check are left for the next one.
  const added = (await findHead(db, head.id)).logSeq - head.logSeq;
  for (const { recordId } of await listEvents(db, head.id, head.logSeq, added)) suspects.delete(recordId);
  const [first] = suspects.values();
  return first ? { seq: first.seq, problem: "mismatched" } : null;
}

async function checkLog(context, studentId) {
  const head = await findHead(context.db, studentId);
  const cut = (await isCutShort(context, head)) ? { seq: head.logSeq + 1, problem: "truncated" } : null;
  const latest = new Map();
  const fault = (await walk(context, head, latest)) ?? cut ?? (await findMismatch(context, head, latest));
  return { events: head.logSeq, fault };
}

/**
 * Checks some students' hash chains, and their records against them. It reports the first break for each.
 * @param {Context} context
 * @param {{ id: string, name: string }[]} students
 * @returns {Promise<{ students: number, events: number, broken: Break[] }>}
 */
export async function checkStudents(context, students) {
  const report = { students: students.length, events: 0, broken: [] };
  for (const { id, name } of students) {
    const { events, fault } = await checkLog(context, id);
    report.events += events;
    if (fault) report.broken.push({ studentId: id, studentName: name, ...fault });
  }
  return report;
}

/**
 * Checks a page of a program's students.
 * @param {Context} context
 * @param {import("../auth/session.service.js").User} staff
 * @param {{ studentId?: string, after?: string }} page
 * @returns {Promise<{ students: number, events: number, broken: Break[], next: string | null }>}
 */
export async function checkAuditTrail(context, { programId }, page) {
  const students = await listStudentsById(context.db, programId, { ...page, limit: STUDENTS_PER_PAGE });
  if (page.studentId && students.length === 0) throw notFound("student");
  const next = students.length === STUDENTS_PER_PAGE ? students.at(-1).id : null;
  return { ...(await checkStudents(context, students)), next };
}
