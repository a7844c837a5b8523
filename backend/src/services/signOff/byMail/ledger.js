import { signableHashes } from "@practicum-logbook/domain";
import { saveItems } from "../../../db/signOff/mailRequests.queries.js";
import { contentHashOf } from "../../../utils/crypto.js";

const ENDING_IN = { draft: "withdrawn", verified: "decided", rejected: "decided" };

/**
 * Why a change to a record ends the request by mail that is open on it, if it does.
 * @param {"entry" | "shift"} recordType
 * @param {object} before the server copy
 * @param {object} after
 * @returns {string | null}
 */
export function endingOf(recordType, before, after) {
  if (!before.awaiting || after.awaiting !== before.awaiting) return null;
  if (after.status !== "submitted") return ENDING_IN[after.status];
  const signable = signableHashes(after, contentHashOf(recordType, after));
  return signable.includes(contentHashOf(recordType, before)) ? null : "changed";
}

/** Gathers a change set's new and ended sign-offs by mail. A record has at most one that is open. */
export function openLedger() {
  const endings = new Map();
  const added = [];
  const latest = new Map();
  return {
    add(item) {
      added.push(item);
      latest.set(item.recordId, item);
    },

    /** Ends a record's open one. The first reason given is the one that stays. */
    end(recordId, ending) {
      if (latest.has(recordId)) latest.get(recordId).ending ??= ending;
      else if (!endings.has(recordId)) endings.set(recordId, ending);
    },

    save: (trx) => saveItems(trx, { endings, added }),
  };
}
