import { versionOfUser } from "../program/curriculum.queries.js";

/** @typedef {import("../database.js").Database} Database */

const TOKENS_PER_SESSION = 50;

/**
 * The user of a session, unless it has ended or their login is switched off.
 * @param {Database} db
 * @param {string} sessionId
 * @returns {Promise<object | undefined>}
 */
export function findSessionUser(db, sessionId) {
  return db("sessions")
    .join("users", "users.id", "userId")
    .join("programs", "programs.id", "programId")
    .where("sessions.id", sessionId)
    .whereNull("disabledAt")
    .first(
      ...["users.id", "users.name", "email", "role", "programId", "timeZone", versionOfUser(db)],
      ...[
        "sessions.id as sessionId",
        "deviceId",
        "provedEmail",
        "codeHash",
        "lastSyncAt",
        "logSeq",
        "logHash",
      ],
    );
}

/**
 * Stores a new session, and forgets that user's expired ones.
 * @param {Database} trx
 * @param {{ id: string, userId: string, deviceId: string, codeHash: string | null, provedEmail: string | null, expiresAt: number }} session
 * @param {number} now
 */
export async function insertSession(trx, session, now) {
  await trx("sessions").where({ userId: session.userId }).where("expiresAt", "<=", now).delete();
  await trx("sessions").insert(session);
}

/**
 * Stores a refresh token's hash.
 * @param {Database} trx
 * @param {{ hash: string, sessionId: string, parentHash: string | null, expiresAt: number }} token
 */
export async function insertRefreshToken(trx, token) {
  await trx("refreshTokens").insert(token);
}

/**
 * Finds a refresh token that has not expired.
 * @param {Database} db
 * @param {string} hash
 * @param {number} now
 * @returns {Promise<{ hash: string, sessionId: string, parentHash: string | null } | undefined>}
 */
export function findRefreshToken(db, hash, now) {
  return db("refreshTokens").where({ hash }).where("expiresAt", ">", now).first();
}

/**
 * Notes a refresh token's use: it and its session last longer, and the token that it came from ends.
 * @param {Database} trx
 * @param {{ hash: string, sessionId: string, parentHash: string | null }} token
 * @param {number} expiresAt
 */
export async function renewRefreshToken(trx, { hash, sessionId, parentHash }, expiresAt) {
  await trx("sessions").where({ id: sessionId }).update({ expiresAt });
  await trx("refreshTokens").where({ hash }).update({ expiresAt });
  const others = () => trx("refreshTokens").where({ sessionId }).whereNot({ hash });
  const newest = others().orderBy("expiresAt", "desc").limit(TOKENS_PER_SESSION).select("hash");
  await others()
    .where((ended) => ended.where({ hash: parentHash }).orWhereNotIn("hash", newest))
    .delete();
}

/**
 * Tells whether a session's user has signed in on its device again since it was last renewed.
 * @param {Database} db
 * @param {{ sessionId: string, userId: string, deviceId: string }} session
 * @returns {Promise<boolean>}
 */
export async function isSuperseded(db, { sessionId, userId, deviceId }) {
  const ends = db("sessions").where({ id: sessionId }).select("expiresAt");
  return Boolean(await db("sessions").where({ userId, deviceId }).where("expiresAt", ">", ends).first("id"));
}

/**
 * Ends a session, with its tokens.
 * @param {Database} trx
 * @param {string} id
 */
export async function deleteSession(trx, id) {
  await trx("sessions").where({ id }).delete();
}
