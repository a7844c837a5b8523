import { KINDS, foldText } from "@practicum-logbook/domain";
import { CORRECTED_COPY_ID } from "./correctedCopies.js";
import {
  awaitingColumn,
  LIST,
  readPage,
  REDRAFTED,
  REJECTED_ON_PHONE,
  standsRejected,
  syncStateOf,
  withAwaiting,
} from "../sql.js";

const REDACTIONS = `coalesce(
  (SELECT sealed ->> 'redactions' FROM server_versions WHERE recordId = entries.id), '[]') AS redactions`;

/** How `records.js` stores an entry. */
export const entryTable = {
  name: "entries",
  fields: [...KINDS.entry.hashedFirst, "score"],
  jsonFields: ["photoIds", "redactions"],
  lookedUp: ["originalId", CORRECTED_COPY_ID, REDACTIONS],
  derived: {
    // Sorting by the time as written keeps each day's entries together, whatever their offsets.
    sortKey: (entry) => entry.occurredAt ?? entry.updatedAt,
    // LIKE ignores the case of ASCII letters, so only other text needs a folded copy to search.
    foldedNarrative: ({ narrative }) => (/[\u0080-\uffff]/.test(narrative) ? foldText(narrative) : null),
  },
};

const FORM_CODE = "laterFields ->> 'formCode'";

const containing = (word) => `%${word.replace(/[\\%_]/g, "\\$&")}%`;

/**
 * @typedef {object} SearchTerm one word of a search
 * @property {string} word folded
 * @property {[string, string[]][]} named each field with those of its values that the word names
 */

function matching({ word, named }) {
  const tests = [
    "coalesce(foldedNarrative, narrative) LIKE ? ESCAPE '\\'",
    "skillId IN (SELECT id FROM skills WHERE instr(searchText, ?))",
    ...named.map(([column]) =>
      column === "tags"
        ? `EXISTS (SELECT 1 FROM json_each(tags) WHERE lower(value) IN ${LIST})`
        : `${column === "formCode" ? FORM_CODE : column} IN ${LIST}`,
    ),
  ];
  const lists = named.map(([, values]) => JSON.stringify(values));
  return { sql: `(${tests.join(" OR ")})`, params: [containing(word), word, ...lists] };
}

// "Fix 2 rejected entries" opens this filter, which must then show both.
const equalTo = ([column, value]) =>
  column === "status" && value === "rejected"
    ? { sql: standsRejected("entries"), params: [] }
    : { sql: `${column} = ?`, params: [value] };

/** @typedef {{ ids?: string[], status?: string, type?: string, skillId?: string, terms: SearchTerm[] }} Filter */

function conditionOf({ ids, status, type, skillId, terms }) {
  const exact = Object.entries({ status, type, skillId }).filter(([, value]) => value);
  const conditions = [...exact.map(equalTo), ...terms.map(matching)];
  if (ids) conditions.push({ sql: `id IN ${LIST}`, params: [JSON.stringify(ids)] });
  return {
    sql: ["true", ...conditions.map(({ sql }) => sql)].join(" AND "),
    params: conditions.flatMap(({ params }) => params),
  };
}

const LISTED = `id, type, status, skillId, role, occurredAt, sortKey AS listedAt, score, contactId,
  ${FORM_CODE} AS formCode,
  substr(narrative, 1, 200) AS narrative, ${CORRECTED_COPY_ID}, ${REJECTED_ON_PHONE} OR ${REDRAFTED} AS sentBack,
  (SELECT title FROM skills WHERE id = skillId) AS skillTitle, ${awaitingColumn("entries")}, ${syncStateOf("entries.id")}`;

/**
 * One page of the Log, newest first. Rows hold only the start of the narrative.
 * @param {import("../connection.js").Sql} tx
 * @param {Filter} filter
 * @param {number} page
 * @param {number} [size] by default, entries that are asked for by id all fit
 * @returns {Promise<{ items: object[], more: boolean }>}
 */
export function entryPage(tx, filter, page, size = filter.ids?.length) {
  const { sql, params } = conditionOf(filter);
  const query = `SELECT ${LISTED} FROM entries WHERE ${sql} ORDER BY sortKey DESC, rowid DESC`;
  return readPage(tx, query, params, page, size);
}

/**
 * Some entries and all that name them as their contact, oldest first. Rows are those of `entryPage`, with the
 * patient's fields, and `matches` if the filter finds them.
 * @param {import("../connection.js").Sql} tx
 * @param {string[]} contactIds
 * @param {Filter} filter
 * @returns {Promise<object[]>}
 */
export function entriesLinkedTo(tx, contactIds, filter) {
  const { sql, params } = conditionOf(filter);
  const ids = JSON.stringify(contactIds);
  return tx
    .all(
      `SELECT ${LISTED}, patientAgeBand, patientSex, tags, simulated, (${sql}) AS matches
     FROM entries WHERE id IN ${LIST} OR contactId IN ${LIST} ORDER BY sortKey, rowid`,
      [...params, ids, ids],
    )
    .then((rows) => rows.map(withAwaiting));
}

/**
 * The skills of the latest entries, most recent first, each once.
 * @param {import("../connection.js").Sql} tx
 * @returns {Promise<string[]>} skill ids
 */
export async function recentSkillIds(tx) {
  const rows = await tx.all("SELECT skillId FROM entries ORDER BY sortKey DESC, rowid DESC LIMIT 100");
  return [...new Set(rows.map(({ skillId }) => skillId).filter(Boolean))];
}

/**
 * Another entry for the same skill in the same written minute. A rejected one is none, even before its
 * rejection is verified.
 * @param {import("../connection.js").Sql} tx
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
 * @param {import("../connection.js").Sql} tx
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
