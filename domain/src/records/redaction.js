import { mapValues } from "../utils/mapValues.js";

// A redaction names no removed text. Whoever held the entry before works that out, to cut it from other places.

/** @typedef {{ narrative: string, photoIds: string[] }} Told what a redaction can change in an entry */
/** @typedef {{ passages: string[], photoIds: string[] }} Removed */

/** What stands in place of removed text. */
export const REMOVED = "[removed]";

const LETTER = "[\\p{L}\\p{M}\\p{N}]";
const WORD = new RegExp(`${LETTER}+`, "gu");

/**
 * The words and numbers of a text.
 * @param {string} text
 * @returns {string[]}
 */
export const wordsIn = (text) => text.match(WORD) ?? [];

/**
 * Each stretch of a text that has some number of words, and no place where text was removed.
 * @param {string} text
 * @param {number} length
 * @returns {string[]}
 */
export function passagesIn(text, length) {
  return text.split(REMOVED).flatMap((part) => {
    const words = [...part.matchAll(WORD)];
    return words
      .slice(length - 1)
      .map(({ 0: last, index }, at) => part.slice(words[at].index, index + last.length));
  });
}

const isNameOrNumber = (word) => /[\p{Lu}\p{Lo}\p{N}]/u.test(word);

// Each stretch of `before` that has no word of `after`.
function lostRuns(before, after) {
  const kept = new Set(wordsIn(after.toLowerCase()));
  const runs = [];
  let open = null;
  for (const { 0: word, index } of before.matchAll(WORD)) {
    if (kept.has(word.toLowerCase())) open = null;
    else if (open) open.end = index + word.length;
    else runs.push((open = { start: index, end: index + word.length }));
  }
  return runs.map(({ start, end }) => before.slice(start, end));
}

/**
 * What was taken out of an entry: each passage, each name or number in one, and the photos. A short common word
 * is left out, since cutting it elsewhere would spoil other text and hide nothing.
 * @param {Told} before
 * @param {Told} after
 * @returns {Removed}
 */
export function removedFrom(before, after) {
  const runs = lostRuns(before.narrative, after.narrative);
  const names = runs.flatMap(wordsIn).filter((word) => word.length > 2 && isNameOrNumber(word));
  const passages = runs.filter((run) => run.length > (isNameOrNumber(run) ? 1 : 3));
  return {
    passages: [...new Set([...passages, ...names])],
    photoIds: before.photoIds.filter((id) => !after.photoIds.includes(id)),
  };
}

/**
 * The texts in a remark: a message or a verdict.
 * @param {{ title?: string, body?: string, comment?: string | null, answers?: object | null }} remark
 * @returns {string[]}
 */
export const textsOf = ({ title, body, comment, answers }) =>
  [title, body, comment, ...Object.values(answers ?? {})].filter((said) => typeof said === "string");

/**
 * The passages in one version of a remark that a redaction has cut from another.
 * @param {Parameters<typeof textsOf>[0]} version
 * @param {Parameters<typeof textsOf>[0]} other
 * @returns {string[]}
 */
export function cutsMissedBy(version, other) {
  const others = textsOf(other);
  const told = (narrative) => ({ narrative, photoIds: [] });
  return textsOf(version).flatMap((text, at) =>
    others[at]?.includes(REMOVED)
      ? text.split(REMOVED).flatMap((part) => removedFrom(told(part), told(others[at])).passages)
      : [],
  );
}

/**
 * Makes the functions that cut what was removed out of other things.
 * @param {Removed[]} removals
 */
export function cutterFor(removals) {
  const photoIds = removals.flatMap((removed) => removed.photoIds);
  const passages = removals.flatMap((removed) => removed.passages);
  const patterns = [...passages]
    .sort((one, other) => other.length - one.length)
    .map((passage) => passage.replace(/[\\^$.*+?()[\]{}|/]/g, "\\$&"));
  const anyPassage =
    patterns.length > 0 && new RegExp(`(?<!${LETTER})(?:${patterns.join("|")})(?!${LETTER})`, "gu");
  const text = (words) => (anyPassage ? words.replace(anyPassage, REMOVED) : words);
  const answers = (given) => given && mapValues(given, (one) => (typeof one === "string" ? text(one) : one));
  return {
    passages,
    photoIds,
    text,
    answers,
    /** @type {(told: Told) => Told} */
    told: (told) => ({
      narrative: text(told.narrative),
      photoIds: told.photoIds.filter((id) => !photoIds.includes(id)),
    }),
    verdict: (verdict) => ({ ...verdict, comment: text(verdict.comment), answers: answers(verdict.answers) }),
  };
}

/**
 * Brings some work into line with a redaction that was made to the versions which it was written on.
 * @param {Told[]} versions
 * @param {Told} redacted
 * @returns {{ cutter: ReturnType<typeof cutterFor>, cut: <Content extends Told>(content: Content) => Content }}
 */
export function followRedaction(versions, redacted) {
  const cutter = cutterFor(versions.map((version) => removedFrom(version, redacted)));
  function cut(content) {
    const isUntouched = versions.some(({ narrative }) => narrative === content.narrative);
    return { ...content, ...cutter.told(content), ...(isUntouched && { narrative: redacted.narrative }) };
  }
  return { cutter, cut };
}

/**
 * The hashes under which a record's content may have been signed: its own, and those that only redactions changed.
 * @param {{ redactions?: { before: string, after: string }[] }} copy
 * @param {string} contentHash its own
 * @returns {string[]}
 */
export function signableHashes({ redactions = [] }, contentHash) {
  return redactions.reduceRight(
    (hashes, { before, after }) => (hashes.includes(after) ? [...hashes, before] : hashes),
    [contentHash],
  );
}

/**
 * Tells whether faculty have overruled an approval of a record, so that only they can approve it again.
 * @param {{ signOffs: object[] }} record
 * @returns {boolean}
 */
export const isOverruled = ({ signOffs }) =>
  signOffs.some(({ overrules, disownedAt }) => overrules && !disownedAt);
