import { RuleError, signableHashes, subjectOf } from "@practicum-logbook/domain";
import { contentHashOf } from "../../utils/crypto.js";
import { notFound } from "../../utils/refusal.js";
import { conflict } from "../records/results.js";

// What a pushed sign-off is about, whether it comes with a PIN or an address.

/**
 * The record that a sign-off names. A deleted one's `copy` has only `id` and `studentId`.
 * @param {import("../sync/loadPush.js").Push} push
 * @param {object} signOff
 * @returns {{ recordType: string, copy: object, isDeleted?: boolean }}
 * @throws {RuleError} if it is not the student's
 */
export function ownRecord({ student, records, deletedBy }, signOff) {
  const { recordType, recordId } = subjectOf(signOff);
  if (deletedBy.get(recordId) === student.id) {
    return { recordType, copy: { id: recordId, studentId: student.id }, isDeleted: true };
  }
  const record = records.get(recordId);
  if (record?.copy.studentId !== student.id || record.recordType !== recordType) throw notFound(recordType);
  return record;
}

/** Tells whether a record no longer waits with the content that was signed, redactions apart. */
export const hasMovedOn = ({ recordType, copy }, { contentHash }) =>
  copy.status !== "submitted" || !signableHashes(copy, contentHashOf(recordType, copy)).includes(contentHash);

/** The result for a sign-off whose record has moved on. */
export const conflictWith = ({ copy, isDeleted }) => conflict(isDeleted ? null : copy);

/** The refusal of a sign-off that came before its signature. */
export const signatureMissing = () =>
  new RuleError("signature_missing", "The signature has not reached the server yet.");
