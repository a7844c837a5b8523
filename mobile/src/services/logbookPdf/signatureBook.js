import { LIMITS } from "@practicum-logbook/domain";
import { signaturesAmong } from "../../db/printable.js";
import { fetchSignatures } from "../file.service.js";
import { ApiError } from "../http.js";

/**
 * Collects the signatures of the records being printed. Those drawn on another phone are fetched for as long
 * as the server answers; once it doesn't, the rest are not waited for.
 * @param {import("../phone.js").Phone} phone
 * @returns {{ paths: Map<string, string | null>, collect: (records: object[]) => Promise<void> }}
 *   a path is `null` if it could not be had
 */
export function openSignatureBook(phone) {
  const paths = new Map();
  let reachable = true;

  async function fetchSome(ids) {
    try {
      for (const { id, path } of await fetchSignatures(phone, ids)) paths.set(id, path);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.kind !== "refused") reachable = false;
    }
  }

  async function collect(records) {
    const standing = records.flatMap(({ signOffs }) => signOffs).filter(({ disownedAt }) => !disownedAt);
    const ids = [...new Set(standing.map(({ signatureId }) => signatureId))].filter(
      (id) => id && !paths.has(id),
    );
    for (const id of ids) paths.set(id, null);
    for (const { id, path } of await phone.db.read((tx) => signaturesAmong(tx, ids))) paths.set(id, path);

    const missing = ids.filter((id) => !paths.get(id));
    while (reachable && missing.length > 0) await fetchSome(missing.splice(0, LIMITS.signatureFetches));
  }

  return { paths, collect };
}
