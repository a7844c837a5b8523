import { randomInt } from "node:crypto";
import { CODE_DIGITS, DAY, MINUTE } from "@practicum-logbook/domain";
import { lockAddress } from "../../db/auth/accounts.queries.js";
import { writeTransaction } from "../../db/database.js";
import {
  insertAttempt,
  insertCode,
  listAttemptExpiries,
  listCodes,
  updateCode,
} from "../../db/auth/signIn.queries.js";
import { sameHash } from "../../utils/crypto.js";
import { tooOften } from "../../utils/refusal.js";
import { queueMail } from "../messaging/outbox.service.js";

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {{ id: string, email: string }} Account */

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const ALLOWANCES = {
  code: {
    most: 5,
    within: 15 * MINUTE,
    message: "Too many codes were asked for. Use one that was sent, or wait 15 minutes.",
  },
  wrongTry: {
    most: 10,
    within: DAY,
    message: "Too many wrong codes were tried. Ask for a new code, which will be a longer one.",
  },
};

async function waitFor(trx, { email }, kind, now) {
  const expiries = await listAttemptExpiries(trx, email, kind, now);
  return (expiries.at(-ALLOWANCES[kind].most) ?? now) - now;
}

async function assertAllowance(trx, account, kind, now) {
  const wait = await waitFor(trx, account, kind, now);
  if (wait > 0) throw tooOften("too_many_tries", ALLOWANCES[kind].message, wait);
}

const useAllowance = (trx, { id: userId, email }, kind, now) =>
  insertAttempt(trx, { userId, email, kind, expiresAt: now + ALLOWANCES[kind].within }, now);

// Keyed, since a million codes are soon tried against a plain hash. A corrected address voids the code.
const hashCode = (secrets, { id, email }, code) => secrets.keyedHash("code", id, email, code);

const isGuessable = (code) => code.length === CODE_DIGITS.short;

function codeMail(code) {
  const shown = isGuessable(code)
    ? code
    : `${code.match(/\d{4}/g).join(" ")}\n\nIt is a long one because many wrong codes were tried for your login.`;
  return {
    subject: "Your Practicum Logbook sign-in code",
    text:
      `Your sign-in code is ${shown}\n\n` +
      `It works once, for ${CODE_MINUTES} minutes. Never give it to anyone.\n` +
      "If you did not ask for it, you need do nothing.\n",
  };
}

/**
 * Mails a new sign-in code. Earlier ones go on working, since mail can be slow. Past the limit on wrong
 * tries the code is too long to guess, so that a stranger's guesses lock nobody out.
 * @param {Context} context
 * @param {Account} account
 * @returns {Promise<{ digits: number }>} the code's length
 */
export function mailCode(context, account) {
  const userId = account.id;
  return writeTransaction(context.db, async (trx) => {
    await lockAddress(trx, account.email);
    const now = context.clock.now();
    await assertAllowance(trx, account, "code", now);
    await useAllowance(trx, account, "code", now);

    const digits = (await waitFor(trx, account, "wrongTry", now)) > 0 ? CODE_DIGITS.long : CODE_DIGITS.short;
    const code = Array.from({ length: digits }, () => randomInt(10)).join("");
    const expiresAt = now + CODE_MINUTES * MINUTE;
    const codeHash = hashCode(context.secrets, account, code);
    const triesLeft = isGuessable(code) ? TRIES_PER_CODE : null;
    await insertCode(trx, { userId, codeHash, triesLeft, deviceId: null, expiresAt }, now);
    await queueMail(context, trx, [{ to: account.email, ...codeMail(code), urgent: true, expiresAt }]);
    return { digits };
  });
}

/**
 * Checks a typed code. A right one is kept for this device alone, whose reply may be lost, and ends when
 * the session that it starts is first used.
 * @param {Context} context
 * @param {import("../../db/database.js").Database} trx
 * @param {Account} account
 * @param {{ code: string, deviceId: string }} typed
 * @returns {Promise<string | null>} its hash. A wrong code doesn't throw, so that its count is committed.
 */
export async function claimCode({ clock, secrets }, trx, account, { code, deviceId }) {
  const { email } = account;
  await lockAddress(trx, email);
  const now = clock.now();
  if (isGuessable(code)) await assertAllowance(trx, account, "wrongTry", now);
  const codes = await listCodes(trx, email, deviceId, now);
  const match = codes.find(({ userId: id, codeHash }) =>
    sameHash(codeHash, hashCode(secrets, { id, email }, code)),
  );
  if (match) {
    await updateCode(trx, match, { deviceId });
    return match.codeHash;
  }
  const guessedAt = isGuessable(code) ? codes.filter(({ triesLeft }) => triesLeft !== null) : [];
  for (const tried of guessedAt) await updateCode(trx, tried, { triesLeft: tried.triesLeft - 1 });
  if (guessedAt.length > 0) await useAllowance(trx, account, "wrongTry", now);
  return null;
}
