import { MINUTE } from "../utils/time.js";

export const ATTEMPTS_BEFORE_ERROR_BADGE = 10;

/**
 * How long to wait after a number of failed attempts: 1, 2, 4, 8, 16, then 30 minutes.
 * @param {number} attempts 1 or more
 * @returns {number} milliseconds
 */
export function retryDelay(attempts) {
  return Math.min(2 ** (attempts - 1), 30) * MINUTE;
}
