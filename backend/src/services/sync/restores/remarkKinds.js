import { findOwnMessages, putBackMessages } from "../../../db/messaging/messages.queries.js";
import {
  findOwnVerdicts,
  putBackEndedByMail,
  putBackFailedSignOffs,
} from "../../../db/signOff/uncounted.queries.js";
import { contentHashOf } from "../../../utils/crypto.js";
import { messageEvent } from "../../messaging/mailbox.service.js";
import { withFailureShown } from "./uncounted.js";

/** @typedef {import("../../../db/database.js").Database} Database */

/**
 * @typedef {object} RemarkKind
 * @property {(db: Database, studentId: string, ids: string[]) => Promise<object[]>} find the stored ones
 * @property {string} time the field that says when the server first stored it
 * @property {(remark: object) => string[]} recordIdsOf what it is about, of what a redaction may reach
 * @property {(remark: object) => string[]} authorIdsOf the logins that it needs
 * @property {(remark: object, cutter: object) => object} cut
 * @property {(changes: import("../../records/changeSet.js").ChangeSet, remark: object, about: object[]) => object} note
 *   logs that it is back, given its records, and gives the event
 * @property {(changes: object, held: object, remark: object, about: object[]) => void} [takeNews] takes what has
 *   become of one that the backup has too
 * @property {(trx: Database, remarks: object[], secrets: object) => Promise<void>} store each has its `programId`,
 *   and its event's `seq`
 */

const SIGN_OFF = {
  time: "checkedAt",
  recordIdsOf: ({ recordId }) => [recordId],
  cut: (signOff, { verdict }) => verdict(signOff),
  note(changes, { studentId, recordType, recordId, contentHash }, [record]) {
    if (record.recordType === recordType && contentHashOf(recordType, record.copy) === contentHash)
      changes.keepSigned({ recordType, contentHash, copy: record.copy });
    const event = changes.log.append({ studentId, action: "restore_uncounted", recordType, recordId });
    changes.log.resendReference(studentId);
    return event;
  },
};

// The backup has it as still open. The record keeps its `updatedAt`, so that another phone's later copy is still later.
function endAgain(changes, held, { recordId, ending, email }, [record]) {
  if (held.ending || !record.copy.awaiting) return;
  const copy = { ...record.copy, awaiting: null, revision: record.copy.revision + 1 };
  changes.byMail.end(recordId, ending);
  changes.replace(record, copy, { action: "request_ended", detail: `${ending} ${email}` });
}

/** @type {Record<string, RemarkKind>} by the type of its push item */
export const REMARKS = {
  message: {
    find: findOwnMessages,
    time: "sentAt",
    recordIdsOf: ({ recordIds, entryId }) => recordIds ?? (entryId ? [entryId] : []),
    authorIdsOf: ({ authorId }) => [authorId],
    cut: (message, { text }) => ({ ...message, title: text(message.title), body: text(message.body) }),
    note: ({ log }, message) =>
      log.append({ ...messageEvent("restore", message), studentId: message.studentId }),
    store: putBackMessages,
  },
  signOff: {
    ...SIGN_OFF,
    find: (db, studentId, ids) => findOwnVerdicts(db, "signOffs", studentId, ids),
    authorIdsOf: ({ preceptorId }) => [preceptorId],
    store: (trx, signOffs, secrets) =>
      putBackFailedSignOffs(
        trx,
        signOffs.map((signOff) => withFailureShown(secrets, signOff)),
      ),
  },
  mailSignOff: {
    ...SIGN_OFF,
    find: (db, studentId, ids) => findOwnVerdicts(db, "mailSignOffs", studentId, ids),
    authorIdsOf: () => [],
    takeNews: endAgain,
    store: putBackEndedByMail,
  },
};
