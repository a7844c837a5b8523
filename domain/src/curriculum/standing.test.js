import { describe, expect, test } from "vitest";
import { aRequirement, aSkill, naiveStanding, randomLogbook } from "../../testing/curriculum.js";
import { forAll } from "../../testing/properties.js";
import { createCounter, createExplainer, lookOutFor, successRate, workOf } from "./index.js";

const place = (id, fields) => ({ id, siteType: "ambulance", tags: [], simulated: false, ...fields });
const PLACEMENTS = [
  place("field", { tags: ["field"] }),
  place("capstone", { tags: ["capstone"] }),
  place("lab", { siteType: "lab", simulated: true }),
];
const IV = aSkill("IV", { requiredCount: 5 });

const groupOf = (recordType, record) => ({
  placementId: record.placementId,
  total: 1,
  work: workOf(recordType, record),
});
const entry = (fields) =>
  groupOf("entry", {
    type: "skill_demonstration",
    status: "verified",
    placementId: "field",
    skillId: IV.id,
    role: "performed",
    ...fields,
  });
const patient = (fields) => entry({ type: "patient_contact", skillId: null, ...fields });
const shift = (hours, placementId = "field") => ({ placementId, total: 1, work: { kind: "shift", hours } });
const rated = (answers, fields) => entry({ signOffs: [{ decision: "approve", answers }], ...fields });

function count(requirements, verified, { skills = [IV], ...logbook } = {}) {
  const curriculum = {
    skills,
    requirements: requirements.map((fields, at) => aRequirement(`R${at}`, fields)),
  };
  return createCounter(curriculum)({ placements: PLACEMENTS, credits: [], verified, ...logbook });
}
const valuesOf = (...given) => count(...given).requirements.map(({ value }) => value);

describe("six IVs: three live with one retry, two simulated, one unsuccessful", () => {
  const work = [
    ...[1, 1, 2].map((attempts) => entry({ attempts })),
    entry({ simulated: true }),
    entry({ placementId: "lab" }),
    entry({ unsuccessful: true }),
  ];

  test("count 3 for the skill, of 5 attempts, which is 60%", () => {
    const [skill] = count([], work).skills;
    expect([skill.verifiedCount, skill.attemptCount, successRate(skill)]).toEqual([3, 5, 60]);
  });

  test("count 2 for a requirement of simulated ones", () => {
    expect(valuesOf([{ counts: "entries", skills: ["IV"], simulated: "only" }], work)).toEqual([2]);
  });

  test("credit adds to the skill alone, and not to its success rate", () => {
    const { skills, requirements } = count([{ counts: "entries" }], work, {
      credits: [{ code: "iv", amount: 2 }],
    });
    expect([skills[0].verifiedCount, successRate(skills[0]), requirements[0].value]).toEqual([5, 60, 3]);
  });
});

test("one toddler with four skills is one patient", () => {
  const work = [patient, entry, entry, entry, entry].map((make) => make({ tags: ["toddler"] }));
  expect(valuesOf([{ counts: "patients", tags: [["toddler", "infant"]] }], work)).toEqual([1]);
});

test("a record has its own tags and its placement's", () => {
  const work = ["field", "capstone"].map((placementId) => patient({ placementId, tags: ["team-lead"] }));
  expect(valuesOf([{ counts: "patients", tags: [["team-lead"], ["capstone"]] }], work)).toEqual([1]);
});

test("a patient counts with any role but observed, or with none", () => {
  const work = ["observed", "assisted", "performed", null].map((role) => patient({ role }));
  expect(valuesOf([{ counts: "patients" }, { counts: "patients", roles: ["performed"] }], work)).toEqual([
    3, 1,
  ]);
});

test("40 live and 30 simulated hours are 40, 60 with a cap of 20, and 70 with none", () => {
  const rules = [{}, { maxSimulated: 20 }, { simulated: "yes" }].map((rule) => ({
    counts: "hours",
    ...rule,
  }));
  expect(valuesOf(rules, [shift(40), shift(30, "lab")])).toEqual([40, 60, 70]);
});

test("two mandatory skills and two of five electives are all that such a program asks", () => {
  const electives = [..."CDEFG"].map((code) => aSkill(code, { category: "Elective", elective: true }));
  const skills = [aSkill("A"), aSkill("B"), ...electives];
  const work = skills.slice(0, 4).map(({ id }) => entry({ skillId: id }));

  expect(count([{ counts: "skills", categories: ["Elective"], minimum: 2 }], work, { skills })).toMatchObject(
    {
      completed: 3,
      total: 3,
      percent: 100,
    },
  );
});

test("a skill that is complete only thanks to simulated entries falls under the cap", () => {
  const skills = [..."ABC"].map((code) => aSkill(code, { simulated: "yes" }));
  const work = skills.map(({ id }, at) => entry({ skillId: id, simulated: at > 0 }));
  expect(valuesOf([{ counts: "skills", maxSimulated: 1 }, { counts: "skills" }], work, { skills })).toEqual([
    2, 3,
  ]);
});

