import { readSignaturePath, RuleError } from "@practicum-logbook/domain";
import { writeTransaction } from "../../db/database.js";
import {
  findOwnFile,
  findOwnSignatures,
  findStoredFileIds,
  findVisibleFile,
  insertFiles,
  PHOTO,
  SIGNATURE,
  sumFileSizes,
} from "../../db/records/files.queries.js";
import { assertMayChange } from "../sync/changeLimit.js";
import { sha256Hex } from "../../utils/crypto.js";
import { locateMark, markOf, openLog } from "../audit/trail.service.js";
import { notFound, Refusal } from "../../utils/refusal.js";

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../auth/session.service.js").User} User */

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
// A sign-off waits for its signature, so photos must not be able to leave it no room.
const ROOM_FOR_SIGNATURES = 1.1;

// The bytes decide what a file is. The name and type that came with it are ignored.
function mimeTypeOf(bytes) {
  if (bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) return PHOTO;
  if (readSignaturePath(bytes.toString("latin1")) !== null) return SIGNATURE;
  throw new RuleError("invalid_file", "A file must be a JPEG photo or a signature from the app.");
}

async function assertRoom({ settings }, trx, studentId, files) {
  const needed = files.reduce((total, { bytes }) => total + bytes.length, await sumFileSizes(trx, studentId));
  const share = files.every(({ mimeType }) => mimeType === SIGNATURE) ? ROOM_FOR_SIGNATURES : 1;
  if (needed <= settings.studentStorageBytes * share) return;
  const message = "Your photo storage on the server is full. Ask your coordinator for more.";
  throw new Refusal("tooLarge", "storage_full", message);
}

/**
 * Stores a student's photos and signatures, all or none. One that is stored already changes nothing.
 * @param {Context} context
 * @param {User} student
 * @param {Buffer[]} uploads
 * @param {string} [knownHead] the latest `head` that the client has seen
 * @returns {Promise<{ files: { id: string }[], head: string } | { reset: true, head: string }>}
 */
export async function storeFiles(context, student, uploads, knownHead) {
  if (uploads.length === 0) throw new RuleError("invalid", "Send each file as a multipart part named file.");
  const files = uploads.map((bytes) => ({ id: sha256Hex(bytes), mimeType: mimeTypeOf(bytes), bytes }));
  const byId = new Map(files.map((file) => [file.id, file]));

  return writeTransaction(context.db, async (trx) => {
    const log = await openLog(context, trx, [student.id], student);
    const head = log.headOf(student.id);
    if ((await locateMark(trx, head, knownHead)) === null) return { reset: true, head: markOf(head) };

    const stored = await findStoredFileIds(trx, student.id, [...byId.keys()]);
    const fresh = [...byId.values()].filter(({ id }) => !stored.has(id));
    if (fresh.length > 0) {
      await assertMayChange(context, trx, head);
      await assertRoom(context, trx, student.id, fresh);
      await insertFiles(trx, student.id, fresh);
      for (const { id } of fresh) {
        log.append({ studentId: student.id, action: "upload", recordType: "file", recordId: id });
      }
      await log.save();
    }
    return { files: files.map(({ id }) => ({ id })), head: markOf(head) };
  });
}

/**
 * Which of some files the server lacks for a student.
 * @param {Context} context
 * @param {User} student
 * @param {string[]} ids
 * @returns {Promise<{ missing: string[] }>}
 */
export async function findMissingFiles({ db }, student, ids) {
  const stored = await findStoredFileIds(db, student.id, ids);
  return { missing: ids.filter((id) => !stored.has(id)) };
}

/**
 * Some of a student's signatures. An id that names none of theirs is left out.
 * @param {Context} context
 * @param {User} student
 * @param {string[]} ids
 * @returns {Promise<{ signatures: { id: string, svg: string }[] }>}
 */
export async function readSignatures({ db }, student, ids) {
  const files = await findOwnSignatures(db, student.id, ids);
  return { signatures: files.map(({ id, bytes }) => ({ id, svg: bytes.toString() })) };
}

/**
 * A file, for the student who sent it and for staff who may see a record that uses it.
 * @param {Context} context
 * @param {User} user
 * @param {string} id
 * @returns {Promise<{ mimeType: string, bytes: Buffer }>}
 */
export async function readFile({ db }, user, id) {
  const file = await (user.role === "student" ? findOwnFile(db, user.id, id) : findVisibleFile(db, user, id));
  if (!file) throw notFound("file");
  return file;
}
