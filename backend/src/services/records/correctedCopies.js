import { copyFamilies } from "@practicum-logbook/domain";
import { listLinkedEntries } from "../../db/records/correctedCopies.queries.js";
import { findLinksInIds } from "../../db/records/linksInIds.queries.js";

/** @typedef {import("../../db/records/records.queries.js").StoredRecord} StoredRecord */

/** Why an approval is refused if it would make the same work count twice. */
export const CORRECTED = {
  code: "corrected",
  message:
    "Another copy of this entry is verified already, and only one can count. This one can be rejected, or taken back by the student.",
};

/**
 * Loads which of some students' entries are copies of each other.
 * @param {import("../../db/database.js").Database} db
 * @param {Iterable<string>} studentIds
 * @param {Map<string, StoredRecord>} [inHand] records that the caller is changing, which are newer than those stored
 * @param {object[]} [coming] what some records will say, each with its `studentId`
 */
export async function openCorrectedCopies(db, studentIds, inHand = new Map(), coming = []) {
  const linksInIds = await findLinksInIds(db, coming);
  const alsoNamed = coming.flatMap(({ id, correctsId }) => correctsId ?? linksInIds.get(id) ?? []);
  const stored = await listLinkedEntries(db, studentIds, alsoNamed);

  function families() {
    if (stored.length === 0 && alsoNamed.length === 0) return new Map();
    const entries = new Map(stored.map((entry) => [entry.id, entry]));
    for (const { recordType, copy, earlierCorrectsId } of inHand.values()) {
      const { id, studentId, status, correctsId } = copy;
      const originalId = correctsId ?? earlierCorrectsId ?? linksInIds.get(id);
      if (recordType === "entry") entries.set(id, { id, studentId, status, originalId });
    }
    return copyFamilies(entries);
  }

  return {
    families,

    /** Tells whether a decision would verify an entry beside another copy of it. */
    wouldCountTwice({ copy }, decision) {
      return (
        decision === "approve" &&
        Boolean(
          families()
            .get(copy.id)
            ?.some(({ status }) => status === "verified"),
        )
      );
    },
  };
}
