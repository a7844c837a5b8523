import { LIST, upsertRows } from "../sql.js";

// What the phone would need if the server were restored from a backup.

/** @typedef {import("../connection.js").Sql} Sql */

/**
 * @typedef {object} Version
 * @property {string} updatedAt the server's, of the latest version that the phone's record is built on
 * @property {object | null} sealed the latest sealed copy, as it came. Accepted changes since are not in it.
 */

const LATEST = "max(updatedAt, excluded.updatedAt)";
// A deleted record keeps only its time, unless its copy holds a rejection or a redaction, which outlast it.
const OUTLASTS_RECORD = `sealed ->> 'status' != 'verified'
  AND (sealed ->> '$.signOffs[0]' IS NOT NULL OR sealed ->> '$.redactions[0]' IS NOT NULL)`;
const SEALED = `iif(excluded.sealed = 'null' AND ${OUTLASTS_RECORD}, sealed, coalesce(excluded.sealed, sealed))`;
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
    onUpdate: { updatedAt: LATEST, sealed: SEALED },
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
 * Lets go of an entry's sealed copy if it is from before a redaction, unless a restored server may need it back.
 * @param {Sql} tx
 * @param {{ entryId: string, redactionId: string }} redaction
 */
export function forgetUnredactedCopy(tx, { entryId, redactionId }) {
  return tx.run(
    `UPDATE server_versions SET sealed = NULL WHERE recordId = ?
     AND NOT EXISTS (SELECT 1 FROM json_each(sealed, '$.redactions') WHERE value ->> 'id' = ?)
     AND recordId NOT IN (SELECT recordId FROM unconfirmed WHERE copy IS NOT 'null')`,
    [entryId, redactionId],
  );
}

/**
 * Keeps the sealed remains of deleted entries, in place of any copy that lacks one of their redactions.
 * @param {Sql} tx
 * @param {object[]} remains
 */
export async function keepRemains(tx, remains) {
  const ids = remains.map(({ id }) => id);
  const versions = await findVersions(tx, ids);
  const isKnown = (entryId, { id }) =>
    versions.get(entryId)?.sealed?.redactions?.some((known) => known.id === id);
  const news = remains.filter(({ id, redactions }) => !redactions.every((one) => isKnown(id, one)));
  const copies = news.map((sealed) => ({ recordType: "entry", recordId: sealed.id, copy: { sealed } }));
  await noteCopies(tx, copies);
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
