import { LIMITS } from "@practicum-logbook/domain";
import { signaturesAmong } from "../../db/logbook/printable.js";
import { fetchSignatures } from "../logbook/file.service.js";
import { ApiError } from "../network/http.js";

/**
 * The signatures that a record is printed with.
 * @param {{ signOffs: object[] }} record
 * @returns {string[]}
 */
export const signatureIdsOf = ({ signOffs }) =>
  signOffs.flatMap(({ signatureId, disownedAt }) => (signatureId && !disownedAt ? signatureId : []));

/**
 * Gets the signatures of the records being printed onto the phone. Those drawn on another phone are fetched for
 * as long as the server answers; once it doesn't, the rest are not waited for.
 * @param {import("../phone.js").Phone} phone
 * @returns {{ lengths: Map<string, number>, collect: (records: object[]) => Promise<void> }}
 *   the length of each one's path, or 0 if it could not be had
 */
export function openSignatureBook(phone) {
  const lengths = new Map();
  const note = ({ id, path }) => lengths.set(id, path?.length ?? 0);
  let reachable = true;

  async function fetchSome(ids) {
    try {
      (await fetchSignatures(phone, ids)).forEach(note);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.kind !== "refused") reachable = false;
    }
  }

  async function collect(records) {
    const ids = [...new Set(records.flatMap(signatureIdsOf))].filter((id) => !lengths.has(id));
    for (const id of ids) lengths.set(id, 0);
    (await phone.db.read((tx) => signaturesAmong(tx, ids))).forEach(note);

    const missing = ids.filter((id) => !lengths.get(id));
    while (reachable && missing.length > 0) await fetchSome(missing.splice(0, LIMITS.signatureFetches));
  }

  return { lengths, collect };
}
