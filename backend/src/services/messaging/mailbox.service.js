import { linkTo } from "@practicum-logbook/domain";
import { findMessageIds, insertMessages } from "../../db/messaging/messages.queries.js";
import { newServerId, sha256Hex, stableIds } from "../../utils/crypto.js";
import { queuePush } from "./outbox.service.js";

/**
 * @typedef {object} NewMessage
 * @property {"broadcast" | "feedback"} kind
 * @property {{ id: string, programId: string }} author
 * @property {string[]} studentIds who gets it, each once
 * @property {{ cohortName: string | null, siteType: string | null }} [audience] how a broadcast was addressed
 * @property {string} title
 * @property {string} body
 * @property {{ recordType: "entry" | "shift", recordId: string }} [about]
 * @property {string} [signOffId] the sign-off whose comment this is
 * @property {string[] | null} [recordIds] all that it is about, if there are several
 * @property {string} [redactionId] the redaction that it tells of
 */

/**
 * The event that puts a message in a student's log.
 * @param {"send" | "restore"} action
 * @param {{ id: string, kind: string, title: string, body: string }} message
 * @returns {object} without its `studentId`
 */
export function messageEvent(action, { id, kind, title, body }) {
  const contentHash = sha256Hex(JSON.stringify([title, body]));
  return { action, recordType: "message", recordId: id, contentHash, detail: kind };
}

// A sign-off that is sent again after a restore makes the same message, which a phone may hold or have handed back.
const idOf = ({ signOffId, studentIds }) =>
  signOffId ? stableIds([])(`feedback ${studentIds} ${signOffId}`) : newServerId();

async function undelivered(trx, newMessages) {
  const messages = newMessages.map((message) => ({ ...message, id: idOf(message) }));
  const ids = messages.filter(({ signOffId }) => signOffId).map(({ id }) => id);
  const delivered = new Set(ids.length > 0 ? await findMessageIds(trx, ids) : []);
  return messages.filter(({ id }) => !delivered.has(id));
}

/**
 * Puts messages in students' mailboxes and logs, and queues their notifications. The caller saves the log.
 * @param {import("../../context.js").Context} context
 * @param {import("../../db/database.js").Database} trx
 * @param {import("../audit/trail.service.js").Log} log open for every recipient
 * @param {NewMessage[]} newMessages
 * @returns {Promise<object[]>} the stored messages
 */
export async function deliverMessages(context, trx, log, newMessages) {
  if (newMessages.length === 0) return [];
  const recipients = [];
  const pushes = [];
  const messages = (await undelivered(trx, newMessages)).map((message) => {
    const { id, kind, author, studentIds, title, body, about, signOffId = null } = message;
    // A comment that was made on a phone comes in the student's push, but is the signer's.
    const event = { ...messageEvent("send", message), actorId: signOffId && author.id };
    for (const studentId of studentIds) {
      recipients.push({ messageId: id, studentId, seq: log.append({ ...event, studentId }).seq });
      pushes.push({ userId: studentId, messageId: id, kind, title });
    }
    const link = about ? linkTo(about.recordType, about.recordId) : { entryId: null, shiftId: null };
    const from = { programId: author.programId, authorId: author.id };
    const audience = message.audience ? JSON.stringify(message.audience) : null;
    const more = {
      recordIds: message.recordIds ? JSON.stringify(message.recordIds) : null,
      redactionId: message.redactionId ?? null,
    };
    return { id, ...from, ...more, kind, title, body, ...link, audience, signOffId, sentAt: log.serverAt };
  });
  await insertMessages(trx, messages, recipients);
  await queuePush(context, trx, pushes);
  return messages;
}
