import { toStamp } from "@practicum-logbook/domain";
import { writeMeta } from "../../db/meta.js";

/**
 * Stores how far along the server's log a reply has brought the phone, and how the two clocks compare.
 * @param {import("../../db/connection.js").Sql} tx
 * @param {import("../phone.js").Phone} phone
 * @param {{ cursor: string, head: string, serverTime: string, more?: boolean }} reply
 * @param {number} askedAt
 */
export function notePosition(tx, { clock }, { cursor, head, serverTime, more }, askedAt) {
  const finished = !more && { downloaded: true, lastSyncAt: toStamp(clock.now()) };
  return writeMeta(tx, { cursor, head, clockError: askedAt - Date.parse(serverTime), ...finished });
}
