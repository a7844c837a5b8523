import { isPostgres } from "./database.js";
import { connectionOf } from "./sqliteDriver.js";

// Knex's multi-row insert is slow and capped at 500 rows on SQLite. These take any number of rows, which
// must share their keys and hold only text, numbers and null. Call the writers inside a transaction.

const quote = (name) => `"${name}"`;
const listOf = (columns) => columns.map(quote).join(", ");
const postgresRows = (table) => `json_populate_recordset(null::${quote(table)}, ?::json)`;

async function runForEach(trx, sql, rows, columns) {
  const statement = (await connectionOf(trx)).prepare(sql);
  for (const row of rows) statement.run(...columns.map((column) => row[column]));
}

function conflictClause({ replaceBy: key, unlessStored }, columns) {
  if (unlessStored) return "on conflict do nothing";
  if (!key) return "";
  const changes = columns.filter((column) => !key.includes(column)).map(quote);
  return `on conflict (${listOf(key)}) do update set ${changes.map((name) => `${name} = excluded.${name}`)}`;
}

/**
 * Inserts rows.
 * @param {import("./database.js").Database} trx
 * @param {string} table
 * @param {object[]} rows
 * @param {{ replaceBy?: string[], unlessStored?: boolean }} [options] for a row that is stored already: a unique
 *   key by which it is updated, or that it is left as it is
 */
export async function insertRows(trx, table, rows, options = {}) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const insert = (source) =>
    `insert into ${quote(table)} (${listOf(columns)}) ${source} ${conflictClause(options, columns)}`;
  if (isPostgres(trx)) {
    await trx.raw(insert(`select ${listOf(columns)} from ${postgresRows(table)}`), [JSON.stringify(rows)]);
  } else {
    await runForEach(trx, insert(`values (${columns.map(() => "?")})`), rows, columns);
  }
}

/**
 * Updates rows, each with its own values.
 * @param {import("./database.js").Database} trx
 * @param {string} table
 * @param {string[]} key the columns that find a row; its other columns are set
 * @param {object[]} rows
 */
export async function updateRows(trx, table, key, rows) {
  if (rows.length === 0) return;
  const changed = Object.keys(rows[0]).filter((column) => !key.includes(column));
  const update = (valueOf, from) => {
    const changes = changed.map((column) => `${quote(column)} = ${valueOf(column)}`);
    const match = key.map((column) => `${quote(table)}.${quote(column)} = ${valueOf(column)}`);
    return `update ${quote(table)} set ${changes} ${from} where ${match.join(" and ")}`;
  };
  if (isPostgres(trx)) {
    const sql = update((column) => `given.${quote(column)}`, `from ${postgresRows(table)} given`);
    await trx.raw(sql, [JSON.stringify(rows)]);
  } else {
    const sql = update(() => "?", "");
    await runForEach(trx, sql, rows, [...changed, ...key]);
  }
}

/**
 * Runs a query that gives many rows. better-sqlite3 makes arrays much faster than objects.
 * @param {import("./database.js").Database} db
 * @param {import("knex").Knex.QueryBuilder} query which binds only text and numbers
 * @returns {Promise<object[]>}
 */
export async function selectRows(db, query) {
  if (isPostgres(db)) return query;
  if (!db.isTransaction) return db.transaction((trx) => selectRows(trx, query));
  const { sql, bindings } = query.toSQL().toNative();
  const statement = (await connectionOf(db)).prepare(sql);
  const columns = statement.columns().map(({ name }) => name);
  function rowOf(values) {
    const row = {};
    for (let at = 0; at < columns.length; at++) row[columns[at]] = values[at];
    return row;
  }
  try {
    return statement.raw(true).all(bindings).map(rowOf);
  } finally {
    // Knex may run the same statement later.
    statement.raw(false);
  }
}

/**
 * A condition for `where` that a text column is one of any number of values.
 * @param {import("./database.js").Database} db
 * @param {string} column
 * @param {Iterable<string>} values
 * @returns {import("knex").Knex.Raw}
 */
export function among(db, column, values) {
  return isPostgres(db)
    ? db.raw("?? = any(?::text[])", [column, [...values]])
    : db.raw("?? in (select value from json_each(?))", [column, JSON.stringify([...values])]);
}
