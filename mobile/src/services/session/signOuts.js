import { z } from "zod";
import { ApiError, callServer } from "../network/http.js";

/** @typedef {import("../phone.js").Host} Host */

// The session tokens of sign-outs that the server has yet to hear of. Once one has expired, that is all it can do.
const OWED = "owed-sign-outs";
const SIGN_OUT = { method: "POST", url: "/auth/sign-out", data: {}, reply: z.object({}), timeout: 4000 };

const owed = async ({ secrets }) => JSON.parse((await secrets.get(OWED)) ?? "[]");
const keep = ({ secrets }, tokens) =>
  tokens.length > 0 ? secrets.set(OWED, JSON.stringify(tokens)) : secrets.remove(OWED);

async function hasEnded(host, token) {
  try {
    await callServer(host, { ...SIGN_OUT, token });
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return error.kind === "refused" && error.status === 401;
  }
}

/**
 * Notes that a session is to be ended on the server.
 * @param {Host} host
 * @param {string} sessionToken
 */
export async function oweSignOut(host, sessionToken) {
  await keep(host, [...new Set([...(await owed(host)), sessionToken])]);
}

/**
 * Tells the server of each sign-out that it has yet to hear of. One that fails is kept for next time.
 * @param {Host} host
 */
export async function finishSignOuts(host) {
  for (const token of await owed(host)) {
    if (await hasEnded(host, token))
      await keep(
        host,
        (await owed(host)).filter((other) => other !== token),
      );
  }
}
