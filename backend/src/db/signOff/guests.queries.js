import { among } from "../bulk.js";
import { openRequests } from "./mailRequests.queries.js";
import { withTwins } from "../program/mergedPlacements.queries.js";

/** @typedef {import("../database.js").Database} Database */

/**
 * The logins, in any program, that have some addresses or had them before a correction.
 * @param {Database} db
 * @param {string[]} emails
 * @returns {Promise<object[]>}
 */
export function findLogins(db, emails) {
  return db("users")
    .where(among(db, "email", emails))
    .orWhere(among(db, "formerEmail", emails))
    .select("id", "programId", "role", "name", "email", "formerEmail", "disabledAt");
}

/**
 * The start of a query over the staff, of any program, who can sign in.
 * @param {Database} db
 * @returns {import("knex").Knex.QueryBuilder}
 */
const activeStaff = (db) => db("users").whereNull("disabledAt").whereNot({ role: "student" });

/**
 * The member of a program's staff who has an address, unless they are switched off.
 * @param {Database} db
 * @param {{ programId: string, email: string }} address
 * @returns {Promise<{ id: string, name: string, role: string, programId: string } | undefined>}
 */
export function findSigner(db, { programId, email }) {
  return activeStaff(db).where({ programId, email }).first("id", "name", "role", "programId");
}

/**
 * The addresses of a program's coordinators.
 * @param {Database} db
 * @param {string} programId
 * @returns {Promise<string[]>}
 */
export function listCoordinatorEmails(db, programId) {
  return activeStaff(db).where({ programId, role: "coordinator" }).pluck("email");
}

/**
 * The requests that wait for the approval of an address which is staff by now.
 * @param {Database} db
 * @param {{ programId?: string }} [wanted]
 * @returns {Promise<import("./mailRequests.queries.js").MailRequest[]>}
 */
export function listApprovedRequests(db, wanted = {}) {
  const signer = activeStaff(db).where({
    "users.programId": db.ref("mailRequests.programId"),
    "users.email": db.ref("mailRequests.email"),
  });
  return openRequests(db)
    .where({ ...wanted, state: "unapproved" })
    .whereExists(signer.select("users.id"));
}

/**
 * The addresses that a program's students have given for people who were not its staff.
 * @param {Database} db
 * @param {string} programId
 * @returns {Promise<{ email: string, name: string, announcedAt: number | null, declinedAt: string | null }[]>}
 */
export const listGuests = (db, programId) => db("guests").where({ programId }).orderBy("email");

/**
 * Remembers an address for the coordinator. One that is known already takes the new name.
 * @param {Database} trx
 * @param {{ programId: string, email: string, name: string }} guest
 */
export async function addGuest(trx, { programId, email, name }) {
  await trx("guests").insert({ programId, email, name }).onConflict(["programId", "email"]).merge(["name"]);
}

/**
 * Changes some of a program's guests.
 * @param {Database} trx
 * @param {string} programId
 * @param {string[]} emails
 * @param {{ announcedAt?: number, declinedAt?: string | null }} change
 */
export async function updateGuests(trx, programId, emails, change) {
  await trx("guests")
    .where({ programId })
    .where(among(trx, "email", emails))
    .update(change);
}

/**
 * Each address that waits for approval, with when its oldest waiting item came and when it was last announced.
 * @param {Database} db
 * @returns {Promise<{ programId: string, waitsSince: string, announcedAt: number | null }[]>}
 */
export function listWaitingGuests(db) {
  return db("mailRequests")
    .join("mailSignOffs", "requestId", "mailRequests.id")
    .join("guests", { "guests.programId": "mailRequests.programId", "guests.email": "mailRequests.email" })
    .where({ state: "unapproved", ending: null })
    .groupBy("guests.programId", "guests.email", "announcedAt")
    .select("guests.programId", "announcedAt")
    .min("checkedAt as waitsSince");
}

/**
 * How many items wait for each unapproved address, by student and site.
 * @param {Database} db
 * @param {string} programId
 * @returns {Promise<{ email: string, studentId: string, studentName: string, siteName: string, total: number }[]>}
 */
export function tallyUnapproved(db, programId) {
  return db("mailRequests")
    .join("mailSignOffs", "requestId", "mailRequests.id")
    .join("records", "records.id", "recordId")
    .leftJoin("placements", "placements.id", "placementId")
    .join("users", "users.id", "mailRequests.studentId")
    .where({ "mailRequests.programId": programId, state: "unapproved", ending: null })
    .groupBy("mailRequests.email", "users.id", "users.name", "siteName")
    .orderBy(["users.name", "siteName"])
    .select("mailRequests.email", "users.id as studentId", "users.name as studentName", "siteName")
    .count("* as total");
}

/**
 * Lets someone sign by PIN at some placements from now on, where no import lists them.
 * @param {Database} trx
 * @param {string} preceptorId
 * @param {Set<string>} placementIds
 * @returns {Promise<boolean>} whether that is new anywhere
 */
export async function admitToPlacements(trx, preceptorId, placementIds) {
  const listed = await trx("placementPreceptors").where({ preceptorId }).pluck("placementId");
  const rows = (await withTwins(trx, [...placementIds]))
    .filter((placementId) => !listed.includes(placementId))
    .map((placementId) => ({ placementId, preceptorId }));
  if (rows.length === 0) return false;
  const admit = trx("placementGuests").insert(rows).onConflict(["placementId", "preceptorId"]).ignore();
  return (await admit.returning("placementId")).length > 0;
}

/**
 * A subquery of who may sign by PIN where: those whom an import lists, and guests who have confirmed there.
 * @param {Database} db
 * @param {(query: import("knex").Knex.QueryBuilder) => import("knex").Knex.QueryBuilder} narrow
 * @param {string[]} columns of `placementId` and `preceptorId`
 * @returns {import("knex").Knex.QueryBuilder}
 */
export function pinSigners(db, narrow, columns) {
  const [listed, guests] = ["placementPreceptors", "placementGuests"].map((table) =>
    narrow(db(table)).select(columns),
  );
  return listed.union(guests);
}
