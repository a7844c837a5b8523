// The result of one item in a batch, without its id. A `record` is the current server copy.

/**
 * The item is stored.
 * @param {number | null} revision
 * @param {object | null} [record]
 * @returns {object}
 */
export const accepted = (revision, record) => ({ result: "accepted", revision, record });

/**
 * The server's copy has moved on.
 * @param {object | null} record `null` if it was deleted
 * @returns {object}
 */
export const conflict = (record) => ({ result: "conflict", record });

/**
 * The item breaks a rule, or can't be taken yet.
 * @param {{ code: string, message: string }} error
 * @param {object} [record]
 * @returns {object}
 */
export const refused = ({ code, message }, record) => ({
  result: "refused",
  error: { code, message },
  record,
});

const PIN_FAILURES = {
  wrong_pin: "The PIN was not right. Ask your preceptor to sign again.",
  pin_changed: "Your preceptor has changed their PIN since signing. Ask them to sign again.",
  sitting_disowned: "Your preceptor has said that they did not make this sign-off.",
};

/**
 * The sign-off is discarded.
 * @param {keyof PIN_FAILURES} code
 * @param {number} revision
 * @param {object | null} record
 * @returns {object}
 */
export const pinFailed = (code, revision, record) => ({
  result: "pin_failed",
  revision,
  error: { code, message: PIN_FAILURES[code] },
  record,
});
