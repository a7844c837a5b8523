import { existsSync, readFileSync } from "node:fs";
import { isPostgres } from "../src/db/database.js";
import { openRevocationsFile } from "../src/db/revocations/revocationsFile.js";

async function everyValue(db) {
  const tables = await db("pg_tables").where({ schemaname: "public" }).pluck("tablename");
  const rows = (await Promise.all(tables.map((table) => db(table)))).flat();
  return rows
    .flatMap(Object.values)
    .map((value) => (Buffer.isBuffer(value) ? value : Buffer.from(String(value))));
}

const everyFile = ({ databaseFile }) =>
  [databaseFile, `${databaseFile}-wal`].filter(existsSync).map((file) => readFileSync(file));

/**
 * Tells whether a server holds some text or bytes: in SQLite's files or PostgreSQL's rows, or encrypted in either.
 * @param {{ context: object }} server
 * @param {string | Buffer} needle
 * @returns {Promise<boolean>}
 */
export async function serverHolds({ context: { db, secrets, settings } }, needle) {
  const file = await openRevocationsFile(settings.revocationsFile);
  const tables = [db("keptReplies"), db("mailOutbox"), db("revocations"), file("revocations")];
  const sealed = (
    await Promise.all(tables.map((table) => table.whereNot({ sealed: "" }).pluck("sealed")))
  ).flat();
  await file.destroy();
  const stored = isPostgres(db) ? await everyValue(db) : everyFile(settings);
  return [...stored, ...sealed.map((text) => Buffer.from(secrets.unseal(text)))].some((bytes) =>
    bytes.includes(needle),
  );
}
