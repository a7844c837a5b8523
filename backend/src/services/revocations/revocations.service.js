import { MINUTE, SESSION_LIFE } from "@practicum-logbook/domain";
import { afterCommit } from "../../db/database.js";
import { listPeople } from "../../db/program/people.queries.js";
import {
  deleteSignOuts,
  findLatest,
  findRevocation,
  insertRevocation,
  listRevocations,
} from "../../db/revocations/revocations.queries.js";
import { findUpdate, openRevocationsFile, saveUpdate } from "../../db/revocations/revocationsFile.js";
import { newServerId } from "../../utils/crypto.js";

// A revocation is a change that a restore must not undo, and that no phone is sure to bring back. It is stored with
// the change, then copied to a file outside the database. What the file has and a backup lacks is made again.

/** @typedef {import("../../context.js").Context} Context */

// Allows for a slow commit, and for machines whose clocks differ.
const OVERLAP = 10 * MINUTE;

const copying = new WeakSet();

/**
 * Tells whether a revocation still matters. A session that was signed out long ago has expired in any backup.
 * @param {{ kind: string, at: number }} revocation
 * @param {number} now
 * @returns {boolean}
 */
export const matters = ({ kind, at }, now) => kind !== "session" || at >= now - SESSION_LIFE;

/**
 * Brings this machine's revocations file up to date with the database.
 * @param {Context} context
 * @param {{ all?: boolean }} [options] `all` compares every revocation, and not only the recent ones
 */
export async function copyRevocations({ db, clock, settings }, { all } = {}) {
  const now = clock.now();
  const copy = await openRevocationsFile(settings.revocationsFile);
  try {
    const { updatedAt } = await findUpdate(copy, settings.revocationsFile);
    const since = all ? 0 : Math.min(updatedAt, now) - OVERLAP;
    const copied = new Set((await listRevocations(copy, since)).map(({ id }) => id));
    for (const one of await listRevocations(db, since)) {
      if (!copied.has(one.id) && matters(one, now))
        await insertRevocation(copy, await findRevocation(db, one.id));
    }
    await saveUpdate(copy, settings.revocationsFile, now);
    for (const store of [db, copy]) await deleteSignOuts(store, now - SESSION_LIFE - OVERLAP);
  } finally {
    await copy.destroy();
  }
}

/**
 * Keeps a change, encrypted, so that a restore can make it again. It reaches the file before the request is answered.
 * @param {Context} context
 * @param {import("../../db/database.js").Database} trx the one that makes the change
 * @param {string} kind one of those in replay.service.js
 * @param {{ id: string, programId: string, name: string }} person whom it is about
 * @param {{ record?: { id: string } }} change with the `record` that it is about, if any
 * @param {{ id: string }} [actor] by default, that person
 */
export async function keepRevocation(context, trx, kind, person, change, actor = person) {
  const { clock, secrets, logger } = context;
  const { id: userId, programId, name } = person;
  const sealed = secrets.seal(JSON.stringify({ programId, name, actorId: actor.id, change }));
  const subject = { kind, userId, recordId: change.record?.id };
  // It must count as the latest even if the clock has stepped back.
  const at = Math.max(clock.now(), (await findLatest(trx, subject))?.at ?? 0);
  await insertRevocation(trx, { ...subject, id: newServerId(), at, sealed });
  if (copying.has(trx)) return;
  copying.add(trx);
  // The change stands whatever happens to the file, which `serve` tries again each minute.
  afterCommit(trx, (db) =>
    copyRevocations({ ...context, db }).catch((error) =>
      logger.error("The revocations file could not be written", error),
    ),
  );
}

/**
 * Whom the trail names when a change is made again: whoever made it, if the backup has them.
 * @param {import("../../db/database.js").Database} db
 * @param {{ programId: string, actorId: string }} facts as `keepRevocation` sealed them
 * @returns {Promise<import("../audit/trail.service.js").Actor>}
 */
export async function actorOfReplay(db, { programId, actorId }) {
  const [actor] = await listPeople(db, programId, { id: actorId });
  return { id: actor?.id, remark: "made again after a restore" };
}
