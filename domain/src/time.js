import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

// A "stamp" is an ISO 8601 time with the offset at which it was written. It is shown as written.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/**
 * Writes a moment at this device's offset, to the second.
 * @param {Date | number} moment
 * @returns {string}
 */
export function toStamp(moment) {
  return formatISO(moment);
}

/**
 * The `YYYY-MM-DD` written in a stamp.
 * @param {string} stamp
 * @returns {string}
 */
export function writtenDate(stamp) {
  return stamp.slice(0, 10);
}

/**
 * The `HH:mm` written in a stamp.
 * @param {string} stamp
 * @returns {string}
 */
export function writtenTime(stamp) {
  return stamp.slice(11, 16);
}

/**
 * The offset written in a stamp: `+01:00`, or `Z`.
 * @param {string} stamp
 * @returns {string}
 */
export function writtenOffset(stamp) {
  return stamp.endsWith("Z") ? "Z" : stamp.slice(-6);
}

/**
 * The stamp of a date and a time of day where this device is.
 * @param {string} date `YYYY-MM-DD`
 * @param {string} time `HH:mm`
 * @returns {string}
 */
export function stampAt(date, time) {
  return toStamp(parseISO(`${date}T${time}`));
}

/**
 * Writes a date in full: "1 March 2027".
 * @param {string} dateOrStamp
 * @returns {string}
 */
export function formatDate(dateOrStamp) {
  return format(parseISO(writtenDate(dateOrStamp)), "d MMMM yyyy");
}

/**
 * Names a day: "Today", "Yesterday", "Monday 1 March", with the year if it is not this one.
 * @param {string} dateOrStamp
 * @param {Date | number} now
 * @returns {string}
 */
export function formatDay(dateOrStamp, now) {
  const day = parseISO(writtenDate(dateOrStamp));
  const daysAgo = differenceInCalendarDays(now, day);
  if (daysAgo === 0) return "Today";
  if (daysAgo === 1) return "Yesterday";
  return format(day, day.getFullYear() === new Date(now).getFullYear() ? "EEEE d MMMM" : "EEE d MMM yyyy");
}

/**
 * Names a day and time as written: "Today, 09:40".
 * @param {string} stamp
 * @param {Date | number} now
 * @returns {string}
 */
export function formatWhen(stamp, now) {
  return `${formatDay(stamp, now)}, ${writtenTime(stamp)}`;
}

/**
 * Readies a stamp for showing. The server writes its own times in UTC, which is nobody's wall clock,
 * so those move to this device's offset. A time with an offset stays as it was written.
 * @param {string} stamp
 * @returns {string}
 */
export function readerStamp(stamp) {
  return stamp.endsWith("Z") ? toStamp(Date.parse(stamp)) : stamp;
}
