import { CURRICULUM_KEYS, nameKey } from "@practicum-logbook/domain";
import { insertVersion } from "../../../../db/program/curriculum.queries.js";
import { listPeople } from "../../../../db/program/people.queries.js";
import { utcStamp } from "../../../../utils/time.js";
import { logReferenceChange } from "../../../audit/trail.service.js";
import { findLosses, keepCohort } from "../../cohort.service.js";
import { inUse, loadCurriculum } from "../../curriculum.service.js";
import { describeChange, inTrailWords, readRows } from "../rows.js";
import { resolveReferences } from "./references.js";

// The steps that a curriculum's four sheets share. Each sheet is imported whole.

/**
 * @typedef {object} CurriculumSheet
 * @property {"skills" | "lists" | "forms" | "requirements"} name
 * @property {Record<string, import("../cells.js").CellReader>} readers
 * @property {(job: object, curriculum: object) => object[]} [prepare] gives the file's rows, with codes to match by
 * @property {(row: object, stored?: object) => object} [identify] the fields that a row keeps for life
 * @property {(rows: object[], curriculum: object, job: object) => object[] | Promise<object[]>} settle
 *   checks the rows against each other and the other sheets, and gives them as they should be stored
 * @property {(row: object, curriculum: object) => object} wordsFor a row's details, for the preview
 * @property {(job: object, change: object) => Promise<void>} [save] anything to store besides the version
 */

/** Requirements must go on naming only what is in use, and follow a code or category that is respelled. */
function keepRequirementsWhole(curriculum, faults) {
  return curriculum.requirements.map((requirement) => {
    if (requirement.retired) return requirement;
    const { resolved, problems } = resolveReferences(requirement, curriculum);
    if (problems.length > 0) {
      faults.add(
        null,
        `This file would break the requirement ${requirement.code}, on line ${requirement.line} of the requirements: ` +
          `${problems.map(({ fault }) => fault).join(" ")} Keep that in this file, or change the requirement first.`,
      );
    }
    return resolved;
  });
}

async function saveVersion({ context, trx, user, program }, curriculum, createdAt, detail) {
  const { skillListVersion: version, skills, ...sheets } = curriculum;
  const studentIds = (await listPeople(trx, program.id, { role: "student" })).map(({ id }) => id);
  await logReferenceChange(context, trx, studentIds, user, detail);
  const listed = inUse(skills).map(
    ({ line: _line, version: _version, retired: _retired, ...skill }) => skill,
  );
  const about = { programId: program.id, version, createdAt, createdBy: user.id };
  await insertVersion(trx, about, { ...sheets, skills: listed });
}

/**
 * Plans a new version of the curriculum, with one sheet replaced. A file that changes nothing makes none.
 * @param {CurriculumSheet} sheet
 * @param {import("../../import.service.js").ImportJob} job
 * @returns {Promise<import("../../import.service.js").Plan>}
 */
export async function planCurriculum({ name, readers, prepare, identify, settle, wordsFor, save }, job) {
  const { context, trx, user, program, faults } = job;
  const keyName = CURRICULUM_KEYS[name];
  const keyOf = (row) => nameKey(row[keyName]);
  const before = await loadCurriculum(trx, program.id);
  const storedByKey = new Map(before[name].map((row) => [keyOf(row), row]));

  const sheet = prepare?.(job, before) ?? job.sheet;
  const read = readRows({ ...job, sheet }, { readers, keyOf, keyName }).filter(
    ({ line }) => !faults.has(line),
  );
  const merged = read.map((row) => {
    const stored = storedByKey.get(keyOf(row));
    return { ...job.defaults, ...stored, ...row, ...identify?.(row, stored), retired: false };
  });
  const rows = await settle(merged, before, job);
  faults.assertNone();

  const listedKeys = new Set(rows.map(keyOf));
  const leftOut = before[name].filter((row) => !listedKeys.has(keyOf(row)));
  const after = { ...before, [name]: [...rows, ...leftOut.map((row) => ({ ...row, retired: true }))] };
  after.requirements = keepRequirementsWhole(after, faults);
  faults.assertNone();

  const stateOf = (row) => ({ [keyName]: row[keyName], State: row.retired ? "retired" : "in use" });
  const changed = rows.flatMap((row) => {
    const stored = storedByKey.get(keyOf(row));
    const was = stored && { ...wordsFor(stored, before), ...stateOf(stored) };
    const is = { ...wordsFor(row, after), ...(stored && stateOf(row)) };
    return describeChange({ line: row.line, subject: row[keyName] }, was, is) ?? [];
  });
  const retired = inUse(leftOut);
  const changes = [
    ...retired.map((row) => ({
      line: null,
      action: "retire",
      subject: row[keyName],
      details: [row.label ?? row.title],
    })),
    ...changed,
  ];
  if (changes.length === 0 && inUse(before[name]).some((row, at) => keyOf(row) !== keyOf(rows[at]))) {
    changes.push({ line: null, action: "update", subject: "The order of the list", details: [] });
  }
  after.skillListVersion += Math.min(changes.length, 1);
  const losing = await findLosses(trx, program.id, before, after);
  return {
    changes,
    counts: { unchanged: rows.length - changed.length, skillListVersion: after.skillListVersion, losing },
    async save() {
      const createdAt = utcStamp(context.clock.now());
      await saveVersion(
        job,
        after,
        createdAt,
        inTrailWords(`Version ${after.skillListVersion} of the ${name}`, changes),
      );
      await save?.(job, { rows, changed, retired, version: after.skillListVersion, createdAt });
      for (const { id } of job.keepCohorts ? losing.cohorts : []) {
        await keepCohort({ ...context, db: trx }, user, id, before.skillListVersion);
      }
    },
  };
}
