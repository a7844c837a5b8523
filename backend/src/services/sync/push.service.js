import { formatOf, RECORD_FORMAT, RuleError } from "@practicum-logbook/domain";
import { writeTransaction } from "../../db/database.js";
import { findEventsByChange, listRequestNews } from "../../db/audit/log.queries.js";
import { findDeletions, findRecords } from "../../db/records/records.queries.js";
import { loadAssignments } from "../program/assignments.js";
import { assertMayChange } from "./changeLimit.js";
import { openChangeSet } from "../records/changeSet.js";
import { redactLateArrivals } from "../records/lateArrivals.js";
import { eraseTraces } from "../records/traces.js";
import { newServerId } from "../../utils/crypto.js";
import { noteSync } from "./lastSync.js";
import { locateMark, markOf } from "../audit/trail.service.js";
import { announceLocks } from "../signOff/pin.service.js";
import { appTooOld, notFound } from "../../utils/refusal.js";
import { accepted, pinFailed, refused } from "../records/results.js";
import { utcStamp } from "../../utils/time.js";
import { openDeviceSignOffs } from "../signOff/deviceSignOffs.js";
import { openPushedRequests } from "../signOff/byMail/pushedRequests.js";
import { bringsRemark, readItem } from "./items.js";
import { openReadMarks } from "./readMarks.js";
import { deleteRecord, withdrawRecord, writeRecord } from "./recordChanges.js";
import { openShiftCalendar } from "../records/shiftCalendar.js";
import { openDoubleCounts } from "../records/doubleCounts.js";
import { openHandBacks } from "./restores/handBacks.js";
import { openRemarks } from "./restores/remarks.js";
import { sealedCopy } from "./restores/seals.js";

// A push loads all that its items touch, takes them one by one in memory, and stores the outcome together.

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../auth/session.service.js").User} User */

/**
 * @typedef {object} Push the state of one request
 * @property {User} student
 * @property {number} format the caller's
 * @property {import("../records/changeSet.js").ChangeSet} changes
 * @property {Map<string, object>} earlier events by change id
 * @property {Map<string, import("../../db/records/records.queries.js").StoredRecord>} records by id, anyone's
 * @property {Map<string, string>} deletedBy the student of each deleted id
 * @property {Map<string, number>} bases the revision that this request has left each record at
 * @property {Set<string>} requestNews each `recordId revision` that only says how a request by mail has fared
 * @property {Set<string>} blocked records whose later items must wait
 * @property {import("../program/assignments.js").Assignments} assignments
 * @property {Awaited<ReturnType<typeof openShiftCalendar>>} calendar
 * @property {Awaited<ReturnType<typeof openReadMarks>>} readMarks
 * @property {Awaited<ReturnType<typeof openDoubleCounts>>} [doubles]
 * @property {Awaited<ReturnType<typeof openHandBacks>>} [handBacks]
 * @property {Awaited<ReturnType<typeof openRemarks>>} [remarks]
 * @property {Awaited<ReturnType<typeof openDeviceSignOffs>>} [signOffs]
 * @property {Awaited<ReturnType<typeof openPushedRequests>>} [requests]
 */

const RECORD_STEPS = { delete: deleteRecord, withdraw: withdrawRecord };
const WAITING = { code: "waiting", message: "This waits for an earlier change to the same record." };

async function loadRequestNews(trx, student, items, records) {
  const revisedIds = new Set(
    items.filter(({ change }) => change?.action !== "sign").map(({ recordId }) => recordId),
  );
  const askedIds = records
    .filter(({ copy }) => "awaiting" in copy && revisedIds.has(copy.id))
    .map(({ copy }) => copy.id);
  const news = askedIds.length > 0 ? await listRequestNews(trx, student.id, askedIds) : [];
  return new Set(news.map(({ recordId, revision }) => `${recordId} ${revision}`));
}

