import { findRecords, putRecords, RECORD_TYPES, removeRecords } from "../../db/logbook/records.js";
import { takeFreedCopies } from "../../db/sync/serverCopies.js";
import { noteCopies } from "../../db/sync/serverVersions.js";
import { forgetSignOffs } from "../../db/signOff/signOffs.js";
import { pruneUploads } from "../../db/sync/uploads.js";

/** @typedef {import("../../db/connection.js").Sql} Sql */
/** @typedef {import("../../db/sync/serverCopies.js").ServerCopy} ServerCopy */

/**
 * Makes the server's copies the phone's. The records must have no queued changes.
 * @param {Sql} tx
 * @param {ServerCopy[]} copies
 */
export async function applyCopies(tx, copies) {
  if (copies.length === 0) return;
  for (const recordType of RECORD_TYPES) {
    const ofType = copies.filter((copy) => copy.recordType === recordType);
    await putRecords(tx, recordType, ofType.map(({ copy }) => copy).filter(Boolean));
    await removeRecords(
      tx,
      recordType,
      ofType.filter(({ copy }) => !copy).map(({ recordId }) => recordId),
    );
  }
  await noteCopies(tx, copies);
  await pruneUploads(
    tx,
    copies.map(({ recordId }) => recordId),
  );
}

/**
 * Applies the copies that waited for queued changes which are now gone, if they are still the newer ones.
 * @param {Sql} tx
 */
export async function applyFreedCopies(tx) {
  const freed = await takeFreedCopies(tx);
  const records = await findRecords(
    tx,
    freed.map(({ recordId }) => recordId),
  );
  const revisions = new Map(records.map(({ id, revision }) => [id, revision]));
  // With no record here, this phone's own delete was the last word.
  const newer = freed.filter(({ recordId, copy }) => !copy || copy.revision >= revisions.get(recordId));
  await applyCopies(tx, newer);
}

/**
 * Lets go of the kept sign-offs that will never be sent again. Only a 1.0.0 server, which seals nothing, can
 * need an approval a second time.
 * @param {Sql} tx
 * @param {ServerCopy[]} copies
 */
export function forgetSpentSignOffs(tx, copies) {
  const spentIn = ({ signOffs, sealed }) =>
    signOffs.filter(({ disownedAt, decision }) => sealed || disownedAt || decision === "reject");
  return forgetSignOffs(
    tx,
    copies.flatMap(({ copy }) => (copy ? spentIn(copy) : [])),
  );
}
