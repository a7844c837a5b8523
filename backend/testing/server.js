import { fork } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import pg from "pg";
import { readSettings } from "../src/config/settings.js";
import { startDemo } from "../src/demo/index.js";
import { sha256Hex } from "../src/utils/crypto.js";

export { call, createProgram, signIn } from "./client.js";

const { TEST_DATABASE_URL, APP_DIR, SITE_DIR } = process.env;

const databaseNameOf = (dataDir) => `test_${sha256Hex(dataDir).slice(0, 16)}`;

async function onPostgres(work) {
  const admin = new pg.Client(TEST_DATABASE_URL);
  await admin.connect();
  try {
    await work(admin);
  } finally {
    await admin.end();
  }
}

// Each data folder has a database of its own, so that opening the folder again finds the same data.
async function databaseUrlFor(dataDir) {
  const name = databaseNameOf(dataDir);
  await onPostgres(async (admin) => {
    await admin.query("select pg_advisory_lock(hashtext($1))", [name]);
    const { rowCount } = await admin.query("select 1 from pg_database where datname = $1", [name]);
    if (rowCount === 0) await admin.query(`create database ${name}`);
  });
  return Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href;
}

/**
 * The settings of a test server, as environment variables.
 * @param {{ dataDir?: string, port?: number, environment?: object }} options
 * @returns {Promise<object>}
 */
export async function environmentFor({ dataDir = newDataDir(), port = 0, environment }) {
  return {
    APP_DIR,
    SITE_DIR,
    DATA_DIR: dataDir,
    PORT: port,
    DATABASE_URL: TEST_DATABASE_URL && (await databaseUrlFor(dataDir)),
    LOG_LEVEL: "error",
    SIGN_IN_CALLS_PER_ADDRESS: 1_000_000,
    MAIL_PER_MINUTE: 1_000_000,
    MIN_FREE_DISK_MB: 1,
    ...environment,
  };
}

/**
 * Makes an empty folder for a server's data.
 * @returns {string}
 */
export const newDataDir = () => fs.mkdtempSync(path.join(os.tmpdir(), "logbook-test-"));

/**
 * Removes a stopped server's folder and database.
 * @param {string} dataDir
 */
export async function removeData(dataDir) {
  await removeDatabase(dataDir);
  fs.rmSync(dataDir, { recursive: true, force: true });
}

/**
 * Removes a stopped server's database, as an operator does before a restore.
 * @param {string} dataDir
 */
export async function removeDatabase(dataDir) {
  for (const ending of ["", "-wal", "-shm"])
    fs.rmSync(path.join(dataDir, `logbook.sqlite${ending}`), { force: true });
  if (!TEST_DATABASE_URL) return;
  await onPostgres((admin) => admin.query(`drop database if exists ${databaseNameOf(dataDir)} with (force)`));
}

/**
 * A clock that runs with the real one, and can be moved.
 * @returns {{ now: () => number, advance: (ms: number) => void, set: (moment: number) => void }}
 */
export function movableClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    advance: (ms) => void (offset += ms),
    set: (moment) => void (offset = moment - Date.now()),
  };
}

/**
 * Starts the real server in this process, with the /demo routes and no demo data. It uses SQLite, or
 * PostgreSQL when TEST_DATABASE_URL is set. Starting it again on the same folder reopens the data.
 * @param {{ dataDir?: string, port?: number, clock?: object, logger?: object, environment?: object }} [options]
 * @returns {Promise<{ url: string, dataDir: string, context: object, close: () => Promise<void> }>}
 */
export async function startTestServer({ clock, logger, ...options } = {}) {
  const settings = readSettings(await environmentFor(options));
  return { ...(await startDemo(settings, { clock, logger, seed: false })), dataDir: settings.dataDir };
}

/**
 * Starts the same server in a process of its own.
 * @param {{ dataDir?: string, port?: number, environment?: object, execArgv?: string[] }} [options]
 * @returns {Promise<{ url: string, dataDir: string, pid: number, kill: (signal?: string) => Promise<void> }>}
 *   `kill` resolves once the process has gone
 */
export async function spawnTestServer({ execArgv = [], ...options } = {}) {
  const environment = await environmentFor(options);
  const child = fork(new URL("serverProcess.js", import.meta.url), [JSON.stringify(environment)], {
    execArgv,
  });
  const exited = once(child, "exit");
  const [url] = await Promise.race([once(child, "message"), exited.then(() => [])]);
  if (!url) throw new Error("The test server stopped while starting.");
  return {
    url,
    dataDir: environment.DATA_DIR,
    pid: child.pid,
    async kill(signal = "SIGTERM") {
      child.kill(signal);
      await exited;
    },
  };
}
