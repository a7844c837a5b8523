import { TZDate } from "@date-fns/tz";
import { pageStudentEvents, pageStudentRecords } from "../../db/records/studentRecords.queries.js";
import { evaluationRows } from "./evaluationRows.js";
import { progressRows, requirementRows } from "./standingRows.js";
import { utcStamp } from "../../utils/time.js";

/**
 * @typedef {object} Source one student's part of a report
 * @property {import("../../db/database.js").Database} db
 * @property {{ timeZone: string }} program
 * @property {import("../../db/program/people.queries.js").Person} student
 * @property {ReturnType<typeof import("./standings.js").openCounters>} count
 * @property {{ lists?: object[], forms?: object[] }} labels
 * @property {Map<string, object>} placements by id
 * @property {Omit<import("../../db/records/studentRecords.queries.js").Selection, "recordType">} selection
 */

// A small page is dropped before the garbage collector would move it to the part of the heap that it seldom frees.
const RECORDS_PER_PAGE = 250;
const EVENTS_PER_PAGE = 1000;
// Stamps are compared as text, which holds only while the year has four digits.
const LAST_MOMENT = Date.parse("9999-12-31T23:59:59.999Z");

/** Each page is a query of its own, so that a slow download holds no connection or snapshot. */
async function* pagesOf(column, limit, readPage) {
  let rows = [];
  do {
    rows = await readPage({ after: rows.at(-1), limit });
    yield rows.map((row) => row[column]);
  } while (rows.length === limit);
}

const recordRows = ({ db, selection }, recordType) =>
  pagesOf("copy", RECORDS_PER_PAGE, (page) => pageStudentRecords(db, { ...selection, recordType }, page));

/** The moment at which a date, or one some days later, begins in the program's zone. */
function dayStart(date, timeZone, daysLater = 0) {
  const [year, month, day] = date.split("-").map(Number);
  return utcStamp(Math.min(new TZDate(year, month - 1, day + daysLater, timeZone).getTime(), LAST_MOMENT));
}

function auditRows({ db, program, selection: { studentId, from, to } }) {
  const span = {
    since: from && dayStart(from, program.timeZone),
    before: to && dayStart(to, program.timeZone, 1),
  };
  return pagesOf("event", EVENTS_PER_PAGE, (page) => pageStudentEvents(db, studentId, { ...span, ...page }));
}

/**
 * For each report, one student's rows, a page at a time. Records and events are still JSON.
 * @type {Record<string, (source: Source) => AsyncIterable<object[] | string[]>>}
 */
export const ROWS_OF = {
  entries: (source) => recordRows(source, "entry"),
  attendance: (source) => recordRows(source, "shift"),
  progress: progressRows,
  requirements: requirementRows,
  evaluations: evaluationRows,
  audit: auditRows,
};
