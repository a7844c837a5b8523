import { among, insertRows, updateRows } from "../bulk.js";

/** @typedef {import("../database.js").Database} Database */

const MESSAGE = ["id", "kind", "title", "body", "entryId", "shiftId", "signOffId", "sentAt"];

// What the server itself tells a student is filed under that student, and shows no author.
const withAuthor = (db) => [
  ...MESSAGE.map((column) => `messages.${column}`),
  db.raw(`case when users.role <> 'student' then users.name end as "authorName"`),
];

/**
 * Stores messages and who gets them.
 * @param {Database} trx
 * @param {object[]} messages
 * @param {{ messageId: string, studentId: string, seq: number }[]} recipients
 */
export async function insertMessages(trx, messages, recipients) {
  await insertRows(trx, "messages", messages);
  await insertRows(trx, "messageRecipients", recipients);
}

/**
 * Stores messages that a student's phone has handed back. Another student's may have brought a broadcast already.
 * @param {Database} trx
 * @param {object[]} messages as `listMessagesSince` gives them, each with its `programId`
 */
export async function putBackMessages(trx, messages) {
  const rows = messages.map(
    ({ programId, authorId, audience, recordIds, redactionId = null, ...message }) => ({
      ...Object.fromEntries(MESSAGE.map((column) => [column, message[column]])),
      programId,
      authorId,
      redactionId,
      audience: JSON.stringify(audience) ?? null,
      recordIds: JSON.stringify(recordIds) ?? null,
    }),
  );
  // In one order, so that two students' pushes can't wait for each other.
  rows.sort((one, other) => (one.id < other.id ? -1 : 1));
  await insertRows(trx, "messages", rows, { unlessStored: true });
  const recipients = messages.map(({ id, studentId, seq }) => ({ messageId: id, studentId, seq }));
  await insertRows(trx, "messageRecipients", recipients);
}

/**
 * The text of those of some messages that a student has been sent.
 * @param {Database} db
 * @param {string} studentId
 * @param {string[]} ids
 * @returns {Promise<{ id: string, title: string, body: string, sentAt: string }[]>}
 */
export function findOwnMessages(db, studentId, ids) {
  return findReadMarks(db, studentId, ids)
    .join("messages", "id", "messageId")
    .select("id", "title", "body", "sentAt");
}

/**
 * Which of some messages are stored.
 * @param {Database} db
 * @param {string[]} ids
 * @returns {Promise<string[]>}
 */
export function findMessageIds(db, ids) {
  return db("messages")
    .where(among(db, "id", ids))
    .pluck("id");
}

/**
 * A student's messages that came or were read after a point in the log, in that order.
 * @param {Database} db
 * @param {string} studentId
 * @param {number} afterSeq
 * @param {number} limit
 * @returns {Promise<object[]>}
 */
export async function listMessagesSince(db, studentId, afterSeq, limit) {
  const rows = await db("messageRecipients")
    .join("messages", "messages.id", "messageId")
    .join("users", "users.id", "authorId")
    .where({ studentId })
    .where("seq", ">", afterSeq)
    .orderBy("seq")
    .limit(limit)
    .select(...withAuthor(db), "authorId", "studentId", "readAt", "seq")
    .select("audience", "recordIds", "redactionId");
  return rows.map(({ audience, recordIds, redactionId, ...message }) => ({
    ...message,
    ...(audience && { audience: JSON.parse(audience) }),
    ...(recordIds && { recordIds: JSON.parse(recordIds) }),
    ...(redactionId && { redactionId }),
  }));
}

/**
 * A student's read marks for some messages. A message that isn't theirs has none.
 * @param {Database} db
 * @param {string} studentId
 * @param {string[]} messageIds
 * @returns {Promise<{ messageId: string, studentId: string, seq: number, readAt: string | null }[]>}
 */
export function findReadMarks(db, studentId, messageIds) {
  return db("messageRecipients")
    .where({ studentId })
    .where(among(db, "messageId", messageIds));
}

/**
 * Stores changed read marks.
 * @param {Database} trx
 * @param {object[]} marks as `findReadMarks` gave them
 * @returns {Promise<void>}
 */
export function updateReadMarks(trx, marks) {
  return updateRows(trx, "messageRecipients", ["messageId", "studentId"], marks);
}

/**
 * The feedback written about some entries and shifts, oldest first, with its authors' names.
 * @param {Database} db
 * @param {string[]} recordIds
 * @returns {Promise<object[]>}
 */
export function listFeedback(db, recordIds) {
  return db("messages")
    .join("users", "users.id", "authorId")
    .where(among(db, "entryId", recordIds))
    .orWhere(among(db, "shiftId", recordIds))
    .orderBy("sentAt")
    .select(withAuthor(db));
}
