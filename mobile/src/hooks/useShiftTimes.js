import { inZoneOf, spanOfTyped, typedTimesOf } from "@practicum-logbook/domain";
import { useState } from "react";
import { usePhone } from "./useLogbook";

/**
 * Keeps a shift form's two stamps in step with the date and times that the student types.
 * @param {import("@/services/logbook/form.service").Form} form as it was opened
 * @param {import("react-hook-form").UseFormReturn} fields
 * @returns {{ typed: import("@practicum-logbook/domain").TypedTimes, change: (part?: object) => void }}
 *   call `change` with what was typed, and with nothing once the absence reason has changed
 */
export function useShiftTimes({ values, base, recovered }, fields) {
  const phone = usePhone();
  const [typed, setTyped] = useState(() => ({
    ...typedTimesOf(values),
    ...(!base && !recovered && { date: null }),
  }));

  function change(part) {
    // Stamps from elsewhere may have seconds or two offsets, which retyping them unasked would lose.
    if (!part && typed.date) return;
    const next = { ...typed, ...part };
    const absent = Boolean(fields.getValues("absenceReason")?.trim());
    const { start, end } = spanOfTyped(next, { absent, now: phone.clock.now() });
    setTyped(next);
    fields.setValue("start", inZoneOf(values.start, start));
    fields.setValue("end", end && inZoneOf(values.start, end));
  }

  return { typed, change };
}
