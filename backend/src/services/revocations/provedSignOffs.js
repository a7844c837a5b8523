import { answersOf, subjectOf } from "@practicum-logbook/domain";
import { listProvedLists } from "../../db/revocations/revocations.queries.js";
import { listProvedByPin } from "../../db/signOff/pins.queries.js";
import { utcStamp } from "../../utils/time.js";
import { keepRevocation } from "./revocations.service.js";

// After a restore, a phone with no sealed copy sends its sign-offs again. Their PIN may have ended since they
// counted, so a hash of each is kept when it ends. Exactly those count again, and the PIN makes no new one.

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../../db/database.js").Database} Database */

const HASH_LENGTH = 24;

function hashOf(secrets, signOff, recordId, answers) {
  const { id, preceptorId, decision, comment, signedAt, signatureId, contentHash } = signOff;
  const said = [id, preceptorId, decision, comment, signedAt, signatureId, contentHash];
  return secrets.keyedHash("proved", said, recordId, answers).slice(0, HASH_LENGTH);
}

/**
 * Keeps the sign-offs that a signer's PIN has proved since they were last kept.
 * @param {Context} context
 * @param {Database} trx the one that ends the PIN or its login
 * @param {{ id: string, programId: string, name: string }} signer
 */
export async function keepProvedSignOffs(context, trx, signer) {
  const since = (await listProvedLists(trx, [signer.id])).at(-1)?.at ?? 0;
  const proved = await listProvedByPin(trx, signer.id, utcStamp(since));
  const hashes = proved.map((row) => hashOf(context.secrets, row, row.recordId, row.answers));
  if (hashes.length > 0) await keepRevocation(context, trx, "proved", signer, { hashes });
}

/**
 * Finds which of some pushed sign-offs had counted before their PIN or login ended.
 * @param {Context["secrets"]} secrets
 * @param {Database} db
 * @param {object[]} signOffs
 * @returns {Promise<Map<object, { id: string, name: string, role: string } | undefined>>} the signer of each that had
 */
export async function findProvedSigners(secrets, db, signOffs) {
  if (signOffs.length === 0) return new Map();
  const lists = await listProvedLists(db, new Set(signOffs.map(({ preceptorId }) => preceptorId)));
  const signers = new Map();
  for (const { sealed, id, name, role } of lists) {
    for (const hash of JSON.parse(secrets.unseal(sealed)).change.hashes)
      signers.set(hash, { id, name, role });
  }
  const hashOfPushed = (signOff) =>
    hashOf(secrets, signOff, subjectOf(signOff).recordId, JSON.stringify(answersOf(signOff)) ?? null);
  return new Map(signOffs.map((signOff) => [signOff, signers.get(hashOfPushed(signOff))]));
}
