import { HOUR } from "@practicum-logbook/domain";
import { writeTransaction } from "../../../db/database.js";
import {
  findSigner,
  listApprovedRequests,
  listCoordinatorEmails,
  listGuests,
  listWaitingGuests,
  tallyUnapproved,
  updateGuests,
} from "../../../db/signOff/guests.queries.js";
import {
  listDueRequests,
  listOpenRequests,
  retireEndedRequests,
} from "../../../db/signOff/mailRequests.queries.js";
import { findProgram } from "../../../db/program/program.queries.js";
import { queueMail } from "../../messaging/outbox.service.js";
import { asMailed, expiryOf, mailLink } from "./links.js";
import { newGuestsMail } from "./mails.js";
import { changeRequests, endRequest, showState, tellStudent } from "./requests.js";

/** @typedef {import("../../../context.js").Context} Context */

/**
 * Mails the links of requests whose addresses have become staff, by a coordinator's approval or by an import.
 * @param {Context} context
 * @param {import("../../../db/database.js").Database} trx
 * @param {import("../../../db/signOff/mailRequests.queries.js").MailRequest[]} requests
 * @param {import("../../audit/trail.service.js").Actor} actor
 */
export async function mailApproved(context, trx, requests, actor) {
  await changeRequests(context, trx, requests, actor, async (open, changes) => {
    const { request, records } = open;
    if (request.state !== "unapproved") return;
    Object.assign(request, asMailed(request, changes.log.now));
    showState(changes, open);
    await mailLink(context, trx, request, records);
  });
}

async function remindOrExpire(context, trx, open, changes) {
  const { request, records } = open;
  const { now } = changes.log;
  if (request.dueAt > now) return;
  if (now >= expiryOf(request)) {
    const why = `The link for ${request.name} (${request.email}) ran out before it was used.`;
    endRequest(changes, open, "expired", { title: "A sign-off was not confirmed in time", why });
  } else if (await findSigner(trx, request)) {
    Object.assign(request, asMailed(request, now));
    await mailLink(context, trx, request, records, { isReminder: true });
  } else request.dueAt = expiryOf(request);
}

async function announceGuests(context, trx, programId) {
  await findProgram(trx, programId, { lock: true });
  const now = context.clock.now();
  const guests = await listGuests(trx, programId);
  if (guests.some(({ announcedAt }) => announcedAt > now - HOUR)) return;
  const waiting = [...new Set((await tallyUnapproved(trx, programId)).map(({ email }) => email))];
  if (waiting.length === 0) return;
  await updateGuests(trx, programId, waiting, { announcedAt: now });
  const mails = (await listCoordinatorEmails(trx, programId)).map((to) =>
    newGuestsMail(context, to, waiting.length),
  );
  await queueMail(context, trx, mails);
}

/**
 * Does what is due for requests by mail: first links, reminders, expiry, and the coordinators' hourly mail.
 * Any process may call this often.
 * @param {Context} context
 */
export async function tendMailRequests(context) {
  const { db, clock } = context;
  for (const request of await listApprovedRequests(db)) {
    await writeTransaction(db, (trx) => mailApproved(context, trx, [request], null));
  }
  for (const request of await listDueRequests(db, clock.now())) {
    await writeTransaction(db, (trx) =>
      changeRequests(context, trx, [request], null, (open, changes) =>
        remindOrExpire(context, trx, open, changes),
      ),
    );
  }
  await writeTransaction(db, (trx) => retireEndedRequests(trx, clock.now()));
  const unannounced = (await listWaitingGuests(db)).filter(
    ({ waitsSince, announcedAt }) => Date.parse(waitsSince) > (announcedAt ?? 0),
  );
  for (const programId of new Set(unannounced.map((guest) => guest.programId))) {
    await writeTransaction(db, (trx) => announceGuests(context, trx, programId));
  }
}

/**
 * Marks the requests that wait for an address which the mail server has refused for good, and tells their students.
 * @param {Context} context
 * @param {string} email
 */
export async function markUndeliverable(context, email) {
  await writeTransaction(context.db, async (trx) => {
    const requests = await listOpenRequests(trx, { email, state: "mailed" });
    await changeRequests(context, trx, requests, null, (open, changes) => {
      if (open.request.state !== "mailed") return;
      Object.assign(open.request, { state: "undeliverable", dueAt: expiryOf(open.request) });
      showState(changes, open);
      const why = `Mail to ${email} was refused. Check the address with ${open.request.name}.`;
      tellStudent(changes, open, { title: "A link could not be delivered", why });
    });
  });
}
