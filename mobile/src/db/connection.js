import { migrate } from "./migrate.js";
import { explainFullStorage } from "./storageError.js";

/**
 * @typedef {object} Sql
 * @property {(sql: string, params?: unknown[]) => Promise<unknown>} run
 * @property {(sql: string, params?: unknown[]) => Promise<object[]>} all
 * @property {(sql: string, params?: unknown[]) => Promise<object | undefined>} get
 */

/**
 * @typedef {object} Database
 * @property {<T>(work: (tx: Sql) => Promise<T>) => Promise<T>} read runs queries with no write between them
 * @property {<T>(work: (tx: Sql) => Promise<T>, topic?: string | null) => Promise<T>} transaction
 *   tells subscribers the topic once it has committed, unless that is `null`
 * @property {() => Promise<void>} lengthenLog before a series of large transactions
 * @property {() => Promise<void>} shortenLog copies a lengthened log to the database. What it holds is on disk already.
 * @property {() => Promise<void>} rebuild writes the files afresh, with no trace of what was changed or deleted
 * @property {(listener: (topic: string) => void) => () => void} subscribe
 * @property {() => Promise<void>} close
 */

// Entries pack badly into pages of the usual 4 KB. A database that exists keeps the size that it has.
// FULL, because the phone tells the student "saved" and its battery may die the next moment.
// A bulk insert copies each page that it changes to temporary storage, which in a file slows a long download.
const PRAGMAS = `
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA busy_timeout = 5000;
  PRAGMA cache_size = -16000;
  PRAGMA temp_store = MEMORY;
`;

// Each large commit rewrites most of the index of ids. A longer log copies that to the database less often.
const LONG_LOG = "PRAGMA wal_autocheckpoint = 16000";
const USUAL_LOG = "PRAGMA wal_autocheckpoint = 1000; PRAGMA wal_checkpoint(TRUNCATE)";

async function rollBack(driver) {
  try {
    await driver.exec("ROLLBACK");
  } catch (error) {
    // SQLite rolls back by itself when the disk is full.
    if (!/no transaction is active/.test(error.message)) throw error;
  }
}

/**
 * Opens a student's database and brings it up to date. All work takes turns on one connection,
 * because expo-sqlite lets overlapping transactions roll each other back.
 * @param {{ open: (name: string) => Promise<object> }} sqlite
 * @param {string} name
 * @returns {Promise<Database>}
 */
export async function openDatabase(sqlite, name) {
  const driver = await sqlite.open(name);
  const listeners = new Set();
  const sql = {
    run: (text, params = []) => driver.run(text, params),
    all: (text, params = []) => driver.all(text, params),
    get: async (text, params = []) => (await driver.all(text, params))[0],
  };

  let lastTurn = Promise.resolve();
  function takeTurn(work) {
    const result = lastTurn.then(work);
    lastTurn = Promise.allSettled([result]).then(() => undefined);
    return result;
  }

  async function commit(work) {
    try {
      await driver.exec("BEGIN IMMEDIATE");
      const result = await work(sql);
      await driver.exec("COMMIT");
      return result;
    } catch (error) {
      await rollBack(driver);
      throw explainFullStorage(error);
    }
  }

  try {
    await driver.exec(PRAGMAS);
    await migrate(driver, commit);
  } catch (error) {
    await driver.close();
    throw error;
  }

  let isLogLong = false;
  return {
    read: (work) => takeTurn(() => work(sql)),
    async transaction(work, topic = "logbook") {
      const result = await takeTurn(() => commit(work));
      if (topic) listeners.forEach((listener) => listener(topic));
      return result;
    },
    async lengthenLog() {
      isLogLong = true;
      await takeTurn(() => driver.exec(LONG_LOG));
    },
    async shortenLog() {
      if (!isLogLong) return;
      isLogLong = false;
      await takeTurn(() => driver.exec(USUAL_LOG));
    },
    rebuild: () => takeTurn(() => driver.exec("VACUUM; PRAGMA wal_checkpoint(TRUNCATE)")),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => takeTurn(() => driver.close()),
  };
}
