import { groupBy, groupByCategory, overallProgress } from "@practicum-logbook/domain";
import { readTransaction } from "../../db/database.js";
import { listPeople } from "../../db/people.queries.js";
import { listSkills } from "../../db/curriculum.queries.js";
import { tallyHours, tallySkills, tallyWaiting } from "../../db/tallies.queries.js";
import { showPerson } from "../program/people.service.js";

/**
 * Skills with one student's count for each.
 * @param {object[]} skills
 * @param {{ skillId: string, total: number }[]} [tallies]
 * @returns {object[]}
 */
export function countedSkills(skills, tallies = []) {
  const totals = new Map(tallies.map(({ skillId, total }) => [skillId, total]));
  return skills.map((skill) => ({ ...skill, verifiedCount: totals.get(skill.id) ?? 0 }));
}

/**
 * Reads the tallies of a program or one student, and gives a function that sums up a student.
 * @param {import("../../db/database.js").Database} db
 * @param {import("../../db/tallies.queries.js").Scope} scope
 * @param {object[]} skills
 * @returns {Promise<(student: import("../../db/people.queries.js").Person) => object>}
 */
export async function readStandings(db, scope, skills) {
  const tallies = groupBy(await tallySkills(db, scope), ({ studentId }) => studentId);
  const hours = await tallyHours(db, scope);
  const waiting = await tallyWaiting(db, scope);
  return (student) => {
    const counted = countedSkills(skills, tallies.get(student.id));
    return {
      ...showPerson(student),
      ...overallProgress(counted),
      hours: hours.get(student.id) ?? 0,
      waiting: waiting.get(student.id) ?? 0,
      skills: counted,
    };
  };
}

const categoryProgress = ({ skills }) => ({
  ...overallProgress(skills),
  verified: skills.reduce((sum, { verifiedCount }) => sum + verifiedCount, 0),
});

/**
 * The class at a glance. Each student's `categories` are in the order of the reply's own.
 * @param {import("../../context.js").Context} context
 * @param {import("../auth/session.service.js").User} user
 * @param {{ cohortId?: string }} filters
 * @returns {Promise<{ categories: object[], students: object[] }>}
 */
export function readClassProgress({ db }, { programId }, { cohortId }) {
  return readTransaction(db, async (trx) => {
    const inUse = (await listSkills(trx, programId)).filter(({ retired }) => !retired);
    const students = await listPeople(trx, programId, { role: "student", cohortId });
    const standingOf = await readStandings(trx, { programId }, inUse);
    return {
      categories: groupByCategory(inUse).map(({ category, skills }) => ({
        name: category,
        total: skills.length,
      })),
      students: students.map((student) => {
        const { skills, ...standing } = standingOf(student);
        return { ...standing, categories: groupByCategory(skills).map(categoryProgress) };
      }),
    };
  });
}
