import { findReadMarks, updateReadMarks } from "../../db/messaging/messages.queries.js";
import { notFound } from "../../utils/refusal.js";
import { accepted } from "../records/results.js";

/**
 * Loads the read marks that a push sets.
 * @param {import("../../db/database.js").Database} trx
 * @param {import("../audit/trail.service.js").Log} log
 * @param {string} studentId
 * @param {string[]} messageIds
 */
export async function openReadMarks(trx, log, studentId, messageIds) {
  const marks = messageIds.length > 0 ? await findReadMarks(trx, studentId, messageIds) : [];
  const markOf = new Map(marks.map((mark) => [mark.messageId, mark]));

  return {
    /** Marks a message read. If it was read on another phone already, that time stays. */
    take({ id: changeId, at, record: { id: recordId, readAt } }) {
      const mark = markOf.get(recordId);
      if (!mark) throw notFound("message");
      mark.readAt ??= readAt;
      mark.seq = log.append({ studentId, action: "read", recordType: "message", recordId, changeId, at }).seq;
      return accepted(null);
    },

    save: () => updateReadMarks(trx, marks),
  };
}
