import { DateTimePicker } from "@/device/dateTimePicker";
import { currentTime } from "@/store/clock";
import { Field } from "./Field";

function PickerField({ mode, label, value, onChange, ...field }) {
  return (
    <Field label={label} {...field}>
      <DateTimePicker mode={mode} label={label} value={value} now={currentTime} onChange={onChange} />
    </Field>
  );
}

/** A labelled date, picked the platform's way. `value` is `YYYY-MM-DD`. */
export function DateField(props) {
  return <PickerField mode="date" {...props} />;
}

/** A labelled time of day, picked the platform's way. `value` is `HH:mm`. */
export function TimeField(props) {
  return <PickerField mode="time" {...props} />;
}
