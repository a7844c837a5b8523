import { stripVTControlCharacters } from "node:util";
import { foldText, formatCount, IMPORT_LIMITS } from "@practicum-logbook/domain";
import { Refusal } from "../../../../utils/refusal.js";

/** @typedef {{ line: number, cells: string[], problem?: string }} Line a row that is not empty */

/**
 * @typedef {object} Table one way to read a file: a workbook's sheet, or a CSV file split at one delimiter
 * @property {string} [sheet]
 * @property {string} [delimiter]
 * @property {(count: number) => Line[]} read up to that many rows from the top
 */

/** How far down the headings may be. */
export const HEADER_SEARCH_LINES = 30;

/** Enough rows to tell that a file has too many. */
export const MOST_LINES = IMPORT_LIMITS.rows + HEADER_SEARCH_LINES + 1;

/**
 * The refusal of a file as a whole.
 * @param {string} message
 * @param {object} [details]
 * @returns {Refusal}
 */
export const unreadable = (message, details) => new Refusal("invalid", "unreadable_file", message, details);

/**
 * The refusal of a file that is too long.
 * @returns {Refusal}
 */
export const tooManyRows = () =>
  unreadable(`An import takes at most ${formatCount(IMPORT_LIMITS.rows)} rows. Split the file.`);

/**
 * A cell as one line of text. Pasted line breaks, odd spaces and invisible marks are noise.
 * @param {string} cell
 * @returns {string}
 */
export const tidy = (cell) =>
  stripVTControlCharacters(cell)
    .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .toWellFormed()
    .normalize();

/**
 * Text without its letter case, accents, spaces or punctuation, so that "E-mail " matches "email".
 * @param {string} text
 * @returns {string}
 */
export function bareText(text) {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, "");
}
