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
    `${restored(program)} Your PIN may now be the one that you had when it was taken.`,
    `If you have changed your PIN lately, set it again here:\n${site}/pin`,
    "If you have disowned a sign-off lately, check on that site that it still is.",
    "Otherwise you have nothing to do.",
  ].join("\n\n"),
});

const LOST = [
  "an import, a new person, or a change to names, cohorts or placements",
  "a decision or a correction that has not come back once its student has synced",
];
const REVOKED = [
  "switching a login off, correcting an address, changing a role, or deleting a person",
  "recording that a student has finished",
  "a redaction or an overruling that has not come back once its student has synced",
];

const listOf = (lines) => lines.map((line) => `- ${line}`).join("\n");

const BY_HAND = "Then make these changes again, which the server could not:";
const WAITING =
  "These changes are not in force yet. Once you have added what the backup lacks, the server makes each one again when its student's phone next sends work:";

function sectionOf(heading, changes) {
  return changes.length > 0 ? [heading, listOf(changes.map(({ words }) => words))] : [];
}

const coordinatorMail = (site, program, { email }, { isWhole, byHand, waiting }) => ({
  to: email,
  subject: `${program.name} was restored from a backup`,
  text: [
    `${restored(program)} Students' phones send their newer work back when they next sync.`,
    "Ask whoever runs the server when the backup was taken. If you did any of these since, do them again:",
    listOf(isWhole ? LOST : [...REVOKED, ...LOST]),
    ...sectionOf(BY_HAND, byHand),
    ...sectionOf(WAITING, waiting),
    ...(isWhole ? [] : ["Preceptors have been asked to check their PINs."]),
    `${site}/people`,
  ].join("\n\n"),
});

async function mailsFor(trx, site, programId, replay) {
  const program = await findProgram(trx, programId);
  const people = (await listPeople(trx, programId)).filter(({ disabledAt }) => !disabledAt);
  const isWhole = replay.file === "whole";
  const left = replay.left.filter((one) => one.programId === programId);
  const byHand = left.filter(({ waits }) => !waits);
  const waiting = left.filter(({ waits }) => waits);
  const toCheck = new Set(isWhole ? [] : await listPinHolders(trx, programId));
  const coordinators = people.filter(({ role }) => role === "coordinator");
  return [
    ...coordinators.map((one) => coordinatorMail(site, program, one, { isWhole, byHand, waiting })),
    ...people.filter(({ id }) => toCheck.has(id)).map((one) => pinMail(site, program, one)),
  ];
}

/**
 * Mails coordinators what a restore has undone that no phone can bring back. Unless the revocations file was
 * whole, those with a PIN are mailed too.
 * @param {import("../../context.js").Context} context
 * @param {import("../revocations/replay.service.js").Replay} replay
 * @returns {Promise<void>}
 */
export function announceRestore(context, replay) {
  const site = `${context.settings.publicUrl ?? ""}/site`;
  return writeTransaction(context.db, async (trx) => {
    for (const id of await listProgramIds(trx))
      await queueMail(context, trx, await mailsFor(trx, site, id, replay));
  });
}
