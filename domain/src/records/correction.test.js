import { expect, test } from "vitest";
import { anEntry } from "../../testing/index.js";
import { correctionProblems } from "./correction.js";
import { entryProblems } from "../entries/entry.js";

const PLACEMENT = { siteName: "Riverside Hospital", startDate: "2027-03-01", endDate: "2027-03-31" };
const NOW = Date.parse("2027-03-15T12:00:00Z");

test.each([
  [{ role: null, skillId: null }],
  [{ type: "journal", narrative: "" }],
  [{ occurredAt: "2027-02-28T09:00:00Z" }],
  [{ occurredAt: "2027-03-16T09:00:00Z" }],
  [{ occurredAt: null }],
])("a correction to %j breaks a submission's rules, and isn't told as if to the student", (fields) => {
  const entry = anEntry({ occurredAt: "2027-03-02T09:00:00Z", ...fields });

  const problems = correctionProblems(entry, PLACEMENT, NOW);

  expect(Object.keys(problems)).toEqual(Object.keys(entryProblems(entry, PLACEMENT, NOW)));
  expect(Object.values(problems).join(" ")).not.toMatch(/^$|\byour?\b|draft|submit/);
});
