export { down } from "../forwardOnly.js";

/**
 * The link from a skill to its patient contact, so that a patient's entries can be found together. No release
 * stored such a link, so there is nothing to fill in.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema.alterTable("records", (table) => {
    table.text("contactId");
    table.index(["contactId"], "records_by_contact", { predicate: db.whereNotNull("contactId") });
  });
}
