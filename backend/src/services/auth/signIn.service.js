import { UNKNOWN_ACCOUNT_MESSAGE } from "@practicum-logbook/domain";
import { findAccount } from "../../db/accounts.queries.js";
import { writeTransaction } from "../../db/database.js";
import { Refusal } from "../../utils/refusal.js";
import { loadReference } from "../sync/reference.service.js";
import { claimCode, mailCode } from "./code.service.js";
import { checkPasskey, passkeySignInOptions } from "./passkey.service.js";
import { startSession } from "./session.service.js";

/** @typedef {import("../../context.js").Context} Context */

const SWITCHED_OFF_MESSAGE = "Your program has switched this login off. Ask your coordinator about it.";

async function requireAccount(db, email) {
  const found = await findAccount(db, email);
  if (!found) throw new Refusal("missing", "unknown_account", UNKNOWN_ACCOUNT_MESSAGE);
  const { disabledAt, ...account } = found;
  if (disabledAt) throw new Refusal("missing", "unknown_account", SWITCHED_OFF_MESSAGE);
  return account;
}

/**
 * Starts signing in with a mailed code.
 * @param {Context} context
 * @param {string} email
 * @returns {Promise<{ digits: number }>} the code's length
 */
export async function sendCode(context, email) {
  return mailCode(context, await requireAccount(context.db, email));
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
    const codeHash = passkey ? null : await claimCode(context, trx, user, { code, deviceId });
    return passkey || codeHash ? startSession(context, trx, { userId: user.id, deviceId, codeHash }) : null;
  });
  if (!tokens) {
    const message = "That code is wrong or has expired. Check it, or ask for a new one.";
    throw new Refusal("unauthenticated", "wrong_code", message);
  }
  const reference = user.role === "student" ? await loadReference(context, context.db, user.id) : {};
  return { ...tokens, user, ...reference };
}
