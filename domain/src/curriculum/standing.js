import { overallProgress } from "../program/progress.js";
import { nameKey } from "../utils/text.js";
import { compileRules, coversSkill, isSimulated, missOf, NO_SETTING } from "./rules.js";

// The one place where work is counted, for the phone, the PDF, the site and reports. Databases only gather it.

/** @typedef {import("./work.js").WorkGroup} WorkGroup */

/**
 * @typedef {object} Logbook what one student has to show
 * @property {{ id: string, siteType: string, tags: string[], simulated: boolean, mergedInto?: string }[]} placements
 * @property {{ code: string, amount: number }[]} credits
 * @property {Iterable<WorkGroup>} verified
 * @property {Iterable<WorkGroup>} [waiting] work that would count if it were approved
 */

/**
 * @typedef {object} Standing
 * @property {object[]} skills each with `verifiedCount` (credit included), `credit`, `attemptCount` and
 *   `awaitingCount`
 * @property {object[]} requirements those in use, each with `value` (credit included), `credit`, `met` and `awaiting`
 * @property {number} hours of verified shifts
 * @property {number} awaitingHours
 * @property {number} completed
 * @property {number} total
 * @property {number} percent
 */

const blankSums = (size) => ({
  live: new Float64Array(size),
  simulated: new Float64Array(size),
  attempts: new Float64Array(size),
  hours: 0,
  passes: [],
});

const copyOf = ({ live, simulated, attempts, hours, passes }) => ({
  live: live.slice(),
  simulated: simulated.slice(),
  attempts: attempts.slice(),
  hours,
  passes: passes.slice(),
});

function addWork(sums, { rulesFor }, settings, groups, isWaiting) {
  for (const { placementId, total, work } of groups) {
    const setting = settings.get(placementId) ?? NO_SETTING;
    const amount = total * (work.hours ?? 1);
    const isLive = !isSimulated(work, setting);
    const amounts = isLive ? sums.live : sums.simulated;
    if (work.hours) sums.hours += amount;
    for (const rule of rulesFor(work)) {
      const miss = missOf(rule, work, setting, isWaiting);
      if (miss === null) amounts[rule.at] += amount;
      if (miss === null && rule.counts === "placements") {
        sums.passes.push({ at: rule.at, placementId: setting.mergedInto ?? placementId, isLive });
      }
      if (miss === null || miss === "unsuccessful") sums.attempts[rule.at] += total * (work.attempts ?? 1);
    }
  }
  return sums;
}

// A skill that is complete only thanks to simulated entries is a simulated one.
function completeSkills(requirement, skillRules, sums, credits) {
  const complete = { live: 0, simulated: 0 };
  for (const { of: skill, at } of skillRules) {
    if (skill.retired || !coversSkill(requirement, skill)) continue;
    const live = sums.live[at] + credits[at];
    if (live >= skill.requiredCount) complete.live += 1;
    else if (live + sums.simulated[at] >= skill.requiredCount) complete.simulated += 1;
  }
  return complete;
}

// A placement counts once however often it is passed, and is live if any of its passes is.
function passedPlacements(passes) {
  const count = (some) => new Set(some.map(({ placementId }) => placementId)).size;
  const live = count(passes.filter(({ isLive }) => isLive));
  return { live, simulated: count(passes) - live };
}

function valuesOf({ skillRules, requirementRules }, sums, credits) {
  function amountsOf({ of, at, counts }) {
    if (counts === "skills") return completeSkills(of, skillRules, sums, credits);
    if (counts === "placements") return passedPlacements(sums.passes.filter((pass) => pass.at === at));
    return { live: sums.live[at], simulated: sums.simulated[at] };
  }
  return [...skillRules, ...requirementRules].map((rule) => {
    const { live, simulated } = amountsOf(rule);
    return credits[rule.at] + live + Math.min(simulated, rule.of.maxSimulated ?? Infinity);
  });
}

// In V8, adding keys after a spread is several times slower, and a class has tens of thousands of these.
const withFigures = (of, figures) => Object.assign({}, of, figures);

function standingOf(rules, credits, sums, hopedSums) {
  const values = valuesOf(rules, sums, credits);
  const hopes = hopedSums === sums ? values : valuesOf(rules, hopedSums, credits);
  const skills = rules.skillRules.map(({ of, at }) =>
    withFigures(of, {
      verifiedCount: values[at],
      credit: credits[at],
      attemptCount: sums.attempts[at],
      awaitingCount: hopes[at] - values[at],
    }),
  );
  const requirements = rules.requirementRules.map(({ of, at }) =>
    withFigures(of, {
      value: values[at],
      credit: credits[at],
      met: values[at] >= of.minimum,
      awaiting: hopes[at] - values[at],
    }),
  );
  return {
    skills,
    requirements,
    hours: sums.hours,
    awaitingHours: hopedSums.hours - sums.hours,
    ...overallProgress(skills, requirements),
  };
}

/**
 * Prepares a curriculum once, to count any number of students against it.
 * @param {{ skills: object[], requirements: object[] }} curriculum
 * @returns {(logbook: Logbook) => Standing}
 */
export function createCounter(curriculum) {
  const countVerified = createStagedCounter(curriculum);
  return (logbook) => countVerified(logbook)(logbook.waiting);
}

/**
 * `createCounter` in its two steps, so that verified work need not be summed again each time more work waits.
 * @param {{ skills: object[], requirements: object[] }} curriculum
 * @returns {(logbook: Logbook) => (waiting?: Iterable<WorkGroup>) => Standing}
 */
export function createStagedCounter(curriculum) {
  const rules = compileRules(curriculum);
  const all = [...rules.skillRules, ...rules.requirementRules];
  // A requirement in use comes last, so it wins over a retired skill that once had its code.
  const placeOfCode = new Map(all.map(({ of, at }) => [nameKey(of.code), at]));

  return ({ placements, credits: given, verified }) => {
    const settings = new Map(placements.map((placement) => [placement.id, placement]));
    const credits = new Float64Array(all.length);
    for (const { code, amount } of given) {
      if (placeOfCode.has(nameKey(code))) credits[placeOfCode.get(nameKey(code))] = amount;
    }
    const sums = addWork(blankSums(all.length), rules, settings, verified, false);
    return (waiting) =>
      standingOf(
        rules,
        credits,
        sums,
        waiting ? addWork(copyOf(sums), rules, settings, waiting, true) : sums,
      );
  };
}

/**
 * The share of a skill's attempts that succeeded, credit aside, rounded down to a whole percent.
 * @param {{ verifiedCount: number, credit: number, attemptCount: number }} skill
 * @returns {number | null} `null` if it was never attempted
 */
export function successRate({ verifiedCount, credit, attemptCount }) {
  return attemptCount > 0 ? Math.floor(((verifiedCount - credit) * 100) / attemptCount) : null;
}
