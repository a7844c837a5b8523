import { CONTENT_FIELDS, groupBy } from "@practicum-logbook/domain";
import { listContentEvents } from "../../../db/audit/log.queries.js";

const WITHHELD = "";

const changesContent = (event, at, events) => event.contentHash !== events[at - 1]?.contentHash;

// Only an edit by staff names its fields in the log.
const correctedIn = ({ action, detail }) =>
  action === "edit" && detail ? detail.split(", ").filter((name) => CONTENT_FIELDS.entry.includes(name)) : [];

function correctionsEnding(writes) {
  // A copy that is handed back may bring only a redaction, and leave the corrections before it in force.
  if (writes.at(-1)?.action === "restore")
    return correctionsEnding(writes.slice(0, -1)).map((correction) => ({ ...correction, before: WITHHELD }));
  const first = writes.findLastIndex((event, at) => at === 0 || correctedIn(event).length === 0);
  return writes.slice(first + 1).map((event, at) => {
    const { contentHash: before, serverAt: writtenAt } = writes[first + at];
    return { at: event.serverAt, fields: correctedIn(event), before, writtenAt };
  });
}

// No hash is from before a redaction, since it would confirm a guess at what that removed.
function latestCorrections(events) {
  const redactedAt = events.findLastIndex(({ action }) => action === "redact");
  return correctionsEnding(events.slice(Math.max(redactedAt, 0)).filter(changesContent));
}

/**
 * Tells a phone, after a restore, on which side the content of some records changed.
 * @param {import("../../../context.js").Context} context
 * @param {import("../../auth/session.service.js").User} student
 * @param {{ id: string, contentHash: string }[]} records as the phone has them
 * @returns {Promise<{ records: { id: string, held: boolean, writtenAt: string | null, corrections: object[] }[] }>}
 *   whether the log ever held that content, when the server's own was written, and the corrections that led to it
 */
export async function compareContents({ db }, student, records) {
  const ids = records.map(({ id }) => id);
  const eventsOf = groupBy(await listContentEvents(db, student.id, ids), ({ recordId }) => recordId);
  return {
    records: records.map(({ id, contentHash }) => {
      const events = eventsOf.get(id) ?? [];
      const written = events.findLast(changesContent);
      const held = events.some((event) => event.contentHash === contentHash);
      return { id, held, writtenAt: written?.serverAt ?? null, corrections: latestCorrections(events) };
    }),
  };
}
