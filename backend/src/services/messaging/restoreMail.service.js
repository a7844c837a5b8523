import { writeTransaction } from "../../db/database.js";
import { listProgramIds } from "../../db/installation.queries.js";
import { listPeople, listPinHolders } from "../../db/program/people.queries.js";
import { findProgram } from "../../db/program/program.queries.js";
import { queueMail } from "./outbox.service.js";

const restored = (program) => `The Practicum Logbook server for ${program.name} was restored from a backup.`;

const pinMail = (site, program, { email }) => ({
  to: email,
  subject: `Check your sign-off PIN for ${program.name}`,
  text: [
    `${restored(program)} Your PIN is now the one that you had when it was taken.`,
    `If you have changed your PIN lately, set it again here:\n${site}/pin`,
    "Otherwise you have nothing to do.",
  ].join("\n\n"),
});

const coordinatorMail = (site, program, { email }) => ({
  to: email,
  subject: `${program.name} was restored from a backup`,
  text: [
    `${restored(program)} Students' phones send their newer work back when they next sync.`,
    "Ask whoever runs the server when the backup was taken. If you did any of these since, do them again:",
    [
      "- switching a login off, or correcting an address",
      "- an import, or a change to people or placements",
      "- recording that a student has finished",
      "- a redaction or a decision that has not come back once its student has synced",
    ].join("\n"),
    `Preceptors have been asked to check their PINs.\n${site}/people`,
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
 * Mails coordinators, and those with a PIN, what a restore has undone that no phone can bring back.
 * @param {import("../../context.js").Context} context
 * @returns {Promise<void>}
 */
export function announceRestore(context) {
  const site = `${context.settings.publicUrl ?? ""}/site`;
  return writeTransaction(context.db, async (trx) => {
    for (const id of await listProgramIds(trx)) await queueMail(context, trx, await mailsFor(trx, site, id));
  });
}
