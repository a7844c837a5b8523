import { contentOf, writtenDate } from "@practicum-logbook/domain";
import { among, insertRows } from "../bulk.js";

// What signers decided on, kept whatever becomes of the record. A sign-off finds its content by its record
// and `contentHash`. Apart from the record itself, these two tables are the only place that holds it.

/** @typedef {import("../database.js").Database} Database */
/** @typedef {{ recordType: "entry" | "shift", contentHash: string, copy: object }} Signed */

function toRow({ recordType, contentHash, copy }) {
  const when = copy.occurredAt ?? copy.start;
  return {
    recordId: copy.id,
    contentHash,
    recordType,
    studentId: copy.studentId,
    type: copy.type ?? null,
    skillId: copy.skillId ?? null,
    date: when ? writtenDate(when) : null,
    content: JSON.stringify(contentOf(recordType, copy)),
  };
}

const photoRows = ({ contentHash, copy: { id: recordId, studentId, photoIds } }) =>
  [...new Set(photoIds)].map((fileId) => ({ recordId, contentHash, fileId, studentId }));

/**
 * Keeps contents, and holds on to their photos. One that is kept already is left as it is.
 * @param {Database} trx
 * @param {Signed[]} signed
 */
export async function keepSignedContents(trx, signed) {
  if (signed.length === 0) return;
  const fresh = new Map(signed.map((one) => [one.contentHash, one]));
  const recordIds = signed.map(({ copy }) => copy.id);
  const kept = await trx("signedContents")
    .where(among(trx, "recordId", recordIds))
    .pluck("contentHash");
  for (const contentHash of kept) fresh.delete(contentHash);
  await insertRows(trx, "signedContents", [...fresh.values()].map(toRow));
  await insertRows(trx, "signedPhotos", [...fresh.values()].flatMap(photoRows));
}

/**
 * The start of a query for sign-offs with their student's name, and their content where it is known.
 * @param {Database} db
 * @param {import("knex").Knex.QueryBuilder} [signOffs] other rows of that shape and name
 * @returns {import("knex").Knex.QueryBuilder}
 */
export function signOffsWithContent(db, signOffs = db("signOffs")) {
  const shared = ["recordId", "contentHash", "recordType", "studentId"];
  const on = Object.fromEntries(shared.map((column) => [`signedContents.${column}`, `signOffs.${column}`]));
  return signOffs.join("users", "users.id", "signOffs.studentId").leftJoin("signedContents", on);
}

/**
 * Cuts text and photos out of all that was signed of an entry.
 * @param {Database} trx
 * @param {string} recordId
 * @param {(content: object) => { narrative: string, photoIds: string[] }} cut gives what stays
 * @returns {Promise<string[]>} the photos that were cut out
 */
export async function cutSignedContents(trx, recordId, cut) {
  const dropped = [];
  for (const { contentHash, content } of await trx("signedContents").where({ recordId })) {
    const before = JSON.parse(content);
    const after = { ...before, ...cut(before) };
    await trx("signedContents")
      .where({ recordId, contentHash })
      .update({ content: JSON.stringify(after), redactedAt: after.redactions?.at(-1).at ?? null });
    await trx("signedPhotos").where({ recordId, contentHash }).whereNotIn("fileId", after.photoIds).delete();
    dropped.push(...before.photoIds.filter((id) => !after.photoIds.includes(id)));
  }
  return dropped;
}
