import { placementProblems } from "../program/placement.js";
import { HOUR } from "../utils/time.js";
import { AGE_BANDS, ENTRY_TYPES, inWords, SEXES } from "../vocabulary.js";

const REQUIRED_BY_TYPE = {
  skill_demonstration: { skillId: "Choose a skill.", role: "Choose your role." },
  patient_contact: { patientAgeBand: "Choose an age band.", patientSex: "Choose the patient's sex." },
  journal: { narrative: "Write something before you submit this journal." },
  evaluation: {},
};

/**
 * Tells whether a time is further ahead than a record may be dated: 1 hour.
 * @param {string} stamp
 * @param {number} now
 * @returns {boolean}
 */
export function isTooFarAhead(stamp, now) {
  return Date.parse(stamp) - now > HOUR;
}

/**
 * What stops a well-formed entry from being submitted. A draft may have any of these problems.
 * @param {object} entry
 * @param {import("../program/placement.js").Placement | null | undefined} placement
 * @param {number} now
 * @returns {Record<string, string>} a message for each field at fault
 */
export function entryProblems(entry, placement, now) {
  const missing = Object.entries(REQUIRED_BY_TYPE[entry.type]).filter(([field]) => !entry[field]?.trim());
  const problems = {
    ...Object.fromEntries(missing),
    ...placementProblems("occurredAt", entry.occurredAt, placement),
  };
  if (entry.occurredAt && isTooFarAhead(entry.occurredAt, now)) {
    problems.occurredAt = "The date and time can't be more than 1 hour in the future.";
  }
  return problems;
}

// Ten digits in a row, or in the groups used for phone, NHS, Medicare and record numbers.
const IDENTIFIER_GROUPINGS = [
  "10",
  "3,3,4",
  "4,3,3",
  "4,5,1",
  "2,4,4",
  "4,4,2",
  "3,4,3",
  "5,5",
  "4,6",
  "6,4",
  "3,7",
];
const IDENTIFIER = new RegExp(
  IDENTIFIER_GROUPINGS.map((grouping) =>
    grouping
      .split(",")
      .map((digits) => `\\d{${digits}}`)
      .join("(?:\\) ?|[ .-])"),
  ).join("|"),
);

/**
 * Tells whether text may hold a patient identifier. This warns and never blocks.
 * @param {string} text
 * @returns {boolean}
 */
export function mayHoldIdentifier(text) {
  return IDENTIFIER.test(text);
}

const TITLE_LENGTH = 80;
// The stop in "Dr. Okafor" or "1. What went well" ends no sentence.
const END_OF_OPENING = /\n|(?<=[.?!])(?<!\b(?:Dr|Mrs?|Ms|Prof|St|e\.g|i\.e)\.|^\d\d?\.)\s/;

/**
 * What an entry is called in a list: a journal's first line, else its skill or interview, else its type.
 * @param {{ type: string, narrative: string, formTitle?: string }} entry
 * @param {string | null | undefined} skillTitle
 * @returns {string}
 */
export function entryTitle({ type, narrative, formTitle }, skillTitle) {
  if (type !== "journal") return skillTitle ?? formTitle ?? inWords(ENTRY_TYPES, type);
  const characters = [...narrative.trim().split(END_OF_OPENING, 1)[0].trim()];
  const title = characters.slice(0, TITLE_LENGTH).join("");
  return characters.length > TITLE_LENGTH ? `${title}…` : title || ENTRY_TYPES.journal;
}

/**
 * The anonymous description of an entry's patient: "65 and over, female". Empty if there is none.
 * @param {{ patientAgeBand: string | null, patientSex: string | null }} entry
 * @param {string} [age] the program's own word for the age, if it has one
 * @returns {string}
 */
export function describePatient({ patientAgeBand, patientSex }, age = AGE_BANDS[patientAgeBand]) {
  const sex = patientSex === "unknown" ? "Sex unknown" : SEXES[patientSex];
  if (!age) return sex ?? "";
  return sex ? `${age}, ${sex.toLowerCase()}` : age;
}
