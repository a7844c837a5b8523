import { countOf, daysBetween, toStamp, writtenTime } from "@practicum-logbook/domain";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { EndShiftSheet } from "@/components/attendance/EndShiftSheet";
import { ShiftInTheWay } from "@/components/attendance/ShiftInTheWay";
import { Button, ErrorBanner, Text } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { useRunningShift } from "@/hooks/useShifts";
import { colors, radius, space } from "@/theme";

function describeWork({ patients, skills }) {
  const counts = [patients > 0 && countOf(patients, "patient"), skills > 0 && countOf(skills, "skill")];
  return counts.filter(Boolean).join(", ");
}

function Running({ running }) {
  const [ending, setEnding] = useState(false);
  const { start } = running.shift;
  const work = describeWork(running);
  const isFromYesterday = daysBetween(start, toStamp(useNow())) > 0;
  return (
    <View style={styles.card}>
      <View accessible style={styles.words}>
        <Text variant="strong">{`On shift since ${writtenTime(start)}${isFromYesterday ? " yesterday" : ""}`}</Text>
        {work ? (
          <Text variant="caption" color={colors.label}>
            {work}
          </Text>
        ) : null}
      </View>
      <Button
        compact
        title="End and sign off"
        disabled={Boolean(running.inTheWay)}
        onPress={() => setEnding(true)}
        style={styles.button}
      />
      {ending && <EndShiftSheet {...running} onClose={() => setEnding(false)} />}
    </View>
  );
}

/** The shift that runs now, if one does, with the way to end it and have it signed. */
export function RunningShift() {
  const { data, error } = useRunningShift();
  if (!data) return <ErrorBanner error={error} />;
  return (
    <>
      <Running key={data.shift.id} running={data} />
      <ShiftInTheWay other={data.inTheWay} openShift={data.shift} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  words: { flexGrow: 100, flexShrink: 1, gap: 1 },
  button: { flexGrow: 1, flexShrink: 1 },
});
