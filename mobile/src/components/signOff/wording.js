import { factLine, factsOf } from "@practicum-logbook/domain";
import { currentTime } from "@/store/clock";

// A sitting is at one placement, and a title gives the hours, the usual type and, but for a journal's, the skill.
function goesWithoutSaying({ name, words }, { title, type, skillTitle }) {
  if (name === "skillId") return title === skillTitle;
  if (name === "type") return title === words || type === "skill_demonstration";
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
