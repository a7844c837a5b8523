export { down } from "../forwardOnly.js";

/**
 * The rest of a curriculum beside each version's skills, the new columns of skills and placements, and credit.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema
    .alterTable("skillListVersions", (table) => {
      // Each is JSON: every row that the program had by then, marked as retired or not.
      for (const sheet of ["lists", "forms", "requirements"]) table.text(sheet).notNullable().defaultTo("[]");
    })
    .alterTable("skills", (table) => {
      table.integer("elective").notNullable().defaultTo(0);
      table.text("simulated").notNullable().defaultTo("no");
    })
    .alterTable("placements", (table) => {
      table.text("tags").notNullable().defaultTo("[]");
      table.integer("simulated").notNullable().defaultTo(0);
    })
    .createTable("credits", (table) => {
      table.text("studentId").notNullable().references("users.id");
      table.text("code").notNullable();
      table.double("amount").notNullable();
      table.text("reason").notNullable();
      table.primary(["studentId", "code"]);
    });
}
