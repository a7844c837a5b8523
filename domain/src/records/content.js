import { forEachKind, KINDS } from "../kinds/index.js";

// Format 1's fields are always written out. A later field is stored and sent only when it is set, so
// whoever reads a record from the wire or from a server copy fills in the rest with `filledIn`.

/** @typedef {import("../kinds/index.js").RecordType} RecordType */

const FIELDS = forEachKind(({ fields }) => Object.entries(fields));

/** The names of all that the student writes and the preceptor signs. */
export const CONTENT_FIELDS = forEachKind(({ fields }) => Object.keys(fields));

/** Those of them that came after format 1. */
export const LATER_FIELDS = forEachKind(({ fields }) =>
  Object.keys(fields).filter((name) => fields[name].format > 1),
);

/**
 * Tells whether a value says anything. One that is left out, or `null`, does not.
 * @param {import("../kinds/index.js").Field} field
 * @param {unknown} value
 * @returns {boolean}
 */
export function isSet({ unset }, value) {
  if (value === undefined || value === null) return false;
  return Array.isArray(unset) ? value.length > 0 : value !== unset;
}

/**
 * A record's id and content as they are stored and sent, without its status or anything that the server adds.
 * An unset later field is `undefined`: it clears the field in a copy that this is spread over, and JSON leaves it out.
 * @param {RecordType} recordType
 * @param {object} record
 * @returns {object}
 */
export function contentOf(recordType, record) {
  const content = { id: record.id };
  for (const [name, field] of FIELDS[recordType]) {
    content[name] = field.format === 1 || isSet(field, record[name]) ? record[name] : undefined;
  }
  return content;
}

/**
 * The fields from after format 1 that are set in a record.
 * @param {RecordType} recordType
 * @param {object} record
 * @returns {[string, unknown][]} names and values
 */
export function laterFieldsOf(recordType, record) {
  const { fields } = KINDS[recordType];
  return LATER_FIELDS[recordType]
    .filter((name) => isSet(fields[name], record[name]))
    .map((name) => [name, record[name]]);
}

/**
 * A record with every field of its kind. Given only an id, it is a blank form.
 * @param {RecordType} recordType
 * @param {object} record
 * @returns {object}
 */
export function filledIn(recordType, record) {
  const filled = { ...record };
  for (const [name, { unset = null }] of FIELDS[recordType])
    filled[name] ??= Array.isArray(unset) ? [] : unset;
  return filled;
}

/**
 * The content fields in which two copies of a record differ.
 * @param {RecordType} recordType
 * @param {object} one
 * @param {object} other
 * @returns {string[]}
 */
export function differingFields(recordType, one, other) {
  const { fields } = KINDS[recordType];
  const said = (record, name) => JSON.stringify(record[name] ?? fields[name].unset);
  return CONTENT_FIELDS[recordType].filter((name) => said(one, name) !== said(other, name));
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
