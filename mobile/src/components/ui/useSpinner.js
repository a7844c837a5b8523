import { useEffect, useState } from "react";

// Most work is over before this, and a spinner would only flicker.
const SPINNER_DELAY = 400;

/**
 * Whether some work has gone on for long enough to show a spinner.
 * @param {boolean} busy
 * @returns {boolean}
 */
export function useSpinner(busy) {
  const [due, setDue] = useState(false);
  useEffect(() => {
    if (!busy) return undefined;
    const timer = setTimeout(() => setDue(true), SPINNER_DELAY);
    return () => {
      clearTimeout(timer);
      setDue(false);
    };
  }, [busy]);
  return due;
}
