import { randomInt } from "node:crypto";
import { DAY, MINUTE, UNKNOWN_ACCOUNT_MESSAGE } from "@practicum-logbook/domain";
import { findAccount, lockAccount } from "../../db/accounts.queries.js";
import { writeTransaction } from "../../db/database.js";
import {
  deleteCode,
  findCode,
  insertAttempt,
  listAttemptExpiries,
  saveCode,
} from "../../db/signIn.queries.js";
import { sameHash } from "../../utils/crypto.js";
import { queueMail } from "../messaging/outbox.service.js";
import { checkPasskey, passkeySignInOptions } from "./passkey.service.js";
import { loadReference } from "../sync/reference.service.js";
import { Refusal, tooOften } from "../../utils/refusal.js";
import { startSession } from "./session.service.js";

/** @typedef {import("../../context.js").Context} Context */

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const ALLOWANCES = {
  code: { most: 5, within: 15 * MINUTE, message: "Too many codes were asked for. Wait 15 minutes." },
  wrongTry: {
    most: 10,
    within: DAY,
    message: "Too many wrong codes were tried. Use a passkey, or wait a day.",
  },
};

async function requireAccount(db, email) {
  const account = await findAccount(db, email);
  if (!account) throw new Refusal("missing", "unknown_account", UNKNOWN_ACCOUNT_MESSAGE);
  return account;
}

async function assertAllowance(trx, userId, kind, now) {
  const { most, message } = ALLOWANCES[kind];
  const expiries = await listAttemptExpiries(trx, userId, kind, now);
  if (expiries.length >= most) throw tooOften("too_many_tries", message, expiries.at(-most) - now);
}

const useAllowance = (trx, userId, kind, now) =>
  insertAttempt(trx, { userId, kind, expiresAt: now + ALLOWANCES[kind].within }, now);

// Keyed, since a million codes are soon tried against a plain hash. A corrected address voids the code.
const hashCode = (secrets, { id, email }, code) => secrets.keyedHash("code", id, email, code);

const codeMail = (code) => ({
  subject: "Your Practicum Logbook sign-in code",
  text:
    `Your sign-in code is ${code}\n\n` +
    `It works once, for ${CODE_MINUTES} minutes. Never give it to anyone.\n` +
    "If you did not ask for it, you need do nothing.\n",
});

/**
 * Mails a new sign-in code, which ends the last one.
 * @param {Context} context
 * @param {string} email
 */
export async function sendCode(context, email) {
  const account = await requireAccount(context.db, email);
  const userId = account.id;
  await writeTransaction(context.db, async (trx) => {
    await lockAccount(trx, userId);
    const now = context.clock.now();
    await assertAllowance(trx, userId, "wrongTry", now);
    await assertAllowance(trx, userId, "code", now);
    await useAllowance(trx, userId, "code", now);

    const code = String(randomInt(1_000_000)).padStart(6, "0");
    const expiresAt = now + CODE_MINUTES * MINUTE;
    await saveCode(trx, {
      userId,
      codeHash: hashCode(context.secrets, account, code),
      wrongTries: 0,
      expiresAt,
    });
    await queueMail(context, trx, [{ to: account.email, ...codeMail(code), urgent: true, expiresAt }]);
  });
}

// A wrong code returns false instead of throwing, so that its count is committed.
async function spendCode({ clock, secrets }, trx, account, typed) {
  const userId = account.id;
  await lockAccount(trx, userId);
  const now = clock.now();
  await assertAllowance(trx, userId, "wrongTry", now);
  const code = await findCode(trx, userId, now);
  if (!code || code.wrongTries >= TRIES_PER_CODE) return false;
  if (sameHash(code.codeHash, hashCode(secrets, account, typed))) {
    await deleteCode(trx, userId);
    return true;
  }
  await saveCode(trx, { ...code, wrongTries: code.wrongTries + 1 });
  await useAllowance(trx, userId, "wrongTry", now);
  return false;
}

/**
 * Starts signing in with a passkey.
 * @param {Context} context
 * @param {string} email
 * @returns {Promise<object>} WebAuthn options
 */
export async function offerPasskey(context, email) {
  return passkeySignInOptions(context, await requireAccount(context.db, email));
}

/**
 * Signs someone in with a code or a passkey.
 * @param {Context} context
 * @param {{ email: string, deviceId: string, code?: string, passkey?: object }} proof
 * @returns {Promise<object>} the tokens, the user and, for a student, the reference data
 */
export async function signIn(context, { email, deviceId, code, passkey }) {
  const user = await requireAccount(context.db, email);
  if (passkey) await checkPasskey(context, user, passkey);
  const tokens = await writeTransaction(context.db, async (trx) => {
    const isProved = passkey || (await spendCode(context, trx, user, code));
    return isProved ? startSession(context, trx, user.id, deviceId) : null;
  });
  if (!tokens) {
    const message = "That code is wrong or has expired. Check it, or ask for a new one.";
    throw new Refusal("unauthenticated", "wrong_code", message);
  }
  const reference = user.role === "student" ? await loadReference(context, context.db, user.id) : {};
  return { ...tokens, user, ...reference };
}
