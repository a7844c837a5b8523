import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

// A "stamp" is an ISO 8601 time with the offset at which it was written. It is shown as written.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/**
 * Drops a moment's seconds. date-fns does that on the wall clock, and so loses an hour when clocks go back.
 * @param {number} moment
 * @returns {number}
 */
export const startOfMinute = (moment) => moment - (moment % MINUTE);

let minutesEastAt = (moment) => -new Date(moment).getTimezoneOffset();

/**
 * Takes this device's offset from somewhere other than the JavaScript engine. Every stamp and "Today" follows it.
 * @param {(moment: number) => number} source the minutes east of UTC at a moment
 */
export function takeOffsetsFrom(source) {
  minutesEastAt = source;
}

const offsetAt = (moment) => Math.round(minutesEastAt(moment)) * MINUTE;

function offsetText(offset) {
  if (offset === 0) return "Z";
  return (offset > 0 ? "+" : "-") + writtenTime(new Date(Math.abs(offset)).toISOString());
}

/**
 * Writes a moment at this device's offset, to the second.
 * @param {Date | number} moment
 * @returns {string}
 */
export function toStamp(moment) {
  const at = new Date(moment).getTime();
  const offset = offsetAt(at);
  return new Date(at + offset).toISOString().slice(0, 19) + offsetText(offset);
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
 * The stamp of a date and a time of day where this device is. A time that a change of clocks skips or repeats
 * is read at the offset from before the change.
 * @param {string} date `YYYY-MM-DD`
 * @param {string} time `HH:mm`
 * @returns {string}
 */
export function stampAt(date, time) {
  const wallClock = parseISO(`${date}T${time}Z`).getTime();
  const [before, after] = [wallClock - DAY, wallClock + DAY].map(offsetAt);
  const offset = [before, after].find((one) => offsetAt(wallClock - one) === one) ?? before;
  return toStamp(wallClock - offset);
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
  const today = parseISO(writtenDate(toStamp(now)));
  const daysAgo = differenceInCalendarDays(today, day);
  if (daysAgo === 0) return "Today";
  if (daysAgo === 1) return "Yesterday";
  return format(day, day.getFullYear() === today.getFullYear() ? "EEEE d MMMM" : "EEE d MMM yyyy");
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
