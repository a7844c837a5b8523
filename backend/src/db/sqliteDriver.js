// All that relies on how Knex drives better-sqlite3, beyond what either documents. Each point has a test beside
// this file, which fails if a new version of either changes it.

const STATEMENTS_KEPT = 300;

// Knex binds each limit, and SQLite compiles `limit ?` again whenever a value is bound. It compiles `limit +?` once.
const withFixedPlan = (sql) => sql.replaceAll(" limit ?", " limit +?");

/**
 * Makes a connection compile each statement once. Knex compiles afresh every time, which for a small sync costs
 * as much as running it.
 * @param {import("better-sqlite3").Database} connection
 */
export function reuseStatements(connection) {
  const compile = connection.prepare.bind(connection);
  const statements = new Map();
  connection.prepare = (sql) => {
    if (statements.size >= STATEMENTS_KEPT) statements.clear();
    if (!statements.has(sql)) statements.set(sql, compile(withFixedPlan(sql)));
    return statements.get(sql);
  };
}

/**
 * The connection that a transaction is running on.
 * @param {import("./database.js").Database} trx
 * @returns {Promise<import("better-sqlite3").Database>}
 */
export const connectionOf = (trx) => trx.client.acquireConnection();
