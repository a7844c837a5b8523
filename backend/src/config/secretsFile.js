import { randomBytes } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { RuleError } from "@practicum-logbook/domain";
import { newKeyPair, publicHexOf } from "../utils/crypto.js";

const PIN_KEY_ID_LENGTH = 12;

// A key is named after itself, so a proof made for another server's key is never taken for a wrong PIN.
function newPinKey() {
  const jwk = newKeyPair("x25519");
  const publicKey = publicHexOf(jwk);
  return { id: publicKey.slice(0, PIN_KEY_ID_LENGTH), publicKey, jwk };
}

// The file appears whole or not at all, since another process may be reading it.
function writeWhole(file, contents, publish) {
  const draft = `${file}.${randomBytes(6).toString("hex")}`;
  fs.writeFileSync(draft, JSON.stringify(contents, null, 2), { mode: 0o600, flush: true });
  try {
    publish(draft, file);
  } finally {
    fs.rmSync(draft, { force: true });
  }
}

/**
 * Reads the secrets file.
 * @param {string} file
 * @returns {{ secret: string, currentPinKeyId: string, pinKeys: { id: string, publicKey: string, jwk: object }[] }}
 */
export function readSecretsFile(file) {
  const text = fs.readFileSync(file, "utf8");
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message would quote the secrets.
    throw new RuleError("bad_secrets", `${file} is damaged. Put back a copy of it.`);
  }
}

/**
 * Makes the secrets file unless it exists. Of several processes that start together, the first wins.
 * @param {string} file
 */
export function ensureSecretsFile(file) {
  if (fs.existsSync(file)) return;
  fs.mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const pinKey = newPinKey();
  const contents = { secret: randomBytes(32).toString("hex"), currentPinKeyId: pinKey.id, pinKeys: [pinKey] };
  try {
    writeWhole(file, contents, fs.linkSync);
  } catch (error) {
    if (error.code !== "EEXIST") throw error;
  }
}

/**
 * Adds a PIN key without handing it to phones yet, so that a release can be built with it first.
 * @param {string} file
 * @returns {string} the key's id
 */
export function addPinKey(file) {
  const contents = readSecretsFile(file);
  const pinKey = newPinKey();
  writeWhole(file, { ...contents, pinKeys: [...contents.pinKeys, pinKey] }, fs.renameSync);
  return pinKey.id;
}

/**
 * Chooses the PIN key that phones are given. The others still check proofs.
 * @param {string} file
 * @param {string} keyId
 * @throws {RuleError} if the file has no such key
 */
export function setCurrentPinKey(file, keyId) {
  const contents = readSecretsFile(file);
  if (!contents.pinKeys.some(({ id }) => id === keyId)) {
    throw new RuleError("not_found", `There is no PIN key with the id ${keyId}.`);
  }
  writeWhole(file, { ...contents, currentPinKeyId: keyId }, fs.renameSync);
}
