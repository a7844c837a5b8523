/** @typedef {import("./database.js").Database} Database */

/**
 * The login at an address.
 * @param {Database} db
 * @param {string} email in lower case
 * @returns {Promise<{ id: string, name: string, email: string, role: string, disabledAt: string | null } | undefined>}
 */
export function findAccount(db, email) {
  return db("users").where({ email }).first("id", "name", "email", "role", "disabledAt");
}

/**
 * Makes other transactions about this login wait.
 * @param {Database} trx
 * @param {string} id
 */
export async function lockAccount(trx, id) {
  await trx("users").where({ id }).forNoKeyUpdate().first("id");
}

/**
 * Notes when a student's phone was last heard from.
 * @param {Database} db
 * @param {string} id
 * @param {string} lastSyncAt
 */
export async function updateLastSync(db, id, lastSyncAt) {
  await db("users").where({ id }).update({ lastSyncAt });
}

/**
 * Every student on this server.
 * @param {Database} db
 * @returns {Promise<string[]>}
 */
export function listAllStudentIds(db) {
  return db("users").where({ role: "student" }).pluck("id");
}

/**
 * A page of a program's students, by id.
 * @param {Database} db
 * @param {string} programId
 * @param {{ studentId?: string, after?: string, limit: number }} page
 * @returns {Promise<{ id: string, name: string }[]>}
 */
export function listStudentsById(db, programId, { studentId, after, limit }) {
  const query = db("users").where({ programId, role: "student" });
  if (studentId) query.where({ id: studentId });
  if (after) query.where("id", ">", after);
  return query.orderBy("id").limit(limit).select("id", "name");
}
