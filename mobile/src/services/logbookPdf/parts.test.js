import { expect, test } from "vitest";
import { submitEntry } from "../../../testing/student.js";
import { signedInStudent } from "../../../testing/world.js";
import { layOutPdfPart, planLogbookPdf } from "./logbookPdf.service.js";
import { cutIntoParts, PART_WEIGHT } from "./parts.js";

const THIRD = 0.3 * PART_WEIGHT;
const outline = (id, fields) => ({ id, length: 0, signatureIds: [], ...fields });
const idsIn = (parts) => parts.map((part) => part.map(({ id }) => id).join(""));

test("a patient is never cut in two", () => {
  const outlines = [
    outline("a", { length: THIRD }),
    outline("b", { length: THIRD }),
    outline("c", { length: THIRD, type: "patient_contact" }),
    outline("d"),
    outline("e", { length: THIRD, contactId: "c" }),
  ];

  expect(idsIn(cutIntoParts(outlines, new Map()))).toEqual(["ab", "ced"]);
});

test("a signature weighs once in each part that draws it", () => {
  const outlines = [..."11223344"].map((id, at) => outline(at, { signatureIds: [id] }));
  const lengths = new Map([..."1234"].map((id) => [id, THIRD]));

  expect(idsIn(cutIntoParts(outlines, lengths))).toEqual(["012345", "67"]);
});

test("the parts of a long logbook hold each entry once, whatever is logged between them", async () => {
  const { phone } = await signedInStudent();
  const numbers = Array.from({ length: 260 }, (_, at) => String(at));
  for (const at of numbers) await submitEntry(phone, { narrative: `Number ${at} ${"<<<< ".repeat(700)}` });
  const progress = [];

  const plan = await planLogbookPdf(phone, null, (fraction) => progress.push(fraction));
  const first = await layOutPdfPart(phone, plan, 0);
  await submitEntry(phone, { narrative: "Number 999" });
  const second = await layOutPdfPart(phone, plan, 1);

  expect([plan.parts.length, progress]).toEqual([2, [0, 250 / 260]]);
  expect((first.html + second.html).match(/(?<=Number )\d+/g)).toEqual(numbers);
  expect(first.html.length).toBeLessThan(PART_WEIGHT);
  expect(first.html).toMatch(/Part 1 of 2[^]*Progress by skill[^]*Entries \(\d+ of 260\)/);
  expect(second.html).not.toContain("Progress by skill");
  expect(second.fileName).toMatch(/-part-2-of-2\.pdf$/);
});
