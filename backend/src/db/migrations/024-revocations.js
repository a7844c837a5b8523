import { randomUUID } from "node:crypto";

export { down } from "../forwardOnly.js";

/**
 * The changes that a restore must not undo.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema.createTable("revocations", (table) => {
    table.increments("seq");
    table.text("id").notNullable().unique();
    table.text("kind").notNullable();
    table.text("userId").notNullable().index();
    table.bigInteger("at").notNullable().index();
    table.text("sealed").notNullable();
  });
  // A copy that lacks this row was begun for another database, or after a backup of an earlier release.
  await db("revocations").insert({ id: randomUUID(), kind: "start", userId: "", at: 0, sealed: "" });
}
