import { useEffect, useState } from "react";
import { onForegroundChange } from "@/device/appState";

/**
 * The time at which the screen opened or the app last came back.
 * @returns {number}
 */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => onForegroundChange(() => setNow(Date.now())), []);
  return now;
}
