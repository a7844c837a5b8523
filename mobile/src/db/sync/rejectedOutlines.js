import { outlineOf } from "@practicum-logbook/domain";

// What a record said when it was rejected, so that its next signer can be told what has changed.

/** @typedef {import("../connection.js").Sql} Sql */

/**
 * Keeps the outline of each rejected record, unless that rejection has one.
 * @param {Sql} tx
 * @param {{ signOffId: string, record: object }[]} rejections each record with its `recordType`
 */
export async function keepOutlines(tx, rejections) {
  if (rejections.length === 0) return;
  await tx.run(
    `INSERT OR IGNORE INTO rejected_outlines (signOffId, outline) SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
    [JSON.stringify(rejections.map(({ signOffId, record }) => [signOffId, outlineOf(record)]))],
  );
}

/**
 * The outline of what a rejection was made on.
 * @param {Sql} tx
 * @param {string} signOffId
 * @returns {Promise<object | null>}
 */
export async function findOutline(tx, signOffId) {
  const row = await tx.get("SELECT outline FROM rejected_outlines WHERE signOffId = ?", [signOffId]);
  return row ? JSON.parse(row.outline) : null;
}
