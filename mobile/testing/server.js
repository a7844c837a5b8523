import { rmSync } from "node:fs";
import { join } from "node:path";
import { setImmediate, setTimeout } from "node:timers/promises";
import { readSettings } from "../../backend/src/config/settings.js";
import { openContext } from "../../backend/src/context.js";
import { backUpDatabase, restoreDatabase } from "../../backend/src/db/backup.js";
import { finishRestore } from "../../backend/src/services/revocations/replay.service.js";
import { runCommand } from "../../backend/testing/cli.js";
import {
  call,
  environmentFor,
  removeDatabase,
  spawnTestServer,
  startTestServer,
} from "../../backend/testing/server.js";

async function restoreWhole(settings, file, clock) {
  await restoreDatabase(settings, file);
  const context = await openContext(settings, { clock });
  await finishRestore(context, {}).finally(() => context.db.destroy());
}

const WITHOUT_A_PROCESS = { backup: backUpDatabase, restore: restoreWhole };

/**
 * The real server, with the things that go wrong with one: faults, kills and restores.
 * @param {{ dataDir: string, clock: object, ownProcess?: boolean, realCommands?: boolean }} options only a
 *   process of its own can be killed; `realCommands` runs `backup` and `restore`, and not only what they call
 * @returns {Promise<object>}
 */
export async function startFaultyServer({ dataDir, clock, ownProcess, realCommands }) {
  let backups = 0;
  const logLines = [];
  const logger = { info: (line) => logLines.push(line), error: (line, error) => console.error(line, error) };
  let running;

  async function operate(command, file) {
    const environment = await environmentFor({ dataDir });
    if (!realCommands) return WITHOUT_A_PROCESS[command](readSettings(environment), file, clock);
    const { status, stderr } = await runCommand(environment, command, file);
    if (status !== 0) throw new Error(`${command} failed: ${stderr}`);
  }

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
    context: () => running.context,
    async backUp() {
      const file = join(dataDir, `backup-${(backups += 1)}`);
      await operate("backup", file);
      return file;
    },
    /** With `losesRulings` the revocations file goes too, so that only phones can bring them back. */
    async restore(backup, { losesRulings = false } = {}) {
      server.restores += 1;
      await server.stop();
      // Lets clients see that their kept-alive connections have closed.
      await setTimeout(5).then(setImmediate).then(setImmediate);
      await removeDatabase(dataDir);
      if (losesRulings)
        rmSync(readSettings(await environmentFor({ dataDir })).revocationsFile, { force: true });
      await operate("restore", backup);
      await server.start();
    },
    auditActions: (recordId) =>
      running.context.db("events").where({ recordId }).orderBy("seq").pluck("action"),
  };
  await server.start();
  return server;
}
