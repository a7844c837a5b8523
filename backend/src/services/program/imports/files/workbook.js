import { fork } from "node:child_process";
import { once } from "node:events";
import { IMPORT_LIMITS, MB } from "@practicum-logbook/domain";
import { MOST_LINES, tidy, unreadable } from "./table.js";

// A few kilobytes of workbook can name a billion empty cells, which the reader would fill in.
const READER = {
  execArgv: ["--max-old-space-size=96", "--max-semi-space-size=4"],
  timeout: 20_000,
  serialization: "advanced",
  stdio: ["ignore", "ignore", "ignore", "ipc"],
};
// How the reader ends when it runs out of memory, and of time.
const ENDED_BY_A_CAP = ["SIGABRT", "SIGTERM"];

const FAULTS = {
  too_large: `This workbook is too large once unpacked: the limit is ${IMPORT_LIMITS.unpackedBytes / MB} MB. Copy the rows that you need into a new one.`,
  damaged:
    'This file can\'t be read as an Excel workbook. In your spreadsheet choose Save As, then "Excel Workbook (.xlsx)".',
};

let lastRead = Promise.resolve();

async function readApart(bytes) {
  const reader = fork(new URL("workbook.process.js", import.meta.url), READER);
  let result;
  reader.once("message", (message) => {
    result = message;
    reader.kill();
  });
  reader.send({ bytes, mostBytes: IMPORT_LIMITS.unpackedBytes, mostRows: MOST_LINES });
  const [code, signal] = await once(reader, "close");
  if (result) return result;
  if (ENDED_BY_A_CAP.includes(signal)) return { fault: "too_large" };
  throw new Error(`The reader of workbooks ended with ${signal ?? code}.`);
}

/**
 * Reads an Excel workbook. Workbooks take turns, so that the cap on one is a cap on all.
 * @param {Buffer} bytes
 * @returns {Promise<import("./table.js").Table[]>} one for each sheet that has any rows
 */
export async function workbookTables(bytes) {
  const reading = lastRead.then(() => readApart(bytes));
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
