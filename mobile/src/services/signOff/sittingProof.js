import { x25519 } from "@noble/curves/ed25519.js";
import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import { deriveSittingKey, formatPinProof, hashPin, signOffMac } from "@practicum-logbook/domain";

/**
 * The key to prove sign-offs to. A release trusts only the keys built into it, or a student could
 * swap in their own through a proxy and learn the PIN. After a rotation it goes on using its old key.
 * @param {{ id: string, publicKey: string }[] | null} builtIn
 * @param {{ id: string, publicKey: string }} offered by the server
 * @returns {{ id: string, publicKey: string }}
 */
export function trustedPinKey(builtIn, offered) {
  if (!builtIn) return offered;
  return builtIn.find(({ id }) => id === offered.id) ?? builtIn.at(-1);
}

/**
 * Proves the sign-offs of one sitting with a key that is used once and thrown away,
 * so that nothing left on the phone can test a guess at the PIN.
 * @param {{ sha256: Function, randomBytes: Function }} crypto
 * @param {{ id: string, publicKey: string }} pinKey
 * @param {string} pin
 * @param {object[]} signOffs all by one preceptor
 * @returns {Promise<object[]>} the sign-offs, each with its `pinProof`
 */
export async function proveSitting(crypto, pinKey, pin, signOffs) {
  const secret = crypto.randomBytes(32);
  const sittingPublic = bytesToHex(x25519.getPublicKey(secret));
  const shared = x25519.getSharedSecret(secret, hexToBytes(pinKey.publicKey));
  const key = await deriveSittingKey(crypto, shared, sittingPublic, pinKey.publicKey);
  const pinHash = await hashPin(crypto, signOffs[0].preceptorId, pin);
  const macs = signOffs.map((signOff) => signOffMac(key, pinHash, signOff));
  for (const bytes of [secret, shared, key]) bytes.fill(0);
  return signOffs.map((signOff, at) => ({
    ...signOff,
    pinProof: formatPinProof({ keyId: pinKey.id, sittingPublic, mac: macs[at] }),
  }));
}
