import { startOfDay } from "date-fns/startOfDay";
import { useEffect, useState } from "react";
import { onForegroundChange } from "@/device/appState";

const today = () => startOfDay(Date.now()).getTime();

/**
 * The start of today, checked each time the app comes back, so that "Today" is still true the next morning.
 * @returns {number}
 */
export function useToday() {
  const [day, setDay] = useState(today);
  useEffect(() => onForegroundChange(() => setDay(today())), []);
  return day;
}
