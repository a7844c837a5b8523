const NOT_IN_A_JOURNAL = { skillId: null, role: null, patientAgeBand: null, patientSex: null };

/**
 * An entry as it is saved. A form remembers what was chosen under another type, but a journal has no skill,
 * role or patient, and must never count towards a skill.
 * @param {object} values
 * @returns {object}
 */
export function withFieldsOfItsType(values) {
  return values.type === "journal" ? { ...values, ...NOT_IN_A_JOURNAL } : values;
}

/**
 * Tells whether a form holds nothing that the student would miss.
 * @param {object} values
 * @returns {boolean}
 */
export function isBlankEntry(values) {
  const chosen = Object.keys(NOT_IN_A_JOURNAL).some((field) => values[field]);
  return !chosen && values.narrative.trim() === "" && values.photoIds.length === 0;
}
