import { escapeHtml } from "@practicum-logbook/domain";

/** HTML that is already safe. Anything else that goes into a page is escaped. */
export class Markup {
  /** @param {string} source */
  constructor(source) {
    this.source = source;
  }
}

function sourceOf(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(sourceOf).join("");
  return value === null || value === undefined || value === false ? "" : escapeHtml(value);
}

/**
 * A template tag that escapes each value, so that no one's text can become markup.
 * Lists are joined, and `null` or `false` leaves nothing.
 * @param {TemplateStringsArray} strings
 * @param {...unknown} values
 * @returns {Markup}
 */
export function markup(strings, ...values) {
  return new Markup(strings.map((string, at) => string + sourceOf(values[at])).join(""));
}
