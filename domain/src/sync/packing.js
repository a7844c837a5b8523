import { z } from "zod";
import { RuleError } from "../utils/ruleError.js";

// A long push goes field by field in place of item by item. Like values side by side compress about a sixth better.

// Each is checked as a whole, since zod would report on every one of a great many bad values.
const listOf = (isRight) => z.custom((list) => Array.isArray(list) && list.every(isRight));
const tableSchema = z.object({
  layouts: listOf(Array.isArray),
  rows: listOf(Number.isInteger),
  columns: z.custom((columns) => columns instanceof Object && Object.values(columns).every(Array.isArray)),
});

/** A push's items in two tables. Each row names its layout, and takes the next value of each of its columns. */
export const packedItemsSchema = z.object({ changes: tableSchema, records: tableSchema });

function toTable(objects) {
  const layouts = new Map();
  const columns = new Map();
  const rows = objects.map((object) => {
    const names = Object.keys(object).filter((name) => object[name] !== undefined);
    for (const name of names) (columns.get(name) ?? columns.set(name, []).get(name)).push(object[name]);
    const key = JSON.stringify(names);
    if (!layouts.has(key)) layouts.set(key, layouts.size);
    return layouts.get(key);
  });
  return {
    layouts: [...layouts.keys()].map((key) => JSON.parse(key)),
    rows,
    columns: Object.fromEntries(columns),
  };
}

const mismatch = () => new RuleError("invalid", "The packed items' rows and columns don't match.");

function fromTable({ layouts, rows, columns }) {
  const unread = new Map(Object.entries(columns).map(([name, values]) => [name, values.values()]));
  function take(name) {
    const { done, value } = unread.get(name)?.next() ?? { done: true };
    if (done) throw mismatch();
    return [name, value];
  }
  const objects = rows.map((layout) => {
    if (!layouts[layout]) throw mismatch();
    return Object.fromEntries(layouts[layout].map(take));
  });
  if ([...unread.values()].some((values) => !values.next().done)) throw mismatch();
  return objects;
}

/**
 * Packs a push's items.
 * @param {{ record: object }[]} items
 * @returns {z.infer<typeof packedItemsSchema>}
 */
export function packItems(items) {
  return {
    changes: toTable(items.map((item) => ({ ...item, record: undefined }))),
    records: toTable(items.map(({ record }) => record)),
  };
}

/**
 * The items that were packed, still to be checked.
 * @param {z.infer<typeof packedItemsSchema>} packed
 * @returns {object[]}
 * @throws {RuleError} if a value is missing or left over
 */
export function unpackItems({ changes, records }) {
  if (changes.rows.length !== records.rows.length) throw mismatch();
  const contents = fromTable(records);
  return fromTable(changes).map((change, at) => Object.assign(change, { record: contents[at] }));
}

/**
 * The text whose SHA-256 ties the results of a packed push to its items, in place of an id on each.
 * @param {{ id: string }[]} items
 * @returns {string}
 */
export const receiptText = (items) => items.map(({ id }) => id).join();
