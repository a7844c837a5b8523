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
 * Drops letter case and accents, for searching.
 * @param {string} text
 * @returns {string}
 */
export function foldText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/**
 * Splits what someone typed in a search box into folded words.
 * @param {string} query
 * @returns {string[]}
 */
export function searchWords(query) {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/**
 * Keeps the skills whose code, title or category hold every word of the query.
 * @template {{ code: string, title: string, category: string }} Skill
 * @param {Skill[]} skills
 * @param {string} query
 * @returns {Skill[]}
 */
export function searchSkills(skills, query) {
  const words = searchWords(query);
  if (words.length === 0) return skills;
  return skills.filter(({ code, title, category }) => {
    const text = foldText(`${code} ${title} ${category}`);
    return words.every((word) => text.includes(word));
  });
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
