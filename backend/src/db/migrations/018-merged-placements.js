export { down } from "../forwardOnly.js";

/**
 * Lets a placement be merged into another, which it then mirrors.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema.alterTable("placements", (table) => {
    table.dropUnique(["studentId", "siteName", "startDate"]);
    table.text("mergedInto");
  });
  await db.schema.alterTable("placements", (table) => {
    table.index(["studentId", "startDate"]);
  });
}
