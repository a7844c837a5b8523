import { among } from "../bulk.js";
import { pageVerdicts } from "../signOff/signOffs.queries.js";
import { unconfirmedByMail } from "../records/unconfirmed.queries.js";

/** @typedef {import("../database.js").Database} Database */

/**
 * A page of a student's sign-offs that have answers, and of the approvals that may have needed some.
 * @param {Database} db
 * @param {string} studentId
 * @param {import("../signOff/signOffs.queries.js").Page} page
 * @param {{ onShift: boolean, skillIds: string[] }} required where a question is, besides in interviews
 * @returns {Promise<object[]>}
 */
export function listEvaluations(db, studentId, page, { onShift, skillIds }) {
  const isAsked = (record) => {
    record.where({ type: "evaluation" }).orWhere(among(db, "skillId", skillIds));
    if (onShift) record.orWhere("signOffs.recordType", "shift");
  };
  return pageVerdicts(db, studentId, page, {
    checked: (signOff) =>
      signOff.whereNotNull("answers").orWhere((bare) => bare.where({ decision: "approve" }).where(isAsked)),
    mailed: db.raw("answers is not null"),
  });
}

/**
 * The answers given about some students since a time, confirmed or not, unless their signer denied them.
 * @param {Database} db
 * @param {string[]} studentIds
 * @param {string} since
 * @returns {Promise<{ studentId: string, answers: string, failure: string | null }[]>} those that are alike come once
 */
export async function listRecentAnswers(db, studentIds, since) {
  const recent = (signOffs) =>
    signOffs
      .where(among(db, "studentId", studentIds))
      .where("checkedAt", ">", since)
      .whereNotNull("answers")
      .whereNull("disownedAt")
      .whereRaw("coalesce(failure, '') not in ('denied', 'sitting_disowned')")
      .distinct("studentId", "answers", "failure");
  return [...(await recent(db("signOffs"))), ...(await recent(unconfirmedByMail(db)))];
}

/**
 * Tells whether any sign-off in a program, confirmed or not, answers a question.
 * @param {Database} db
 * @param {string} programId
 * @param {string} question
 * @returns {Promise<boolean>}
 */
export async function isAnswered(db, programId, question) {
  // Quotes inside a text answer are escaped, so only a key can match.
  const key = `%${JSON.stringify(question).replace(/[!%_]/g, "!$&")}:%`;
  for (const table of ["signOffs", "mailSignOffs"]) {
    const answer = await db(table)
      .whereIn("studentId", db("users").where({ programId }).select("id"))
      .whereNotNull("answers")
      .whereRaw("lower(answers) like lower(?) escape '!'", [key])
      .first("id");
    if (answer) return true;
  }
  return false;
}

/**
 * When each of a program's questions was first made required.
 * @param {Database} db
 * @param {string} programId
 * @returns {Promise<Map<string, string>>} by code
 */
export async function findRequiredSince(db, programId) {
  const versions = await db("skillListVersions")
    .where({ programId })
    .orderBy("version", "desc")
    .select("createdAt", "forms");
  return new Map(
    versions.flatMap(({ createdAt, forms }) =>
      JSON.parse(forms)
        .filter(({ required }) => required)
        .map(({ question }) => [question, createdAt]),
    ),
  );
}
