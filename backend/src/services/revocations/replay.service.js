import fs from "node:fs";
import { RuleError } from "@practicum-logbook/domain";
import { deletePasskeys } from "../../db/auth/passkeys.queries.js";
import { withSavepoint, writeTransaction } from "../../db/database.js";
import { listPeople } from "../../db/program/people.queries.js";
import { findProgram } from "../../db/program/program.queries.js";
import {
  findRevocation,
  insertRevocation,
  listRevocations,
} from "../../db/revocations/revocations.queries.js";
import { findUpdate, openRevocationsFile } from "../../db/revocations/revocationsFile.js";
import { insertWaitingRuling } from "../../db/revocations/waitingRulings.queries.js";
import { endSession } from "../auth/session.service.js";
import { announceRestore } from "../messaging/restoreMail.service.js";
import { saveRole } from "../program/imports/people.import.js";
import { saveLogin } from "../program/people.service.js";
import { saveRemoval } from "../program/removal.service.js";
import { saveCompletion } from "../reports/transcript.service.js";
import { saveVerifier } from "../signOff/pin.service.js";
import { actorOfReplay, matters } from "./revocations.service.js";
import { rulingInWords, saveRuling } from "./rulings.js";

/** @typedef {import("../../context.js").Context} Context */

/**
 * @typedef {object} Replay
 * @property {"whole" | "old" | "partial" | "missing" | "damaged"} file "whole" if it has all that the database had
 * @property {number} [updatedAt] when the file was last brought up to date
 * @property {number} made how many changes were made again
 * @property {{ programId: string, words: string, waits?: boolean }[]} left those that could not be, for coordinators
 */

// `save` is what made the change. `words` names it if it must be done by hand. Of those that `set` something,
// only the latest may stand. One that `waits` is tried again at its student's pushes.
const KINDS = {
  session: { save: endSession },
  passkeys: { save: (_context, trx, { id }) => deletePasskeys(trx, id) },
  pin: { save: saveVerifier, sets: true },
  login: {
    save: saveLogin,
    sets: true,
    words: ({ email, disabledAt }, name) =>
      `${name} was switched ${disabledAt ? "off" : "on"}, with the address ${email}`,
  },
  role: {
    save: saveRole,
    sets: true,
    adds: true,
    words: ({ role }, name) => `${name} was given the role of ${role}`,
  },
  removal: { save: saveRemoval, words: (_change, name) => `${name} was deleted` },
  completion: {
    save: saveCompletion,
    sets: true,
    words: ({ completion }, name) => `${name} was ${completion ? "recorded as finished" : "reopened"}`,
  },
  ruling: { save: saveRuling, waits: true, words: rulingInWords },
};

const subjectOf = ({ kind, userId }) => `${kind} ${userId}`;
const refusal = (message) => new RuleError("not_replayed", message);

function without(revocations, others) {
  const ids = new Set(others.map(({ id }) => id));
  return revocations.filter(({ id }) => !ids.has(id));
}

function unsealed(secrets, { sealed }) {
  try {
    return JSON.parse(secrets.unseal(sealed));
  } catch {
    // It was altered, or made with other secrets. The file then counts as partial.
    return null;
  }
}

async function makeAgain(context, trx, { kind, userId }, { programId, actorId, change }) {
  const { save, adds, words } = KINDS[kind];
  const [person] = await listPeople(trx, programId, { id: userId });
  if (!person && !adds) throw refusal("They were added after the backup.");
  await save(context, trx, person, change, await actorOfReplay(trx, { programId, actorId }));
  if (words && (await listPeople(trx, programId, { role: "coordinator" })).every((one) => one.disabledAt))
    throw refusal("That would have left the program with no coordinator.");
}

async function replayFrom(context, trx, copy) {
  const now = context.clock.now();
  const current = async (store) => (await listRevocations(store)).filter((one) => matters(one, now));
  // The file is read first, since a running process writes to it last.
  const [copied, stored] = [await current(copy), await current(trx)];
  const uncopied = without(stored, copied);
  const setSince = new Set(uncopied.map(subjectOf));
  const replay = { file: uncopied.length > 0 ? "partial" : "whole", made: 0, left: [] };

  for (const { id } of without(copied, stored).filter(({ kind }) => kind !== "start")) {
    const revocation = await findRevocation(copy, id);
    // A later one has replaced it.
    if (revocation.sealed === "") continue;
    const facts = unsealed(context.secrets, revocation);
    if (!facts) replay.file = "partial";
    if (!facts || !(await insertRevocation(trx, revocation))) continue;
    const { save, sets, waits, words } = KINDS[revocation.kind] ?? {};
    if (!save || (sets && setSince.has(subjectOf(revocation)))) continue;
    if (!(await findProgram(trx, facts.programId, { lock: true }))) continue;
    try {
      await withSavepoint(trx, (part) => makeAgain(context, part, revocation, facts));
      replay.made++;
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      const { programId, name, change } = facts;
      if (waits) await insertWaitingRuling(trx, revocation);
      if (words) replay.left.push({ programId, waits, words: `${words(change, name)}. ${error.message}` });
    }
  }
  return replay;
}

async function replayFile(context, { isRestore, isOld }) {
  const { revocationsFile } = context.settings;
  const copy = await openRevocationsFile(revocationsFile, { check: true });
  try {
    const { updatedAt, isDuplicate } = await findUpdate(copy, revocationsFile);
    return await writeTransaction(context.db, async (trx) => {
      const replay = { ...(await replayFrom(context, trx, copy)), updatedAt };
      if (replay.file === "whole" && (isOld || isDuplicate)) replay.file = "old";
      if (isRestore || replay.made + replay.left.length > 0)
        await announceRestore({ ...context, db: trx }, replay);
      return replay;
    });
  } finally {
    await copy.destroy();
  }
}

/**
 * Makes again what was revoked after a backup was taken, and mails staff what is left for them to do.
 * @param {Context} context on the restored database
 * @param {{ isOld?: boolean }} options `isOld` if the server ran on after the file was last written
 * @returns {Promise<Replay>}
 */
export async function finishRestore(context, { isOld }) {
  const withNoFile = async (file) => {
    const replay = { file, made: 0, left: [] };
    await announceRestore(context, replay);
    return replay;
  };
  if (!fs.existsSync(context.settings.revocationsFile)) return withNoFile("missing");
  return replayFile(context, { isRestore: true, isOld }).catch((error) => {
    if (error.code !== "bad_revocations") throw error;
    return withNoFile("damaged");
  });
}

/**
 * Finishes a restore that was cut short, or made with the database's own tools or on another machine.
 * @param {Context} context
 * @returns {Promise<Replay>} in which nothing was made, if there was no such restore
 * @throws {RuleError} if the revocations file can't be used
 */
export const finishAnyRestore = (context) => replayFile(context, {});
