import { LIMITS } from "@practicum-logbook/domain";
import { readTransaction, writeTransaction } from "../../../db/database.js";
import { findOwnFile } from "../../../db/records/files.queries.js";
import { findSigner, listCoordinatorEmails } from "../../../db/signOff/guests.queries.js";
import { findLinkedRequest } from "../../../db/signOff/mailRequests.queries.js";
import { findPinFailures } from "../../../db/signOff/pins.queries.js";
import { findProfile } from "../../../db/sync/reference.queries.js";
import { newServerId, sha256Hex } from "../../../utils/crypto.js";
import { notFound, Refusal } from "../../../utils/refusal.js";
import { queueMail } from "../../messaging/outbox.service.js";
import { findQuestions } from "../../program/questions.js";
import { openDoubleCounts } from "../../records/doubleCounts.js";
import { accepted, refused } from "../../records/results.js";
import { withNames } from "../../records/review.service.js";
import { decide, signerRefusal } from "../decision.js";
import { rejectionsOfOriginals } from "../originals.js";
import { hasMovedOn } from "../signedRecord.js";
import { unconfirmedByRecord } from "../unconfirmed.js";
import { expiryOf } from "./links.js";
import { denialMail } from "./mails.js";
import { admitSigner, changeRequests, endRequest, withItems } from "./requests.js";

/** @typedef {import("../../../context.js").Context} Context */

const CHANGED = {
  code: "changed",
  message: "This has changed since the link was mailed, so it was left out.",
};

const deadLink = () =>
  new Refusal("missing", "not_found", "This link has been used, has run out, or was not copied whole.");

async function followLink({ clock }, db, token) {
  const request = await findLinkedRequest(db, sha256Hex(token));
  const signer = request && clock.now() < expiryOf(request) && (await findSigner(db, request));
  if (!signer) throw deadLink();
  return { request, signer };
}

/** The items that can be confirmed, in the order in which they were stored, each with its `record`. */
function confirmable({ items, records }) {
  const byId = new Map(records.map((record) => [record.copy.id, record]));
  return items
    .filter(({ ending }) => !ending)
    .map((item) => ({ ...item, record: byId.get(item.recordId) }))
    .filter((item) => !hasMovedOn(item.record, item));
}

const happenedAt = ({ record: { copy } }) => Date.parse(copy.occurredAt ?? copy.start);

/**
 * What a link asks its holder to confirm. This changes nothing, since mail scanners call it too.
 * @param {Context} context
 * @param {string} token
 * @returns {Promise<object>}
 */
export function readConfirmation(context, token) {
  return readTransaction(context.db, async (trx) => {
    const { request, signer } = await followLink(context, trx, token);
    const [open] = await withItems(trx, [request]);
    const items = confirmable(open)
      .sort((one, other) => happenedAt(one) - happenedAt(other))
      .slice(0, LIMITS.pushItems);
    const records = items.map(({ record }) => record);
    const named = await withNames(trx, records);
    const asked = await findQuestions(trx, request.programId, records);
    const unconfirmed = await unconfirmedByRecord(trx, named);
    const originals = await rejectionsOfOriginals(trx, records);
    const { name: studentName, programName } = await findProfile(trx, request.studentId);
    return {
      studentName,
      programName,
      signer: {
        name: signer.name,
        email: request.email,
        hasPin: Boolean(await findPinFailures(trx, signer.id)),
      },
      items: items.map(({ id, recordId, decision, comment, answers, signatureId }, at) => {
        const others = (unconfirmed.get(recordId) ?? []).filter((verdict) => verdict.id !== id);
        const record = {
          ...named[at],
          asked: asked.get(recordId),
          unconfirmed: others,
          original: originals.get(recordId),
        };
        return { id, record, decision, comment, answers: JSON.parse(answers) ?? {}, signatureId };
      }),
      changed: open.items.filter(({ ending }) => ending && ending !== "confirmed").map(({ id }) => ({ id })),
    };
  });
}

/**
 * A photo or the signature of one of the items that a link can confirm.
 * @param {Context} context
 * @param {string} token
 * @param {string} id
 * @returns {Promise<{ mimeType: string, bytes: Buffer }>}
 */
export function readConfirmationFile(context, token, id) {
  return readTransaction(context.db, async (trx) => {
    const { request } = await followLink(context, trx, token);
    const [open] = await withItems(trx, [request]);
    const isShown = confirmable(open).some(
      ({ signatureId, record }) => signatureId === id || record.copy.photoIds?.includes(id),
    );
    const file = isShown && (await findOwnFile(trx, request.studentId, id));
    if (!file) throw notFound("file");
    return file;
  });
}

function answerLink(context, { token, name }, answer) {
  return writeTransaction(context.db, async (trx) => {
    const { request, signer } = await followLink(context, trx, token);
    const [outcome] = await changeRequests(context, trx, [request], signer, (open, changes) => {
      open.request.answeredBy = name;
      return answer({ trx, signer, open, changes });
    });
    if (!outcome) throw deadLink();
    return outcome;
  });
}

/**
 * Records the decisions of a link's holder as their online sign-offs. Items that they leave out stay open.
 * @param {Context} context
 * @param {{ token: string, name: string, items: object[] }} confirmation
 * @returns {Promise<{ results: object[] }>}
 */
export function confirm(context, confirmation) {
  return answerLink(context, confirmation, async ({ trx, signer, open, changes }) => {
    const waiting = new Map(confirmable(open).map((item) => [item.id, item]));
    const inHand = new Map(open.records.map((record) => [record.copy.id, record]));
    const doubles = await openDoubleCounts(trx, inHand);
    const decided = [];

    function take({ id, ...verdict }) {
      const item = waiting.get(id);
      if (!item) return refused(open.items.some((own) => own.id === id) ? CHANGED : notFound("item"));
      const { record } = item;
      const refusal =
        signerRefusal(record, verdict.decision, signer) ?? doubles.refusalOf(record, verdict.decision);
      if (refusal) return refused(refusal);
      waiting.delete(id);
      decided.push(record.copy);
      changes.byMail.end(record.copy.id, "confirmed");
      decide(changes, record, {
        ...verdict,
        id: newServerId(),
        preceptor: signer,
        channel: "online",
        signedAt: changes.log.serverAt,
        signatureId: verdict.decision === item.decision ? item.signatureId : null,
        sittingPublic: null,
      });
      return accepted(record.copy.revision);
    }

    const results = confirmation.items.map((item) => ({ id: item.id, ...take(item) }));
    await admitSigner(trx, changes, { id: signer.id, email: open.request.email }, decided);
    return { results };
  });
}

/**
 * Takes a link's holder's word that the request was not theirs, and tells the student and the coordinators.
 * @param {Context} context
 * @param {{ token: string, name: string }} denial
 * @returns {Promise<object>}
 */
export function deny(context, denial) {
  return answerLink(context, denial, async ({ trx, signer, open, changes }) => {
    const { request } = open;
    const why = `${denial.name}, who got the link at ${request.email}, answered "This was not me".`;
    endRequest(changes, open, "denied", { title: "A sign-off was denied", why, author: signer });
    const { name: studentName } = await findProfile(trx, request.studentId);
    const coordinators = await listCoordinatorEmails(trx, request.programId);
    const mails = coordinators.map((to) => denialMail(context, to, { ...request, studentName }));
    await queueMail(context, trx, mails);
    return {};
  });
}
