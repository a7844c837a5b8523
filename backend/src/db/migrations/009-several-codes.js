export { down } from "../forwardOnly.js";

/**
 * Lets a login have several codes, each of which lasts until the session that it started is used.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  const codes = await db("signInCodes");
  await db.schema
    .dropTable("signInCodes")
    .createTable("signInCodes", (table) => {
      table.text("userId").notNullable().references("users.id");
      table.text("codeHash").notNullable();
      table.integer("triesLeft");
      table.text("deviceId");
      table.bigInteger("expiresAt").notNullable();
      table.primary(["userId", "codeHash"]);
    })
    .alterTable("sessions", (table) => {
      table.text("codeHash");
    });
  for (const { wrongTries, ...code } of codes) {
    await db("signInCodes").insert({ ...code, triesLeft: 5 - wrongTries });
  }
}
