import { cutterFor, textsOf } from "@practicum-logbook/domain";
import { findLinksInIds } from "../../db/records/linksInIds.queries.js";
import { keepRedaction, listMessagesAbout, listVerdicts } from "../../db/records/redactions.queries.js";
import { openChangeSet } from "./changeSet.js";
import { cutRelated, cutSuperseded, loadRelated } from "./entryCuts.js";
import { withRelatedIds } from "./relatedEntries.js";
import { findMarked } from "./removedWords.js";

// A redaction and one of its patient's other entries may reach the server in either order: the entry from a phone
// that had no signal, or the redaction from one that hands it back after a restore.

// The redactions that handed-back copies bring, which have yet to be applied to their patients' other entries.
function broughtBy(arrivals, kept) {
  const brought = new Map();
  for (const { id, studentId, redactions = [] } of arrivals)
    for (const redaction of redactions.filter(({ patientMarks }) => patientMarks))
      brought.set(redaction.id, { studentId, entryIds: [id], redaction: { ...redaction, wasLost: true } });
  for (const { redaction } of kept) brought.delete(redaction.id);
  return [...brought.values()];
}

// Notes which entries a redaction now reaches, and gives those that may hold what it removed.
async function spread(context, trx, { studentId, entryIds, redaction }, marks, arrivals) {
  const joins = ({ id, contactId, correctsId, photoIds }) =>
    [id, contactId, correctsId].some((one) => entryIds.includes(one)) ||
    findMarked(context, marks, [], photoIds).photoIds.length > 0;
  const joining = arrivals.filter(joins).map(({ id }) => id);
  if (joining.length === 0) return [];
  const reached = await withRelatedIds(trx, studentId, [...entryIds, ...joining], arrivals);
  await keepRedaction(trx, { studentId, entryIds: reached, redaction });
  // The first is the redacted entry itself. It is left alone, since the student edits it knowing of the redaction.
  return reached.slice(1).filter((id) => joining.includes(id) || !entryIds.includes(id));
}

async function findRemoved(context, trx, studentId, marks, { entryId, versions }) {
  const texts = [
    ...versions.map(({ narrative }) => narrative),
    ...(await listVerdicts(trx, entryId)).flatMap(textsOf),
    ...(await listMessagesAbout(trx, studentId, entryId)).flatMap(textsOf),
  ];
  const photoIds = versions.flatMap(({ photoIds }) => photoIds);
  return findMarked(context, marks, texts, photoIds);
}

// When it was made, the redaction met a later version of this entry, which may yet come back.
const isSuperseded = ({ record }, { wasLost, at }) => wasLost && record && record.copy.updatedAt <= at;

/**
 * Carries a student's redactions to the entries that a push has just stored, within its transaction.
 * @param {import("../../context.js").Context} context
 * @param {import("../../db/database.js").Database} trx
 * @param {import("../auth/session.service.js").User} student
 * @param {import("./changeSet.js").ChangeSet} pushed saved already
 * @returns {Promise<import("../../db/audit/log.queries.js").Head | null>} the log's new end, if anything was cut
 */
export async function redactLateArrivals(context, trx, student, pushed) {
  const { id: studentId } = student;
  const copies = pushed.arrivals();
  const redactions = [...pushed.redactions, ...broughtBy(copies, pushed.redactions)];
  if (redactions.length === 0) return null;
  const linksInIds = await findLinksInIds(trx, copies);
  const arrivals = copies.map((copy) => ({
    ...copy,
    correctsId: copy.correctsId ?? linksInIds.get(copy.id),
  }));
  let head = null;
  for (const kept of redactions) {
    const marks = { entryId: kept.entryIds[0], marks: kept.redaction.patientMarks };
    const ids = await spread(context, trx, kept, marks, arrivals);
    if (ids.length === 0) continue;
    const changes = await openChangeSet(context, trx, [studentId], student);
    const job = { context, changes, studentId, author: student, ruling: kept.redaction };
    for (const target of await loadRelated(trx, job, ids)) {
      const removed = await findRemoved(context, trx, studentId, marks, target);
      if (removed.passages.length + removed.photoIds.length === 0) continue;
      const cut = isSuperseded(target, kept.redaction) ? cutSuperseded : cutRelated;
      cut(job, target, cutterFor([removed]));
      head = changes.log.headOf(studentId);
    }
    await changes.save();
  }
  return head;
}
