import { revokeAccess } from "./people.queries.js";

/** @typedef {import("../database.js").Database} Database */

const STILL_REFERRED_TO = ["SQLITE_CONSTRAINT_FOREIGNKEY", "23503"];

// What a person has merely by being set up. Any other row that names them is a record, and keeps them.
const SET_UP = {
  studentId: ["placements", "credits", "messageRecipients", "deletions", "events"],
  userId: ["signInAttempts", "passkeyChallenges"],
  preceptorId: ["placementPreceptors", "pins"],
};

async function unlessReferredTo(remove) {
  try {
    await remove();
    return true;
  } catch (error) {
    if (!STILL_REFERRED_TO.includes(error.code)) throw error;
    return false;
  }
}

/**
 * Deletes a person who has no records.
 * @param {Database} trx to be rolled back if they have
 * @param {string} id
 * @returns {Promise<boolean>} false if they have records
 */
export async function deletePerson(trx, id) {
  if (await trx("events").where({ actorId: id }).whereNot({ studentId: id }).first("seq")) return false;
  await revokeAccess(trx, id);
  return unlessReferredTo(async () => {
    await trx("placementPreceptors")
      .whereIn("placementId", trx("placements").where({ studentId: id }).select("id"))
      .delete();
    for (const [column, tables] of Object.entries(SET_UP)) {
      for (const table of tables) await trx(table).where(column, id).delete();
    }
    await trx("users").where({ id }).delete();
  });
}

/**
 * Deletes a cohort that has no students.
 * @param {Database} trx to be rolled back if it has
 * @param {string} id
 * @returns {Promise<boolean>} false if it has students
 */
export const deleteCohort = (trx, id) => unlessReferredTo(() => trx("cohorts").where({ id }).delete());
