import fc from "fast-check";
import { expect, test } from "vitest";
import { anEntry } from "../../testing/index.js";
import { forAll } from "../../testing/properties.js";
import { emailSchema, parseOrRefuse, pushItemSchemaFor, RuleError } from "../index.js";

const CHANGE = { id: "Uakgb_J5m9g-0JDMbcJqL", at: "2027-03-02T09:41:00+11:00", recordType: "entry" };

const parseItem = (item) => parseOrRefuse(pushItemSchemaFor(item), item);
const submission = (status) => ({ ...CHANGE, action: "submit", revision: 0, record: anEntry({ status }) });

test("a device may send a submission", () => {
  const item = submission("submitted");

  expect(parseItem(item)).toEqual(item);
});

test.each(["signed_pending", "verified", "rejected"])("a device may not call its own entry %s", (status) => {
  expect(() => parseItem(submission(status))).toThrow("A device may send only a draft or a submission.");
});

test("a deletion needs only the record's id", () => {
  const item = { ...CHANGE, action: "delete", record: { id: anEntry().id } };

  expect(parseItem(item)).toEqual(item);
});

test("a refusal names the field at fault", () => {
  expect(() => parseItem({ ...submission("submitted"), revision: -1 })).toThrow(/^revision: /);
});

test("any other JSON is refused as a broken rule, and never crashes the parser", () => {
  forAll(fc.jsonValue(), (value) => {
    expect(() => parseItem(value)).toThrow(RuleError);
    expect(() => parseItem({ ...submission("draft"), record: value })).toThrow(RuleError);
  });
});

test("an address matches in any letter case, with spaces trimmed", () => {
  expect(parseOrRefuse(emailSchema, " Student@Example.ORG ")).toBe("student@example.org");
  expect(() => parseOrRefuse(emailSchema, "student@")).toThrow(/whole e-mail address/);
});
