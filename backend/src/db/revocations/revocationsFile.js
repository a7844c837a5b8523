import fs from "node:fs";
import path from "node:path";
import { RuleError } from "@practicum-logbook/domain";
import knex from "knex";

// The file is a SQLite database of its own, so each write is flushed and whole, and processes can share it.

/** @typedef {import("../database.js").Database} Database */

const SET_UP = [
  "pragma secure_delete = on",
  `create table if not exists revocations
    (seq integer primary key, id text unique, kind text, userId text, recordId text, at integer, sealed text)`,
  "create index if not exists revocations_at on revocations (at)",
  "create table if not exists updated (id integer primary key, at integer, fileId text)",
];

const unusable = (file, { message }) =>
  new RuleError(
    "bad_revocations",
    `${file} can't be used (${message.split(" - ").at(-1)}). ` +
      "If it is damaged, move it away. Otherwise point REVOCATIONS_FILE at a place that the server can write to.",
  );

/**
 * Opens the revocations file, making it if need be. Close it with `destroy()`. Begin no transaction on it:
 * another request of this process would block while it waited for the lock.
 * @param {string} file
 * @param {{ check?: boolean }} [options] `check` reads it all, to find any damage now
 * @returns {Promise<Database>}
 * @throws {RuleError} if it is damaged, or can't be made
 */
export async function openRevocationsFile(file, { check } = {}) {
  const copy = knex({
    client: "better-sqlite3",
    connection: { filename: file },
    useNullAsDefault: true,
    compileSqlOnError: false,
  });
  try {
    fs.mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
    fs.closeSync(fs.openSync(file, "a", 0o600));
    for (const statement of SET_UP) await copy.raw(statement);
    if (check && (await copy.raw("pragma integrity_check(1)"))[0].integrity_check !== "ok")
      throw new Error("it fails SQLite's check");
    return copy;
  } catch (error) {
    await copy.destroy();
    throw unusable(file, error);
  }
}

// A copy of a file is another file to the system, whatever its name and dates.
function idOf(file) {
  const { ino, birthtimeNs } = fs.statSync(file, { bigint: true });
  return `${ino} ${birthtimeNs}`;
}

/**
 * When the file was last brought up to date.
 * @param {Database} copy
 * @param {string} file its path
 * @returns {Promise<{ updatedAt: number, isDuplicate: boolean }>} `updatedAt` is 0 if never. `isDuplicate` if it
 *   was made from the file that a server wrote to, which may have had more since.
 */
export async function findUpdate(copy, file) {
  const update = await copy("updated").first();
  return { updatedAt: update?.at ?? 0, isDuplicate: Boolean(update) && update.fileId !== idOf(file) };
}

/**
 * Notes that the file has all that the database had at a time.
 * @param {Database} copy
 * @param {string} file its path
 * @param {number} at
 */
export async function saveUpdate(copy, file, at) {
  await copy("updated")
    .insert({ id: 1, at, fileId: idOf(file) })
    .onConflict("id")
    .merge();
}
