import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createPrivateKey,
  createSecretKey,
  hkdfSync,
  randomBytes,
} from "node:crypto";
import fs from "node:fs";
import { ensureSecretsFile, readSecretsFile } from "./secretsFile.js";

const CIPHER = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
// 132 bits. A seal does not compress, and each copy in a download has one.
const COPY_SEAL_LENGTH = 22;

/** @typedef {ReturnType<typeof openSecrets>} Secrets */

// A rotation replaces the file, and running processes follow it without a restart.
function followPinKeys(file) {
  let version, ring;
  return () => {
    const { ino, mtimeMs } = fs.statSync(file);
    if (version !== `${ino}:${mtimeMs}`) {
      const { currentPinKeyId, pinKeys } = readSecretsFile(file);
      ring = pinKeys.map(({ id, publicKey, jwk }) => ({
        id,
        publicKey,
        privateKey: createPrivateKey({ key: jwk, format: "jwk" }),
        current: id === currentPinKeyId,
      }));
      version = `${ino}:${mtimeMs}`;
    }
    return ring;
  };
}

/**
 * Opens the server's secrets, making them on the first start. Each use has its own derived key.
 * @param {string} file
 */
export function openSecrets(file) {
  ensureSecretsFile(file);
  const secret = Buffer.from(readSecretsFile(file).secret, "hex");
  const keyFor = (use) => createSecretKey(Buffer.from(hkdfSync("sha256", secret, "", use, 32)));
  const [hashKey, sealKey, copyKey] = ["hash", "seal", "copy"].map(keyFor);

  return {
    sessionKey: keyFor("session"),

    /** @type {() => { id: string, publicKey: string, privateKey: object, current: boolean }[]} */
    pinKeys: followPinKeys(file),

    /** A hash that only this server can make. The first part says what it is for. */
    keyedHash: (...parts) => createHmac("sha256", hashKey).update(JSON.stringify(parts)).digest("hex"),

    /** Vouches for a server copy, given as JSON. */
    copySeal: (recordType, json) =>
      createHmac("sha256", copyKey)
        .update(recordType + json)
        .digest("base64url")
        .slice(0, COPY_SEAL_LENGTH),

    /** Encrypts text for the database. */
    seal(text) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, sealKey, nonce);
      const sealed = [nonce, cipher.update(text, "utf8"), cipher.final(), cipher.getAuthTag()];
      return Buffer.concat(sealed).toString("base64");
    },

    /** Decrypts what `seal` made, and throws if it was altered. */
    unseal(sealed) {
      const bytes = Buffer.from(sealed, "base64");
      const decipher = createDecipheriv(CIPHER, sealKey, bytes.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      const text = [decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
      return Buffer.concat(text).toString("utf8");
    },
  };
}
