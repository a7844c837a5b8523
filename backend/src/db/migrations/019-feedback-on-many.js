export { down } from "../forwardOnly.js";

/**
 * Lets one message be about many records, or tell of a redaction.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema.alterTable("messages", (table) => {
    // JSON, or null unless there are several. The first is also in `entryId` or `shiftId`.
    table.text("recordIds");
    table.text("redactionId");
  });
}
