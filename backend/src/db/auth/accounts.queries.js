/** @typedef {import("../database.js").Database} Database */

/**
 * The logins at an address, the one that was opened last first. Only staff can have several.
 * @param {Database} db
 * @param {string} email in lower case
 * @returns {Promise<object[]>} each with its `programId` and `programName`
 */
export function listLogins(db, email) {
  return db("users")
    .join("programs", "programs.id", "programId")
    .where({ email })
    .orderBy([{ column: "openedAt", order: "desc" }, "programs.name", "programId"])
    .select(
      "users.id",
      "users.name",
      "email",
      "role",
      "disabledAt",
      "programId",
      "programs.name as programName",
    );
}

/**
 * Makes other transactions about the logins at an address wait.
 * @param {Database} trx
 * @param {string} email
 */
export async function lockAddress(trx, email) {
  await trx("users").where({ email }).orderBy("id").forNoKeyUpdate().select("id");
}

/**
 * Notes that a login has been opened.
 * @param {Database} trx
 * @param {string} id
 * @param {number} openedAt
 */
export async function updateOpenedAt(trx, id, openedAt) {
  await trx("users").where({ id }).update({ openedAt });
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
