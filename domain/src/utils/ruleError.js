/** A broken rule. Its message is fit to show to a person. */
export class RuleError extends Error {
  /**
   * @param {string} code
   * @param {string} message
   * @param {Record<string, string>} [fields] a message for each form field at fault
   */
  constructor(code, message, fields = {}) {
    super(message);
    this.name = "RuleError";
    this.code = code;
    this.fields = fields;
  }
}

/**
 * Throws the first of a set of problems, with all of them attached.
 * @param {string} code
 * @param {Record<string, string>} problems by field
 * @throws {RuleError} unless there are none
 */
export function assertNoProblems(code, problems) {
  const [first] = Object.values(problems);
  if (first) throw new RuleError(code, first, problems);
}
