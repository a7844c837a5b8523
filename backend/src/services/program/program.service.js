import { listCohorts, listPeople } from "../../db/people.queries.js";
import { findSkillList, listPlacementsOf, listSkillLists } from "../../db/program.queries.js";
import { listSkills } from "../../db/reference.queries.js";
import { notFound } from "../../utils/refusal.js";

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../auth/session.service.js").User} User */

/**
 * What the caller's program holds: how far it is set up, and the choices for filters.
 * @param {Context} context
 * @param {User} user
 * @returns {Promise<object>}
 */
export async function readProgram({ db }, { programId }) {
  const people = await listPeople(db, programId);
  const students = people.filter(({ role }) => role === "student");
  const placements = await listPlacementsOf(
    db,
    students.map(({ id }) => id),
  );
  const skills = await listSkills(db, programId);
  return {
    counts: {
      skills: skills.filter(({ retired }) => !retired).length,
      staff: people.length - students.length,
      students: students.length,
      placements: placements.length,
    },
    cohorts: await listCohorts(db, programId),
    students: students.map(({ id, name, cohortId }) => ({ id, name, cohortId })),
    siteNames: [...new Set(placements.map(({ siteName }) => siteName))].sort(),
    skillLists: await listSkillLists(db, programId),
  };
}

/**
 * The skill list as it stood in one version.
 * @param {Context} context
 * @param {User} user
 * @param {number} version
 * @returns {Promise<object>}
 */
export async function readSkillList({ db }, { programId }, version) {
  const list = await findSkillList(db, programId, version);
  if (!list) throw notFound("version of the skill list");
  return list;
}
