import { expect, test } from "vitest";
import { isBlankEntry, withFieldsOfItsType } from "./entryForm.js";

const BLANK = {
  type: "journal",
  skillId: null,
  role: null,
  patientAgeBand: null,
  patientSex: null,
  narrative: "",
  photoIds: [],
};
const CHOICES = { skillId: "iv", role: "performed", patientAgeBand: "adult", patientSex: "male" };

test("a demonstration that is turned into a journal claims no skill", () => {
  expect(withFieldsOfItsType({ ...BLANK, ...CHOICES, narrative: "Long day." })).toEqual({
    ...BLANK,
    narrative: "Long day.",
  });
});

test.each(["skill_demonstration", "patient_contact"])("a %s keeps its skill, role and patient", (type) => {
  expect(withFieldsOfItsType({ ...BLANK, ...CHOICES, type })).toMatchObject(CHOICES);
});

test("a form with only a type, a time and white space is blank", () => {
  expect(isBlankEntry({ ...BLANK, occurredAt: "2027-03-01T09:40:00+11:00", narrative: " \n" })).toBe(true);
});

test.each(Object.entries({ ...CHOICES, narrative: "a", photoIds: ["ab"] }))(
  "a form with a %s is worth keeping",
  (field, value) => {
    expect(isBlankEntry({ ...BLANK, [field]: value })).toBe(false);
  },
);
