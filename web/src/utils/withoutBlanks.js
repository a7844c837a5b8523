/**
 * Drops the values that a form left empty.
 * @param {object} values
 * @returns {object}
 */
export function withoutBlanks(values) {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => (value ?? "") !== ""));
}
