import { countOf, formatCount } from "../text.js";
import { AGE_BANDS, SITE_TYPES } from "../vocabulary.js";
import { rolesOf, simulationOf } from "./rules.js";
import { COUNTABLES, SIMULATION_RULES } from "./vocabulary.js";

const either = (words) => [words.slice(0, -1).join(", "), words.at(-1)].filter(Boolean).join(" or ");
const clause = (lead, words) => words.length > 0 && `${lead} ${either(words)}`;

const wordsBy = (rows, key, words) => (code) => rows.find((row) => row[key] === code)?.[words] ?? code;

function answerClause({ question, level }, forms) {
  const { label = question, kind, options = [] } = forms.find((row) => row.question === question) ?? {};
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
export function describeRequirement(requirement, { skills, lists, forms }) {
  const { counts, minimum, answer } = requirement;
  const labelOf = wordsBy(lists, "code", "label");
  const clauses = [
    countOf(minimum, ...(COUNTABLES[counts]?.nouns ?? [counts, counts])),
    clause(counts === "skills" ? "out of" : "for", requirement.skills.map(wordsBy(skills, "code", "title"))),
    clause("in the category", requirement.categories),
    clause("on the form", requirement.forms.map(wordsBy(forms, "form", "title"))),
    clause(
      "with a patient's age of",
      requirement.ageBands.map((band) => AGE_BANDS[band]?.toLowerCase() ?? band),
    ),
    clause(
      "at a site of the type",
      requirement.siteTypes.map((type) => SITE_TYPES[type] ?? type),
    ),
    requirement.tags.length > 0 &&
      `tagged ${requirement.tags.map((codes) => either(codes.map(labelOf))).join(" and also ")}`,
    clause("where the student", rolesOf(requirement).filter(Boolean)),
    answer && answerClause(answer, forms),
    simulationClause(requirement),
  ];
  return `${clauses.filter(Boolean).join(", ")}.`;
}
