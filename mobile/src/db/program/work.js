import { DAY } from "@practicum-logbook/domain";
import { LIST, readPage, REJECTED_ON_PHONE } from "../sql.js";

// These gather and group. What counts towards what is decided in the domain's `createCounter`.

/** @typedef {import("../connection.js").Sql} Sql */
/** @typedef {{ placementId: string, total: number, work: object }} WorkGroup */

const TABLES = { entry: ["entries", "sortKey"], shift: ["shifts", "startAt"] };

// A record in conflict has two copies, so neither can be said to wait.
const settled = (table) =>
  `rowid NOT IN (SELECT ${table}.rowid FROM server_copies CROSS JOIN ${table} ON id = recordId WHERE inConflict)`;

// Such a shift may be the twin of one from another phone, and its hours would then count twice.
const REFUSED_SHIFT =
  "EXISTS (SELECT 1 FROM queue WHERE recordId = shifts.id AND refused AND action = 'submit')";

const STAGES = {
  verified: () => "status = 'verified'",
  waiting: (table) =>
    `status IN ('submitted', 'signed_pending') AND NOT ${REJECTED_ON_PHONE} AND ${settled(table)}
     ${table === "shifts" ? `AND NOT ${REFUSED_SHIFT}` : ""}`,
};

// One long text is several times quicker to fetch than a row for each group.
async function groupsWhere(tx, table, condition, params) {
  const { groups } = await tx.get(
    `SELECT group_concat('[' || json_quote(placementId) || ',' || total || ',' || work || ']') AS groups
     FROM (SELECT placementId, work, count(*) AS total FROM ${table} WHERE ${condition}
       GROUP BY status, placementId, work)`,
    params,
  );
  return JSON.parse(`[${groups ?? ""}]`).map(([placementId, total, work]) => ({ placementId, total, work }));
}

/**
 * The entries or shifts that are verified, or that wait to be, with those that are alike as one group.
 * @param {Sql} tx
 * @param {keyof typeof STAGES} stage
 * @param {("entry" | "shift")[]} [recordTypes]
 * @returns {Promise<WorkGroup[]>}
 */
export async function gatherWork(tx, stage, recordTypes = Object.keys(TABLES)) {
  let groups = [];
  for (const [table] of recordTypes.map((recordType) => TABLES[recordType])) {
    groups = groups.concat(await groupsWhere(tx, table, STAGES[stage](table)));
  }
  return groups;
}

// Only two phones can make an overlap. Of two drafts the older stands. Looking back 2 days keeps to the index.
const HOURS_TAKEN = `EXISTS (
  SELECT 1 FROM shifts AS other INDEXED BY shifts_by_start
  WHERE other.startAt > shifts.startAt - ${2 * DAY} AND other.startAt < shifts.endAt AND other.endAt > shifts.startAt
    AND other.hours > 0 AND other.status != 'rejected' AND NOT ${REJECTED_ON_PHONE}
    AND (other.status != 'draft' OR other.rowid < shifts.rowid))`;

/**
 * The draft shifts that have ended, and whose hours no other shift has. Until it ends a draft is only a plan.
 * @param {Sql} tx
 * @param {number} now
 * @returns {Promise<WorkGroup[]>}
 */
export function gatherEndedDrafts(tx, now) {
  return groupsWhere(
    tx,
    "shifts",
    `status = 'draft' AND endAt <= ? AND ${settled("shifts")} AND NOT ${HOURS_TAKEN}`,
    [now],
  );
}

/**
 * One page of the records in some groups, newest first.
 * @param {Sql} tx
 * @param {"entry" | "shift"} recordType
 * @param {{ verified: WorkGroup[], waiting: WorkGroup[] }} groups
 * @param {number} page
 * @returns {Promise<{ items: { id: string }[], more: boolean }>}
 */
export function pageOfGroups(tx, recordType, groups, page) {
  const [table, time] = TABLES[recordType];
  const stages = Object.keys(STAGES);
  const inStage = (stage) => `SELECT id, ${time} AS time, rowid AS place FROM ${table}
    WHERE ${STAGES[stage](table)} AND coalesce(placementId, '') || work IN ${LIST}`;
  const keysOf = (stage) =>
    groups[stage].map(({ placementId, work }) => (placementId ?? "") + JSON.stringify(work));
  return readPage(
    tx,
    `${stages.map(inStage).join(" UNION ALL ")} ORDER BY time DESC, place DESC`,
    stages.map((stage) => JSON.stringify(keysOf(stage))),
    page,
  );
}
