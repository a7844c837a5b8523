import { MINUTE } from "@practicum-logbook/domain";
import { useEffect, useState } from "react";
import { onForegroundChange } from "@/device/appState";

/**
 * The time, read each minute and whenever the app comes back. Use it only in small components.
 * @returns {number}
 */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => onForegroundChange(() => setNow(Date.now())), []);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE);
    return () => clearInterval(timer);
  }, []);
  return now;
}
