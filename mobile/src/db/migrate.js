import { RuleError } from "@practicum-logbook/domain";
import logbook from "./migrations/001-logbook.js";
import plainMarks from "./migrations/002-plain-marks.js";
import messageSenders from "./migrations/003-message-senders.js";
import verdictsAndNotices from "./migrations/004-verdicts-and-notices.js";
import laterFields from "./migrations/005-later-fields.js";
import sealedCopies from "./migrations/006-sealed-copies.js";
import signingByMail from "./migrations/007-signing-by-mail.js";
import work from "./migrations/008-work.js";
import redactions from "./migrations/009-redactions.js";
import failureCodesAndRejections from "./migrations/010-failure-codes-and-rejections.js";
import sealedRemarks from "./migrations/011-sealed-remarks.js";

// A released migration never changes. A new format is a new file at the end of this list.
const MIGRATIONS = [
  logbook,
  plainMarks,
  messageSenders,
  verdictsAndNotices,
  laterFields,
  sealedCopies,
  signingByMail,
  work,
  redactions,
  failureCodesAndRejections,
  sealedRemarks,
];

/**
 * Runs the migrations that a database has not had, each in a transaction of its own.
 * @param {object} driver
 * @param {(work: () => Promise<void>) => Promise<void>} inTransaction
 * @throws {RuleError} if a later release of the app wrote the database
 */
export async function migrate(driver, inTransaction) {
  const [{ user_version: version }] = await driver.all("PRAGMA user_version", []);
  if (version > MIGRATIONS.length) {
    throw new RuleError(
      "app_too_old",
      "A newer version of the app saved this logbook. Update the app to open it.",
    );
  }
  for (let next = version; next < MIGRATIONS.length; next += 1) {
    await inTransaction(() => driver.exec(`${MIGRATIONS[next]}; PRAGMA user_version = ${next + 1}`));
  }
}
