import { subjectOf } from "@practicum-logbook/domain";
import { findCohortName, listAudience, listBroadcasts } from "../../db/messaging/broadcasts.queries.js";
import { writeTransaction } from "../../db/database.js";
import { findVisibleRecords } from "../../db/records/records.queries.js";
import { listRedactions } from "../../db/records/redactions.queries.js";
import { todayIn } from "../../utils/time.js";
import { findStudent } from "../program/people.service.js";
import { openLog } from "../audit/trail.service.js";
import { cutterAbout } from "../records/removedWords.js";
import { deliverMessages } from "./mailbox.service.js";
import { notFound, Refusal } from "../../utils/refusal.js";

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../auth/session.service.js").User} User */

const BROADCASTS_LISTED = 50;

async function addressFeedback(trx, user, about) {
  const [record] = await findVisibleRecords(trx, user, [about.recordId]);
  if (record?.recordType !== about.recordType) throw notFound(about.recordType);
  return { kind: "feedback", about, studentIds: [record.copy.studentId] };
}

// Its author may have read the entry before it was redacted.
async function feedbackText(context, trx, { about, studentIds }, { title, body }) {
  const record = { id: about.recordId, studentId: studentIds[0] };
  const { text } = cutterAbout(context, await listRedactions(trx, studentIds), record, [title, body]);
  return { title: text(title), body: text(body) };
}

async function addressStudents({ clock }, trx, user, { studentId, cohortId, siteType }) {
  const { role, programId, timeZone } = user;
  if (role === "preceptor") {
    throw new Refusal("forbidden", "forbidden", "A preceptor can send only feedback on an entry or a shift.");
  }
  if (studentId) return { kind: "feedback", studentIds: [(await findStudent(trx, user, studentId)).id] };
  const cohortName = cohortId ? await findCohortName(trx, programId, cohortId) : null;
  if (cohortName === undefined) throw notFound("cohort");
  const today = todayIn(timeZone, clock.now());
  const studentIds = await listAudience(trx, { programId, cohortId, siteType }, today);
  return { kind: "broadcast", studentIds, audience: { cohortName, siteType } };
}

/**
 * Sends feedback on an entry or shift to its student, a message to one student, or else a broadcast.
 * @param {Context} context
 * @param {User} user
 * @param {object} message `title` and `body`, with `entryId`, `shiftId` or `studentId`, or any of `cohortId` and `siteType`
 * @returns {Promise<{ id: string, recipients: number }>}
 */
export function sendMessage(context, user, { title, body, ...audience }) {
  return writeTransaction(context.db, async (trx) => {
    const about = subjectOf(audience);
    const address = await (about
      ? addressFeedback(trx, user, about)
      : addressStudents(context, trx, user, audience));
    const log = await openLog(context, trx, address.studentIds, user);
    const text = about ? await feedbackText(context, trx, address, { title, body }) : { title, body };
    const [{ id }] = await deliverMessages(context, trx, log, [{ ...address, author: user, ...text }]);
    await log.save();
    return { id, recipients: address.studentIds.length };
  });
}

/**
 * The latest broadcasts of the caller's program.
 * @param {Context} context
 * @param {User} user
 * @returns {Promise<{ messages: object[] }>}
 */
export async function readBroadcasts({ db }, { programId }) {
  return { messages: await listBroadcasts(db, programId, BROADCASTS_LISTED) };
}
