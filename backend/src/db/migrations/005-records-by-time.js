export { down } from "../forwardOnly.js";

/**
 * Lets staff page through a student's entries or shifts in the order that they happened.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema.alterTable("records", (table) => {
    table.index(["studentId", "recordType", "startMs", "id"], "records_by_time", {
      predicate: db.whereRaw("status <> 'draft'"),
    });
  });
}
