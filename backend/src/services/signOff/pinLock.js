import { LIMITS } from "@practicum-logbook/domain";
import { nextMidnight, utcStamp } from "../../utils/time.js";

/** @typedef {import("../../db/signOff/pins.queries.js").Pin} Pin */

const LAST_MS_OF_A_SECOND = 999;

/**
 * When a PIN's lock lifts.
 * @param {Pick<Pin, "failures" | "failuresExpireAt">} pin
 * @param {number} now
 * @returns {string | null} `null` unless it is locked
 */
export function lockedUntil({ failures, failuresExpireAt }, now) {
  return failures >= LIMITS.pinFailuresPerDay && now < failuresExpireAt ? utcStamp(failuresExpireAt) : null;
}

/**
 * Counts a wrong guess against the program's current day.
 * @param {Pin} pin
 * @param {number} now
 * @param {string} timeZone
 */
export function countFailure(pin, now, timeZone) {
  if (now >= pin.failuresExpireAt)
    Object.assign(pin, { failures: 0, failuresExpireAt: nextMidnight(now, timeZone) });
  pin.failures++;
}

/**
 * Tells whether a sign-off says it was made before the preceptor last replaced their PIN.
 * A time written to the second may mean any moment in that second.
 * @param {Pin} pin
 * @param {string} signedAt
 * @returns {boolean}
 */
export function predatesPin({ replacedAt }, signedAt) {
  const latest = Date.parse(signedAt) + (signedAt.includes(".") ? 0 : LAST_MS_OF_A_SECOND);
  return replacedAt !== null && latest < replacedAt;
}
