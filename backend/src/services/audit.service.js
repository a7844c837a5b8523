import { setImmediate as yieldToRequests } from "node:timers/promises";
import { listStudentsById } from "../db/accounts.queries.js";
import { findHead, listEvents } from "../db/log.queries.js";
import { listRecordsSince } from "../db/records.queries.js";
import { hashEvent, sealHead } from "./log.service.js";
import { notFound } from "./refusal.js";

/** @typedef {import("../context.js").Context} Context */
/** @typedef {{ seq: number, problem: "altered" | "removed" | "truncated" }} Break */

const EVENTS_PER_READ = 2000;
const STUDENTS_PER_PAGE = 50;

// Reads only as far as the head, so events that are added meanwhile don't matter.
async function walk({ db, secrets }, head) {
  let last = { seq: 0, hash: "" };
  while (last.seq < head.logSeq) {
    const events = await listEvents(db, head.id, last.seq, Math.min(EVENTS_PER_READ, head.logSeq - last.seq));
    if (events.length === 0) return { seq: last.seq + 1, problem: "truncated" };
    for (const event of events) {
      if (event.seq !== last.seq + 1) return { seq: last.seq + 1, problem: "removed" };
      if (event.hash !== hashEvent(secrets, last.hash, event)) return { seq: event.seq, problem: "altered" };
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

async function checkLog(context, studentId) {
  const head = await findHead(context.db, studentId);
  const cut = (await isCutShort(context, head)) ? { seq: head.logSeq + 1, problem: "truncated" } : null;
  return { events: head.logSeq, fault: (await walk(context, head)) ?? cut };
}

/**
 * Checks the hash chains of a page of a program's students, and reports the first break in each.
 * @param {Context} context
 * @param {import("./session.service.js").User} staff
 * @param {{ studentId?: string, after?: string }} page
 * @returns {Promise<{ students: number, events: number, broken: Break[], next: string | null }>}
 */
export async function checkAuditTrail(context, { programId }, page) {
  const students = await listStudentsById(context.db, programId, { ...page, limit: STUDENTS_PER_PAGE });
  if (page.studentId && students.length === 0) throw notFound("student");
  const next = students.length === STUDENTS_PER_PAGE ? students.at(-1).id : null;
  const report = { students: students.length, events: 0, broken: [], next };
  for (const { id, name } of students) {
    const { events, fault } = await checkLog(context, id);
    report.events += events;
    if (fault) report.broken.push({ studentId: id, studentName: name, ...fault });
  }
  return report;
}
