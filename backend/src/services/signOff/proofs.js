import { createPublicKey, diffieHellman } from "node:crypto";
import { deriveSittingKey, RuleError, signOffMac } from "@practicum-logbook/domain";
import { nodeCrypto, sameHash } from "../../utils/crypto.js";

/**
 * The X25519 agreement between one side's private key and the other's public key.
 * @param {import("node:crypto").KeyObject} privateKey
 * @param {string} otherPublic hex
 * @returns {Buffer}
 */
export function agree(privateKey, otherPublic) {
  const x = Buffer.from(otherPublic, "hex").toString("base64url");
  try {
    const publicKey = createPublicKey({ format: "jwk", key: { kty: "OKP", crv: "X25519", x } });
    return diffieHellman({ privateKey, publicKey });
  } catch {
    // OpenSSL turns down the few points that would give a secret known to all.
    throw new RuleError("invalid", "The PIN proof is malformed.");
  }
}

/**
 * Makes a reader of PIN proofs, which rebuilds each sitting's key once.
 * @param {ReturnType<import("../../config/secrets.js").Secrets["pinKeys"]>} pinKeys
 * @returns {(proof: { keyId: string, sittingPublic: string, mac: string }) =>
 *   Promise<(pinHash: string, signOff: object) => Promise<boolean>>} it gives a proof's test, or throws a
 *   `RuleError` for a proof that no PIN could pass
 */
export function proofReader(pinKeys) {
  const sittingKeys = new Map();
  return async ({ keyId, sittingPublic, mac }) => {
    const sitting = `${keyId}.${sittingPublic}`;
    if (!sittingKeys.has(sitting)) {
      const pinKey = pinKeys.find(({ id }) => id === keyId);
      if (!pinKey) {
        throw new RuleError("unknown_pin_key", "This was signed for another server. Have it signed again.");
      }
      const secret = agree(pinKey.privateKey, sittingPublic);
      sittingKeys.set(sitting, await deriveSittingKey(nodeCrypto, secret, sittingPublic, pinKey.publicKey));
    }
    const key = sittingKeys.get(sitting);
    return async (pinHash, signOff) => sameHash(mac, signOffMac(key, pinHash, signOff));
  };
}
