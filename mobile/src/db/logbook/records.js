import { filledIn, laterFieldsOf, workOf } from "@practicum-logbook/domain";
import { entryTable } from "./entries.js";
import { keepOutlines } from "../sync/rejectedOutlines.js";
import { shiftTable } from "./shifts.js";
import { awaitingColumn, LIST, syncStateOf, upsertRows } from "../sql.js";

// Entries and shifts live and sync alike, so what they share is written once, here.
// Format 1's fields have a column each. All later ones share one, so a new field needs no SQL.

/** @typedef {import("../connection.js").Sql} Sql */
/** @typedef {import("@practicum-logbook/domain").RecordType} RecordType */

const TABLES = { entry: entryTable, shift: shiftTable };
const SHARED_FIELDS = ["id", "status", "revision", "updatedAt", "signOffs", "history"];

export const RECORD_TYPES = Object.keys(TABLES);

/**
 * Reads whole records, each with its `recordType` and `syncState`, its `awaiting`, and an entry with its `originalId`
 * and `correctedCopyId`.
 * @param {Sql} tx
 * @param {RecordType} recordType
 * @param {string} condition SQL, and any order and limit
 * @param {unknown[]} params
 * @returns {Promise<object[]>}
 */
async function selectRecords(tx, recordType, condition, params) {
  const { name, fields, jsonFields, lookedUp = [] } = TABLES[recordType];
  const columns = [...SHARED_FIELDS, ...fields, "laterFields"].map((field) => `"${field}"`).concat(lookedUp);
  const rows = await tx.all(
    `SELECT ${columns}, ${awaitingColumn(name)}, ${syncStateOf(`${name}.id`)} FROM ${name} WHERE ${condition}`,
    params,
  );
  return rows.map(({ laterFields, ...row }) => {
    for (const field of ["signOffs", "history", "awaiting", ...jsonFields])
      row[field] = JSON.parse(row[field]);
    return filledIn(recordType, Object.assign(row, JSON.parse(laterFields), { recordType }));
  });
}

/**
 * Finds entries and shifts by id, in the order asked for. Those that don't exist are left out.
 * @param {Sql} tx
 * @param {string[]} ids
 * @returns {Promise<object[]>}
 */
export async function findRecords(tx, ids) {
  const found = new Map();
  for (const recordType of RECORD_TYPES) {
    if (found.size === ids.length) break;
    const records = await selectRecords(tx, recordType, `id IN ${LIST}`, [JSON.stringify(ids)]);
    for (const record of records) found.set(record.id, record);
  }
  return ids.filter((id) => found.has(id)).map((id) => found.get(id));
}

/**
 * Finds an entry or shift.
 * @param {Sql} tx
 * @param {string} id
 * @returns {Promise<object | null>}
 */
export async function findRecord(tx, id) {
  return (await findRecords(tx, [id]))[0] ?? null;
}

/**
 * The latest entries and shifts that have a status, entries first.
 * @param {Sql} tx
 * @param {string} status
 * @param {number} limit for each of the two types
 * @returns {Promise<object[]>}
 */
export async function recordsWithStatus(tx, status, limit) {
  return [
    ...(await selectRecords(tx, "entry", "status = ? ORDER BY sortKey DESC, rowid DESC LIMIT ?", [
      status,
      limit,
    ])),
    ...(await selectRecords(tx, "shift", "status = ? ORDER BY startAt DESC LIMIT ?", [status, limit])),
  ];
}

/**
 * Stores whole records.
 * @param {Sql} tx
 * @param {RecordType} recordType
 * @param {object[]} records
 */
export async function putRecords(tx, recordType, records) {
  const { name, fields, derived } = TABLES[recordType];
  const laterFields = (record) => {
    const set = laterFieldsOf(recordType, record);
    return set.length > 0 ? Object.fromEntries(set) : null;
  };
  const awaiting = (record) => (record.status === "submitted" ? record.awaiting : null);
  const work = (record) => workOf(recordType, record);
  await upsertRows(tx, name, [...SHARED_FIELDS, ...fields], records, {
    derived: { ...derived, laterFields, awaiting, work },
  });
  const rejections = records
    .filter(({ status, signOffs }) => status === "rejected" && signOffs.length > 0)
    .map((record) => ({ signOffId: record.signOffs.at(-1).id, record: { ...record, recordType } }));
  await keepOutlines(tx, rejections);
}

/**
 * Removes records.
 * @param {Sql} tx
 * @param {RecordType} recordType
 * @param {string[]} ids
 */
export async function removeRecords(tx, recordType, ids) {
  if (ids.length === 0) return;
  await tx.run(`DELETE FROM ${TABLES[recordType].name} WHERE id IN ${LIST}`, [JSON.stringify(ids)]);
}

/**
 * Moves records, and the changes still queued for them, on to the revisions that the server gave.
 * @param {Sql} tx
 * @param {Map<string, number>} revisions by record id
 */
export async function advanceRevisions(tx, revisions) {
  const params = [JSON.stringify([...revisions])];
  for (const [table, idColumn] of [
    ...Object.values(TABLES).map(({ name }) => [name, "id"]),
    ["queue", "recordId"],
  ]) {
    await tx.run(
      `UPDATE ${table} SET revision = moved.value ->> 1 FROM json_each(?) AS moved
       WHERE ${table}.${idColumn} = moved.value ->> 0`,
      params,
    );
  }
}
