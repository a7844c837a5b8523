import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { isTooFarAhead } from "../entries/entry.js";
import { DAY, formatDate, stampAt, toStamp, writtenDate, writtenTime } from "../utils/time.js";

// A shift is stored as two stamps. People type it, and read it, as a date and two times of day.

/** @typedef {import("./shift.js").Shift} Shift */

/**
 * @typedef {object} TypedTimes
 * @property {string | null} date `YYYY-MM-DD`, or `null` until the student chooses one
 * @property {string} from `HH:mm`
 * @property {string | null} to
 * @property {number | null} days from the date to the end's date, or `null` if the times decide that
 * @property {boolean} wholeDay an absence from midnight to midnight, whatever the times
 */

const MIDNIGHT = "00:00";

const dateAfter = (date, days) => writtenDate(new Date(Date.parse(date) + days * DAY).toISOString());
const impliedDays = (from, to) => (to <= from ? 1 : 0);
const hasImpliedEnd = (shift) =>
  daysBetween(shift.start, shift.end) === impliedDays(writtenTime(shift.start), writtenTime(shift.end));

/**
 * How many days one written date is after another.
 * @param {string} earlier a date or a stamp
 * @param {string} later
 * @returns {number}
 */
export function daysBetween(earlier, later) {
  return differenceInCalendarDays(parseISO(writtenDate(later)), parseISO(writtenDate(earlier)));
}

/**
 * Turns a date and two times into stamps.
 * @param {string} date `YYYY-MM-DD`
 * @param {string} from `HH:mm`
 * @param {string | null} to
 * @param {number | null} [days] until the end's date. Without it, an end no later than the start means the next day.
 * @returns {{ start: string, end: string | null }}
 */
export function shiftSpan(date, from, to, days) {
  const end = to && stampAt(dateAfter(date, days ?? impliedDays(from, to)), to);
  return { start: stampAt(date, from), end };
}

const isWholeDay = (shift) =>
  Boolean(shift.absenceReason && shift.end) &&
  [shift.start, shift.end].every((stamp) => writtenTime(stamp) === MIDNIGHT) &&
  hasImpliedEnd(shift);

/**
 * Tells whether a shift ends on the next day without `describeShiftTimes` saying so, as 19:00 to 07:00 does.
 * @param {Shift} shift
 * @returns {boolean}
 */
export function isOvernight(shift) {
  if (!shift.end || isWholeDay(shift)) return false;
  return hasImpliedEnd(shift) && writtenDate(shift.end) !== writtenDate(shift.start);
}

/**
 * A shift's times as written: "07:10 to 15:20", with the end's date if the times alone would mislead.
 * @param {Shift} shift
 * @returns {string}
 */
export function describeShiftTimes(shift) {
  const { start, end } = shift;
  if (!end) return `From ${writtenTime(start)}`;
  if (isWholeDay(shift)) return "Whole day";
  const times = `${writtenTime(start)} to ${writtenTime(end)}`;
  return writtenDate(end) === writtenDate(start) || isOvernight(shift)
    ? times
    : `${times} on ${formatDate(end)}`;
}

/**
 * What a student would type to get a shift's times.
 * @param {Shift} shift
 * @returns {TypedTimes}
 */
export function typedTimesOf(shift) {
  const { start, end } = shift;
  return {
    date: writtenDate(start),
    from: writtenTime(start),
    to: end && writtenTime(end),
    days: !end || hasImpliedEnd(shift) ? null : daysBetween(start, end),
    wholeDay: isWholeDay(shift),
  };
}

/**
 * The stamps that typed times mean. With no date chosen they mean today, unless they are hours that can't
 * have been worked yet: a shift still to start, or a night still to end, is yesterday's.
 * @param {TypedTimes} typed
 * @param {{ absent: boolean, now: number }} facts an absence may be known in advance
 * @returns {{ start: string, end: string | null }}
 */
export function spanOfTyped({ date, from, to, days, wholeDay }, { absent, now }) {
  const spanOn = (day) => (wholeDay ? shiftSpan(day, MIDNIGHT, MIDNIGHT) : shiftSpan(day, from, to, days));
  const day = date ?? writtenDate(toStamp(now));
  const span = spanOn(day);
  if (date || absent || wholeDay) return span;
  const endsLater = span.end && writtenDate(span.end) > day;
  return isTooFarAhead(endsLater ? span.end : span.start, now) ? spanOn(dateAfter(day, -1)) : span;
}
