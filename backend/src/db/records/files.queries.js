import { FACULTY } from "@practicum-logbook/domain";
import { among, insertRows } from "../bulk.js";
import { isVisible } from "./visibleRecords.js";
import { visibleSignOffs } from "../signOff/signOffs.queries.js";

/** @typedef {import("../database.js").Database} Database */

export const PHOTO = "image/jpeg";
export const SIGNATURE = "image/svg+xml";

// The hash covers the student too. Naming them would make SQLite walk all their sign-offs.
const SIGNED_KEY = ["recordId", "contentHash"];

const filesAmong = (db, studentId, ids) =>
  db("files")
    .where({ studentId })
    .where(among(db, "id", ids));

/**
 * Which of some files a student has stored.
 * @param {Database} db
 * @param {string} studentId
 * @param {string[]} ids
 * @param {string} [mimeType] to count only photos or only signatures
 * @returns {Promise<Set<string>>}
 */
export async function findStoredFileIds(db, studentId, ids, mimeType) {
  const query = filesAmong(db, studentId, ids);
  if (mimeType) query.where({ mimeType });
  return new Set(await query.pluck("id"));
}

/**
 * How many bytes a student's files take.
 * @param {Database} db
 * @param {string} studentId
 * @returns {Promise<number>}
 */
export async function sumFileSizes(db, studentId) {
  return (await db("files").where({ studentId }).sum({ bytes: "size" }).first()).bytes ?? 0;
}

/**
 * Stores a student's files.
 * @param {Database} trx
 * @param {string} studentId
 * @param {{ id: string, mimeType: string, bytes: Buffer }[]} files
 */
export async function insertFiles(trx, studentId, files) {
  await trx("files").insert(files.map((file) => ({ ...file, studentId, size: file.bytes.length })));
}

/**
 * One of a student's files.
 * @param {Database} db
 * @param {string} studentId
 * @param {string} id
 * @returns {Promise<{ mimeType: string, bytes: Buffer } | undefined>}
 */
export function findOwnFile(db, studentId, id) {
  return db("files").where({ studentId, id }).first("mimeType", "bytes");
}

/**
 * Those of some signatures that a student has stored.
 * @param {Database} db
 * @param {string} studentId
 * @param {string[]} ids
 * @returns {Promise<{ id: string, bytes: Buffer }[]>}
 */
export function findOwnSignatures(db, studentId, ids) {
  return filesAmong(db, studentId, ids).where({ mimeType: SIGNATURE }).select("id", "bytes");
}

// The students whose sign-offs by mail have a file, as their signature or in what they signed.
function ownersByMail(db, programId, id) {
  const entered = () =>
    db("mailSignOffs")
      .join("mailRequests", "mailRequests.id", "requestId")
      .where({ programId })
      .select("mailSignOffs.studentId");
  return [
    entered().where({ signatureId: id }),
    entered()
      .join(
        "signedPhotos",
        Object.fromEntries(SIGNED_KEY.map((key) => [`signedPhotos.${key}`, `mailSignOffs.${key}`])),
      )
      .where({ fileId: id }),
  ];
}

/**
 * A photo or signature on a record or a sign-off that a member of staff may see.
 * @param {Database} db
 * @param {{ id: string, role: string, programId: string }} staff
 * @param {string} id
 * @returns {Promise<{ mimeType: string, bytes: Buffer } | undefined>}
 */
export function findVisibleFile(db, staff, id) {
  const owners = db("recordPhotos")
    .where({ fileId: id })
    .whereExists(isVisible(db, staff, "recordPhotos.recordId"))
    .select("studentId")
    .unionAll([
      db("signOffs")
        .where({ signatureId: id })
        .whereExists(isVisible(db, staff, "signOffs.recordId"))
        .select("studentId"),
      visibleSignOffs(db, staff).where({ signatureId: id }).select("studentId"),
      db("signedPhotos")
        .where({ fileId: id })
        .whereExists(
          visibleSignOffs(db, staff)
            .where(
              Object.fromEntries(SIGNED_KEY.map((key) => [`signOffs.${key}`, db.ref(`signedPhotos.${key}`)])),
            )
            .select("signOffs.id"),
        )
        .select("studentId"),
      ...(FACULTY.includes(staff.role) ? ownersByMail(db, staff.programId, id) : []),
    ]);
  return db("files").where({ id }).whereIn("studentId", owners).first("mimeType", "bytes");
}

/**
 * Stores which photos some of a student's entries now use, and removes the photos that none uses any more,
 * unless somebody signed them.
 * @param {Database} trx
 * @param {string} studentId
 * @param {{ recordId: string, dropped: string[], after: string[] }[]} changes
 */
export async function relinkPhotos(trx, studentId, changes) {
  const recordIds = changes.map(({ recordId }) => recordId);
  await trx("recordPhotos")
    .where(among(trx, "recordId", recordIds))
    .delete();
  const links = changes.flatMap(({ recordId, after }) =>
    [...new Set(after)].map((fileId) => ({ recordId, fileId, studentId })),
  );
  await insertRows(trx, "recordPhotos", links);

  const droppedIds = changes.flatMap(({ dropped }) => dropped);
  await removeUnusedPhotos(trx, studentId, droppedIds);
}

/**
 * Removes those of some photos that no entry uses and nobody signed.
 * @param {Database} trx
 * @param {string} studentId
 * @param {string[]} ids
 */
export async function removeUnusedPhotos(trx, studentId, ids) {
  await filesAmong(trx, studentId, ids)
    .where({ mimeType: PHOTO })
    .whereNotExists(trx("recordPhotos").where({ fileId: trx.ref("files.id"), studentId }))
    .whereNotExists(trx("signedPhotos").where({ fileId: trx.ref("files.id"), studentId }))
    .delete();
}
