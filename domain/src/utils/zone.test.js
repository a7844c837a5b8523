import { expect, test } from "vitest";
import { inZoneOf, stampAt } from "../index.js";

test("a time corrected after a journey keeps the offset at which it was written", () => {
  const typed = stampAt("2027-03-02", "17:00");

  expect(inZoneOf("2027-03-01T08:00:00+08:45", typed)).toBe("2027-03-02T17:00:00+08:45");
});

test("a time corrected at home follows the clocks into another season", () => {
  const typed = stampAt("2027-07-01", "08:00");

  expect(inZoneOf(stampAt("2027-01-01", "08:00"), typed)).toBe(typed);
});
