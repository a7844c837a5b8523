import {
  changesSince,
  earlierVerdicts,
  groupBy,
  hashContent,
  stillUnconfirmed,
} from "@practicum-logbook/domain";
import { readMeta } from "../../db/meta.js";
import { findRecords } from "../../db/logbook/records.js";
import { findOutline } from "../../db/sync/rejectedOutlines.js";
import { verdictsOn } from "../../db/signOff/verdicts.js";
import { withTitles } from "../logbook/describe.js";

/**
 * Tells whether a verdict is one of a record's sign-offs. One that was confirmed from a link has a new id there.
 * @param {{ signOffs: object[] }} record
 * @param {{ id: string }} verdict
 * @returns {boolean}
 */
export function isOn({ signOffs }, verdict) {
  const confirms = ({ channel, signatureId }) =>
    verdict.email && channel === "online" && signatureId === verdict.signatureId;
  return signOffs.some((signOff) => signOff.id === verdict.id || confirms(signOff));
}

// This phone's own come last, so they stand in for the server's copies of them.
async function verdictsKnown(tx, ids) {
  const { preceptors, unconfirmedRejections = [] } = (await readMeta(tx)).reference;
  const signerAt = (address) => preceptors.find(({ email }) => email === address)?.id ?? address;
  const heard = unconfirmedRejections.map(({ signerEmail: email, ...verdict }) =>
    email ? { ...verdict, email, preceptorId: signerAt(email) } : verdict,
  );
  return groupBy([...heard, ...(await verdictsOn(tx, ids))], ({ recordId }) => recordId);
}

function unconfirmedOn(record, known = []) {
  const counted = record.signOffs.filter(({ disownedAt }) => !disownedAt);
  const verdicts = [...counted, ...known.filter((verdict) => !isOn(record, verdict))];
  verdicts.sort((one, other) => Date.parse(one.signedAt) - Date.parse(other.signedAt));
  return stillUnconfirmed(verdicts, (verdict) => counted.includes(verdict));
}

async function withUnconfirmed(tx, { crypto, studentId }, records) {
  if (records.length === 0) return [];
  const ids = records.map(({ id }) => id);
  const verdicts = await verdictsKnown(tx, ids);
  const describe = async (record) => {
    const unconfirmed = unconfirmedOn(record, verdicts.get(record.id));
    const hash = unconfirmed.length > 0 && (await hashContent(crypto, record.recordType, studentId, record));
    return {
      ...record,
      unconfirmed: unconfirmed.map((verdict) => ({ ...verdict, outdated: verdict.contentHash !== hash })),
    };
  };
  return Promise.all(records.map(describe));
}

async function changesSinceRejection(tx, record) {
  const rejection = earlierVerdicts(record).findLast(({ decision }) => decision === "reject");
  const outline = rejection && (await findOutline(tx, rejection.id));
  if (!outline) return null;
  const [then] = await withTitles(tx, [{ ...record, ...outline }]);
  return changesSince(then, record);
}

/**
 * Gives records what `earlierVerdicts` and `openingVerdict` read: their `unconfirmed` verdicts, and for a
 * corrected copy its `original`, which has those too. `changes` lists what differs from the latest
 * rejection, or is `null` if there is none or this phone never saw what was rejected.
 * @param {import("../../db/connection.js").Sql} tx
 * @param {import("../phone.js").Phone} phone
 * @param {object[]} records
 * @returns {Promise<object[]>}
 */
export async function withEarlierVerdicts(tx, phone, records) {
  const originalIds = new Set(records.map(({ correctsId }) => correctsId).filter(Boolean));
  const originals = await withUnconfirmed(tx, phone, await findRecords(tx, [...originalIds]));
  const judged = [];
  for (const record of await withUnconfirmed(tx, phone, records)) {
    record.original = originals.find(({ id }) => id === record.correctsId);
    judged.push({ ...record, changes: await changesSinceRejection(tx, record) });
  }
  return judged;
}
