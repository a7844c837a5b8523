import { KINDS } from "@practicum-logbook/domain";
import fc from "fast-check";
import { expect, test } from "vitest";
import { CONFLICT_FIELDS, markWords } from "./conflictFields.js";

test("every field that can differ can be shown", () => {
  expect(new Set(Object.keys(CONFLICT_FIELDS))).toEqual(
    new Set(Object.values(KINDS).flatMap(({ hashedFirst }) => hashedFirst)),
  );
});

test("only the words that the other copy lacks are marked", () => {
  const runs = markWords("20G in the left forearm", "20G in the right forearm");

  expect(runs.filter(({ marked }) => marked).map(({ value }) => value)).toEqual(["left"]);
});

test("two long texts with nothing in common are marked whole", () => {
  const text = "a ".repeat(2000);

  expect(markWords(text, "b,".repeat(2000))).toEqual([{ value: text, marked: true }]);
});

test("marking never changes the text", () => {
  const anyText = fc.string({ unit: fc.constantFrom("a", "b", " ", "\n", "\r", "é", "😀", ".") });
  const keepsText = (text, other) =>
    markWords(text, other)
      .map(({ value }) => value)
      .join("") === text;

  fc.assert(fc.property(anyText, anyText, keepsText), { seed: 1 });
});
