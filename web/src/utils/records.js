import { entryTitle, shiftTitle } from "@practicum-logbook/domain";

/**
 * Which of the two a server copy is.
 * @param {object} record
 * @returns {"entry" | "shift"}
 */
export const recordTypeOf = (record) => ("start" in record ? "shift" : "entry");

/**
 * What a record is called in a list.
 * @param {object} record a server copy, with its `skillTitle`
 * @returns {string}
 */
export const recordTitle = (record) =>
  recordTypeOf(record) === "shift" ? shiftTitle(record) : entryTitle(record, record.skillTitle);
