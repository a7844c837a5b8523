import fs from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import knex from "knex";
import pg from "pg";
import { inSharedCommit } from "./sharedCommit.js";
import { reuseStatements } from "./sqliteDriver.js";

const MIGRATIONS = fileURLToPath(new URL("migrations", import.meta.url));
const MIGRATION_LOCK = 7_201_027;
const BUSY_TIMEOUT_MS = 20_000;
// The write-ahead log is copied at SQLite's usual size. A commit does that itself only if it grows far past it.
const LOG_PAGES = { usual: 1000, most: 4000 };
const PAGE_BYTES = 4096;
const ATTEMPTS = 4;
// A deadlock, or a row that a parallel transaction inserted first: the next attempt sees its outcome.
const WORTH_RETRYING = new Set(["40P01", "23505"]);

const followUps = new WeakMap();

/** @typedef {import("knex").Knex} Database a connection pool or a transaction */

/**
 * Tells which of the two databases this is.
 * @param {Database} db
 * @returns {boolean}
 */
export const isPostgres = (db) => db.client.dialect === "postgresql";

async function retrying(shouldRetry, work) {
  for (let attempt = 1; ; attempt++) {
    try {
      return await work();
    } catch (error) {
      if (attempt === ATTEMPTS || !shouldRetry(error)) throw error;
      await sleep(Math.random() * 50 * attempt);
    }
  }
}

function sqliteConfig(filename) {
  fs.mkdirSync(path.dirname(filename), { recursive: true, mode: 0o700 });
  const prepare = (connection) => {
    connection.pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
    connection.pragma("journal_mode = WAL");
    connection.pragma("synchronous = FULL");
    connection.pragma(`wal_autocheckpoint = ${LOG_PAGES.most}`);
    // A deleted draft's text would outlast its row in a part of the log that is seldom reused.
    connection.pragma(`journal_size_limit = ${LOG_PAGES.usual * PAGE_BYTES}`);
    connection.pragma("foreign_keys = ON");
    connection.pragma("secure_delete = ON");
    connection.exec("create table if not exists write_lock (id integer)");
    reuseStatements(connection);
  };
  // Switching a new file to WAL ignores the busy timeout, so two first starts can collide.
  // Knex takes the callback, and Node 24 warns if a promise is returned too.
  const afterCreate = (connection, done) => {
    retrying(
      ({ code }) => code === "SQLITE_BUSY",
      () => prepare(connection),
    ).then(() => done(), done);
  };
  return {
    client: "better-sqlite3",
    connection: { filename },
    useNullAsDefault: true,
    pool: { afterCreate },
  };
}

function postgresConfig(connectionString) {
  // Counts, sums and millisecond times come back as numbers, as they do from SQLite.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return { client: "pg", connection: { connectionString }, pool: { min: 0, max: 10 } };
}

function commit(db, work) {
  if (!isPostgres(db)) return inSharedCommit(db, work);
  return retrying(
    ({ code }) => WORTH_RETRYING.has(code),
    () => db.transaction(work),
  );
}

/**
 * Runs work that writes, all or nothing. It may be run again, so it must change nothing but the database.
 * On PostgreSQL, lock students (through the log) before any other row but a request's key.
 * Given a transaction, the work becomes part of it.
 * @template T
 * @param {Database} db
 * @param {(trx: Database) => Promise<T>} work
 * @returns {Promise<T>}
 */
export async function writeTransaction(db, work) {
  if (db.isTransaction) return work(db);
  let committed;
  const outcome = await commit(db, (trx) => work((committed = trx)));
  for (const step of followUps.get(committed) ?? []) await step(db);
  return outcome;
}

/**
 * Runs a part of a transaction that may fail without the rest.
 * @param {Database} trx
 * @param {(part: Database) => Promise<void>} work
 */
export async function withSavepoint(trx, work) {
  let saved;
  await trx.transaction((part) => work((saved = part)));
  for (const step of followUps.get(saved) ?? []) afterCommit(trx, step);
}

/**
 * Has `writeTransaction` take a step once it has committed, and before it returns.
 * @param {Database} trx
 * @param {(db: Database) => Promise<void>} step
 */
export function afterCommit(trx, step) {
  followUps.set(trx, [...(followUps.get(trx) ?? []), step]);
}

/**
 * Runs several reads on one snapshot.
 * @template T
 * @param {Database} db
 * @param {(trx: Database) => Promise<T>} work
 * @returns {Promise<T>}
 */
export function readTransaction(db, work) {
  return db.transaction(work, isPostgres(db) ? { isolationLevel: "repeatable read", readOnly: true } : {});
}

/**
 * Copies SQLite's write-ahead log into its database once it is full, so that no commit has to. What is in
 * the log is on disk already. PostgreSQL does this by itself.
 * @param {Database} db
 */
export async function checkpoint(db) {
  if (isPostgres(db)) return;
  const [{ log: pages }] = await db.raw("pragma wal_checkpoint(noop)");
  if (pages >= LOG_PAGES.usual) await db.raw("pragma wal_checkpoint(passive)");
}

/**
 * Copies all of SQLite's write-ahead log into its database, and cuts the log to nothing.
 * @param {Database} db if it is a transaction, this waits for its commit
 */
export async function emptyLog(db) {
  if (db.isTransaction) afterCommit(db, emptyLog);
  else if (!isPostgres(db)) await db.raw("pragma wal_checkpoint(truncate)");
}

/**
 * Connects to PostgreSQL if there is a URL for it, else to the SQLite file, and migrates.
 * @param {{ databaseUrl?: string, databaseFile: string }} settings
 * @returns {Promise<Database>}
 */
export async function openDatabase({ databaseUrl, databaseFile }) {
  const config = databaseUrl ? postgresConfig(databaseUrl) : sqliteConfig(databaseFile);
  // Without compileSqlOnError, a failed query's message holds no narrative or token.
  const db = knex({ ...config, compileSqlOnError: false });
  try {
    await writeTransaction(db, async (trx) => {
      if (isPostgres(db)) await trx.raw("select pg_advisory_xact_lock(?)", [MIGRATION_LOCK]);
      await trx.migrate.latest({ directory: MIGRATIONS, disableTransactions: true });
    });
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
