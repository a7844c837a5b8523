import { findEventHash, insertEvents, lockHeads } from "../../db/audit/log.queries.js";
import { utcStamp } from "../../utils/time.js";

// Each student has one append-only log. It is the audit trail, the memory of which changes were taken,
// the order in which a phone pulls, and the way a restored database is noticed.

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../../db/database.js").Database} Database */
/**
 * @typedef {{ id?: string, deviceId?: string, remark?: string } | null} Actor `null` for the operator's
 *   commands. A `remark` is added to the detail of each of their events.
 */

/**
 * @typedef {object} NewEvent
 * @property {string} studentId
 * @property {string} action
 * @property {"entry" | "shift" | "message" | "file" | "reference"} recordType
 * @property {string} [recordId]
 * @property {string} [changeId]
 * @property {number} [revision]
 * @property {string} [contentHash]
 * @property {string} [copyHash] of the record as the event left it
 * @property {string} [foundHash] of the record as the event found it, or empty if it is new
 * @property {string} [detail] never a record's text
 * @property {string} [actorId] a preceptor who acted on the student's device
 * @property {string} [at] the device's time, if it isn't now
 */

const MARK = /^(\d{1,9})\.([0-9a-f]{64}|)$/;

/**
 * An event's hash. It is keyed, so that whoever can edit the database can't mend the chain afterwards.
 * @param {Context["secrets"]} secrets
 * @param {string} previousHash
 * @param {object} event
 * @returns {string}
 */
export function hashEvent(secrets, previousHash, event) {
  const { studentId, seq, changeId, action, recordType, recordId, revision, contentHash, detail } = event;
  const what = [studentId, seq, changeId, action, recordType, recordId, revision, contentHash, detail];
  const whoAndWhen = [event.actorId, event.deviceId, event.at, event.serverAt];
  if (event.foundHash !== null) what.push(event.foundHash);
  return secrets.keyedHash("event", previousHash, what, event.copyHash, whoAndWhen);
}

/**
 * Vouches for where a log ends, so that cutting off its last events shows.
 * @param {Context["secrets"]} secrets
 * @param {{ id: string, logSeq: number, logHash: string }} head
 * @returns {string}
 */
export const sealHead = (secrets, { id, logSeq, logHash }) => secrets.keyedHash("head", id, logSeq, logHash);

/**
 * Writes a place in a log as clients see it, in `head` and `cursor`.
 * @param {{ logSeq: number, logHash: string }} place
 * @returns {string}
 */
export const markOf = ({ logSeq, logHash }) => `${logSeq}.${logHash}`;

/**
 * Finds a client's mark in a student's log.
 * @param {Database} db
 * @param {import("../../db/audit/log.queries.js").Head} head
 * @param {string} [mark] empty for the start
 * @returns {Promise<number | null>} its event's number, or `null` if this log never held it
 */
export async function locateMark(db, head, mark) {
  if (!mark) return 0;
  if (mark === markOf(head)) return head.logSeq;
  const [, number, hash] = MARK.exec(mark) ?? [];
  if (!number) return null;
  const seq = Number(number);
  return hash === (seq === 0 ? "" : await findEventHash(db, head.id, seq)) ? seq : null;
}

/** @typedef {Awaited<ReturnType<typeof openLog>>} Log */

/**
 * Locks some students for the rest of a transaction, and opens their logs for an actor's events.
 * Nothing is stored until `save`. Open a student's log only once at a time.
 * @param {Context} context
 * @param {Database} trx
 * @param {Iterable<string>} studentIds
 * @param {Actor} actor
 */
export async function openLog({ clock, secrets }, trx, studentIds, actor) {
  const heads = new Map((await lockHeads(trx, studentIds)).map((head) => [head.id, head]));
  const now = clock.now();
  const serverAt = utcStamp(now);
  const events = [];
  const byChange = new Map();

  return {
    /** The one moment at which everything in this transaction happens. */
    now,
    serverAt,
    headOf: (studentId) => heads.get(studentId),
    /** The event that a change has made since the log was opened. */
    eventOfChange: (changeId) => byChange.get(changeId),

    /**
     * @param {NewEvent} fields
     * @returns {object} the event, with its number in `seq`
     */
    append(fields) {
      const head = heads.get(fields.studentId);
      const event = {
        studentId: head.id,
        seq: ++head.logSeq,
        changeId: fields.changeId ?? null,
        action: fields.action,
        recordType: fields.recordType,
        recordId: fields.recordId ?? null,
        revision: fields.revision ?? null,
        contentHash: fields.contentHash ?? null,
        copyHash: fields.copyHash ?? null,
        foundHash: fields.foundHash ?? null,
        detail: actor?.remark ? `${fields.detail ?? ""} (${actor.remark})`.trim() : (fields.detail ?? null),
        actorId: fields.actorId ?? actor?.id ?? null,
        deviceId: actor?.deviceId ?? null,
        at: fields.at ?? serverAt,
        serverAt,
      };
      event.hash = head.logHash = hashEvent(secrets, head.logHash, event);
      if (event.recordType === "reference") head.referenceSeq = event.seq;
      if (event.changeId) byChange.set(event.changeId, event);
      events.push(event);
      return event;
    },

    /** Has a student's phones fetch their reference data again, because of the event that was just appended. */
    resendReference(studentId) {
      const head = heads.get(studentId);
      head.referenceSeq = head.logSeq;
    },

    async save() {
      const moved = [...new Set(events.map(({ studentId }) => heads.get(studentId)))];
      for (const head of moved) head.logSeal = sealHead(secrets, head);
      await insertEvents(trx, events.splice(0), moved);
    },
  };
}

/**
 * Notes that students' reference data (profile, placements, preceptors, skills or PIN key) changed, so that
 * their next pull brings it. This locks them, so call it before changing other rows where you can.
 * @param {Context} context
 * @param {Database} trx
 * @param {string[]} studentIds
 * @param {Actor} actor
 * @param {string} detail what changed, for the audit trail
 */
export function logReferenceChange(context, trx, studentIds, actor, detail) {
  const changes = [...new Set(studentIds)].map((studentId) => ({ studentId, detail }));
  return logReferenceChanges(context, trx, changes, actor);
}

/**
 * Like `logReferenceChange`, where each student's change is their own.
 * @param {Context} context
 * @param {Database} trx
 * @param {{ studentId: string, detail: string }[]} changes
 * @param {Actor} actor
 */
export async function logReferenceChanges(context, trx, changes, actor) {
  const log = await openLog(context, trx, new Set(changes.map(({ studentId }) => studentId)), actor);
  for (const change of changes) log.append({ ...change, action: "edit", recordType: "reference" });
  await log.save();
}
