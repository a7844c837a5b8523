import path from "node:path";
import Sqlite from "better-sqlite3";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { newDataDir, removeData } from "../../testing/server.js";
import { selectRows } from "./bulk.js";
import { openDatabase, writeTransaction } from "./database.js";
import { connectionOf } from "./sqliteDriver.js";

let db, dataDir, compile;

beforeEach(async () => {
  compile = vi.spyOn(Sqlite.prototype, "prepare");
  dataDir = newDataDir();
  db = await openDatabase({ databaseFile: path.join(dataDir, "logbook.sqlite") });
  await db.schema.createTable("notes", (table) => table.text("text"));
});

afterEach(async () => {
  compile.mockRestore();
  await db.destroy();
  await removeData(dataDir);
});

test("a statement is compiled once, and keeps nothing of its last run", async () => {
  await db("notes").insert([{ text: "one" }, { text: "two" }]);
  compile.mockClear();
  const found = [await db("notes").where({ text: "one" }), await db("notes").where({ text: "two" })];

  expect(found).toEqual([[{ text: "one" }], [{ text: "two" }]]);
  expect(compile).toHaveBeenCalledTimes(1);
});

test("a limit is compiled as an expression, and holds for each value", async () => {
  await db("notes").insert([{ text: "one" }, { text: "two" }, { text: "three" }]);
  compile.mockClear();
  const firstOf = (count) => db("notes").orderBy("text").limit(count).pluck("text");

  expect([await firstOf(1), await firstOf(2)]).toEqual([["one"], ["one", "three"]]);
  expect(compile.mock.calls).toEqual([[expect.stringMatching(/limit \+\?$/)]]);
});

test("a transaction's connection is the one that it commits or rolls back", async () => {
  const failing = writeTransaction(db, async (trx) => {
    const connection = await connectionOf(trx);
    connection.prepare("insert into notes values ('one')").run();
    expect([connection.inTransaction, await trx("notes")]).toEqual([true, [{ text: "one" }]]);
    throw new Error("Rolled back.");
  });

  await expect(failing).rejects.toThrow("Rolled back.");
  expect(await db("notes")).toEqual([]);
});

test("rows that are read in bulk are those that Knex gives, before and after", async () => {
  const notes = [{ text: "one" }, { text: null }];
  await db("notes").insert(notes);
  const query = () => db("notes").limit(5);

  expect([await query(), await selectRows(db, query()), await query()]).toEqual([notes, notes, notes]);
});
