import { overallProgress } from "@practicum-logbook/domain";
import { recentSkillIds } from "../db/entries.js";
import { countedSkills } from "../db/skills.js";

const RECENT_SKILLS = 6;

/**
 * The skill list with the student's progress.
 * @param {import("./phone.js").Phone} phone
 * @returns {Promise<{ skills: object[], recent: object[], progress: ReturnType<typeof overallProgress> }>}
 *   each skill, retired ones too, has `verifiedCount` and `awaitingCount`; `recent` are those logged last
 */
export function getSkills({ db }) {
  return db.read(async (tx) => {
    const skills = await countedSkills(tx);
    const current = new Map(skills.filter(({ retired }) => !retired).map((skill) => [skill.id, skill]));
    const recent = (await recentSkillIds(tx)).filter((id) => current.has(id)).map((id) => current.get(id));
    return { skills, recent: recent.slice(0, RECENT_SKILLS), progress: overallProgress(skills) };
  });
}
