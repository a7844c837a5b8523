import { goalsOf } from "./goals.js";
import { compileRules, coversSkill, missOf, NO_SETTING, simulationOf } from "./rules.js";

// What the counting means for a student: what a record goes towards, and what to look for next.

const LOOK_OUT_COUNT = 3;

const MISSES = {
  role: "Your role in it doesn't count towards anything that your program asks for.",
  simulated: "It was simulated, and only live work counts for this.",
  live: "It was live, and only simulated work counts for this.",
  unsuccessful: "It was unsuccessful. It adds to your attempts, and not to your count.",
  answers: "Its signer did not give the answer or the rating that your program counts.",
  retired: "Your program has retired this skill.",
};
const NOT_ASKED_FOR = "Nothing that your program asks for covers it.";

/**
 * Prepares a curriculum once, to say what any number of records count towards.
 * @param {{ skills: object[], requirements: object[] }} curriculum
 * @returns {(work: import("./work.js").Work, placement?: object, isWaiting?: boolean) =>
 *   { skill: object | null, requirements: object[], whyNot: string | null }} `whyNot` is set if it counts for
 *   nothing, though the program counts work of its kind
 */
export function createExplainer(curriculum) {
  const { requirementRules, rulesFor } = compileRules(curriculum);
  const ofSkills = requirementRules.filter(({ counts }) => counts === "skills").map(({ of }) => of);

  return (work, placement, isWaiting = false) => {
    const tried = rulesFor(work).map((rule) => ({
      rule,
      miss: rule.of.retired ? "retired" : missOf(rule, work, placement ?? NO_SETTING, isWaiting),
    }));
    const counted = tried.filter(({ miss }) => !miss).map(({ rule }) => rule.of);
    const skill = counted.find((of) => !of.counts) ?? null;
    const requirements = [
      ...counted.filter((of) => of.counts),
      ...ofSkills.filter((requirement) => skill && coversSkill(requirement, skill)),
    ];
    // A shift's hours are in the student's total whatever the requirements say.
    const isIdle = counted.length === 0 && tried.length > 0 && work.kind !== "shift";
    const whyNot = isIdle ? (MISSES[tried.find(({ miss }) => MISSES[miss])?.miss] ?? NOT_ASKED_FOR) : null;
    return { skill, requirements, whyNot };
  };
}

/**
 * Tells whether work towards a skill or a requirement can be done at a placement.
 * @param {object} rule a skill or a requirement
 * @param {object} placement
 * @param {Set<string>} [ownCodes] the tags that a record can have of its own
 * @returns {boolean}
 */
export function fitsPlacement({ siteTypes = [], tags = [], ...rule }, placement, ownCodes = new Set()) {
  const isLab = placement.simulated || placement.siteType === "lab";
  const simulated = simulationOf(rule);
  return (
    (simulated === "no" ? !placement.simulated : simulated === "yes" || isLab) &&
    (siteTypes.length === 0 || siteTypes.includes(placement.siteType)) &&
    tags.every((codes) => codes.some((code) => ownCodes.has(code) || placement.tags.includes(code)))
  );
}

/**
 * The requirements and skills that are furthest from done, counting what waits, and can be met at a placement.
 * @param {import("./standing.js").Standing} standing
 * @param {{ code: string, on: string }[]} lists
 * @param {object} placement
 * @returns {(import("./goals.js").Goal & { left: number })[]} at most three, and none if they would be the whole list
 */
export function lookOutFor(standing, lists, placement) {
  const ownCodes = new Set(lists.filter(({ on }) => on !== "placement").map(({ code }) => code));
  const goals = goalsOf(standing);
  if (goals.length <= LOOK_OUT_COUNT) return [];
  return goals
    .map((goal) => ({ ...goal, left: goal.shortfall - goal.awaiting }))
    .filter(
      ({ left, skill, requirement }) => left > 0 && fitsPlacement(skill ?? requirement, placement, ownCodes),
    )
    .sort((one, other) => other.left / other.minimum - one.left / one.minimum)
    .slice(0, LOOK_OUT_COUNT);
}
