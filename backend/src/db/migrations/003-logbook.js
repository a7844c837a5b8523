export { down } from "../forwardOnly.js";

// Wherever a table has `seq`, it is the number of the row's latest event in its student's log.

function records(table, db) {
  table.text("id").primary();
  table.text("recordType").notNullable();
  table.text("studentId").notNullable().references("users.id");
  table.text("programId").notNullable();
  table.integer("seq").notNullable();
  table.text("status").notNullable();
  table.text("placementId");
  table.text("type");
  table.text("skillId");
  table.text("role");
  // The date written in an entry's `occurredAt` or a shift's `start`.
  table.text("date");
  table.bigInteger("startMs");
  table.bigInteger("endMs");
  table.double("hours");
  table.text("submittedAt");
  // Set while the score is an instructor's own.
  table.text("scoredBy");
  // The server copy as JSON, ready to send. The columns above are taken from it, for searching.
  table.text("copy").notNullable();
  table.unique(["studentId", "seq"]);
  table.index(["programId", "status", "role", "studentId", "skillId", "hours"], "records_tally");
  table.index(["programId", "submittedAt", "seq", "id", "placementId"], "records_waiting", {
    predicate: db.whereRaw("status = 'submitted'"),
  });
  table.index(["studentId", "endMs"], "records_shifts", { predicate: db.whereNotNull("endMs") });
}

// Every sign-off that was looked at, failed ones too.
function signOffs(table) {
  table.text("id").primary();
  table.text("studentId").notNullable().references("users.id");
  table.text("recordType").notNullable();
  table.text("recordId").notNullable().index();
  table.text("preceptorId").notNullable().references("users.id");
  table.text("channel").notNullable();
  table.text("decision").notNullable();
  table.text("comment").notNullable();
  table.text("signedAt").notNullable();
  table.text("signatureId").index();
  table.text("contentHash").notNullable();
  table.text("sittingPublic");
  // Why it was discarded; null if it counted.
  table.text("failure");
  table.text("checkedAt").notNullable();
  table.text("disownedAt");
  table.index(["studentId", "sittingPublic"]);
  table.index(["preceptorId", "checkedAt", "id"]);
}

function events(table) {
  table.text("studentId").notNullable().references("users.id");
  table.integer("seq").notNullable();
  // The device's id for the change; null for an event that began on the server.
  table.text("changeId");
  table.text("action").notNullable();
  table.text("recordType").notNullable();
  table.text("recordId");
  table.integer("revision");
  table.text("contentHash");
  // Of the record's whole `copy` as the event left it, which ties its status, score and sign-offs to the log.
  table.text("copyHash");
  table.text("detail");
  table.text("actorId");
  table.text("deviceId");
  table.text("at").notNullable();
  table.text("serverAt").notNullable();
  table.text("hash").notNullable();
  table.primary(["studentId", "seq"]);
  table.unique(["studentId", "changeId"]);
}

/**
 * Entries and shifts, their sign-offs and files, messages, and each student's log.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema
    .createTable("records", (table) => records(table, db))
    .createTable("signOffs", signOffs)
    .createTable("events", events)
    .createTable("deletions", (table) => {
      table.text("recordId").primary();
      table.text("recordType").notNullable();
      table.text("studentId").notNullable().references("users.id");
      table.integer("seq").notNullable();
      table.index(["studentId", "seq"]);
    })
    .createTable("files", (table) => {
      table.text("studentId").notNullable().references("users.id");
      table.text("id").notNullable();
      table.text("mimeType").notNullable();
      table.integer("size").notNullable();
      table.binary("bytes").notNullable();
      table.primary(["studentId", "id"]);
      table.index(["studentId", "size"]);
    })
    .createTable("recordPhotos", (table) => {
      table.text("recordId").notNullable();
      table.text("fileId").notNullable();
      table.text("studentId").notNullable();
      table.primary(["recordId", "fileId"]);
      table.index(["fileId", "studentId"]);
    })
    .createTable("messages", (table) => {
      table.text("id").primary();
      table.text("programId").notNullable().references("programs.id");
      table.text("authorId").notNullable().references("users.id");
      table.text("kind").notNullable();
      table.text("title").notNullable();
      table.text("body").notNullable();
      table.text("entryId").index();
      table.text("shiftId").index();
      table.text("signOffId");
      table.text("sentAt").notNullable();
    })
    .createTable("messageRecipients", (table) => {
      table.text("messageId").notNullable().references("messages.id");
      table.text("studentId").notNullable().references("users.id");
      table.integer("seq").notNullable();
      table.text("readAt");
      table.primary(["messageId", "studentId"]);
      table.index(["studentId", "seq"]);
    });
}
