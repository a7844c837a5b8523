import { expect, test } from "vitest";
import { placementIdAt, placementsOn } from "../index.js";

const PLACEMENTS = [
  { id: "ambulance", startDate: "2027-06-01", endDate: "2027-06-30" },
  { id: "hospital", startDate: "2027-03-01", endDate: "2027-04-30" },
  { id: "pharmacy", startDate: "2027-03-15", endDate: "2027-03-31" },
];

test.each([
  ["the one that begins today", "2027-03-01", null, "hospital"],
  ["the one that began last, of two that run", "2027-03-31", null, "pharmacy"],
  ["the one used last, of two that run", "2027-03-20", "hospital", "hospital"],
  ["not the one used last, once that has ended", "2027-04-01", "pharmacy", "hospital"],
])("the current placement is %s", (_case, today, lastUsedId, id) => {
  expect(placementsOn(PLACEMENTS, today, lastUsedId)).toMatchObject({
    currentPlacement: { id },
    likelyPlacement: { id },
  });
});

test.each([
  ["before any has begun, and a form offers the next", "2027-01-10"],
  ["between placements, and a form offers the last to end", "2027-05-10"],
])("none is current %s", (_case, today) => {
  expect(placementsOn(PLACEMENTS, today)).toMatchObject({
    currentPlacement: null,
    likelyPlacement: { id: "hospital" },
  });
});

test("a student with no placements has no likely one", () => {
  expect(placementsOn([], "2027-03-01").likelyPlacement).toBeNull();
});

test.each([
  ["the only one that runs on its day", "2027-04-10", "hospital"],
  ["the usual one, if two others run", "2027-03-20", "ambulance"],
  ["the usual one, if none runs", "2027-05-10", "ambulance"],
])("a new record's placement is %s", (_case, date, id) => {
  expect(placementIdAt(PLACEMENTS, `${date}T23:30:00-05:00`, "ambulance")).toBe(id);
});
