export { down } from "../forwardOnly.js";

/**
 * Lets a frozen transcript say if work that it counted is no longer verified.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  // The ids of the records that were verified then, as JSON.
  await db.schema.alterTable("completions", (table) => table.text("recordIds").notNullable().defaultTo("[]"));
}
