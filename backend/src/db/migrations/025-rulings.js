export { down } from "../forwardOnly.js";

/**
 * Lets a revocation be about one record.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema.alterTable("revocations", (table) => table.text("recordId"));
}
