import { assertSubmittable, RuleError } from "@practicum-logbook/domain";
import { findVersion, listSkillIds } from "../../db/program/curriculum.queries.js";
import { listPlacements } from "../../db/sync/reference.queries.js";

/** @typedef {{ placements: Map<string, object>, skillIds: Set<string>, tags: Set<string> }} Assignments */

/**
 * The placements, skills and tags that a student's records may name.
 * @param {import("../../db/database.js").Database} db
 * @param {string} studentId
 * @param {string} programId
 * @returns {Promise<Assignments>}
 */
export async function loadAssignments(db, studentId, programId) {
  const placements = await listPlacements(db, studentId);
  const { lists = [] } = (await findVersion(db, programId, { sheets: ["lists"] })) ?? {};
  return {
    placements: new Map(placements.map((placement) => [placement.id, placement])),
    skillIds: new Set(await listSkillIds(db, programId)),
    tags: new Set(lists.filter(({ on }) => on !== "placement").map(({ code }) => code)),
  };
}

/**
 * Checks that a record names only what is its student's.
 * @param {Assignments} assignments
 * @param {object} record
 * @throws {RuleError}
 */
export function assertAssigned({ placements, skillIds, tags }, record) {
  const { placementId, skillId } = record;
  if (placementId && !placements.has(placementId)) {
    throw new RuleError(
      "unknown_placement",
      "The program does not list that placement for this student. A coordinator can import it again.",
    );
  }
  if (skillId && !skillIds.has(skillId)) {
    throw new RuleError("unknown_skill", "That skill is not on the program's list. Choose another.");
  }
  const unknown = record.tags?.find((code) => !tags.has(code));
  if (unknown) {
    throw new RuleError(
      "unknown_tag",
      `"${unknown}" is not on the program's lists. Take it off the entry, or ask your coordinator to import it.`,
    );
  }
}

/**
 * Checks that a record names only what is its student's and, unless it is a draft, passes every rule.
 * @param {Assignments} assignments
 * @param {"entry" | "shift"} recordType
 * @param {object} record
 * @param {number} now
 * @throws {RuleError}
 */
export function assertAcceptable(assignments, recordType, record, now) {
  assertAssigned(assignments, record);
  if (record.status === "draft") return;
  assertSubmittable(recordType, record, assignments.placements.get(record.placementId), now);
}
