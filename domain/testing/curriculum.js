import fc from "fast-check";
import { COUNTABLES, HOUR, IMPORT_SHEETS } from "../src/index.js";

/** A skill as reference data has it. */
export const aSkill = (code, fields) => ({
  id: `id-${code}`,
  code,
  title: `Skill ${code}`,
  category: "Core",
  requiredCount: 1,
  retired: false,
  ...IMPORT_SHEETS.skills.defaults,
  ...fields,
});

/** A requirement as reference data has it. */
export const aRequirement = (code, fields) => ({
  code,
  title: `Requirement ${code}`,
  minimum: 1,
  retired: false,
  ...IMPORT_SHEETS.requirements.defaults,
  ...fields,
});

/** The lists and forms that every random logbook draws on, as sheets. */
export const RANDOM_LOGBOOK_SHEETS = {
  lists: [
    "list,code,label,on,pick",
    ...["trauma", "cardiac"].map((code) => `Condition,${code},${code},patient,many`),
    ...["field", "capstone"].map((code) => `Phase,${code},${code},placement,many`),
  ],
  forms: [
    "form,title,on,question,label,kind,options",
    "epa,Trust,skill,trust,Trust,scale,1;2;3;4",
    "review,Review,interview,overall,Overall,scale,1;2;3;4",
    "exit,Exit,interview,ready,Ready?,yesno,",
  ],
};

const [SKILLS, CATEGORIES, ROLES] = [[..."ABCD"], ["Core", "Extra"], ["observed", "assisted", "performed"]];
const [BANDS, SITES, FORMS] = [
  ["child", "adult"],
  ["ambulance", "lab"],
  ["review", "exit"],
];
const [OWN_TAGS, PLACE_TAGS] = [
  ["trauma", "cardiac"],
  ["field", "capstone"],
];

const oneOf = (values) => fc.constantFrom(...values);
const seldom = (arbitrary, usual) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 3 }, { arbitrary, weight: 1 });
const upTo = (max, min = 1) => fc.integer({ min, max });
const fields = (shape) => fc.record(shape, { noNullPrototype: true });
const each = (values, make) => fc.tuple(...values.map(make));

function requirementOf(counts) {
  const some = (values) => seldom(fc.subarray(values), []);
  const tags = counts === "hours" ? PLACE_TAGS : [...OWN_TAGS, ...PLACE_TAGS];
  const filters = {
    skills: some(SKILLS),
    categories: some(CATEGORIES),
    ageBands: some(BANDS),
    siteTypes: some(SITES),
    forms: some(FORMS),
    roles: some(ROLES),
    tags: seldom(fc.array(fc.subarray(tags, { minLength: 1 }), { maxLength: 2 }), []),
    answer: seldom(
      fields({ question: fc.constant(counts === "entries" ? "trust" : "overall"), level: upTo(4) }),
      null,
    ),
    simulated: oneOf([null, "no", "yes", "only"]),
  };
  const taken = Object.fromEntries(COUNTABLES[counts].filters.map((name) => [name, filters[name]]));
  return fields({ ...taken, minimum: upTo(4), maxSimulated: seldom(upTo(3, 0), null) }).map((rule) => ({
    ...rule,
    counts,
    ...(rule.maxSimulated !== null && { simulated: null }),
  }));
}

const placementId = oneOf(["p0", "p1"]);
const answers = fc.record(
  { trust: upTo(4), overall: upTo(4), ready: fc.boolean() },
  { requiredKeys: [], noNullPrototype: true },
);
const clinical = (type, skillId, role) =>
  fields({
    type: fc.constant(type),
    skillId,
    role,
    patientAgeBand: oneOf([null, ...BANDS]),
    tags: fc.subarray(OWN_TAGS),
    attempts: seldom(upTo(3), 1),
    unsuccessful: seldom(fc.boolean(), false),
  });
const skillId = oneOf(SKILLS.map((code) => `id-${code}`));
const entryContent = fc.oneof(
  {
    arbitrary: clinical("skill_demonstration", skillId, oneOf([...ROLES, "performed", "performed"])),
    weight: 4,
  },
  { arbitrary: clinical("patient_contact", seldom(skillId, null), oneOf([null, ...ROLES])), weight: 2 },
  fc.constant({ type: "journal" }),
  fields({ type: fc.constant("evaluation"), formCode: oneOf(FORMS) }),
);
const entry = fc
  .tuple(entryContent, placementId, seldom(fc.boolean(), false), answers)
  .map(([content, placementId, simulated, answers]) => ({
    ...content,
    recordType: "entry",
    placementId,
    simulated,
    signOffs: [{ decision: "approve", answers }],
  }));
const shifts = fc.array(fc.tuple(placementId, upTo(48, 5), oneOf([0, 60])), { maxLength: 4 }).map((plans) =>
  plans.map(([placementId, quarters, breakMinutes], day) => {
    const start = Date.UTC(2026, 2, day + 1, 7);
    const [from, to] = [start, start + (quarters * HOUR) / 4].map((moment) => new Date(moment).toISOString());
    return { recordType: "shift", placementId, start: from, end: to, breakMinutes, signOffs: [] };
  }),
);

