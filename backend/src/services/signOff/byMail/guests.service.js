import { groupBy, RuleError } from "@practicum-logbook/domain";
import { insertRows } from "../../../db/bulk.js";
import { readTransaction, writeTransaction } from "../../../db/database.js";
import {
  findLogins,
  listApprovedRequests,
  listGuests,
  tallyUnapproved,
  updateGuests,
} from "../../../db/signOff/guests.queries.js";
import { listOpenRequests } from "../../../db/signOff/mailRequests.queries.js";
import { findPeopleByEmail, listPeople } from "../../../db/program/people.queries.js";
import { findProgram } from "../../../db/program/program.queries.js";
import { stableIds } from "../../../utils/crypto.js";
import { notFound } from "../../../utils/refusal.js";
import { utcStamp } from "../../../utils/time.js";
import { changeRequests, endRequest } from "./requests.js";
import { mailApproved } from "./upkeep.service.js";

/** @typedef {import("../../../context.js").Context} Context */
/** @typedef {import("../../auth/session.service.js").User} User */

function describeGuest({ email, name }, tallies) {
  const students = new Map(tallies.map(({ studentId: id, studentName }) => [id, { id, name: studentName }]));
  return {
    email,
    name,
    students: [...students.values()],
    siteNames: [...new Set(tallies.flatMap(({ siteName }) => siteName ?? []))],
    waiting: tallies.reduce((sum, { total }) => sum + total, 0),
  };
}

// Those who have been given a login since, by whatever way, are guests no longer.
async function listStrangers(db, programId) {
  const guests = await listGuests(db, programId);
  const logins = await findLogins(
    db,
    guests.map(({ email }) => email),
  );
  const own = new Set(logins.filter((login) => login.programId === programId).map(({ email }) => email));
  return guests.filter(({ email }) => !own.has(email));
}

/**
 * The addresses that wait for approval, and those that were declined.
 * @param {Context} context
 * @param {User} user
 * @returns {Promise<{ guests: object[], declined: object[] }>}
 */
export function readGuests({ db }, { programId }) {
  return readTransaction(db, async (trx) => {
    const guests = await listStrangers(trx, programId);
    const tallies = groupBy(await tallyUnapproved(trx, programId), ({ email }) => email);
    return {
      guests: guests
        .filter(({ email }) => tallies.has(email))
        .map((guest) => describeGuest(guest, tallies.get(guest.email))),
      declined: guests.filter(({ declinedAt }) => declinedAt).map(({ email, name }) => ({ email, name })),
    };
  });
}

async function approveGuests(context, trx, user, guests) {
  const { programId } = user;
  const emails = guests.map(({ email }) => email);
  const [taken] = (await findPeopleByEmail(trx, emails, { programId, role: "preceptor" })).values();
  if (taken) {
    const message = `${taken.email} is a student's address. Decline it, and have them give another address.`;
    throw new RuleError("address_taken", message);
  }
  const idFor = stableIds((await listPeople(trx, programId)).map(({ id }) => id));
  const logins = guests.map(({ email, name }) => {
    return { id: idFor(`${programId} person ${email}`), programId, role: "preceptor", name, email };
  });
  await insertRows(trx, "users", logins);
  await mailApproved(context, trx, await listApprovedRequests(trx, { programId }), user);
}

async function declineGuests(context, trx, user, guests) {
  const emails = new Set(guests.map(({ email }) => email));
  const unapproved = await listOpenRequests(trx, { programId: user.programId, state: "unapproved" });
  const requests = unapproved.filter(({ email }) => emails.has(email));
  await changeRequests(context, trx, requests, user, (open, changes) => {
    const why = `Your program did not approve ${open.request.email} as the address of a signer.`;
    endRequest(changes, open, "declined", { title: "A signer was not approved", why, author: user });
  });
}

/**
 * Approves or declines guests' addresses, all or none. One that is staff by now stays as it is.
 * @param {Context} context
 * @param {User} user
 * @param {{ emails: string[], approve: boolean }} decision
 * @returns {Promise<{ settled: number }>}
 */
export function decideGuests(context, user, { emails, approve }) {
  return writeTransaction(context.db, async (trx) => {
    const { programId } = user;
    await findProgram(trx, programId, { lock: true });
    const known = new Set((await listGuests(trx, programId)).map(({ email }) => email));
    if (!emails.every((email) => known.has(email))) throw notFound("guest");
    const guests = (await listStrangers(trx, programId)).filter(({ email }) => emails.includes(email));
    await (approve ? approveGuests : declineGuests)(context, trx, user, guests);
    const settled = guests.map(({ email }) => email);
    await updateGuests(trx, programId, settled, {
      declinedAt: approve ? null : utcStamp(context.clock.now()),
    });
    return { settled: settled.length };
  });
}
