import { MB } from "./limits.js";

/** The most that one import takes. */
export const IMPORT_LIMITS = { bytes: 2 * MB, rows: 10_000 };

/** The spreadsheets that set up a program, in the order that a new program needs them. */
export const IMPORT_COLUMNS = {
  skills: ["code", "title", "category", "requiredCount"],
  staff: ["name", "email", "role"],
  students: ["name", "email", "cohort"],
  placements: ["studentEmail", "siteName", "siteType", "startDate", "endDate", "preceptorEmails"],
};

/** How to read a date such as 03/04/2027. */
export const DATE_ORDERS = { dmy: "Day first (31/03/2027)", mdy: "Month first (03/31/2027)" };

export const IMPORT_TOO_BIG_MESSAGE = `An import takes at most ${IMPORT_LIMITS.bytes / MB} MB. Remove the columns that it doesn't need, or split the file.`;
