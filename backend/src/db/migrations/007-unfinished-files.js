export { down } from "../forwardOnly.js";

/**
 * Keeps the first bytes of the photos that are arriving in pieces.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema.createTable("unfinishedFiles", (table) => {
    table.text("studentId").notNullable().references("users.id");
    table.text("id").notNullable();
    table.text("updatedAt").notNullable();
    table.binary("bytes").notNullable();
    table.primary(["studentId", "id"]);
  });
}
