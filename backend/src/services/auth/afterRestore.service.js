import { deleteAllSessions } from "../../db/auth/sessions.queries.js";
import { writeTransaction } from "../../db/database.js";
import { listProgramIds } from "../../db/installation.queries.js";
import { listPeople, listPinHolders } from "../../db/program/people.queries.js";
import { findProgram } from "../../db/program/program.queries.js";
import { pauseAllPins } from "../../db/signOff/pins.queries.js";
import { queueMail } from "../messaging/outbox.service.js";

const restored = (program) => `The Practicum Logbook server for ${program.name} was restored from a backup.`;

const pinMail = (site, program, { email }) => ({
  to: email,
  subject: `Set your sign-off PIN again for ${program.name}`,
  text: [
    `${restored(program)} It can't tell whether you had changed your PIN since, so your PIN is paused.`,
    `Set it again here. You can choose the one that you use now:\n${site}/pin`,
    "Until then, what you sign on students' phones waits there. You can still sign online.",
  ].join("\n\n"),
});

const coordinatorMail = (site, program, { email }) => ({
  to: email,
  subject: `${program.name} was restored from a backup`,
  text: [
    `${restored(program)} Students' phones send their newer work back once they sign in again.`,
    "Ask whoever runs the server when the backup was taken. If you did any of these since, do them again:",
    [
      "- switching a login off, or correcting an address",
      "- an import, or a change to people or placements",
      "- recording that a student has finished",
      "- a redaction or a decision that has not come back once its student has synced",
    ].join("\n"),
    `Preceptors have been asked to set their PINs again.\n${site}/people`,
  ].join("\n\n"),
});

async function mailsFor(trx, site, programId) {
  const program = await findProgram(trx, programId);
  const people = (await listPeople(trx, programId)).filter(({ disabledAt }) => !disabledAt);
  const pinHolders = new Set(await listPinHolders(trx, programId));
  return [
    ...people.filter(({ role }) => role === "coordinator").map((one) => coordinatorMail(site, program, one)),
    ...people.filter(({ id }) => pinHolders.has(id)).map((one) => pinMail(site, program, one)),
  ];
}

/**
 * Ends a restored database's sessions and pauses its PINs, since any of them may have been ended after the
 * backup because it had leaked. It mails those who must now act.
 * @param {import("../../context.js").Context} context
 * @returns {Promise<void>}
 */
export function distrustRestoredAccess(context) {
  const site = `${context.settings.publicUrl ?? ""}/site`;
  return writeTransaction(context.db, async (trx) => {
    for (const id of await listProgramIds(trx)) await queueMail(context, trx, await mailsFor(trx, site, id));
    await deleteAllSessions(trx);
    await pauseAllPins(trx, context.clock.now());
  });
}
