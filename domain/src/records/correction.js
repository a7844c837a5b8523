import { entryProblems } from "../entries/entry.js";
import { describePlacement, placementDateProblem } from "../program/placement.js";

/**
 * What stops an instructor's correction of an entry: the rules of a submission, in words for staff.
 * @param {object} entry as corrected
 * @param {import("../program/placement.js").Placement | null | undefined} placement
 * @param {number} now
 * @returns {Record<string, string>} a message for each field at fault
 */
export function correctionProblems(entry, placement, now) {
  const problems = entryProblems(entry, placement, now);
  if (problems.role) problems.role = "Choose the student's role.";
  if (problems.narrative) problems.narrative = "A journal can't be left empty.";
  if (entry.occurredAt && placement && placementDateProblem(entry.occurredAt, placement)) {
    problems.occurredAt =
      `This date is outside the placement at ${describePlacement(placement)}. ` +
      "If the date is right, the placement's dates must be changed first.";
  }
  return problems;
}
