import path from "node:path";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { newDataDir, removeData } from "../../testing/server.js";
import { openDatabase, writeTransaction } from "./database.js";

async function aNotebook() {
  const folder = newDataDir();
  const databaseFile = path.join(folder, "notes.db");
  const db = await openDatabase({ databaseFile });
  await db.raw("create table notes (text text)");
  const outsider = new Sqlite(databaseFile, { readonly: true });
  onTestFinished(async () => {
    outsider.close();
    await db.destroy();
    await removeData(folder);
  });
  return {
    db,
    write: (text, then = () => text) =>
      writeTransaction(db, async (trx) => then(await trx("notes").insert({ text }))),
    committed: () => outsider.prepare("select text from notes").pluck().all(),
  };
}

const refuse = () => Promise.reject(new Error("Refused."));

test("of writers that arrive together, one that fails leaves nothing, and the others keep their work", async () => {
  const { write, committed } = await aNotebook();

  const outcomes = await Promise.allSettled([write("first"), write("second", refuse), write("third")]);

  expect(outcomes).toMatchObject([
    { value: "first" },
    { reason: { message: "Refused." } },
    { value: "third" },
  ]);
  expect(committed()).toEqual(["first", "third"]);
});

test("a lone writer that fails leaves nothing", async () => {
  const { write, committed } = await aNotebook();

  await expect(write("alone", refuse)).rejects.toThrow("Refused.");

  expect(committed()).toEqual([]);
});

test("many writers are stored in order, and none is answered before its work is committed", async () => {
  const { write, committed } = await aNotebook();
  const texts = Array.from({ length: 60 }, (_, at) => `note ${at}`);

  const seen = await Promise.all(texts.map(async (text) => (await write(text), committed().includes(text))));

  expect(seen).not.toContain(false);
  expect(committed()).toEqual(texts);
});

test("when the disk fills, exactly the writers that were told of success have their work stored", async () => {
  const { db, write, committed } = await aNotebook();
  // SQLite takes this as "no more pages than there are now".
  await db.raw("pragma max_page_count = 1");

  const outcomes = await Promise.allSettled([write("before"), write("x".repeat(500_000)), write("after")]);

  expect(outcomes[1].reason).toMatchObject({ code: "SQLITE_FULL" });
  expect(committed()).toEqual(outcomes.map(({ value }) => value).filter(Boolean));
  await write("later");
  expect(committed()).toContain("later");
});
