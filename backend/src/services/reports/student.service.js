import { listRejections } from "../../db/signOff/signOffs.queries.js";
import { pageStudentEvents, pageStudentRecords } from "../../db/records/studentRecords.queries.js";
import { findStudent } from "../program/people.service.js";
import { restOfPatients } from "../records/patients.js";
import { feedbackByRecord, withNames } from "../records/review.service.js";
import { readSignOffPage } from "../signOff/signOffPages.js";
import { openEvaluations } from "./evaluations.js";

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../auth/session.service.js").User} User */

const PAGE_SIZE = 50;
// One more than a page tells whether there is another.
const NEWEST_PAGE = { limit: PAGE_SIZE + 1, newestFirst: true };

const nextAfter = (rows, cursorOf) => (rows.length > PAGE_SIZE ? cursorOf(rows[PAGE_SIZE - 1]) : null);

/**
 * A page of a student's entries or shifts, latest first: server copies, with names and feedback.
 * @param {Context} context
 * @param {User} user
 * @param {import("../../db/records/studentRecords.queries.js").Selection} selection
 * @param {{ startMs: number, id: string }} [after]
 * @returns {Promise<{ records: object[], restOfPatients: object[], next: string | null }>}
 */
export async function readStudentRecords({ db }, user, selection, after) {
  await findStudent(db, user, selection.studentId);
  const rows = await pageStudentRecords(db, selection, { ...NEWEST_PAGE, after });
  const { recordType } = selection;
  const page = rows.slice(0, PAGE_SIZE).map(({ copy }) => ({ recordType, copy: JSON.parse(copy) }));
  const rest = await restOfPatients(
    db,
    user,
    page.map(({ copy }) => copy),
  );
  const named = await withNames(db, [...page, ...rest]);
  const feedback = await feedbackByRecord(db, named);
  const records = named.map((record) => ({ ...record, feedback: feedback.get(record.id) ?? [] }));
  return {
    records: records.slice(0, page.length),
    restOfPatients: records.slice(page.length),
    next: nextAfter(rows, ({ startMs, id }) => `${startMs}.${id}`),
  };
}

/**
 * A page of a student's rejections, and of the sign-offs that did not count, whatever became of their records.
 * @param {Context} context
 * @param {User} user
 * @param {string} studentId
 * @param {[string, string]} [after]
 * @returns {ReturnType<typeof readSignOffPage>}
 */
export async function readStudentRejections({ db }, user, studentId, after) {
  await findStudent(db, user, studentId);
  return readSignOffPage(db, (page) => listRejections(db, studentId, page), { after, limit: PAGE_SIZE });
}

/**
 * A page of what signers have answered about a student, and of the approvals that lack required answers.
 * @param {Context} context
 * @param {User} user
 * @param {string} studentId
 * @param {[string, string]} [after]
 * @returns {ReturnType<typeof readSignOffPage>}
 */
export async function readStudentEvaluations({ db }, user, studentId, after) {
  const readPage = await openEvaluations(db, await findStudent(db, user, studentId));
  return readPage({ after, limit: PAGE_SIZE });
}

/**
 * A page of a student's audit trail, latest first.
 * @param {Context} context
 * @param {User} user
 * @param {string} studentId
 * @param {{ seq: number }} [after]
 * @returns {Promise<{ events: object[], next: string | null }>}
 */
export async function readStudentEvents({ db }, user, studentId, after) {
  await findStudent(db, user, studentId);
  const rows = await pageStudentEvents(db, studentId, { ...NEWEST_PAGE, after });
  const events = rows.slice(0, PAGE_SIZE).map(({ event }) => JSON.parse(event));
  return { events, next: nextAfter(rows, ({ seq }) => String(seq)) };
}
