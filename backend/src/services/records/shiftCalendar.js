import { assertNoProblems, overlapProblems, shiftInterval } from "@practicum-logbook/domain";
import { listStandingShifts } from "../../db/records/records.queries.js";

/**
 * Loads the submitted and verified shifts that a push's shifts could overlap, and follows them through it.
 * @param {import("../../db/database.js").Database} trx
 * @param {string} studentId
 * @param {object[]} shifts those in the push
 * @param {number} now
 */
export async function openShiftCalendar(trx, studentId, shifts, now) {
  const standing = new Map();
  const add = (shift) => standing.set(shift.id, { shift, ...shiftInterval(shift, now) });

  const intervals = shifts.filter(({ end }) => end).map((shift) => shiftInterval(shift, now));
  if (intervals.length > 0) {
    const span = {
      start: Math.min(...intervals.map(({ start }) => start)),
      end: Math.max(...intervals.map(({ end }) => end)),
    };
    (await listStandingShifts(trx, studentId, span)).forEach(add);
  }

  return {
    /** Takes a submitted shift's time, or throws a `RuleError` if another has it. */
    claim(shift) {
      const { start, end } = shiftInterval(shift, now);
      const nearby = [];
      for (const other of standing.values()) {
        if (other.start <= end && start <= other.end) nearby.push(other.shift);
      }
      assertNoProblems("overlap", overlapProblems(shift, nearby, now));
      add(shift);
    },

    /** Goes by a shift that was restored, which takes its time whatever else has it. */
    follow: (shift) =>
      ["submitted", "verified"].includes(shift.status) ? add(shift) : standing.delete(shift.id),

    /** Frees the time of a shift that was rejected or taken back. */
    release: (shiftId) => standing.delete(shiftId),
  };
}
