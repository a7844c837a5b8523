import { among } from "../bulk.js";

/** @typedef {import("../database.js").Database} Database */

/**
 * Gives a push token to one user's device, in place of whoever had it and whatever that device had.
 * @param {Database} trx
 * @param {{ userId: string, deviceId: string, pushToken: string, platform: string, registeredAt: number }} device
 * @param {number} mostPerUser the user's devices beyond this many lose their tokens, oldest first
 */
export async function saveDevice(trx, device, mostPerUser) {
  const { userId, deviceId, pushToken } = device;
  await trx("devices").where({ pushToken }).orWhere({ userId, deviceId }).delete();
  const newest = trx("devices").select("deviceId").where({ userId }).orderBy("registeredAt", "desc");
  await trx("devices")
    .where({ userId })
    .whereNotIn("deviceId", newest.limit(mostPerUser - 1))
    .delete();
  await trx("devices").insert(device);
}

/**
 * Stops notifications to a user's device.
 * @param {Database} db
 * @param {{ userId: string, deviceId: string }} device
 */
export async function dropDevice(db, { userId, deviceId }) {
  await db("devices").where({ userId, deviceId }).delete();
}

/**
 * Forgets a token that the push service calls dead, unless its phone has registered it again since.
 * @param {Database} db
 * @param {string} pushToken
 * @param {number} deadAt
 */
export async function dropDeadToken(db, pushToken, deadAt) {
  await db("devices").where({ pushToken }).where("registeredAt", "<=", deadAt).delete();
}

/**
 * Some users' push tokens. A device whose session has run out has none, since it may be in other hands.
 * @param {Database} db
 * @param {Iterable<string>} userIds
 * @param {number} now
 * @returns {Promise<Map<string, string[]>>} by user
 */
export async function findPushTokens(db, userIds, now) {
  const liveSession = db("sessions")
    .where({ userId: db.ref("devices.userId"), deviceId: db.ref("devices.deviceId") })
    .where("expiresAt", ">", now);
  const devices = await db("devices")
    .select("userId", "pushToken")
    .where(among(db, "userId", userIds))
    .whereExists(liveSession);
  const tokens = new Map();
  for (const { userId, pushToken } of devices) tokens.set(userId, [...(tokens.get(userId) ?? []), pushToken]);
  return tokens;
}
