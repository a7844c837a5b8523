import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { factLine, factsOf } from "../records/facts.js";
import { namesOf } from "../records/names.js";
import {
  factsUnderPatient,
  groupByPatient,
  patientDetails,
  patientStatus,
  patientTitle,
} from "./patientGroups.js";

const lists = [
  { code: "geriatric", label: "Geriatric", ageBand: "older_adult" },
  { code: "cardiac", label: "Cardiac", ageBand: null },
];
const named = (entry) => ({ ...entry, ...namesOf(entry, { lists }) });
const shared = {
  recordType: "entry",
  occurredAt: "2026-03-02T13:40:00+00:00",
  patientAgeBand: "older_adult",
  patientSex: "female",
  tags: ["geriatric", "cardiac"],
};
const contact = (id, more) => named({ ...shared, id, type: "patient_contact", ...more });
const skill = (id, contactId, more) =>
  named({ ...shared, id, contactId, type: "skill_demonstration", ...more });
const idsOf = (groups) => groups.map(({ records }) => records.map(({ id }) => id).join(""));

describe("grouping by patient", () => {
  it("puts a contact before its skills, where the first of them stood", () => {
    const records = [skill("a", "P"), skill("x"), contact("P"), skill("b", "P")];
    expect(idsOf(groupByPatient(records))).toEqual(["Pab", "x"]);
  });

  it("groups skills under a contact that is not itself listed", () => {
    const [group] = groupByPatient([skill("a", "P"), skill("b", "P")], [contact("P")]);
    expect(group).toMatchObject({ id: "P", contact: { id: "P" }, records: [{ id: "a" }, { id: "b" }] });
  });

  it("ignores a link to nothing, to a skill, to another student's contact, or from a contact", () => {
    const records = [
      contact("P"),
      skill("a", "gone"),
      skill("b", "a"),
      skill("c", "P", { studentId: "another" }),
      contact("Q", { contactId: "P" }),
    ];
    expect(idsOf(groupByPatient(records))).toEqual(["P", "a", "b", "c", "Q"]);
  });

  it("lists every record once, however they are linked", () => {
    const links = fc.array(fc.tuple(fc.boolean(), fc.nat(8)), { maxLength: 8 });
    const property = fc.property(links, (drawn) => {
      const records = drawn.map(([isContact, to], at) =>
        isContact ? contact(`${at}`, { contactId: `${to}` }) : skill(`${at}`, `${to}`),
      );
      const listed = [...idsOf(groupByPatient(records)).join("")];
      expect(listed.sort()).toEqual(records.map(({ id }) => id));
    });
    fc.assert(property, { seed: 15 });
  });
});

describe("a patient in words", () => {
  it("goes by the program's own age, or else by the age band", () => {
    expect(patientTitle(contact("P"))).toBe("Geriatric, female");
    expect(patientTitle(contact("P", { tags: [] }))).toBe("65 and over, female");
    expect(patientTitle(contact("P", { patientAgeBand: "adult" }))).toBe("18 to 64, female");
    expect(patientTitle(contact("P", { patientAgeBand: null, patientSex: null }))).toBe("Patient contact");
    expect(patientDetails(contact("P", { simulated: true }))).toBe("Cardiac · Simulated");
  });

  it("says under a patient only what a skill adds, or differs in", () => {
    const line = (entry, patient) => factLine(factsUnderPatient(entry, patient));
    expect(line(skill("a", "P", { role: "performed", attempts: 2 }), contact("P"))).toBe(
      "Performed · 2 attempts",
    );
    expect(line(skill("a", "P", { patientSex: "male", tags: [] }), contact("P", { simulated: true }))).toBe(
      "Patient: 65 and over, male · Simulated: No · Tags: None",
    );
  });

  it("hides neither a line's unusual type nor the title of a contact's own skill", () => {
    expect(factLine(factsUnderPatient(skill("a", "P", { type: "evaluation" }), contact("P")))).toBe(
      "Evaluation",
    );
    const own = { skillId: "s", skillCode: "IV", skillTitle: "Cannula", title: "Cannula" };
    expect(factLine(factsOf({ ...contact("P"), ...own }))).toContain("IV · Cannula");
  });

  it.each([
    [["verified", "verified"], "verified", "Verified"],
    [["rejected", "verified", "verified", "verified"], "rejected", "3 verified, 1 rejected"],
    [["draft", "signed_pending", "draft"], "draft", "1 signed, 2 drafts"],
  ])("sums up %j", (statuses, status, words) => {
    expect(patientStatus(statuses.map((each) => ({ status: each })))).toMatchObject({ status, words });
  });
});
