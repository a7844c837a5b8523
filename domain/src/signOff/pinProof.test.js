import { createHmac, createPrivateKey, createPublicKey, diffieHellman } from "node:crypto";
import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { testCrypto } from "../../testing/index.js";
import {
  CONTENT_FIELDS,
  deriveSittingKey,
  formatPinProof,
  hashContent,
  hashHex,
  hashPin,
  parsePinProof,
  signedContent,
  signOffMac,
} from "../index.js";

const vectors = JSON.parse(
  readFileSync(new URL("../../testing/pinProofVectors.json", import.meta.url), "utf8"),
);
const { pinKey, pinHash, sittingPublic, format2 } = vectors;
const sittingKey = Buffer.from(vectors.key, "hex");

// The DER headers that wrap a raw X25519 key (RFC 8410).
const der = (header, hex) => ({ key: Buffer.from(header + hex, "hex"), format: "der" });
const agree = (secret, theirPublic) =>
  diffieHellman({
    privateKey: createPrivateKey({ ...der("302e020100300506032b656e04220420", secret), type: "pkcs8" }),
    publicKey: createPublicKey({ ...der("302a300506032b656e032100", theirPublic), type: "spki" }),
  });

test.each([
  ["phone", vectors.sittingSecret, pinKey.publicKey],
  ["server", vectors.serverSecret, sittingPublic],
])("the %s arrives at the worked example's sitting key", async (_side, secret, theirPublic) => {
  const key = await deriveSittingKey(testCrypto, agree(secret, theirPublic), sittingPublic, pinKey.publicKey);

  expect(Buffer.from(key).toString("hex")).toBe(vectors.key);
});

test("a PIN's hash is the worked example's, and belongs to one preceptor", async () => {
  expect(await hashPin(testCrypto, "preceptor-1", vectors.pin)).toBe(pinHash);
  expect(await hashPin(testCrypto, "preceptor-2", vectors.pin)).not.toBe(pinHash);
});

test("a signature's id is the hash of its file", async () => {
  expect(await hashHex(testCrypto, Buffer.from(vectors.signatureSvg))).toBe(
    vectors.cases[0].signOff.signatureId,
  );
});

describe.each(vectors.cases)(
  "the worked example for a signed $recordType",
  ({ recordType, record, signOff }) => {
    const { mac } = parsePinProof(signOff.pinProof);

    test("gives its content hash and proof", async () => {
      const parts = {
        keyId: pinKey.id,
        sittingPublic,
        mac: signOffMac(sittingKey, pinHash, signOff),
      };

      expect(await hashContent(testCrypto, recordType, record.studentId, record)).toBe(signOff.contentHash);
      expect(formatPinProof(parts)).toBe(signOff.pinProof);
      expect(parsePinProof(signOff.pinProof)).toEqual(parts);
    });

    test.each(["id", "studentId", ...CONTENT_FIELDS[recordType]])("covers the record's %s", async (field) => {
      const altered = { ...record, [field]: "altered" };

      expect(await hashContent(testCrypto, recordType, altered.studentId, altered)).not.toBe(
        signOff.contentHash,
      );
    });

    test.each(["id", "preceptorId", "decision", "comment", "signedAt", "signatureId", "contentHash"])(
      "covers the sign-off's %s",
      (field) => {
        expect(signOffMac(sittingKey, pinHash, { ...signOff, [field]: "altered" })).not.toBe(mac);
      },
    );
  },
);

test.each(format2.cases)("the worked example of $name gives its hash and proof", async (example) => {
  const { recordType, record, signOff } = example;
  const proof = parsePinProof(example.pinProof);
  const shared = agree(format2.serverSecret, proof.sittingPublic);
  const key = await deriveSittingKey(testCrypto, shared, proof.sittingPublic, format2.pinKey.publicKey);
  const hash = await hashPin(testCrypto, signOff.preceptorId, format2.pin);

  expect(signedContent(recordType, record.studentId, record)).toBe(example.signedContent);
  expect(await hashContent(testCrypto, recordType, record.studentId, record)).toBe(signOff.contentHash);
  expect(signOffMac(key, hash, signOff)).toBe(proof.mac);
});

test("the MAC is a standard HMAC, also over a long comment", () => {
  const signOff = { ...vectors.cases[0].signOff, comment: "Très bien 👍 ".repeat(150) };
  const { id, preceptorId, decision, comment, signedAt, signatureId, contentHash } = signOff;
  const message = JSON.stringify([
    pinHash,
    id,
    preceptorId,
    decision,
    comment,
    signedAt,
    signatureId,
    contentHash,
  ]);

  expect(signOffMac(sittingKey, pinHash, signOff)).toBe(
    createHmac("sha256", sittingKey).update(message).digest("hex"),
  );
});

const { pinProof } = vectors.cases[0].signOff;

test.each([
  ["empty", ""],
  ["of another version", pinProof.replace("v1", "v2")],
  ["cut short", pinProof.slice(0, -1)],
  ["followed by more", `${pinProof}\n`],
  ["in upper case", `v1.k1.${pinProof.slice(6).toUpperCase()}`],
])("a proof that is %s is malformed", (_fault, proof) => {
  expect(parsePinProof(proof)).toBeNull();
});
