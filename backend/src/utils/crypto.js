import { hash, randomBytes, timingSafeEqual } from "node:crypto";
import { newId, signedContent } from "@practicum-logbook/domain";

/** The primitives that the shared formulas take. */
export const nodeCrypto = { sha256: (bytes) => hash("sha256", bytes, "buffer"), randomBytes };

/**
 * Makes a random id.
 * @returns {string}
 */
export const newServerId = () => newId(nodeCrypto);

/**
 * The lower-case hex SHA-256 of text or bytes.
 * @param {string | Uint8Array} data
 * @returns {string}
 */
export const sha256Hex = (data) => hash("sha256", data);

/**
 * The hash of all that a preceptor reads before signing a record.
 * @param {"entry" | "shift"} recordType
 * @param {object} copy
 * @returns {string}
 */
export const contentHashOf = (recordType, copy) => sha256Hex(signedContent(recordType, copy.studentId, copy));

/**
 * Compares two hashes in constant time.
 * @param {string} one hex
 * @param {string} other hex, as long as `one`
 * @returns {boolean}
 */
export const sameHash = (one, other) => timingSafeEqual(Buffer.from(one, "hex"), Buffer.from(other, "hex"));
