import { daysBetween, formatHours, shiftHours, writtenDate } from "@practicum-logbook/domain";
import { useController } from "react-hook-form";
import { PlacementField } from "@/components/record";
import { CheckRow, DateField, Field, FieldRow, half, TextField, TimeField } from "@/components/ui";
import { BreaksField } from "./BreaksField";

function lengthOf(shift) {
  if (!shift.end) return "An end no later than the start means the next day.";
  const hours = formatHours(shiftHours(shift));
  return daysBetween(shift.start, shift.end) === 1 ? `${hours}, ending the next day` : hours;
}

function Times({ shift, typed, change, error }) {
  return (
    <Field error={error} hint={lengthOf(shift)}>
      <FieldRow>
        <TimeField label="Start" value={typed.from} onChange={(from) => change({ from })} style={half} />
        <TimeField label="End" value={typed.to} onChange={(to) => change({ to })} style={half} />
        {shift.end && (
          <DateField
            label="End date"
            value={writtenDate(shift.end)}
            onChange={(date) => change({ days: daysBetween(shift.start, date) })}
            style={half}
          />
        )}
      </FieldRow>
    </Field>
  );
}

/** The fields of a shift. `typed` and `change` are from `useShiftTimes`. */
export function ShiftFields({ typed, change }) {
  const start = useController({ name: "start" });
  const end = useController({ name: "end" });
  const reason = useController({ name: "absenceReason" });
  const breaks = useController({ name: "breakMinutes" });
  const shift = {
    start: start.field.value,
    end: end.field.value,
    breakMinutes: breaks.fieldState.invalid ? 0 : breaks.field.value,
    absenceReason: reason.field.value?.trim(),
  };
  const timesError = (start.fieldState.error ?? end.fieldState.error)?.message;

  return (
    <>
      <DateField
        label="Date"
        value={writtenDate(shift.start)}
        onChange={(date) => change({ date })}
        error={typed.wholeDay ? timesError : undefined}
      />
      <CheckRow
        plain
        title="Absent for the whole day"
        checked={typed.wholeDay}
        onChange={(wholeDay) => {
          breaks.field.onChange(0);
          change({ wholeDay });
        }}
      />
      {!typed.wholeDay && <Times shift={shift} typed={typed} change={change} error={timesError} />}
      {!typed.wholeDay && (
        <BreaksField
          hint="They are taken off your hours."
          value={breaks.field.value}
          onChange={breaks.field.onChange}
          error={breaks.fieldState.error?.message}
        />
      )}
      <PlacementField />
      <TextField
        multiline
        label="Absence reason"
        hint={`${typed.wholeDay ? "" : "Leave this empty if you attended. "}An absence counts no hours.`}
        value={reason.field.value ?? ""}
        onChangeText={(text) => {
          reason.field.onChange(text);
          change();
        }}
        error={reason.fieldState.error?.message}
      />
    </>
  );
}
