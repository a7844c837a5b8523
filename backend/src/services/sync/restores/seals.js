import { timingSafeEqual } from "node:crypto";

// A seal lets a phone hand a server copy back after a restore, and the server believe it.

/** @typedef {import("../../../config/secrets.js").Secrets} Secrets */

/**
 * A stored copy with its seal, as JSON. Nothing is parsed.
 * @param {Secrets} secrets
 * @param {string} recordType as in a push item
 * @param {string} json
 * @returns {string}
 */
export const sealedJson = (secrets, recordType, json) =>
  `${json.slice(0, -1)},"seal":"${secrets.copySeal(recordType, json)}"}`;

/**
 * A copy with its seal.
 * @param {Secrets} secrets
 * @param {string} recordType as in a push item
 * @param {object} copy
 * @returns {object}
 */
export const sealedCopy = (secrets, recordType, copy) => ({
  ...copy,
  seal: secrets.copySeal(recordType, JSON.stringify(copy)),
});

/**
 * Checks a copy's seal, and takes it off.
 * @param {Secrets} secrets
 * @param {string} recordType as in a push item
 * @param {{ seal: string }} sealed
 * @returns {object | null} `null` unless this server gave out exactly that copy
 */
export function openSealed(secrets, recordType, { seal, ...copy }) {
  const [given, right] = [seal, secrets.copySeal(recordType, JSON.stringify(copy))].map((text) =>
    Buffer.from(text),
  );
  return given.length === right.length && timingSafeEqual(given, right) ? copy : null;
}
