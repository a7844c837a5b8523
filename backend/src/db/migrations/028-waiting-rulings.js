export { down } from "../forwardOnly.js";

/**
 * The rulings that a restore could not make again yet, since the backup lacks something that their records name.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema.createTable("waitingRulings", (table) => {
    table.increments("seq");
    // The backup may lack the student too.
    table.text("studentId").notNullable().index();
    // A copy of the revocation's, which a later ruling on the same record would empty.
    table.text("sealed").notNullable();
  });
}
