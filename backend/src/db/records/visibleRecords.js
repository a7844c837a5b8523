import { pinSigners } from "../signOff/guests.queries.js";
import { recordsSentTo } from "../signOff/mailRequests.queries.js";

// Which records a member of staff may see.

/** @typedef {import("../database.js").Database} Database */

/** A condition on `records` for those that go to the preceptors of their placement. A journal may be about one. */
export const IS_FOR_PRECEPTORS = "coalesce(records.type, '') <> 'journal'";

/**
 * The start of every staff query over `records`: never a draft, and only the caller's program. A preceptor gets
 * their own placements without the journals, what was sent to them by mail, and what was handed to them to sign.
 * @param {Database} db
 * @param {{ id: string, role: string, programId: string }} staff
 * @returns {import("knex").Knex.QueryBuilder}
 */
export function visibleRecords(db, { id, role, programId }) {
  const query = db("records").where("records.programId", programId).whereNot("records.status", "draft");
  if (role !== "preceptor") return query;
  const own = (assigned) => assigned.where({ preceptorId: id });
  const listedAt = own(db("placementPreceptors")).select("placementId");
  // With the preceptor in this condition, SQLite would walk all that they have signed, for each record.
  const signersSinceSubmitted = db("signOffs as handed")
    .where("handed.recordId", db.ref("records.id"))
    .where("handed.checkedAt", ">=", db.ref("records.submittedAt"))
    .select("handed.preceptorId");
  return query.where((seen) =>
    seen
      .where((listed) => listed.whereIn("records.placementId", listedAt).whereRaw(IS_FOR_PRECEPTORS))
      .orWhereIn("records.id", recordsSentTo(db, id))
      .orWhere((handed) =>
        handed
          .whereIn("records.placementId", pinSigners(db, own, ["placementId"]))
          .whereIn(db.raw("?", [id]), signersSinceSubmitted),
      ),
  );
}

/**
 * A condition for `whereExists` that a column names a record which a member of staff may see.
 * @param {Database} db
 * @param {{ id: string, role: string, programId: string }} staff
 * @param {string} column
 * @returns {import("knex").Knex.QueryBuilder}
 */
export function isVisible(db, staff, column) {
  return visibleRecords(db, staff).where("records.id", db.ref(column)).select("records.id");
}
