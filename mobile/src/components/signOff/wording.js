import {
  describePatient,
  describeShiftTimes,
  ENTRY_ROLES,
  ENTRY_TYPES,
  formatDay,
  formatWhen,
} from "@practicum-logbook/domain";
import { currentTime } from "@/store/clock";

/**
 * The facts of an entry or shift on one line: "Performed · Today, 09:40 · 65 and over".
 * @param {object} record
 * @param {{ brief?: boolean }} [options] `brief` leaves out the patient
 * @returns {string}
 */
export function summaryOf(record, { brief = false } = {}) {
  const now = currentTime();
  if (record.recordType === "shift") return `${formatDay(record.start, now)} · ${describeShiftTimes(record)}`;
  const type = record.type !== "skill_demonstration" && ENTRY_TYPES[record.type];
  const when = record.occurredAt && formatWhen(record.occurredAt, now);
  // A journal's title doesn't name its skill, and nothing may count towards a skill unseen.
  return [type, record.skill?.title, ENTRY_ROLES[record.role], when, !brief && describePatient(record)]
    .filter((fact) => fact && fact !== record.title)
    .join(" · ");
}

/**
 * Counts a sitting's decisions in words: "Approve 9, reject 1".
 * @param {{ decision: string }[]} verdicts
 * @param {{ approve: string, reject: string }} verbs each with a capital letter
 * @returns {string}
 */
export function tallyOf(verdicts, verbs) {
  return Object.entries(verbs)
    .map(([value, verb]) => [verb, verdicts.filter(({ decision }) => decision === value).length])
    .filter(([, count]) => count > 0)
    .map(([verb, count], at) => `${at === 0 ? verb : verb.toLowerCase()} ${count}`)
    .join(", ");
}
