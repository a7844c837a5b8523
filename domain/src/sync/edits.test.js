import { expect, test } from "vitest";
import { asWritten, wentOnFrom } from "./edits.js";

const step = (status, hour) => ({ status, at: `2026-03-02T${hour}:00:00Z` });
const having = (...history) => ({ history });
const [drafted, submitted, rejected] = [step("draft", 10), step("submitted", 11), step("rejected", 12)];

test("a copy went on from itself and its earlier versions, but not from a later one", () => {
  const [earlier, later] = [having(drafted, submitted), having(drafted, submitted, rejected)];
  expect(wentOnFrom(later, later)).toBe(true);
  expect(wentOnFrom(later, earlier)).toBe(true);
  expect(wentOnFrom(earlier, later)).toBe(false);
});

test.each([
  ["the same step at another time", step("submitted", 13)],
  ["another step at the same time", step("draft", 11)],
])("neither of two copies went on from the other if it took %s", (_how, otherStep) => {
  const [one, other] = [having(drafted, submitted), having(drafted, otherStep)];
  expect([wentOnFrom(one, other), wentOnFrom(other, one)]).toEqual([false, false]);
});

test("a copy that was logged again needs only the version's last step, whoever it names", () => {
  const resubmitted = step("submitted", 13);
  const copy = having(drafted, { ...resubmitted, actorName: "Sam Student" });
  expect(wentOnFrom(copy, having(drafted, submitted, rejected, resubmitted))).toBe(true);
});

test("a copy that missed only a decision went on from what was written", () => {
  const decided = having(drafted, submitted, { ...rejected, signOffId: "one" });
  expect(wentOnFrom(having(drafted, submitted), asWritten(decided))).toBe(true);
  expect(wentOnFrom(having(drafted), asWritten(decided))).toBe(false);
});
