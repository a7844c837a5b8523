import { useId } from "react";

// 16px text, or iOS zooms in on focus.
const CONTROL =
  "block min-h-11 w-full min-w-0 rounded-input border border-muted/60 bg-white px-3 py-2 text-base placeholder:text-muted aria-invalid:border-danger disabled:bg-neutral-tint";

/** A labelled input with its hint and error. `onChange` is given the new value, then the event. */
export function Field({ as: Control = "input", label, hint, error, onChange, className = "", ...rest }) {
  const id = useId();
  const note = error ?? hint;
  return (
    <div className={`min-w-0 ${className}`}>
      <label htmlFor={id} className="mb-1 block text-sm font-semibold text-label">
        {label}
      </label>
      <Control
        id={id}
        className={CONTROL}
        aria-invalid={Boolean(error)}
        aria-describedby={note ? `${id}-note` : undefined}
        onChange={(event) => onChange(event.target.value, event)}
        {...rest}
      />
      {note && (
        <p
          id={`${id}-note`}
          role={error ? "alert" : undefined}
          className={`mt-1 text-sm ${error ? "text-danger" : "text-muted"}`}
        >
          {note}
        </p>
      )}
    </div>
  );
}

/** A labelled choice among `options`, a map from value to words. `blank` names the choice of none. */
export function Select({ options, blank, ...rest }) {
  return (
    <Field as="select" {...rest}>
      {blank && <option value="">{blank}</option>}
      {Object.entries(options).map(([value, words]) => (
        <option key={value} value={value}>
          {words}
        </option>
      ))}
    </Field>
  );
}

/** A checkbox whose whole label can be tapped. `onChange` is given whether it is now checked. */
export function Checkbox({ onChange, className = "", children, ...rest }) {
  return (
    <label className={`flex min-h-11 cursor-pointer items-center gap-3 ${className}`}>
      <input
        type="checkbox"
        className="size-5 shrink-0 accent-primary"
        onChange={(event) => onChange(event.target.checked)}
        {...rest}
      />
      {children}
    </label>
  );
}

/** A form that leaves checking to the shared rules, so that their messages are the ones shown. */
export function Form({ onSubmit, children }) {
  const submit = (event) => {
    event.preventDefault();
    onSubmit();
  };
  return (
    <form noValidate className="space-y-4" onSubmit={submit}>
      {children}
    </form>
  );
}
