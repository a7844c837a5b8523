import { formatCount, readerStamp, toStamp, writtenDate, writtenTime } from "@practicum-logbook/domain";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { Icon, Text, Touchable } from "@/components/ui";
import { useSyncStatus } from "@/hooks/useOverview";
import { useToday } from "@/hooks/useToday";
import { useSyncStore } from "@/store/sync.store";
import { BAR_TEXT_SCALE, radius, space, tones } from "@/theme";

function lookOf({ pendingCount, conflictCount, refusedCount, failing }, { running, problemKind }) {
  const waiting = `${formatCount(pendingCount)} waiting`;
  if (failing || conflictCount + refusedCount > 0)
    return { tone: "danger", icon: "alert-circle", says: `${waiting}, needs attention` };
  if (problemKind === "outdated")
    return { tone: "warning", icon: "arrow-up-circle-outline", says: `${waiting}, update the app` };
  if (problemKind === "signed_out")
    return { tone: "warning", icon: "lock-closed-outline", says: `${waiting}, sign in to sync` };
  if (pendingCount > 0)
    return { tone: "primary", icon: running ? "sync" : "cloud-upload-outline", says: waiting };
  return { tone: "neutral", icon: running ? "sync" : "cloud-done-outline", says: "nothing waiting" };
}

function lastSyncText(lastSyncAt, today) {
  if (!lastSyncAt) return "Not synced";
  const stamp = readerStamp(lastSyncAt);
  const sameDay = writtenDate(stamp) === writtenDate(toStamp(today));
  return `Synced ${sameDay ? writtenTime(stamp) : format(parseISO(writtenDate(stamp)), "d MMM")}`;
}

/** How much waits to be sent, and when the last sync was. It opens the list of what is waiting. */
export function SyncBadge() {
  const { data: status } = useSyncStatus();
  const running = useSyncStore((sync) => sync.running);
  const problemKind = useSyncStore((sync) => sync.problem?.kind);
  const today = useToday();
  if (!status) return null;

  const { tone, icon, says } = lookOf(status, { running, problemKind });
  const { text, tint, accent, border } = tones[tone];
  return (
    <View style={styles.badge}>
      <Touchable
        aria-label={`Sync status: ${says}`}
        onPress={() => router.navigate("/student/sync")}
        style={styles.target}
      >
        <View
          style={[styles.pill, { backgroundColor: tint, borderColor: tone === "neutral" ? border : accent }]}
        >
          <Icon name={icon} size={18} color={text} />
          {status.pendingCount > 0 && (
            <Text variant="control" color={text} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {formatCount(status.pendingCount)}
            </Text>
          )}
        </View>
      </Touchable>
      <Text variant="caption" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.time}>
        {lastSyncText(status.lastSyncAt, today)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "flex-end", marginVertical: -space.xs },
  target: { justifyContent: "center" },
  pill: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
  time: { fontSize: 12 },
});
