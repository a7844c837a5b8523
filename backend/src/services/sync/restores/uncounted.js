import { listEndedByMail, listFailedSignOffs } from "../../../db/signOff/uncounted.queries.js";
import { sealedCopy } from "./seals.js";

/** @typedef {import("../../../config/secrets.js").Secrets} Secrets */

// A student is not told whether a late sign-off's PIN was right. So its `failure` is encrypted, at one length.
const FAILURE_LENGTH = 20;

const withFailureHidden = (secrets, signOff) => ({
  ...signOff,
  failure: secrets.seal(signOff.failure.padEnd(FAILURE_LENGTH)),
});

/**
 * A failed sign-off that was handed back, with its `failure` as a code again.
 * @param {Secrets} secrets
 * @param {{ failure: string }} signOff
 * @returns {object}
 */
export const withFailureShown = (secrets, signOff) => ({
  ...signOff,
  failure: secrets.unseal(signOff.failure).trimEnd(),
});

/**
 * Sealed copies of a student's sign-offs that will never count, which no record's copy holds.
 * @param {Secrets} secrets
 * @param {import("../../../db/database.js").Database} db
 * @param {string} studentId
 * @returns {Promise<{ recordType: string, record: object }[]>} as each would be handed back
 */
export async function listUncounted(secrets, db, studentId) {
  const sealedAs = (recordType) => (copy) => ({ recordType, record: sealedCopy(secrets, recordType, copy) });
  const failed = await listFailedSignOffs(db, studentId);
  return [
    ...failed.map((signOff) => withFailureHidden(secrets, signOff)).map(sealedAs("signOff")),
    ...(await listEndedByMail(db, studentId)).map(sealedAs("mailSignOff")),
  ];
}
