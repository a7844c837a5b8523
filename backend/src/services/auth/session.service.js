import { randomBytes } from "node:crypto";
import { MINUTE, SESSION_LIFE } from "@practicum-logbook/domain";
import jwt from "jsonwebtoken";
import { updateOpenedAt } from "../../db/auth/accounts.queries.js";
import { writeTransaction } from "../../db/database.js";
import { dropDevice } from "../../db/messaging/devices.queries.js";
import {
  deleteSession,
  findRefreshToken,
  findSessionUser,
  insertRefreshToken,
  insertSession,
  isSuperseded,
  renewRefreshToken,
} from "../../db/auth/sessions.queries.js";
import { spendCode } from "../../db/auth/signIn.queries.js";
import { newServerId, sha256Hex } from "../../utils/crypto.js";
import { Refusal } from "../../utils/refusal.js";
import { keepRevocation } from "../revocations/revocations.service.js";

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {{ sessionToken: string, refreshToken: string }} Tokens */

/**
 * @typedef {object} User the caller of a request
 * @property {string} id
 * @property {string} name
 * @property {string} email
 * @property {"student" | "preceptor" | "instructor" | "coordinator"} role
 * @property {string} programId
 * @property {string} timeZone the program's
 * @property {string} sessionId
 * @property {string} deviceId
 * @property {string | null} provedEmail the address that a mailed code proved for this session
 */

const SESSION_TOKEN_LIFE = 15 * MINUTE;
const ALGORITHM = "HS256";

const seconds = (ms) => Math.floor(ms / 1000);
const signedOut = () => new Refusal("unauthenticated", "unauthenticated", "Sign in to go on.");

async function issueTokens({ clock, secrets }, trx, sessionId, parentHash) {
  const now = clock.now();
  const refreshToken = randomBytes(32).toString("base64url");
  const expiresAt = now + SESSION_LIFE;
  await insertRefreshToken(trx, { hash: sha256Hex(refreshToken), sessionId, parentHash, expiresAt });
  const sessionToken = jwt.sign({ sid: sessionId, iat: seconds(now) }, secrets.sessionKey, {
    algorithm: ALGORITHM,
    expiresIn: seconds(SESSION_TOKEN_LIFE),
    jwtid: newServerId(),
  });
  return { sessionToken, refreshToken };
}

/**
 * Starts a session for a user who has proved who they are.
 * @param {Context} context
 * @param {import("../../db/database.js").Database} trx
 * @param {{ userId: string, deviceId: string, codeHash: string | null, provedEmail: string | null }} signIn
 * @returns {Promise<Tokens>}
 */
export async function startSession(context, trx, signIn) {
  const now = context.clock.now();
  const id = newServerId();
  await insertSession(trx, { id, ...signIn, expiresAt: now + SESSION_LIFE }, now);
  await updateOpenedAt(trx, signIn.userId, now);
  return issueTokens(context, trx, id, null);
}

function sessionIdIn({ clock, secrets }, sessionToken, ignoreExpiration = false) {
  try {
    const checks = { algorithms: [ALGORITHM], clockTimestamp: seconds(clock.now()), ignoreExpiration };
    return jwt.verify(sessionToken, secrets.sessionKey, checks).sid;
  } catch {
    throw signedOut();
  }
}

// A session's first use shows that the reply to its sign-in arrived, so its code is no longer needed.
async function userOf(db, sessionId, write) {
  const found = await findSessionUser(db, sessionId);
  if (!found) throw signedOut();
  const { codeHash, ...user } = found;
  if (codeHash) await write((trx) => spendCode(trx, { sessionId, email: user.email, codeHash }));
  return user;
}

/**
 * Finds who holds a session token. The database is asked each time, so sign-out takes effect at once.
 * @param {Context} context
 * @param {string | undefined} sessionToken
 * @returns {Promise<User>}
 * @throws {Refusal} unless the token is valid
 */
export async function authenticate(context, sessionToken) {
  const { db } = context;
  return userOf(db, sessionIdIn(context, sessionToken), (work) => writeTransaction(db, work));
}

/**
 * Issues new tokens. The old refresh token works until a new one is used, so a lost reply signs nobody out.
 * @param {Context} context
 * @param {string} refreshToken
 * @returns {Promise<Tokens>}
 */
export function refreshSession(context, refreshToken) {
  return writeTransaction(context.db, async (trx) => {
    const now = context.clock.now();
    const token = await findRefreshToken(trx, sha256Hex(refreshToken), now);
    if (!token) throw signedOut();
    // Renewing locks the session, so a sign-out at the same moment is seen by the check after it.
    await renewRefreshToken(trx, token, now + SESSION_LIFE);
    await userOf(trx, token.sessionId, (work) => work(trx));
    return issueTokens(context, trx, token.sessionId, token.hash);
  });
}

/**
 * Stores a sign-out.
 * @param {Context} _context
 * @param {import("../../db/database.js").Database} trx
 * @param {{ id: string }} user
 * @param {{ sessionId: string, deviceId: string, isBack: boolean }} ended `isBack` if they have signed in there again
 */
export async function endSession(_context, trx, { id: userId }, { sessionId, deviceId, isBack }) {
  await deleteSession(trx, sessionId);
  if (!isBack) await dropDevice(trx, { userId, deviceId });
}

/**
 * Ends a session and stops notifications to its device. Its token may have expired, so a device that signs
 * out with no signal can finish later without keeping a token that opens anything.
 * @param {Context} context
 * @param {string | undefined} sessionToken
 * @throws {Refusal} if the session has ended already
 */
export async function signOut(context, sessionToken) {
  const sessionId = sessionIdIn(context, sessionToken, true);
  await writeTransaction(context.db, async (trx) => {
    const user = await userOf(trx, sessionId, (work) => work(trx));
    const { id: userId, deviceId } = user;
    const ended = { sessionId, deviceId, isBack: await isSuperseded(trx, { sessionId, userId, deviceId }) };
    await endSession(context, trx, user, ended);
    await keepRevocation(context, trx, "session", user, ended);
  });
}
