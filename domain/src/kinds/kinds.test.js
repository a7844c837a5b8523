import { describe, expect, test } from "vitest";
import { anEntry, EVERY_FIELD } from "../../testing/index.js";
import {
  answerFacts,
  answersSchema,
  CONTENT_FIELDS,
  CONTENT_SCHEMAS,
  contentOf,
  factLine,
  factsOf,
  filledIn,
  formatOf,
  KINDS,
  LATER_FIELDS,
  namesOf,
  parseOrRefuse,
  RECORD_FORMAT,
  sameContent,
  shiftHours,
  signedContent,
} from "../index.js";

const ID = "E".repeat(21);
const PLAIN = {
  entry: anEntry({ id: ID }),
  shift: { id: ID, ...EVERY_FIELD.shift, absenceReason: null, breakMinutes: undefined },
};

describe.each(Object.keys(KINDS))("a record of type %s", (recordType) => {
  const { fields, hashedFirst } = KINDS[recordType];
  const full = { id: ID, recordType, ...EVERY_FIELD[recordType] };
  const plain = PLAIN[recordType];

  test("has a sample value for every field, which its schema keeps", () => {
    expect(Object.keys(EVERY_FIELD[recordType]).sort()).toEqual([...CONTENT_FIELDS[recordType]].sort());
    expect(CONTENT_SCHEMAS[recordType].parse(full)).toEqual(contentOf(recordType, full));
  });

  test("hashes each field in one place", () => {
    expect([...hashedFirst, ...LATER_FIELDS[recordType]].sort()).toEqual(Object.keys(fields).sort());
  });

  test.each(CONTENT_FIELDS[recordType].filter((name) => "unset" in fields[name]))("says its %s", (name) => {
    const wordsOf = (record) => factsOf(record).map(({ words }) => words);

    expect(wordsOf({ ...full, [name]: fields[name].unset })).not.toEqual(wordsOf(full));
  });

  test.each(LATER_FIELDS[recordType])("needs a later format only while its %s is set", (name) => {
    expect(formatOf(recordType, { ...plain, [name]: full[name] })).toBe(fields[name].format);
    expect(fields[name].format).toBeLessThanOrEqual(RECORD_FORMAT);
    for (const unset of [undefined, null, fields[name].unset]) {
      const record = CONTENT_SCHEMAS[recordType].parse({ ...plain, [name]: unset });

      expect(formatOf(recordType, record)).toBe(1);
      expect(sameContent(recordType, record, filledIn(recordType, plain))).toBe(true);
      expect(signedContent(recordType, "s", record)).toBe(signedContent(recordType, "s", plain));
      expect(JSON.stringify(contentOf(recordType, record))).not.toContain(`"${name}"`);
    }
  });
});

test("an evaluation and a sign-off with answers are of format 2, but answers don't raise their record's", () => {
  const signOff = { answers: { safe: true } };

  expect(formatOf("entry", anEntry({ type: "evaluation" }))).toBe(2);
  expect([signOff, { answers: {} }, {}].map((each) => formatOf("signOff", each))).toEqual([2, 1, 1]);
  expect(formatOf("entry", anEntry({ signOffs: [signOff] }))).toBe(1);
});

test.each([
  ["entry", { attempts: 0 }, "Attempts are a whole number from 1 to 9."],
  ["entry", { attempts: 10 }, "Attempts are a whole number from 1 to 9."],
  ["entry", { attempts: 1.5 }, "Attempts are a whole number from 1 to 9."],
  ["entry", { tags: Array(21).fill("a") }, "An entry takes at most 20 tags."],
  ["entry", { tags: [""] }, "A code can't be empty."],
  ["entry", { simulated: "yes" }, "simulated: "],
  ["entry", { contactId: "short" }, "An id is 21"],
  ["shift", { breakMinutes: -1 }, "Breaks are a whole number of minutes, 0 or more."],
  ["shift", { breakMinutes: 750 }, "The breaks must be shorter than the shift."],
])("a record of type %s with %j is refused", (recordType, fields, message) => {
  expect(() => parseOrRefuse(CONTENT_SCHEMAS[recordType], { ...PLAIN[recordType], ...fields })).toThrow(
    message,
  );
});

test.each([
  [60, 11.5],
  [7, 12.5],
  [8, 12.25],
])("%d minutes of breaks come off 07:00 to 19:30 before it is rounded to %d h", (breakMinutes, hours) => {
  expect(shiftHours({ ...PLAIN.shift, breakMinutes })).toBe(hours);
});

test("tags read as their labels in any letter case, and an unknown one as itself", () => {
  const entry = { recordType: "entry", tags: ["TRAUMA", "new"], attempts: 2, simulated: true };
  const names = namesOf(entry, { lists: [{ code: "trauma", label: "Injury" }] });

  expect(factLine(factsOf({ ...entry, ...names }))).toBe("Simulated · 2 attempts · Injury, new");
});

test("answers read as their questions and levels, and an unknown one as itself", () => {
  const questions = [
    { question: "trust", label: "Level of trust", options: ["Watches", "Helps", "Leads"] },
    { question: "safe", label: "Was it safe?", options: [] },
  ];
  const facts = answerFacts({ answers: { safe: false, trust: 2, pace: 4 } }, questions);

  expect(facts.map(({ label, words }) => `${label} ${words}`)).toEqual([
    "pace Level 4",
    "Level of trust Helps (2 of 3)",
    "Was it safe? No",
  ]);
});

test.each([
  ["a list", [1]],
  ["text", "good"],
  ["a level of 0", { trust: 0 }],
  ["half a level", { trust: 1.5 }],
  ["an empty answer", { trust: null }],
  ["too long an answer", { note: "a".repeat(2001) }],
  ["a key that objects treat specially", JSON.parse('{"__proto__":1}')],
  ["too many", Object.fromEntries(Array.from({ length: 201 }, (_, at) => [`q${at}`, 1]))],
])("answers that are or hold %s are refused", (_fault, answers) => {
  expect(answersSchema.safeParse(answers).success).toBe(false);
});
