import { contentOf, cutterFor, groupBy, nextStatus, REMOVED, removedFrom } from "@practicum-logbook/domain";
import { listSignedVersions } from "../../../db/records/redactions.queries.js";
import { listCountedSignOffs, listRedactedOfDeleted } from "../../../db/records/remains.queries.js";
import { keptBy, newsIn } from "./mergeCopies.js";
import { sealedCopy } from "./seals.js";

// A deleted entry has no copy to carry its redaction through a restore. So phones are given its remains:
// a sealed draft, made of what was signed of it, and marked `deleted`. `signedIn` names the sign-off on those words.

/** @typedef {import("../../../db/database.js").Database} Database */

const byEntry = (rows) => groupBy(rows, ({ recordId }) => recordId);

function redactionsIn(contents) {
  const redactions = contents.flatMap((content) => content.redactions ?? []);
  return [...new Map(redactions.map((redaction) => [redaction.id, redaction])).values()];
}

const stepOf = ({ id, decision, signedAt, preceptorName }) => ({
  status: nextStatus("submitted", decision),
  at: signedAt,
  actorName: preceptorName,
  signOffId: id,
});

function remainsOf(student, versions, signOffs) {
  const { recordId, deletedAt, redactedAt, content: latest, contentHash } = versions.at(-1);
  const contents = versions.map(({ content }) => content);
  return {
    ...latest,
    id: recordId,
    studentId: student.id,
    deleted: true,
    signedIn: signOffs.findLast((signOff) => signOff.contentHash === contentHash)?.id,
    status: "draft",
    score: null,
    revision: 1,
    updatedAt: [deletedAt, redactedAt].sort().at(-1),
    redactions: redactionsIn(contents),
    signOffs: signOffs.map(({ recordId: _recordId, contentHash: _contentHash, ...signOff }) => ({
      ...signOff,
      verified: true,
    })),
    history: [...signOffs.map(stepOf), { status: "draft", at: deletedAt, actorName: student.name }],
  };
}

/**
 * The sealed remains of a student's deleted entries that have been redacted.
 * @param {import("../../../config/secrets.js").Secrets} secrets
 * @param {Database} db
 * @param {{ id: string, name: string }} student
 * @returns {Promise<object[]>}
 */
export async function listRemains(secrets, db, student) {
  const redacted = byEntry(await listRedactedOfDeleted(db, student.id));
  if (redacted.size === 0) return [];
  const signOffs = byEntry(await listCountedSignOffs(db, redacted.keys()));
  return Array.from(redacted, ([id, versions]) =>
    sealedCopy(secrets, "entry", remainsOf(student, versions, signOffs.get(id) ?? [])),
  );
}

/**
 * The sealed remains of an entry that has just been deleted. If nothing of it was signed, they have no words or photos.
 * @param {import("../../../config/secrets.js").Secrets} secrets
 * @param {Database} db
 * @param {string} programId
 * @param {object} copy its last
 * @returns {Promise<object>}
 */
export async function remainsOfCopy(secrets, db, programId, copy) {
  const versions = await listSignedVersions(db, programId, copy.id);
  const versionIn = (signOff) => versions.find(({ contentHash }) => contentHash === signOff?.contentHash);
  const signOff = (await listCountedSignOffs(db, [copy.id])).findLast(versionIn);
  const signed = versionIn(signOff) ?? versions.at(-1);
  const content = signed ? contentOf("entry", signed.content) : { narrative: REMOVED, photoIds: [] };
  return sealedCopy(secrets, "entry", { ...copy, ...content, deleted: true, signedIn: signOff?.id });
}

/**
 * Loads what is needed to take the remains of entries that the backup has as deleted too.
 * @param {Database} trx
 * @param {import("../loadPush.js").Push} push
 * @param {object[]} copies all that are handed back
 * @returns {Promise<(remains: object) => void>} makes the redactions that what was signed lacks
 */
export async function openRemains(trx, { student, changes }, copies) {
  const { id: studentId, programId } = student;
  const signed = new Map();
  for (const { id } of copies.filter(({ deleted }) => deleted))
    signed.set(id, await listSignedVersions(trx, programId, id));
  return (remains) => {
    const contents = signed.get(remains.id).map(({ content }) => content);
    const missed = newsIn(remains, { redactions: redactionsIn(contents) }, "redactions");
    if (contents.length === 0 || missed.length === 0) return;
    const cutter = cutterFor(contents.map((content) => removedFrom(content, remains)));
    const cutSigned = (content) => ({
      ...keptBy(content, remains),
      redactions: redactionsIn([content, { redactions: missed }]),
    });
    const detail = missed.at(-1).reason;
    changes.log.append({ studentId, action: "redact", recordType: "entry", recordId: remains.id, detail });
    changes.addRemains(remains);
    changes.cutTraces({ entryId: remains.id, studentId, programId, cutter, cutSigned });
  };
}
