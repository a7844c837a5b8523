import { RuleError } from "@practicum-logbook/domain";
import { listLogins } from "../../db/auth/accounts.queries.js";
import { insertRows } from "../../db/bulk.js";
import { writeTransaction } from "../../db/database.js";
import { newServerId } from "../../utils/crypto.js";
import { invitationMail } from "./invitations.js";
import { queueMail } from "../messaging/outbox.service.js";

/**
 * Makes a program and its first coordinator, who imports everyone else. They are invited by mail if the
 * server's address is known.
 * @param {import("../../context.js").Context} context
 * @param {{ name: string, disciplineName: string, timeZone: string }} program
 * @param {{ name: string, email: string }} person
 * @returns {Promise<void>}
 * @throws {RuleError} if the address is a student's, or is in a program of that name already
 */
export function createProgram(context, program, person) {
  return writeTransaction(context.db, async (trx) => {
    const logins = await listLogins(trx, person.email);
    if (logins.some(({ role, programName }) => role === "student" || programName === program.name)) {
      throw new RuleError("exists", `${person.email} has a login already. Nothing was changed.`);
    }
    const programId = newServerId();
    const coordinator = { id: newServerId(), programId, role: "coordinator", ...person };
    await insertRows(trx, "programs", [{ id: programId, ...program }]);
    await insertRows(trx, "users", [coordinator]);
    if (context.settings.publicUrl)
      await queueMail(context, trx, [invitationMail(context, program, coordinator)]);
  });
}
