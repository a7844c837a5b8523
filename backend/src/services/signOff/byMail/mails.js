import { countOf, formatDate } from "@practicum-logbook/domain";
import { todayIn } from "../../../utils/time.js";

// These go to hospitals' shared mailboxes, so none holds anything that a student wrote about a patient.

/** @typedef {{ to: string, subject: string, text: string }} Mail */

const mail = (to, subject, ...paragraphs) => ({ to, subject, text: paragraphs.join("\n\n") });

/**
 * The mail with a link to confirm, or a reminder of it.
 * @param {import("../../../context.js").Context} context
 * @param {object} about
 * @returns {Mail}
 */
export function linkMail({ settings }, about) {
  const { program, email, studentName, siteNames, count, token, expiresAt, isReminder } = about;
  const items = countOf(count, "item");
  const from = siteNames.length > 0 ? ` from ${siteNames.join(" and ")}` : "";
  const lastDay = formatDate(todayIn(program.timeZone, expiresAt));
  return mail(
    email,
    `${isReminder ? "Reminder: confirm" : "Confirm"} ${items} for ${studentName}`,
    `${studentName}, a student of ${program.name}, asks you to confirm ${items}${from}. Nothing counts until you do.`,
    `Read and confirm here, with no login:\n${settings.publicUrl}/site/confirm#${token}`,
    `The link ends on ${lastDay}. It signs in your name, so don't pass it on. If you did not work with this student, open it and choose "This was not me".`,
  );
}

/**
 * The mail that tells a coordinator of addresses to approve.
 * @param {import("../../../context.js").Context} context
 * @param {string} to
 * @param {number} count
 * @returns {Mail}
 */
export function newGuestsMail({ settings }, to, count) {
  return mail(
    to,
    `${countOf(count, "guest signer waits", "guest signers wait")} for your approval`,
    "Students have named signers who are not on your staff list. What they signed can't count until you approve their addresses.",
    `Check them here:\n${settings.publicUrl}/site/guests`,
  );
}

/**
 * The mail that tells a coordinator that someone denied a request.
 * @param {import("../../../context.js").Context} context
 * @param {string} to
 * @param {{ studentId: string, studentName: string, email: string, answeredBy: string }} about
 * @returns {Mail}
 */
export function denialMail({ settings }, to, { studentId, studentName, email, answeredBy }) {
  return mail(
    to,
    `A sign-off for ${studentName} was denied`,
    `${studentName} named ${email} as a signer. ${answeredBy} opened that link and answered "This was not me". Nothing was verified.`,
    `See what was entered in their name:\n${settings.publicUrl}/site/class/${studentId}?tab=rejections`,
  );
}
