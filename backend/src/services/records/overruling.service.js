import { RuleError } from "@practicum-logbook/domain";
import { newServerId } from "../../utils/crypto.js";
import { notFound, Refusal } from "../../utils/refusal.js";
import { keepRuling } from "../revocations/rulings.js";
import { decide } from "../signOff/decision.js";
import { changeVisibleRecords } from "./review.service.js";

/**
 * Turns a verified record into a rejected one, with a rejection that names the approval it overrules.
 * @param {import("../../context.js").Context} context
 * @param {import("../auth/session.service.js").User} staff
 * @param {{ recordType: string, recordId: string, revision: number, comment: string }} request
 * @returns {Promise<object>} the server copy
 */
export function overrule(context, staff, { recordType, recordId, revision, comment }) {
  return changeVisibleRecords(context, staff, [recordId], async (records, changes, trx) => {
    const record = records.get(recordId);
    if (record?.recordType !== recordType) throw notFound(recordType);
    const { copy } = record;
    if (copy.revision !== revision) {
      throw new Refusal(
        "conflict",
        "conflict",
        `This ${recordType} has changed since you read it. Load it again.`,
      );
    }
    if (copy.status !== "verified")
      throw new RuleError("locked", `Only a verified ${recordType} can be overruled.`);
    decide(changes, record, {
      id: newServerId(),
      preceptor: staff,
      channel: "online",
      decision: "reject",
      overrules: copy.history.at(-1).signOffId,
      comment,
      signedAt: changes.log.serverAt,
      signatureId: null,
      sittingPublic: null,
    });
    await keepRuling(context, trx, staff, "overruled", record);
    return record.copy;
  });
}
