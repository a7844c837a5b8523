import { groupBy, stillUnconfirmed } from "@practicum-logbook/domain";
import { listSignOffsOn } from "../../db/signOff/signOffs.queries.js";
import { listRejectedInVain, listUnconfirmedOn } from "../../db/records/unconfirmed.queries.js";

/** @typedef {import("../../db/database.js").Database} Database */

/**
 * What signers last said of some records, if it never counted. What they have disowned was not their word.
 * @param {Database} db
 * @param {{ id: string }[]} copies
 * @returns {Promise<Map<string, object[]>>} by record id
 */
export async function unconfirmedByRecord(db, copies) {
  const ids = copies.map(({ id }) => id);
  const verdicts = [...(await listSignOffsOn(db, ids)), ...(await listUnconfirmedOn(db, ids))]
    .filter(({ failure }) => failure !== "sitting_disowned")
    .map((verdict) => ({ ...verdict, answers: JSON.parse(verdict.answers) ?? {} }));
  return new Map(
    [...groupBy(verdicts, ({ recordId }) => recordId)].map(([id, own]) => [
      id,
      stillUnconfirmed(own, ({ failure }) => !failure),
    ]),
  );
}

/**
 * The rejections of a student's records that never counted, which each of their phones must show its next signer.
 * @param {Database} db
 * @param {string} studentId
 * @returns {Promise<object[]>}
 */
export async function unconfirmedRejections(db, studentId) {
  const byRecord = await unconfirmedByRecord(db, await listRejectedInVain(db, studentId));
  const rejections = [...byRecord.values()].flat().filter(({ decision }) => decision === "reject");
  // It would tell the student whether a late sign-off's PIN was right.
  return rejections.map(({ failure: _failure, ...rejection }) => rejection);
}
