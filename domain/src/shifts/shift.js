import { areIntervalsOverlapping } from "date-fns/areIntervalsOverlapping";
import { differenceInMilliseconds } from "date-fns/differenceInMilliseconds";
import { isTooFarAhead } from "../entries/entry.js";
import { placementProblems } from "../program/placement.js";
import { describeShiftTimes } from "./shiftTimes.js";
import { formatDate, HOUR, MINUTE } from "../utils/time.js";

/**
 * @typedef {{ id?: string, start: string, end: string | null, absenceReason?: string | null,
 *   breakMinutes?: number | null }} Shift
 */

const elapsed = ({ start, end }) => differenceInMilliseconds(Date.parse(end), Date.parse(start));

/**
 * Hours attended: real elapsed time less breaks, to the nearest quarter, halves up. An absence or open shift counts 0.
 * @param {Shift} shift
 * @returns {number}
 */
export function shiftHours(shift) {
  if (!shift.end || shift.absenceReason) return 0;
  return Math.round((elapsed(shift) - (shift.breakMinutes ?? 0) * MINUTE) / (HOUR / 4)) / 4;
}

/**
 * Writes hours as the logbook shows them: "8.25 h".
 * @param {number} hours
 * @returns {string}
 */
export function formatHours(hours) {
  return `${hours} h`;
}

/**
 * What a shift is called in a list: "Shift, 8.25 h", "Absence" or "Shift in progress".
 * @param {Shift} shift
 * @returns {string}
 */
export function shiftTitle(shift) {
  if (shift.absenceReason) return "Absence";
  return shift.end ? `Shift, ${formatHours(shiftHours(shift))}` : "Shift in progress";
}

/**
 * Tells whether a shift is long enough, over 16 hours, to ask the student before saving it.
 * An absence counts no hours, so it is never too long.
 * @param {Shift} shift
 * @returns {boolean}
 */
export function isLongShift(shift) {
  return Boolean(shift.end) && !shift.absenceReason && elapsed(shift) > 16 * HOUR;
}

/**
 * Tells whether an open shift is over 24 hours old, so that its end must be typed in.
 * @param {Shift} shift
 * @param {number} now
 * @returns {boolean}
 */
export function isForgottenShift({ start, end }, now) {
  return !end && now - Date.parse(start) > 24 * HOUR;
}

/**
 * The time that a shift takes up. An open one runs until now, and holds at least its first instant.
 * @param {Shift} shift
 * @param {number} now
 * @returns {{ start: number, end: number }}
 */
export function shiftInterval(shift, now) {
  const start = Date.parse(shift.start);
  return { start, end: shift.end ? Date.parse(shift.end) : Math.max(now, start + 1) };
}

/**
 * Finds another shift that this one overlaps. Shifts that only touch don't overlap. An absence counts no hours,
 * so it can overlap only another absence: a student who comes in after all can still log the shift.
 * @param {Shift} shift
 * @param {Shift[]} others
 * @param {number} now
 * @returns {Shift | null}
 */
export function overlappedShift(shift, others, now) {
  const interval = shiftInterval(shift, now);
  const overlaps = (other) =>
    other.id !== shift.id &&
    !other.absenceReason === !shift.absenceReason &&
    areIntervalsOverlapping(interval, shiftInterval(other, now));
  return others.find(overlaps) ?? null;
}

/**
 * Says which of the other shifts this one overlaps.
 * @param {Shift} shift
 * @param {Shift[]} others
 * @param {number} now
 * @returns {Record<string, string>}
 */
export function overlapProblems(shift, others, now) {
  const other = overlappedShift(shift, others, now);
  if (!other) return {};
  const kind = other.absenceReason ? "absence" : "shift";
  const times = describeShiftTimes(other).replace(/^./, (first) => first.toLowerCase());
  return { start: `This overlaps your ${kind} on ${formatDate(other.start)}, ${times}.` };
}

/**
 * What stops a well-formed shift from being submitted, overlaps aside.
 * @param {Shift} shift
 * @param {import("../program/placement.js").Placement | null | undefined} placement
 * @param {number} now
 * @returns {Record<string, string>} a message for each field at fault
 */
export function shiftProblems(shift, placement, now) {
  const problems = placementProblems("start", shift.start, placement);
  if (!shift.end) problems.end = "End this shift before you submit it.";
  else if (elapsed(shift) === 0) problems.end = "The end must be after the start.";
  // An absence can be known in advance; hours worked can't.
  else if (!shift.absenceReason && isTooFarAhead(shift.end, now)) {
    problems.end = "A shift can't end more than 1 hour in the future.";
  }
  return problems;
}
