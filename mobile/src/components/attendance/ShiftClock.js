import { formatWhen, isForgottenShift } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { editRoute } from "@/components/record";
import { Banner, Button, Card, ErrorBanner, ListRow, SelectField } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { useReference } from "@/hooks/useOverview";
import { useEndShift, useStartShift } from "@/hooks/useShifts";
import { space } from "@/theme";
import { LongShiftDialog } from "./LongShiftDialog";
import { ShiftInTheWay } from "./ShiftInTheWay";

// These are shown from the state that they describe, so that none outlives it.
const SHOWN_OTHERWISE = ["overlap", "forgotten_shift", "long_shift"];

function ClockButton({ action: { error, pending }, ...button }) {
  return (
    <>
      <ErrorBanner error={SHOWN_OTHERWISE.includes(error?.code) ? null : error} />
      <Button busy={pending} {...button} />
    </>
  );
}

function OffShift({ blocked, attempt }) {
  const start = useStartShift();
  const { runningPlacements = [], currentPlacement } = useReference().data ?? {};
  const [chosenId, setChosenId] = useState(null);
  const placement = runningPlacements.find(({ id }) => id === chosenId) ?? currentPlacement;
  const hasChoice = runningPlacements.length > 1;
  return (
    <Card style={styles.card}>
      <ListRow
        plain
        icon="time-outline"
        tone="neutral"
        title="Not on shift"
        subtitle={hasChoice ? undefined : placement?.siteName}
      />
      {hasChoice && (
        <SelectField
          label="Start at"
          options={runningPlacements.map(({ id, siteName }) => ({ value: id, label: siteName }))}
          value={placement.id}
          onChange={setChosenId}
        />
      )}
      <ClockButton
        action={start}
        icon="play"
        title="Start shift"
        disabled={blocked}
        onPress={() => attempt(() => start.run(placement?.id))}
      />
    </Card>
  );
}

function OnShift({ shift, siteName, blocked, attempt }) {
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
      <ClockButton
        action={end}
        icon="stop"
        title="End shift"
        disabled={blocked}
        onPress={() => attempt(end.run)}
      />
      {tooLong && (
        <LongShiftDialog onConfirm={() => end.run({ confirmedLong: true })} onCancel={typeTheEnd} />
      )}
    </Card>
  );
}

/**
 * Starts or ends a shift in one tap, or asks for the end of one that was left open.
 * `onOverlap` is called if a tap meets a shift that `inTheWay` does not name yet.
 */
export function ShiftClock({ openShift, siteName, inTheWay, onOverlap }) {
  async function attempt(action) {
    if ((await action()).error?.code === "overlap") onOverlap();
  }

  const button = { attempt, blocked: Boolean(inTheWay) };
  return (
    <>
      {openShift ? (
        <OnShift key={openShift.id} shift={openShift} siteName={siteName} {...button} />
      ) : (
        <OffShift {...button} />
      )}
      <ShiftInTheWay other={inTheWay} openShift={openShift} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
});
