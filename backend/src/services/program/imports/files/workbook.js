import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { IMPORT_LIMITS, MB } from "@practicum-logbook/domain";
import { MOST_LINES, tidy, unreadable } from "./table.js";

// A few kilobytes of workbook can name a billion empty cells, which the reader would fill in.
const LIMITS = { maxOldGenerationSizeMb: 96, maxYoungGenerationSizeMb: 16 };
const LONGEST_READ_MS = 20_000;

const FAULTS = {
  too_large: `This workbook is too large once unpacked: the limit is ${IMPORT_LIMITS.unpackedBytes / MB} MB. Copy the rows that you need into a new one.`,
  damaged:
    'This file can\'t be read as an Excel workbook. In your spreadsheet choose Save As, then "Excel Workbook (.xlsx)".',
};

let lastRead = Promise.resolve();

async function readInWorker(bytes) {
  const workerData = { bytes, mostBytes: IMPORT_LIMITS.unpackedBytes, mostRows: MOST_LINES };
  const worker = new Worker(new URL("workbook.worker.js", import.meta.url), {
    workerData,
    resourceLimits: LIMITS,
    execArgv: [],
  });
  try {
    const [result] = await once(worker, "message", { signal: AbortSignal.timeout(LONGEST_READ_MS) });
    return result;
  } catch (error) {
    if (!["ERR_WORKER_OUT_OF_MEMORY", "ABORT_ERR"].includes(error.code)) throw error;
    return { fault: "too_large" };
  } finally {
    await worker.terminate();
  }
}

/**
 * Reads an Excel workbook. Workbooks take turns, so that the cap on one is a cap on all.
 * @param {Buffer} bytes
 * @returns {Promise<import("./table.js").Table[]>} one for each sheet that has any rows
 */
export async function workbookTables(bytes) {
  const reading = lastRead.then(() => readInWorker(bytes));
  lastRead = Promise.allSettled([reading]);
  const { fault, sheets } = await reading;
  if (fault) throw unreadable(FAULTS[fault]);
  return sheets
    .filter(({ rows }) => rows.length > 0)
    .map(({ name, rows }) => ({
      sheet: name,
      read: (count) =>
        rows
          .slice(0, count)
          .map(({ line, cells }) => ({ line, cells: cells.map(tidy) }))
          .filter(({ cells }) => cells.some(Boolean)),
    }));
}
