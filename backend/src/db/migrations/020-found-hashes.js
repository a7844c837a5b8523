export { down } from "../forwardOnly.js";

/**
 * Lets an event say how it found its record, so that it can't hide an edit made directly in the database.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  // Of the record's whole `copy` before the event, or empty if there was no record. Earlier events have null.
  await db.schema.alterTable("events", (table) => table.text("foundHash"));
}
