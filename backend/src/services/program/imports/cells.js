import { emailSchema, formatCount, textLength } from "@practicum-logbook/domain";
import { bareText } from "./sheet.js";

// A cell reader takes a cell's text, and gives `{ value }` or a `{ problem }` that follows the cell's name.

/** @typedef {(text: string) => { value: any } | { problem: string }} CellReader */

const LARGEST_COUNT = 999;
const LONGEST_LIST = 4000;

/**
 * What a code or a name is matched by, so that retyping it in a word processor doesn't make it another.
 * @param {string} name
 * @returns {string}
 */
export const nameKey = (name) =>
  name
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\p{Pd}/gu, "-");

/**
 * Reads text of a limited length.
 * @param {number} limit
 * @returns {CellReader}
 */
export const textCell = (limit) => (text) =>
  textLength(text) <= limit
    ? { value: text }
    : { problem: `is longer than ${formatCount(limit)} characters.` };

/**
 * Reads one of a vocabulary's values, in any letter case.
 * @param {Record<string, string>} vocabulary
 * @returns {CellReader}
 */
export const choiceCell = (vocabulary) => (text) =>
  Object.hasOwn(vocabulary, bareText(text))
    ? { value: bareText(text) }
    : { problem: `is not one of: ${Object.keys(vocabulary).join(", ")}.` };

/**
 * Reads a count, which a spreadsheet may have written as 5.0, 5,00 or 5E+00.
 * @type {CellReader}
 */
export const countCell = (text) => {
  const digits = text.normalize("NFKC").replace(",", ".");
  // Three decimals are left out: 1,000 could be one or a thousand.
  const value = /^\+?\d+(\.0{1,2}|(\.\d+)?e\+?\d+)?$/i.test(digits) ? Number(digits) : NaN;
  const isCount = Number.isInteger(value) && value >= 1 && value <= LARGEST_COUNT;
  return isCount ? { value } : { problem: `is not a whole number from 1 to ${LARGEST_COUNT}.` };
};

/**
 * Reads an address, bare or as a mail program copies it: `Sam Lee <sam@example.org>`.
 * @type {CellReader}
 */
export const emailCell = (text) => {
  const address = /^[^<>@]*<([^<>]*)>$/.exec(text)?.[1] ?? text.replace(/^mailto:/i, "");
  const { data } = emailSchema.safeParse(address);
  return data ? { value: data } : { problem: "is not a whole e-mail address, such as name@example.org." };
};

/**
 * Reads any number of addresses, however they are separated.
 * @type {CellReader}
 */
export const emailsCell = (text) => {
  if (text.length > LONGEST_LIST) return { problem: "is too long a list." };
  const words = text.replace(/(?<=^|>)[^<>@]*<|>/g, " ").split(/[\s,;|]+/);
  const emails = words.filter((word) => !["", "and", "&", "/"].includes(word)).map(emailCell);
  return emails.some(({ problem }) => problem)
    ? { problem: "is not a list of whole e-mail addresses, such as a@example.org b@example.org." }
    : { value: [...new Set(emails.map(({ value }) => value))].sort() };
};
