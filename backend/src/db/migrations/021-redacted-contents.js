export { down } from "../forwardOnly.js";

/**
 * Lets a student's signed contents that were redacted be found without reading the rest.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema.alterTable("signedContents", (table) => {
    table.text("redactedAt");
    table.index(["studentId"], "signed_contents_redacted", { predicate: db.whereNotNull("redactedAt") });
  });
}
