import { RuleError } from "@practicum-logbook/domain";

// As SQLite, Android, iOS and browsers each put it.
const FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space|quota/i;
// SQLite says this of a write that fails for any other cause, and in a browser of a full disk too.
const NOT_WRITTEN = /disk I\/O error/i;

/**
 * Turns a full or failing disk into a message that says what to do. Any other error is returned as it is.
 * @param {Error} error
 * @returns {Error}
 */
export function explainFullStorage(error) {
  if (error instanceof RuleError) return error;
  if (NOT_WRITTEN.test(error.message)) {
    return new RuleError(
      "storage_full",
      "This phone's storage could not be written to, and may be full. Free some space, then try again.",
    );
  }
  if (!FULL.test(`${error.name} ${error.message}`)) return error;
  return new RuleError(
    "storage_full",
    "This phone's storage is full, so nothing was saved. Free some space, then try again.",
  );
}
