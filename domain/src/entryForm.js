import { isSet } from "./content.js";
import { KINDS } from "./kinds/index.js";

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
 * Tells whether a form holds nothing that the student would miss.
 * @param {object} values
 * @returns {boolean}
 */
export function isBlankEntry(values) {
  const typed = { ...values, narrative: values.narrative.trim() };
  return FIELDS.every(([name, field]) => field.isPreset || !isSet(field, typed[name]));
}
