import { toStamp } from "@practicum-logbook/domain";
import { writeMeta } from "../../db/meta.js";
import { summariseUnsent } from "../../db/sync/unsent.js";

/**
 * Stores how far along the server's log a reply has brought the phone, and how the two clocks compare.
 * @param {import("../../db/connection.js").Sql} tx
 * @param {import("../phone.js").Phone} phone
 * @param {{ cursor: string, head: string, serverFormat: number, more?: boolean }} reply
 */
export function notePosition(tx, { clock }, { cursor, head, serverFormat, more }) {
  return writeMeta(tx, {
    cursor,
    head,
    serverFormat,
    clockCheck: clock.lastCheck(),
    ...(!more && { downloaded: true }),
  });
}

/**
 * Stores the time at which a run ended, unless it leaves work that was tried and did not get through.
 * @param {import("../../db/connection.js").Sql} tx
 * @param {import("../phone.js").Phone} phone
 */
export async function noteSynced(tx, { clock }) {
  const { mostAttempts } = await summariseUnsent(tx);
  if (mostAttempts === 0) await writeMeta(tx, { lastSyncAt: toStamp(clock.now()) });
}
