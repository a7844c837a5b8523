import { assertNoProblems, hashPin, newPinProblem } from "@practicum-logbook/domain";
import { setCurrentPinKey } from "../../config/secretsFile.js";
import { listAllStudentIds } from "../../db/auth/accounts.queries.js";
import { writeTransaction } from "../../db/database.js";
import { lockPins, savePin } from "../../db/signOff/pins.queries.js";
import { listStudentsOfPreceptors } from "../../db/sync/reference.queries.js";
import { nodeCrypto, sameHash } from "../../utils/crypto.js";
import { logReferenceChange } from "../audit/trail.service.js";
import { keepProvedSignOffs } from "../revocations/provedSignOffs.js";
import { keepRevocation } from "../revocations/revocations.service.js";

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../../db/database.js").Database} Database */

const PIN_SET = "PIN set";

async function tellStudents(context, trx, preceptorIds, actor, detail) {
  await logReferenceChange(context, trx, await listStudentsOfPreceptors(trx, preceptorIds), actor, detail);
}

/**
 * Stores a PIN's verifier, which ends any other PIN at once.
 * @param {Context} context
 * @param {Database} trx
 * @param {string} preceptorId
 * @param {string} pin
 * @returns {Promise<object | undefined>} what was stored, unless they had that PIN already
 */
export async function storePin({ clock, secrets }, trx, preceptorId, pin) {
  const pinHash = await hashPin(nodeCrypto, preceptorId, pin);
  const [earlier] = await lockPins(trx, [preceptorId]);
  // Choosing the same PIN again must not void the sign-offs that are still on phones.
  if (earlier?.verifier && sameHash(secrets.unseal(earlier.verifier), pinHash)) return;
  const stored = { preceptorId, verifier: secrets.seal(pinHash), replacedAt: earlier ? clock.now() : null };
  await savePin(trx, stored);
  return stored;
}

/**
 * Sets a PIN from what `storePin` gave.
 * @param {Context} context
 * @param {Database} trx
 * @param {{ id: string }} person
 * @param {object} stored
 * @param {import("../audit/trail.service.js").Actor} actor
 */
export async function saveVerifier(context, trx, { id }, stored, actor) {
  await tellStudents(context, trx, [id], actor, PIN_SET);
  await savePin(trx, stored);
}

/**
 * Sets the caller's own sign-off PIN.
 * @param {Context} context
 * @param {import("../auth/session.service.js").User} user
 * @param {string} pin
 * @throws {import("@practicum-logbook/domain").RuleError} if it is malformed or easy to guess
 */
export async function setPin(context, user, pin) {
  assertNoProblems("weak_pin", { pin: newPinProblem(pin) });
  await writeTransaction(context.db, async (trx) => {
    await tellStudents(context, trx, [user.id], user, PIN_SET);
    const stored = await storePin(context, trx, user.id, pin);
    if (!stored) return;
    await keepProvedSignOffs(context, trx, user);
    await keepRevocation(context, trx, "pin", user, stored);
  });
}

/**
 * Lets the phones of some preceptors' students know that their PINs are locked. This is a transaction of
 * its own: the push that caused the lock holds a PIN, and must not wait for students who wait for that PIN.
 * @param {Context} context
 * @param {string[]} preceptorIds
 * @returns {Promise<void>}
 */
export function announceLocks(context, preceptorIds) {
  return writeTransaction(context.db, (trx) => tellStudents(context, trx, preceptorIds, null, "PIN locked"));
}

/**
 * Starts handing phones another of the server's PIN keys.
 * @param {Context} context
 * @param {string} keyId
 */
export async function rotatePinKey(context, keyId) {
  setCurrentPinKey(context.settings.secretsFile, keyId);
  await writeTransaction(context.db, async (trx) =>
    logReferenceChange(context, trx, await listAllStudentIds(trx), null, "PIN key changed"),
  );
}
