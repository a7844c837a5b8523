import { formatOf, LIMITS, RECORD_FORMAT } from "@practicum-logbook/domain";
import { listMessagesSince } from "../../db/messaging/messages.queries.js";
import {
  listDeletionsSince,
  listRecordSizesSince,
  listRecordsSince,
} from "../../db/records/records.queries.js";
import { appTooOld } from "../../utils/refusal.js";
import { sealedJson } from "./restores/seals.js";

// Server copies are stored as JSON, so a page is joined from text. It is parsed only for an older app.

/** @typedef {{ list: string, json: string }} Change `list` is where it goes in the reply */

const LIST_OF = { entry: "entries", shift: "shifts" };

// Records are only measured here, so that a page of long narratives loads no more than it sends.
async function outline(trx, studentId, since, most) {
  const into = (list, rows) =>
    rows.map(({ seq, ...row }) => {
      const json = JSON.stringify(row);
      return { seq, size: json.length, change: { list, json } };
    });
  return [
    ...(await listRecordSizesSince(trx, studentId, since, most)),
    ...into("messages", await listMessagesSince(trx, studentId, since, most)),
    ...into("deleted", await listDeletionsSince(trx, studentId, since, most)),
  ].sort((one, other) => one.seq - other.seq);
}

function splitIntoPages(items, limit) {
  const pages = [[]];
  let bytes = 0;
  for (const item of items) {
    const { length } = pages.at(-1);
    if (length === limit || (length > 0 && bytes + item.size > LIMITS.pullBytes)) {
      pages.push([]);
      bytes = 0;
    }
    pages.at(-1).push(item);
    bytes += item.size;
  }
  return pages;
}

function assertReadable(records, format) {
  const isNewer = ({ recordType, copy }) => formatOf(recordType, JSON.parse(copy)) > format;
  if (format < RECORD_FORMAT && records.some(isNewer)) throw appTooOld();
}

/**
 * Reads the page of a student's changes that follows a point in their log.
 * @param {import("../../context.js").Context} context
 * @param {import("../../db/database.js").Database} trx
 * @param {string} studentId
 * @param {number} since
 * @param {{ limit: number, ahead: number, format: number }} request `ahead` is how many of the next pages to
 *   measure too, and `format` is the caller's
 * @returns {Promise<{ changes: Change[], ends: number[] }>} where in the log this page and those end; the last
 *   page of all has no end
 */
export async function readPage({ secrets }, trx, studentId, since, { limit, ahead, format }) {
  // One more change is read than the pages hold, to tell whether another page follows them.
  const pages = splitIntoPages(await outline(trx, studentId, since, (ahead + 1) * limit + 1), limit);
  const others = pages[0].map(({ change }) => change).filter(Boolean);
  const records = await listRecordsSince(trx, studentId, since, pages[0].length - others.length);
  assertReadable(records, format);
  return {
    changes: [
      ...records.map(({ recordType, copy }) => ({
        list: LIST_OF[recordType],
        json: sealedJson(secrets, recordType, copy),
      })),
      ...others.map(({ list, json }) => ({
        list,
        json: list === "messages" ? sealedJson(secrets, "message", json) : json,
      })),
    ],
    ends: pages.slice(0, Math.min(ahead + 1, pages.length - 1)).map((page) => page.at(-1).seq),
  };
}
