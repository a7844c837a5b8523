import fc from "fast-check";
import { expect, test } from "vitest";
import { packedItemsSchema, packItems, unpackItems } from "./packing.js";

const asSent = (value) => JSON.parse(JSON.stringify(value));
const fields = fc.dictionary(
  fc.constantFrom("id", "a", "b,c", "", "constructor"),
  fc.jsonValue({ maxDepth: 2 }),
);

test("any items come out of packing as they went in, with what was left out still left out", () => {
  const items = fc.array(fc.tuple(fields, fields).map(([change, record]) => ({ ...change, record })));
  fc.assert(
    fc.property(items, (sent) => {
      const unpacked = unpackItems(packedItemsSchema.parse(asSent(packItems(sent))));
      expect(JSON.stringify(unpacked)).toBe(JSON.stringify(sent));
    }),
    { seed: 1 },
  );
});

test.each([
  ["a missing value", ({ records }) => records.columns.narrative.pop()],
  ["a value too many", ({ records }) => records.columns.narrative.push("More.")],
  ["a missing column", ({ changes }) => delete changes.columns.id],
  ["an unknown layout", ({ changes }) => (changes.rows[0] = 1)],
  ["a change with no record", ({ records }) => records.rows.pop()],
])("packed items with %s are refused", (_, spoil) => {
  const packed = packItems([{ id: "a", record: { narrative: "Text." } }]);
  spoil(packed);

  expect(() => unpackItems(packed)).toThrow(/don't match/);
});
