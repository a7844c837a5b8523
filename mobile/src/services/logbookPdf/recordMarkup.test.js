import { factsOf, KINDS } from "@practicum-logbook/domain";
import { EVERY_FIELD, factsMissingFrom } from "@practicum-logbook/domain/testing";
import { expect, test } from "vitest";
import { drawNothing, patientMarkup, recordMarkup } from "./recordMarkup.js";

const AT = "2027-03-02T20:00:00+11:00";
const SIGNED = {
  status: "verified",
  signOffs: [
    {
      id: "s",
      decision: "approve",
      preceptorName: "Dana",
      comment: "",
      signedAt: AT,
      answers: { note: "<b>Calm" },
    },
  ],
  history: [{ status: "verified", at: AT, signOffId: "s" }],
  questions: [{ question: "note", label: "Manner" }],
};
const NAMES = { title: "Shift, 0 h", siteName: "Riverside", skillCode: "IV", skillTitle: "Cannula" };

test.each(Object.keys(KINDS))(
  "the PDF prints every field of a record of type %s, and its answers",
  (recordType) => {
    const record = { ...EVERY_FIELD[recordType], ...SIGNED, ...NAMES, recordType };

    const html = recordMarkup(record, drawNothing).source;

    expect(factsMissingFrom(html, factsOf(record))).toEqual([]);
    expect(html).toContain("Manner: &lt;b&gt;Calm");
  },
);

test("under its patient, the PDF prints every field of a skill that the card's shape does not say", () => {
  const printed = { ...SIGNED, ...NAMES, recordType: "entry" };
  const contact = { ...printed, type: "patient_contact", patientSex: "female", narrative: "" };
  const skill = { ...EVERY_FIELD.entry, ...printed, type: "skill_demonstration" };

  const html = patientMarkup({ contact, records: [contact, skill] }, drawNothing).source;

  expect(factsMissingFrom(html, factsOf(skill))).toEqual(["type", "contactId"]);
});
