import { LIMITS } from "@practicum-logbook/domain";
import { itemsAfter } from "../../db/sync/queue.js";
import { awaitedFormatOf } from "./formats.js";
import { pacedSize } from "./pace.js";

/** @typedef {import("../../db/sync/queue.js").QueueItem} QueueItem */

/**
 * @typedef {object} Line how far one run has gone through the queue, and what it has learned of the link
 * @property {boolean} handsBack it takes only the sealed copies that go back after a restore
 * @property {number} afterSeq
 * @property {Set<string>} held records with an item that may not go now, so that their later items keep their order
 * @property {number} awaitedFormat the oldest format that an item was held back for, or `Infinity`
 * @property {number} characters how much the next batch may hold
 * @property {boolean} mayPack the server takes packed pushes, which may hold more items
 * @property {boolean} recovered a batch went through, so what earlier failures left in `batchLimit` is
 *   set aside
 * @property {boolean} keepsLimits setting it aside was tried in this run, and failed
 */

// The first is about 100 entries, or 4 seconds at 50 kbit/s. The largest stays well inside the server's limit,
// since a character is at most 3 bytes of UTF-8.
const CHARACTERS = { least: 64 * 1024, most: LIMITS.pushBytes / 5, aimMs: 10_000 };

/**
 * The head of the queue, on a link of unknown width.
 * @param {boolean} handsBack
 * @returns {Line}
 */
export const startOfLine = (handsBack) => ({
  handsBack,
  afterSeq: 0,
  held: new Set(),
  awaitedFormat: Infinity,
  characters: CHARACTERS.least,
  mayPack: false,
  recovered: false,
  keepsLimits: false,
});

/**
 * Takes the next items in line that may go now, and moves the line past them.
 * @param {import("../../db/connection.js").Sql} tx
 * @param {Line} line
 * @param {import("./sync.service.js").Run} run
 * @param {number} serverFormat
 * @returns {Promise<QueueItem[]>}
 */
export async function nextBatch(tx, line, run, serverFormat) {
  const batch = [];
  let limit = line.mayPack ? LIMITS.packedItems : LIMITS.pushItems;
  let characters = 0;
  while (batch.length < limit) {
    const items = await itemsAfter(tx, line, limit - batch.length);
    if (items.length === 0) break;
    for (const item of items) {
      const awaited = awaitedFormatOf(item, serverFormat);
      if (awaited) line.awaitedFormat = Math.min(line.awaitedFormat, awaited);
      if (awaited || line.held.has(item.recordId) || item.awaitsSignature || !run.mayTry(item)) {
        line.held.add(item.recordId);
      } else {
        if (!line.recovered || line.keepsLimits) limit = Math.min(limit, item.batchLimit ?? limit);
        if (batch.length >= limit || characters >= line.characters) return batch;
        characters += item.snapshot.length;
        batch.push(item);
      }
      line.afterSeq = item.seq;
    }
  }
  return batch;
}

/**
 * Lets the next batch grow, after one that went through.
 * @param {Line} line
 * @param {{ takesPacked?: boolean }} reply
 * @param {number} elapsed how many milliseconds it took
 */
export function noteDelivery(line, { takesPacked = false }, elapsed) {
  line.mayPack = takesPacked;
  line.recovered = true;
  line.characters = pacedSize(line.characters, elapsed, CHARACTERS);
}

/**
 * Tells whether a batch is larger than an earlier failure allowed one of its items.
 * @param {QueueItem[]} batch
 * @returns {boolean}
 */
export const outgrewLimits = (batch) =>
  batch.some(({ batchLimit }) => batchLimit && batchLimit < batch.length);
