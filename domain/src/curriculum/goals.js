import { nameKey } from "../utils/text.js";

/** @typedef {import("./standing.js").Standing} Standing */

/**
 * @typedef {object} Goal a requirement or a skill, in the terms that they share
 * @property {string} code
 * @property {string} title
 * @property {string | null} group
 * @property {number} minimum
 * @property {number} value
 * @property {number} credit
 * @property {number} awaiting
 * @property {number} shortfall always 0 for an elective
 * @property {boolean} elective
 * @property {object} [skill]
 * @property {object} [requirement]
 */

const withShortfall = (goal) =>
  Object.assign(goal, { shortfall: goal.elective ? 0 : Math.max(0, goal.minimum - goal.value) });

/**
 * A counted requirement as a goal.
 * @param {object} requirement
 * @returns {Goal}
 */
export function requirementGoal(requirement) {
  const { code, title, group, minimum, value, credit, awaiting } = requirement;
  return withShortfall({
    code,
    title,
    group,
    minimum,
    value,
    credit,
    awaiting,
    elective: false,
    requirement,
  });
}

/**
 * A counted skill as a goal.
 * @param {object} skill
 * @returns {Goal}
 */
export function skillGoal(skill) {
  return withShortfall({
    code: skill.code,
    title: skill.title,
    group: skill.category,
    minimum: skill.requiredCount,
    value: skill.verifiedCount,
    credit: skill.credit,
    awaiting: skill.awaitingCount,
    elective: skill.elective,
    skill,
  });
}

/**
 * A standing's requirements, then its skills that are in use, as one list.
 * @param {Standing} standing
 * @param {{ withRetired?: boolean }} [options] to add the retired skills that have a count
 * @returns {Goal[]}
 */
export function goalsOf({ skills, requirements }, { withRetired = false } = {}) {
  const listed = skills.filter(
    ({ retired, verifiedCount }) => !retired || (withRetired && verifiedCount > 0),
  );
  return [...requirements.map(requirementGoal), ...listed.map(skillGoal)];
}

/**
 * Tells whether a change of curriculum takes away something complete: a skill, a requirement, or the whole.
 * @param {Standing} before
 * @param {Standing} after
 * @returns {boolean}
 */
export function losesCompleted(before, after) {
  const completeIn = (standing) =>
    goalsOf(standing).flatMap(({ code, value, minimum }) => (value >= minimum ? nameKey(code) : []));
  const kept = new Set(completeIn(after));
  return (
    completeIn(before).some((code) => !kept.has(code)) || (before.percent === 100 && after.percent < 100)
  );
}
