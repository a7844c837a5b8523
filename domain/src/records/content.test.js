import { expect, test } from "vitest";
import { anEntry } from "../../testing/index.js";
import { contentOf, differingFields, linkTo, sameContent, subjectOf } from "../index.js";

test("content leaves out the status and all that the server adds", () => {
  const entry = anEntry();

  expect(contentOf("entry", { ...entry, status: "verified", score: 87, revision: 4 })).toEqual(entry);
});

test("copies that differ only in status say the same thing", () => {
  const entry = anEntry({ photoIds: ["a", "b"] });

  expect(sameContent("entry", entry, { ...entry, photoIds: ["a", "b"], status: "verified" })).toBe(true);
});

test("a conflict names each field that differs, the order of photos included", () => {
  const entry = anEntry({ photoIds: ["a", "b"] });
  const other = { ...entry, role: "assisted", photoIds: ["b", "a"] };

  expect(differingFields("entry", entry, other)).toEqual(["role", "photoIds"]);
});

test.each(["entry", "shift"])("a link to a record of type %s leads back to it", (recordType) => {
  expect(subjectOf(linkTo(recordType, "one"))).toEqual({ recordType, recordId: "one" });
});

test("a broadcast is about no record", () => {
  expect(subjectOf({ entryId: null, shiftId: null })).toBeNull();
});
