import { among, selectRows } from "../bulk.js";

/** @typedef {import("../database.js").Database} Database */

/**
 * @typedef {object} Selection
 * @property {string} studentId
 * @property {"entry" | "shift"} recordType
 * @property {string} [status]
 * @property {string[]} [placementIds]
 * @property {string} [from] the first date, as written in the record
 * @property {string} [to] the last
 */

function selected(db, { studentId, recordType, status, placementIds, from, to }) {
  // Spelled out, so that the partial index `records_by_time` applies.
  const query = db("records").whereRaw("status <> 'draft'").where({ studentId, recordType });
  if (status) query.where({ status });
  if (placementIds) query.where(among(db, "placementId", placementIds));
  if (from) query.where("date", ">=", from);
  if (to) query.where("date", "<=", to);
  return query;
}

/**
 * A page of one student's entries or shifts in the order that they happened. Never drafts.
 * @param {Database} db
 * @param {Selection} selection
 * @param {{ after?: { startMs: number, id: string }, limit: number, newestFirst?: boolean }} page
 * @returns {Promise<{ id: string, startMs: number, copy: string }[]>}
 */
export function pageStudentRecords(db, selection, { after, limit, newestFirst }) {
  const [order, beyond] = newestFirst ? ["desc", "<"] : ["asc", ">"];
  const query = selected(db, selection);
  if (after) query.whereRaw(`("startMs", id) ${beyond} (?, ?)`, [after.startMs, after.id]);
  return query.orderBy("startMs", order).orderBy("id", order).limit(limit).select("id", "startMs", "copy");
}

// A plain hash confirms a guess at what was hashed, so staff get one only of what they could read. A student's
// own edit is of a draft, a disowning may be, and a file, whose id is its hash, may be a draft's photo.
const HASH_IF_SHOWN = `case when action in ('submit', 'sign', 'send') or (action = 'edit' and "actorId" <> "studentId")
  then "contentHash" end as "contentHash"`;
const ID_UNLESS_FILE = `case when "recordType" <> 'file' then "recordId" end as "recordId"`;

/**
 * A page of a student's log as staff may see it, with who made each event.
 * @param {Database} db
 * @param {string} studentId
 * @param {{ after?: { seq: number }, limit: number, newestFirst?: boolean, since?: string, before?: string }} page
 *   `since` and `before` bound the server's time
 * @returns {Promise<object[]>}
 */
export function pageStudentEvents(db, studentId, { after, limit, newestFirst, since, before }) {
  const query = db("events").leftJoin("users", "users.id", "actorId").where({ studentId });
  if (after) query.where("seq", newestFirst ? "<" : ">", after.seq);
  if (since) query.where("serverAt", ">=", since);
  if (before) query.where("serverAt", "<", before);
  query
    .orderBy("seq", newestFirst ? "desc" : "asc")
    .limit(limit)
    .select("seq", "action", "recordType", db.raw(ID_UNLESS_FILE), "revision", "detail", "name as actorName")
    .select("deviceId", "at", "serverAt", db.raw(HASH_IF_SHOWN), "hash");
  return selectRows(db, query);
}
