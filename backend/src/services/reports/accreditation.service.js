import { goalsOf, successRate } from "@practicum-logbook/domain";
import { readTransaction } from "../../db/database.js";
import { listStudents, readStandings } from "./standings.js";

function addStudent(row, { id, name }, { value, shortfall, skill }) {
  row.students += 1;
  if (value >= row.minimum) row.met += 1;
  row.lowest = Math.min(row.lowest, value);
  row.sum += value;
  if (shortfall > 0) row.short.push({ id, name, shortfall });
  for (const name of Object.keys(row.tries)) row.tries[name] += skill?.[name] ?? 0;
}

function blankRow({ code, title, group, minimum, elective, skill }) {
  const tries = { verifiedCount: 0, credit: 0, attemptCount: 0 };
  const kind = skill ? "skill" : "requirement";
  return {
    kind,
    code,
    title,
    group,
    minimum,
    elective,
    students: 0,
    met: 0,
    lowest: Infinity,
    sum: 0,
    short: [],
    tries,
  };
}

/**
 * A cohort against every requirement and skill, for an accreditor's visit. Withdrawn students are left out.
 * @param {import("../../context.js").Context} context
 * @param {import("../auth/session.service.js").User} user
 * @param {{ cohortId?: string }} filters
 * @returns {Promise<{ students: number, versions: number[], rows: object[], recounted: object[] }>} `recounted` names the
 *   finished students whose transcripts count work that these rows leave out
 */
export function readAccreditation({ db }, { programId }, { cohortId }) {
  return readTransaction(db, async (trx) => {
    const students = await listStudents(trx, programId, ["current", "finished"], cohortId);
    const versions = new Set();
    const rows = new Map();
    const recounted = [];
    for await (const { student, standing } of readStandings(trx, programId, students)) {
      const { skillListVersion, noLongerVerified } = standing;
      versions.add(skillListVersion);
      if (noLongerVerified) recounted.push({ id: student.id, name: student.name, noLongerVerified });
      for (const goal of goalsOf(standing)) {
        // Students who were held to different minimums are not mixed in one row.
        const key = `${goal.minimum} ${goal.code}`;
        if (!rows.has(key)) rows.set(key, blankRow(goal));
        addStudent(rows.get(key), student, goal);
      }
    }
    return {
      students: students.length,
      versions: [...versions].sort((a, b) => a - b),
      recounted,
      rows: [...rows.values()].map(({ sum, tries, ...row }) => ({
        ...row,
        mean: Math.round((sum / row.students) * 10) / 10,
        successRate: successRate(tries),
      })),
    };
  });
}
