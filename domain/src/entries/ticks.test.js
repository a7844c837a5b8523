import fc from "fast-check";
import { expect, test } from "vitest";
import { filledIn } from "../records/content.js";
import { mainEntryOf, skillEntriesOf, tickOf, withOwnSkillTicked } from "./ticks.js";

const role = fc.constantFrom(null, "observed", "assisted", "performed");
const details = {
  skillId: fc.constantFrom("iv", "io", "cpr"),
  role,
  attempts: fc.integer({ min: 1, max: 9 }),
  unsuccessful: fc.boolean(),
};
const ticks = fc
  .array(fc.record({ ...details, tags: fc.subarray(["left", "ultrasound"]) }), { minLength: 1 })
  .map((all) => all.map((tick, at) => ({ ...tick, id: `tick-${at}` })));
const formOf = (type, more) =>
  fc
    .record({ role, simulated: fc.boolean(), tags: fc.subarray(["toddler", "trauma"]), ...more })
    .map((values) => filledIn("entry", { id: "form", type, ...values }));
const holds = (arbitrary, check) => fc.assert(fc.property(arbitrary, check), { seed: 15 });

test.each(["patient_contact", "skill_demonstration"])("each tick of a %s is exactly one entry", (type) => {
  holds(formOf(type, { ticks }), (values) => {
    const entries = [mainEntryOf(values), ...skillEntriesOf(values)];
    expect(new Set(entries.map(({ id }) => id)).size).toBe(entries.length);
    expect(entries.filter(({ skillId }) => skillId)).toMatchObject(
      values.ticks.map(({ skillId, role: own, attempts }) => ({
        skillId,
        role: own ?? values.role,
        attempts,
      })),
    );
  });
});

test("a patient that is opened and saved again has the same entries", () => {
  holds(formOf("patient_contact", { ticks }), (values) => {
    const [contact, saved] = [mainEntryOf(values), skillEntriesOf(values)];
    const reopened = { ...contact, ticks: saved.map((entry) => tickOf(entry, contact)) };
    expect(skillEntriesOf(reopened, saved)).toEqual(saved);
  });
});

test.each(["patient_contact", "skill_demonstration"])("a %s keeps a skill of its own", (type) => {
  holds(formOf(type, details), (entry) => {
    const values = withOwnSkillTicked(entry, entry.id);
    expect([mainEntryOf(values), ...skillEntriesOf(values)]).toEqual([entry]);
  });
});
