import { RuleError } from "@practicum-logbook/domain";
import { loadPasskeyLibrary } from "./passkeyLibrary";

// The library passes on each platform's own words for these.
const CANCELLED = /cancel|NotAllowed/i;
const ALREADY_THERE = /InvalidState/;
const NONE_HERE = /NoCredentials/;

const NO_PASSKEY = "There is no passkey for this login here. Sign in with a code, then add one in Profile.";

function explain(words) {
  if (ALREADY_THERE.test(words)) return "This phone already has a passkey for your login.";
  return NONE_HERE.test(words) ? NO_PASSKEY : "The passkey didn't work. You can always sign in with a code.";
}

/** Tells whether this build, on this device, can use passkeys. */
export function passkeysAvailable() {
  return Boolean(loadPasskeyLibrary()?.isSupported());
}

// We need no extension, and the library's web build raises an alert for any that the browser lacks.
async function ask(method, { extensions, ...options }) {
  try {
    return await loadPasskeyLibrary()[method](options);
  } catch (cause) {
    const words = `${cause.name} ${cause.code} ${cause.message}`;
    if (CANCELLED.test(words)) return null;
    throw Object.assign(new RuleError("passkey_failed", explain(words)), { cause });
  }
}

/**
 * Has the system make a passkey.
 * @param {object} options the server's WebAuthn creation options
 * @returns {Promise<object | null>} the new credential, or null if the student backed out
 */
export const createPasskey = (options) => ask("create", options);

/**
 * Has the system answer the server's challenge with a passkey.
 * @param {object} options the server's WebAuthn request options
 * @returns {Promise<object | null>} the assertion, or null if the student backed out
 */
export async function assertPasskey(options) {
  // With none to allow, the system would offer a code to scan, which leads nowhere.
  if (options.allowCredentials?.length === 0) throw new RuleError("no_passkey", NO_PASSKEY);
  return ask("get", options);
}
