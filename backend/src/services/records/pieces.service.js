import { DAY, RuleError } from "@practicum-logbook/domain";
import { writeTransaction } from "../../db/database.js";
import { findOwnFile } from "../../db/records/files.queries.js";
import {
  findUnfinishedFile,
  putUnfinishedFile,
  removeUnfinishedFile,
  removeUnfinishedFilesBefore,
} from "../../db/records/unfinishedFiles.queries.js";
import { sha256Hex } from "../../utils/crypto.js";
import { utcStamp } from "../../utils/time.js";
import { storeFiles } from "./files.service.js";

// A photo may come a piece at a time, so that a link that keeps failing loses only the piece on its way.

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../auth/session.service.js").User} User */

const UNFINISHED_PER_STUDENT = 10;
const KEPT_FOR = 30 * DAY;

/**
 * How many bytes of a photo the server has: all of them, if it is stored.
 * @param {Context} context
 * @param {User} student
 * @param {string} id
 * @returns {Promise<{ received: number }>}
 */
export async function countReceived({ db }, student, id) {
  const bytes =
    (await findOwnFile(db, student.id, id))?.bytes ?? (await findUnfinishedFile(db, student.id, id));
  return { received: bytes.length };
}

// If it can't be stored yet, as when the storage is full, its earlier pieces stay.
async function finish(context, student, { id, head }, bytes) {
  const forget = () => writeTransaction(context.db, (trx) => removeUnfinishedFile(trx, student.id, id));
  if (sha256Hex(bytes) !== id) {
    await forget();
    throw new RuleError("invalid_file", "The pieces don't make up the photo. Send it again from the start.");
  }
  const reply = await storeFiles(context, student, [bytes], head);
  if (!reply.reset) await forget();
  return { ...reply, received: bytes.length };
}

/**
 * Adds the next piece of a photo, and stores the photo with its last. A piece out of turn changes nothing.
 * @param {Context} context
 * @param {User} student
 * @param {{ id: string, size: number, offset: number, head?: string }} place `size` is the whole photo's
 * @param {Buffer[]} pieces the request's parts, of which there must be one
 * @returns {Promise<{ received: number }>} for the last piece, with what `storeFiles` gives
 */
export async function storePiece(context, student, place, pieces) {
  const { id, size, offset } = place;
  if (pieces.length !== 1 || offset + pieces[0].length > size)
    throw new RuleError("invalid", "Send one multipart part named file, which ends within the photo's size.");
  const kept = await findUnfinishedFile(context.db, student.id, id);
  if (offset !== kept.length) return countReceived(context, student, id);
  const bytes = Buffer.concat([kept, pieces[0]]);
  if (bytes.length === size) return finish(context, student, place, bytes);

  const now = context.clock.now();
  await writeTransaction(context.db, async (trx) => {
    await removeUnfinishedFilesBefore(trx, utcStamp(now - KEPT_FOR));
    const file = { studentId: student.id, id, updatedAt: utcStamp(now), bytes };
    await putUnfinishedFile(trx, file, UNFINISHED_PER_STUDENT);
  });
  return { received: bytes.length };
}
