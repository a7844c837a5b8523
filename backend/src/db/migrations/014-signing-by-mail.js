export { down } from "../forwardOnly.js";

// One student's request to one address, for one sitting. It is open while any of its items is.
function mailRequests(table) {
  table.text("id").primary();
  table.text("programId").notNullable().references("programs.id");
  table.text("studentId").notNullable().references("users.id").index();
  table.text("sittingId").notNullable();
  table.text("name").notNullable();
  table.text("email").notNullable().index();
  table.text("state").notNullable();
  // In milliseconds, and null until the address is approved.
  table.bigInteger("mailedAt");
  // When the next reminder, or else the expiry, is due.
  table.bigInteger("dueAt").index();
  // The name that was typed on the link's page.
  table.text("answeredBy");
}

function mailSignOffs(table, db) {
  table.text("id").primary();
  table.text("requestId").notNullable().references("mailRequests.id").index();
  table.text("studentId").notNullable().references("users.id");
  table.text("recordType").notNullable();
  table.text("recordId").notNullable().index();
  table.text("contentHash").notNullable();
  table.text("decision");
  table.text("comment").notNullable();
  table.text("answers");
  table.text("signatureId").index();
  table.text("signedAt").notNullable();
  table.text("checkedAt").notNullable();
  // How it ended; null while it is open.
  table.text("ending");
  table.index(["studentId", "checkedAt", "id"]);
  table.index(["requestId", "recordId"], "mail_sign_offs_open", { predicate: db.whereNull("ending") });
}

/**
 * Sign-offs with no PIN, their mailed links, and the guests who make them.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema
    .createTable("mailRequests", mailRequests)
    .createTable("mailSignOffs", (table) => mailSignOffs(table, db))
    // Only a token's hash is kept, so each reminder has a new one.
    .createTable("mailLinks", (table) => {
      table.text("tokenHash").primary();
      table.text("requestId").notNullable().references("mailRequests.id").index();
    })
    // Addresses that were not staff when a student gave them.
    .createTable("guests", (table) => {
      table.text("programId").notNullable().references("programs.id");
      table.text("email").notNullable();
      table.text("name").notNullable();
      table.bigInteger("announcedAt");
      table.text("declinedAt");
      table.primary(["programId", "email"]);
    })
    // Who may sign by PIN at a placement because they confirmed there. Imports leave this alone.
    .createTable("placementGuests", (table) => {
      table.text("placementId").notNullable().references("placements.id").onDelete("cascade");
      table.text("preceptorId").notNullable().references("users.id");
      table.primary(["placementId", "preceptorId"]);
      table.index(["preceptorId", "placementId"]);
    })
    .alterTable("signOffs", (table) => {
      table.index(["studentId", "checkedAt"], "sign_offs_answered", {
        predicate: db.whereNotNull("answers"),
      });
    });
}
