/** A table that scrolls sideways by itself, by keyboard too, when the screen is narrow.
 * Give it plain `headings`, or its own cells as `head`. */
export function Table({ label, headings, head, className = "", children }) {
  return (
    <div
      role="region"
      aria-label={label}
      tabIndex={0}
      className={`relative overflow-auto print:overflow-visible -outline-offset-2 ${className}`}
    >
      <table className="w-full text-left text-sm [&_:is(td,th)]:px-3 [&_:is(td,th)]:py-2 [&_:is(td,th):first-child]:pl-4 sm:[&_:is(td,th):first-child]:pl-5">
        <thead className="sticky print:static top-0 z-10 bg-page text-xs text-label [&_th]:bg-page [&_th]:font-semibold">
          <tr>{head ?? headings.map((heading) => <th key={heading}>{heading}</th>)}</tr>
        </thead>
        <tbody className="[&>tr]:border-t [&>tr]:border-line">{children}</tbody>
      </table>
    </div>
  );
}
