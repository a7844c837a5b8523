import { groupBy } from "../utils/groupBy.js";
import { countOf, formatAmount, formatCount, nameKey } from "../utils/text.js";
import { formatDate, toStamp } from "../utils/time.js";
import { AGE_BANDS, SITE_TYPES } from "../vocabulary.js";
import { rolesOf, simulationOf } from "./rules.js";
import { successRate } from "./standing.js";
import { COUNTABLES, SIMULATION_RULES } from "./vocabulary.js";

const either = (words) => [words.slice(0, -1).join(", "), words.at(-1)].filter(Boolean).join(" or ");
const clause = (lead, words) => words.length > 0 && `${lead} ${either(words)}`;

// Rows that read alike, such as two lists' "Other", are told apart by their codes.
function wordsBy(rows, key, words) {
  const wordsOf = new Map(rows.map((row) => [row[key], row[words]]));
  const alike = groupBy([...wordsOf.keys()], (code) => wordsOf.get(code));
  return (code) => {
    const said = wordsOf.get(code);
    return alike.get(said)?.length > 1 ? `${said} (${code})` : (said ?? code);
  };
}

const namings = new WeakMap();

// An import words each of its requirements against the one curriculum.
function namingOf(curriculum) {
  const { skills, lists, forms } = curriculum;
  if (!namings.has(curriculum)) {
    namings.set(curriculum, {
      skill: wordsBy(skills, "code", "title"),
      tag: wordsBy(lists, "code", "label"),
      form: wordsBy(forms, "form", "title"),
      question: wordsBy(forms, "question", "label"),
    });
  }
  return namings.get(curriculum);
}

function answerClause({ question, level }, curriculum) {
  const label = namingOf(curriculum).question(question);
  const { kind, options = [] } = curriculum.forms.find((row) => row.question === question) ?? {};
  if (kind === "yesno") return `with a yes to "${label}"`;
  return `rated at least ${level}${options[level - 1] ? ` (${options[level - 1]})` : ""} for "${label}"`;
}

function simulationClause(requirement) {
  const { counts, maxSimulated } = requirement;
  if (maxSimulated !== null) return `at most ${formatCount(maxSimulated)} of them simulated`;
  if (counts === "skills") return null;
  const simulated = simulationOf(requirement);
  return `${SIMULATION_RULES[simulated]}${simulated === "yes" ? "" : " only"}`;
}

/**
 * A requirement as one plain sentence, so that a reader can check it without knowing the sheet's columns.
 * @param {object} requirement
 * @param {{ skills: object[], lists: object[], forms: object[] }} curriculum
 * @returns {string} such as "2 patients, tagged Toddler or Infant, that the student performed, live only."
 */
export function describeRequirement(requirement, curriculum) {
  const { counts, minimum, answer } = requirement;
  const naming = namingOf(curriculum);
  const clauses = [
    countOf(minimum, ...(COUNTABLES[counts]?.nouns ?? [counts, counts])),
    clause(counts === "skills" ? "out of" : "for", requirement.skills.map(naming.skill)),
    clause("in the category", requirement.categories),
    clause("on the form", requirement.forms.map(naming.form)),
    clause(
      "with a patient's age of",
      requirement.ageBands.map((band) => AGE_BANDS[band]?.toLowerCase() ?? band),
    ),
    clause(
      "at a site of the type",
      requirement.siteTypes.map((type) => SITE_TYPES[type] ?? type),
    ),
    requirement.tags.length > 0 &&
      `tagged ${requirement.tags.map((codes) => either(codes.map(naming.tag))).join(" and also ")}`,
    clause("where the student", rolesOf(requirement).filter(Boolean)),
    answer && answerClause(answer, curriculum),
    simulationClause(requirement),
  ];
  return `${clauses.filter(Boolean).join(", ")}.`;
}

/**
 * Overall progress in words.
 * @param {import("./standing.js").Standing} standing
 * @returns {string} "41 of 107 requirements met", or "3 of 36 skills complete" if there is only a skill list
 */
export function describeProgress({ completed, total, requirements }) {
  const [noun, done] = requirements.length > 0 ? ["requirement", "met"] : ["skill", "complete"];
  return `${completed} of ${countOf(total, noun)} ${done}`;
}

/**
 * Says that a student has finished, on this device's calendar.
 * @param {{ completedAt: string, attestedBy: string }} completion
 * @returns {string}
 */
export function describeCompletion({ completedAt, attestedBy }) {
  const date = formatDate(toStamp(Date.parse(completedAt)));
  return `Finished on ${date}, as attested by ${attestedBy}. The counts stand as they did then.`;
}

/**
 * Warns that a finished student's standing counts work which has since been overruled or disowned.
 * @param {{ noLongerVerified: number } | null} completion
 * @returns {string | null} `null` if it counts none
 */
export function completionWarning(completion) {
  if (!completion?.noLongerVerified) return null;
  const records = countOf(completion.noLongerVerified, "verified record has", "verified records have");
  return `Since these counts were attested, ${records} been overruled or disowned. The counts may be too high.`;
}

/**
 * An amount towards a goal, with its unit if it has one: "3", "11.5 h".
 * @param {import("./goals.js").Goal} goal
 * @param {number} amount
 * @returns {string}
 */
export const goalAmount = ({ requirement }, amount) =>
  `${formatAmount(amount)}${requirement?.counts === "hours" ? " h" : ""}`;

/**
 * How far along a goal is: "19/30", "164.5/360 h".
 * @param {import("./goals.js").Goal} goal
 * @returns {string}
 */
export const goalLabel = (goal) => `${formatAmount(goal.value)}/${goalAmount(goal, goal.minimum)}`;

/**
 * Why a goal has its credit. A frozen standing may have credit that has since been changed, and then no reason.
 * @param {import("./goals.js").Goal} goal
 * @param {{ code: string, amount: number, reason: string }[]} credits
 * @returns {string | undefined}
 */
export const creditReason = ({ code, credit }, credits) =>
  credits.find((given) => nameKey(given.code) === nameKey(code) && given.amount === credit)?.reason;

const SKILL_SETTINGS = {
  no: "Simulated work doesn't count.",
  yes: "Simulated work counts too.",
  only: "Only simulated work counts.",
};

/**
 * Tells a student how a skill is counted, and how their attempts have gone.
 * @param {object} skill with its counts
 * @returns {string}
 */
export function describeSkillRule(skill) {
  if (skill.retired) return "Your program no longer asks for this skill. Your entries for it are kept.";
  const { simulated, elective, verifiedCount, credit, attemptCount } = skill;
  const sentences = [
    "An entry counts once it is verified, if you performed the skill yourself.",
    SKILL_SETTINGS[simulated],
    elective && "It is an elective, so it adds to your progress only through a requirement.",
    attemptCount > 0 &&
      `${verifiedCount - credit} of ${countOf(attemptCount, "attempt")} succeeded (${successRate(skill)}%).`,
  ];
  return sentences.filter(Boolean).join(" ");
}
