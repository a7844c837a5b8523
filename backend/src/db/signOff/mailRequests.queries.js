import { among, insertRows, updateRows } from "../bulk.js";

/** @typedef {import("../database.js").Database} Database */

/**
 * @typedef {object} MailRequest one student's request to one address, for one sitting
 * @property {string} id
 * @property {string} programId
 * @property {string} studentId
 * @property {string} sittingId
 * @property {string} name
 * @property {string} email
 * @property {"unapproved" | "mailed" | "undeliverable"} state
 * @property {number | null} mailedAt
 * @property {number | null} dueAt
 */

const CHIPS = 20;

const openItems = (db) => db("mailSignOffs").whereNull("ending");

/**
 * The start of a query over the requests that still have an item to confirm.
 * @param {Database} db
 * @returns {import("knex").Knex.QueryBuilder}
 */
export function openRequests(db) {
  return db("mailRequests").whereExists(
    openItems(db).where("requestId", db.ref("mailRequests.id")).select("id"),
  );
}

/**
 * The open requests that have some values.
 * @param {Database} db
 * @param {Partial<MailRequest>} wanted
 * @returns {Promise<MailRequest[]>}
 */
export const listOpenRequests = (db, wanted) => openRequests(db).where(wanted);

/**
 * Those of some requests that are open.
 * @param {Database} db
 * @param {string[]} ids
 * @returns {Promise<MailRequest[]>}
 */
export const findOpenRequests = (db, ids) => openRequests(db).where(among(db, "id", ids));

/**
 * The open requests whose reminder or expiry is due.
 * @param {Database} db
 * @param {number} now
 * @returns {Promise<MailRequest[]>}
 */
export const listDueRequests = (db, now) => openRequests(db).where("dueAt", "<=", now);

/**
 * Stops the clock of the due requests that have ended, so that nothing looks at them again.
 * @param {Database} db
 * @param {number} now
 */
export async function retireEndedRequests(db, now) {
  await db("mailRequests")
    .where("dueAt", "<=", now)
    .whereNotExists(openItems(db).where("requestId", db.ref("mailRequests.id")).select("id"))
    .update({ dueAt: null });
}

/**
 * The open request that a link is for.
 * @param {Database} db
 * @param {string} tokenHash
 * @returns {Promise<MailRequest | undefined>}
 */
export function findLinkedRequest(db, tokenHash) {
  return openRequests(db).whereIn("id", db("mailLinks").where({ tokenHash }).select("requestId")).first();
}

/**
 * Stores new and changed requests.
 * @param {Database} trx
 * @param {MailRequest[]} requests
 * @returns {Promise<void>}
 */
export const saveRequests = (trx, requests) =>
  insertRows(trx, "mailRequests", requests, { replaceBy: ["id"] });

/**
 * Stores the hashes of mailed tokens.
 * @param {Database} trx
 * @param {{ tokenHash: string, requestId: string }[]} links
 * @returns {Promise<void>}
 */
export const insertLinks = (trx, links) => insertRows(trx, "mailLinks", links);

/**
 * Some requests' items, open or ended, in the order in which they came. `answers` is JSON.
 * @param {Database} db
 * @param {string[]} requestIds
 * @returns {Promise<object[]>}
 */
export function listItemsOf(db, requestIds) {
  return db("mailSignOffs")
    .where(among(db, "requestId", requestIds))
    .orderBy(["checkedAt", "id"]);
}

/**
 * Items by id, whoever's they are, each with its request's `email`.
 * @param {Database} db
 * @param {string[]} ids
 * @returns {Promise<object[]>}
 */
export function findItems(db, ids) {
  return db("mailSignOffs")
    .join("mailRequests", "mailRequests.id", "requestId")
    .where(among(db, "mailSignOffs.id", ids))
    .select("mailSignOffs.*", "email");
}

/**
 * The items that are open on some records.
 * @param {Database} db
 * @param {Iterable<string>} recordIds
 * @returns {Promise<object[]>}
 */
export function findOpenItems(db, recordIds) {
  return openItems(db)
    .where(among(db, "recordId", recordIds))
    .select("id", "recordId", "studentId", "decision", "signatureId");
}

/**
 * Ends the stored items that are open on some records, then stores new items.
 * @param {Database} trx
 * @param {{ endings: Map<string, string>, added: object[] }} changes `endings` by record id
 * @returns {Promise<string[]>} the student of each verdict that has ended unconfirmed
 */
export async function saveItems(trx, { endings, added }) {
  const saved = [...added];
  if (endings.size > 0) {
    const open = await findOpenItems(trx, endings.keys());
    const ended = open.map(({ id, recordId }) => ({ id, ending: endings.get(recordId) }));
    await updateRows(trx, "mailSignOffs", ["id"], ended);
    saved.push(...open.map((item, at) => ({ ...item, ...ended[at] })));
  }
  await insertRows(trx, "mailSignOffs", added);
  return saved
    .filter(({ decision, ending }) => decision && ending && ending !== "confirmed")
    .map(({ studentId }) => studentId);
}

/**
 * A subquery for the ids of the records that wait for a member of staff to confirm them.
 * @param {Database} db
 * @param {string} staffId
 * @returns {import("knex").Knex.QueryBuilder}
 */
export function recordsSentTo(db, staffId) {
  const requestIds = db("mailRequests").whereIn("email", db("users").where({ id: staffId }).select("email"));
  return openItems(db).whereIn("requestId", requestIds.select("id")).select("recordId");
}

/**
 * Those who have signed for a student with no PIN, latest first, without the addresses that went wrong.
 * @param {Database} db
 * @param {string} studentId
 * @returns {Promise<{ name: string, email: string }[]>}
 */
export async function listMailSigners(db, studentId) {
  const requests = await db("mailRequests")
    .join("mailSignOffs", "requestId", "mailRequests.id")
    .where("mailRequests.studentId", studentId)
    .whereNot({ state: "undeliverable" })
    .whereRaw("coalesce(ending, '') not in ('replaced', 'declined', 'denied')")
    .groupBy("name", "email")
    .orderByRaw('max("checkedAt") desc')
    .limit(CHIPS)
    .select("name", "email");
  return requests.filter(({ email }, at) => requests.findIndex((other) => other.email === email) === at);
}
