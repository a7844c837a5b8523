import { execFile } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { RuleError } from "@practicum-logbook/domain";
import Sqlite from "better-sqlite3";
import pg from "pg";

// These open the database by themselves, so that a backup taken before an upgrade migrates nothing.

/** @typedef {{ databaseUrl?: string, databaseFile: string }} Location */

// Most of a logbook is photos, and compressing them takes many times as long as copying them.
const DUMP_OPTIONS = ["--format=custom", "--compress=0"];

const refusal = (message) => new RuleError("backup", message);

// A file with the final name is always whole, and readable only by its owner.
async function writeNewFile(file, write) {
  const partial = `${file}.${process.pid}.partial`;
  fs.mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const handle = fs.openSync(partial, "wx", 0o600);
  try {
    await write(partial);
    fs.fsyncSync(handle);
    fs.renameSync(partial, file);
  } finally {
    fs.closeSync(handle);
    fs.rmSync(partial, { force: true });
  }
}

function readSqlite(file, work) {
  const source = new Sqlite(file, { fileMustExist: true });
  try {
    return work(source, source.prepare("select secretsFingerprint from installation").pluck().get());
  } catch (error) {
    throw refusal(`${file} could not be copied as a logbook's SQLite database: ${error.message}.`);
  } finally {
    source.close();
  }
}

// VACUUM INTO reads one snapshot, holds up no writer, and fails on a damaged page.
const copySqlite = (from, to) => readSqlite(from, (source) => source.prepare("vacuum into ?").run(to));

async function runTool(tool, options, environment) {
  try {
    return (await promisify(execFile)(tool, options, { env: { ...process.env, ...environment } })).stdout;
  } catch (error) {
    if (error.code === "ENOENT")
      throw refusal(`${tool} is not on the PATH. Install PostgreSQL's client tools.`);
    throw refusal(error.stderr.trim());
  }
}

function runPostgresTool(tool, databaseUrl, options) {
  // Other users of the machine can read a command's arguments, but not its environment.
  const url = new URL(databaseUrl);
  const password = url.password ? { PGPASSWORD: decodeURIComponent(url.password) } : {};
  url.password = "";
  return runTool(tool, ["--no-password", `--dbname=${url}`, ...options], password);
}

async function holdsTables({ databaseUrl, databaseFile }) {
  if (!databaseUrl) return [databaseFile, `${databaseFile}-wal`].some((file) => fs.existsSync(file));
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query("select to_regclass('installation') as found")).rows[0].found !== null;
  } finally {
    await client.end();
  }
}

/**
 * Checks that there is a logbook, without making an empty one as opening the database would.
 * @param {Location} location
 * @throws {RuleError} if there is none
 */
export async function assertLogbookExists(location) {
  if (!(await holdsTables(location)))
    throw refusal("There is no logbook here. Check DATA_DIR and DATABASE_URL.");
}

/**
 * Writes the database as it stands at one moment, photos and signatures included, to a new file.
 * @param {Location} location
 * @param {string} file
 * @throws {RuleError} if the file exists, or there is no logbook to copy
 */
export async function backUpDatabase(location, file) {
  if (fs.existsSync(file)) throw refusal(`${file} exists already. Choose another name.`);
  await assertLogbookExists(location);
  await writeNewFile(file, (partial) =>
    location.databaseUrl
      ? runPostgresTool("pg_dump", location.databaseUrl, [...DUMP_OPTIONS, `--file=${partial}`])
      : copySqlite(location.databaseFile, partial),
  );
}

/**
 * Tells whether a backup was made with certain secrets, without restoring it.
 * @param {Location} location
 * @param {string} file
 * @param {string} fingerprint
 * @returns {Promise<boolean>}
 * @throws {RuleError} if the file is no backup of this kind of database
 */
export async function backupMatches({ databaseUrl }, file, fingerprint) {
  if (!fs.existsSync(file)) throw refusal(`${file} does not exist.`);
  if (!databaseUrl) return readSqlite(file, (_source, stored) => stored === fingerprint);
  const options = ["--data-only", "--table=installation", "--file=-", path.resolve(file)];
  return (await runTool("pg_restore", options)).includes(fingerprint);
}

/**
 * Fills an empty database from a backup, wholly or not at all. It never overwrites.
 * @param {Location} location
 * @param {string} file
 * @throws {RuleError} if the database is not empty, or the file is no backup of this kind of database
 */
export async function restoreDatabase(location, file) {
  const { databaseUrl, databaseFile } = location;
  if (await holdsTables(location)) {
    const cure = databaseUrl ? "point DATABASE_URL at an empty database" : `move ${databaseFile}* elsewhere`;
    throw refusal(`A restore never overwrites a logbook. Stop the server, and ${cure}.`);
  }
  const options = ["--single-transaction", "--no-owner", "--no-privileges", path.resolve(file)];
  if (databaseUrl) await runPostgresTool("pg_restore", databaseUrl, options);
  else await writeNewFile(databaseFile, (partial) => copySqlite(file, partial));
}
