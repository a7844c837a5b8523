import { hash } from "node:crypto";
import { insertRows } from "../bulk.js";

export { down } from "../forwardOnly.js";

const RECORDS_PER_READ = 1000;

// The content and its hash as they were when these sign-offs were made. Later formats must not change this.
const FIELDS = {
  entry: "placementId type skillId occurredAt role patientAgeBand patientSex narrative photoIds".split(" "),
  shift: "placementId start end absenceReason".split(" "),
};

function keptFrom({ id, recordType, studentId, type, skillId, date, copy: json }) {
  const copy = JSON.parse(json);
  const fields = FIELDS[recordType].map((field) => [field, copy[field]]);
  const signed = JSON.stringify([recordType, id, studentId, ...fields.map(([, value]) => value)]);
  const content = JSON.stringify({ id, ...Object.fromEntries(fields) });
  const contentHash = hash("sha256", signed);
  return {
    row: { recordId: id, contentHash, recordType, studentId, type, skillId, date, content },
    photos: [...new Set(copy.photoIds)].map((fileId) => ({ recordId: id, contentHash, fileId, studentId })),
  };
}

// What was rewritten or deleted since its sign-off is gone, and stays unknown.
async function keepWhatStillMatches(db) {
  let records = [];
  do {
    records = await db("records")
      .where("id", ">", records.at(-1)?.id ?? "")
      .orderBy("id")
      .limit(RECORDS_PER_READ);
    const ids = records.map(({ id }) => id);
    const signOffs = await db("signOffs").whereIn("recordId", ids).pluck("contentHash");
    const signedHashes = new Set(signOffs);
    const kept = records.map(keptFrom).filter(({ row }) => signedHashes.has(row.contentHash));
    await insertRows(
      db,
      "signedContents",
      kept.map(({ row }) => row),
    );
    await insertRows(
      db,
      "signedPhotos",
      kept.flatMap(({ photos }) => photos),
    );
  } while (records.length === RECORDS_PER_READ);
}

/**
 * Keeps the content that each sign-off was made on, with its photos.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema
    .createTable("signedContents", (table) => {
      table.text("recordId").notNullable();
      table.text("contentHash").notNullable();
      table.text("recordType").notNullable();
      table.text("studentId").notNullable().references("users.id");
      // Taken from `content`, for the daily mail, which reads nothing that a student typed.
      table.text("type");
      table.text("skillId");
      table.text("date");
      table.text("content").notNullable();
      table.primary(["recordId", "contentHash"]);
    })
    .createTable("signedPhotos", (table) => {
      table.text("recordId").notNullable();
      table.text("contentHash").notNullable();
      table.text("fileId").notNullable();
      table.text("studentId").notNullable();
      table.primary(["recordId", "contentHash", "fileId"]);
      table.index(["fileId", "studentId"]);
    })
    .alterTable("signOffs", (table) => {
      table.index(["studentId", "checkedAt", "id"], "sign_offs_not_approvals", {
        predicate: db.whereRaw("decision = 'reject' or failure is not null"),
      });
    });
  await keepWhatStillMatches(db);
}
