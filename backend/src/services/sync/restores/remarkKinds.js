import { findOwnMessages, putBackMessages } from "../../../db/messaging/messages.queries.js";
import { messageEvent } from "../../messaging/mailbox.service.js";

/** @typedef {import("../../../db/database.js").Database} Database */

/**
 * @typedef {object} RemarkKind
 * @property {(db: Database, studentId: string, ids: string[]) => Promise<object[]>} find the stored ones' texts
 * @property {(remark: object) => string[]} recordIdsOf the entries and shifts that it is about
 * @property {(remark: object) => string[]} authorIdsOf the logins that it needs
 * @property {(remark: object, cutter: object) => object} cut
 * @property {(remark: object) => object} eventOf for the log
 * @property {(trx: Database, programId: string, remarks: object[]) => Promise<void>} store each has its event's `seq`
 */

/** @type {Record<string, RemarkKind>} by the type of its push item */
export const REMARKS = {
  message: {
    find: findOwnMessages,
    recordIdsOf: ({ recordIds, entryId }) => recordIds ?? (entryId ? [entryId] : []),
    authorIdsOf: ({ authorId }) => [authorId],
    cut: (message, { text }) => ({ ...message, title: text(message.title), body: text(message.body) }),
    eventOf: (message) => messageEvent("restore", message),
    store: putBackMessages,
  },
};
