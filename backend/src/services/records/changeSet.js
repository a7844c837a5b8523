import { textsOf } from "@practicum-logbook/domain";
import { relinkPhotos } from "../../db/records/files.queries.js";
import { deleteRecords, saveRecords } from "../../db/records/records.queries.js";
import { listRedactions } from "../../db/records/redactions.queries.js";
import { keepSignedContents } from "../../db/signOff/signedContents.queries.js";
import { deleteSignOffs, insertSignOffs, markDisowned } from "../../db/signOff/signOffs.queries.js";
import { contentHashOf, sha256Hex } from "../../utils/crypto.js";
import { utcStamp } from "../../utils/time.js";
import { openLog } from "../audit/trail.service.js";
import { gatherFeedback } from "../messaging/feedback.js";
import { deliverMessages } from "../messaging/mailbox.service.js";
import { endingOf, openLedger } from "../signOff/byMail/ledger.js";
import { cutterAbout } from "./removedWords.js";
import { cutTraces } from "./traces.js";

/** @typedef {import("../../db/records/records.queries.js").StoredRecord} StoredRecord */
/** @typedef {Awaited<ReturnType<typeof openChangeSet>>} ChangeSet */

const photosOf = ({ photoIds = [] }) => photoIds;

async function savePhotoLinks(trx, touched) {
  const byStudent = new Map();
  for (const { record, storedPhotos, namedPhotos, removed } of touched) {
    const after = removed ? [] : photosOf(record.copy);
    const dropped = namedPhotos.filter((id) => !after.includes(id));
    if (dropped.length === 0 && storedPhotos.join() === after.join()) continue;
    const { id: recordId, studentId } = record.copy;
    if (!byStudent.has(studentId)) byStudent.set(studentId, []);
    byStudent.get(studentId).push({ recordId, dropped, after });
  }
  for (const [studentId, changes] of byStudent) await relinkPhotos(trx, studentId, changes);
}

/**
 * Locks some students and gathers changes to their records in memory, so that however many there are,
 * `save` stores them in a few statements. Every change to a record goes through here, and so into the log.
 * @param {import("../../context.js").Context} context
 * @param {import("../../db/database.js").Database} trx
 * @param {Iterable<string>} studentIds
 * @param {import("../audit/trail.service.js").Actor} actor
 */
