import { CONTENT_FIELDS, foldText } from "@practicum-logbook/domain";
import { CORRECTED_COPY_ID } from "./correctedCopies.js";
import { readPage, REJECTED_ON_PHONE, syncStateOf } from "./sql.js";

/** How `records.js` stores an entry. */
export const entryTable = {
  name: "entries",
  fields: [...CONTENT_FIELDS.entry, "score"],
  jsonFields: ["photoIds"],
  lookedUp: [CORRECTED_COPY_ID],
  derived: {
    // Sorting by the time as written keeps each day's entries together, whatever their offsets.
    sortKey: (entry) => entry.occurredAt ?? entry.updatedAt,
    // LIKE ignores the case of ASCII letters, so only other text needs a folded copy to search.
    foldedNarrative: ({ narrative }) => (/[\u0080-\uffff]/.test(narrative) ? foldText(narrative) : null),
  },
};

const MATCHES_WORD = `(coalesce(foldedNarrative, narrative) LIKE ? ESCAPE '\\'
  OR skillId IN (SELECT id FROM skills WHERE instr(searchText, ?)))`;

const containing = (word) => `%${word.replace(/[\\%_]/g, "\\$&")}%`;

/**
 * One page of the Log, newest first. Rows hold only the start of the narrative.
 * @param {import("./connection.js").Sql} tx
 * @param {{ status?: string, type?: string, skillId?: string, words: string[] }} filter
 * @param {number} page
 * @returns {Promise<{ items: object[], more: boolean }>}
 */
export function entryPage(tx, { status, type, skillId, words }, page) {
  const exact = Object.entries({ status, type, skillId }).filter(([, value]) => value);
  const conditions = [...exact.map(([column]) => `${column} = ?`), ...words.map(() => MATCHES_WORD)];
  return readPage(
    tx,
    `SELECT id, type, status, skillId, role, occurredAt, sortKey AS listedAt, score,
       substr(narrative, 1, 200) AS narrative, ${CORRECTED_COPY_ID}, ${REJECTED_ON_PHONE} AS sentBack,
       (SELECT title FROM skills WHERE id = skillId) AS skillTitle, ${syncStateOf("entries.id")}
     FROM entries WHERE ${["true", ...conditions].join(" AND ")} ORDER BY sortKey DESC, rowid DESC`,
    [...exact.map(([, value]) => value), ...words.flatMap((word) => [containing(word), word])],
    page,
  );
}

/**
 * The skills of the latest entries, most recent first, each once.
 * @param {import("./connection.js").Sql} tx
 * @returns {Promise<string[]>} skill ids
 */
export async function recentSkillIds(tx) {
  const rows = await tx.all("SELECT skillId FROM entries ORDER BY sortKey DESC, rowid DESC LIMIT 100");
  return [...new Set(rows.map(({ skillId }) => skillId).filter(Boolean))];
}

/**
 * Another entry for the same skill in the same written minute. A rejected one is none, even before its
 * rejection is verified.
 * @param {import("./connection.js").Sql} tx
 * @param {{ id: string, skillId: string, occurredAt: string }} entry
 * @returns {Promise<{ id: string, status: string } | undefined>}
 */
export function findTwinEntry(tx, { id, skillId, occurredAt }) {
  const minute = occurredAt.slice(0, 16);
  return tx.get(
    `SELECT id, status FROM entries INDEXED BY entries_by_time
     WHERE sortKey BETWEEN ? AND ? AND skillId = ? AND id != ? AND status != 'rejected'
       AND NOT ${REJECTED_ON_PHONE} LIMIT 1`,
    [minute, `${minute}~`, skillId, id],
  );
}

/**
 * Every photo that an entry, unsaved form, queued change or server copy uses.
 * @param {import("./connection.js").Sql} tx
 * @returns {Promise<Set<string>>}
 */
export async function photoIdsInUse(tx) {
  const rows = await tx.all(`
    SELECT value FROM entries, json_each(photoIds) WHERE photoIds != '[]'
    UNION SELECT value FROM scratch, json_each(form, '$.photoIds')
    UNION SELECT value FROM queue, json_each(snapshot, '$.photoIds')
    UNION SELECT value FROM server_copies, json_each(copy, '$.photoIds')`);
  return new Set(rows.map(({ value }) => value));
}
