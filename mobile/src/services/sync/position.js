import { toStamp } from "@practicum-logbook/domain";
import { writeMeta } from "../../db/meta.js";

/**
 * Stores how far along the server's log a reply has brought the phone, and how the two clocks compare.
 * @param {import("../../db/connection.js").Sql} tx
 * @param {import("../phone.js").Phone} phone
 * @param {{ cursor: string, head: string, more?: boolean }} reply
 */
export function notePosition(tx, { clock }, { cursor, head, more }) {
  const finished = !more && { downloaded: true, lastSyncAt: toStamp(clock.now()) };
  return writeMeta(tx, { cursor, head, clockCheck: clock.lastCheck(), ...finished });
}
