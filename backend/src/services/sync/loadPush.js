import { findEventsByChange, listRequestNews } from "../../db/audit/log.queries.js";
import { findDeletions, findRecords } from "../../db/records/records.queries.js";
import { loadAssignments } from "../program/assignments.js";
import { openDeviceSignOffs } from "../signOff/deviceSignOffs.js";
import { openPushedRequests } from "../signOff/byMail/pushedRequests.js";
import { bringsRemark } from "./items.js";
import { openReadMarks } from "./readMarks.js";
import { openShiftCalendar } from "../records/shiftCalendar.js";
import { openDoubleCounts } from "../records/doubleCounts.js";
import { openHandBacks } from "./restores/handBacks.js";
import { openRemarks } from "./restores/remarks.js";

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

/**
 * Loads all that a push's items touch.
 * @param {Context} context
 * @param {import("../../db/database.js").Database} trx
 * @param {User} student
 * @param {Push["changes"]} changes
 * @param {import("./items.js").PushItem[]} allItems
 * @param {number} format the caller's
 * @returns {Promise<Push>}
 */
export async function loadPush(context, trx, student, changes, allItems, format) {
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
