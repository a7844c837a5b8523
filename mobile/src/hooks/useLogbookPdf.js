import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { printPdf, sharePdf } from "@/device/pdf";
import { layOutPdfPart, planLogbookPdf } from "@/services/logbookPdf/logbookPdf.service";
import { useLogbookAction } from "./useLogbook";

const DELIVERIES = { share: sharePdf, print: printPdf };

/**
 * Makes the PDF with `run("share" | "print")`. For a long logbook the first run only finds its `parts`, and each
 * later one delivers the part at `index` and moves on. `progress` has the `delivery` under way, and a `fraction`.
 * @param {string | null} placementId `null` for every placement
 */
export function useLogbookPdf(placementId) {
  const [long, setLong] = useState(null);
  const [progress, setProgress] = useState(null);
  const [missingSignatures, setMissingSignatures] = useState(0);
  const held = long?.placementId === placementId ? long : null;
  // A plan leaves out what is logged after it, so it ends with the visit.
  useFocusEffect(useCallback(() => () => setLong(null), []));

  async function make(phone, delivery) {
    const report = (fraction) => setProgress({ delivery, fraction });
    report(0);
    setMissingSignatures(0);
    const plan = held?.plan ?? (await planLogbookPdf(phone, placementId, report));
    const last = plan.parts.length - 1;
    if (!held && last > 0) return setLong({ plan, placementId, index: 0 });
    report(1);
    const part = await layOutPdfPart(phone, plan, held?.index ?? 0);
    await DELIVERIES[delivery](part.html, part.fileName);
    setMissingSignatures(part.missingSignatures);
    if (held) setLong((now) => now && { ...now, index: Math.min(held.index + 1, last) });
  }

  return {
    ...useLogbookAction((phone, delivery) => make(phone, delivery).finally(() => setProgress(null))),
    progress,
    missingSignatures,
    parts: held?.plan.parts,
    index: held?.index,
    choosePart: (index) => setLong({ ...held, index }),
  };
}
