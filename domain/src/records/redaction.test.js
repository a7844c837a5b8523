import fc from "fast-check";
import { expect, test } from "vitest";
import { cutterFor, removedFrom, signableHashes } from "./redaction.js";

const told = (narrative) => ({ narrative, photoIds: [] });
const cutterOf = (before, after) => cutterFor([removedFrom(told(before), told(after))]);

test("a removed name is cut from other text, whole or in part, and common words stay", () => {
  const { text } = cutterOf("Saw Zoë O'Quill (MRN 44-71902) at home.", "Saw the patient.");

  expect(text("Quill was at ease. Never write 71902, or Zoë. Quillon agrees.")).toBe(
    "[removed] was at ease. Never write [removed], or [removed]. Quillon agrees.",
  );
});

test("whatever surrounds it, a removed name goes, and removing nothing changes nothing", () => {
  const anyText = fc.string({ unit: "grapheme" });
  const property = fc.property(anyText, anyText, (left, right) => {
    const before = `${left} Quillfeather ${right}`;
    expect(cutterOf(before, right).text(`${right} Quillfeather.`)).not.toContain("Quillfeather");
    expect(cutterOf(before, before).text(before)).toBe(before);
  });
  fc.assert(property, { seed: 1 });
});

test("a signature outlasts a run of redactions, but not a rewrite between them", () => {
  const redactions = ["ab", "cd", "de"].map(([before, after]) => ({ before, after }));

  expect(signableHashes({ redactions }, "e")).toEqual(["e", "d", "c"]);
  expect(signableHashes({ redactions }, "f")).toEqual(["f"]);
});
