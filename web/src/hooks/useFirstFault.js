import { useEffect, useRef } from "react";

/**
 * Brings a long form's first faulty field into sight each time that sending it fails.
 * @param {Error | null} error
 * @returns {React.RefObject<HTMLElement>} for an element around the fields
 */
export function useFirstFault(error) {
  const ref = useRef(null);
  useEffect(() => {
    if (error) ref.current?.querySelector('[aria-invalid="true"]')?.scrollIntoView({ block: "center" });
  }, [error]);
  return ref;
}
