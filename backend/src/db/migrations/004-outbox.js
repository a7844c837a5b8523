export { down } from "../forwardOnly.js";

function queue(table) {
  table.bigIncrements("id");
  table.text("lane").notNullable();
  table.integer("attempts").notNullable().defaultTo(0);
  table.bigInteger("queuedAt").notNullable();
  table.bigInteger("dueAt").notNullable();
  table.bigInteger("expiresAt").notNullable().index();
  table.index(["lane", "dueAt", "id"]);
}

/**
 * Mail and notifications that wait to go out, and where notifications go. Times are in milliseconds.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema
    .createTable("devices", (table) => {
      table.text("userId").notNullable().references("users.id");
      table.text("deviceId").notNullable();
      table.text("pushToken").notNullable().unique();
      table.text("platform").notNullable();
      table.bigInteger("registeredAt").notNullable();
      table.primary(["userId", "deviceId"]);
    })
    .createTable("mailOutbox", (table) => {
      queue(table);
      table.text("recipient").notNullable().index();
      // The subject and text, encrypted.
      table.text("sealed").notNullable();
    })
    .createTable("pushOutbox", (table) => {
      queue(table);
      table.text("userId").notNullable();
      table.text("pushToken").notNullable();
      table.text("notification").notNullable();
      table.text("ticketId");
    })
    .createTable("dailyMails", (table) => {
      table.text("programId").primary().references("programs.id");
      table.bigInteger("coveredUntil").notNullable();
    })
    .alterTable("messages", (table) => table.index(["programId", "kind", "sentAt"]));
}
