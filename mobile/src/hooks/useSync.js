import { useEffect } from "react";
import { onForegroundChange } from "@/device/appState";
import { scheduleBackgroundTask } from "@/device/backgroundTask";
import { onComingOnline } from "@/device/network";
import { onNotificationReceived } from "@/device/notifications";
import {
  getConflict,
  keepServerCopy,
  lostByResubmitting,
  resubmitMine,
} from "@/services/sync/conflict.service";
import { startScheduler } from "@/services/sync/scheduler";
import { listWaiting } from "@/services/sync/status.service";
import { sync } from "@/services/sync/sync.service";
import { useSyncStore } from "@/store/sync.store";
import { useLogbookAction, useLogbookPages, useLogbookQuery } from "./useLogbook";
import { useSyncStatus } from "./useOverview";
import { useAccess } from "./useSession";

const reportFault = ({ message }) => useSyncStore.setState({ problem: { kind: "phone", message } });

/**
 * Syncs for as long as it is mounted: on the scheduler's timers, and whenever the device gives a reason to.
 * @param {import("@/services/phone").Phone} phone
 */
export function useAutomaticSync(phone) {
  const { expired } = useAccess();

  useEffect(() => {
    if (expired) return undefined;
    const { trigger, stop } = startScheduler(phone, reportFault);
    const stops = [
      stop,
      onComingOnline(() => {
        useSyncStore.setState({ problem: null });
        trigger({ now: true });
      }),
      onForegroundChange((inFront) => inFront && trigger()),
      onNotificationReceived(trigger),
    ];
    return () => stops.forEach((stopOne) => stopOne());
  }, [phone, expired]);

  useEffect(() => {
    // Without it the app still syncs whenever it is open.
    scheduleBackgroundTask().catch((error) => console.warn(error.message));
  }, []);
}

/**
 * What `getSyncStatus` gives (once it has been read), with the sync store's `running`, `received` and
 * `problem`, and `expired`.
 * @returns {object}
 */
export function useSyncReport() {
  const { data } = useSyncStatus();
  const { expired } = useAccess();
  return { ...data, ...useSyncStore(), expired };
}

/** Syncs at once, without waiting out any failure. */
export const useSyncNow = () => useLogbookAction((phone) => sync(phone, { now: true }));

/** The records that have something unsent. */
export const useWaitingList = () => useLogbookPages(["syncStatus", "waiting"], listWaiting);

/** Both copies of a record in conflict, or `null` once it is settled. */
export const useConflict = (id) => useLogbookQuery(["conflict", id], (phone) => getConflict(phone, id));

/** Settles a conflict by dropping the phone's changes. */
export const useKeepServerCopy = (id) => useLogbookAction((phone) => keepServerCopy(phone, id));

/** The value of `run` is what resubmitting would lose. It is asked on a tap, since a photo may have just arrived. */
export const useLostByResubmitting = (id) => useLogbookAction((phone) => lostByResubmitting(phone, id));

/** Settles a conflict by sending the phone's copy. The value of `run` is the id that it then has. */
export const useResubmitMine = (id) => useLogbookAction((phone) => resubmitMine(phone, id));
