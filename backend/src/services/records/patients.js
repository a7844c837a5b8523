import { groupByPatient, isContact } from "@practicum-logbook/domain";
import { findVisibleRecords, listIdsLinkedTo } from "../../db/records/records.queries.js";

/** @typedef {import("../../db/records/records.queries.js").StoredRecord} StoredRecord */

const MOST_LINKED = 2000;

/**
 * The entries that complete the patients on a page: those of theirs that it lacks, and the caller may see.
 * @param {import("../../db/database.js").Database} db
 * @param {import("../auth/session.service.js").User} staff
 * @param {object[]} copies the page
 * @returns {Promise<StoredRecord[]>}
 */
export async function restOfPatients(db, staff, copies) {
  const contactIds = new Set(
    copies.map((copy) => (isContact(copy) ? copy.id : copy.contactId)).filter(Boolean),
  );
  if (contactIds.size === 0) return [];
  const onPage = new Set(copies.map(({ id }) => id));
  const ids = [...contactIds, ...(await listIdsLinkedTo(db, contactIds, MOST_LINKED))];
  const linked = await findVisibleRecords(db, staff, new Set(ids.filter((id) => !onPage.has(id))));
  const belonging = new Set(
    groupByPatient([...copies, ...linked.map(({ copy }) => copy)])
      .filter(({ records }) => records.some(({ id }) => onPage.has(id)))
      .flatMap(({ records }) => records),
  );
  return linked.filter(({ copy }) => belonging.has(copy)).sort((one, other) => one.seq - other.seq);
}
