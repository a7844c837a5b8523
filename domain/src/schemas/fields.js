import { z } from "zod";
import { CODE_DIGITS } from "../limits.js";
import { assertNoProblems } from "../utils/ruleError.js";
import { formatCount, textLength } from "../utils/text.js";

// PostgreSQL can't store NUL, and half of a surrogate pair doesn't survive UTF-8.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\uD800-\uDFFF]/u;

export const clientIdSchema = z.string().regex(/^[\w-]{21}$/, "An id is 21 letters, digits, _ or -.");
export const serverIdSchema = z.string().regex(/^[\w-]{1,64}$/, "That is not an id.");
export const hashSchema = z.string().regex(/^[0-9a-f]{64}$/, "That is not a SHA-256 in lower-case hex.");
export const dateSchema = z.iso.date("Write the date as YYYY-MM-DD.");
export const revisionSchema = z.int32().min(0);
export const scoreSchema = z.int().min(0).max(100);
export const recordTypeSchema = z.enum(["entry", "shift"]);

export const stampSchema = z.iso
  .datetime({ offset: true, error: "Write the time as ISO 8601 with its offset." })
  .max(40);

export const emailSchema = z
  .string("Enter your program e-mail address.")
  .trim()
  .toLowerCase()
  .max(254, "That e-mail address is too long.")
  .pipe(z.email("Enter a whole e-mail address, such as name@example.org."));

const ENTER_CODE = "Enter every digit of the code from the e-mail.";

export const codeSchema = z
  .string(ENTER_CODE)
  .overwrite((code) => code.replace(/\s/g, ""))
  .refine((code) => /^\d+$/.test(code) && Object.values(CODE_DIGITS).includes(code.length), ENTER_CODE);

/**
 * One of the keys of a vocabulary map.
 * @param {Record<string, string>} vocabulary
 * @returns {z.ZodType}
 */
export const oneOf = (vocabulary) => z.enum(Object.keys(vocabulary));

/**
 * A value that may be `null`, or left out to mean `null`.
 * @param {z.ZodType} schema
 * @returns {z.ZodType}
 */
export const orNull = (schema) => schema.nullable().default(null);

/**
 * Text of a limited length that any of our databases can store unchanged.
 * @param {string} name how a message names it, such as "The narrative"
 * @param {number} limit in code points
 * @returns {z.ZodType}
 */
export const textSchema = (name, limit) =>
  z
    .string()
    .refine((text) => text.length <= limit || (text.length <= 2 * limit && textLength(text) <= limit), {
      error: `${name} is longer than ${formatCount(limit)} characters. Shorten it to go on.`,
    })
    .refine(
      (text) => !UNSTORABLE.test(text),
      `${name} holds a broken character. Retype the part you pasted.`,
    );

/** The code of one of a program's tags, forms or questions. */
export const curriculumCodeSchema = textSchema("A code", 100).min(1, "A code can't be empty.");

/**
 * A list that is refused for its length before any item is read, however many there are.
 * @param {z.ZodType} itemSchema
 * @param {number} limit
 * @param {string} tooMany the message
 * @returns {z.ZodType}
 */
export const listSchema = (itemSchema, limit, tooMany) =>
  z.custom((list) => !Array.isArray(list) || list.length <= limit, tooMany).pipe(z.array(itemSchema));

/**
 * Parses a value, reporting its faults as a broken rule.
 * @param {z.ZodType} schema
 * @param {unknown} value
 * @returns {any} the parsed value
 * @throws {import("../utils/ruleError.js").RuleError} code `invalid`, with a message for each field at fault
 */
export function parseOrRefuse(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const problems = {};
  for (const { path, message } of error.issues.slice(0, 20)) {
    const field = path.join(".");
    // Our own messages are sentences; zod's don't say which field they mean.
    problems[field] ??= message.endsWith(".") || !field ? message : `${field}: ${message}.`;
  }
  return assertNoProblems("invalid", problems);
}
