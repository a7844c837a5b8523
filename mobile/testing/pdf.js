import { layOutPdfPart, planLogbookPdf } from "../src/services/logbookPdf/logbookPdf.service.js";

/**
 * The first part of a logbook's PDF, which is all of a short one.
 * @param {import("../src/services/phone.js").Phone} phone
 * @param {string | null} placementId
 * @returns {ReturnType<typeof layOutPdfPart>}
 */
export const firstPdfPart = async (phone, placementId) =>
  layOutPdfPart(phone, await planLogbookPdf(phone, placementId), 0);
