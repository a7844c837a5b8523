import { setImmediate as letOthersRun } from "node:timers/promises";
import { createCounter, groupBy } from "@practicum-logbook/domain";
import { findCompletions, listFinished } from "../../db/program/completions.queries.js";
import { findStudentVersions, listCredits } from "../../db/program/curriculum.queries.js";
import { listPeople } from "../../db/program/people.queries.js";
import { listPlacementsOf } from "../../db/program/program.queries.js";
import { gatherWork } from "../../db/reports/tallies.queries.js";
import { loadCurriculum } from "../program/curriculum.service.js";

/** @typedef {import("../../db/database.js").Database} Database */
/** @typedef {import("../../db/program/people.queries.js").Person} Person */

// Enough to keep the queries few, and few enough that a whole program's work is never in memory at once.
const STUDENTS_PER_READ = 25;

const byStudent = (rows) => groupBy(rows, ({ studentId }) => studentId);

function groupsOf({ placementId, groups }) {
  const parsed = JSON.parse(`[${groups}]`);
  for (const group of parsed) group.placementId = placementId;
  return parsed;
}

/**
 * A program's students in some states, by name. A withdrawn one has their login switched off and has not finished.
 * @param {Database} db
 * @param {string} programId
 * @param {("current" | "finished" | "withdrawn")[]} states
 * @param {string} [cohortId]
 * @returns {Promise<Person[]>}
 */
export async function listStudents(db, programId, states, cohortId) {
  const finished = new Set(await listFinished(db, programId));
  const stateOf = ({ id, disabledAt }) =>
    finished.has(id) ? "finished" : disabledAt ? "withdrawn" : "current";
  const students = await listPeople(db, programId, { role: "student", cohortId });
  return students.filter((student) => states.includes(stateOf(student)));
}

/**
 * Reads what each of some students has to show, in the order given.
 * @param {Database} db
 * @param {Person[]} students
 * @param {Parameters<typeof gatherWork>[2]} [limits] on which records to take
 * @returns {AsyncIterable<{ student: Person, version: number, logbook: object, completion?: object }>}
 *   `version` is that of the curriculum which applies to them
 */
export async function* readLogbooks(db, students, limits) {
  for (let start = 0; start < students.length; start += STUDENTS_PER_READ) {
    const some = students.slice(start, start + STUDENTS_PER_READ);
    const ids = some.map(({ id }) => id);
    const versions = await findStudentVersions(db, ids);
    const completions = await findCompletions(db, ids);
    const placements = byStudent(await listPlacementsOf(db, ids));
    const credits = byStudent(await listCredits(db, ids));
    const work = byStudent(await gatherWork(db, ids, limits));
    for (const student of some) {
      const logbook = {
        placements: placements.get(student.id) ?? [],
        credits: credits.get(student.id) ?? [],
        verified: (work.get(student.id) ?? []).flatMap(groupsOf),
      };
      yield { student, version: versions.get(student.id), logbook, completion: completions.get(student.id) };
    }
    // SQLite answers without leaving the event loop, so other requests would wait for the whole class.
    await letOthersRun();
  }
}

/**
 * Counts logbooks against a program's curriculum, loading each version once.
 * @param {Database} db
 * @param {string} programId
 * @returns {(version: number, logbook: object) => Promise<object>} gives a standing with its `skillListVersion`
 */
export function openCounters(db, programId) {
  const counters = new Map();
  return async (version, logbook) => {
    if (!counters.has(version))
      counters.set(version, createCounter(await loadCurriculum(db, programId, version)));
    return { ...counters.get(version)(logbook), skillListVersion: version };
  };
}

/**
 * Each of some students' standing: as it was frozen if they have finished, else as it is now.
 * @param {Database} db
 * @param {string} programId
 * @param {Person[]} students
 * @returns {AsyncIterable<{ student: Person, standing: object, logbook: object, completion?: object }>}
 */
export async function* readStandings(db, programId, students) {
  const count = openCounters(db, programId);
  for await (const read of readLogbooks(db, students)) {
    yield { ...read, standing: read.completion?.transcript ?? (await count(read.version, read.logbook)) };
  }
}