test("only the standing approval's rating counts", () => {
  const disowned = { decision: "approve", answers: { trust: 5 }, disownedAt: "2027-03-02T10:00:00Z" };
  const work = [
    rated({ trust: 2 }),
    rated({ trust: 4 }),
    entry({ signOffs: [disowned, { decision: "approve" }] }),
  ];
  expect(valuesOf([{ counts: "entries", answer: { question: "trust", level: 3 } }], work)).toEqual([1]);
});

test("an evaluation with no answers counts for nothing", () => {
  const work = [{}, { plan: "More night shifts." }].map((answers) => rated(answers, { type: "evaluation" }));
  expect(valuesOf([{ counts: "evaluations" }], work)).toEqual([1]);
});

describe("a count of placements", () => {
  const PASSED = { counts: "placements", answer: { question: "passed", level: 1 } };
  const interview = (placementId, passed = true, fields = {}) =>
    rated({ passed }, { type: "evaluation", placementId, ...fields });

  test("takes each once, however often it was passed, and none that was only failed", () => {
    const work = [
      interview("field", false),
      interview("field"),
      interview("field"),
      interview("capstone", false),
    ];
    expect(valuesOf([PASSED, { ...PASSED, counts: "evaluations" }], work)).toEqual([1, 2]);
  });

  test("takes two that were merged as one", () => {
    const placements = [place("field"), place("twin", { mergedInto: "field" })];
    expect(valuesOf([PASSED], [interview("field"), interview("twin")], { placements })).toEqual([1]);
  });

  test("waits only for a placement that is not yet passed", () => {
    const waiting = ["field", "capstone", "capstone"].map((placementId) =>
      entry({ type: "evaluation", status: "submitted", placementId }),
    );
    expect(count([PASSED], [interview("field")], { waiting }).requirements).toMatchObject([
      { value: 1, awaiting: 1 },
    ]);
  });

  test("caps only those with no live pass", () => {
    const work = [interview("field", true, { simulated: true }), interview("field"), interview("lab")];
    expect(
      valuesOf(
        [0, 5].map((maxSimulated) => ({ ...PASSED, maxSimulated })),
        work,
      ),
    ).toEqual([1, 2]);
  });
});

test("10 hours and a credit of 100 are 110", () => {
  const credits = [{ code: "R0", amount: 100 }];
  expect(count([{ counts: "hours", minimum: 2300 }], [shift(10)], { credits })).toMatchObject({
    requirements: [{ value: 110, credit: 100, met: false }],
    hours: 10,
  });
});

test("what waits is what approval would add, within any cap", () => {
  const waiting = [shift(30, "lab"), entry({ status: "submitted" })];
  expect(count([{ counts: "hours", maxSimulated: 20 }], [shift(15, "lab")], { waiting })).toMatchObject({
    requirements: [{ value: 15, awaiting: 5 }],
    skills: [{ verifiedCount: 0, attemptCount: 0, awaitingCount: 1 }],
    awaitingHours: 30,
  });
});

test("any curriculum and logbook count as they do one record at a time", () => {
  forAll(randomLogbook, ({ curriculum, placements, credits, records }) => {
    const verified = records.map((record) => groupOf(record.recordType, record));
    expect(createCounter(curriculum)({ placements, credits, verified })).toMatchObject(
      naiveStanding({ curriculum, placements, credits, records }),
    );
  });
});

test.each([
  [{ role: "observed" }, /role/],
  [{ simulated: true }, /only live work/],
  [{ unsuccessful: true }, /unsuccessful/],
])("an entry with %o says why it counts for nothing", (fields, words) => {
  const explain = createExplainer({ skills: [IV], requirements: [] });
  expect(explain(entry(fields).work, PLACEMENTS[0])).toEqual({
    skill: null,
    requirements: [],
    whyNot: expect.stringMatching(words),
  });
});

test("a student is pointed to what is furthest from done and can be met where they are", () => {
  const lists = [
    { code: "neonate", on: "patient" },
    { code: "capstone", on: "placement" },
  ];
  const rules = [
    { counts: "entries", simulated: "only" },
    { counts: "patients", tags: [["capstone"]] },
    { counts: "hours", siteTypes: ["hospital"] },
    { counts: "patients", minimum: 2 },
    { counts: "patients", tags: [["neonate"]], minimum: 2 },
  ];
  const advice = lookOutFor(count(rules, [patient(), entry()]), lists, PLACEMENTS[0]);

  expect(advice.map(({ code, left }) => [code, left])).toEqual([
    ["R4", 2],
    ["IV", 4],
    ["R3", 1],
  ]);
});
