import fc from "fast-check";
import { expect, test } from "vitest";
import { markWords } from "./markWords.js";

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
