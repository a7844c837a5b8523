import { entryProblems } from "../entries/entry.js";
import { assertNoProblems } from "../utils/ruleError.js";
import { shiftProblems } from "../shifts/shift.js";

const PROBLEMS = { entry: entryProblems, shift: shiftProblems };

/**
 * Checks that a well-formed entry or shift may be submitted. Overlaps are checked apart, since they need
 * the student's other shifts.
 * @param {import("./content.js").RecordType} recordType
 * @param {object} record
 * @param {import("../program/placement.js").Placement | null | undefined} placement
 * @param {number} now
 * @throws {import("../utils/ruleError.js").RuleError} code `not_submittable`
 */
export function assertSubmittable(recordType, record, placement, now) {
  assertNoProblems("not_submittable", PROBLEMS[recordType](record, placement, now));
}
