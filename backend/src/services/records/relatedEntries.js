import { groupBy } from "@practicum-logbook/domain";
import { listEntryLinks, listEntriesWithPhotos } from "../../db/records/redactions.queries.js";

/**
 * The ids of a student's other entries about the same patient as one: its contact and that contact's skills,
 * corrected copies of any of them, and entries with one of some photos. A link may name an entry that has gone,
 * or is someone else's.
 * @param {import("../../db/database.js").Database} db
 * @param {string} studentId
 * @param {{ id: string, contactId?: string, correctsId?: string }} entry
 * @param {string[]} photoIds
 * @returns {Promise<string[]>}
 */
export async function listRelatedIds(db, studentId, entry, photoIds) {
  const entries = [{ ...entry, originalId: entry.correctsId }, ...(await listEntryLinks(db, studentId))];
  const links = entries.flatMap(({ id, contactId, originalId }) =>
    [contactId, originalId].filter(Boolean).flatMap((other) => [
      [id, other],
      [other, id],
    ]),
  );
  const linksFrom = groupBy(links, ([from]) => from);
  const reached = new Set([entry.id]);
  for (const id of reached) for (const [, other] of linksFrom.get(id) ?? []) reached.add(other);
  for (const id of await listEntriesWithPhotos(db, studentId, photoIds)) reached.add(id);
  reached.delete(entry.id);
  return [...reached];
}
