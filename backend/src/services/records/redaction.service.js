import { assertNoProblems, cutterFor, removedFrom, RuleError } from "@practicum-logbook/domain";
import { writeTransaction } from "../../db/database.js";
import { findRecords, findVisibleRecords } from "../../db/records/records.queries.js";
import { findSignedHash, listSignedVersions } from "../../db/records/redactions.queries.js";
import { contentHashOf, newServerId } from "../../utils/crypto.js";
import { notFound, Refusal } from "../../utils/refusal.js";
import { keptBy } from "../sync/restores/mergeCopies.js";
import { openChangeSet } from "./changeSet.js";
import { listRelatedIds } from "./relatedEntries.js";
import { marksOf } from "./removedWords.js";

const isSame = (one, other) =>
  one.narrative === other.narrative && one.photoIds.join() === other.photoIds.join();
const saidIn = ({ comment, answers }) => JSON.stringify([comment, answers]);
const wordsOf = ({ narrative }) => new Set(narrative.split(/\s+/));

// `visible` is the entry's copy, unless it is a draft again or has gone.
async function findVersions(trx, staff, entryId) {
  const [record] = await findVisibleRecords(trx, staff, [entryId]);
  const visible = record?.recordType === "entry" ? record.copy : null;
  const signed = await listSignedVersions(trx, staff.programId, entryId);
  if (!visible && signed.length === 0) throw notFound("entry");
  return { visible, signed, studentId: (visible ?? signed[0]).studentId };
}

function closestTo(request, contents) {
  const kept = wordsOf(request);
  const shared = (content) => [...wordsOf(content)].filter((word) => kept.has(word)).length;
  return contents.reduce((best, content) => (shared(content) > shared(best) ? content : best));
}

// The version that the caller read, and made their narrative from.
async function findSource(trx, { visible, signed }, request) {
  const { entryId, signOffId, revision } = request;
  if (signOffId) {
    const hash = await findSignedHash(trx, entryId, signOffId);
    const version = signed.find(({ contentHash }) => contentHash === hash);
    if (!version) throw notFound("sign-off");
    return version.content;
  }
  if (!visible)
    return closestTo(
      request,
      signed.map(({ content }) => content),
    );
  if (visible.revision === revision) return visible;
  throw new Refusal("conflict", "conflict", "This entry has changed since you read it. Load it again.");
}

function assertOnlyRemoves(source, { narrative, photoIds }) {
  // Naming another photo would let staff open one that belongs to a draft.
  if (!photoIds.every((id) => source.photoIds.includes(id))) {
    throw new RuleError("invalid", "A redaction can remove photos, but not add them.");
  }
  if (source.type === "journal" && !narrative.trim()) {
    assertNoProblems("invalid", { narrative: "A journal can't be left empty. Write [removed] instead." });
  }
}

// Earlier versions may spell a name otherwise, or hold one that the student has since taken out. So unless the
// caller named one version, they keep only what the caller kept.
function planCuts({ visible, signed }, source, request) {
  const own = cutterFor([removedFrom(source, request)]);
  const ofSource = (content, cut) =>
    content.narrative === source.narrative ? { ...cut, narrative: request.narrative } : cut;
  const cutEntry = (content) => ofSource(content, own.told(content));
  const cutSigned = request.signOffId ? cutEntry : (content) => ofSource(content, keptBy(content, request));
  const versions = [visible ?? source, ...signed.map(({ content }) => content)];
  if (versions.every((content) => isSame(content, cutSigned(content)))) {
    throw new RuleError("unchanged", "Nothing has been removed yet.");
  }
  const cutter = cutterFor(versions.map((content) => removedFrom(content, cutSigned(content))));
  return { own, cutter, cutEntry, cutSigned };
}

