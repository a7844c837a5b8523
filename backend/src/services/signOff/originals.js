import { groupBy } from "@practicum-logbook/domain";
import { findDeletions, findRecords } from "../../db/records/records.queries.js";
import { listSignOffsOn } from "../../db/signOff/signOffs.queries.js";
import { unconfirmedByRecord } from "./unconfirmed.js";

const originalIdOf = ({ copy, earlierCorrectsId }) => copy.correctsId ?? earlierCorrectsId;

// Only the signer's words: the original may be a private draft by now.
function rejectionsAmong(verdicts = []) {
  return verdicts
    .filter(({ decision }) => decision === "reject")
    .map(({ id, decision, preceptorName, comment, checkedAt, failure }) => ({
      id,
      decision,
      preceptorName,
      comment,
      checkedAt,
      failure,
    }));
}

/**
 * The rejections of the entries that some records are corrected copies of, even if those have been deleted.
 * A copy's signer must be shown them, or making a copy would hide a rejection.
 * @param {import("../../db/database.js").Database} db
 * @param {import("../../db/records/records.queries.js").StoredRecord[]} records
 * @returns {Promise<Map<string, { signOffs: object[], unconfirmed: object[] }>>} by the copy's id
 */
export async function rejectionsOfOriginals(db, records) {
  const copies = records.filter((record) => originalIdOf(record) && originalIdOf(record) !== record.copy.id);
  if (copies.length === 0) return new Map();
  const ids = copies.map(originalIdOf);
  const originals = [
    ...(await findRecords(db, ids)).map(({ copy }) => copy),
    ...(await findDeletions(db, ids)).map(({ recordId, studentId }) => ({ id: recordId, studentId })),
  ];
  const owners = new Map(originals.map(({ id, studentId }) => [id, studentId]));
  const counted = (await listSignOffsOn(db, ids)).filter(({ failure }) => !failure);
  const signOffs = groupBy(counted, ({ recordId }) => recordId);
  const unconfirmed = await unconfirmedByRecord(db, originals);
  const rejectionsOf = (id) => ({
    signOffs: rejectionsAmong(signOffs.get(id)),
    unconfirmed: rejectionsAmong(unconfirmed.get(id)),
  });
  return new Map(
    copies
      .filter((record) => owners.get(originalIdOf(record)) === record.copy.studentId)
      .map((record) => [record.copy.id, rejectionsOf(originalIdOf(record))]),
  );
}