export async function openChangeSet(context, trx, studentIds, actor) {
  const ids = [...studentIds];
  const log = await openLog(context, trx, ids, actor);
  const redactions = await listRedactions(trx, ids);
  const touched = new Map();
  const remains = [];
  const deletions = [];
  const signOffs = [];
  const unfiledIds = [];
  const disownings = new Map();
  const signedContents = [];
  const cuts = [];
  const messages = [];
  const byMail = openLedger();

  function touch(record) {
    const { id, revision } = record.copy;
    const photos = photosOf(record.copy);
    if (!touched.has(id))
      touched.set(id, { record, isNew: revision === 0, storedPhotos: photos, namedPhotos: [] });
    // Those of every revision, since one push may add a photo and drop it again.
    touched.get(id).namedPhotos.push(...photos);
    return touched.get(id);
  }

  /** Logs an event about a record as it now stands, and as it was `found`, if the event changed it. */
  function note({ recordType, copy, json }, { action, changeId, at, detail, actorId }, found = json) {
    const { id: recordId, studentId, revision } = copy;
    const contentHash = contentHashOf(recordType, copy);
    return log.append({
      studentId,
      action,
      recordType,
      recordId,
      revision,
      contentHash,
      copyHash: sha256Hex(json),
      foundHash: found && sha256Hex(found),
      changeId,
      at,
      detail,
      actorId,
    });
  }

  // A new status or content ends a request by mail.
  function store(record, copy, event) {
    touch(record);
    const { copy: before, json: found = "" } = record;
    if (copy.status === "submitted" && before.status !== "submitted") record.submittedAt = log.serverAt;
    const ending = endingOf(record.recordType, before, copy);
    if (ending) {
      copy.awaiting = null;
      byMail.end(copy.id, ending);
    }
    record.copy = copy;
    record.json = JSON.stringify(copy);
    record.seq = note(record, event, found).seq;
    // A finished student's reference data says how much of their attested work no longer stands.
    if (copy.history.slice(0, -1).some(({ status }) => status === "verified"))
      log.resendReference(copy.studentId);
  }

  // A restore orders a record's copies by this, so it rises even if the clock steps back.
  const nextUpdate = ({ updatedAt = "" }) =>
    updatedAt < log.serverAt ? log.serverAt : utcStamp(Date.parse(updatedAt) + 1);

  return {
    log,
    note,
    nextUpdate,
    byMail,
    addSignOff: (signOff) => signOffs.push(signOff),
    unfileSignOff: (id) => unfiledIds.push(id),
    disown: (signOffId, disownedAt) => disownings.set(signOffId, disownedAt),
    keepSigned: (signed) => signedContents.push(signed),
    /** @param {import("./traces.js").Cut} cut */
    cutTraces: (cut) => cuts.push(cut),
    hasCuts: () => cuts.length > 0,
    redactions,
    withoutRemovedWords: (copy, verdict) =>
      cutterAbout(context, redactions, copy, textsOf(verdict)).verdict(verdict),
    /** Notes a deleted entry's remains, whose redactions have been taken. */
    addRemains: (copy) => remains.push(copy),
    /** The entries that were changed or deleted, and any remains. */
    arrivals: () => [
      ...[...touched.values()].flatMap(({ record }) => (record.recordType === "entry" ? record.copy : [])),
      ...remains,
    ],
    /** The last copies of the entries that were deleted. */
    deletedEntries: () =>
      deletions.flatMap(({ recordId, recordType }) =>
        recordType === "entry" ? touched.get(recordId).record.copy : [],
      ),
    addMessage: (message) => messages.push(message),

    /**
     * Makes a record's next revision. A new status joins its history.
     * @param {StoredRecord} record at revision 0 if it is new
     * @param {object} fields of the server copy
     * @param {{ action: string, actorName: string, at?: string, signOffId?: string }} event and any other
     *   fields for the log
     */
    revise(record, fields, event) {
      const before = record.copy;
      // Object.assign is several times faster here than spreading into a literal.
      const copy = Object.assign({}, before, fields, {
        revision: before.revision + 1,
        updatedAt: nextUpdate(before),
      });
      if (copy.status !== before.status) {
        const { at = log.serverAt, actorName, signOffId } = event;
        copy.history = [...before.history, { status: copy.status, at, actorName, signOffId }];
      }
      store(record, copy, event);
    },

    /** Gives a record a whole copy, with its own revision, time and history. */
    replace: store,

    /** Deletes a record. Only its hash stays, in the log, and whatever of it was signed. */
    remove(record, event) {
      touch(record).removed = true;
      const { seq, recordId, recordType, studentId } = note(record, event);
      deletions.push({ recordId, recordType, studentId, seq });
    },

    async save() {
      const kept = [...touched.values()].filter(({ removed }) => !removed);
      await saveRecords(trx, {
        added: kept.filter(({ isNew }) => isNew).map(({ record }) => record),
        changed: kept.filter(({ isNew }) => !isNew).map(({ record }) => record),
      });
      await deleteRecords(trx, deletions);
      // First, since this is what saves a signed photo that the same push goes on to drop.
      await keepSignedContents(trx, signedContents);
      await savePhotoLinks(trx, touched.values());
      await deleteSignOffs(trx, unfiledIds);
      await insertSignOffs(trx, signOffs);
      for (const [id, disownedAt] of disownings) await markDisowned(trx, id, disownedAt);
      for (const studentId of await byMail.save(trx)) log.resendReference(studentId);
      for (const cut of cuts) await cutTraces(context, trx, log, cut);
      const gathered = await gatherFeedback(trx, messages, (id) => touched.get(id)?.record);
      await deliverMessages(context, trx, log, gathered);
      await log.save();
    },
  };
}
