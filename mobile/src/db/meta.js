import { upsertRows } from "./sql.js";
import { keptUntilChanged } from "./stamps.js";

/**
 * @typedef {object} Meta
 * @property {object} [reference] profile, placements, preceptors, skill list version and PIN key
 * @property {string} [cursor]
 * @property {string | null} [head]
 * @property {boolean} [restoring] the server was restored, and the phone has yet to pull all that it holds
 * @property {boolean} [downloaded] the first download has finished
 * @property {number} [appFormat] the record format of the app that pulled up to `cursor`
 * @property {number} [serverFormat] the one that the server last named
 * @property {number} [pullLimit]
 * @property {string} [photoBegun] the photo whose upload was last begun
 * @property {{ formId: string, source: "camera" | "library" } | null} [openPick] a form that waits for photos
 * @property {string} [lastSyncAt]
 * @property {import("../services/clock.js").ClockCheck} [clockCheck]
 * @property {string} [lastPlacementId]
 * @property {string} [lastEntryType]
 * @property {{ preceptorId: string, at: number }} [lastSigner]
 */

// It holds the whole curriculum, and every save reads it.
const readReferenceOnce = keptUntilChanged("reference", async (tx) => {
  const row = await tx.get("SELECT value FROM meta WHERE key = 'reference'");
  return row ? { reference: JSON.parse(row.value) } : {};
});

/**
 * Reads the logbook's single values.
 * @param {import("./connection.js").Sql} tx
 * @returns {Promise<Meta>}
 */
export async function readMeta(tx) {
  // Nearly every screen and save comes through here, so it is one query.
  const { stamp, rest } = await tx.get(
    `SELECT (SELECT stamp FROM stamps WHERE subject = 'reference') AS stamp,
       json_group_object(key, json(value)) AS rest FROM meta WHERE key != 'reference'`,
  );
  return { ...(await readReferenceOnce(tx, stamp)), ...JSON.parse(rest) };
}

/**
 * Sets some of the logbook's single values.
 * @param {import("./connection.js").Sql} tx
 * @param {Meta} values
 */
export function writeMeta(tx, values) {
  const rows = Object.entries(values).map(([key, value]) => ({ key, value: JSON.stringify(value) }));
  return upsertRows(tx, "meta", ["key", "value"], rows);
}
