import { createHash, randomBytes } from "node:crypto";
import { laterFieldsOf, newId, toStamp } from "../src/index.js";

/** SHA-256 and random bytes for tests. */
export const testCrypto = {
  sha256: (bytes) => createHash("sha256").update(bytes).digest(),
  randomBytes,
};

/**
 * The content of a complete skill demonstration that happened just now.
 * @param {object} [fields]
 * @returns {object}
 */
export function anEntry(fields) {
  return {
    id: newId(testCrypto),
    placementId: "placement-1",
    type: "skill_demonstration",
    skillId: "skill-1",
    occurredAt: toStamp(Date.now()),
    role: "performed",
    patientAgeBand: "adult",
    patientSex: "female",
    narrative: "20G in the left forearm, first attempt, flushed.",
    photoIds: [],
    ...fields,
  };
}

/** For each kind of record, a value in every field. A new field needs one here, and is then tested everywhere. */
export const EVERY_FIELD = {
  entry: {
    type: "patient_contact",
    formCode: "midpoint",
    skillId: "skill-1",
    role: "assisted",
    simulated: true,
    attempts: 3,
    unsuccessful: true,
    occurredAt: "2027-03-02T09:40:00+11:00",
    placementId: "placement-1",
    patientAgeBand: "child",
    patientSex: "male",
    tags: ["trauma", "toddler"],
    contactId: "C".repeat(21),
    correctsId: "O".repeat(21),
    narrative: "Splinted the left forearm.",
    photoIds: ["a".repeat(64)],
  },
  shift: {
    start: "2027-03-02T07:00:00+11:00",
    end: "2027-03-02T19:30:00+11:00",
    breakMinutes: 60,
    placementId: "placement-1",
    absenceReason: "Unwell.",
  },
};

/**
 * Those values of `EVERY_FIELD` that came after format 1.
 * @param {"entry" | "shift"} recordType
 * @returns {object}
 */
export const laterValues = (recordType) =>
  Object.fromEntries(laterFieldsOf(recordType, EVERY_FIELD[recordType]));

/**
 * The facts that a display's text leaves out. Photos are not text, so they are not looked for.
 * @param {string} text
 * @param {import("../src/records/facts.js").Fact[]} facts
 * @returns {string[]} their names
 */
export function factsMissingFrom(text, facts) {
  const isShown = ({ shape, label, words, phrase }) =>
    shape === "photos" ||
    [shape === "prose" ? words : phrase, `${label} ${words}`].some((said) => text.includes(said));
  return facts.filter((fact) => !isShown(fact)).map(({ name }) => name);
}

/**
 * The kind of a record that a test wrote by hand, and so may not have named. The product never guesses.
 * @param {object} record
 * @returns {"entry" | "shift"}
 */
export const typeOfSample = (record) => record.recordType ?? ("start" in record ? "shift" : "entry");

/** The strokes of a believable signature. */
export const SIGNATURE_STROKES = [
  Array.from({ length: 40 }, (_, at) => ({ x: 60 + at * 12, y: 120 + Math.round(50 * Math.sin(at)) })),
];
