import { DAY } from "@practicum-logbook/domain";
import { listEvents } from "../../db/audit/log.queries.js";
import { tooOften } from "../../utils/refusal.js";

/**
 * Stops one student from filling the disk, which a limit on calls can't: one push may hold 500 changes.
 * Their log is the count, so a log that is shorter than the limit costs no query.
 * @param {import("../../context.js").Context} context
 * @param {import("../../db/database.js").Database} trx
 * @param {import("../../db/audit/log.queries.js").Head} head
 * @throws {import("../../utils/refusal.js").Refusal} if the log has grown by the limit in the last 24 hours
 */
export async function assertMayChange({ clock, settings }, trx, { id, logSeq }) {
  if (logSeq < settings.studentChangesPerDay) return;
  const [oldest] = await listEvents(trx, id, logSeq - settings.studentChangesPerDay, 1);
  const wait = oldest ? Date.parse(oldest.serverAt) + DAY - clock.now() : 0;
  if (wait <= 0) return;
  const message = "The server has taken all the changes that it will from you today. The rest will follow.";
  throw tooOften("too_many_changes", message, wait);
}
