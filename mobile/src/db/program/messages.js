import { LIST, readPage, upsertRows } from "../sql.js";

/** @typedef {import("../connection.js").Sql} Sql */

const FIELDS = [
  "id",
  "kind",
  "title",
  "body",
  "entryId",
  "shiftId",
  "signOffId",
  "recordIds",
  "authorName",
  "sentAt",
  "readAt",
];

/**
 * Stores messages. One that has been read stays read.
 * @param {Sql} tx
 * @param {object[]} messages
 */
export function putMessages(tx, messages) {
  return upsertRows(tx, "messages", FIELDS, messages, {
    onUpdate: { readAt: "coalesce(readAt, excluded.readAt)" },
  });
}

/**
 * Finds a message.
 * @param {Sql} tx
 * @param {string} id
 * @returns {Promise<object | null>}
 */
export async function findMessage(tx, id) {
  return (await tx.get("SELECT * FROM messages WHERE id = ?", [id])) ?? null;
}

/**
 * One page of messages, newest first.
 * @param {Sql} tx
 * @param {number} page
 * @returns {Promise<{ items: object[], more: boolean }>}
 */
export function messagePage(tx, page) {
  return readPage(tx, "SELECT * FROM messages ORDER BY sentAt DESC, rowid DESC", [], page);
}

/**
 * The feedback about some entries or shifts, oldest first.
 * @param {Sql} tx
 * @param {string[]} recordIds
 * @returns {Promise<object[]>} messages, each with its `recordId`
 */
export function feedbackAbout(tx, recordIds) {
  return tx.all(
    `SELECT *, coalesce(entryId, shiftId) AS recordId FROM messages
     WHERE coalesce(entryId, shiftId) IN ${LIST} ORDER BY sentAt`,
    [JSON.stringify(recordIds)],
  );
}

/**
 * How many messages are unread.
 * @param {Sql} tx
 * @returns {Promise<number>}
 */
export async function countUnread(tx) {
  return (await tx.get("SELECT count(*) AS count FROM messages WHERE readAt IS NULL")).count;
}