async function loadPush(context, trx, student, changes, allItems, format) {
  const items = allItems.filter(({ change }) => !bringsRemark(change));
  const contentsOf = (recordType) =>
    items.filter(({ change }) => change?.recordType === recordType).map(({ change }) => change.record);
  const changeIds = items.map(({ id }) => id);
  const events = await findEventsByChange(trx, student.id, changeIds);
  const recordIds = new Set([...items, ...events].map(({ recordId }) => recordId).filter(Boolean));
  const records = await findRecords(trx, recordIds);
  const deletions = await findDeletions(trx, recordIds);
  const messageIds = contentsOf("message").map(({ id }) => id);
  const push = {
    student,
    format,
    changes,
    earlier: new Map(events.map((event) => [event.changeId, event])),
    records: new Map(records.map((record) => [record.copy.id, record])),
    deletedBy: new Map(deletions.map(({ recordId, studentId }) => [recordId, studentId])),
    bases: new Map(),
    requestNews: await loadRequestNews(trx, student, items, records),
    blocked: new Set(),
    assignments: await loadAssignments(trx, student.id, student.programId),
    calendar: await openShiftCalendar(trx, student.id, contentsOf("shift"), changes.log.now),
    readMarks: await openReadMarks(trx, changes.log, student.id, messageIds),
  };
  const signOffs = contentsOf("signOff");
  const handed = items
    .filter(({ change }) => change?.action === "restore")
    .map(({ change }) => change.record);
  if (signOffs.length + handed.length > 0) {
    const coming = [...contentsOf("entry"), ...contentsOf("shift")];
    push.doubles = await openDoubleCounts(
      trx,
      push.records,
      coming.map((copy) => ({ ...copy, studentId: student.id })),
    );
  }
  if (signOffs.length > 0) push.signOffs = await openDeviceSignOffs(context, trx, push, signOffs);
  if (handed.length > 0) push.handBacks = await openHandBacks(trx, push, handed);
  const mailSignOffs = contentsOf("mailSignOff");
  if (mailSignOffs.length > 0) push.requests = await openPushedRequests(context, trx, push, mailSignOffs);
  const remarks = allItems.map(({ change }) => change).filter(bringsRemark);
  if (remarks.length > 0) push.remarks = await openRemarks(context, trx, push, remarks);
  return push;
}

// Another student's record gets the answer that it always does, whatever its format.
function isNewerThanCaller({ student, records, format }, recordId) {
  const { recordType, copy } = records.get(recordId) ?? {};
  return copy?.studentId === student.id && formatOf(recordType, copy) > format;
}

// A change that was taken is answered as taken, even if the caller can no longer read its record.
function replay(push, { action, recordId, revision, detail, serverAt }) {
  const { records, bases } = push;
  const copy = isNewerThanCaller(push, recordId) ? undefined : (records.get(recordId)?.copy ?? null);
  if (action === "pin_failed") return pinFailed(detail, revision, copy);
  if (revision !== null) bases.set(recordId, revision);
  const updatedAt = copy?.revision === revision ? copy.updatedAt : serverAt;
  return {
    ...accepted(revision, ["sign", "request", "restore"].includes(action) ? copy : undefined),
    updatedAt,
  };
}

function apply(push, { change, fault, recordId }) {
  if (push.blocked.has(recordId)) return refused(WAITING);
  if (fault) return refused(fault);
  if (isNewerThanCaller(push, recordId)) return refused(appTooOld());
  if (bringsRemark(change)) return push.remarks.take(change);
  if (change.action === "restore") return push.handBacks.take(change);
  if (change.recordType === "message") return push.readMarks.take(change);
  if (change.recordType === "signOff") return push.signOffs.take(change);
  if (change.recordType === "mailSignOff") return push.requests.take(change);
  let base = push.bases.get(recordId) ?? change.revision;
  // That a guest was approved, or a link ran out, is nothing for the student to choose between.
  while (push.requestNews.has(`${recordId} ${base + 1}`)) base += 1;
  return (RECORD_STEPS[change.action] ?? writeRecord)(push, change, base);
}

async function take(push, item) {
  const event = push.earlier.get(item.id) ?? push.changes.log.eventOfChange(item.id);
  if (event) return replay(push, event);
  let outcome;
  try {
    outcome = await apply(push, item);
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    outcome = refused(error);
  }
  const { recordId } = item;
  if (recordId && outcome.result === "accepted" && outcome.revision)
    push.bases.set(recordId, outcome.revision);
  if (recordId && ["conflict", "refused"].includes(outcome.result)) push.blocked.add(recordId);
  if (outcome.result === "accepted")
    outcome.updatedAt = push.records.get(recordId)?.copy.updatedAt ?? push.changes.log.serverAt;
  return outcome;
}

