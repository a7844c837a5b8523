import { mapValues } from "../utils/mapValues.js";
import { entryKind } from "./entry.kind.js";
import { shiftKind } from "./shift.kind.js";

/** @typedef {"entry" | "shift"} RecordType */

/**
 * @typedef {object} Field something that a student writes and a preceptor signs
 * @property {number} format the record format that brought it
 * @property {import("zod").ZodType} schema of a value that is set
 * @property {unknown} [unset] its value when nothing was said. A field without one is required.
 * @property {string} label
 * @property {(value: any, record: object, wording: Wording) => string} [words] the value as people read it, if not
 *   as it is
 * @property {(words: string, record: object) => string} [phrase] how it reads with no label beside it, if not
 *   "Label: words"
 * @property {"prose" | "photos"} [shape] set if it does not fit on a line
 * @property {Record<string, number>} [valueFormats] values that came with a later format than the field
 * @property {string[]} [types] the types of entry that have it, if not all
 * @property {boolean} [isLink] it names another of the student's records
 * @property {boolean} [isPreset] a new form fills it in for the student
 * @property {import("zod").ZodType} [received] what a client accepts from the server, if not any value of its type
 */

/** @typedef {{ day: (stamp: string) => string, when: (stamp: string) => string }} Wording */

/**
 * @typedef {object} Kind
 * @property {Record<string, Field>} fields in the order that they are shown
 * @property {Record<string, { fields: string[] } & Pick<Field, "label" | "words" | "phrase">>} together facts that
 *   say some fields in their place. Their `words` are given the first field's value, set or not.
 * @property {string[]} hashedFirst format 1's fields as the content hash takes them. It can never change.
 * @property {{ path: string[], error: string, holds: (record: object) => boolean }[]} rules between fields
 */

/**
 * Each kind of record, declared once. Schemas, hashes, blank forms and every display come from here.
 * @type {Record<RecordType, Kind>}
 */
export const KINDS = { entry: entryKind, shift: shiftKind };

/**
 * Makes something of each kind of record.
 * @template T
 * @param {(kind: Kind) => T} make
 * @returns {Record<RecordType, T>}
 */
export const forEachKind = (make) => mapValues(KINDS, make);
