import { COUNTABLES } from "../curriculum/vocabulary.js";
import { isSet } from "../records/content.js";
import { KINDS } from "../kinds/index.js";
import { tagsOn } from "./tags.js";
import { ENTRY_TYPES } from "../vocabulary.js";

const FIELDS = Object.entries(KINDS.entry.fields);

/**
 * An entry as it is saved. A form remembers what was chosen under another type, but a journal has no skill,
 * role or patient, and must never count towards a skill.
 * @param {object} values
 * @returns {object}
 */
export function withFieldsOfItsType(values) {
  const strays = FIELDS.filter(
    ([name, field]) => field.types && !field.types.includes(values.type) && isSet(field, values[name]),
  );
  return { ...values, ...Object.fromEntries(strays.map(([name, { unset }]) => [name, unset])) };
}

/**
 * The interviews that a student may ask for.
 * @param {{ form: string, title: string, on: string, retired: boolean }[]} [forms] the program's questions
 * @returns {{ form: string, title: string }[]}
 */
export function interviewsIn(forms = []) {
  const asked = forms.filter(({ on, retired }) => on === "interview" && !retired);
  return [...new Map(asked.map(({ form, title }) => [form, { form, title }])).values()];
}

/**
 * The types of entry that a program has a use for.
 * @param {{ hasSkills: boolean, forms?: object[] }} program
 * @returns {string[]}
 */
export function offeredTypes({ hasSkills, forms }) {
  const isOffered = { skill_demonstration: hasSkills, evaluation: interviewsIn(forms).length > 0 };
  return Object.keys(ENTRY_TYPES).filter((type) => isOffered[type] ?? true);
}

/**
 * The type of a student's first entry: the first that their program counts, or else a journal.
 * @param {string[]} types those on offer
 * @param {{ counts: string, retired?: boolean }[]} requirements
 * @returns {string}
 */
export function firstCountedType(types, requirements) {
  const counted = requirements
    .filter(({ retired }) => !retired)
    .map(({ counts }) => COUNTABLES[counts]?.kind);
  return types.find((type) => type === "skill_demonstration" || counted.includes(type)) ?? "journal";
}

function listTargetsOf({ type, contactId }) {
  if (type === "skill_demonstration") return contactId ? ["patient", "skill"] : ["skill"];
  return type === "patient_contact" ? ["patient"] : [];
}

/**
 * The entry form as it is saved: with only the fields, tags and ticks of its type, and with what the program
 * implies, which is that a simulated placement's work is simulated and that the first interview is the one meant.
 * @param {object} values
 * @param {{ placements: object[], lists?: object[], forms?: object[] }} reference
 * @returns {object}
 */
export function tidiedEntryForm(values, { placements, lists = [], forms }) {
  const targets = listTargetsOf(values);
  const isClinical = targets.length > 0;
  const placement = placements.find(({ id }) => id === values.placementId);
  return withFieldsOfItsType({
    ...values,
    formCode: values.formCode ?? interviewsIn(forms)[0]?.form ?? null,
    tags: tagsOn(values.tags, lists, targets),
    simulated: isClinical && (values.simulated || Boolean(placement?.simulated)),
    ticks: isClinical ? values.ticks : [],
  });
}

/**
 * Tells whether a form holds nothing that the student would miss.
 * @param {object} values
 * @returns {boolean}
 */
export function isBlankEntry(values) {
  const typed = { ...values, narrative: values.narrative.trim() };
  return (
    !values.ticks?.length && FIELDS.every(([name, field]) => field.isPreset || !isSet(field, typed[name]))
  );
}
