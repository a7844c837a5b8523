import { once } from "node:events";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import readXlsxFile from "read-excel-file/node";

// Turns a workbook into text. It runs in a process of its own, whose memory and time are capped.

// The listener stays, so that the process lives until its answer has been read.
process.on("disconnect", () => process.exit());
const [{ bytes, mostBytes, mostRows }] = await once(process, "message");

class PastLimit extends Error {}

function unpack() {
  let total = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      total += originalSize;
      if (total > mostBytes) throw new PastLimit("size");
      return true;
    },
  });
}

// The reader takes a formula's error, such as #N/A, for an empty cell, which would pass as a default.
const showErrors = (xml) => strToU8(strFromU8(xml).replaceAll(' t="e"', ' t="str"'));

function asText(value) {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // Fifteen digits are what a spreadsheet shows, so 1.1 * 3 is 3.3.
  return typeof value === "number" ? String(Number(value.toPrecision(15))) : String(value ?? "");
}

function filledRows(data) {
  const rows = data.flatMap((cells, at) => {
    const width = cells.findLastIndex((cell) => cell !== null) + 1;
    return width > 0 ? { line: at + 1, cells: cells.slice(0, width).map(asText) } : [];
  });
  return rows.slice(0, mostRows);
}

async function read() {
  const parts = unpack();
  for (const name of Object.keys(parts))
    if (name.includes("worksheets/")) parts[name] = showErrors(parts[name]);
  // Packed again from what was measured, so that the reader can't be shown a larger part.
  const sheets = await readXlsxFile(Buffer.from(zipSync(parts, { level: 0 }).buffer));
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: filledRows(data) }));
}

read().then(
  (sheets) => process.send({ sheets }),
  (error) => process.send({ fault: error instanceof PastLimit ? "too_large" : "damaged" }),
);
