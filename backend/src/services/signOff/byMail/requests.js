import { countOf, groupBy } from "@practicum-logbook/domain";
import { admitToPlacements } from "../../../db/signOff/guests.queries.js";
import { findOpenRequests, listItemsOf, saveRequests } from "../../../db/signOff/mailRequests.queries.js";
import { findRecords } from "../../../db/records/records.queries.js";
import { openChangeSet } from "../../records/changeSet.js";

/** @typedef {import("../../../db/signOff/mailRequests.queries.js").MailRequest} MailRequest */
/** @typedef {import("../../records/changeSet.js").ChangeSet} ChangeSet */

/**
 * @typedef {object} OpenRequest
 * @property {MailRequest} request
 * @property {object[]} items all that it ever had
 * @property {import("../../../db/records/records.queries.js").StoredRecord[]} records those that still wait in it
 */

/**
 * A record's `awaiting` while it waits in a request.
 * @param {MailRequest} request
 * @returns {{ name: string, email: string, state: string }}
 */
export const awaitingOf = ({ name, email, state }) => ({ name, email, state });

/**
 * Adds their items and records to some requests.
 * @param {import("../../../db/database.js").Database} db
 * @param {MailRequest[]} requests
 * @returns {Promise<OpenRequest[]>}
 */
export async function withItems(db, requests) {
  const items = await listItemsOf(
    db,
    requests.map(({ id }) => id),
  );
  const requestIdOf = new Map(
    items.filter(({ ending }) => !ending).map((item) => [item.recordId, item.requestId]),
  );
  const records = groupBy(await findRecords(db, requestIdOf.keys()), ({ copy }) => requestIdOf.get(copy.id));
  const byRequest = groupBy(items, ({ requestId }) => requestId);
  return requests.map((request) => ({
    request,
    items: byRequest.get(request.id),
    records: records.get(request.id) ?? [],
  }));
}

/**
 * Works on each of some requests that is still open once its student is locked, and stores the outcome.
 * @template T
 * @param {import("../../../context.js").Context} context
 * @param {import("../../../db/database.js").Database} trx
 * @param {MailRequest[]} seen
 * @param {import("../../audit/trail.service.js").Actor} actor
 * @param {(open: OpenRequest, changes: ChangeSet) => T} work it may change the request's fields
 * @returns {Promise<Awaited<T>[]>}
 */
export async function changeRequests(context, trx, seen, actor, work) {
  if (seen.length === 0) return [];
  const changes = await openChangeSet(context, trx, new Set(seen.map(({ studentId }) => studentId)), actor);
  const requests = await findOpenRequests(
    trx,
    seen.map(({ id }) => id),
  );
  const outcomes = [];
  for (const open of await withItems(trx, requests)) outcomes.push(await work(open, changes));
  await saveRequests(trx, requests);
  await changes.save();
  return outcomes;
}

/**
 * Shows a request's new state on its records.
 * @param {ChangeSet} changes
 * @param {OpenRequest} open
 */
export function showState(changes, { request, records }) {
  const event = { action: "request_moved", detail: `${request.state} ${request.email}` };
  for (const record of records) changes.revise(record, { awaiting: awaitingOf(request) }, event);
}

/**
 * Notes that the people whom a student's phone offers as signers have changed.
 * @param {ChangeSet} changes
 * @param {MailRequest} request
 */
export function noteSigners(changes, { studentId, email }) {
  changes.log.append({
    studentId,
    action: "edit",
    recordType: "reference",
    detail: `List of signers updated for ${email}`,
  });
}

/**
 * Lets someone sign by PIN from now on at the placements of some records that they were asked to decide, and did.
 * @param {import("../../../db/database.js").Database} trx
 * @param {ChangeSet} changes
 * @param {{ id: string, email: string }} signer
 * @param {object[]} copies
 */
export async function admitSigner(trx, changes, { id, email }, copies) {
  const placed = copies.filter(({ placementId }) => placementId);
  for (const [studentId, own] of groupBy(placed, (copy) => copy.studentId)) {
    const placementIds = new Set(own.map(({ placementId }) => placementId));
    if (await admitToPlacements(trx, id, placementIds)) noteSigners(changes, { studentId, email });
  }
}

/**
 * Tells a student why a request's records are not verified.
 * @param {ChangeSet} changes
 * @param {OpenRequest} open
 * @param {{ title: string, why: string, author?: object }} news with no `author` if it is the server's own
 */
export function tellStudent(changes, { request, records }, { title, why, author }) {
  const [{ recordType, copy }] = records;
  changes.addMessage({
    kind: "feedback",
    author: author ?? { id: request.studentId, programId: request.programId },
    studentIds: [request.studentId],
    title,
    body: `${why} ${countOf(records.length, "item is", "items are")} still submitted. Ask again by e-mail, or have a preceptor sign.`,
    about: records.length === 1 ? { recordType, recordId: copy.id } : undefined,
  });
  noteSigners(changes, request);
}

/**
 * Ends a request with nothing decided, and tells its student.
 * @param {ChangeSet} changes
 * @param {OpenRequest} open
 * @param {"declined" | "denied" | "expired"} ending
 * @param {Parameters<typeof tellStudent>[2]} news
 */
export function endRequest(changes, open, ending, news) {
  const event = { action: "request_ended", detail: `${ending} ${open.request.email}` };
  for (const record of open.records) {
    changes.byMail.end(record.copy.id, ending);
    changes.revise(record, { awaiting: null }, event);
  }
  tellStudent(changes, open, news);
}
