import { IS_FOR_PRECEPTORS } from "../records/visibleRecords.js";
import { signOffsWithContent } from "../signOff/signedContents.queries.js";

/** @typedef {import("../database.js").Database} Database */

/**
 * Every program, with the moment up to which its preceptors have had their mail; `null` before the first.
 * @param {Database} db
 * @returns {Promise<{ id: string, name: string, timeZone: string, coveredUntil: number | null }[]>}
 */
export function listMailedPrograms(db) {
  return db("programs")
    .leftJoin("dailyMails", "dailyMails.programId", "programs.id")
    .select("id", "name", "timeZone", "coveredUntil");
}

/**
 * Takes a program's next daily mail for this process.
 * @param {Database} trx
 * @param {{ id: string, coveredUntil: number | null }} program as it was read
 * @param {number} until
 * @returns {Promise<boolean>} false if another process got there first
 */
export async function claimDailyMail(trx, { id: programId, coveredUntil }, until) {
  const claim =
    coveredUntil === null
      ? trx("dailyMails").insert({ programId, coveredUntil: until }).onConflict("programId").ignore()
      : trx("dailyMails").where({ programId, coveredUntil }).update({ coveredUntil: until });
  return (await claim.returning("programId")).length > 0;
}

const staffOf = (db, programId) =>
  db("users").where({ programId, disabledAt: null }).whereNot({ role: "student" });

/**
 * A program's staff who can sign in.
 * @param {Database} db
 * @param {string} programId
 * @returns {Promise<{ id: string, name: string, email: string }[]>}
 */
export function listMailedStaff(db, programId) {
  return staffOf(db, programId).select("id", "name", "email");
}

/**
 * The sign-offs, failed ones too, that were checked in a period, with what was signed.
 * It reads no text that a student wrote.
 * @param {Database} db
 * @param {string} programId
 * @param {{ from: string, until: string }} period
 * @returns {Promise<object[]>}
 */
export function listCheckedSignOffs(db, programId, { from, until }) {
  return signOffsWithContent(db)
    .leftJoin("skills", "skills.id", "signedContents.skillId")
    .whereIn("preceptorId", staffOf(db, programId).select("id"))
    .where("checkedAt", ">", from)
    .where("checkedAt", "<=", until)
    .whereNull("disownedAt")
    .orderBy(["users.name", "checkedAt"])
    .select("preceptorId", "signOffs.recordType", "channel", "decision", "failure", "type", "date")
    .select("users.name as studentName", "skills.title as skillTitle");
}

/**
 * How many of each student's records wait for each preceptor.
 * @param {Database} db
 * @param {string} programId
 * @param {string} until later submissions are left for the next mail
 * @returns {Promise<{ preceptorId: string, studentName: string, count: number }[]>}
 */
export function countWaitingByPreceptor(db, programId, until) {
  return db("records")
    .join("placementPreceptors", "placementPreceptors.placementId", "records.placementId")
    .join("users", "users.id", "studentId")
    .where("records.programId", programId)
    .whereRaw("status = 'submitted'")
    .whereRaw(IS_FOR_PRECEPTORS)
    .where("submittedAt", "<=", until)
    .groupBy("preceptorId", "users.id", "users.name")
    .orderBy("users.name")
    .select("preceptorId", "users.name as studentName")
    .count("* as count");
}
