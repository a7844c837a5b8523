import { among } from "../bulk.js";

// App 1.0.0 has no `correctsId`. It begins a corrected copy's id with the last 10 characters of its original's.

const SHARED = 10;
// Spelled out, so that the index `records_by_ending` applies.
const ENDING = "substr(id, 12)";

/**
 * The originals of those of some new entries that app 1.0.0 made as corrected copies.
 * @param {import("../database.js").Database} db
 * @param {{ id: string, studentId: string, type?: string, correctsId?: string | null }[]} records shifts are passed over
 * @returns {Promise<Map<string, string>>} each original's id, by its copy's
 */
export async function findLinksInIds(db, records) {
  const entries = records.filter(({ type }) => type);
  const unlinked = entries.filter(({ correctsId }) => !correctsId);
  if (unlinked.length === 0) return new Map();
  const beginnings = unlinked.map(({ id }) => id.slice(0, SHARED));
  const stored = await db("records")
    .whereRaw(`"recordType" = 'entry'`)
    .where(among(db, db.raw(ENDING), beginnings))
    .select("id", "studentId");
  const byEnding = new Map(
    [...stored, ...entries].map(({ id, studentId }) => [studentId + id.slice(-SHARED), id]),
  );
  const links = unlinked.map(({ id, studentId }) => [id, byEnding.get(studentId + id.slice(0, SHARED))]);
  return new Map(links.filter(([id, originalId]) => originalId && originalId !== id));
}
