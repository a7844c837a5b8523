import fc from "fast-check";
import { expect, test } from "vitest";
import { forAll } from "../testing/properties.js";
import { countOf, escapeHtml, searchSkills, textLength } from "./index.js";

test("length is counted in code points", () => {
  forAll(fc.string({ unit: "binary" }), (text) => {
    expect(textLength(text)).toBe([...text].length);
  });
});

test("counts carry their noun and separators", () => {
  expect([countOf(1, "item"), countOf(0, "item"), countOf(1234567, "entry", "entries")]).toEqual([
    "1 item",
    "0 items",
    "1,234,567 entries",
  ]);
});

test.each([
  ["ci-01", ["CI-01"]],
  ["CANNUL", ["CI-01"]],
  ["circulation", ["CI-01", "CI-02"]],
  ["meniere", ["NE-01"]],
  ["écg  lead", ["CI-02"]],
  [".*", []],
  ["  ", ["CI-01", "CI-02", "NE-01"]],
])("searching skills for '%s' finds %j", (query, codes) => {
  const skills = [
    { code: "CI-01", title: "IV cannulation", category: "Circulation" },
    { code: "CI-02", title: "12-lead ECG", category: "Circulation" },
    { code: "NE-01", title: "Ménière's assessment", category: "Neurology" },
  ];

  expect(searchSkills(skills, query).map(({ code }) => code)).toEqual(codes);
});

test("text that looks like markup stays text", () => {
  expect(escapeHtml(`<img src="x" onerror='y'> &amp;`)).toBe(
    "&lt;img src=&quot;x&quot; onerror=&#39;y&#39;&gt; &amp;amp;",
  );
});
