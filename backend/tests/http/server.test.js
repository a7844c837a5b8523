import fs from "node:fs";
import path from "node:path";
import { hashPin } from "@practicum-logbook/domain";
import { expect, onTestFinished, test, vi } from "vitest";
import { mailedCode } from "../../testing/client.js";
import { aClass } from "../../testing/fixture.js";
import { call, newDataDir, removeData, startTestServer } from "../../testing/server.js";
import { changeOf, entryOf, pull, push, signed, submitEntries } from "../../testing/work.js";
import { readSettings } from "../../src/config/settings.js";
import { nodeCrypto } from "../../src/utils/crypto.js";

function scratchDir() {
  const dataDir = newDataDir();
  onTestFinished(() => removeData(dataDir));
  return dataDir;
}

async function start({ dataDir = scratchDir(), ...options } = {}) {
  const server = await startTestServer({ dataDir, ...options });
  onTestFinished(server.close);
  return server;
}

function aLogger() {
  const lines = [];
  return { lines, info: (line) => lines.push(line), error: (line, error) => lines.push(line, error?.stack) };
}

async function dumpOf({ db, settings }) {
  if (!settings.databaseUrl) {
    return ["", "-wal"].map((ending) => fs.readFileSync(settings.databaseFile + ending, "latin1")).join();
  }
  const tables = await db("pg_tables").where({ schemaname: "public" }).pluck("tablename");
  return JSON.stringify(await Promise.all(tables.map((table) => db(table))));
}

test("data, sessions and PINs outlast a restart", async () => {
  const dataDir = scratchDir();
  const first = await startTestServer({ dataDir });
  const { student, preceptor } = await aClass(first);
  const item = await signed(student, preceptor, (await submitEntries(student, 1))[0]);
  await first.close();

  student.server = await start({ dataDir });

  expect(await push(student, item)).toMatchObject([{ record: { status: "verified" } }]);
});

test("the secrets are for the owner's eyes, and the database won't start with others", async () => {
  const { dataDir, context } = await start();
  const environment = { SECRETS_FILE: path.join(dataDir, "other.json") };

  expect(fs.statSync(context.settings.secretsFile).mode & 0o777).toBe(0o600);
  await expect(startTestServer({ dataDir, environment })).rejects.toThrow(/other secrets/);
});

test("a wrong setting is named", () => {
  expect(() => readSettings({ PORT: "eighty", DATABASE_URL: "mysql://db" })).toThrow(
    /PORT: .*DATABASE_URL: /,
  );
});

test("stopping lets a running request finish", async () => {
  const server = await startTestServer({ dataDir: scratchDir() });
  const { student } = await aClass(server);
  const held = await server.context.db.transaction();
  await held("users").where({ id: student.id }).update({ lastSyncAt: null });
  const running = push(student, changeOf(entryOf(student)));
  await vi.waitFor(() =>
    expect(server.context.db.client.pool.numPendingAcquires() + server.context.db.client.pool.numUsed()).toBe(
      2,
    ),
  );

  const stopped = server.close();
  await held.commit();

  expect(await running).toMatchObject([{ result: "accepted" }]);
  await stopped;
});

test("no PIN, code or token is in the database or the log, and no narrative in the log", async () => {
  const logger = aLogger();
  const server = await start({ logger });
  const { student, preceptor } = await aClass(server);
  const chosen = { ...preceptor, pin: "730518" };
  await preceptor.ask("PUT /staff/pin", { pin: chosen.pin });
  const [entry] = await submitEntries(student, 1);
  expect(await push(student, await signed(student, chosen, entry))).toMatchObject([{ result: "accepted" }]);
  const code = await mailedCode(server, student.email);

  const [dump, log] = [await dumpOf(server.context), logger.lines.join("\n")];

  expect(dump).toContain(entry.narrative);
  expect(log).toContain("POST /sync/push 200");
  expect(log).not.toContain(entry.narrative);
  const tokens = [
    await hashPin(nodeCrypto, chosen.id, chosen.pin),
    student.sessionToken,
    student.refreshToken,
  ];
  for (const token of tokens) expect((dump + log).includes(token)).toBe(false);
  // Six digits turn up inside hashes by chance.
  for (const digits of [chosen.pin, code])
    expect(new RegExp(`(?<![\\da-f])${digits}(?![\\da-f])`).test(dump + log)).toBe(false);
});

test("a fault in the middle of a push stores nothing, and tells neither caller nor log what was in it", async () => {
  const logger = aLogger();
  const server = await start({ logger });
  const { student } = await aClass(server);
  const entry = entryOf(student);
  await server.context.db.schema.renameTable("recordPhotos", "mislaid");

  const reply = await student.call("POST /sync/push", {
    items: [changeOf({ ...entry, photoIds: ["a".repeat(64)] })],
  });

  expect(reply).toMatchObject({ status: 500, error: { code: "server_error" } });
  expect(logger.lines.join()).toContain("POST /sync/push failed");
  expect(logger.lines.join()).not.toContain(entry.id);
  expect(await pull(student)).toMatchObject({ entries: [], head: "0." });
});

test("an unknown address gets the failure envelope", async () => {
  expect(await call(await start(), "GET /nothing")).toMatchObject({
    status: 404,
    error: { code: "not_found" },
  });
});
