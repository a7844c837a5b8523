import { RuleError } from "@practicum-logbook/domain";

// As SQLite, Android, iOS and browsers each put it.
const FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space|quota/i;

/**
 * Turns a full disk into a message that says what to do. Any other error is returned as it is.
 * @param {Error} error
 * @returns {Error}
 */
export function explainFullStorage(error) {
  if (error instanceof RuleError || !FULL.test(`${error.name} ${error.message}`)) return error;
  return new RuleError(
    "storage_full",
    "This phone's storage is full, so nothing was saved. Free some space, then try again.",
  );
}
