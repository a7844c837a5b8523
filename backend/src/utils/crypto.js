import { generateKeyPairSync, hash, randomBytes, timingSafeEqual } from "node:crypto";
import { newId, signedContent } from "@practicum-logbook/domain";

/** The primitives that the shared formulas take. */
export const nodeCrypto = { sha256: (bytes) => hash("sha256", bytes, "buffer"), randomBytes };

/**
 * Makes a random id.
 * @returns {string}
 */
export const newServerId = () => newId(nodeCrypto);

/**
 * Makes ids from what their things are called, so that one which is added again, after a removal or a restore,
 * gets the id that phones know it by.
 * @param {Iterable<string>} takenIds such as that of someone whose address has since been corrected
 * @returns {(name: string) => string}
 */
export function stableIds(takenIds) {
  const taken = new Set(takenIds);
  return (name) => {
    for (let digest = nodeCrypto.sha256(name); ; digest = nodeCrypto.sha256(digest)) {
      const id = newId({ randomBytes: (count) => digest.subarray(0, count) });
      if (taken.has(id)) continue;
      taken.add(id);
      return id;
    }
  };
}

/**
 * Makes a key pair. It is exported as it is made, because Node 20 deadlocks if it collects garbage while
 * exporting one afterwards.
 * @param {string} type as Node names it, such as "x25519"
 * @param {object} [options] Node's, for that type
 * @returns {import("node:crypto").JsonWebKey} the private key, which includes the public one
 */
export const newKeyPair = (type, options) =>
  generateKeyPairSync(type, { ...options, privateKeyEncoding: { format: "jwk" } }).privateKey;

/**
 * The public half of an X25519 key pair, in hex.
 * @param {import("node:crypto").JsonWebKey} jwk
 * @returns {string}
 */
export const publicHexOf = ({ x }) => Buffer.from(x, "base64url").toString("hex");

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
