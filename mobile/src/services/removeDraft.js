import { nextStatus } from "@practicum-logbook/domain";
import { removeNotice } from "../db/notices.js";
import { removeRecords } from "../db/records.js";
import { removeScratch } from "../db/scratch.js";
import { pruneUploads } from "../db/uploads.js";
import { dropRefusedChanges, queueChange } from "./change.js";

/**
 * Deletes a draft inside a transaction.
 * @param {import("../db/connection.js").Sql} tx
 * @param {import("./phone.js").Phone} phone
 * @param {object} record
 * @returns {Promise<string[]>} its photos, for `releasePhotos`
 */
export async function removeDraft(tx, phone, { id, recordType, status, revision, photoIds = [] }) {
  nextStatus(status, "delete");
  await dropRefusedChanges(tx, id);
  await removeRecords(tx, recordType, [id]);
  await removeScratch(tx, id);
  await removeNotice(tx, id);
  await pruneUploads(tx, [id]);
  await queueChange(tx, phone, { recordType, recordId: id, action: "delete", revision, snapshot: { id } });
  return photoIds;
}
