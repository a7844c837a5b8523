import { printPdf, sharePdf } from "@/device/pdf";
import { makeLogbookPdf } from "@/services/logbookPdf/logbookPdf.service";
import { useLogbookAction } from "./useLogbook";

const DELIVERIES = { share: sharePdf, print: printPdf };

/** Makes the PDF. `run("share" | "print", placementId)` gives the number of signatures that it lacks. */
export function useLogbookPdf() {
  return useLogbookAction(async (phone, delivery, placementId) => {
    const { html, fileName, missingSignatures } = await makeLogbookPdf(phone, placementId);
    await DELIVERIES[delivery](html, fileName);
    return missingSignatures;
  });
}
