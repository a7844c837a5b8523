import { copyFamilies } from "@practicum-logbook/domain";

export { down } from "../forwardOnly.js";

const ORIGINAL_ID = 'coalesce("correctsId", "earlierCorrectsId")';

const pairOf = (record, other) => ({ studentId: record.studentId, recordId: record.id, otherId: other.id });

async function verifiedCopies(db) {
  const copies = () => db("records").whereRaw(`${ORIGINAL_ID} is not null`);
  const linked = await copies()
    .orWhereIn("id", copies().select(db.raw(ORIGINAL_ID)))
    .select("id", "studentId", "status", { originalId: db.raw(ORIGINAL_ID) });
  const families = new Set(copyFamilies(new Map(linked.map((entry) => [entry.id, entry]))).values());
  return [...families].flatMap((family) =>
    family
      .filter(({ status }) => status === "verified")
      .flatMap((entry, at, verified) => verified.slice(at + 1).map((other) => pairOf(entry, other))),
  );
}

async function overlappingShifts(db) {
  const shifts = await db("records")
    .whereNotNull("endMs")
    .where({ status: "verified" })
    .orderBy(["studentId", "startMs"])
    .select("id", "studentId", "startMs", "endMs");
  let running = [];
  return shifts.flatMap((shift) => {
    const overlapped = running.filter(
      (one) => one.studentId === shift.studentId && one.endMs > shift.startMs,
    );
    running = [...overlapped, shift];
    return overlapped.map((earlier) => pairOf(earlier, shift));
  });
}

/**
 * Finds the pairs of verified records that release 1.0.0 let count the same work or hours. No new pair can be made,
 * so they are looked for only once.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema.createTable("countedTwice", (table) => {
    table.text("studentId").notNullable();
    // Either may since have been overruled, changed or deleted.
    table.text("recordId").notNullable();
    table.text("otherId").notNullable();
    table.primary(["studentId", "recordId", "otherId"]);
  });
  for (const pair of [...(await verifiedCopies(db)), ...(await overlappingShifts(db))])
    await db("countedTwice").insert(pair);
}
