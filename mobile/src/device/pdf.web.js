const FRAME_ID = "print-frame";

/**
 * Opens the browser's print dialog for a page. expo-print would print the app's own screen instead.
 * @param {string} html
 */
export async function printPdf(html) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), { id: FRAME_ID, hidden: true, srcdoc: html });
  frame.sandbox.add("allow-same-origin", "allow-modals");
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow.addEventListener("afterprint", () => setTimeout(() => frame.remove()));
  frame.contentWindow.print();
}

/** A browser makes its PDFs in the print dialog. */
export const sharePdf = printPdf;
