export { down } from "../forwardOnly.js";

/**
 * Lets a restore pause a PIN until its owner sets it again.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema.alterTable("pins", (table) => table.bigInteger("pausedAt"));
}
