import { TZDate } from "@date-fns/tz";
import { toStamp, writtenDate } from "@practicum-logbook/domain";
import { addDays } from "date-fns/addDays";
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
export const todayIn = (timeZone, moment) => writtenDate(toStamp(new TZDate(moment, timeZone)));
