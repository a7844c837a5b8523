import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { laterFieldsOf } from "../records/content.js";
import { KINDS } from "../kinds/index.js";

// The formulas of docs/sign-off.md. Phone and server each pass in their own SHA-256, which also hashes
// photos and so must be native, and do their own X25519.

/** @typedef {{ sha256: (bytes: Uint8Array) => Uint8Array | Promise<Uint8Array> }} Hasher */

const KEY_LABEL = "practicum-logbook/pin-proof/v1";
const PROOF = /^v1\.([\w-]{1,64})\.([0-9a-f]{64})\.([0-9a-f]{64})$/;

const jsonBytes = (value) => utf8ToBytes(JSON.stringify(value));

// What came after format 1 is one more element, and only if there is any, so older hashes stay as they were.
// `<` compares UTF-16 code units, which no locale changes.
const ifAny = (pairs) => (pairs.length > 0 ? [pairs.sort(([one], [other]) => (one < other ? -1 : 1))] : []);

/**
 * The lower-case hex SHA-256 of some bytes, which is also a file's id.
 * @param {Hasher} crypto
 * @param {Uint8Array} bytes
 * @returns {Promise<string>}
 */
export async function hashHex(crypto, bytes) {
  return bytesToHex(await crypto.sha256(bytes));
}

/**
 * Binds a PIN to its owner.
 * @param {Hasher} crypto
 * @param {string} preceptorId
 * @param {string} pin
 * @returns {Promise<string>}
 */
export function hashPin(crypto, preceptorId, pin) {
  return hashHex(crypto, jsonBytes(["pin", preceptorId, pin]));
}

/**
 * The text whose SHA-256 is a record's content hash.
 * @param {import("../records/content.js").RecordType} recordType
 * @param {string} studentId
 * @param {object} record
 * @returns {string}
 */
export function signedContent(recordType, studentId, record) {
  const content = KINDS[recordType].hashedFirst.map((field) => record[field]);
  const later = ifAny(laterFieldsOf(recordType, record));
  return JSON.stringify([recordType, record.id, studentId, ...content, ...later]);
}

/**
 * The hash of all that a preceptor reads before signing.
 * @param {Hasher} crypto
 * @param {import("../records/content.js").RecordType} recordType
 * @param {string} studentId
 * @param {object} record
 * @returns {Promise<string>}
 */
export function hashContent(crypto, recordType, studentId, record) {
  return hashHex(crypto, utf8ToBytes(signedContent(recordType, studentId, record)));
}

/**
 * The key of one sitting.
 * @param {Hasher} crypto
 * @param {Uint8Array} sharedSecret the X25519 agreement between the sitting's key and the server's
 * @param {string} sittingPublic hex
 * @param {string} serverPublic hex
 * @returns {Promise<Uint8Array>}
 */
export async function deriveSittingKey(crypto, sharedSecret, sittingPublic, serverPublic) {
  return crypto.sha256(
    concatBytes(utf8ToBytes(KEY_LABEL), sharedSecret, hexToBytes(sittingPublic), hexToBytes(serverPublic)),
  );
}

/**
 * The MAC that ties a PIN to one decision on one record.
 * @param {Uint8Array} sittingKey
 * @param {string} pinHash
 * @param {object} signOff
 * @returns {string} hex
 */
export function signOffMac(sittingKey, pinHash, signOff) {
  const { id, preceptorId, decision, comment, signedAt, signatureId, contentHash } = signOff;
  const message = jsonBytes([
    pinHash,
    id,
    preceptorId,
    decision,
    comment,
    signedAt,
    signatureId,
    contentHash,
    ...ifAny(Object.entries(signOff.answers ?? {})),
  ]);
  return bytesToHex(hmac(sha256, sittingKey, message));
}

/**
 * Writes a proof as it travels.
 * @param {{ keyId: string, sittingPublic: string, mac: string }} parts
 * @returns {string}
 */
export function formatPinProof({ keyId, sittingPublic, mac }) {
  return `v1.${keyId}.${sittingPublic}.${mac}`;
}

/**
 * Reads a proof.
 * @param {string} proof
 * @returns {{ keyId: string, sittingPublic: string, mac: string } | null} `null` if it is malformed
 */
export function parsePinProof(proof) {
  const match = PROOF.exec(proof);
  return match && { keyId: match[1], sittingPublic: match[2], mac: match[3] };
}
