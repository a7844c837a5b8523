import { DAY, toStamp, writtenDate } from "@practicum-logbook/domain";
import { CORRECTED_COPY_ID } from "./correctedCopies.js";
import { awaitingOf, LIST, syncStateOf } from "../sql.js";

// The reads that go by patient. What belongs to one is the domain's `groupByPatient`.

/** @typedef {import("../connection.js").Sql} Sql */

/**
 * The ids of an entry and of those that name it as their contact, in the order that they were saved.
 * @param {Sql} tx
 * @param {string} contactId
 * @returns {Promise<string[]>}
 */
export async function idsLinkedTo(tx, contactId) {
  const rows = await tx.all("SELECT id FROM entries WHERE id = ? OR contactId = ? ORDER BY rowid", [
    contactId,
    contactId,
  ]);
  return rows.map(({ id }) => id);
}

/**
 * The entries at a placement that happened in a span of time, both ends included, oldest first.
 * @param {Sql} tx
 * @param {string[]} placementIds those that its records may name
 * @param {{ start: number, end: number }} span
 * @returns {Promise<object[]>} each with `id`, `type`, `status`, `skillId`, `correctedCopyId`, `syncState`,
 *   and `isAwaited` if it waits for a signer by e-mail
 */
export function entriesDuring(tx, placementIds, { start, end }) {
  // The index holds times as written, in any offset, so it only narrows the search to a few days.
  const days = [start - 2 * DAY, end + 3 * DAY].map((moment) => writtenDate(toStamp(moment)));
  return tx.all(
    `SELECT id, type, status, skillId, ${CORRECTED_COPY_ID}, ${syncStateOf("entries.id")},
       ${awaitingOf("entries")} IS NOT NULL AS isAwaited
     FROM entries INDEXED BY entries_by_time
     WHERE sortKey BETWEEN ? AND ? AND placementId IN ${LIST} AND unixepoch(occurredAt) * 1000 BETWEEN ? AND ?
     ORDER BY unixepoch(occurredAt), rowid`,
    [...days, JSON.stringify(placementIds), start, end],
  );
}
