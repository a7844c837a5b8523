import { TZDate } from "@date-fns/tz";
import {
  answerFacts,
  fieldCell,
  LATER_FIELDS,
  namesOf,
  shiftHours,
  shownSignedAt,
  SITE_TYPES,
  STATUSES,
  writtenDate,
  writtenTime,
} from "@practicum-logbook/domain";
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
 * @property {(stamp: string) => string} wallClock
 * @property {Map<string, object>} skills by id
 * @property {Map<string, object>} placements by id
 * @property {Omit<import("../../db/records/studentRecords.queries.js").Selection, "recordType">} selection
 */

// A small page is dropped before the garbage collector would move it to the part of the heap that it seldom frees.
const RECORDS_PER_PAGE = 250;
const EVENTS_PER_PAGE = 1000;
// Stamps are compared as text, which holds only while the year has four digits.
const LAST_MOMENT = Date.parse("9999-12-31T23:59:59.999Z");
const CHANNELS = { device: "Student's phone", online: "Online" };

const asWritten = (stamp) => `${writtenDate(stamp)} ${writtenTime(stamp)}`;

/** Each page is a query of its own, so that a slow download holds no connection or snapshot. */
async function* pagesOf(limit, readPage) {
  let rows = [];
  do {
    rows = await readPage({ after: rows.at(-1), limit });
    yield rows;
  } while (rows.length === limit);
}

async function* recordRows({ db, selection, labels, placements, skills, wallClock }, recordType) {
  function rowOf({ copy }) {
    const record = JSON.parse(copy);
    record.recordType = recordType;
    Object.assign(record, namesOf(record, labels));
    const signOff = record.signOffs.find(
      ({ id, disownedAt }) => id === record.history.at(-1).signOffId && !disownedAt,
    );
    const signedAt = signOff && asWritten(wallClock(shownSignedAt(signOff, record)));
    return {
      record,
      signOff,
      signedAt,
      placement: placements.get(record.placementId),
      skill: skills.get(record.skillId),
    };
  }
  const readPage = (page) => pageStudentRecords(db, { ...selection, recordType }, page);
  for await (const rows of pagesOf(RECORDS_PER_PAGE, readPage)) yield rows.map(rowOf);
}

const fieldOf = (name) => (row) => fieldCell(row.record, name);

const recordCells = (recordType) => ({
  site: ({ placement }) => placement?.siteName,
  siteType: ({ placement }) => SITE_TYPES[placement?.siteType],
  status: ({ record }) => STATUSES[record.status],
  signedBy: ({ signOff }) => signOff?.preceptorName,
  channel: ({ signOff }) => CHANNELS[signOff?.channel],
  comment: ({ signOff }) => signOff?.comment,
  recordId: ({ record }) => record.id,
  answers: ({ signOff, record }) =>
    signOff?.answers &&
    answerFacts(signOff, record.questions)
      .map(({ label, words }) => `${label}: ${words}`)
      .join("; "),
  ...Object.fromEntries(LATER_FIELDS[recordType].map((name) => [name, fieldOf(name)])),
});

/**
 * For the reports of records, how a column is worked out from a row. Any other column is the row's own field.
 * @type {Record<string, Record<string, (row: object) => unknown>>}
 */
export const CELLS_OF = {
  entries: {
    ...recordCells("entry"),
    date: ({ record }) => writtenDate(record.occurredAt),
    time: ({ record }) => writtenTime(record.occurredAt),
    type: fieldOf("type"),
    skillCode: ({ skill }) => skill?.code,
    skill: ({ skill }) => skill?.title,
    role: fieldOf("role"),
    patientAge: fieldOf("patientAgeBand"),
    patientSex: fieldOf("patientSex"),
    narrative: ({ record }) => record.narrative,
    photos: ({ record }) => record.photoIds.length,
    score: ({ record }) => record.score,
  },
  attendance: {
    ...recordCells("shift"),
    date: ({ record }) => writtenDate(record.start),
    start: ({ record }) => asWritten(record.start),
    end: ({ record }) => asWritten(record.end),
    hours: ({ record }) => shiftHours(record),
    absenceReason: ({ record }) => record.absenceReason,
  },
};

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
  return pagesOf(EVENTS_PER_PAGE, (page) => pageStudentEvents(db, studentId, { ...span, ...page }));
}

/**
 * For each report, one student's rows, a page at a time.
 * @type {Record<string, (source: Source) => AsyncIterable<object[]>>}
 */
export const ROWS_OF = {
  entries: (source) => recordRows(source, "entry"),
  attendance: (source) => recordRows(source, "shift"),
  progress: progressRows,
  requirements: requirementRows,
  evaluations: evaluationRows,
  audit: auditRows,
};
