import fc from "fast-check";
import { expect, test } from "vitest";
import { forAll } from "../../testing/properties.js";
import { groupByCategory, overallProgress, skillProgress, skillsOnRecord } from "../index.js";

const skillsWith = (completed, total) =>
  Array.from({ length: total }, (_, at) => ({ requiredCount: 2, verifiedCount: at < completed ? 2 : 1 }));

test.each([
  [29, 100, 29],
  [2, 3, 66],
  [199, 200, 99],
  [0, 0, 0],
])("%i of %i skills complete is %i percent", (completed, total, percent) => {
  expect(overallProgress(skillsWith(completed, total))).toEqual({ completed, total, percent });
});

test("the percentage is never rounded up", () => {
  forAll(fc.nat(500), fc.integer({ min: 1, max: 500 }), (completed, left) => {
    const { percent } = overallProgress(skillsWith(completed, completed + left));

    expect(BigInt(percent)).toBe((BigInt(completed) * 100n) / BigInt(completed + left));
  });
});

test("retired skills are left out, complete or not", () => {
  const retired = skillsWith(1, 3).map((skill) => ({ ...skill, retired: true }));

  expect(overallProgress([...skillsWith(1, 2), ...retired])).toEqual({ completed: 1, total: 2, percent: 50 });
});

test.each([
  [7, { label: "7/5", complete: true, fraction: 1 }],
  [5, { label: "5/5", complete: true, fraction: 1 }],
  [3, { label: "3/5", complete: false, fraction: 0.6 }],
])("%i verified of 5 required shows as %j", (verifiedCount, progress) => {
  expect(skillProgress({ verifiedCount, requiredCount: 5 })).toEqual(progress);
});

test("categories keep the order of the program's list", () => {
  const [a, b, c] = ["Trauma", "Airway", "Trauma"].map((category, id) => ({ id, category }));

  expect(groupByCategory([a, b, c])).toEqual([
    { category: "Trauma", skills: [a, c] },
    { category: "Airway", skills: [b] },
  ]);
});

test("a student's record lists a retired skill only if they have verified entries for it", () => {
  const inUse = { retired: false, verifiedCount: 0 };
  const done = { retired: true, verifiedCount: 1 };

  expect(skillsOnRecord([inUse, { retired: true, verifiedCount: 0 }, done])).toEqual([inUse, done]);
});
