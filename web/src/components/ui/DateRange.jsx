import { dateSchema } from "@practicum-logbook/domain";
import { rangeProblems } from "@/utils/dates";
import { Field } from "./Field";

const UNREADABLE = "invalid";

/** A date, which is given as `invalid` while it can't be read. */
export function DateField({ value, onChange, ...rest }) {
  // A browser gives 31 November, or half a date, the same value as an empty field, and may fire no change.
  const read = ({ target }) => {
    const typed = target.validity.badInput ? UNREADABLE : target.value;
    if (typed !== value) onChange(typed);
  };
  const shown = dateSchema.safeParse(value).success ? value : "";
  return (
    <Field
      type="date"
      max="9999-12-31"
      value={shown}
      onChange={(_, event) => read(event)}
      onBlur={read}
      {...rest}
    />
  );
}

/** A first and a last date, each with its error. Check them with `isSoundRange` before using them. */
export function DateRange({ range, errors = {}, onChange }) {
  const problems = rangeProblems(range);
  return Object.entries({ from: "From", to: "To" }).map(([end, label]) => (
    <DateField
      key={end}
      label={label}
      value={range[end]}
      error={problems[end] ?? errors[end]}
      onChange={(date) => onChange({ [end]: date })}
    />
  ));
}
