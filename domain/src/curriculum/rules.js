import { COUNTABLES } from "./vocabulary.js";

// A skill and a requirement are both rules: tests that a piece of work must pass to count.

/** @typedef {import("./work.js").Work} Work */
/** @typedef {{ siteType?: string, tags: string[], simulated: boolean }} Setting a placement */

/**
 * @typedef {object} Rule
 * @property {object} of its skill or requirement
 * @property {number} at its place among all of a curriculum's rules, the skills' first
 * @property {string} counts
 * @property {"no" | "yes" | "only"} simulated
 * @property {{ miss: string, passes: (work: Work, setting: Setting, isWaiting: boolean) => boolean }[]} tests
 */

const NO_FILTERS = {
  skills: [],
  categories: [],
  ageBands: [],
  siteTypes: [],
  forms: [],
  tags: [],
  roles: [],
};

/** The setting of work whose placement the program no longer lists. */
export const NO_SETTING = { tags: [], simulated: false };

/**
 * Tells whether work was done on a manikin or an actor.
 * @param {Work} work
 * @param {Setting} setting
 * @returns {boolean}
 */
export const isSimulated = (work, setting) => work.simulated === true || setting.simulated;

/**
 * Which work a requirement takes. A cap on simulated work implies that it counts, and so does a count of
 * skills, since each skill has a rule of its own.
 * @param {object} requirement
 * @returns {"no" | "yes" | "only"}
 */
export function simulationOf({ simulated, maxSimulated = null, counts }) {
  return simulated ?? (maxSimulated !== null || counts === "skills" ? "yes" : "no");
}

/**
 * Tells whether a skill that is performed in a lab can count for anything.
 * @param {{ skills: object[], requirements: object[] }} curriculum
 * @returns {boolean}
 */
export const countsLabWork = ({ skills, requirements }) =>
  [...skills, ...requirements.filter(({ counts }) => counts === "entries")].some(
    (rule) => !rule.retired && simulationOf(rule) !== "no",
  );

/**
 * The roles that a requirement takes; `undefined` among them is no role. Empty means that it doesn't ask.
 * @param {object} requirement
 * @returns {(string | undefined)[]}
 */
export function rolesOf({ roles, counts }) {
  return roles.length > 0 ? roles : (COUNTABLES[counts]?.roles ?? []);
}

function hasAny(codes, work, setting) {
  for (const code of codes) if (work.tags?.includes(code) || setting.tags.includes(code)) return true;
  return false;
}

// Work that waits has no answers yet, so it may still pass.
const answered = (holds) => (work, _setting, isWaiting) => (work.levels ? holds(work.levels) : isWaiting);

function testsOf(requirement, simulated) {
  const { counts, ageBands, siteTypes, forms, tags, answer } = requirement;
  const among = (values, read) =>
    values.length > 0 && ((work, setting) => values.includes(read(work, setting)));
  const tests = [
    ...tags.map((codes) => ["tags", (work, setting) => hasAny(codes, work, setting)]),
    ["role", among(rolesOf(requirement), (work) => work.role)],
    [
      simulated === "no" ? "simulated" : "live",
      simulated !== "yes" && ((work, setting) => isSimulated(work, setting) === (simulated === "only")),
    ],
    ["ageBand", among(ageBands, (work) => work.ageBand)],
    ["siteType", among(siteTypes, (_work, setting) => setting.siteType)],
    ["form", among(forms, (work) => work.formCode)],
    ["answers", COUNTABLES[counts]?.kind === "evaluation" && answered(() => true)],
    ["answers", answer && answered((levels) => levels[answer.question] >= answer.level)],
    // Last, because a skill's attempts are summed over work that misses only this.
    ["unsuccessful", counts === "entries" && ((work) => !work.unsuccessful)],
  ];
  return tests.filter(([, passes]) => passes).map(([miss, passes]) => ({ miss, passes }));
}

/**
 * Why some work doesn't count towards a rule that is about its kind.
 * @param {Rule} rule
 * @param {Work} work
 * @param {Setting} setting
 * @param {boolean} [isWaiting] it has yet to be verified
 * @returns {string | null} the first test that it misses, or `null` if it counts
 */
export function missOf({ tests }, work, setting, isWaiting = false) {
  for (const { miss, passes } of tests) if (!passes(work, setting, isWaiting)) return miss;
  return null;
}

/**
 * Tells whether a skill is among those that a requirement names.
 * @param {{ skills: string[], categories: string[] }} requirement or a form
 * @param {{ code: string, category: string }} skill
 * @returns {boolean}
 */
export function coversSkill({ skills, categories }, { code, category }) {
  return (
    (skills.length === 0 || skills.includes(code)) &&
    (categories.length === 0 || categories.includes(category))
  );
}

/**
 * Turns a curriculum into rules.
 * @param {{ skills: object[], requirements: object[] }} curriculum
 * @returns {{ skillRules: Rule[], requirementRules: Rule[], rulesFor: (work: Work) => Rule[] }} `rulesFor` gives
 *   those that are about a kind of work
 */
export function compileRules({ skills, requirements }) {
  const ruleOf = (of, at, filters) => {
    const simulated = simulationOf(filters);
    return { of, at, counts: filters.counts, simulated, tests: testsOf(filters, simulated) };
  };
  const skillRules = skills.map((skill, at) =>
    ruleOf(skill, at, { ...NO_FILTERS, counts: "entries", simulated: skill.simulated }),
  );
  const requirementRules = requirements
    .filter(({ retired }) => !retired)
    .map((requirement, at) => ruleOf(requirement, skills.length + at, requirement));
  const skillRuleById = new Map(skillRules.map((rule) => [rule.of.id, rule]));

  function findRules(kind, skillId) {
    const own = skillRuleById.get(skillId);
    const isAbout = ({ counts, of }) =>
      counts === "entries" ? own && coversSkill(of, own.of) : COUNTABLES[counts]?.kind === kind;
    return [...(own ? [own] : []), ...requirementRules.filter(isAbout)];
  }

  const found = new Map();
  function rulesFor({ kind, skillId }) {
    const bySkill = found.get(kind) ?? found.set(kind, new Map()).get(kind);
    return bySkill.get(skillId) ?? bySkill.set(skillId, findRules(kind, skillId)).get(skillId);
  }
  return { skillRules, requirementRules, rulesFor };
}
