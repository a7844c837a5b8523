import { RuleError } from "@practicum-logbook/domain";
import { loadPasskeyLibrary } from "./passkeyLibrary";

// The library passes on each platform's own words for these.
const CANCELLED = /cancel|NotAllowed/i;
const ALREADY_THERE = /InvalidState|excluded/i;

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
    const message = ALREADY_THERE.test(words)
      ? "This phone already has a passkey for your login."
      : "The passkey didn't work on this phone. You can always sign in with a code.";
    throw Object.assign(new RuleError("passkey_failed", message), { cause });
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
export const assertPasskey = (options) => ask("get", options);
