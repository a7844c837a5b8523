import {
  describeShiftTimes,
  formatDay,
  formatHours,
  shiftHours,
  writtenDate,
} from "@practicum-logbook/domain";
import { FieldRows, RecordScreen } from "@/components/record";

function shiftRows(shift, today) {
  const overnight = shift.end && writtenDate(shift.end) !== writtenDate(shift.start);
  return {
    Date: formatDay(shift.start, today),
    Times: describeShiftTimes(shift) + (overnight ? " the next day" : ""),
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
