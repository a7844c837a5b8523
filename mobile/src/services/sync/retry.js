import { retryDelay } from "@practicum-logbook/domain";
import { ApiError } from "../network/http.js";

/**
 * Tells whether a queue item or upload has waited out its last failure.
 * @param {{ failedAt: number | null, retryAt: number | null }} work
 * @param {number} now
 * @returns {boolean}
 */
export function isDue({ failedAt, retryAt }, now) {
  // A failure in the future means that the clock has jumped back.
  return retryAt === null || retryAt <= now || now < failedAt;
}

/**
 * The retry fields of a queue item or upload after one more failed attempt.
 * @param {{ attempts: number, lastCode: string | null }} work
 * @param {{ message: string, code?: string, retryAfter?: number }} error
 * @param {number} now
 * @returns {{ attempts: number, lastError: string, lastCode: string | null, failedAt: number, retryAt: number }}
 */
export function afterFailure({ attempts, lastCode }, { message, code = null, retryAfter = 0 }, now) {
  // One cut is most often a blink of the signal, so only a second in a row waits.
  const backoff = code === "cut" && lastCode !== "cut" ? 0 : retryDelay(attempts + 1);
  const wait = Math.min(Math.max(backoff, retryAfter), retryDelay(Infinity));
  return { attempts: attempts + 1, lastError: message, lastCode: code, failedAt: now, retryAt: now + wait };
}

/**
 * Tells whether an error counts as a failed attempt. No connection and no session don't: they end the run.
 * @param {Error} error
 * @returns {boolean}
 */
export function countsAsAttempt(error) {
  return error instanceof ApiError && error.kind !== "offline" && error.kind !== "signed_out";
}

/**
 * Tells whether a failure may come from what was sent, so that the run should go on to other things.
 * @param {ApiError} error
 * @returns {boolean}
 */
export function othersMayGetThrough({ status }) {
  return [400, 413, 500].includes(status);
}

/**
 * Tells whether the link may not carry a request or reply of that size, so that the next should be smaller.
 * @param {Error} error
 * @returns {boolean}
 */
export function mayBeTooLong({ kind }) {
  return kind === "timeout" || kind === "cut";
}
