import fc from "fast-check";
import { expect, test } from "vitest";
import { copyFamilies } from "./copyFamilies.js";

const anyEntries = fc
  .array(fc.record({ studentId: fc.constantFrom("a", "b"), originalId: fc.option(fc.nat(12).map(String)) }), {
    maxLength: 10,
  })
  .map((entries) => entries.map((entry, at) => ({ ...entry, id: String(at) })));

const areLinked = (one, other) =>
  one.studentId === other.studentId && (one.originalId === other.id || other.originalId === one.id);

function reachableFrom(start, entries) {
  const reached = new Set([start]);
  for (const one of reached) for (const other of entries) if (areLinked(one, other)) reached.add(other);
  return reached;
}

test("an entry's group is all that one student's links lead to, through chains and loops", () => {
  const groupsAreWhole = (entries) => {
    const families = copyFamilies(new Map(entries.map((entry) => [entry.id, entry])));
    for (const entry of entries)
      expect(new Set(families.get(entry.id) ?? [entry])).toEqual(reachableFrom(entry, entries));
  };

  fc.assert(fc.property(anyEntries, groupsAreWhole), { seed: 1 });
});
