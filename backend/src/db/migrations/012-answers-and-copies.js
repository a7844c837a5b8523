import { updateRows } from "../bulk.js";

export { down } from "../forwardOnly.js";

// In 1.0.0, a corrected copy's id began with the last characters of its original's.
const SHARED = 10;

async function recordLinksInIds(db, studentId) {
  const ids = await db("records").where({ studentId, recordType: "entry" }).pluck("id");
  const byEnding = new Map(ids.map((id) => [id.slice(-SHARED), id]));
  const links = ids
    .map((id) => ({ id, earlierCorrectsId: byEnding.get(id.slice(0, SHARED)) }))
    .filter(({ id, earlierCorrectsId }) => earlierCorrectsId && earlierCorrectsId !== id);
  await updateRows(db, "records", ["id"], links);
}

/**
 * A sign-off's answers, and the links from corrected copies to their originals.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema
    .alterTable("signOffs", (table) => {
      // JSON, or null if there are none.
      table.text("answers");
    })
    .alterTable("records", (table) => {
      table.text("correctsId");
      // For a copy that was made before the field existed. Its stored content can't gain one.
      table.text("earlierCorrectsId");
      table.index(["studentId"], "records_copies", {
        predicate: db.whereRaw('coalesce("correctsId", "earlierCorrectsId") is not null'),
      });
    });
  for (const studentId of await db("users").where({ role: "student" }).pluck("id")) {
    await recordLinksInIds(db, studentId);
  }
}
