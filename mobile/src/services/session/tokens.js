const keyOf = (studentId) => `tokens.${studentId}`;

/** @typedef {{ sessionToken: string, refreshToken: string, receivedAt: number }} Tokens */

/**
 * A student's tokens, if they have any.
 * @param {import("../phone.js").Host} host
 * @param {string} studentId
 * @returns {Promise<Tokens | null>}
 */
export async function readTokens({ secrets }, studentId) {
  return JSON.parse((await secrets.get(keyOf(studentId))) ?? "null");
}

/**
 * Keeps a student's tokens in the device's secure store.
 * @param {import("../phone.js").Host} host
 * @param {string} studentId
 * @param {{ sessionToken: string, refreshToken: string }} reply
 * @returns {Promise<Tokens>}
 */
export async function storeTokens({ secrets, clock }, studentId, { sessionToken, refreshToken }) {
  const tokens = { sessionToken, refreshToken, receivedAt: clock.now() };
  await secrets.set(keyOf(studentId), JSON.stringify(tokens));
  return tokens;
}

/**
 * Forgets a student's tokens.
 * @param {import("../phone.js").Host} host
 * @param {string} studentId
 */
export function removeTokens({ secrets }, studentId) {
  return secrets.remove(keyOf(studentId));
}
