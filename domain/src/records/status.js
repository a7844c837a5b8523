import { RuleError } from "../utils/ruleError.js";
import { inWords, STATUSES } from "../vocabulary.js";

const TRANSITIONS = {
  draft: { edit: "draft", submit: "submitted", delete: null },
  submitted: { sign: "signed_pending", approve: "verified", reject: "rejected", takeBack: "draft" },
  signed_pending: { approve: "verified", reject: "rejected", discardSignOff: "submitted" },
  verified: { disown: "submitted", overrule: "rejected" },
  rejected: { edit: "draft", submit: "submitted", disown: "submitted" },
};

/**
 * @typedef {"edit" | "submit" | "delete" | "sign" | "approve" | "reject" | "takeBack" | "discardSignOff" | "disown" | "overrule"} Step
 */

/**
 * Tells whether an entry or shift in this status may take a step. An unknown status allows none.
 * @param {string} status
 * @param {Step} step
 * @returns {boolean}
 */
export function allows(status, step) {
  return step in (TRANSITIONS[status] ?? {});
}

/**
 * The status of an entry or shift after a step; `null` once it is deleted.
 * @param {string} status
 * @param {Step} step
 * @returns {string | null}
 * @throws {RuleError} if the status does not allow the step
 */
export function nextStatus(status, step) {
  if (allows(status, step)) return TRANSITIONS[status][step];
  const message =
    step === "delete"
      ? "Only a draft can be deleted."
      : `This can't be done to an item that is ${inWords(STATUSES, status).toLowerCase()}.`;
  throw new RuleError("locked", message);
}
