import { formatToTake, RECORD_FORMAT } from "@practicum-logbook/domain";
import { readMeta, writeMeta } from "../../db/meta.js";

// The app and the server may be of different ages. The rules are in docs/sync.md.

/**
 * The format that the server must reach before an item may be sent. An older one would drop its new fields.
 * @param {import("../../db/sync/queue.js").QueueItem} item
 * @param {number} serverFormat
 * @returns {number | null} `null` if it may go now
 */
export function awaitedFormatOf({ itemType, action, snapshot }, serverFormat) {
  if (serverFormat >= RECORD_FORMAT) return null;
  const needed = formatToTake({ recordType: itemType, action, record: JSON.parse(snapshot) });
  return needed > serverFormat ? needed : null;
}

/**
 * Has an app that was just updated pull everything again, since the older one kept only what it knew of.
 * @param {import("../phone.js").Phone} phone
 * @returns {Promise<import("../../db/meta.js").Meta>}
 */
export async function rewindIfUpdated({ db }) {
  const meta = await db.read(readMeta);
  if (meta.appFormat === RECORD_FORMAT) return meta;
  const rewound = { appFormat: RECORD_FORMAT, cursor: "" };
  await db.transaction((tx) => writeMeta(tx, rewound), null);
  return { ...meta, ...rewound };
}
