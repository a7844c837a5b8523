import { useId } from "react";

/** A question with one answer among a few, all in sight. `choices` are each `{ value, words }`. */
export function Choices({ label, choices, value, error, onChange }) {
  const name = useId();
  return (
    <fieldset
      role="radiogroup"
      className="min-w-0"
      aria-invalid={Boolean(error)}
      aria-describedby={error ? `${name}-error` : undefined}
    >
      <legend className="mb-1 text-sm font-semibold text-label">{label}</legend>
      <div className={`grid gap-2 ${choices.length === 2 ? "grid-cols-2" : ""}`}>
        {choices.map((choice) => (
          <label
            key={choice.words}
            className="flex min-h-11 cursor-pointer items-center gap-3 rounded-input border border-line bg-white px-3 py-1 hover:bg-neutral-tint has-checked:border-primary has-checked:bg-primary-tint has-checked:font-semibold has-checked:text-primary-ink"
          >
            <input
              type="radio"
              name={name}
              className="size-5 shrink-0 accent-primary"
              checked={choice.value === value}
              onChange={() => onChange(choice.value)}
            />
            <span className="min-w-0 wrap-anywhere">{choice.words}</span>
          </label>
        ))}
      </div>
      {error && (
        <p id={`${name}-error`} role="alert" className="mt-1 text-sm text-danger">
          {error}
        </p>
      )}
    </fieldset>
  );
}
