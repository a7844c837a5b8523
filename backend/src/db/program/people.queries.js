import { among } from "../bulk.js";

/** @typedef {import("../database.js").Database} Database */

/**
 * @typedef {object} Person
 * @property {string} id
 * @property {string} programId
 * @property {string} role
 * @property {string} name
 * @property {string | null} familyName
 * @property {string} email
 * @property {string | null} formerEmail
 * @property {string | null} cohortId
 * @property {string | null} cohortName
 * @property {string | null} disabledAt
 * @property {string | null} lastSyncAt
 */

// Sorted here, since the two databases disagree about case and accents.
const collator = new Intl.Collator("en", { numeric: true });
const byName = (a, b) =>
  collator.compare(a.familyName ?? a.name, b.familyName ?? b.name) ||
  collator.compare(a.name, b.name) ||
  collator.compare(a.id, b.id);

const people = (db) =>
  db("users")
    .leftJoin("cohorts", "cohorts.id", "cohortId")
    .select(
      "users.id",
      "users.programId",
      "role",
      "users.name",
      "familyName",
      "email",
      "formerEmail",
      "cohortId",
    )
    .select("cohorts.name as cohortName", "disabledAt", "lastSyncAt");

/**
 * A program's people, by family name where it is known, and else by name.
 * @param {Database} db
 * @param {string} programId
 * @param {{ id?: string, role?: string, cohortId?: string }} [which]
 * @returns {Promise<Person[]>}
 */
export async function listPeople(db, programId, { id, role, cohortId } = {}) {
  const query = people(db).where("users.programId", programId);
  if (id) query.where("users.id", id);
  if (role) query.where({ role });
  if (cohortId) query.where({ cohortId });
  return (await query).sort(byName);
}

/**
 * Whoever has some addresses, as far as a new login must reckon with them: anyone in its program, and in
 * other programs all but fellow staff.
 * @param {Database} db
 * @param {Iterable<string>} emails
 * @param {{ programId: string, role: string }} login
 * @returns {Promise<Map<string, Person>>} by address
 */
export async function findPeopleByEmail(db, emails, { programId, role }) {
  const found = await people(db).where(among(db, "email", emails));
  const own = found.filter((person) => person.programId === programId);
  const barring = found.filter((person) => [person.role, role].includes("student"));
  return new Map([...barring, ...own].map((person) => [person.email, person]));
}

/**
 * A program's cohorts, by name.
 * @param {Database} db
 * @param {string} programId
 * @returns {Promise<{ id: string, name: string, skillListVersion: number | null }[]>} the version that each is kept on
 */
export async function listCohorts(db, programId) {
  return (await db("cohorts").where({ programId }).select("id", "name", "skillListVersion")).sort(byName);
}

/**
 * The members of a program's staff who have set a PIN.
 * @param {Database} db
 * @param {string} programId
 * @returns {Promise<string[]>}
 */
export function listPinHolders(db, programId) {
  return db("pins")
    .join("users", "users.id", "preceptorId")
    .where({ programId })
    .whereNotNull("verifier")
    .pluck("preceptorId");
}

/**
 * Changes a person's address, or switches their login.
 * @param {Database} trx
 * @param {string} id
 * @param {{ email: string, disabledAt: string | null }} login
 */
export async function updateLogin(trx, id, login) {
  await trx("users")
    .where({ id })
    .whereNot({ email: login.email })
    .update({ formerEmail: trx.ref("email") });
  await trx("users").where({ id }).update(login);
}

/**
 * Removes a person's ways in, and the devices that are notified for them. Their sessions in other programs
 * go on, but can no longer open this one.
 * @param {Database} trx
 * @param {string} userId
 */
export async function revokeAccess(trx, userId) {
  const address = trx("users").where({ id: userId }).select("email");
  await trx("sessions").whereIn("provedEmail", address).update({ provedEmail: null });
  for (const table of ["sessions", "signInCodes", "passkeys", "devices"]) {
    await trx(table).where({ userId }).delete();
  }
}
