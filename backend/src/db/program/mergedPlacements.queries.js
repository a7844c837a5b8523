import { among } from "../bulk.js";

// A signature covers its record's placement id, so a merged placement can't go. It stays as a mirror of the one
// that it was merged into: whatever looks it up by id finds the same details, and lists leave it out.

/** @typedef {import("../database.js").Database} Database */

const MIRRORED = ["siteName", "siteType", "startDate", "endDate", "tags", "simulated"];

/**
 * Marks a placement, and any that were merged into it, as merged into another. They pool their guests.
 * @param {Database} trx
 * @param {string} id
 * @param {string} intoId
 */
export async function markMerged(trx, id, intoId) {
  await trx("placements").where({ id }).orWhere({ mergedInto: id }).update({ mergedInto: intoId });
  const ids = await withTwins(trx, [intoId]);
  for (const preceptorId of await trx("placementGuests").whereIn("placementId", ids).pluck("preceptorId")) {
    const rows = ids.map((placementId) => ({ placementId, preceptorId }));
    await trx("placementGuests").insert(rows).onConflict().ignore();
  }
}

/**
 * The ids of some placements, and of all that a merge has made one with them.
 * @param {Database} db
 * @param {string[]} ids
 * @returns {Promise<string[]>}
 */
export async function withTwins(db, ids) {
  const given = await db("placements").whereIn("id", ids).select("id", "mergedInto");
  const keptIds = given.map(({ id, mergedInto }) => mergedInto ?? id);
  return db("placements").whereIn("id", keptIds).orWhereIn("mergedInto", keptIds).pluck("id");
}

/**
 * Gives the details and the preceptors of some placements to those that were merged into them.
 * @param {Database} trx
 * @param {string[]} ids
 */
export async function mirrorMerged(trx, ids) {
  const mirrors = await trx("placements")
    .where(among(trx, "mergedInto", ids))
    .select("id", "mergedInto");
  for (const { id, mergedInto } of mirrors) {
    const details = await trx("placements").where({ id: mergedInto }).first(MIRRORED);
    const preceptorIds = await trx("placementPreceptors")
      .where({ placementId: mergedInto })
      .pluck("preceptorId");
    await trx("placements").where({ id }).update(details);
    await trx("placementPreceptors").where({ placementId: id }).delete();
    for (const preceptorId of preceptorIds)
      await trx("placementPreceptors").insert({ placementId: id, preceptorId });
  }
}

/**
 * The id of a placement, and those of any that were merged into it.
 * @param {Database} db
 * @param {string} id
 * @returns {import("knex").Knex.QueryBuilder} for `whereIn`
 */
export const idsMergedInto = (db, id) =>
  db("placements").where({ id }).orWhere({ mergedInto: id }).select("id");
