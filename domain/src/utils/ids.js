import { sha256 } from "@noble/hashes/sha2.js";
import { utf8ToBytes } from "@noble/hashes/utils.js";

const ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_-";
const ID_LENGTH = 21;

/**
 * Makes a random id of 21 URL-safe characters.
 * @param {{ randomBytes: (count: number) => Uint8Array }} crypto
 * @returns {string}
 */
export function newId(crypto) {
  return Array.from(crypto.randomBytes(ID_LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]).join("");
}

/**
 * Makes an id that every phone makes alike from the same parts.
 * @param {...(string | number)} parts at least one of them a random id
 * @returns {string}
 */
export function idFrom(...parts) {
  return newId({ randomBytes: (count) => sha256(utf8ToBytes(JSON.stringify(parts))).slice(0, count) });
}
