import { ANSWERS_FORMAT, answersOf } from "../signOff/answers.js";
import { isSet } from "../records/content.js";
import { forEachKind } from "../kinds/index.js";

/** The newest record format that this code knows. */
export const RECORD_FORMAT = 2;

/** The header in which each call and each reply names its sender's format. */
export const FORMAT_HEADER = "Logbook-Format";

const ACTION_FORMATS = { withdraw: 2, restore: 2 };
const MAIL_SIGN_OFF_FORMAT = 2;

/**
 * Reads a `Logbook-Format` header.
 * @param {string | undefined} header
 * @returns {number | null} 1 if there is none, and `null` if it is malformed
 */
export function readFormat(header = "1") {
  return /^[1-9]\d{0,5}$/.test(header) ? Number(header) : null;
}

const MAY_RAISE_FORMAT = forEachKind(({ fields }) =>
  Object.entries(fields).filter(([, { format, valueFormats }]) => format > 1 || valueFormats),
);

/**
 * The oldest format that can hold all that a record says. An entry's or shift's sign-offs don't raise it.
 * @param {string} recordType "entry", "shift", or another type of push item
 * @param {object} record
 * @returns {number}
 */
export function formatOf(recordType, record) {
  if (recordType === "signOff") return answersOf(record) ? ANSWERS_FORMAT : 1;
  if (recordType === "mailSignOff") return MAIL_SIGN_OFF_FORMAT;
  let newest = 1;
  for (const [name, field] of MAY_RAISE_FORMAT[recordType] ?? []) {
    const value = record[name];
    if (isSet(field, value)) newest = Math.max(newest, field.valueFormats?.[value] ?? field.format);
  }
  return newest;
}

/**
 * The oldest format in which a server takes a push item whole.
 * @param {{ recordType: string, action: string, record: object }} item
 * @returns {number}
 */
export function formatToTake({ recordType, action, record }) {
  return Math.max(ACTION_FORMATS[action] ?? 1, formatOf(recordType, record));
}
