import { randomBytes, sign } from "node:crypto";
import { isoCBOR } from "@simplewebauthn/server/helpers";
import { newKeyPair, nodeCrypto } from "../src/utils/crypto.js";

const FLAGS = { present: 0x01, verified: 0x04, hasKey: 0x40 };
const text = (bytes) => Buffer.from(bytes).toString("base64url");
const bytesOf = (base64url) => new Uint8Array(Buffer.from(base64url, "base64url"));

function coseKey({ x, y }, keyFields) {
  const es256 = { 1: 2, 3: -7, "-1": 1, "-2": bytesOf(x), "-3": bytesOf(y), ...keyFields };
  return isoCBOR.encode(new Map(Object.entries(es256).map(([label, value]) => [Number(label), value])));
}

/** A passkey in software, in place of a phone's. `keyFields` replace those of its public key. */
export function anAuthenticator(origin, keyFields) {
  const jwk = newKeyPair("ec", { namedCurve: "P-256" });
  const id = randomBytes(16);
  const credential = (response) => ({ id: text(id), rawId: text(id), type: "public-key", response });
  const header = (rpId, flags) => Buffer.concat([nodeCrypto.sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);

  return {
    create({ challenge, rp }, attestation) {
      const flags = FLAGS.present | FLAGS.verified | FLAGS.hasKey;
      const parts = [
        header(rp.id, flags),
        Buffer.alloc(16),
        Buffer.from([0, id.length]),
        id,
        coseKey(jwk, keyFields),
      ];
      const fields = {
        fmt: "none",
        attStmt: new Map(),
        authData: new Uint8Array(Buffer.concat(parts)),
        ...attestation,
      };
      return credential({
        clientDataJSON: text(JSON.stringify({ type: "webauthn.create", challenge, origin })),
        attestationObject: text(isoCBOR.encode(new Map(Object.entries(fields)))),
      });
    },

    get({ challenge, rpId }, { from = origin, verified = true } = {}) {
      const clientData = JSON.stringify({ type: "webauthn.get", challenge, origin: from });
      const authData = header(rpId, FLAGS.present | (verified ? FLAGS.verified : 0));
      const signed = Buffer.concat([authData, nodeCrypto.sha256(clientData)]);
      const signature = sign("sha256", signed, { key: jwk, format: "jwk" });
      return credential({
        clientDataJSON: text(clientData),
        authenticatorData: text(authData),
        signature: text(signature),
      });
    },
  };
}
