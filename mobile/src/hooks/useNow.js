import { MINUTE, startOfMinute } from "@practicum-logbook/domain";
import { useSyncExternalStore } from "react";
import { onForegroundChange } from "@/device/appState";
import { currentTime } from "@/store/clock";
import { useSyncStore } from "@/store/sync.store";

// Timers stop while the app is away, and a sync may correct the clock.
function watchClock(onChange) {
  let timer;
  function tick() {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE - (currentTime() % MINUTE));
    onChange();
  }
  const watchers = [onForegroundChange(tick), useSyncStore.subscribe(tick), () => clearTimeout(timer)];
  tick();
  return () => watchers.forEach((stop) => stop());
}

/**
 * The start of the present minute, or other unit. The component renders again as that turns.
 * @param {(moment: number) => number} [startOfUnit]
 * @returns {number}
 */
export function useNow(startOfUnit = startOfMinute) {
  return useSyncExternalStore(watchClock, () => startOfUnit(currentTime()));
}
