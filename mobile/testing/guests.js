import { SIGNATURE_STROKES } from "@practicum-logbook/domain/testing";
import { openSitting, signSitting } from "../src/services/signOff/signOff.service.js";

/**
 * Has someone sign some records in one sitting, with no PIN.
 * @param {import("../src/services/phone.js").Phone} phone
 * @param {string[]} ids
 * @param {{ name: string, email: string }} signer
 * @param {{ decision?: string, comment?: string, answers?: object }} [verdict]
 */
export async function signAsGuest(phone, ids, signer, verdict) {
  const { records } = await openSitting(phone, ids);
  await signSitting(phone, {
    preceptor: { id: signer.email, ...signer },
    byMail: true,
    strokes: SIGNATURE_STROKES,
    verdicts: records.map((record) => ({ record, decision: "approve", comment: "", ...verdict })),
  });
}
