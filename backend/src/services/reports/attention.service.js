import { attentionReasons } from "@practicum-logbook/domain";
import { readTransaction } from "../../db/database.js";
import { listActivity } from "../../db/tallies.queries.js";
import { todayIn } from "../../utils/time.js";
import { showPerson } from "../program/people.service.js";
import { listStudents, readStandings } from "./standings.js";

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
    const rows = await listActivity(
      trx,
      students.map(({ id }) => id),
    );
    const activity = new Map(rows.map((row) => [row.id, row]));
    const found = [];
    for await (const { student, standing, logbook } of readStandings(trx, programId, students)) {
      const { entryMs, shiftMs, waitingSince } = activity.get(student.id);
      const lastLoggedAt = Math.max(entryMs ?? 0, shiftMs ?? 0);
      const { lastSyncAt } = student;
      const { placements } = logbook;
      const reasons = attentionReasons(
        { standing, placements, lastSyncAt, lastLoggedAt, waitingSince },
        moment,
      );
      if (reasons.length > 0) found.push({ ...showPerson(student), reasons });
    }
    return { students: found };
  });
}
