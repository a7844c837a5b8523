import { allows, contentOf, nextStatus, RuleError, STATUSES, withEditOn } from "@practicum-logbook/domain";
import { assertAcceptable } from "../program/assignments.js";
import { accepted, conflict, refused } from "../records/results.js";
import { scoreIn } from "../signOff/decision.js";

/** @typedef {import("./loadPush.js").Push} Push */

// The same words whether the id is another student's or another kind of record's.
const idTaken = () => new RuleError("not_found", "That record is not in your logbook.");

/**
 * The stored record that a change is about, if there is one.
 * @param {Push} push
 * @param {object} change
 * @returns {import("../../db/records/records.queries.js").StoredRecord | undefined}
 * @throws {RuleError} if the id is not the student's to use
 */
export function ownRecord({ student, records, deletedBy }, { recordType, record: { id } }) {
  const record = records.get(id);
  const ownerId = record?.copy.studentId ?? deletedBy.get(id) ?? student.id;
  if (ownerId !== student.id || (record && record.recordType !== recordType)) throw idTaken();
  return record;
}

function locked(copy, message) {
  return refused(
    { code: "locked", message: `This is ${STATUSES[copy.status].toLowerCase()}. ${message}` },
    copy,
  );
}

/**
 * A record before its first change.
 * @param {Push["student"]} student
 * @param {"entry" | "shift"} recordType
 * @param {string} id
 * @returns {import("../../db/records/records.queries.js").StoredRecord}
 */
export function blankRecord({ id: studentId, programId }, recordType, id) {
  const copy = { id, studentId, revision: 0, signOffs: [], history: [] };
  return { recordType, programId, submittedAt: null, scoredBy: null, copy };
}

/**
 * Takes a student's draft or submission.
 * @param {Push} push
 * @param {object} change
 * @param {number} base the revision that it was made on
 * @returns {object} its result
 * @throws {RuleError} if it is refused
 */
export function writeRecord(push, change, base) {
  const { student, changes, records } = push;
  const { recordType, record: content } = change;
  const stored = ownRecord(push, change);
  if (push.deletedBy.has(content.id)) return conflict(null);
  if (stored && stored.copy.revision !== base) return conflict(stored.copy);

  const step = content.status === "submitted" ? "submit" : "edit";
  if (stored && !allows(stored.copy.status, step)) return locked(stored.copy, "It can't be changed.");
  assertAcceptable(push.assignments, recordType, content, changes.log.now);
  if (recordType === "shift" && step === "submit") push.calendar.claim(content);

  const record = stored ?? blankRecord(student, recordType, content.id);
  // An instructor's score was for the words that the student is replacing.
  record.scoredBy = null;
  const fields = contentOf(recordType, content);
  fields.status = content.status;
  if (recordType === "entry") fields.score = null;
  // Two phones that add the same skill to a patient create the same entry, so that is an edit too.
  if (stored || content.contactId)
    fields.editedOn = withEditOn(record.copy, student.deviceId, changes.log.serverAt);
  changes.revise(record, fields, {
    action: stored || step === "submit" ? step : "create",
    actorName: student.name,
    changeId: change.id,
    at: change.at,
  });
  records.set(content.id, record);
  return accepted(record.copy.revision);
}

/**
 * Turns a student's submission back into a draft.
 * @param {Push} push
 * @param {object} change
 * @param {number} base the revision that the student saw
 * @returns {object} its result
 * @throws {RuleError} if it is refused
 */
export function withdrawRecord(push, change, base) {
  const record = ownRecord(push, change);
  if (push.deletedBy.has(change.record.id)) return conflict(null);
  if (!record) throw idTaken();
  const { copy } = record;
  if (base !== copy.revision) return conflict(copy);
  if (!allows(copy.status, "takeBack")) return locked(copy, "Only a submission can be taken back.");

  record.scoredBy = null;
  const status = nextStatus(copy.status, "takeBack");
  push.changes.revise(
    record,
    { status, ...scoreIn(record, status) },
    { action: "withdraw", actorName: push.student.name, changeId: change.id, at: change.at },
  );
  push.calendar.release(copy.id);
  return accepted(record.copy.revision);
}

/**
 * Deletes a student's draft.
 * @param {Push} push
 * @param {object} change
 * @param {number | undefined} base the revision that the student saw, if they said
 * @returns {object} its result
 * @throws {RuleError} if it is refused
 */
export function deleteRecord(push, change, base) {
  const record = ownRecord(push, change);
  if (!record) return accepted(null);
  const { copy } = record;
  if (base !== undefined && base !== copy.revision) return conflict(copy);
  if (!allows(copy.status, "delete")) return locked(copy, "Only a draft can be deleted.");

  push.changes.remove(record, { action: "delete", changeId: change.id, at: change.at });
  push.records.delete(copy.id);
  push.deletedBy.set(copy.id, push.student.id);
  return accepted(copy.revision);
}
