import {
  AGE_BANDS,
  ENTRY_ROLES,
  ENTRY_TYPES,
  foldText,
  searchWords,
  SEXES,
  skillSearchText,
  STATUSES,
} from "@practicum-logbook/domain";
import { readMeta } from "../../db/meta.js";

/** @typedef {import("../../db/logbook/entries.js").SearchTerm} SearchTerm */

const MAX_WORDS = 8;
const MAX_LENGTH = 200;

// A label is shared by many entries, so only the start of its words counts: "form" must not find "Performed".
function valuesNamed(word, labels) {
  const isNamed = (value) => searchWords(labels[value]).some((part) => part.startsWith(word));
  return Object.keys(labels).filter(isNamed);
}

/**
 * Splits a search of the Log into words, each with the types, interviews, roles, statuses, sites, ages, sexes and tags it names.
 * @param {import("../../db/connection.js").Sql} tx
 * @param {string} [search]
 * @returns {Promise<SearchTerm[]>}
 */
export async function searchTerms(tx, search = "") {
  const words = searchWords(search.slice(0, MAX_LENGTH)).slice(0, MAX_WORDS);
  if (words.length === 0) return [];
  const { placements, lists, forms } = (await readMeta(tx)).reference;
  const sites = Object.fromEntries(placements.map(({ id, siteName }) => [id, siteName]));
  const labelled = {
    type: ENTRY_TYPES,
    formCode: Object.fromEntries(forms.map(({ form, title }) => [form, title])),
    role: ENTRY_ROLES,
    status: STATUSES,
    placementId: sites,
    patientAgeBand: AGE_BANDS,
    patientSex: SEXES,
    tags: Object.fromEntries(lists.map(({ code, label }) => [code.toLowerCase(), label])),
  };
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
  const heldIn = (field) =>
    field === "tags" ? (entry.tags ?? []).map((tag) => tag.toLowerCase()) : [entry[field]];
  return terms.every(
    ({ word, named }) =>
      text.includes(word) ||
      named.some(([field, values]) => heldIn(field).some((held) => values.includes(held))),
  );
}
