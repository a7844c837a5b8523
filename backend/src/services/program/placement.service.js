import { describePlacement } from "@practicum-logbook/domain";
import { writeTransaction } from "../../db/database.js";
import { deletePlacement, findPlacement, findProgram, hasRecords } from "../../db/program/program.queries.js";
import { logReferenceChange } from "../audit/trail.service.js";
import { notFound, Refusal } from "../../utils/refusal.js";

/**
 * Removes a placement that was imported by mistake. Work for it that is still on a phone stays there, refused,
 * until the student moves it or the placement is imported again.
 * @param {import("../../context.js").Context} context
 * @param {import("../auth/session.service.js").User} user
 * @param {string} id
 * @returns {Promise<object>}
 * @throws {Refusal} if an entry or shift names it
 */
export function removePlacement(context, user, id) {
  return writeTransaction(context.db, async (trx) => {
    await findProgram(trx, user.programId, { lock: true });
    const placement = await findPlacement(trx, user.programId, id);
    if (!placement) throw notFound("placement");

    // This locks the student, so no push can slip in between the check and the removal.
    const detail = `Placement: ${describePlacement(placement)} removed`;
    await logReferenceChange(context, trx, [placement.studentId], user, detail);
    if (await hasRecords(trx, placement)) {
      throw new Refusal(
        "conflict",
        "placement_in_use",
        "This placement stays, since the student has work there. If that is only drafts, ask them to move or delete those and sync.",
      );
    }
    await deletePlacement(trx, id);
    return {};
  });
}
