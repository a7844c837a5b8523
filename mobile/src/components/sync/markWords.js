import { diffWordsWithSpace } from "diff";

// The comparison is quadratic in the number of changes. Past this many, the texts have little in common anyway.
const MOST_CHANGES = 400;

/**
 * Splits a text into the runs that another text shares, and those that it lacks.
 * @param {string} text
 * @param {string} other
 * @returns {{ value: string, marked: boolean }[]} joined, they are `text`
 */
export function markWords(text, other) {
  const changes = diffWordsWithSpace(other, text, { maxEditLength: MOST_CHANGES });
  if (!changes) return [{ value: text, marked: true }];
  return changes.filter(({ removed }) => !removed).map(({ value, added }) => ({ value, marked: added }));
}
