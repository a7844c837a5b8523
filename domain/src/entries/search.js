/**
 * Drops letter case and accents, and makes the marks that keyboards curl or lengthen plain, for searching.
 * The phone stores folded text, so a change here needs a migration there.
 * @param {string} text
 * @returns {string}
 */
export function foldText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[‘’‚ʼ′]/g, "'")
    .replace(/[“”„″]/g, '"')
    .replace(/[‐‑‒–—−]/g, "-")
    .replace(/…/g, "...")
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

function holdingEveryWord(items, query, foldedTextOf) {
  const words = searchWords(query);
  if (words.length === 0) return [...items];
  return items.filter((item) => {
    const text = foldedTextOf(item);
    return words.every((word) => text.includes(word));
  });
}

/**
 * The folded text that a skill is found by.
 * @param {{ code: string, title: string, category: string }} skill
 * @returns {string}
 */
export function skillSearchText({ code, title, category }) {
  return foldText(`${code} ${title} ${category}`);
}

/**
 * The skills whose code, title or category hold every word of the query.
 * @template {{ code: string, title: string, category: string }} Skill
 * @param {Skill[]} skills
 * @param {string} query
 * @returns {Skill[]} a new list
 */
export function searchSkills(skills, query) {
  return holdingEveryWord(skills, query, skillSearchText);
}

/**
 * The people whose name, address or cohort hold every word of the query.
 * @template {{ name: string, email: string, cohortName?: string | null }} Person
 * @param {Person[]} people
 * @param {string} query
 * @returns {Person[]} a new list
 */
export function searchPeople(people, query) {
  return holdingEveryWord(people, query, ({ name, email, cohortName }) =>
    foldText(`${name} ${email} ${cohortName ?? ""}`),
  );
}
