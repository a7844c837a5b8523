import path from "node:path";
import { expect, onTestFinished } from "vitest";
import { readSettings } from "../src/config/settings.js";
import { backUpDatabase, restoreDatabase } from "../src/db/backup.js";
import { openMail } from "../src/services/messaging/outbox.service.js";
import { anInstallation, runCommand } from "./cli.js";
import { aClass } from "./client.js";
import { environmentFor, movableClock, removeData, removeDatabase, startTestServer } from "./server.js";

/**
 * A class on a server that the real commands back up and restore. Its people's sessions follow the server.
 * `restore` takes the command's options and a step for while the server is down, and gives what was printed.
 * @param {{ logger?: object }} [options]
 */
export async function aRestorableClass({ logger } = {}) {
  const environment = await anInstallation();
  const { DATA_DIR: dataDir } = environment;
  const server = { clock: movableClock() };
  const start = async () =>
    Object.assign(server, await startTestServer({ dataDir, clock: server.clock, logger }));
  await start();
  onTestFinished(() => server.close());

  async function run(...words) {
    const { status, stdout, stderr } = await runCommand(environment, ...words);
    expect([status, stderr]).toEqual([0, ""]);
    return stdout;
  }

  return {
    ...(await aClass(server)),
    server,
    run,
    file: path.join(dataDir, "revocations.db"),
    backUp: (name = "monday") => run("backup", name),
    async restore({ name = "monday", options = [], meanwhile } = {}) {
      await server.close();
      await removeDatabase(dataDir);
      // On PostgreSQL, this makes the empty database.
      await environmentFor({ dataDir });
      await meanwhile?.();
      const printed = await run("restore", name, ...options);
      await start();
      return printed;
    },
    async restoreMails() {
      const rows = await server.context.db("mailOutbox").orderBy("id");
      return rows.map((row) => openMail(server.context, row)).filter(({ text }) => text.includes("restored"));
    },
  };
}

/** The same, but quicker, with no command and so only the database. `backUp` gives the function that restores. */
export async function aRewindableClass() {
  const clock = movableClock();
  const server = await startTestServer({ clock });
  const { dataDir } = server;
  const { settings } = server.context;
  onTestFinished(() => server.close().then(() => removeData(dataDir)));
  async function backUp() {
    await backUpDatabase(settings, `${dataDir}/backup`);
    return async () => {
      await server.close();
      await removeDatabase(dataDir);
      await restoreDatabase(readSettings(await environmentFor({ dataDir })), `${dataDir}/backup`);
      Object.assign(server, await startTestServer({ clock, dataDir }));
    };
  }
  return { ...(await aClass(server)), server, clock, backUp };
}
