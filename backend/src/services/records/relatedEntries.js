import { groupBy } from "@practicum-logbook/domain";
import { listEntryLinks } from "../../db/records/redactions.queries.js";

/**
 * Some entries' ids, followed by those of the student's other entries about the same patient: a contact and its
 * skills, and corrected copies of any of them. A link may name an entry that has gone, or is someone else's.
 * @param {import("../../db/database.js").Database} db
 * @param {string} studentId
 * @param {string[]} ids
 * @param {{ id: string, contactId?: string, correctsId?: string }[]} versions whose links may not be stored
 * @returns {Promise<string[]>}
 */
export async function withRelatedIds(db, studentId, ids, versions) {
  const entries = [...versions, ...(await listEntryLinks(db, studentId))];
  const links = entries.flatMap(({ id, contactId, correctsId }) =>
    [contactId, correctsId].filter(Boolean).flatMap((other) => [
      [id, other],
      [other, id],
    ]),
  );
  const linksFrom = groupBy(links, ([from]) => from);
  const reached = new Set(ids);
  for (const id of reached) for (const [, other] of linksFrom.get(id) ?? []) reached.add(other);
  return [...reached];
}
