import { filledIn, groupBy, namesOf, subjectOf } from "@practicum-logbook/domain";
import { writeTransaction } from "../../db/database.js";
import { listFeedback } from "../../db/messaging/messages.queries.js";
import { findVisibleRecords } from "../../db/records/records.queries.js";
import { findNamesFor, findWaitingChoices, listWaiting } from "../../db/records/review.queries.js";
import { openChangeSet } from "./changeSet.js";
import { newServerId } from "../../utils/crypto.js";
import { decide, scoreIn, signerRefusal } from "../signOff/decision.js";
import { notFound } from "../../utils/refusal.js";
import { restOfPatients } from "./patients.js";
import { accepted, conflict, refused } from "./results.js";
import { findLabels } from "../../db/program/curriculum.queries.js";
import { openCorrectedCopies } from "./correctedCopies.js";
import { openDoubleCounts } from "./doubleCounts.js";
import { findQuestions } from "../program/questions.js";
import { admitSigner } from "../signOff/byMail/requests.js";
import { rejectionsOfOriginals } from "../signOff/originals.js";
import { unconfirmedByRecord } from "../signOff/unconfirmed.js";

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../auth/session.service.js").User} User */
/** @typedef {import("../../db/records/records.queries.js").StoredRecord} StoredRecord */

const COPIES_SHOWN = 5;

/**
 * Server copies as the site shows them: with their `recordType`, every field, and their names.
 * @param {import("../../db/database.js").Database} db
 * @param {(StoredRecord & { signOffs?: object[] })[]} records of one program. `signOffs` are those whose questions
 *   to name, if not the copy's own.
 * @returns {Promise<object[]>}
 */
export async function withNames(db, records) {
  if (records.length === 0) return [];
  const copies = records.map(({ copy }) => copy);
  const { students, placements, skills } = await findNamesFor(db, copies);
  const labels = await findLabels(db, students.get(copies[0].studentId).programId);
  return records.map(({ recordType, copy, signOffs = copy.signOffs }) => {
    const known = { ...labels, placement: placements.get(copy.placementId), skill: skills.get(copy.skillId) };
    return {
      ...filledIn(recordType, copy),
      recordType,
      studentName: students.get(copy.studentId).name,
      ...namesOf({ ...copy, recordType, signOffs }, known),
    };
  });
}

const studentsOf = (records) => new Set(Array.from(records, ({ copy }) => copy.studentId));

// For each entry that has any, its other copies that the caller may see.
async function otherCopies(db, staff, records) {
  const families = (await openCorrectedCopies(db, studentsOf(records))).families();
  const linked = records.map(({ copy }) => copy.id).filter((id) => families.has(id));
  const memberIds = [...new Set(linked.map((id) => families.get(id)))].flat().map(({ id }) => id);
  const visible = await withNames(db, await findVisibleRecords(db, staff, memberIds));
  const byFamily = groupBy(visible, ({ id }) => families.get(id));
  const othersThan = (ownId) => byFamily.get(families.get(ownId))?.filter(({ id }) => id !== ownId) ?? [];
  return new Map(linked.map((id) => [id, othersThan(id).slice(0, COPIES_SHOWN)]));
}

/**
 * The feedback written about some records, oldest first.
 * @param {import("../../db/database.js").Database} db
 * @param {{ id: string }[]} copies
 * @returns {Promise<Map<string, object[]>>} by record id, for those that have any
 */
export async function feedbackByRecord(db, copies) {
  const ids = copies.map(({ id }) => id);
  return groupBy(await listFeedback(db, ids), (message) => subjectOf(message).recordId);
}

/**
 * A page of what waits for the caller's decision.
 * @param {Context} context
 * @param {User} staff
 * @param {Parameters<typeof listWaiting>[2]} page
 * @returns {Promise<{ entries: object[], shifts: object[], restOfPatients: object[], next: string | null }>}
 */
