export { down } from "../forwardOnly.js";

/**
 * How each program reads its own files, and what imports need to know of a person.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema
    .createTable("importChoices", (table) => {
      table.text("programId").notNullable().references("programs.id");
      table.text("kind").notNullable();
      table.text("layout").notNullable();
      table.text("choices").notNullable();
      table.primary(["programId", "kind", "layout"]);
    })
    .alterTable("users", (table) => {
      // The part of `name` to sort by, if a file gave it.
      table.text("familyName");
      // The address before its latest correction.
      table.text("formerEmail");
    });
}
