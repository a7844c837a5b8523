import { questionsFor } from "@practicum-logbook/domain";
import { findStudentVersions } from "../../db/program/curriculum.queries.js";
import { loadCurriculum } from "./curriculum.service.js";

/**
 * The questions that a curriculum asks about a record.
 * @param {import("./curriculum.service.js").Curriculum} curriculum
 * @returns {(record: { recordType: string, copy: object }) => object[]}
 */
export function askerOf({ forms, skills }) {
  const skillsById = new Map(skills.map((skill) => [skill.id, skill]));
  return ({ recordType, copy: { type, formCode, skillId } }) =>
    questionsFor({ recordType, type, formCode }, { forms, skill: skillsById.get(skillId) });
}

/**
 * The questions that each of some records is asked, by the curriculum that its student is on.
 * @param {import("../../db/database.js").Database} db
 * @param {string} programId
 * @param {{ recordType: string, copy: object }[]} records
 * @returns {Promise<Map<string, object[]>>} by record id
 */
export async function findQuestions(db, programId, records) {
  const versions = await findStudentVersions(db, [...new Set(records.map(({ copy }) => copy.studentId))]);
  const askers = new Map();
  for (const version of new Set(versions.values())) {
    askers.set(version, askerOf(await loadCurriculum(db, programId, version)));
  }
  return new Map(
    records.map((record) => [record.copy.id, askers.get(versions.get(record.copy.studentId))(record)]),
  );
}
