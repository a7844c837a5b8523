import { expect, test } from "vitest";
import { changesSince, outlineOf } from "./outline.js";

const entry = {
  recordType: "entry",
  type: "skill_demonstration",
  role: "performed",
  narrative: "Mrs Demo's left arm.",
  photoIds: ["ab".repeat(32)],
};

test("an outline holds no text and names no photo", () => {
  expect(JSON.stringify(outlineOf(entry))).not.toMatch(/Demo|abab/);
});

test.each([
  [{}, []],
  [{ tags: [], attempts: 1, correctsId: "another" }, []],
  [{ role: "assisted" }, ["Role (was Performed)"]],
  [{ attempts: 2, simulated: true }, ["Simulated (was not set)", "Attempts (was 1)"]],
  [{ narrative: "Left arm.", photoIds: [] }, ["Narrative", "Photos"]],
])("the change %j is told as %j", (change, words) => {
  expect(changesSince({ ...entry, ...outlineOf(entry) }, { ...entry, ...change })).toEqual(words);
});
