import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

const A4 = { width: 595, height: 842 };
// iOS takes its margins from here, Android from the page's own `@page` rule.
const PAGE = { ...A4, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/**
 * Turns a page into a PDF and opens the share sheet. The file stays in the cache until sign-out, since on
 * Android the other app reads it after the sheet has closed.
 * @param {string} html
 * @param {string} fileName ending in `.pdf`
 */
export async function sharePdf(html, fileName) {
  const pdf = new File((await printToFileAsync({ html, ...PAGE })).uri);
  const named = new File(pdf.parentDirectory, fileName);
  await pdf.move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}

/**
 * Opens the system's print dialog for a page.
 * @param {string} html
 */
export async function printPdf(html) {
  try {
    await printAsync({ html, ...PAGE });
  } catch (error) {
    // iOS reports a dialog that was closed as a failure.
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  }
}
