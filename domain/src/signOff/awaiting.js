import { AWAITING_STATES } from "../vocabulary.js";

/**
 * @typedef {object} Awaiting on a phone, the request to sign by e-mail that a record waits in
 * @property {string} name
 * @property {string} email
 * @property {string} state one of `AWAITING_STATES`, or `unsent`
 * @property {boolean | number} [signed] this phone knows that it holds a decision and a signature
 */

/**
 * The status to show. A record that was signed with no PIN stays submitted until its signer confirms.
 * @param {{ status: string, awaiting?: Awaiting | null }} record
 * @returns {string}
 */
export const shownStatus = ({ status, awaiting }) => (awaiting?.signed ? "signed_pending" : status);

/**
 * Whom a record waits for, and why.
 * @param {Awaiting} awaiting
 * @returns {{ title: string, reason: string, isStuck: boolean }} `isStuck` if only the student can move it on
 */
export function describeAwaiting({ name, state }) {
  const reason = { ...AWAITING_STATES, unsent: "This is sent when the phone next syncs" }[state];
  const isStuck = state === "undeliverable";
  return {
    title: isStuck ? `Could not reach ${name}` : `Waiting for ${name}`,
    reason: `${reason ?? "This has been sent"}.`,
    isStuck,
  };
}
