import { groupBy } from "@practicum-logbook/domain";
import { listContentEvents } from "../../../db/audit/log.queries.js";

/**
 * Tells a phone, after a restore, on which side the content of some records changed.
 * @param {import("../../../context.js").Context} context
 * @param {import("../../auth/session.service.js").User} student
 * @param {{ id: string, contentHash: string }[]} records as the phone has them
 * @returns {Promise<{ records: { id: string, held: boolean, writtenAt: string | null }[] }>} whether the log
 *   ever held that content, and when the server's own was written
 */
export async function compareContents({ db }, student, records) {
  const ids = records.map(({ id }) => id);
  const eventsOf = groupBy(await listContentEvents(db, student.id, ids), ({ recordId }) => recordId);
  return {
    records: records.map(({ id, contentHash }) => {
      const events = eventsOf.get(id) ?? [];
      const written = events.findLast((event, at) => event.contentHash !== events[at - 1]?.contentHash);
      const held = events.some((event) => event.contentHash === contentHash);
      return { id, held, writtenAt: written?.serverAt ?? null };
    }),
  };
}
