import {
  decodeAttestationObject,
  decodeClientDataJSON,
  decodeCredentialPublicKey,
  isoBase64URL,
  parseAuthenticatorData,
} from "@simplewebauthn/server/helpers";
import { z } from "zod";

// A passkey's strings hold JSON and CBOR, whose fields the library uses unchecked. Given a number in place
// of a key's bytes, it sets aside that many bytes.

const COSE = { kty: 1, alg: 3, crv: -1, rsa: 3 };
const MOST_BYTES = 2048;

const bytes = z.instanceof(Uint8Array).refine(({ length }) => length <= MOST_BYTES);
const cborMap = (fields) =>
  z
    .instanceof(Map)
    .transform((map) => Object.fromEntries(map))
    .pipe(fields);

const clientDataSchema = z.object({
  type: z.string(),
  origin: z.string(),
  challenge: z.base64url(),
  tokenBinding: z.object({ status: z.string() }).nullish(),
});

const keySchema = cborMap(
  z.union([
    z.object({ [COSE.kty]: z.literal(COSE.rsa), [COSE.alg]: z.int() }).catchall(bytes),
    z.object({ [COSE.kty]: z.int().lt(COSE.rsa), [COSE.alg]: z.int(), [COSE.crv]: z.int() }).catchall(bytes),
  ]),
);

// We ask for no attestation. To check a certificate chain, the library would fetch addresses written in it.
const attestationSchema = cborMap(
  z.object({
    fmt: z.enum(["none", "packed"]),
    attStmt: cborMap(z.strictObject({ alg: z.int(), sig: bytes }).partial()),
    authData: bytes,
  }),
);

/**
 * Checks the types inside a new passkey.
 * @param {{ response: { clientDataJSON: string, attestationObject: string } }} passkey
 * @throws {Error} if one is wrong
 */
export function assertTypedEnrolment({ response }) {
  clientDataSchema.parse(decodeClientDataJSON(response.clientDataJSON));
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
  const { credentialPublicKey } = parseAuthenticatorData(attestationSchema.parse(attestation).authData);
  keySchema.parse(decodeCredentialPublicKey(credentialPublicKey));
}

/**
 * Checks the types inside a passkey's answer, and in the stored key, which may be older than these checks.
 * @param {{ response: { clientDataJSON: string } }} answer
 * @param {{ publicKey: Uint8Array }} credential
 * @throws {Error} if one is wrong
 */
export function assertTypedAnswer({ response }, { publicKey }) {
  clientDataSchema.parse(decodeClientDataJSON(response.clientDataJSON));
  keySchema.parse(decodeCredentialPublicKey(publicKey));
}
