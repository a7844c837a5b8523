import {
  factLine,
  factsOf,
  factsUnderPatient,
  patientDetails,
  patientTitle,
} from "@practicum-logbook/domain";
import { currentTime } from "@/store/clock";

const SAID_OF_A_PATIENT = ["type", "placementId", "patient", "tags", "simulated"];

// A sitting is at one placement, and a title gives the hours, the interview, the usual type and, but for a journal's, the skill.
function goesWithoutSaying({ name, words }, { title, type, skillTitle }) {
  if (name === "skillId") return title === skillTitle;
  if (name === "formCode") return title === words;
  if (name === "type") return title === words || ["skill_demonstration", "evaluation"].includes(type);
  return name === "placementId" || name === "hours";
}

/**
 * The facts of an entry or shift, on one line under its title: "Performed · 2 attempts · Today, 09:40".
 * @param {object} record
 * @param {{ brief?: boolean }} [options] `brief` leaves out the patient
 * @returns {string}
 */
export function summaryOf(record, { brief = false } = {}) {
  const facts = factsOf(record, currentTime()).filter((fact) => !goesWithoutSaying(fact, record));
  return factLine(brief ? facts.filter(({ name }) => name !== "patient") : facts);
}

/**
 * What a record's line in a sitting says. With its card's heading, that is every fact that fits on a line.
 * @param {object} record
 * @param {object | null} contact the patient whose card it is on
 * @returns {{ title: string, summary: string, isHead: boolean }} `isHead` if it is its card's heading
 */
export function lineOf(record, contact) {
  if (!contact) return { title: record.title, summary: summaryOf(record), isHead: true };
  if (record.id !== contact.id) {
    const summary = factLine(factsUnderPatient(record, contact, currentTime()));
    return { title: record.skillTitle ?? record.title, summary, isHead: false };
  }
  const facts = factsOf(record, currentTime()).filter(({ name }) => !SAID_OF_A_PATIENT.includes(name));
  const summary = [patientDetails(contact), factLine(facts)].filter(Boolean).join(" · ");
  return { title: patientTitle(contact), summary, isHead: true };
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
