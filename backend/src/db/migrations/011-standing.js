import { workOf } from "@practicum-logbook/domain";
import { updateRows } from "../bulk.js";

export { down } from "../forwardOnly.js";

const PAGE_SIZE = 2000;

async function fillWork(db) {
  let rows = [];
  do {
    rows = await db("records")
      .where({ status: "verified" })
      .where("id", ">", rows.at(-1)?.id ?? "")
      .orderBy("id")
      .limit(PAGE_SIZE)
      .select("id", "recordType", "copy");
    const works = rows.map(({ id, recordType, copy }) => ({
      id,
      work: JSON.stringify(workOf(recordType, JSON.parse(copy))),
    }));
    await updateRows(db, "records", ["id"], works);
  } while (rows.length === PAGE_SIZE);
}

/**
 * What counting reads of each verified record, cohorts that are kept on a version, and finished students.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.raw("drop index records_tally");
  for (const column of ["role", "hours"]) await db.raw("alter table records drop column ??", [column]);
  await db.schema
    .alterTable("records", (table) => table.text("work"))
    .alterTable("cohorts", (table) => table.integer("skillListVersion"))
    .createTable("completions", (table) => {
      table.text("studentId").primary().references("users.id");
      table.integer("skillListVersion").notNullable();
      // JSON: who recorded it, when and why, and the end of the student's audit trail.
      table.text("attestation").notNullable();
      // JSON: the student's standing, placements, credit and signers as they were then.
      table.text("transcript").notNullable();
    });
  await fillWork(db);
  await db.schema.alterTable("records", (table) => {
    table.index(["studentId", "status", "placementId", "work"], "records_work");
  });
}
