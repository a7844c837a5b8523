/** Follows `IN`, and takes one parameter: a list as JSON. */
export const LIST = "(SELECT value FROM json_each(?))";

/**
 * Inserts or updates many rows in one statement, since each call into expo-sqlite is a round trip.
 * The first column is the key.
 * @param {import("./connection.js").Sql} tx
 * @param {string} table
 * @param {string[]} columns
 * @param {object[]} rows a list or object in a column is stored as JSON
 * @param {object} [options]
 * @param {Record<string, (row: object) => unknown>} [options.derived] more columns, worked out from each row
 * @param {Record<string, string>} [options.onUpdate] SQL for the columns that an update doesn't just replace
 */
export async function upsertRows(tx, table, columns, rows, { derived = {}, onUpdate = {} } = {}) {
  if (rows.length === 0) return;
  const names = [...columns, ...Object.keys(derived)];
  const readers = [...columns.map((column) => (row) => row[column]), ...Object.values(derived)];
  const updates = names.slice(1).map((name) => `"${name}" = ${onUpdate[name] ?? `excluded."${name}"`}`);
  // Columns are read from a row twice as fast once it is binary JSON. OFFSET keeps SQLite from flattening
  // the subquery, which would convert the row again for each column.
  await tx.run(
    `WITH given AS (SELECT jsonb(value) AS cells FROM json_each(?) LIMIT -1 OFFSET 0)
     INSERT INTO ${table} (${names.map((name) => `"${name}"`)})
     SELECT ${names.map((_, at) => `cells ->> ${at}`)} FROM given
     WHERE true ON CONFLICT (${names[0]}) DO UPDATE SET ${updates}`,
    [JSON.stringify(rows.map((row) => readers.map((read) => read(row))))],
  );
}

/**
 * Reads a row's `awaitingColumn`, if it has one.
 * @param {object} row
 * @returns {object}
 */
export const withAwaiting = (row) => (row.awaiting ? { ...row, awaiting: JSON.parse(row.awaiting) } : row);

/**
 * Reads one page of a query.
 * @param {import("./connection.js").Sql} tx
 * @param {string} query with its `ORDER BY`
 * @param {unknown[]} params
 * @param {number} page from 0
 * @param {number} [size]
 * @returns {Promise<{ items: object[], more: boolean }>}
 */
export async function readPage(tx, query, params, page, size = 40) {
  const rows = await tx.all(`${query} LIMIT ? OFFSET ?`, [...params, size + 1, page * size]);
  return { items: rows.slice(0, size).map(withAwaiting), more: rows.length > size };
}

/** True of an entry or shift that a preceptor has rejected on this phone, until the server has checked that. */
export const REJECTED_ON_PHONE = `(status = 'signed_pending' AND signOffs ->> '$[#-1].decision' = 'reject')`;

/** True of a draft that was made of a rejected entry or shift, and has not been submitted since. */
export const REDRAFTED = `(status = 'draft' AND signOffs != '[]' AND signOffs ->> '$[#-1].disownedAt' IS NULL
  AND (SELECT value ->> 'status' FROM json_each(history) WHERE value ->> 'status' != 'draft'
    ORDER BY key DESC LIMIT 1) = 'rejected')`;

/**
 * A condition that an entry or shift has a rejection to answer. Saving it as a draft is no answer.
 * @param {string} table
 * @returns {string}
 */
export const standsRejected = (table) => `rowid IN (
  SELECT rowid FROM ${table} WHERE status = 'rejected' UNION ALL SELECT rowid FROM ${table} WHERE ${REDRAFTED})`;

/**
 * A column that gives a record's `syncState`. It is derived, so that it can't drift from the queue.
 * @param {string} id SQL for the record's id
 * @returns {string}
 */
export function syncStateOf(id) {
  return `CASE
    WHEN EXISTS (SELECT 1 FROM server_copies WHERE recordId = ${id} AND inConflict) THEN 'conflict'
    WHEN EXISTS (SELECT 1 FROM queue WHERE recordId = ${id} AND refused) THEN 'refused'
    WHEN EXISTS (SELECT 1 FROM queue WHERE recordId = ${id})
      OR EXISTS (SELECT 1 FROM uploads WHERE recordId = ${id} AND NOT mayBeSent) THEN 'queued'
    ELSE 'synced' END AS syncState`;
}

/**
 * SQL for the request to sign by e-mail that an entry or shift waits in, as JSON, or NULL. One that is still
 * queued stands in front of the server's.
 * @param {string} table
 * @returns {string}
 */
export const awaitingOf = (table) => `(CASE WHEN ${table}.status = 'submitted' THEN coalesce(
  (SELECT json_object('name', snapshot ->> 'name', 'email', snapshot ->> 'email', 'state', 'unsent',
     'signed', snapshot ->> 'decision' IS NOT NULL)
   FROM queue WHERE itemType = 'mailSignOff' AND seq = (SELECT max(seq) FROM queue WHERE recordId = ${table}.id)),
  json_set(${table}.awaiting, '$.signed', EXISTS (
    SELECT 1 FROM mail_sign_offs WHERE recordId = ${table}.id AND signOff ->> 'decision' IS NOT NULL
      AND signOff ->> 'email' = ${table}.awaiting ->> 'email'))) END)`;

/**
 * A column that gives a record's `awaiting` as JSON text, or `null`.
 * @param {string} table
 * @returns {string}
 */
export const awaitingColumn = (table) => `${awaitingOf(table)} AS awaiting`;