export async function listForReview({ db }, staff, page) {
  const found = await listWaiting(db, staff, { ...page, limit: page.limit + 1 });
  const listed = found.slice(0, page.limit);
  const rest = await restOfPatients(
    db,
    staff,
    listed.map(({ copy }) => copy),
  );
  const records = [...listed, ...rest];
  const copies = records.map(({ copy }) => copy);
  const feedback = await feedbackByRecord(db, copies);
  const unconfirmed = await unconfirmedByRecord(db, copies);
  const others = await otherCopies(db, staff, records);
  const originals = await rejectionsOfOriginals(db, records);
  const asked = await findQuestions(db, staff.programId, records);

  const lists = { entry: [], shift: [], rest: [] };
  (await withNames(db, records)).forEach((item, at) => {
    const { recordType, submittedAt } = records[at];
    const suggestedScore = scoreIn(records[at], "verified").score;
    lists[at < listed.length ? recordType : "rest"].push({
      ...item,
      ...(recordType === "entry" && { copies: others.get(item.id) ?? [] }),
      submittedAt,
      suggestedScore,
      asked: asked.get(item.id),
      feedback: feedback.get(item.id) ?? [],
      unconfirmed: unconfirmed.get(item.id) ?? [],
      original: originals.get(item.id),
    });
  });
  const last = found.length > page.limit && listed.at(-1);
  const next = last ? [last.submittedAt, last.seq, last.copy.id].join("~") : null;
  return { entries: lists.entry, shifts: lists.shift, restOfPatients: lists.rest, next };
}

/**
 * What the caller can filter their review by, on whichever page it is.
 * @param {Context} context
 * @param {User} staff
 * @returns {ReturnType<typeof findWaitingChoices>}
 */
export function listReviewChoices({ db }, staff) {
  return findWaitingChoices(db, staff);
}

/**
 * Changes records that a member of staff may see, in one transaction with their students locked.
 * @template T
 * @param {Context} context
 * @param {User} staff
 * @param {string[]} recordIds
 * @param {(records: Map<string, StoredRecord>, changes: import("./changeSet.js").ChangeSet, trx: object) => T} work
 * @returns {Promise<T>}
 */
export function changeVisibleRecords(context, staff, recordIds, work) {
  return writeTransaction(context.db, async (trx) => {
    const seen = (await findVisibleRecords(trx, staff, recordIds)).map(({ copy }) => copy);
    const changes = await openChangeSet(context, trx, new Set(seen.map(({ studentId }) => studentId)), staff);
    // Read again under the locks: a record may have changed, or become a draft, while we waited for them.
    const records = await findVisibleRecords(trx, staff, new Set(seen.map(({ id }) => id)));
    const outcome = await work(new Map(records.map((record) => [record.copy.id, record])), changes, trx);
    await changes.save();
    return outcome;
  });
}

/**
 * Approves or rejects records online, each only if it is still as the caller read it.
 * @param {Context} context
 * @param {User} staff
 * @param {{ items: { recordType: string, recordId: string, revision: number, answers?: object }[], decision: string, comment: string }} request
 * @returns {Promise<{ results: object[] }>}
 */
export function signOffOnline(context, staff, { items, decision, comment }) {
  const recordIds = items.map(({ recordId }) => recordId);
  return changeVisibleRecords(context, staff, recordIds, async (records, changes, trx) => {
    const doubles = await openDoubleCounts(trx, records);
    const verdict = {
      preceptor: staff,
      channel: "online",
      decision,
      comment,
      signedAt: changes.log.serverAt,
    };
    const askedOfThem = [];
    const take = ({ recordType, recordId, revision, answers }) => {
      const record = records.get(recordId);
      if (record?.recordType !== recordType) return refused(notFound(recordType));
      if (record.copy.revision !== revision || record.copy.status !== "submitted")
        return conflict(record.copy);
      const refusal = signerRefusal(record, decision, staff) ?? doubles.refusalOf(record, decision);
      if (refusal) return refused(refusal);
      if (record.copy.awaiting?.email === staff.email) askedOfThem.push(record.copy);
      decide(changes, record, {
        id: newServerId(),
        ...verdict,
        answers,
        signatureId: null,
        sittingPublic: null,
      });
      return accepted(record.copy.revision, record.copy);
    };
    const results = items.map((item) => ({ id: item.recordId, ...take(item) }));
    await admitSigner(trx, changes, staff, askedOfThem);
    return { results };
  });
}
