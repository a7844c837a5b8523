export { down } from "../forwardOnly.js";

/**
 * The connections to the mail server, which all processes share, and the addresses that mail can't reach.
 * Times are in milliseconds.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema
    .createTable("mailLines", (table) => {
      table.text("name").primary();
      table.text("holder");
      table.bigInteger("heldUntil").notNullable().defaultTo(0);
      table.bigInteger("nextAt").notNullable().defaultTo(0);
      table.bigInteger("failingSince");
    })
    .createTable("mailBounces", (table) => {
      table.text("email").primary();
      table.bigInteger("bouncedAt").notNullable();
      table.text("reason").notNullable();
    });
  await db("mailLines").insert([{ name: "codes-1" }, { name: "codes-2" }, { name: "paced" }]);
}
