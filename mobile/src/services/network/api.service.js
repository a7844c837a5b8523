import { MINUTE, tokensSchema } from "@practicum-logbook/domain";
import { z } from "zod";
import { ApiError, callServer } from "./http.js";
import { readTokens, removeTokens, storeTokens } from "../session/tokens.js";

// A session token lasts 15 minutes. Renewing it first saves sending a whole batch only to get a 401.
const RENEW_AFTER = 14 * MINUTE;

const PROBE = { method: "GET", url: "/health", reply: z.object({}), timeout: 3000 };

const isUnauthorized = (error) => error.kind === "refused" && error.status === 401;

/**
 * Calls the server as one student, whoever signs in meanwhile.
 * @param {import("../phone.js").Host} host
 * @param {string} studentId
 * @returns {{ call: (request: object) => Promise<any>, close: () => Promise<void> }}
 *   `call` takes what `callServer` takes
 */
export function createStudentApi(host, studentId) {
  const closing = new AbortController();
  let renewal = null;

  async function sendOnce({ signals = [], ...request }) {
    if (closing.signal.aborted) throw new ApiError("signed_out");
    return callServer(host, { ...request, signals: [closing.signal, ...signals] });
  }

  // A network that drops one request, such as a long upload, fails just as no network does. Taken for
  // that, the request would go again unchanged for ever, and hold back all behind it.
  async function send(request) {
    try {
      return await sendOnce(request);
    } catch (error) {
      if (error.kind !== "offline" || request.signals?.some(({ aborted }) => aborted)) throw error;
      const [{ status }] = await Promise.allSettled([sendOnce(PROBE)]);
      throw status === "fulfilled" ? new ApiError("cut") : error;
    }
  }

  async function currentTokens() {
    const tokens = await readTokens(host, studentId);
    if (!tokens) throw new ApiError("signed_out");
    return tokens;
  }

  async function exchange(stale, timeout) {
    const tokens = await currentTokens();
    if (tokens.sessionToken !== stale.sessionToken) return tokens;
    const data = { refreshToken: tokens.refreshToken };
    try {
      const reply = await send({ method: "POST", url: "/auth/refresh", data, reply: tokensSchema, timeout });
      return await storeTokens(host, studentId, reply);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      await removeTokens(host, studentId);
      throw new ApiError("signed_out");
    }
  }

  function renew(stale, timeout) {
    renewal ??= exchange(stale, timeout).finally(() => (renewal = null));
    return renewal;
  }

  return {
    async call(request) {
      let tokens = await currentTokens();
      // A token from the future means that the clock was set back, and its true age is unknown.
      if (Math.abs(host.clock.now() - tokens.receivedAt) > RENEW_AFTER)
        tokens = await renew(tokens, request.timeout);
      try {
        return await send({ ...request, token: tokens.sessionToken });
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
        return send({ ...request, token: (await renew(tokens, request.timeout)).sessionToken });
      }
    },
    async close() {
      closing.abort();
      await Promise.allSettled([renewal]);
    },
  };
}
