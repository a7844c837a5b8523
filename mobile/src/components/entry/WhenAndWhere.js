import {
  formatWhen,
  inZoneOf,
  placementDateProblem,
  stampAt,
  toStamp,
  writtenDate,
  writtenTime,
} from "@practicum-logbook/domain";
import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { PlacementField } from "@/components/record";
import {
  Button,
  ButtonRow,
  DateField,
  Field,
  FieldRow,
  grow,
  half,
  PickerBox,
  Sheet,
  TimeField,
} from "@/components/ui";
import { useReference } from "@/hooks/useOverview";
import { useToday } from "@/hooks/useToday";
import { currentTime } from "@/store/clock";

function WhenSheet({ stamp, onChange, onClose }) {
  const date = writtenDate(stamp);
  const time = writtenTime(stamp);
  const choose = (day, hour) => onChange(inZoneOf(stamp, stampAt(day, hour)));
  return (
    <Sheet title="When" onClose={onClose}>
      <FieldRow>
        <DateField label="Date" value={date} onChange={(day) => choose(day, time)} style={half} />
        <TimeField label="Time" value={time} onChange={(hour) => choose(date, hour)} style={half} />
      </FieldRow>
      <ButtonRow>
        <Button
          variant="secondary"
          title="Now"
          onPress={() => onChange(toStamp(currentTime()))}
          style={grow}
        />
        <Button title="Done" onPress={onClose} style={grow} />
      </ButtonRow>
    </Sheet>
  );
}

/** The entry's time and placement. They share one error, since a date is judged by its placement. */
export function WhenAndWhere() {
  const placements = useReference().data?.placements ?? [];
  const when = useController({ name: "occurredAt" });
  const placementId = useWatch({ name: "placementId" });
  const [open, setOpen] = useState(false);
  const today = useToday();
  const stamp = when.field.value;
  const placement = placements.find(({ id }) => id === placementId);
  const error =
    when.fieldState.error?.message ?? (stamp && placement && placementDateProblem(stamp, placement));
  return (
    <Field error={error}>
      <FieldRow>
        <Field label="When" style={half}>
          <PickerBox
            label="When"
            text={stamp ? formatWhen(stamp, today) : undefined}
            invalid={Boolean(error)}
            onPress={() => setOpen(true)}
          />
        </Field>
        <PlacementField style={half} />
      </FieldRow>
      {open && (
        <WhenSheet
          stamp={stamp ?? toStamp(currentTime())}
          onChange={when.field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
