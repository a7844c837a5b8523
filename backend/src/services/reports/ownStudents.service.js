import { groupBy } from "@practicum-logbook/domain";
import { readTransaction } from "../../db/database.js";
import { listOwnPlacements } from "../../db/reports/ownStudents.queries.js";
import { notFound } from "../../utils/refusal.js";
import { listStudents, readStandings } from "./standings.js";

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../auth/session.service.js").User} User */

// A preceptor sees counts alone: no address, score, evaluation, reason for credit or other placement.
function readOwn(db, { id: staffId, programId }, isWanted, detailsOf) {
  return readTransaction(db, async (trx) => {
    const placements = groupBy(await listOwnPlacements(trx, staffId), ({ studentId }) => studentId);
    const current = await listStudents(trx, programId, ["current"]);
    const own = current.filter(({ id }) => placements.has(id) && isWanted(id));
    const students = [];
    for await (const { student, standing } of readStandings(trx, programId, own)) {
      const { id, name } = student;
      const { completed, total, percent } = standing;
      students.push({
        id,
        name,
        placements: placements.get(id),
        completed,
        total,
        percent,
        ...detailsOf(standing),
      });
    }
    return students;
  });
}

/**
 * The overall progress of the current students on the caller's own placements.
 * @param {Context} context
 * @param {User} staff
 * @returns {Promise<{ students: object[] }>}
 */
export async function readOwnStudents({ db }, staff) {
  return {
    students: await readOwn(
      db,
      staff,
      () => true,
      () => ({}),
    ),
  };
}

/**
 * One of those students, with their count for each skill and requirement.
 * @param {Context} context
 * @param {User} staff
 * @param {string} studentId
 * @returns {Promise<object>}
 */
export async function readOwnStudent({ db }, staff, studentId) {
  const countsOf = ({ skills, requirements }) => ({ skills, requirements });
  const [student] = await readOwn(db, staff, (id) => id === studentId, countsOf);
  if (!student) throw notFound("student");
  return student;
}
