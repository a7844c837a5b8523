import { groupBy } from "../utils/groupBy.js";

/** @typedef {{ requiredCount: number, verifiedCount: number, retired?: boolean, elective?: boolean }} CountedSkill */

/**
 * How far along one skill is.
 * @param {CountedSkill} skill
 * @returns {{ complete: boolean, fraction: number, label: string }} `fraction` stops at 1; `label` is "7/5"
 */
export function skillProgress({ verifiedCount, requiredCount }) {
  return {
    complete: verifiedCount >= requiredCount,
    fraction: Math.min(1, verifiedCount / requiredCount),
    label: `${verifiedCount}/${requiredCount}`,
  };
}

/**
 * Complete skills and met requirements, out of all that a student must do, rounded down to a whole percent.
 * @param {CountedSkill[]} skills
 * @param {{ met: boolean }[]} [requirements]
 * @returns {{ completed: number, total: number, percent: number }}
 */
export function overallProgress(skills, requirements = []) {
  const mandatory = skills.filter(({ retired, elective }) => !retired && !elective);
  const total = mandatory.length + requirements.length;
  const completed =
    mandatory.filter((skill) => skillProgress(skill).complete).length +
    requirements.filter(({ met }) => met).length;
  return { completed, total, percent: total === 0 ? 0 : Math.floor((completed * 100) / total) };
}

/**
 * The skills that a student's record lists: a retired one only if they have verified entries for it.
 * @template {CountedSkill} Skill
 * @param {Skill[]} skills
 * @returns {Skill[]}
 */
export function skillsOnRecord(skills) {
  return skills.filter(({ retired, verifiedCount }) => !retired || verifiedCount > 0);
}

/**
 * Groups skills by category, in the order that the categories first appear.
 * @template {{ category: string }} Skill
 * @param {Skill[]} skills
 * @returns {{ category: string, skills: Skill[] }[]}
 */
export function groupByCategory(skills) {
  return Array.from(
    groupBy(skills, ({ category }) => category),
    ([category, alike]) => ({ category, skills: alike }),
  );
}
