export { down } from "../forwardOnly.js";

/**
 * Finds the original of a corrected copy that app 1.0.0 made, by the end of its id.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.raw(`create index records_by_ending on records (substr(id, 12)) where "recordType" = 'entry'`);
}
