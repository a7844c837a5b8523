import { LIST, upsertRows } from "./sql.js";

// What the phone would need if the server were restored from a backup. A deleted record keeps only its time.

/** @typedef {import("./connection.js").Sql} Sql */

/**
 * @typedef {object} Version
 * @property {string} updatedAt the server's, of the latest version that the phone's record is built on
 * @property {object | null} sealed the latest sealed copy, as it came. Accepted changes since are not in it.
 */

const LATEST = "max(updatedAt, excluded.updatedAt)";
const KEY = ["recordId", "recordType"];

/**
 * Notes the server copies that have become the phone's.
 * @param {Sql} tx
 * @param {import("./serverCopies.js").ServerCopy[]} copies
 */
export function noteCopies(tx, copies) {
  return upsertRows(tx, "server_versions", KEY, copies, {
    derived: {
      updatedAt: ({ copy }) => copy?.sealed?.updatedAt ?? "",
      sealed: ({ copy }) => (copy ? copy.sealed : "null"),
    },
    onUpdate: { updatedAt: LATEST, sealed: "coalesce(excluded.sealed, sealed)" },
  });
}

/**
 * Notes the times that the server gave to changes which it took.
 * @param {Sql} tx
 * @param {{ recordId: string, recordType: string, updatedAt: string }[]} changes
 */
export function noteAccepted(tx, changes) {
  return upsertRows(tx, "server_versions", [...KEY, "updatedAt"], changes, {
    onUpdate: { updatedAt: LATEST },
  });
}

/**
 * Keeps the sealed copies that were set aside behind unsent changes, which are not built on them.
 * @param {Sql} tx
 */
export function keepSealsSetAside(tx) {
  return tx.run(`
    INSERT INTO server_versions (recordId, recordType, updatedAt, sealed)
    SELECT recordId, recordType, '', copy ->> 'sealed' FROM server_copies WHERE copy ->> 'sealed' IS NOT NULL
    ON CONFLICT (recordId) DO UPDATE SET sealed = excluded.sealed`);
}

/**
 * The versions of those records that the server is known to have had.
 * @param {Sql} tx
 * @param {string[]} recordIds
 * @returns {Promise<Map<string, Version>>}
 */
export async function findVersions(tx, recordIds) {
  const rows = await tx.all(`SELECT * FROM server_versions WHERE recordId IN ${LIST}`, [
    JSON.stringify(recordIds),
  ]);
  return new Map(rows.map((row) => [row.recordId, { ...row, sealed: JSON.parse(row.sealed) }]));
}
