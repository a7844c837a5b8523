import { placementIdAt } from "@practicum-logbook/domain";
import { useEffect, useRef } from "react";
import { useReference } from "./useOverview";

const TIME_FIELDS = { entry: "occurredAt", shift: "start" };

/**
 * Has a new record's placement follow its date, until the student chooses a placement themselves.
 * @param {import("@/services/logbook/form.service").Form} form as it was opened
 * @param {import("react-hook-form").UseFormReturn} fields
 */
export function usePlacementOfDate({ recordType, values: first, base, recovered }, { subscribe, setValue }) {
  const placements = useReference().data?.placements;
  const offeredId = useRef(first.placementId);
  const isNew = !base && !recovered && !first.correctsId;

  useEffect(() => {
    if (!isNew || !placements) return undefined;
    return subscribe({
      formState: { values: true },
      callback({ values, name }) {
        if (name !== TIME_FIELDS[recordType] || values.placementId !== offeredId.current) return;
        offeredId.current = placementIdAt(placements, values[name], first.placementId);
        if (offeredId.current !== values.placementId) setValue("placementId", offeredId.current);
      },
    });
  }, [isNew, placements, recordType, first.placementId, subscribe, setValue]);
}
