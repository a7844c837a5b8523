import { countsLabWork, CURRICULUM_KEYS, listedPlacements, nameKey } from "@practicum-logbook/domain";
import { listCredits, listVersions } from "../../db/program/curriculum.queries.js";
import { listCohorts, listPeople } from "../../db/program/people.queries.js";
import { listPlacementsOf } from "../../db/program/program.queries.js";
import { inUse, loadCurriculum } from "./curriculum.service.js";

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
  const studentIds = students.map(({ id }) => id);
  const placements = listedPlacements(await listPlacementsOf(db, studentIds));
  const curriculum = await loadCurriculum(db, programId);
  const cohorts = await listCohorts(db, programId);
  const keptVersions = new Set(cohorts.flatMap(({ skillListVersion }) => skillListVersion ?? []));
  const kept = await Promise.all([...keptVersions].map((version) => loadCurriculum(db, programId, version)));
  return {
    counts: {
      ...Object.fromEntries(
        Object.keys(CURRICULUM_KEYS).map((name) => [name, inUse(curriculum[name]).length]),
      ),
      staff: people.length - students.length,
      students: students.length,
      placements: placements.length,
      credits: (await listCredits(db, studentIds)).length,
    },
    // Answers outlive the forms that asked for them.
    hasHadForms: curriculum.forms.length > 0,
    hasHadRequirements: curriculum.requirements.length > 0,
    countsLabWork: [curriculum, ...kept].some(countsLabWork),
    cohorts,
    students: students.map(({ id, name, email, cohortId }) => ({ id, name, email, cohortId })),
    siteNames: [...new Map(placements.map(({ siteName }) => [nameKey(siteName), siteName])).values()].sort(),
    skillLists: await listVersions(db, programId),
  };
}
