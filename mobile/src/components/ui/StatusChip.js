import { inWords, STATUSES } from "@practicum-logbook/domain";
import { StyleSheet } from "react-native";
import { radius, space, statusTones, tones } from "@/theme";
import { Text } from "./Text";

/** A word on a tinted ground. */
export function Badge({ label, tone = "neutral" }) {
  return (
    <Text
      variant="badge"
      color={tones[tone].text}
      style={[styles.badge, { backgroundColor: tones[tone].tint }]}
    >
      {label}
    </Text>
  );
}

/** The status of an entry or shift, as a word and a colour. */
export function StatusChip({ status }) {
  return <Badge label={inWords(STATUSES, status)} tone={statusTones[status]} />;
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    flexShrink: 1,
    overflow: "hidden",
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
});
