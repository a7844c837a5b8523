import { idsOfPlacement, listedPlacements, RuleError } from "@practicum-logbook/domain";
import { deleteCompletion, insertCompletion, listVerifiedIds } from "../../db/program/completions.queries.js";
import { findVersion } from "../../db/program/curriculum.queries.js";
import { readTransaction, writeTransaction } from "../../db/database.js";
import { tallySigners, tallyWaiting } from "../../db/reports/tallies.queries.js";
import { Refusal } from "../../utils/refusal.js";
import { logReferenceChange, openLog } from "../audit/trail.service.js";
import { findStudent, showPerson } from "../program/people.service.js";
import { keepRevocation } from "../revocations/revocations.service.js";
import { countNoLongerVerified } from "./attested.js";
import { openCounters, readLogbooks } from "./standings.js";

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../auth/session.service.js").User} User */

async function writeTranscript(trx, { student, version, logbook }) {
  const count = openCounters(trx, student.programId);
  const placements = [];
  for (const placement of listedPlacements(logbook.placements)) {
    const ids = idsOfPlacement(logbook.placements, placement.id);
    const verified = logbook.verified.filter(({ placementId }) => ids.includes(placementId));
    placements.push({ ...placement, hours: (await count(version, { ...logbook, verified })).hours });
  }
  return {
    ...(await count(version, logbook)),
    placements,
    credits: logbook.credits.map(({ code, amount, reason }) => ({ code, amount, reason })),
    signers: await tallySigners(trx, student.id),
  };
}

async function readLogbook(trx, student) {
  return (await readLogbooks(trx, [student]).next()).value;
}

/**
 * One student's standing, with all that a transcript shows. Once they have finished its counts no longer change.
 * @param {Context} context
 * @param {User} user
 * @param {string} studentId
 * @returns {Promise<object>}
 */
export function readStudent({ db }, user, studentId) {
  return readTransaction(db, async (trx) => {
    const student = await findStudent(trx, user, studentId);
    const read = await readLogbook(trx, student);
    const [waiting] = await tallyWaiting(trx, [studentId]);
    return {
      ...showPerson(student),
      ...(read.completion?.transcript ?? (await writeTranscript(trx, read))),
      waiting: waiting?.total ?? 0,
      completion: read.completion
        ? {
            ...read.completion.attestation,
            noLongerVerified: await countNoLongerVerified(trx, studentId, read.completion.attestation),
          }
        : null,
    };
  });
}

async function freeze(trx, log, studentId, { attestation, transcript, recordIds }) {
  const detail = `finished on version ${attestation.skillListVersion}, with ${transcript.completed} of ${transcript.total} met`;
  const { seq, hash } = log.append({ studentId, action: "edit", recordType: "reference", detail });
  await log.save();
  const placed = { ...attestation, head: { seq, hash } };
  await insertCompletion(trx, studentId, { attestation: placed, transcript, recordIds });
  return placed;
}

async function reopen(context, trx, studentId, actor) {
  const hadFinished = await deleteCompletion(trx, studentId);
  if (hadFinished) await logReferenceChange(context, trx, [studentId], actor, "reopened after finishing");
  return hadFinished;
}

/**
 * Puts back a student's completion as it was attested, or their reopening.
 * @param {Context} context
 * @param {import("../../db/database.js").Database} trx
 * @param {{ id: string, programId: string }} student
 * @param {{ completion: object | null }} change
 * @param {import("../audit/trail.service.js").Actor} actor
 * @throws {RuleError} if the program lacks the version that they finished on
 */
export async function saveCompletion(context, trx, { id, programId }, { completion }, actor) {
  await reopen(context, trx, id, actor);
  if (!completion) return;
  const version = completion.attestation.skillListVersion;
  if (!(await findVersion(trx, programId, { version, sheets: [] })))
    throw new RuleError("unknown_version", "The backup lacks that version of the curriculum.");
  await freeze(trx, await openLog(context, trx, [id], actor), id, completion);
}

/**
 * Records that a student has finished, and freezes their standing.
 * @param {Context} context
 * @param {User} user
 * @param {string} studentId
 * @param {string} reason needed only if something is unmet
 * @returns {Promise<object>} the attestation
 */
export function completeStudent(context, user, studentId, reason) {
  return writeTransaction(context.db, async (trx) => {
    const student = await findStudent(trx, user, studentId);
    const log = await openLog(context, trx, [studentId], user);
    const read = await readLogbook(trx, student);
    if (read.completion) {
      throw new Refusal(
        "conflict",
        "conflict",
        `${student.name} has finished already. Reopen the record first.`,
      );
    }
    const transcript = await writeTranscript(trx, read);
    const unmet = transcript.total - transcript.completed;
    if (unmet > 0 && !reason) {
      const message = `${unmet} of ${transcript.total} skills and requirements are unmet. Say why ${student.name} may finish.`;
      throw new RuleError("reason_needed", message, { reason: message });
    }
    const attestation = {
      completedAt: log.serverAt,
      attestedBy: user.name,
      reason: reason || null,
      skillListVersion: read.version,
    };
    const completion = { attestation, transcript, recordIds: await listVerifiedIds(trx, studentId) };
    await keepRevocation(context, trx, "completion", student, { completion }, user);
    return freeze(trx, log, studentId, completion);
  });
}

/**
 * Reopens a finished student's record, so that it is counted afresh.
 * @param {Context} context
 * @param {User} user
 * @param {string} studentId
 */
export async function reopenStudent(context, user, studentId) {
  await writeTransaction(context.db, async (trx) => {
    const student = await findStudent(trx, user, studentId);
    if (await reopen(context, trx, studentId, user))
      await keepRevocation(context, trx, "completion", student, { completion: null }, user);
  });
}
