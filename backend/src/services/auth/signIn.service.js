import { UNKNOWN_ACCOUNT_MESSAGE } from "@practicum-logbook/domain";
import { listLogins, lockAddress } from "../../db/auth/accounts.queries.js";
import { writeTransaction } from "../../db/database.js";
import { notFound, Refusal } from "../../utils/refusal.js";
import { loadReference } from "../sync/reference.service.js";
import { claimCode, mailCode } from "./code.service.js";
import { checkPasskey, passkeySignInOptions } from "./passkey.service.js";
import { startSession } from "./session.service.js";

/** @typedef {import("../../context.js").Context} Context */

const SWITCHED_OFF_MESSAGE = "Your program has switched this login off. Ask your coordinator about it.";

const isOn = ({ disabledAt }) => !disabledAt;

async function requireLogins(db, email) {
  const logins = await listLogins(db, email);
  if (logins.length === 0) throw new Refusal("missing", "unknown_account", UNKNOWN_ACCOUNT_MESSAGE);
  if (!logins.some(isOn)) throw new Refusal("missing", "unknown_account", SWITCHED_OFF_MESSAGE);
  return logins.filter(isOn);
}

async function openableLogins(db, { id, email, provedEmail }) {
  const logins = (await listLogins(db, email)).filter(isOn);
  return logins.filter((login) => login.id === id || login.email === provedEmail);
}

/**
 * Starts signing in with a mailed code.
 * @param {Context} context
 * @param {string} email
 * @returns {Promise<{ digits: number }>} the code's length
 */
export async function sendCode(context, email) {
  return mailCode(context, (await requireLogins(context.db, email))[0]);
}

/**
 * Starts signing in with a passkey.
 * @param {Context} context
 * @param {string} email
 * @returns {Promise<object>} WebAuthn options
 */
export async function offerPasskey(context, email) {
  return passkeySignInOptions(context, await requireLogins(context.db, email));
}

/**
 * The programs that the caller's session can open. A passkey, unlike a mailed code, shows only who held one
 * login, so it opens no other.
 * @param {import("../../db/database.js").Database} db
 * @param {{ id: string, email: string, provedEmail: string | null }} user
 * @returns {Promise<{ id: string, name: string, role: string }[]>} by name
 */
export async function listPrograms(db, user) {
  return (await openableLogins(db, user))
    .map(({ programId, programName, role }) => ({ id: programId, name: programName, role }))
    .sort((one, other) => one.name.localeCompare(other.name));
}

async function welcome(context, { id, name, email, role }, provedEmail, tokens) {
  const programs = await listPrograms(context.db, { id, email, provedEmail });
  const reference = role === "student" ? await loadReference(context, context.db, id) : {};
  return { ...tokens, user: { id, name, email, role }, programs, ...reference };
}

/**
 * Signs someone in with a code, to the program that they used last, or with a passkey.
 * @param {Context} context
 * @param {{ email: string, deviceId: string, code?: string, passkey?: object }} proof
 * @returns {Promise<object>} the tokens, the user, their `programs` and, for a student, the reference data
 */
export async function signIn(context, { email, deviceId, code, passkey }) {
  const logins = await requireLogins(context.db, email);
  const user = passkey ? await checkPasskey(context, logins, passkey) : logins[0];
  const provedEmail = passkey ? null : email;
  const tokens = await writeTransaction(context.db, async (trx) => {
    const codeHash = passkey ? null : await claimCode(context, trx, user, { code, deviceId });
    const session = { userId: user.id, deviceId, codeHash, provedEmail };
    return passkey || codeHash ? startSession(context, trx, session) : null;
  });
  if (!tokens) {
    const message = "That code is wrong or has expired. Check it, or ask for a new one.";
    throw new Refusal("unauthenticated", "wrong_code", message);
  }
  return welcome(context, user, provedEmail, tokens);
}

/**
 * Starts a session for the caller's login in another program. The one that they have goes on.
 * @param {Context} context
 * @param {import("./session.service.js").User} user
 * @param {string} programId
 * @returns {Promise<object>} the same as signing in
 */
export async function switchProgram(context, user, programId) {
  const { deviceId, provedEmail } = user;
  const { login, tokens } = await writeTransaction(context.db, async (trx) => {
    await lockAddress(trx, user.email);
    const login = (await openableLogins(trx, user)).find((other) => other.programId === programId);
    if (!login) throw notFound("program");
    const session = { userId: login.id, deviceId, codeHash: null, provedEmail };
    return { login, tokens: await startSession(context, trx, session) };
  });
  return welcome(context, login, provedEmail, tokens);
}
