import fc from "fast-check";
import { expect, test } from "vitest";
import { forAll } from "../../testing/properties.js";
import { countOf, escapeHtml, sameCode, textLength } from "../index.js";

test("length is counted in code points", () => {
  forAll(fc.string({ unit: "binary" }), (text) => {
    expect(textLength(text)).toBe([...text].length);
  });
});

test("a code is the same in another case, or with a word processor's dash", () => {
  expect([sameCode("OB-1", "ob–1"), sameCode("OB-1", "OB-2")]).toEqual([true, false]);
});

test("counts carry their noun and separators", () => {
  expect([countOf(1, "item"), countOf(0, "item"), countOf(1234567, "entry", "entries")]).toEqual([
    "1 item",
    "0 items",
    "1,234,567 entries",
  ]);
});

test("text that looks like markup stays text", () => {
  expect(escapeHtml(`<img src="x" onerror='y'> &amp;`)).toBe(
    "&lt;img src=&quot;x&quot; onerror=&#39;y&#39;&gt; &amp;amp;",
  );
});
