import { groupBy } from "@practicum-logbook/domain";
import { listSignOffsOn } from "../../db/signOffs.queries.js";
import { listUnconfirmedOn } from "../../db/unconfirmed.queries.js";

// A student can enter an approval under any address, so it must not hide a rejection from that address.
const keyOf = ({ recordId, preceptorId, signerEmail, decision }) =>
  `${recordId} ${preceptorId ?? `${signerEmail} ${decision}`}`;

/**
 * Each signer's last word on some records, if it never counted. What they have disowned was not their word.
 * @param {import("../../db/database.js").Database} db
 * @param {{ id: string }[]} copies
 * @returns {Promise<Map<string, object[]>>} by record id, for those that have any
 */
export async function unconfirmedByRecord(db, copies) {
  const ids = copies.map(({ id }) => id);
  const signOffs = [...(await listSignOffsOn(db, ids)), ...(await listUnconfirmedOn(db, ids))];
  const latest = new Map(signOffs.map((signOff) => [keyOf(signOff), signOff]));
  const unconfirmed = [...latest.values()]
    .filter(({ failure }) => failure && failure !== "sitting_disowned")
    .map((signOff) => ({ ...signOff, answers: JSON.parse(signOff.answers) ?? {} }));
  return groupBy(unconfirmed, ({ recordId }) => recordId);
}
