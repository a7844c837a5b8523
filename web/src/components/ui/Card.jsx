/** A white panel, with an optional heading. `flush` lets a table or list reach its edges. */
export function Card({ title, hint, action, flush, className = "", children }) {
  return (
    <section className={`min-w-0 overflow-hidden rounded-card border border-line bg-white ${className}`}>
      {title && (
        <div
          className={`flex flex-wrap items-center justify-between gap-3 p-4 sm:px-5 ${flush ? "border-b border-line" : "pb-0"}`}
        >
          <div className="min-w-0">
            <h2 className="text-base font-bold">{title}</h2>
            {hint && <p className="text-sm text-muted">{hint}</p>}
          </div>
          {action}
        </div>
      )}
      <div className={flush ? "" : "space-y-4 p-4 sm:px-5"}>{children}</div>
    </section>
  );
}
