import { expect, test } from "vitest";
import { currentPlacement } from "./index.js";

const PLACEMENTS = [
  { id: "ambulance", startDate: "2027-06-01", endDate: "2027-06-30" },
  { id: "hospital", startDate: "2027-03-01", endDate: "2027-04-30" },
  { id: "pharmacy", startDate: "2027-03-15", endDate: "2027-03-31" },
];

test.each([
  ["the next one, before any has begun", "2027-01-10", null, "hospital"],
  ["the one that begins today", "2027-03-01", null, "hospital"],
  ["the one that began last, of two that run", "2027-03-31", null, "pharmacy"],
  ["the one used last, of two that run", "2027-03-20", "hospital", "hospital"],
  ["not the one used last, once that has ended", "2027-04-01", "pharmacy", "hospital"],
  ["the last to end, between placements", "2027-05-10", null, "hospital"],
])("the current placement is %s", (_case, today, lastUsedId, id) => {
  expect(currentPlacement(PLACEMENTS, today, lastUsedId).id).toBe(id);
});

test("a student with no placements has no current one", () => {
  expect(currentPlacement([], "2027-03-01")).toBeNull();
});
