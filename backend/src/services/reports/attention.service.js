import { attentionReasons, groupBy, LOW_ANSWER_LIFE } from "@practicum-logbook/domain";
import { findLabels } from "../../db/program/curriculum.queries.js";
import { readTransaction } from "../../db/database.js";
import { listCountedTwice } from "../../db/reports/countedTwice.queries.js";
import { listRecentAnswers } from "../../db/reports/evaluations.queries.js";
import { listActivity } from "../../db/reports/tallies.queries.js";
import { todayIn, utcStamp } from "../../utils/time.js";
import { showPerson } from "../program/people.service.js";
import { listStudents, readStandings } from "./standings.js";

async function recentEvaluations(db, studentIds, now) {
  const rows = await listRecentAnswers(db, studentIds, utcStamp(now - LOW_ANSWER_LIFE));
  const evaluations = rows.map(({ studentId, answers, failure }) => {
    return { studentId, answers: JSON.parse(answers), isConfirmed: !failure };
  });
  return groupBy(evaluations, ({ studentId }) => studentId);
}

/**
 * The current students whom faculty should look at, each with their `reasons`.
 * @param {import("../../context.js").Context} context
 * @param {import("../auth/session.service.js").User} user
 * @param {{ cohortId?: string }} filters
 * @returns {Promise<{ students: object[] }>}
 */
export function readAttention({ db, clock }, { programId, timeZone }, { cohortId }) {
  const now = clock.now();
  const moment = { now, today: todayIn(timeZone, now) };
  return readTransaction(db, async (trx) => {
    const students = await listStudents(trx, programId, ["current"], cohortId);
    const studentIds = students.map(({ id }) => id);
    const { forms = [] } = await findLabels(trx, programId);
    const questions = forms.filter(({ alertBelow }) => alertBelow);
    const rated = await recentEvaluations(trx, studentIds, now);
    const rows = await listActivity(trx, studentIds);
    const activity = new Map(rows.map((row) => [row.id, row]));
    const twice = groupBy(await listCountedTwice(trx, studentIds), ([{ studentId }]) => studentId);
    const found = [];
    for await (const { student, standing, placements } of readStandings(trx, programId, students)) {
      const { entryMs, shiftMs, waitingSince, flaggedAt } = activity.get(student.id);
      const lastLoggedAt = Math.max(entryMs ?? 0, shiftMs ?? 0);
      const { lastSyncAt } = student;
      const evaluations = rated.get(student.id) ?? [];
      const doubles = twice.get(student.id) ?? [];
      const reasons = attentionReasons(
        {
          standing,
          placements,
          lastSyncAt,
          lastLoggedAt,
          waitingSince,
          flaggedAt,
          doubles,
          evaluations,
          questions,
        },
        moment,
      );
      if (reasons.length > 0) found.push({ ...showPerson(student), reasons });
    }
    return { students: found };
  });
}
