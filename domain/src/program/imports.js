import { MB } from "../limits.js";

/** The most that one import takes. */
export const IMPORT_LIMITS = { bytes: 2 * MB, unpackedBytes: 24 * MB, rows: 10_000, requirements: 500 };

/**
 * @typedef {object} Sheet
 * @property {string[]} needs the columns that a file should have
 * @property {string[]} [mayLack] those of them that the import can do without
 * @property {object} defaults for optional columns, and any other whose cells may be empty
 * @property {boolean} [mayBeEmpty] a file with no rows retires everything
 */

/**
 * The spreadsheets that set up a program, in the order that they depend on each other.
 * @type {Record<string, Sheet>}
 */
export const IMPORT_SHEETS = {
  skills: {
    needs: ["code", "title", "category", "requiredCount"],
    mayLack: ["code", "category", "requiredCount"],
    defaults: { elective: false, simulated: "no" },
  },
  lists: { needs: ["list", "code", "label", "on", "pick"], defaults: { ageBand: null }, mayBeEmpty: true },
  forms: {
    needs: ["form", "title", "on", "question", "label", "kind"],
    defaults: { options: [], required: false, alertBelow: null, skills: [], categories: [] },
    mayBeEmpty: true,
  },
  requirements: {
    needs: ["code", "title", "counts", "minimum"],
    defaults: {
      group: null,
      ...{ skills: [], categories: [], ageBands: [], siteTypes: [], forms: [], tags: [], roles: [] },
      ...{ answer: null, simulated: null, maxSimulated: null },
    },
    mayBeEmpty: true,
  },
  staff: { needs: ["name", "email", "role"], defaults: { lastName: null } },
  students: {
    needs: ["name", "email", "cohort"],
    mayLack: ["cohort"],
    defaults: { cohort: null, lastName: null },
  },
  placements: {
    needs: ["studentEmail", "siteName", "siteType", "startDate", "endDate", "preceptorEmails"],
    mayLack: ["preceptorEmails"],
    defaults: { preceptorEmails: [], tags: [], simulated: false },
  },
  credits: { needs: ["studentEmail", "code", "amount", "reason"], defaults: { reason: "" } },
};

/**
 * Every column of a sheet, those that it needs first.
 * @param {{ needs: string[], defaults?: object }} sheet
 * @returns {string[]}
 */
export const columnsOf = ({ needs, defaults = {} }) => [...new Set([...needs, ...Object.keys(defaults)])];

/** How to read a date such as 03/04/2027. */
export const DATE_ORDERS = {
  dmy: "Day first (31/03/2027)",
  mdy: "Month first (03/31/2027)",
  ymd: "Year first (27-03-31)",
};

export const IMPORT_TOO_BIG_MESSAGE = `An import takes at most ${IMPORT_LIMITS.bytes / MB} MB. Remove the columns that it doesn't need, or split the file.`;
