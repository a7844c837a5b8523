import {
  describeShiftTimes,
  formatDay,
  formatHours,
  isOvernight,
  shiftHours,
} from "@practicum-logbook/domain";
import { FieldRows, RecordScreen } from "@/components/record";

function shiftRows(shift, today) {
  return {
    Date: formatDay(shift.start, today),
    Times: describeShiftTimes(shift) + (isOvernight(shift) ? " the next day" : ""),
    Hours: shift.end && formatHours(shiftHours(shift)),
    Placement: shift.placement?.siteName,
    Reason: shift.absenceReason,
  };
}

/** One shift or absence, with its history and its next step. */
export function ShiftScreen({ id }) {
  return (
    <RecordScreen id={id} renderFields={(shift, today) => <FieldRows rows={shiftRows(shift, today)} />} />
  );
}
