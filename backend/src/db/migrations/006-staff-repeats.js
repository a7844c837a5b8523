export { down } from "../forwardOnly.js";

/**
 * The replies that a repeated request gets again, and whom each broadcast was addressed to.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema
    .createTable("keptReplies", (table) => {
      table.text("userId").notNullable();
      table.text("key").notNullable();
      // The reply's data, encrypted. Null only inside the transaction that makes it.
      table.text("sealed");
      table.bigInteger("expiresAt").notNullable().index();
      table.primary(["userId", "key"]);
    })
    // JSON. Null for feedback, and for a broadcast from before it was kept.
    .alterTable("messages", (table) => table.text("audience"));
}
