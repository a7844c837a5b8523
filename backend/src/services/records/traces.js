import { updateRows } from "../../db/bulk.js";
import { emptyLog } from "../../db/database.js";
import { removeUnusedPhotos } from "../../db/records/files.queries.js";
import {
  cutVerdicts,
  listKeptReplies,
  listMessagesAbout,
  removeUnfinishedFiles,
} from "../../db/records/redactions.queries.js";
import { cutSignedContents } from "../../db/signOff/signedContents.queries.js";

/**
 * @typedef {object} Cut what a redaction takes from the places beside its entry
 * @property {string} entryId
 * @property {string} studentId
 * @property {string} programId
 * @property {ReturnType<typeof import("@practicum-logbook/domain").cutterFor>} cutter
 * @property {(content: object) => object} cutSigned gives the fields that change in content that was signed
 */

// A message that changes gets a new place in the log, so that phones fetch it again.
async function cutMessages(trx, log, { entryId, studentId, cutter }) {
  for (const { id, title, body } of await listMessagesAbout(trx, studentId, entryId)) {
    const cut = { id, title: cutter.text(title), body: cutter.text(body) };
    if (cut.title === title && cut.body === body) continue;
    const { seq } = log.append({ studentId, action: "redact", recordType: "message", recordId: id });
    await updateRows(trx, "messages", ["id"], [cut]);
    await updateRows(
      trx,
      "messageRecipients",
      ["messageId", "studentId"],
      [{ messageId: id, studentId, seq }],
    );
  }
}

async function cutKeptReplies({ secrets }, trx, { entryId, programId, cutter, cutSigned }) {
  const cutCopy = (_key, value) =>
    value?.id === entryId && "narrative" in value
      ? { ...value, ...cutSigned(value), signOffs: value.signOffs.map(cutter.verdict) }
      : value;
  const replies = (await listKeptReplies(trx, programId)).flatMap((reply) => {
    const json = secrets.unseal(reply.sealed);
    return json.includes(entryId)
      ? { ...reply, sealed: secrets.seal(JSON.stringify(JSON.parse(json, cutCopy))) }
      : [];
  });
  await updateRows(trx, "keptReplies", ["userId", "key"], replies);
}

/**
 * Cuts what a redaction removed out of all else that the server holds about its entry. The caller saves the log.
 * @param {import("../../context.js").Context} context
 * @param {import("../../db/database.js").Database} trx
 * @param {import("../audit/trail.service.js").Log} log
 * @param {Cut} cut
 */
export async function cutTraces(context, trx, log, cut) {
  const { entryId, studentId, cutter, cutSigned } = cut;
  const photoIds = [...cutter.photoIds, ...(await cutSignedContents(trx, entryId, cutSigned))];
  await removeUnusedPhotos(trx, studentId, photoIds);
  await removeUnfinishedFiles(trx, studentId, photoIds);
  await cutVerdicts(trx, entryId, cutter.verdict);
  // Reference data holds the comments of rejections that never counted.
  log.resendReference(studentId);
  await cutMessages(trx, log, cut);
  await cutKeptReplies(context, trx, cut);
}

/**
 * Removes the old pages that SQLite's log keeps after a redaction. Call it once that has been committed.
 * @param {import("../../context.js").Context} context
 * @returns {Promise<void>}
 */
export const eraseTraces = ({ db }) => emptyLog(db);
