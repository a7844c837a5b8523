import { MINUTE } from "@practicum-logbook/domain";
import { updateLastSync } from "../../db/auth/accounts.queries.js";
import { utcStamp } from "../../utils/time.js";

const PRECISION = 10 * MINUTE;

/**
 * Keeps a student's time of last sync, roughly, so that most idle syncs write nothing.
 * @param {import("../../db/database.js").Database} db
 * @param {{ id: string, lastSyncAt: string | null }} student
 * @param {number} now
 */
export async function noteSync(db, { id, lastSyncAt }, now) {
  if (!lastSyncAt || now - Date.parse(lastSyncAt) >= PRECISION) await updateLastSync(db, id, utcStamp(now));
}
