export { down } from "../forwardOnly.js";

// Times that the server makes are UTC ISO text, and a flag is the time at which it was set.

/**
 * Programs, the people in them, and what a program assigns to its students.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema
    .createTable("installation", (table) => {
      table.integer("id").primary();
      table.text("secretsFingerprint").notNullable();
    })
    .createTable("programs", (table) => {
      table.text("id").primary();
      table.text("name").notNullable();
      table.text("disciplineName").notNullable();
      table.text("timeZone").notNullable();
      table.integer("skillListVersion").notNullable().defaultTo(0);
    })
    .createTable("cohorts", (table) => {
      table.text("id").primary();
      table.text("programId").notNullable().references("programs.id");
      table.text("name").notNullable();
      table.unique(["programId", "name"]);
    })
    .createTable("users", (table) => {
      table.text("id").primary();
      table.text("programId").notNullable().references("programs.id");
      table.text("cohortId").references("cohorts.id").index();
      table.text("role").notNullable();
      table.text("name").notNullable();
      table.text("email").notNullable().unique();
      table.text("disabledAt");
      table.text("lastSyncAt");
      // The end of a student's log, and the latest event in it that changed their reference data.
      table.integer("logSeq").notNullable().defaultTo(0);
      table.text("logHash").notNullable().defaultTo("");
      table.text("logSeal");
      table.integer("referenceSeq").notNullable().defaultTo(0);
      table.index(["programId", "role"]);
    })
    .createTable("placements", (table) => {
      table.text("id").primary();
      table.text("studentId").notNullable().references("users.id");
      table.text("siteName").notNullable();
      table.text("siteType").notNullable();
      table.text("startDate").notNullable();
      table.text("endDate").notNullable();
      table.unique(["studentId", "siteName", "startDate"]);
    })
    .createTable("placementPreceptors", (table) => {
      table.text("placementId").notNullable().references("placements.id");
      table.text("preceptorId").notNullable().references("users.id");
      table.primary(["placementId", "preceptorId"]);
      table.index(["preceptorId", "placementId"]);
    })
    .createTable("skills", (table) => {
      table.text("id").primary();
      table.text("programId").notNullable().references("programs.id");
      table.text("code").notNullable();
      table.text("title").notNullable();
      table.text("category").notNullable();
      table.integer("requiredCount").notNullable();
      table.integer("version").notNullable();
      table.integer("position").notNullable().defaultTo(0);
      table.text("retiredAt");
      table.unique(["programId", "code"]);
    })
    .createTable("skillListVersions", (table) => {
      table.text("programId").notNullable().references("programs.id");
      table.integer("version").notNullable();
      table.text("createdAt").notNullable();
      table.text("createdBy").references("users.id");
      // The list as it stood, in JSON.
      table.text("skills").notNullable();
      table.primary(["programId", "version"]);
    });
}
