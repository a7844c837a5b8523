import { recentSkillIds } from "../../db/logbook/entries.js";
import { unusedSkillIds } from "../../db/program/skills.js";
import { readStanding } from "./standing.service.js";

const RECENT_SKILLS = 6;

/**
 * The student's standing, as `readStanding` gives it, with the skills that they logged last.
 * @param {import("../phone.js").Phone} phone
 * @returns {Promise<object>} `skills` has a retired one only if it was logged or has credit; `recent` are in use
 */
export function getSkills({ db }) {
  return db.read(async (tx) => {
    const standing = await readStanding(tx);
    const unused = await unusedSkillIds(tx);
    const skills = standing.skills.filter(
      ({ id, retired, credit }) => !retired || !unused.has(id) || credit > 0,
    );
    const current = new Map(skills.filter(({ retired }) => !retired).map((skill) => [skill.id, skill]));
    const recent = (await recentSkillIds(tx)).filter((id) => current.has(id)).map((id) => current.get(id));
    return { ...standing, skills, recent: recent.slice(0, RECENT_SKILLS) };
  });
}
