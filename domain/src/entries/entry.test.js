import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { anEntry } from "../../testing/index.js";
import { forAll } from "../../testing/properties.js";
import {
  assertSubmittable,
  describePatient,
  entryProblems,
  entryTitle,
  mayHoldIdentifier,
  MINUTE,
  toStamp,
} from "../index.js";

const MARCH = { id: "p", siteName: "Riverside Hospital", startDate: "2027-03-01", endDate: "2027-03-31" };
const MID_MARCH = "2027-03-15T09:40:00+11:00";
const LATER = Date.parse("2027-06-01T00:00:00Z");

const problemsOf = (fields, now = LATER) =>
  entryProblems(anEntry({ occurredAt: MID_MARCH, ...fields }), MARCH, now);

describe("the date of an entry", () => {
  test.each(["2027-03-31T23:30:00-08:00", "2027-03-01T00:10:00+11:00"])(
    "%s is inside a March placement, wherever the phone is now",
    (occurredAt) => expect(problemsOf({ occurredAt })).toEqual({}),
  );

  test.each(["2027-04-01T00:10:00+11:00", "2027-02-28T23:30:00-08:00"])(
    "%s is outside it, and the student is told to ask the coordinator",
    (occurredAt) => expect(problemsOf({ occurredAt }).occurredAt).toMatch(/outside.*ask your coordinator/),
  );

  test("may be exactly 60 minutes ahead, but not 61", () => {
    const now = Date.parse(MID_MARCH);

    expect(problemsOf({ occurredAt: toStamp(now + 60 * MINUTE) }, now)).toEqual({});
    expect(problemsOf({ occurredAt: toStamp(now + 61 * MINUTE) }, now).occurredAt).toMatch(/in the future/);
  });
});

describe("to be submitted", () => {
  const blank = { skillId: null, role: null, patientAgeBand: null, patientSex: null, narrative: " \n" };

  test.each([
    ["skill_demonstration", ["skillId", "role"]],
    ["patient_contact", ["patientAgeBand", "patientSex"]],
    ["journal", ["narrative"]],
  ])("a %s needs %s", (type, fields) => {
    expect(Object.keys(problemsOf({ ...blank, type }))).toEqual(fields);
  });

  test("every type needs a time and a placement", () => {
    expect(Object.keys(problemsOf({ occurredAt: null }))).toEqual(["occurredAt"]);
    expect(entryProblems(anEntry({ occurredAt: MID_MARCH }), null, LATER)).toEqual({
      placementId: "Choose a placement.",
    });
  });

  test("a refusal carries a message for each field at fault", () => {
    const entry = anEntry({ ...blank, occurredAt: MID_MARCH });

    expect(() => assertSubmittable("entry", entry, MARCH, LATER)).toThrow(
      expect.objectContaining({
        code: "not_submittable",
        fields: { skillId: "Choose a skill.", role: "Choose your role." },
      }),
    );
  });
});

describe("the identifier warning", () => {
  test.each(["MRN 4857773456", "485 777 3456", "485-777-3456", "(485) 777-3456", "0412 345 678"])(
    "fires on %s",
    (text) => expect(mayHoldIdentifier(text)).toBe(true),
  );

  test.each(["BP 120/80, HR 72, 2027-03-02 14:30", "120 80 72 16 98", "485777345", ""])(
    "stays quiet on '%s'",
    (text) => expect(mayHoldIdentifier(text)).toBe(false),
  );

  test("fires on ten or more digits in a row, whatever surrounds them", () => {
    forAll(fc.string(), fc.stringMatching(/^\d{10,20}$/), fc.string(), (before, digits, after) => {
      expect(mayHoldIdentifier(before + digits + after)).toBe(true);
    });
  });

  test("never blocks a submission", () => {
    expect(problemsOf({ narrative: "MRN 4857773456" })).toEqual({});
  });
});

describe("an entry's title", () => {
  test("is its skill, or its type if it has none", () => {
    expect(entryTitle(anEntry(), "IV cannulation")).toBe("IV cannulation");
    expect(entryTitle(anEntry({ type: "patient_contact" }), null)).toBe("Patient contact");
  });

  test.each([
    ["\n First cardiac arrest call\nIt was dark.", "First cardiac arrest call"],
    ["A hard day. We lost a patient.", "A hard day."],
    ["Ward round with Dr. Okafor. She asked about sepsis.", "Ward round with Dr. Okafor."],
    ["1. What went well\n2. What did not", "1. What went well"],
    ["👍".repeat(81), `${"👍".repeat(80)}…`],
    ["  ", "Journal"],
  ])("is the opening of the journal %j", (narrative, title) => {
    expect(entryTitle({ type: "journal", narrative })).toBe(title);
  });
});

test.each([
  ["older_adult", "female", "65 and over, female"],
  ["adult", "unknown", "18 to 64, sex unknown"],
  ["child", null, "1 to 12 years"],
  [null, "male", "Male"],
  [null, null, ""],
])("a patient of band %s and sex %s is described as '%s'", (patientAgeBand, patientSex, words) => {
  expect(describePatient({ patientAgeBand, patientSex })).toBe(words);
});
