function scrollTo(element) {
  element?.scrollIntoView({ block: "nearest" });
}

/** An outcome that may be off screen, which scrolls into view when it appears. */
export function Revealed({ children }) {
  return (
    <div ref={scrollTo} className="space-y-4">
      {children}
    </div>
  );
}
