import { countOf } from "@practicum-logbook/domain";
import { Banner } from "@/components/ui";
import { useSyncStatus } from "@/hooks/useOverview";
import { useSyncStore } from "@/store/sync.store";

/** Says that a new phone's logbook is still arriving, so that a short list is not taken for a loss. */
export function FirstDownload() {
  const downloaded = useSyncStatus().data?.downloaded;
  const received = useSyncStore((sync) => sync.received);
  const running = useSyncStore((sync) => sync.running);
  if (downloaded !== false) return null;
  const soFar = received > 0 ? `${countOf(received, "record")} so far. ` : "";
  return (
    <Banner
      tone="neutral"
      icon="cloud-download-outline"
      aria-live="polite"
      title="Downloading your logbook"
      message={running ? `${soFar}You can add entries meanwhile.` : "The rest comes with the next sync."}
    />
  );
}
