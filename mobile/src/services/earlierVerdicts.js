import { groupBy, hashContent } from "@practicum-logbook/domain";
import { findRecords } from "../db/records.js";
import { verdictsOn } from "../db/verdicts.js";

/**
 * Tells whether a verdict is one of a record's sign-offs.
 * @param {{ signOffs: object[] }} record
 * @param {{ id: string }} verdict
 * @returns {boolean}
 */
export const isOn = ({ signOffs }, verdict) => signOffs.some(({ id }) => id === verdict.id);

async function withUnconfirmed(tx, { crypto, studentId }, records) {
  const ids = records.map(({ id }) => id);
  const verdicts = groupBy(await verdictsOn(tx, ids), ({ recordId }) => recordId);
  const describe = async (record) => {
    const unconfirmed = (verdicts.get(record.id) ?? []).filter((verdict) => !isOn(record, verdict));
    const hash = unconfirmed.length > 0 && (await hashContent(crypto, record.recordType, studentId, record));
    return {
      ...record,
      unconfirmed: unconfirmed.map((verdict) => ({ ...verdict, outdated: verdict.contentHash !== hash })),
    };
  };
  return Promise.all(records.map(describe));
}

/**
 * Gives records what `earlierVerdicts` and `openingVerdict` read: their `unconfirmed` verdicts, and for a
 * corrected copy its `original`, which has those too.
 * @param {import("../db/connection.js").Sql} tx
 * @param {import("./phone.js").Phone} phone
 * @param {object[]} records
 * @returns {Promise<object[]>}
 */
export async function withEarlierVerdicts(tx, phone, records) {
  const originalIds = new Set(records.map(({ correctsId }) => correctsId).filter(Boolean));
  const originals = await withUnconfirmed(tx, phone, await findRecords(tx, [...originalIds]));
  return (await withUnconfirmed(tx, phone, records)).map((record) => ({
    ...record,
    original: originals.find(({ id }) => id === record.correctsId),
  }));
}
