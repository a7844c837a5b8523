import { expect, test } from "vitest";
import { anEntry } from "../../testing/index.js";
import { automaticScore } from "../index.js";

const loggedAt = (at) => ({ history: [{ status: "draft", at }] });
const WELL_KEPT = anEntry({
  occurredAt: "2027-03-02T09:40:00+11:00",
  signOffs: [{ decision: "approve" }],
  ...loggedAt("2027-03-02T09:50:00+11:00"),
});
const REJECTED_ONCE = { signOffs: [{ decision: "reject" }, { decision: "approve" }] };

test.each([
  ["full, prompt and approved first time", {}, 100],
  ["short of narrative", { narrative: `Done.${" ".repeat(60)}` }, 85],
  ["missing the patient's sex", { patientSex: null }, 90],
  ["logged exactly a day later", loggedAt("2027-03-02T22:40:00Z"), 100],
  ["logged within the week", loggedAt("2027-03-05T09:40:00+11:00"), 93],
  ["logged after a week", loggedAt("2027-03-09T09:41:00+11:00"), 85],
  ["rejected once", REJECTED_ONCE, 90],
  [
    "rejected by a sign-off since disowned",
    { signOffs: [{ decision: "reject", disownedAt: "2027-03-03" }] },
    100,
  ],
  [
    "poor in every way",
    { narrative: "", patientSex: null, ...REJECTED_ONCE, ...loggedAt("2028-01-01T00:00:00Z") },
    50,
  ],
  ["a journal", { type: "journal" }, null],
])("scores an entry that is %s", (_case, fields, score) => {
  expect(automaticScore({ ...WELL_KEPT, ...fields })).toBe(score);
});