function withSeal({ secrets }, { records }, result) {
  const { record } = result;
  if (record) result.record = sealedCopy(secrets, records.get(record.id).recordType, record);
  return result;
}

// A sign-off can send a message, a restore can make a draft, an edit clears an instructor's score, and a take-back
// ends a request by mail. The phone learns those by pulling.
function isForeseeable({ handBacks, remarks, signOffs, requests, records }) {
  if (handBacks || remarks || signOffs || requests) return false;
  return ![...records.values()].some(({ scoredBy, copy }) => scoredBy || copy.awaiting);
}

// A copy that is handed back after a restore may bring a redaction, or give way to one.
const hasRedaction = (holder) => holder?.record?.redactions;

/**
 * Takes a student's changes in order, in one transaction. A phone that had pulled everything gets a new
 * cursor too, so that it need not download what it has just sent.
 * @param {Context} context
 * @param {User} student
 * @param {unknown[]} rawItems
 * @param {{ head?: string, since?: string, format?: number, actor?: object }} [caller] its latest `head`, cursor
 *   and format; or the `actor` for the trail, if no phone is pushing
 * @returns {Promise<{ results: object[], head: string, cursor?: string } | { reset: true, head: string }>}
 */
export async function pushChanges(
  context,
  student,
  rawItems,
  { head: knownHead, since, format = RECORD_FORMAT, actor } = {},
) {
  const items = rawItems.map((item) =>
    readItem(item, { format, studentId: student.id, secrets: context.secrets }),
  );
  const {
    reply,
    lockedIds = [],
    wasCut,
  } = await writeTransaction(context.db, async (trx) => {
    const changes = await openChangeSet(context, trx, [student.id], actor ?? student);
    const head = changes.log.headOf(student.id);
    if ((await locateMark(trx, head, knownHead)) === null)
      return { reply: { reset: true, head: markOf(head) } };
    await assertMayChange(context, trx, head);

    const push = await loadPush(context, trx, student, changes, items, format);
    const skipsEcho = since === markOf(head) && isForeseeable(push);
    const results = [];
    for (const item of items)
      results.push(withSeal(context, push, { id: item.id, ...(await take(push, item)) }));
    await push.requests?.save();
    await changes.save();
    await push.readMarks.save();
    await push.remarks?.save();
    const afterCuts = await redactLateArrivals(context, trx, student, changes);
    if (!actor) await noteSync(trx, student, changes.log.now);
    const marks = {
      head: markOf(afterCuts ?? head),
      ...(skipsEcho && !afterCuts && { cursor: markOf(head), serverTime: changes.log.serverAt }),
    };
    const wasCut =
      Boolean(afterCuts) ||
      changes.hasCuts() ||
      [...items.map(({ change }) => change), ...results].some(hasRedaction);
    return { reply: { results, ...marks }, lockedIds: await push.signOffs?.save(), wasCut };
  });
  if (wasCut) await eraseTraces(context);
  if (lockedIds.length > 0) await announceLocks(context, lockedIds);
  return reply;
}

/**
 * Deletes one draft, as a push of that one item would.
 * @param {Context} context
 * @param {User} student
 * @param {{ recordType: string, id: string, changeId?: string, revision?: number, at?: string, head?: string,
 *   format: number }} request
 * @returns {Promise<object>} the item's result with `head`, or a reset
 */
export async function deleteDraft(context, student, { recordType, id, changeId, revision, at, ...caller }) {
  const change = { id: changeId ?? newServerId(), at: at ?? utcStamp(context.clock.now()) };
  const item = { ...change, recordType, action: "delete", revision, record: { id } };
  const { results, ...reply } = await pushChanges(context, student, [item], caller);
  if (results?.[0].error?.code === "not_found") throw notFound(recordType);
  return { ...results?.[0], ...reply };
}
