import { TZDate, tzOffset } from "@date-fns/tz";
import { MINUTE } from "@practicum-logbook/domain";
import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { startOfDay } from "date-fns/startOfDay";

/**
 * Writes a moment as the server stores and sends it, in UTC.
 * @param {number} moment
 * @returns {string}
 */
export const utcStamp = (moment) => new Date(moment).toISOString();

/**
 * When the next day begins in a time zone.
 * @param {number} moment
 * @param {string} timeZone
 * @returns {number}
 */
export const nextMidnight = (moment, timeZone) =>
  startOfDay(addDays(new TZDate(moment, timeZone), 1)).getTime();

/**
 * The date in a time zone at a moment.
 * @param {string} timeZone
 * @param {number} moment
 * @returns {string}
 */
export const todayIn = (timeZone, moment) => lightFormat(new TZDate(moment, timeZone), "yyyy-MM-dd");

/**
 * Makes a reader of the time that a wall clock showed. A phone's time stays as it was written, and the server's,
 * which is in UTC, moves to a zone. Only the date and time of the result mean anything.
 * @param {string} timeZone
 * @returns {(stamp: string) => string}
 */
export function wallClockIn(timeZone) {
  // Looking up an offset is slow, and offsets change only on the quarter hour.
  const offsets = new Map();
  function moved(stamp) {
    const moment = Date.parse(stamp);
    const quarter = Math.floor(moment / (15 * MINUTE));
    if (!offsets.has(quarter)) offsets.set(quarter, tzOffset(timeZone, new Date(moment)) * MINUTE);
    return utcStamp(moment + offsets.get(quarter));
  }
  // Neighbouring records were often signed together.
  let last = {};
  return (stamp) => {
    if (!stamp.endsWith("Z")) return stamp;
    if (stamp !== last.stamp) last = { stamp, shown: moved(stamp) };
    return last.shown;
  };
}
