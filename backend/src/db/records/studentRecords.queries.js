import { among } from "../bulk.js";
import { isPostgres } from "../database.js";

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
  then "contentHash" end`;
const ID_UNLESS_FILE = `case when "recordType" <> 'file' then "recordId" end`;
const SHOWN_EVENT = `'seq', seq, 'action', action, 'recordType', "recordType", 'recordId', ${ID_UNLESS_FILE},
  'revision', revision, 'detail', detail, 'actorName', name, 'deviceId', "deviceId", 'at', at,
  'serverAt', "serverAt", 'contentHash', ${HASH_IF_SHOWN}, 'hash', hash`;

/**
 * A page of a student's log as staff may see it, with who made each event.
 * @param {Database} db
 * @param {string} studentId
 * @param {{ after?: { seq: number }, limit: number, newestFirst?: boolean, since?: string, before?: string }} page
 *   `since` and `before` bound the server's time
 * @returns {Promise<{ seq: number, event: string }[]>} `event` is JSON, which is quicker to fetch than its columns
 */
export function pageStudentEvents(db, studentId, { after, limit, newestFirst, since, before }) {
  const query = db("events").leftJoin("users", "users.id", "actorId").where({ studentId });
  if (after) query.where("seq", newestFirst ? "<" : ">", after.seq);
  if (since) query.where("serverAt", ">=", since);
  if (before) query.where("serverAt", "<", before);
  const event = db.raw(
    `cast(${isPostgres(db) ? "json_build_object" : "json_object"}(${SHOWN_EVENT}) as text)`,
  );
  return query
    .orderBy("seq", newestFirst ? "desc" : "asc")
    .limit(limit)
    .select("seq", { event });
}
