import { emailSchema, formatCount, SIMULATION_RULES, textLength } from "@practicum-logbook/domain";
import { bareText } from "./files/table.js";

// A cell reader takes a cell's text, and gives `{ value }` or a `{ problem }` that follows the cell's name.

/** @typedef {(text: string) => { value: any } | { problem: string, options?: string[] }} CellReader */

const LONGEST_CODE = 40;
const LONGEST_LIST = 4000;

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
 * Reads a code that other cells list, so it can't hold their separators.
 * @type {CellReader}
 */
export const codeCell = (text) =>
  /[;|>]/.test(text) ? { problem: "holds ; | or >, which a code can't." } : textCell(LONGEST_CODE)(text);

/**
 * Reads one of a vocabulary's values, in any letter case.
 * @param {Record<string, unknown>} vocabulary
 * @returns {CellReader}
 */
export function choiceCell(vocabulary) {
  const values = new Map(Object.keys(vocabulary).map((value) => [bareText(value), value]));
  const options = Object.keys(vocabulary);
  const problem = `is not one of: ${options.join(", ")}.`;
  return (text) =>
    values.has(bareText(text)) ? { value: values.get(bareText(text)) } : { problem, options };
}

/**
 * Reads a yes or a no, as people type it or a spreadsheet's tick box saves it.
 * @type {CellReader}
 */
export const yesNoCell = (text) => {
  if (/^(yes|y|true|1|x)$/i.test(text)) return { value: true };
  return /^(no|n|false|0)$/i.test(text) ? { value: false } : { problem: "is not yes or no." };
};

/**
 * Reads whether simulated work counts.
 * @type {CellReader}
 */
export const simulationCell = (text) => {
  const { value } = yesNoCell(text);
  return value === undefined ? choiceCell(SIMULATION_RULES)(text) : { value: value ? "yes" : "no" };
};

/**
 * Reads any number of values.
 * @param {CellReader} read
 * @param {string} [separator]
 * @returns {CellReader}
 */
export const severalCell =
  (read, separator = ";") =>
  (text) => {
    const parts = text.split(separator).flatMap((part) => part.trim() || []);
    if (parts.length === 0) return { problem: "has a separator and no value." };
    const readings = parts.map(read);
    const bad = readings.findIndex(({ problem }) => problem);
    if (bad < 0) return { value: readings.map(({ value }) => value) };
    const { problem } = readings[bad];
    return { problem: parts.length === 1 ? problem : `has a value, number ${bad + 1}, that ${problem}` };
  };

// A comma or a point may mark thousands or decimals, depending on where the file was saved.
function readingsOf(text) {
  const digits = text.normalize("NFKC").replace(/^\+/, "");
  const [, thousands, decimals = ""] = /^([1-9]\d{0,2}(?:[,.' ]\d{3})+)([.,]\d{1,2})?$/.exec(digits) ?? [];
  return [
    /^\d+([.,]\d+)?(e\+?\d+)?$/i.test(digits) && digits,
    thousands && thousands.replace(/\D/g, "") + decimals,
  ].flatMap((reading) => (reading ? Number(reading.replace(",", ".")) : []));
}

/**
 * Reads a number, which a spreadsheet may have written as 5.0, 5,00, 5E+00 or 2,300.
 * @param {{ least?: number, most: number, step?: number }} range
 * @returns {CellReader}
 */
export const numberCell =
  ({ least = 1, most, step = 1 }) =>
  (text) => {
    const [value, other] = readingsOf(text).filter((reading) => reading % step === 0);
    if (other !== undefined) return { problem: `could be ${value} or ${other}. Write one of the two.` };
    if (value >= least && value <= most) return { value };
    const kind = step === 1 ? "a whole number" : `a multiple of ${step}`;
    return { problem: `is not ${kind} from ${least} to ${formatCount(most)}.` };
  };

/**
 * Reads an address, bare or as a mail program copies it: `Sam Lee <sam@example.org>`.
 * @type {CellReader}
 */
export const emailCell = (text) => {
  const address = /^[^<>@]*<([^<>]*)>$/.exec(text)?.[1] ?? text.replace(/^mailto:/i, "");
  const { data } = emailSchema.safeParse(address.replace(/[‘’]/g, "'"));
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
