import { RuleError } from "@practicum-logbook/domain";

/**
 * @typedef {"invalid" | "unauthenticated" | "forbidden" | "missing" | "conflict" | "tooLarge" | "tooOld" | "tooOften" | "unavailable"} Kind
 */

/** A request that is turned down. A plain `RuleError` counts as one of the kind `invalid`. */
export class Refusal extends RuleError {
  /**
   * @param {Kind} kind
   * @param {string} code
   * @param {string} message fit to show to a person
   * @param {object} [details] more fields for the caller; `retryAfter` is in seconds
   */
  constructor(kind, code, message, details = {}) {
    super(code, message);
    this.kind = kind;
    this.details = details;
  }
}

/**
 * The answer for what doesn't exist, and for what the caller may not know of.
 * @param {string} thing such as "entry"
 * @returns {Refusal}
 */
export const notFound = (thing) => new Refusal("missing", "not_found", `That ${thing} was not found.`);

/**
 * The answer to an app that would have to read or change a record of a later format than its own.
 * @returns {Refusal}
 */
export const appTooOld = () =>
  new Refusal(
    "tooOld",
    "app_too_old",
    "Update the app. Your logbook has something from a newer version. You can keep logging meanwhile.",
  );

/**
 * The answer to too many tries.
 * @param {string} code
 * @param {string} message
 * @param {number} waitMs
 * @returns {Refusal}
 */
export const tooOften = (code, message, waitMs) =>
  new Refusal("tooOften", code, message, { retryAfter: Math.max(1, Math.ceil(waitMs / 1000)) });
