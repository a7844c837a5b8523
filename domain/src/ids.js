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
