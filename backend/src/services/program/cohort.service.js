import { createCounter, groupBy, losesCompleted } from "@practicum-logbook/domain";
import { findVersion, setCohortVersion } from "../../db/program/curriculum.queries.js";
import { writeTransaction } from "../../db/database.js";
import { listCohorts, listPeople } from "../../db/program/people.queries.js";
import { notFound } from "../../utils/refusal.js";
import { logReferenceChange } from "../audit/trail.service.js";
import { listStudents, readLogbooks } from "../reports/standings.js";

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../auth/session.service.js").User} User */

/**
 * Keeps a cohort on a version of the curriculum, or lets it follow the latest.
 * @param {Context} context
 * @param {User} user
 * @param {string} cohortId
 * @param {number | null} version
 * @returns {Promise<object>} the cohort
 */
export function keepCohort(context, user, cohortId, version) {
  const { programId } = user;
  return writeTransaction(context.db, async (trx) => {
    const cohort = (await listCohorts(trx, programId)).find(({ id }) => id === cohortId);
    if (!cohort) throw notFound("cohort");
    if (version !== null && !(await findVersion(trx, programId, { version, sheets: [] }))) {
      throw notFound("version of the curriculum");
    }
    if (version !== cohort.skillListVersion) {
      const studentIds = (await listPeople(trx, programId, { cohortId })).map(({ id }) => id);
      const detail = version ? `cohort kept on version ${version}` : "cohort follows the latest version";
      await logReferenceChange(context, trx, studentIds, user, detail);
      await setCohortVersion(trx, cohortId, version);
    }
    return { ...cohort, skillListVersion: version };
  });
}

/**
 * Who would lose something that they had completed, if the latest curriculum were replaced.
 * @param {import("../../db/database.js").Database} db
 * @param {string} programId
 * @param {import("./curriculum.service.js").Curriculum} before
 * @param {import("./curriculum.service.js").Curriculum} after
 * @returns {Promise<{ students: number, cohorts: { id: string, name: string, students: number }[] }>}
 */
export async function findLosses(db, programId, before, after) {
  const kept = (await listCohorts(db, programId)).filter(({ skillListVersion }) => skillListVersion !== null);
  const following = (await listStudents(db, programId, ["current"])).filter(
    ({ cohortId }) => !kept.some(({ id }) => id === cohortId),
  );
  const [countBefore, countAfter] = [before, after].map(createCounter);
  const losers = [];
  for await (const { student, logbook } of readLogbooks(db, following)) {
    if (losesCompleted(countBefore(logbook), countAfter(logbook))) losers.push(student);
  }
  const cohorts = Array.from(
    groupBy(losers, ({ cohortId }) => cohortId),
    ([id, students]) => ({
      id,
      name: students[0].cohortName,
      students: students.length,
    }),
  );
  return { students: losers.length, cohorts };
}
