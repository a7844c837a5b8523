import { MINUTE, RuleError } from "@practicum-logbook/domain";
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from "@simplewebauthn/server";
import { writeTransaction } from "../../db/database.js";
import {
  deletePasskeys,
  insertChallenge,
  insertPasskey,
  listPasskeys,
  spendChallenge,
  updatePasskeyCounter,
} from "../../db/auth/passkeys.queries.js";
import { Refusal } from "../../utils/refusal.js";
import { queueMail } from "../messaging/outbox.service.js";
import { keepRevocation } from "../revocations/revocations.service.js";
import { assertTypedAnswer, assertTypedEnrolment } from "./passkeyContents.js";

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {{ id: string, name: string, email: string }} Account */

const CHALLENGE_LIFE = 5 * MINUTE;
const PASSKEYS_PER_USER = 20;

const rpIdOf = ({ publicUrl }) => new URL(publicUrl).hostname;
const describe = ({ id, transports }) => ({ id, transports });

// An Android app's origin is the hash of the certificate that signed it.
const androidOrigin = (fingerprint) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(":", ""), "hex").toString("base64url")}`;

async function passkeysOf(db, accounts) {
  const passkeys = [];
  for (const account of accounts) {
    for (const passkey of await listPasskeys(db, account.id)) passkeys.push({ ...passkey, account });
  }
  return passkeys;
}

async function remember({ db, clock }, userId, purpose, options) {
  const now = clock.now();
  const challenge = { challenge: options.challenge, userId, purpose, expiresAt: now + CHALLENGE_LIFE };
  await writeTransaction(db, (trx) => insertChallenge(trx, challenge, now));
  return options;
}

function expectations({ db, clock, settings }, userId, purpose) {
  return {
    expectedChallenge: (challenge) => spendChallenge(db, { challenge, userId, purpose }, clock.now()),
    expectedOrigin: [new URL(settings.publicUrl).origin, ...settings.androidCertificates.map(androidOrigin)],
    expectedRPID: rpIdOf(settings),
    requireUserVerification: true,
  };
}

// The library throws for every kind of bad response, so a throw means "not verified".
async function verifiedOrNull({ logger }, verify) {
  try {
    const outcome = await verify();
    return outcome?.verified ? outcome : null;
  } catch (error) {
    logger.info(`A passkey was turned down: ${JSON.stringify(error.message.slice(0, 200))}`);
    return null;
  }
}

const addedMail = ({ name, email }) => ({
  to: email,
  subject: "A passkey was added to your Practicum Logbook login",
  text:
    `Hello ${name},\n\n` +
    `A passkey was added to the login for ${email}. Whoever holds it can sign in without a code.\n\n` +
    "If that was you, you need do nothing. If not, ask your coordinator to switch your login off and on " +
    "again, which removes every passkey and signs every device out.\n",
});

/**
 * Starts enrolling a passkey for a signed-in user.
 * @param {Context} context
 * @param {Account} user
 * @returns {Promise<object>} WebAuthn options
 */
export async function passkeyEnrolOptions(context, user) {
  const passkeys = await listPasskeys(context.db, user.id);
  if (passkeys.length >= PASSKEYS_PER_USER) {
    throw new RuleError("too_many_passkeys", `A login can have at most ${PASSKEYS_PER_USER} passkeys.`);
  }
  const options = await generateRegistrationOptions({
    rpName: "Practicum Logbook",
    rpID: rpIdOf(context.settings),
    userID: Buffer.from(user.id),
    userName: user.email,
    userDisplayName: user.name,
    excludeCredentials: passkeys.map(describe),
    authenticatorSelection: { residentKey: "preferred", userVerification: "required" },
  });
  return remember(context, user.id, "enrol", options);
}

/**
 * Finishes enrolling a passkey, and tells the owner by mail in case someone else did it.
 * @param {Context} context
 * @param {Account} user
 * @param {object} response what the authenticator made
 */
export async function enrolPasskey(context, user, response) {
  const outcome = await verifiedOrNull(context, () => {
    assertTypedEnrolment(response);
    return verifyRegistrationResponse({ response, ...expectations(context, user.id, "enrol") });
  });
  const { credential } = outcome?.registrationInfo ?? {};
  await writeTransaction(context.db, async (trx) => {
    if (!credential || !(await insertPasskey(trx, user.id, credential, context.clock.now()))) {
      throw new RuleError("bad_passkey", "The passkey could not be added. Try again.");
    }
    await queueMail(context, trx, [addedMail(user)]);
  });
}

/**
 * Removes all of a user's passkeys.
 * @param {Context} context
 * @param {Account} user
 * @returns {Promise<void>}
 */
export function removePasskeys(context, user) {
  return writeTransaction(context.db, async (trx) => {
    if ((await listPasskeys(trx, user.id)).length === 0) return;
    await deletePasskeys(trx, user.id);
    await keepRevocation(context, trx, "passkeys", user, {});
  });
}

/**
 * The options for signing in to an address with a passkey of one of its logins.
 * @param {Context} context
 * @param {Account[]} accounts
 * @returns {Promise<object>}
 */
export async function passkeySignInOptions(context, accounts) {
  const options = await generateAuthenticationOptions({
    rpID: rpIdOf(context.settings),
    allowCredentials: (await passkeysOf(context.db, accounts)).map(describe),
    userVerification: "required",
  });
  return remember(context, accounts[0].id, "signIn", options);
}

/**
 * Checks that a passkey of one of an address's logins answered a challenge made for that address.
 * @param {Context} context
 * @param {Account[]} accounts
 * @param {object} response
 * @returns {Promise<Account>} the one that the passkey was added to
 * @throws {Refusal} if not
 */
export async function checkPasskey(context, accounts, response) {
  const credential = (await passkeysOf(context.db, accounts)).find(({ id }) => id === response.id);
  const verify = () => {
    assertTypedAnswer(response, credential);
    return verifyAuthenticationResponse({
      response,
      credential,
      ...expectations(context, accounts[0].id, "signIn"),
    });
  };
  const outcome = credential && (await verifiedOrNull(context, verify));
  if (!outcome) {
    throw new Refusal(
      "unauthenticated",
      "bad_passkey",
      "That passkey was not accepted. Sign in with a code.",
    );
  }
  await updatePasskeyCounter(context.db, credential.id, outcome.authenticationInfo.newCounter);
  return credential.account;
}
