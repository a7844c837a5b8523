import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { setImmediate, setTimeout } from "node:timers/promises";
import { call, spawnTestServer, startTestServer } from "../../backend/testing/server.js";

/**
 * The real server, with the things that go wrong with one: faults, kills and restores.
 * @param {{ dataDir: string, clock: object, ownProcess?: boolean }} options only a process of its own can be killed
 * @returns {Promise<object>}
 */
export async function startFaultyServer({ dataDir, clock, ownProcess }) {
  const databaseFile = join(dataDir, "logbook.sqlite");
  const logLines = [];
  const logger = { info: (line) => logLines.push(line), error: (line, error) => console.error(line, error) };
  let running;

  const server = {
    dataDir,
    logLines,
    restores: 0,
    async start() {
      const port = server.url && Number(new URL(server.url).port);
      running = await (ownProcess ? spawnTestServer : startTestServer)({ dataDir, port, clock, logger });
      server.url = running.url;
    },
    stop: () => (ownProcess ? running.kill() : running.close()),
    kill: () => running.kill("SIGKILL"),
    settings: () => running.context.settings,
    failNext: (path, fault, times = 1) => call(server, "POST /demo/faults", { body: { path, fault, times } }),
    async backUp() {
      const file = join(dataDir, "backup");
      await running.context.db.raw("VACUUM INTO ?", [file]);
      const backup = readFileSync(file);
      rmSync(file);
      return backup;
    },
    async restore(backup) {
      server.restores += 1;
      await server.stop();
      // Lets clients see that their kept-alive connections have closed.
      await setTimeout(5).then(setImmediate).then(setImmediate);
      for (const ending of ["-wal", "-shm"]) rmSync(databaseFile + ending, { force: true });
      writeFileSync(databaseFile, backup);
      await server.start();
    },
    auditActions: (recordId) =>
      running.context.db("events").where({ recordId }).orderBy("seq").pluck("action"),
  };
  await server.start();
  return server;
}
