import { setImmediate as letOthersRun } from "node:timers/promises";
import { createCounter, groupBy } from "@practicum-logbook/domain";
import { LRUCache } from "lru-cache";
import { findLogHashes } from "../../db/audit/log.queries.js";
import { findCompletions, listAttested, listFinished } from "../../db/program/completions.queries.js";
import { findStudentVersions, listCredits } from "../../db/program/curriculum.queries.js";
import { listPeople } from "../../db/program/people.queries.js";
import { listPlacementsOf } from "../../db/program/program.queries.js";
import { gatherWork } from "../../db/reports/tallies.queries.js";
import { sha256Hex } from "../../utils/crypto.js";
import { loadCurriculum } from "../program/curriculum.service.js";
import { countNoLongerVerified } from "./attested.js";

/** @typedef {import("../../db/database.js").Database} Database */
/** @typedef {import("../../db/program/people.queries.js").Person} Person */

// Enough to keep the queries few, and few enough that a whole program's work is never in memory at once.
const STUDENTS_PER_READ = 25;

const byStudent = (rows) => groupBy(rows, ({ studentId }) => studentId);

// The limit is in skills and requirements.
const counted = new LRUCache({
  maxSize: 200_000,
  sizeCalculation: ({ skills, requirements }) => 1 + skills.length + requirements.length,
});

const groupsOf = ({ placementId, works }) =>
  JSON.parse(`[${works}]`).map((work) => ({ placementId, total: 1, work }));

const logbookOf = ({ placements, credits, work }) => ({
  placements,
  credits,
  verified: work.flatMap(groupsOf),
});

// It covers all that a standing is counted from, so none can be stale: every change to a record is in its student's log.
const keyOf = ({ student, placements, credits }, curriculum, logHash) =>
  sha256Hex(JSON.stringify([curriculum.hash, student.id, logHash, placements, credits]));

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

const idsOf = (gathered) => gathered.map(({ student }) => student.id);

/** Gathers all but their work, for a few students at a time. */
async function* gatherInTurn(db, students) {
  for (let start = 0; start < students.length; start += STUDENTS_PER_READ) {
    const some = students.slice(start, start + STUDENTS_PER_READ);
    const ids = some.map(({ id }) => id);
    const versions = await findStudentVersions(db, ids);
    const completions = await findCompletions(db, ids);
    const placements = byStudent(await listPlacementsOf(db, ids));
    const credits = byStudent(await listCredits(db, ids));
    yield some.map((student) => ({
      student,
      version: versions.get(student.id),
      completion: completions.get(student.id),
      placements: placements.get(student.id) ?? [],
      credits: credits.get(student.id) ?? [],
    }));
    // SQLite answers without leaving the event loop, so other requests would wait for the whole class.
    await letOthersRun();
  }
}

async function openLogbooks(db, gathered, limits) {
  const work = byStudent(await gatherWork(db, idsOf(gathered), limits));
  return ({ student, placements, credits }) =>
    logbookOf({ placements, credits, work: work.get(student.id) ?? [] });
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
  for await (const some of gatherInTurn(db, students)) {
    const logbookFor = await openLogbooks(db, some, limits);
    for (const gathered of some) {
      const { student, version, completion } = gathered;
      yield { student, version, completion, logbook: logbookFor(gathered) };
    }
  }
}

function openVersions(db, programId) {
  const versions = new Map();
  return async (version) => {
    if (!versions.has(version)) {
      const curriculum = await loadCurriculum(db, programId, version);
      const count = createCounter(curriculum);
      versions.set(version, {
        hash: sha256Hex(JSON.stringify([version, curriculum])),
        count: (logbook) => ({ ...count(logbook), skillListVersion: version }),
      });
    }
    return versions.get(version);
  };
}

/**
 * Counts logbooks against a program's curriculum, loading each version once.
 * @param {Database} db
 * @param {string} programId
 * @returns {(version: number, logbook: object) => Promise<object>} gives a standing with its `skillListVersion`
 */
export function openCounters(db, programId) {
  const open = openVersions(db, programId);
  return async (version, logbook) => (await open(version)).count(logbook);
}

// Records may name a placement that was merged away, which a transcript doesn't list.
function placementsAsAttested(placements, transcript) {
  const frozen = new Map(transcript.placements.map((placement) => [placement.id, placement]));
  return placements.map((placement) => {
    const { id, mergedInto } = placement;
    return frozen.get(id) ?? { ...placement, ...frozen.get(mergedInto), id, mergedInto };
  });
}

/**
 * A finished student's standing: as it was attested, less any work that has since been overruled or disowned.
 * @param {Database} db
 * @param {ReturnType<typeof openCounters>} count
 * @param {string} studentId
 * @param {{ attestation: object, transcript: object }} completion
 * @returns {Promise<object>} with `noLongerVerified`, the number of such records
 */
export async function finishedStanding(db, count, studentId, { attestation, transcript }) {
  const noLongerVerified = await countNoLongerVerified(db, studentId, attestation);
  if (noLongerVerified === 0) return { ...transcript, noLongerVerified };
  const logbook = logbookOf({
    placements: placementsAsAttested(await listPlacementsOf(db, [studentId]), transcript),
    credits: transcript.credits,
    work: await gatherWork(db, [studentId], { recordIds: await listAttested(db, studentId) }),
  });
  return { ...(await count(transcript.skillListVersion, logbook)), noLongerVerified };
}

/** Some students' standings as they are now, by id. It reads the work only of those who need a recount. */
async function currentStandings(db, open, some) {
  const logHashes = await findLogHashes(db, idsOf(some));
  const standings = new Map();
  const changed = [];
  for (const gathered of some) {
    const curriculum = await open(gathered.version);
    const key = keyOf(gathered, curriculum, logHashes.get(gathered.student.id));
    if (counted.has(key)) standings.set(gathered.student.id, counted.get(key));
    else changed.push({ key, curriculum, ...gathered });
  }
  const logbookFor = await openLogbooks(db, changed);
  for (const { key, curriculum, ...gathered } of changed) {
    const standing = curriculum.count(logbookFor(gathered));
    counted.set(key, standing);
    standings.set(gathered.student.id, standing);
  }
  return standings;
}

/**
 * Each of some students' standing: `finishedStanding` if they have finished, else as it is now. Requests share a
 * standing, so it must not be changed.
 * @param {Database} db
 * @param {string} programId
 * @param {Person[]} students
 * @returns {AsyncIterable<{ student: Person, standing: object, placements: object[], completion?: object }>}
 */
export async function* readStandings(db, programId, students) {
  const open = openVersions(db, programId);
  const count = openCounters(db, programId);
  for await (const some of gatherInTurn(db, students)) {
    const unfinished = some.filter(({ completion }) => !completion);
    const current = await currentStandings(db, open, unfinished);
    for (const { student, placements, completion } of some) {
      const standing = completion
        ? await finishedStanding(db, count, student.id, completion)
        : current.get(student.id);
      yield { student, standing, placements, completion };
    }
  }
}
