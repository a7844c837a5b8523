import { answersOf, RuleError, subjectOf } from "@practicum-logbook/domain";
import { findStoredFileIds, SIGNATURE } from "../../../db/records/files.queries.js";
import { addGuest, findLogins, listGuests } from "../../../db/signOff/guests.queries.js";
import {
  findItems,
  listItemsOf,
  listMailSigners,
  listOpenRequests,
  saveRequests,
} from "../../../db/signOff/mailRequests.queries.js";
import { newServerId } from "../../../utils/crypto.js";
import { accepted } from "../../records/results.js";
import { conflictWith, hasMovedOn, ownRecord, signatureMissing } from "../signedRecord.js";
import { asMailed, mailLink } from "./links.js";
import { awaitingOf, noteSigners } from "./requests.js";

const REPEATED = [
  "studentId",
  "recordId",
  "email",
  "contentHash",
  "decision",
  "comment",
  "answers",
  "signatureId",
];

// The same words for each reason, so that a student can't use this to learn about an address.
const notAllowed = (email) =>
  new RuleError(
    "signer_not_allowed",
    `${email} can't sign for you. Check the address, or ask your coordinator.`,
  );

const keyOf = ({ sittingId, email }) => `${sittingId} ${email}`;

async function loadFacts(trx, { id: studentId, programId }, sent) {
  const each = (field) => sent.flatMap((item) => item[field] ?? []);
  const guests = await listGuests(trx, programId);
  const open = await listOpenRequests(trx, { studentId });
  const keys = new Map(open.map((request) => [request.id, keyOf(request)]));
  const held = await listItemsOf(trx, [...keys.keys()]);
  return {
    logins: await findLogins(trx, [...new Set(each("email"))]),
    declined: new Set(guests.filter(({ declinedAt }) => declinedAt).map(({ email }) => email)),
    known: new Set((await listMailSigners(trx, studentId)).map(({ email }) => email)),
    requests: new Map(open.map((request) => [keyOf(request), request])),
    held: new Set(held.map(({ requestId, recordId }) => `${keys.get(requestId)} ${recordId}`)),
    items: new Map((await findItems(trx, each("id"))).map((item) => [item.id, item])),
    signatures: await findStoredFileIds(trx, studentId, each("signatureId"), SIGNATURE),
  };
}

/** Finds the member of staff who has an address, if any, or throws because it may not sign. */
function staffAt(email, programId, { logins, declined }) {
  const staff = logins.find(
    (login) => login.email === email && login.programId === programId && login.role !== "student",
  );
  const isStudents = logins.some(
    (login) => login.role === "student" && [login.email, login.formerEmail].includes(email),
  );
  if (staff ? staff.disabledAt : isStudents || declined.has(email)) throw notAllowed(email);
  return staff;
}

function toRow(studentId, sent) {
  const { id, contentHash, decision, comment, signatureId, signedAt } = sent;
  const answers = JSON.stringify(answersOf(sent)) ?? null;
  return {
    id,
    studentId,
    ...subjectOf(sent),
    contentHash,
    decision,
    comment,
    answers,
    signatureId,
    signedAt,
  };
}

/**
 * Loads what is needed to take a push's sign-offs by mail.
 * @param {import("../../../context.js").Context} context
 * @param {import("../../../db/database.js").Database} trx
 * @param {import("../../sync/loadPush.js").Push} push
 * @param {object[]} mailSignOffs
 */
export async function openPushedRequests(context, trx, push, mailSignOffs) {
  const { student, changes } = push;
  const { id: studentId, programId } = student;
  const facts = await loadFacts(trx, student, mailSignOffs);
  const fresh = [];
  const taken = [];

  // A long sitting comes in several pushes. But a link that is out never gets a second version of a record.
  function requestFor(sent, recordId, staff) {
    const open = facts.requests.get(keyOf(sent));
    if (fresh.includes(open) || (open && !facts.held.has(`${keyOf(sent)} ${recordId}`))) return open;
    const { sittingId, email } = sent;
    const request = { id: newServerId(), programId, studentId, sittingId, email, name: (staff ?? sent).name };
    const unapproved = { state: "unapproved", mailedAt: null, dueAt: null };
    Object.assign(request, staff ? asMailed(request, changes.log.now) : unapproved);
    facts.requests.set(keyOf(request), request);
    fresh.push(request);
    if (!facts.known.has(email)) noteSigners(changes, request);
    facts.known.add(email);
    return request;
  }

  return {
    /** Takes one, and gives its result. It throws a `RuleError` to refuse it. */
    take({ id: changeId, at, record: sent }) {
      const record = ownRecord(push, sent);
      const row = toRow(studentId, changes.withoutRemovedWords(record.copy, sent));
      const said = { ...row, email: sent.email };
      const earlier = facts.items.get(sent.id);
      const isRepeat = earlier && REPEATED.every((field) => earlier[field] === said[field]);
      if (isRepeat && !record.isDeleted) return accepted(record.copy.revision, record.copy);
      if (earlier || hasMovedOn(record, sent)) return conflictWith(record);
      const staff = staffAt(sent.email, programId, facts);
      if (sent.signatureId && !facts.signatures.has(sent.signatureId)) throw signatureMissing();

      const request = requestFor(sent, row.recordId, staff);
      const item = { ...row, requestId: request.id, checkedAt: changes.log.serverAt, ending: null };
      changes.byMail.end(row.recordId, "replaced");
      changes.byMail.add(item);
      const detail = `${sent.decision ?? "ask"} ${sent.id} ${sent.email}`;
      changes.revise(record, { awaiting: awaitingOf(request) }, { action: "request", detail, changeId, at });
      if (sent.decision) changes.keepSigned({ ...record, contentHash: sent.contentHash });
      if (sent.decision === "reject") changes.log.resendReference(studentId);
      facts.items.set(sent.id, said);
      taken.push({ item, record });
      return accepted(record.copy.revision, record.copy);
    },

    /** Stores the new requests, before their items, and mails those to staff. */
    async save() {
      await saveRequests(trx, fresh);
      for (const request of fresh) {
        const waiting = taken.filter(({ item }) => item.requestId === request.id && !item.ending);
        const records = waiting.map(({ record }) => record);
        if (request.state === "unapproved") await addGuest(trx, request);
        else if (records.length > 0) await mailLink(context, trx, request, records);
      }
    },
  };
}
