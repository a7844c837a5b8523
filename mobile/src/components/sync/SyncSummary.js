import { router } from "expo-router";
import { Banner, Button } from "@/components/ui";
import { useSyncNow } from "@/hooks/useSync";
import { describeClockError, summariseSync } from "./syncWords";

/** How syncing stands, and a warning if the phone's clock is wrong. `status` is from `useSyncReport`. */
export function SyncSummary({ status }) {
  if (status.pendingCount === undefined) return null;
  return (
    <>
      <Banner aria-live="polite" {...summariseSync(status)} />
      {status.clockError !== 0 && (
        <Banner
          tone="warning"
          icon="time-outline"
          title={describeClockError(status.clockError)}
          message="The app allows for that in new entries and sign-offs. Turn on automatic date and time in the phone's settings, then sync."
        />
      )}
    </>
  );
}

/** "Sync now", or the way back to sign-in once the session has run out. */
export function SyncButton({ status }) {
  const syncNow = useSyncNow();
  if (status.expired) {
    return <Button title="Sign in again" onPress={() => router.push("/auth/sign-in")} />;
  }
  // A failure shows in the summary, by way of the sync store.
  return <Button icon="sync-outline" title="Sync now" busy={syncNow.pending} onPress={() => syncNow.run()} />;
}
