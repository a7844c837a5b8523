import { shiftHours } from "../shifts/shift.js";

/**
 * @typedef {object} Work all that counting needs of a record. What is unset is left out, so that a database can
 *   keep it as short JSON and group the records that are alike.
 * @property {string} kind an entry's type, or `shift`
 * @property {string} [skillId]
 * @property {string} [role]
 * @property {string} [ageBand]
 * @property {string[]} [tags]
 * @property {true} [simulated]
 * @property {number} [attempts]
 * @property {true} [unsuccessful]
 * @property {string} [formCode]
 * @property {number} [hours]
 * @property {Record<string, number>} [levels] the approval's answers, if it has any: yes is 1, and no or text 0
 */

/** @typedef {{ placementId: string, total: number, work: Work }} WorkGroup records that are alike */

const levelOf = (answer) => (typeof answer === "string" ? 0 : Number(answer));

function approvalLevels({ signOffs = [], status }) {
  if (status !== "verified" && status !== "signed_pending") return undefined;
  const { answers } =
    signOffs.findLast(({ decision, disownedAt }) => decision === "approve" && !disownedAt) ?? {};
  const given = Object.entries(answers ?? {}).filter(([, answer]) => answer !== "");
  return given.length > 0
    ? Object.fromEntries(given.map(([code, answer]) => [code, levelOf(answer)]))
    : undefined;
}

/**
 * What counting needs of an entry or shift.
 * @param {"entry" | "shift"} recordType
 * @param {object} record
 * @returns {Work}
 */
export function workOf(recordType, record) {
  if (recordType === "shift") return { kind: "shift", hours: shiftHours(record) };
  return {
    kind: record.type,
    skillId: record.skillId ?? undefined,
    role: record.role ?? undefined,
    ageBand: record.patientAgeBand ?? undefined,
    tags: record.tags?.length > 0 ? [...record.tags].sort() : undefined,
    simulated: record.simulated || undefined,
    attempts: record.attempts > 1 ? record.attempts : undefined,
    unsuccessful: record.unsuccessful || undefined,
    formCode: record.formCode ?? undefined,
    levels: approvalLevels(record),
  };
}
