export { down } from "../forwardOnly.js";

/**
 * Keeps each redaction apart from its entry, for what arrives later. No release stored a redaction, so there is
 * nothing to fill in.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema.createTable("redactions", (table) => {
    table.text("id").primary();
    table.text("studentId").notNullable().references("users.id").index();
    // JSON: the entry that was redacted, then the others about its patient. Any may have been deleted since.
    table.text("entryIds").notNullable();
    // JSON, as on the entry's copy.
    table.text("redaction").notNullable();
  });
}
