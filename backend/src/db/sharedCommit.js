import { setImmediate as afterReadyRequests } from "node:timers/promises";
import { connectionOf } from "./sqliteDriver.js";

/** @typedef {import("./database.js").Database} Database */

// Each writer waits for its whole group, and no read runs meanwhile.
const MOST_WRITERS = 50;

const gathering = new WeakMap();

// When SQLite has rolled back by itself, Knex would report its own failed rollback in place of the cause.
async function transact(db, work) {
  let cause;
  const noting = async (trx) => {
    try {
      return await work(trx);
    } catch (error) {
      cause = error;
      throw error;
    }
  };
  return db.transaction(noting).catch((error) => Promise.reject(cause ?? error));
}

async function attempt(trx, work) {
  const [outcome] = await Promise.allSettled([transact(trx, work)]);
  // On a full or failing disk SQLite may roll back the whole transaction, with the others' work in it.
  if (!(await connectionOf(trx)).inTransaction) throw outcome.reason;
  return outcome;
}

async function commit(db, group) {
  await afterReadyRequests();
  if (gathering.get(db) === group) gathering.delete(db);
  return transact(db, async (trx) => {
    // Knex can't BEGIN IMMEDIATE, and SQLite waits for another process only if the first statement writes.
    await trx.raw("delete from write_lock where false");
    // A savepoint copies each page that changes, and a lone writer needs none.
    if (group.works.length === 1) return [{ status: "fulfilled", value: await group.works[0](trx) }];
    const outcomes = [];
    for (const work of group.works) outcomes.push(await attempt(trx, work));
    return outcomes;
  });
}

/**
 * Runs work that writes to SQLite. Writers that arrive together share one flush to disk: they run in turn, each
 * all or nothing, and none is answered before the commit.
 * @template T
 * @param {Database} db
 * @param {(trx: Database) => Promise<T>} work
 * @returns {Promise<T>}
 */
export async function inSharedCommit(db, work) {
  let group = gathering.get(db);
  if (!group || group.works.length === MOST_WRITERS) {
    group = { works: [] };
    gathering.set(db, group);
    group.outcomes = commit(db, group);
  }
  const place = group.works.push(work) - 1;
  const { status, value, reason } = (await group.outcomes)[place];
  if (status === "rejected") throw reason;
  return value;
}
