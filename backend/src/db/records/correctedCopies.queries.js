import { among } from "../bulk.js";

const ORIGINAL_ID = 'coalesce("correctsId", "earlierCorrectsId")';

/** @typedef {{ id: string, studentId: string, status: string, originalId: string | null }} LinkedEntry */

/**
 * Some students' corrected copies, and the entries that they name, whoever's those are.
 * @param {import("../database.js").Database} db
 * @param {Iterable<string>} studentIds
 * @param {string[]} alsoNamed ids that copies not yet stored name
 * @returns {Promise<LinkedEntry[]>}
 */
export async function listLinkedEntries(db, studentIds, alsoNamed) {
  const select = () => db("records").select("id", "studentId", "status", { originalId: db.raw(ORIGINAL_ID) });
  // Spelled out, so that the partial index `records_copies` applies.
  const copies = await select()
    .whereRaw(`${ORIGINAL_ID} is not null`)
    .where(among(db, "studentId", studentIds));
  const named = [...copies.map(({ originalId }) => originalId), ...alsoNamed];
  if (named.length === 0) return [];
  return [
    ...copies,
    ...(await select()
      .where(among(db, "id", named))
      .where({ recordType: "entry" })),
  ];
}

/**
 * A student's corrected copies that were made before `correctsId`, and so don't name their originals themselves.
 * @param {import("../database.js").Database} db
 * @param {string} studentId
 * @returns {Promise<{ id: string, originalId: string }[]>}
 */
export function listEarlierCopies(db, studentId) {
  return db("records")
    .whereRaw(`${ORIGINAL_ID} is not null`)
    .where({ studentId, correctsId: null })
    .select("id", { originalId: "earlierCorrectsId" });
}
