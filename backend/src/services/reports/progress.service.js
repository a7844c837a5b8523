import { groupBy, overallProgress } from "@practicum-logbook/domain";
import { readTransaction } from "../../db/database.js";
import { tallyWaiting } from "../../db/reports/tallies.queries.js";
import { inUse, loadCurriculum } from "../program/curriculum.service.js";
import { showPerson } from "../program/people.service.js";
import { listStudents, readStandings } from "./standings.js";

const byCategory = (skills) => groupBy(inUse(skills), ({ category }) => category);

const categoryProgress = (skills = []) => ({
  ...overallProgress(skills),
  verified: skills.reduce((sum, { verifiedCount, credit }) => sum + verifiedCount - credit, 0),
});

/** The grid's columns. Cohorts may be on different versions, so it has those of each. */
async function columnsOf(db, programId, versions) {
  const categories = new Map();
  const requirements = new Map();
  for (const version of versions) {
    const curriculum = await loadCurriculum(db, programId, version);
    for (const [name, skills] of byCategory(curriculum.skills)) {
      if (!categories.has(name))
        categories.set(name, { name, total: skills.filter(({ elective }) => !elective).length });
    }
    for (const { code, title, group } of inUse(curriculum.requirements)) {
      if (!requirements.has(code)) requirements.set(code, { code, title, group });
    }
  }
  return { categories: [...categories.values()], requirements: [...requirements.values()] };
}

// Only the figures are kept, since a whole class's standings would be large.
function cellsOf({ skills, requirements }) {
  return {
    categories: new Map([...byCategory(skills)].map(([name, alike]) => [name, categoryProgress(alike)])),
    requirements: new Map(
      requirements.map(({ code, value, minimum, met }) => [code, { value, minimum, met }]),
    ),
  };
}

/**
 * The class at a glance. Each student's `categories` and `requirements` are in the order of the reply's own.
 * @param {import("../../context.js").Context} context
 * @param {import("../auth/session.service.js").User} user
 * @param {{ cohortId?: string, state: string }} filters
 * @returns {Promise<{ categories: object[], requirements: object[], students: object[] }>}
 */
export function readClassProgress({ db }, { programId, skillListVersion: latest }, { cohortId, state }) {
  return readTransaction(db, async (trx) => {
    const students = await listStudents(trx, programId, [state], cohortId);
    const tallies = await tallyWaiting(
      trx,
      students.map(({ id }) => id),
    );
    const waiting = new Map(tallies.map(({ studentId, total }) => [studentId, total]));
    const rows = [];
    for await (const { student, standing } of readStandings(trx, programId, students)) {
      const { completed, total, percent, hours, skillListVersion } = standing;
      const figures = {
        completed,
        total,
        percent,
        hours,
        skillListVersion,
        waiting: waiting.get(student.id) ?? 0,
      };
      rows.push({ ...showPerson(student), ...figures, ...cellsOf(standing) });
    }
    const versions = [...new Set(rows.map(({ skillListVersion }) => skillListVersion))].sort((a, b) => b - a);
    const columns = await columnsOf(trx, programId, versions.length > 0 ? versions : [latest]);
    return {
      ...columns,
      students: rows.map((row) => ({
        ...row,
        categories: columns.categories.map(({ name }) => row.categories.get(name) ?? categoryProgress()),
        requirements: columns.requirements.map(({ code }) => row.requirements.get(code) ?? null),
      })),
    };
  });
}
