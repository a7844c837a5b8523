import { assertNoProblems, cutterFor, removedFrom, RuleError } from "@practicum-logbook/domain";
import { writeTransaction } from "../../db/database.js";
import { findRecords, findVisibleRecords } from "../../db/records/records.queries.js";
import {
  findSignedHash,
  keepRedaction,
  listEntriesWithPhotos,
  listSignedVersions,
} from "../../db/records/redactions.queries.js";
import { notFound, Refusal } from "../../utils/refusal.js";
import { keepRedacted } from "../revocations/rulings.js";
import { keptBy } from "../sync/restores/mergeCopies.js";
import { openChangeSet } from "./changeSet.js";
import { applyCuts, cutRelated, isSame, loadRelated } from "./entryCuts.js";
import { withRelatedIds } from "./relatedEntries.js";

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
  return { patient: own, cutter, cutEntry, cutSigned };
}

async function cutPatient(trx, job, entry, redaction, cutter) {
  const { studentId } = job;
  const pictured = await listEntriesWithPhotos(trx, studentId, cutter.photoIds);
  const entryIds = await withRelatedIds(trx, studentId, [entry.id, ...pictured], [entry]);
  for (const target of await loadRelated(trx, job, entryIds.slice(1))) cutRelated(job, target, cutter);
  await keepRedaction(trx, { studentId, entryIds, redaction });
  return entryIds;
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
    const ruling = { byId: staff.id, byName: staff.name, reason: cuts.cutter.text(request.reason) };
    const job = { context, changes, studentId, author: staff, ruling };

    const [record] = await findRecords(trx, [entryId]);
    const redaction = applyCuts(job, { entryId, record }, cuts);
    const entryIds = await cutPatient(trx, job, { ...source, id: entryId }, redaction, cuts.patient);
    await changes.save();
    await keepRedacted(context, trx, staff, studentId, entryIds);
    return versions.visible ? record.copy : { id: entryId, redactions: [redaction] };
  });
}
