import {
  ENTRY_ROLES,
  ENTRY_TYPES,
  foldText,
  searchWords,
  skillSearchText,
  STATUSES,
} from "@practicum-logbook/domain";
import { readMeta } from "../db/meta.js";

/** @typedef {import("../db/entries.js").SearchTerm} SearchTerm */

const MAX_WORDS = 8;
const MAX_LENGTH = 200;

// A label is shared by many entries, so only the start of its words counts: "form" must not find "Performed".
function valuesNamed(word, labels) {
  const isNamed = (value) => searchWords(labels[value]).some((part) => part.startsWith(word));
  return Object.keys(labels).filter(isNamed);
}

/**
 * Splits a search of the Log into words, each with the types, roles, statuses and sites that it names.
 * @param {import("../db/connection.js").Sql} tx
 * @param {string} [search]
 * @returns {Promise<SearchTerm[]>}
 */
export async function searchTerms(tx, search = "") {
  const words = searchWords(search.slice(0, MAX_LENGTH)).slice(0, MAX_WORDS);
  if (words.length === 0) return [];
  const { placements } = (await readMeta(tx)).reference;
  const sites = Object.fromEntries(placements.map(({ id, siteName }) => [id, siteName]));
  const labelled = { type: ENTRY_TYPES, role: ENTRY_ROLES, status: STATUSES, placementId: sites };
  return words.map((word) => ({
    word,
    named: Object.entries(labelled)
      .map(([field, labels]) => [field, valuesNamed(word, labels)])
      .filter(([, values]) => values.length > 0),
  }));
}

/**
 * Tells whether an entry that is not in the Log's table, such as an unfinished one, has every word of a search.
 * @param {object} entry with its `skill`
 * @param {SearchTerm[]} terms
 * @returns {boolean}
 */
export function hasEveryTerm(entry, terms) {
  const text = `${foldText(entry.narrative)} ${entry.skill ? skillSearchText(entry.skill) : ""}`;
  return terms.every(
    ({ word, named }) =>
      text.includes(word) || named.some(([field, values]) => values.includes(entry[field])),
  );
}