/** A random curriculum, with one student's placements, credit and verified records under it. */
export const randomLogbook = fields({
  curriculum: fields({
    skills: each(SKILLS, (code, at) =>
      fields({
        requiredCount: upTo(3),
        elective: seldom(fc.boolean(), false),
        simulated: oneOf(["no", "yes", "only"]),
      }).map((skill) => aSkill(code, { ...skill, category: CATEGORIES[at % 2] })),
    ),
    requirements: fc
      .array(oneOf(Object.keys(COUNTABLES)).chain(requirementOf), { maxLength: 12, size: "max" })
      .map((rules) => rules.map((rule, at) => aRequirement(`R${at}`, rule))),
  }),
  placements: each(["p0", "p1"], (id) =>
    fields({
      id: fc.constant(id),
      siteType: oneOf(SITES),
      tags: fc.subarray(PLACE_TAGS),
      simulated: seldom(fc.boolean(), false),
    }),
  ),
  credits: fc.uniqueArray(fields({ code: oneOf(["A", "B", "R0"]), amount: upTo(2) }), {
    selector: ({ code }) => code,
  }),
  records: fc
    .tuple(fc.array(entry, { maxLength: 60, size: "max" }), shifts)
    .map((lists) => lists.flat().map((record) => ({ ...record, status: "verified" }))),
});

/** The counts of a random logbook, worked out one record and one rule at a time with none of the product's code. */
export function naiveStanding({ curriculum, placements, credits, records }) {
  const placeOf = (record) => placements.find(({ id }) => id === record.placementId);
  const skillOf = (record) => curriculum.skills.find(({ id }) => id === record.skillId);
  const isLive = (record) => !record.simulated && !placeOf(record).simulated;
  const creditOf = ({ code }) => credits.find((credit) => credit.code === code)?.amount ?? 0;
  const hoursOf = ({ start, end, breakMinutes }) =>
    (Date.parse(end) - Date.parse(start)) / HOUR - breakMinutes / 60;
  const sum = (some, amountOf = () => 1) => some.reduce((total, one) => total + amountOf(one), 0);
  const anyOf = (values, value) => values.length === 0 || values.includes(value);
  const admits = (simulated, record) => simulated === "yes" || isLive(record) === (simulated === "no");

  const skills = curriculum.skills.map((skill) => {
    const tried = records.filter(
      (one) => skillOf(one) === skill && one.role === "performed" && admits(skill.simulated, one),
    );
    const done = tried.filter((one) => !one.unsuccessful);
    const verifiedCount = done.length + creditOf(skill);
    return {
      skill,
      verifiedCount,
      attemptCount: sum(tried, (one) => one.attempts),
      live: done.filter(isLive).length + creditOf(skill),
    };
  });
  const complete = skills.filter(({ skill, verifiedCount }) => verifiedCount >= skill.requiredCount);

  function matches(rule, record) {
    const given = record.signOffs[0]?.answers ?? {};
    const named = skillOf(record);
    const isKind = {
      entries: () =>
        named &&
        !record.unsuccessful &&
        anyOf(rule.skills, named.code) &&
        anyOf(rule.categories, named.category),
      patients: () => record.type === "patient_contact",
      hours: () => record.recordType === "shift",
      journals: () => record.type === "journal",
      evaluations: () => record.type === "evaluation" && Object.keys(given).length > 0,
    }[rule.counts === "placements" ? "evaluations" : rule.counts]();
    const usualRole =
      { entries: record.role === "performed", patients: record.role !== "observed" }[rule.counts] ?? true;
    return (
      isKind &&
      (rule.roles.length > 0 ? rule.roles.includes(record.role) : usualRole) &&
      anyOf(rule.ageBands, record.patientAgeBand) &&
      anyOf(rule.siteTypes, placeOf(record).siteType) &&
      anyOf(rule.forms, record.formCode) &&
      rule.tags.every((codes) =>
        [...(record.tags ?? []), ...placeOf(record).tags].some((code) => codes.includes(code)),
      ) &&
      (!rule.answer || given[rule.answer.question] >= rule.answer.level) &&
      admits(rule.simulated ?? (rule.maxSimulated === null ? "no" : "yes"), record)
    );
  }

  function amountsOf(rule) {
    if (rule.counts === "skills") {
      const pool = complete.filter(
        ({ skill }) => anyOf(rule.skills, skill.code) && anyOf(rule.categories, skill.category),
      );
      return [pool.filter(({ skill, live }) => live >= skill.requiredCount).length, pool.length];
    }
    const counted = records.filter((record) => matches(rule, record));
    return [counted.filter(isLive), counted].map((some) =>
      rule.counts === "placements"
        ? new Set(some.map(placeOf)).size
        : sum(some, rule.counts === "hours" ? hoursOf : undefined),
    );
  }

  const requirements = curriculum.requirements.map((rule) => {
    const [live, all] = amountsOf(rule);
    const value = live + Math.min(all - live, rule.maxSimulated ?? Infinity) + creditOf(rule);
    return { code: rule.code, value, met: value >= rule.minimum };
  });
  const total = curriculum.skills.filter(({ elective }) => !elective).length + requirements.length;
  const completed =
    complete.filter(({ skill }) => !skill.elective).length + requirements.filter(({ met }) => met).length;
  return {
    skills: skills.map(({ skill, verifiedCount, attemptCount }) => ({
      code: skill.code,
      verifiedCount,
      attemptCount,
    })),
    requirements,
    hours: sum(
      records.filter(({ recordType }) => recordType === "shift"),
      hoursOf,
    ),
    completed,
    total,
    percent: total === 0 ? 0 : Math.floor((completed * 100) / total),
  };
}
