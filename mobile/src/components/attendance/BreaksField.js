import { TextField } from "@/components/ui";

// Anything but digits is kept as typed, so that the shift's rule can say what is wrong with it.
const minutesIn = (text) => (/^\s*\d*\s*$/.test(text) ? Number(text) : text);

/** The length of a shift's breaks. Other props are `TextField`'s. */
export function BreaksField({ value, onChange, ...rest }) {
  return (
    <TextField
      label="Breaks, in minutes"
      inputMode="numeric"
      maxLength={4}
      value={String(value || "")}
      onChangeText={(text) => onChange(minutesIn(text))}
      {...rest}
    />
  );
}