function redactRecord(context, changes, record, redaction, { cutter, cutEntry }) {
  const { copy } = record;
  const told = cutEntry(copy);
  // A plain hash confirms a guess at the text, so there is one only where a signature may still count.
  const hashes = copy.status === "submitted" && {
    before: contentHashOf("entry", copy),
    after: contentHashOf("entry", { ...copy, ...told }),
  };
  const marks = marksOf(context, copy.id, cutter.passages);
  const redactions = [...(copy.redactions ?? []), { ...redaction, ...hashes, marks }];
  const fields = { ...told, redactions, signOffs: copy.signOffs.map(cutter.verdict) };
  changes.revise(record, fields, { action: "redact", detail: redaction.reason, actorName: redaction.byName });
}

// Each entry's redaction has an id of its own, by which a phone knows that it has acted on it.
function applyCuts({ context, changes, staff, studentId, reason }, { entryId, record }, cuts) {
  const redaction = { id: newServerId(), at: changes.log.serverAt, byName: staff.name, reason };
  const about = { recordType: "entry", recordId: entryId };
  if (record) redactRecord(context, changes, record, redaction, cuts);
  else changes.log.append({ ...about, studentId, action: "redact", detail: reason });
  const cutSigned = (content) => {
    const told = cuts.cutSigned(content);
    return isSame(content, told) ? {} : { ...told, redactions: [...(content.redactions ?? []), redaction] };
  };
  changes.cutTraces({ entryId, studentId, programId: staff.programId, cutter: cuts.cutter, cutSigned });
  changes.addMessage({
    kind: "feedback",
    author: staff,
    studentIds: [studentId],
    title: `Redacted by ${staff.name}`,
    body: reason,
    about,
    redactionId: redaction.id,
  });
  return redaction;
}

// One of the same patient's other entries is marked as redacted only if it says something that was removed.
async function cutRelated(trx, job, entry, cutter) {
  const { changes, studentId } = job;
  const { programId } = job.staff;
  const isCut = ({ signOffs = [], ...content }) =>
    !isSame(content, cutter.told(content)) ||
    signOffs.some((signOff) => saidIn(signOff) !== saidIn(cutter.verdict(signOff)));
  const ids = await listRelatedIds(trx, studentId, entry, cutter.photoIds);
  const records = new Map((await findRecords(trx, ids)).map((record) => [record.copy.id, record]));
  for (const entryId of ids) {
    const record = records.get(entryId);
    const signed = await listSignedVersions(trx, programId, entryId);
    const owner = record?.recordType === "entry" ? record.copy : signed[0];
    if (owner?.studentId !== studentId) continue;
    const contents = [...signed.map(({ content }) => content), ...(record ? [record.copy] : [])];
    if (contents.some(isCut))
      applyCuts(job, { entryId, record }, { cutter, cutEntry: cutter.told, cutSigned: cutter.told });
    else changes.cutTraces({ entryId, studentId, programId, cutter, cutSigned: () => ({}) });
  }
}

/**
 * Removes a patient's details from an entry and from all that was signed of it, and tells its student. If the
 * entry is a draft again, the same words and photos go from the draft, which the caller still can't see. They also
 * go from the same patient's other entries.
 * @param {import("../../context.js").Context} context
 * @param {import("../auth/session.service.js").User} staff
 * @param {{ entryId: string, revision?: number, signOffId?: string, narrative: string, photoIds: string[], reason: string }} request
 * @returns {Promise<object>} the server copy, or only its `id` and this redaction if the caller can't see it
 */
export function redactEntry(context, staff, request) {
  const { entryId } = request;
  return writeTransaction(context.db, async (trx) => {
    const { studentId } = await findVersions(trx, staff, entryId);
    const changes = await openChangeSet(context, trx, [studentId], staff);
    // Read again under the student's lock.
    const versions = await findVersions(trx, staff, entryId);
    const source = await findSource(trx, versions, request);
    assertOnlyRemoves(source, request);
    const cuts = planCuts(versions, source, request);
    const reason = cuts.cutter.text(request.reason);
    const job = { context, changes, staff, studentId, reason };

    const [record] = await findRecords(trx, [entryId]);
    const redaction = applyCuts(job, { entryId, record }, cuts);
    await cutRelated(trx, job, { ...source, id: entryId }, cuts.own);
    await changes.save();
    return versions.visible ? record.copy : { id: entryId, redactions: [redaction] };
  });
}
