import fc from "fast-check";
import { expect, test } from "vitest";
import { createRowSlots } from "./rowSlots.js";

const rows = (ids) => ids.map((id) => ({ id }));
const keysOf = (slots, count) => Array.from({ length: count }, (_, at) => slots.keyAt(at));

test("a new row on top moves the others with their keys and heights", () => {
  const slots = createRowSlots();
  slots.place(rows(["a", "b"]));
  const before = keysOf(slots, 2);
  slots.measure(before[0], 120);
  slots.measure(before[1], 70);

  slots.place(rows(["new", "a", "b"]));
  slots.measure(slots.keyAt(0), 100);

  expect(keysOf(slots, 3).slice(1)).toEqual(before);
  expect(slots.layoutAt(2)).toEqual({ index: 2, offset: 220, length: 70 });
});

test("rows start under the header, also after they change", () => {
  const slots = createRowSlots();
  slots.startAt(300);
  slots.place(rows(["a", "b"]));
  slots.measure(slots.keyAt(0), 120);

  expect(slots.layoutAt(1).offset).toBe(420);
});

test("other rows take over the keys in the order in which they are drawn", () => {
  const slots = createRowSlots();
  slots.place(rows(["a", "b"]));
  slots.place(rows(["new", "a", "b"]));
  const before = keysOf(slots, 3);

  slots.place(rows(["x", "y", "z"]));

  expect(keysOf(slots, 3)).toEqual(before);
});

test("whatever is shown and measured, keys are unique and each row starts where the last one ends", () => {
  const step = fc.record({
    ids: fc.uniqueArray(fc.nat(60), { maxLength: 50, size: "max" }),
    measured: fc.array(fc.tuple(fc.nat(49), fc.integer({ min: 44, max: 300 }))),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 1, maxLength: 5 }), (steps) => {
      const slots = createRowSlots();
      for (const { ids, measured } of steps) {
        slots.place(rows(ids));
        for (const [at, height] of measured) slots.measure(slots.keyAt(at), height);

        expect(new Set(keysOf(slots, ids.length)).size).toBe(ids.length);
        const layouts = ids.map((_, at) => slots.layoutAt(at));
        const ends = layouts.map(({ offset, length }) => offset + length);
        expect(layouts.map(({ offset }) => offset)).toEqual([0, ...ends].slice(0, -1));
      }
    }),
    { seed: 8, numRuns: 100 },
  );
});
