import fs from "node:fs";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import writeXlsxFile from "write-excel-file/node";

/** One of the made-up files in `imports/`, which have the shapes that real ones come in. */
export const sampleFile = (name) => fs.readFileSync(new URL(`imports/${name}.csv`, import.meta.url));

/** An Excel workbook, from each sheet's rows by its name. */
export function workbookOf(sheets) {
  const cellOf = (value) => (value instanceof Date ? { value, format: "dd/mm/yyyy" } : value);
  const data = Object.entries(sheets).map(([sheet, rows]) => ({
    sheet,
    data: rows.map((row) => row.map(cellOf)),
  }));
  return writeXlsxFile(data).toBuffer();
}

/** A workbook whose first sheet's XML has been changed, to hold what the writer won't write. */
export function withSheetXml(workbook, change) {
  const parts = unzipSync(workbook);
  const name = "xl/worksheets/sheet1.xml";
  return Buffer.from(zipSync({ ...parts, [name]: strToU8(change(strFromU8(parts[name]))) }, { level: 1 }));
}
