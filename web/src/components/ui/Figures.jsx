/** A few headline figures, by their labels. */
export function Figures({ figures }) {
  return (
    <dl className="grid grid-cols-2 gap-4 rounded-card border border-line bg-white p-4 sm:grid-cols-4 sm:px-5">
      {Object.entries(figures).map(([label, figure]) => (
        <div key={label}>
          <dt className="text-sm text-muted">{label}</dt>
          <dd className="text-lg font-bold">{figure}</dd>
        </div>
      ))}
    </dl>
  );
}
