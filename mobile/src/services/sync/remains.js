import { markErased } from "../../db/logbook/redactions.js";
import { findVersions, keepRemains } from "../../db/sync/serverVersions.js";
import { findDoubts } from "../../db/sync/unconfirmed.js";

// A deleted entry's redactions outlast a restore only in the sealed remains that a phone keeps.

/** @typedef {import("../../db/connection.js").Sql} Sql */

/**
 * The remains of some entries that a restored server has yet to be given.
 * @param {Sql} tx
 * @param {string[]} entryIds
 * @returns {Promise<Map<string, object>>} by entry id
 */
export async function findOwedRemains(tx, entryIds) {
  if (entryIds.length === 0) return new Map();
  const doubts = await findDoubts(tx, entryIds);
  const versions = [...(await findVersions(tx, [...doubts.keys()])).values()];
  return new Map(versions.filter(({ sealed }) => sealed?.deleted).map(({ sealed }) => [sealed.id, sealed]));
}

const sealsOf = async (tx, ids) =>
  Array.from((await findVersions(tx, ids)).values(), ({ sealed }) => sealed?.seal).join();

/**
 * Keeps the remains that the server sends, unless they lack a redaction that the phone has yet to hand back.
 * Once the server has that one too, it sends them again.
 * @param {Sql} tx
 * @param {object[]} remains
 */
export async function takeRemains(tx, remains) {
  if (remains.length === 0) return;
  const ids = remains.map(({ id }) => id);
  const owed = await findOwedRemains(tx, ids);
  const lacksNone = ({ id, redactions }) =>
    (owed.get(id)?.redactions ?? []).every((mine) => redactions.some((one) => one.id === mine.id));
  const before = await sealsOf(tx, ids);
  await keepRemains(tx, remains.filter(lacksNone));
  if ((await sealsOf(tx, ids)) !== before) await markErased(tx, false);
}
