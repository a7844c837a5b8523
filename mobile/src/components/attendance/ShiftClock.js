import { formatWhen, isForgottenShift } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { useRef } from "react";
import { StyleSheet } from "react-native";
import { editRoute } from "@/components/record";
import { Banner, Button, Card, ErrorBanner, ListRow } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { useReference } from "@/hooks/useOverview";
import { useEndShift, useStartShift } from "@/hooks/useShifts";
import { space } from "@/theme";
import { LongShiftDialog } from "./LongShiftDialog";

const DOUBLE_TAP_MS = 500;

function OffShift({ once }) {
  const start = useStartShift();
  const placement = useReference().data?.currentPlacement;
  return (
    <Card style={styles.card}>
      <ListRow plain icon="time-outline" tone="neutral" title="Not on shift" subtitle={placement?.siteName} />
      <ErrorBanner error={start.error} />
      <Button icon="play" title="Start shift" busy={start.pending} onPress={() => once(start.run)} />
    </Card>
  );
}

function OnShift({ shift, siteName, once }) {
  const end = useEndShift();
  const now = useNow();
  const since = formatWhen(shift.start, now);
  const tooLong = end.error?.code === "long_shift";

  function typeTheEnd() {
    end.clearError();
    router.push(editRoute({ recordType: "shift", id: shift.id }));
  }

  if (isForgottenShift(shift, now) || end.error?.code === "forgotten_shift") {
    return (
      <Banner
        tone="warning"
        title="When did this shift end?"
        message={`It started over 24 hours ago: ${since}.`}
      >
        <Button title="Enter the end time" onPress={typeTheEnd} />
      </Banner>
    );
  }
  return (
    <Card style={styles.card}>
      <ListRow
        plain
        icon="time"
        tone="success"
        title="On shift"
        subtitle={[since, siteName].filter(Boolean).join(" · ")}
      />
      {!tooLong && <ErrorBanner error={end.error} />}
      <Button icon="stop" title="End shift" busy={end.pending} onPress={() => once(end.run)} />
      {tooLong && (
        <LongShiftDialog onConfirm={() => end.run({ confirmedLong: true })} onCancel={typeTheEnd} />
      )}
    </Card>
  );
}

/** Starts or ends a shift in one tap, or asks for the end of one that was left open. */
export function ShiftClock({ openShift, siteName }) {
  const lastTap = useRef(-Infinity);

  // Each button takes the other's place at once, so a double tap would start a shift and end it.
  function once(action) {
    const gap = Math.abs(Date.now() - lastTap.current);
    lastTap.current = Date.now();
    if (gap > DOUBLE_TAP_MS) action();
  }

  return openShift ? <OnShift shift={openShift} siteName={siteName} once={once} /> : <OffShift once={once} />;
}

const styles = StyleSheet.create({
  card: { gap: space.md },
});
