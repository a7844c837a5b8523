import { randomBytes } from "node:crypto";
import { DAY, MINUTE } from "@practicum-logbook/domain";
import jwt from "jsonwebtoken";
import { writeTransaction } from "../../db/database.js";
import { dropDevice } from "../../db/devices.queries.js";
import {
  deleteSession,
  findRefreshToken,
  findSessionUser,
  insertRefreshToken,
  insertSession,
  renewRefreshToken,
} from "../../db/sessions.queries.js";
import { newServerId, sha256Hex } from "../../utils/crypto.js";
import { Refusal } from "../../utils/refusal.js";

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
 */

const SESSION_TOKEN_LIFE = 15 * MINUTE;
const REFRESH_TOKEN_LIFE = 30 * DAY;
const ALGORITHM = "HS256";

const seconds = (ms) => Math.floor(ms / 1000);
const signedOut = () => new Refusal("unauthenticated", "unauthenticated", "Sign in to go on.");

async function issueTokens({ clock, secrets }, trx, sessionId, parentHash) {
  const now = clock.now();
  const refreshToken = randomBytes(32).toString("base64url");
  const expiresAt = now + REFRESH_TOKEN_LIFE;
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
 * @param {string} userId
 * @param {string} deviceId
 * @returns {Promise<Tokens>}
 */
export async function startSession(context, trx, userId, deviceId) {
  const now = context.clock.now();
  const id = newServerId();
  await insertSession(trx, { id, userId, deviceId, expiresAt: now + REFRESH_TOKEN_LIFE }, now);
  return issueTokens(context, trx, id, null);
}

function sessionIdIn({ clock, secrets }, sessionToken) {
  try {
    const checks = { algorithms: [ALGORITHM], clockTimestamp: seconds(clock.now()) };
    return jwt.verify(sessionToken, secrets.sessionKey, checks).sid;
  } catch {
    throw signedOut();
  }
}

/**
 * Finds who holds a session token. The database is asked each time, so sign-out takes effect at once.
 * @param {Context} context
 * @param {string | undefined} sessionToken
 * @returns {Promise<User>}
 * @throws {Refusal} unless the token is valid
 */
export async function authenticate(context, sessionToken) {
  const user = await findSessionUser(context.db, sessionIdIn(context, sessionToken));
  if (!user) throw signedOut();
  return user;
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
    await renewRefreshToken(trx, token, now + REFRESH_TOKEN_LIFE);
    if (!(await findSessionUser(trx, token.sessionId))) throw signedOut();
    return issueTokens(context, trx, token.sessionId, token.hash);
  });
}

/**
 * Ends the caller's session and stops notifications to that device.
 * @param {Context} context
 * @param {User} user
 * @returns {Promise<void>}
 */
export function signOut({ db }, { id, sessionId, deviceId }) {
  return writeTransaction(db, async (trx) => {
    await deleteSession(trx, sessionId);
    await dropDevice(trx, { userId: id, deviceId });
  });
}
