import { textsOf } from "@practicum-logbook/domain";
import { findDeletions, findRecords } from "../../db/records/records.queries.js";
import { listSignedVersions } from "../../db/records/redactions.queries.js";
import { contentHashOf, newServerId } from "../../utils/crypto.js";
import { marksOf } from "./removedWords.js";

/**
 * @typedef {object} Job one redaction, as it goes through a patient's entries
 * @property {import("../../context.js").Context} context
 * @property {import("./changeSet.js").ChangeSet} changes
 * @property {string} studentId
 * @property {{ id: string, programId: string }} author of the student's messages
 * @property {{ byId: string, byName: string, reason: string }} ruling
 */

/** @typedef {{ entryId: string, record?: object }} Target an entry, with no `record` if it has gone */

/** Tells whether two versions of an entry have the same words and photos. */
export const isSame = (one, other) =>
  one.narrative === other.narrative && one.photoIds.join() === other.photoIds.join();

function redactRecord(changes, record, redaction, { cutter, cutEntry }, event) {
  const { copy } = record;
  const told = cutEntry(copy);
  // A plain hash confirms a guess at the text, so there is one only where a signature may still count.
  const hashes = copy.status === "submitted" && {
    before: contentHashOf("entry", copy),
    after: contentHashOf("entry", { ...copy, ...told }),
  };
  const redactions = [...(copy.redactions ?? []), { ...redaction, ...hashes }];
  changes.revise(record, { ...told, redactions, signOffs: copy.signOffs.map(cutter.verdict) }, event);
}

/**
 * Redacts one entry and all that is about it, and tells its student.
 * @param {Job} job
 * @param {Target} target
 * @param {{ cutter: object, cutEntry: Function, cutSigned: Function, patient?: object }} cuts `patient` is
 *   the cutter for the patient's other entries, if the redaction starts from this one
 * @returns {object} the redaction. Each entry's has an id of its own, by which a phone knows that it has acted on it.
 */
export function applyCuts({ context, changes, studentId, author, ruling }, { entryId, record }, cuts) {
  const { byId, byName, reason } = ruling;
  // A phone takes a version that is dated after a redaction to have been missed by it. A record's time can be a
  // little ahead of the clock, so the redaction is dated no earlier than the version that it cuts.
  const at = [changes.log.serverAt, record?.copy.updatedAt ?? ""].sort().at(-1);
  const redaction = { id: newServerId(), at, byId, byName, reason };
  redaction.marks = marksOf(context, entryId, cuts.cutter);
  if (cuts.patient) redaction.patientMarks = marksOf(context, entryId, cuts.patient);
  const about = { recordType: "entry", recordId: entryId };
  const event = { action: "redact", detail: reason, actorId: byId };
  if (record) redactRecord(changes, record, redaction, cuts, event);
  else changes.log.append({ ...about, ...event, studentId });
  const cutSigned = (content) => {
    const told = cuts.cutSigned(content);
    return isSame(content, told) ? {} : { ...told, redactions: [...(content.redactions ?? []), redaction] };
  };
  changes.cutTraces({ entryId, studentId, programId: author.programId, cutter: cuts.cutter, cutSigned });
  changes.addMessage({
    kind: "feedback",
    author,
    studentIds: [studentId],
    title: `Redacted by ${byName}`,
    body: reason,
    about,
    redactionId: redaction.id,
  });
  return redaction;
}

/**
 * Loads those of some entries that are, or were, the student's.
 * @param {import("../../db/database.js").Database} trx
 * @param {Job} job
 * @param {string[]} ids
 * @returns {Promise<(Target & { versions: object[] })[]>} `versions` are its copy and what was signed of it
 */
export async function loadRelated(trx, { studentId, author }, ids) {
  const isOwn = (held) => held.studentId === studentId;
  const records = (await findRecords(trx, ids)).filter(
    (one) => one.recordType === "entry" && isOwn(one.copy),
  );
  const targets = [
    ...records.map((record) => ({ entryId: record.copy.id, record })),
    ...(await findDeletions(trx, ids)).filter(isOwn).map(({ recordId }) => ({ entryId: recordId })),
  ];
  for (const target of targets) {
    const signed = await listSignedVersions(trx, author.programId, target.entryId);
    target.versions = [...signed.map(({ content }) => content), target.record?.copy].filter(Boolean);
  }
  return targets;
}

/**
 * Cuts one of the same patient's other entries. It is marked as redacted only if it says something that was removed.
 * @param {Job} job
 * @param {Target & { versions: object[] }} target
 * @param {ReturnType<typeof import("@practicum-logbook/domain").cutterFor>} cutter
 */
export function cutRelated(job, target, cutter) {
  const { changes, studentId, author } = job;
  const { entryId, versions } = target;
  const isCut = ({ signOffs = [], ...content }) =>
    !isSame(content, cutter.told(content)) ||
    signOffs.flatMap(textsOf).some((said) => said !== cutter.text(said));
  if (versions.some(isCut)) applyCuts(job, target, { cutter, cutEntry: cutter.told, cutSigned: cutter.told });
  else changes.cutTraces({ entryId, studentId, programId: author.programId, cutter, cutSigned: () => ({}) });
}

/**
 * Cuts a version of a related entry that is older than one which a restore lost. It gains no redaction, revision or
 * time, since any of those would make it win over that later version.
 * @param {Job} job
 * @param {Required<Target>} target
 * @param {ReturnType<typeof import("@practicum-logbook/domain").cutterFor>} cutter
 */
export function cutSuperseded({ changes, studentId, author, ruling }, { entryId, record }, cutter) {
  const { copy } = record;
  const cut = { ...copy, ...cutter.told(copy), signOffs: copy.signOffs.map(cutter.verdict) };
  changes.replace(record, cut, { action: "redact", detail: ruling.reason, actorId: ruling.byId });
  changes.cutTraces({ entryId, studentId, programId: author.programId, cutter, cutSigned: cutter.told });
}
