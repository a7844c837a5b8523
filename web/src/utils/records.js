import { entryTitle, recordTypeOf, shiftTitle } from "@practicum-logbook/domain";

/**
 * What a record is called in a list.
 * @param {object} record a server copy, with its `skillTitle`
 * @returns {string}
 */
export const recordTitle = (record) =>
  recordTypeOf(record) === "shift" ? shiftTitle(record) : entryTitle(record, record.skillTitle);
