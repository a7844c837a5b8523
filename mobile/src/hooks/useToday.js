import { startOfDay } from "date-fns/startOfDay";
import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { useEffect, useState } from "react";
import { onForegroundChange } from "@/device/appState";

const today = () => startOfDay(Date.now()).getTime();

/**
 * The start of today, checked at midnight and each time the app comes back, so that "Today" stays true.
 * @returns {number}
 */
export function useToday() {
  const [day, setDay] = useState(today);
  useEffect(() => onForegroundChange(() => setDay(today())), []);
  useEffect(() => {
    const midnight = startOfTomorrow().getTime();
    const timer = setTimeout(() => setDay(Math.max(midnight, today())), midnight - Date.now());
    return () => clearTimeout(timer);
  }, [day]);
  return day;
}
