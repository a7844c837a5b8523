/**
 * Counts Unicode code points, so that an emoji is one character on phone and server alike.
 * @param {string} text
 * @returns {number}
 */
export function textLength(text) {
  return text.length - (text.match(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g)?.length ?? 0);
}

/**
 * Writes a whole number with thousands separators.
 * @param {number} count
 * @returns {string}
 */
export function formatCount(count) {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ",");
}

/**
 * Writes an amount that may have a part, such as hours: "2,300", "1,164.5".
 * @param {number} amount
 * @returns {string}
 */
export function formatAmount(amount) {
  return String(amount).replace(/^\d+/, formatCount);
}

/**
 * Writes a count with its noun: "1 item", "3 entries".
 * @param {number} count
 * @param {string} singular
 * @param {string} [plural]
 * @returns {string}
 */
export function countOf(count, singular, plural = `${singular}s`) {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/**
 * What a code or a name is matched by, so that retyping it in a word processor doesn't make it another.
 * @param {string} name
 * @returns {string}
 */
export function nameKey(name) {
  return name
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\p{Pd}/gu, "-");
}

const HTML_ESCAPES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

/**
 * Makes text safe inside an HTML element or a quoted attribute.
 * @param {string | number} text
 * @returns {string}
 */
export function escapeHtml(text) {
  return String(text).replace(/[&<>"']/g, (character) => HTML_ESCAPES[character]);
}
