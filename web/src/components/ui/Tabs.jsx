/** A row of choices of which one is on. `options` maps each value to its words. */
export function Tabs({ label, options, value, onChange }) {
  return (
    <div role="group" aria-label={label} className="grid grid-cols-2 gap-2 sm:flex sm:flex-wrap">
      {Object.entries(options).map(([option, words]) => (
        <button
          key={option}
          type="button"
          aria-pressed={option === value}
          onClick={() => onChange(option)}
          className="min-h-11 rounded-full border border-line bg-white px-3 text-sm font-semibold sm:px-4 text-label hover:bg-neutral-tint active:bg-line aria-pressed:border-primary-line aria-pressed:bg-primary-tint aria-pressed:text-primary-ink"
        >
          {words}
        </button>
      ))}
    </div>
  );
}
