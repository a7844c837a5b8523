import { formatOf, RuleError } from "@practicum-logbook/domain";
import { assertMayChange } from "./changeLimit.js";
import { openChangeSet } from "../records/changeSet.js";
import { redactLateArrivals } from "../records/lateArrivals.js";
import { eraseTraces } from "../records/traces.js";
import { noteSync } from "./lastSync.js";
import { locateMark, markOf } from "../audit/trail.service.js";
import { appTooOld } from "../../utils/refusal.js";
import { accepted, pinFailed, refused } from "../records/results.js";
import { bringsRemark } from "./items.js";
import { deleteRecord, withdrawRecord, writeRecord } from "./recordChanges.js";
import { sealedCopy } from "./restores/seals.js";
import { loadPush } from "./loadPush.js";

// A push loads all that its items touch, takes them one by one in memory, and stores the outcome together.

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../auth/session.service.js").User} User */

const RECORD_STEPS = { delete: deleteRecord, withdraw: withdrawRecord };
const WAITING = { code: "waiting", message: "This waits for an earlier change to the same record." };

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
 * Takes a push's items within a transaction.
 * @param {Context} context
 * @param {import("../../db/database.js").Database} trx
 * @param {User} student
 * @param {import("./items.js").PushItem[]} items
 * @param {{ head?: string, since?: string, format: number, actor?: object }} caller its latest `head`, cursor
 *   and format; or the `actor` for the trail, if no phone is pushing
 * @returns {Promise<{ reply: object, lockedIds?: string[], deleted?: object[] }>} with the signers whose PINs it
 *   locked, and the entries that it deleted
 */
export async function takePush(context, trx, student, items, { head: knownHead, since, format, actor }) {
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
  if (wasCut) await eraseTraces({ ...context, db: trx });
  return {
    reply: { results, ...marks },
    lockedIds: await push.signOffs?.save(),
    deleted: changes.deletedEntries(),
  };
}
