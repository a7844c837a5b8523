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
const PAGE_SIZE = 250;
// Stamps are compared as text, which holds only while the year has four digits.
const LAST_MOMENT = Date.parse("9999-12-31T23:59:59.999Z");
const CHANNELS = { device: "Student's phone", online: "Online" };

const asWritten = (stamp) => `${writtenDate(stamp)} ${writtenTime(stamp)}`;

/** Each page is a query of its own, so that a slow download holds no connection or snapshot. */
async function* pagesOf(readPage) {
  let rows = [];
  do {
    rows = await readPage({ after: rows.at(-1), limit: PAGE_SIZE });
    yield rows;
  } while (rows.length === PAGE_SIZE);
}

function recordCells(record, { placements, wallClock }) {
  const placement = placements.get(record.placementId);
  const signOff = record.signOffs.find(
    ({ id, disownedAt }) => id === record.history.at(-1).signOffId && !disownedAt,
  );
  return {
    site: placement?.siteName,
    siteType: SITE_TYPES[placement?.siteType],
    status: STATUSES[record.status],
    signedBy: signOff?.preceptorName,
    signedAt: signOff && asWritten(wallClock(shownSignedAt(signOff, record))),
    channel: CHANNELS[signOff?.channel],
    comment: signOff?.comment,
    recordId: record.id,
    answers:
      signOff?.answers &&
      answerFacts(signOff, record.questions)
        .map(({ label, words }) => `${label}: ${words}`)
        .join("; "),
  };
}

const entryCells = (entry, { skills }) => ({
  date: writtenDate(entry.occurredAt),
  time: writtenTime(entry.occurredAt),
  type: fieldCell(entry, "type"),
  skillCode: skills.get(entry.skillId)?.code,
  skill: skills.get(entry.skillId)?.title,
  role: fieldCell(entry, "role"),
  patientAge: fieldCell(entry, "patientAgeBand"),
  patientSex: fieldCell(entry, "patientSex"),
  narrative: entry.narrative,
  photos: entry.photoIds.length,
  score: entry.score,
});

const shiftCells = (shift) => ({
  date: writtenDate(shift.start),
  start: asWritten(shift.start),
  end: asWritten(shift.end),
  hours: shiftHours(shift),
  absenceReason: shift.absenceReason,
});

async function* recordRows(source, recordType, ownCells) {
  const selection = { ...source.selection, recordType };
  for await (const rows of pagesOf((page) => pageStudentRecords(source.db, selection, page))) {
    yield rows.map(({ copy }) => {
      const record = JSON.parse(copy);
      record.recordType = recordType;
      Object.assign(record, namesOf(record, source.labels));
      const cells = Object.assign(ownCells(record, source), recordCells(record, source));
      for (const name of LATER_FIELDS[recordType]) cells[name] = fieldCell(record, name);
      return cells;
    });
  }
}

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
  return pagesOf((page) => pageStudentEvents(db, studentId, { ...span, ...page }));
}

/**
 * For each report, one student's rows, a page at a time.
 * @type {Record<string, (source: Source) => AsyncIterable<object[]>>}
 */
export const ROWS_OF = {
  entries: (source) => recordRows(source, "entry", entryCells),
  attendance: (source) => recordRows(source, "shift", shiftCells),
  progress: progressRows,
  requirements: requirementRows,
  evaluations: evaluationRows,
  audit: auditRows,
};
