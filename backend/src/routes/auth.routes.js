import {
  codeSchema,
  emailSchema,
  EVERYONE,
  serverIdSchema,
  STAFF,
  textSchema,
} from "@practicum-logbook/domain";
import { Router } from "express";
import { z } from "zod";
import { addressLimit } from "../middleware/addressLimit.js";
import { allow, tokenOf } from "../middleware/auth.js";
import { reply } from "../middleware/envelope.js";
import { enrolPasskey, passkeyEnrolOptions, removePasskeys } from "../services/auth/passkey.service.js";
import { refreshSession, signOut } from "../services/auth/session.service.js";
import {
  listPrograms,
  offerPasskey,
  sendCode,
  signIn,
  switchProgram,
} from "../services/auth/signIn.service.js";
import { bodyOf } from "./input.js";

// Only what is named here goes on to the WebAuthn library, which trusts the types that it is given.
const encoded = z.string().max(8192);
const passkeyWith = (fields) =>
  z.object({
    id: encoded,
    rawId: encoded,
    type: z.literal("public-key"),
    response: z.object({ clientDataJSON: encoded, ...fields }),
  });
const enrolmentSchema = z.object({
  passkey: passkeyWith({
    attestationObject: encoded,
    transports: z.array(z.string().max(20)).max(10).nullish(),
  }),
});
const answerSchema = passkeyWith({ authenticatorData: encoded, signature: encoded });
const addressSchema = z.object({ email: emailSchema });
const proofSchema = addressSchema
  .extend({
    deviceId: textSchema("The device id", 128).min(1),
    code: codeSchema.nullish(),
    passkey: answerSchema.nullish(),
  })
  .refine(({ code, passkey }) => !code !== !passkey, "Send either a code or a passkey.");
const switchSchema = z.object({ programId: serverIdSchema });
const refreshSchema = z.object({ refreshToken: z.string() });

/**
 * Signing in and out, by code and by passkey.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function authRoutes(context) {
  const limited = addressLimit(context);
  const signedIn = allow(context, EVERYONE);
  return Router()
    .post(
      "/auth/code",
      limited,
      reply((request) => sendCode(context, bodyOf(addressSchema, request).email)),
    )
    .post(
      "/auth/passkey/options",
      limited,
      reply((request) => offerPasskey(context, bodyOf(addressSchema, request).email)),
    )
    .post(
      "/auth/verify",
      limited,
      reply((request) => signIn(context, bodyOf(proofSchema, request))),
    )
    .get(
      "/auth/programs",
      allow(context, STAFF),
      reply(async ({ user }) => ({ programs: await listPrograms(context.db, user) })),
    )
    .post(
      "/auth/switch",
      allow(context, STAFF),
      reply((request) => switchProgram(context, request.user, bodyOf(switchSchema, request).programId)),
    )
    .post(
      "/auth/refresh",
      reply((request) => refreshSession(context, bodyOf(refreshSchema, request).refreshToken)),
    )
    .post(
      "/auth/sign-out",
      reply((request) => signOut(context, tokenOf(request))),
    )
    .post(
      "/auth/passkey/register/options",
      signedIn,
      reply(({ user }) => passkeyEnrolOptions(context, user)),
    )
    .post(
      "/auth/passkey/register",
      signedIn,
      reply((request) => enrolPasskey(context, request.user, bodyOf(enrolmentSchema, request).passkey)),
    )
    .delete(
      "/auth/passkeys",
      signedIn,
      reply(({ user }) => removePasskeys(context, user)),
    );
}
