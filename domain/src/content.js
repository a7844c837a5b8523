/** What the student writes and the preceptor signs, in the order that the content hash takes it. */
export const CONTENT_FIELDS = {
  entry: [
    "placementId",
    "type",
    "skillId",
    "occurredAt",
    "role",
    "patientAgeBand",
    "patientSex",
    "narrative",
    "photoIds",
  ],
  shift: ["placementId", "start", "end", "absenceReason"],
};

/** @typedef {"entry" | "shift"} RecordType */

/**
 * Which of the two a record is, told by its content.
 * @param {object} record
 * @returns {RecordType}
 */
export function recordTypeOf(record) {
  return "start" in record ? "shift" : "entry";
}

/**
 * A record's id and content, without its status or anything that the server adds.
 * @param {RecordType} recordType
 * @param {object} record
 * @returns {object}
 */
export function contentOf(recordType, record) {
  const content = { id: record.id };
  for (const field of CONTENT_FIELDS[recordType]) content[field] = record[field];
  return content;
}

/**
 * The content fields in which two copies of a record differ.
 * @param {RecordType} recordType
 * @param {object} one
 * @param {object} other
 * @returns {string[]}
 */
export function differingFields(recordType, one, other) {
  return CONTENT_FIELDS[recordType].filter(
    (field) => JSON.stringify(one[field]) !== JSON.stringify(other[field]),
  );
}

/**
 * Tells whether two copies of a record say the same thing.
 * @param {RecordType} recordType
 * @param {object} one
 * @param {object} other
 * @returns {boolean}
 */
export function sameContent(recordType, one, other) {
  return differingFields(recordType, one, other).length === 0;
}

/**
 * The entry or shift that a sign-off or a message is about.
 * @param {{ entryId?: string | null, shiftId?: string | null }} link
 * @returns {{ recordType: RecordType, recordId: string } | null}
 */
export function subjectOf({ entryId, shiftId }) {
  if (entryId) return { recordType: "entry", recordId: entryId };
  return shiftId ? { recordType: "shift", recordId: shiftId } : null;
}

/**
 * The fields that tie a sign-off or a message to an entry or shift.
 * @param {RecordType} recordType
 * @param {string} recordId
 * @returns {{ entryId: string | null, shiftId: string | null }}
 */
export function linkTo(recordType, recordId) {
  return { entryId: null, shiftId: null, [`${recordType}Id`]: recordId };
}
