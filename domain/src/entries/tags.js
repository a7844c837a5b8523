import { sameCode } from "../records/names.js";

/** @typedef {{ list: string, code: string, label: string, on: string, pick: string, ageBand: string | null,
 *   retired: boolean }} Choice a row of a program's lists */
/** @typedef {{ name: string, pick: string, isAge: boolean, choices: Choice[] }} OfferedList */

const rowOf = (rows, tag) => rows.find(({ code, on }) => on !== "placement" && sameCode(code, tag));

/**
 * The lists that a form offers, in the program's order. A retired choice is offered only where it is chosen.
 * @param {Choice[]} rows
 * @param {"patient" | "skill"} target
 * @param {string[]} chosen
 * @returns {OfferedList[]} one that `isAge` stands in for the age band
 */
export function offeredLists(rows, target, chosen) {
  const offered = rows.filter((row) => row.on === target && (!row.retired || isTagged(chosen, row)));
  return [...new Set(offered.map(({ list }) => list))].map((name) => {
    const choices = offered.filter(({ list }) => list === name);
    const current = choices.filter(({ retired }) => !retired);
    const isAge = target === "patient" && current.length > 0 && current.every(({ ageBand }) => ageBand);
    return { name, pick: isAge ? "one" : (current[0] ?? choices[0]).pick, isAge, choices };
  });
}

/**
 * Tells whether a choice is among some tags.
 * @param {string[]} tags
 * @param {{ code: string }} choice
 * @returns {boolean}
 */
export const isTagged = (tags, { code }) => tags.some((tag) => sameCode(tag, code));

/**
 * Tags after a tap on a choice. A second tap takes it off, and in a list of one it replaces the other.
 * @param {string[]} tags
 * @param {Pick<OfferedList, "pick" | "choices">} list
 * @param {{ code: string }} choice
 * @returns {string[]}
 */
export function toggledTags(tags, { pick, choices }, choice) {
  const without = (gone) => tags.filter((tag) => !gone.some(({ code }) => sameCode(code, tag)));
  if (isTagged(tags, choice)) return without([choice]);
  return [...(pick === "one" ? without(choices) : tags), choice.code];
}

/**
 * The tags that no list of the program has for an entry.
 * @param {string[]} tags
 * @param {Choice[]} rows
 * @returns {string[]}
 */
export const unknownTags = (tags, rows) => tags.filter((tag) => !rowOf(rows, tag));

/**
 * Some tags, without those from lists that are on anything else.
 * @param {string[]} tags
 * @param {Choice[]} rows
 * @param {string[]} targets
 * @returns {string[]}
 */
export function tagsOn(tags, rows, targets) {
  return tags.filter((tag) => {
    const row = rowOf(rows, tag);
    return row ? targets.includes(row.on) : targets.length > 0;
  });
}
