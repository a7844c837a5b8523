import {
  formatHours,
  inZoneOf,
  isOvernight,
  shiftHours,
  shiftSpan,
  stampAt,
  writtenDate,
  writtenTime,
} from "@practicum-logbook/domain";
import { useController } from "react-hook-form";
import { PlacementField } from "@/components/record";
import { DateField, Field, FieldRow, half, TextField, TimeField } from "@/components/ui";

function lengthOf(shift) {
  if (!shift.end) return "An end earlier than the start means the next day.";
  const hours = formatHours(shiftHours(shift));
  return isOvernight(shift) ? `${hours}, ending the next day` : hours;
}

/** The fields of a shift. The form holds its two stamps, and shows them as a date and two times. */
export function ShiftFields() {
  const start = useController({ name: "start" });
  const end = useController({ name: "end" });
  const reason = useController({ name: "absenceReason" });
  const shift = { start: start.field.value, end: end.field.value, absenceReason: reason.field.value?.trim() };
  const shown = {
    date: writtenDate(shift.start),
    from: writtenTime(shift.start),
    to: shift.end && writtenTime(shift.end),
  };

  const change = (part) => (value) => {
    const { date, from, to } = { ...shown, [part]: value };
    const span = to ? shiftSpan(date, from, to) : { start: stampAt(date, from), end: null };
    start.field.onChange(inZoneOf(shift.start, span.start));
    end.field.onChange(span.end && inZoneOf(shift.start, span.end));
  };

  return (
    <>
      <DateField label="Date" value={shown.date} onChange={change("date")} />
      <Field error={(start.fieldState.error ?? end.fieldState.error)?.message} hint={lengthOf(shift)}>
        <FieldRow>
          <TimeField label="Start" value={shown.from} onChange={change("from")} style={half} />
          <TimeField label="End" value={shown.to} onChange={change("to")} style={half} />
        </FieldRow>
      </Field>
      <PlacementField />
      <TextField
        multiline
        label="Absence reason"
        hint="Leave this empty if you attended. An absence counts no hours."
        value={reason.field.value ?? ""}
        onChangeText={reason.field.onChange}
        error={reason.fieldState.error?.message}
      />
    </>
  );
}
