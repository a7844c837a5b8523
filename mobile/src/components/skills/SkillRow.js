import { skillProgress } from "@practicum-logbook/domain";
import { StyleSheet, View } from "react-native";
import { Badge, ProgressBar, Text } from "@/components/ui";
import { colors, space } from "@/theme";

/** A skill's title, code, count and bar. */
export function SkillRow({ skill }) {
  const { title, code, awaitingCount, verifiedCount, requiredCount, retired } = skill;
  const { complete, fraction, label } = skillProgress(skill);
  const note = awaitingCount > 0 ? `${code} · ${awaitingCount} awaiting sign-off` : code;
  return (
    <View style={styles.skill}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{note}</Text>
          {retired && <Badge label="retired" />}
        </View>
        <Text variant="button" color={complete ? colors.success : colors.text}>
          {label}
        </Text>
      </View>
      <ProgressBar
        fraction={fraction}
        label={`${verifiedCount} of ${requiredCount} verified`}
        tone={retired ? "neutral" : complete ? "success" : "primary"}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  skill: { gap: 6 },
  top: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1, gap: 1 },
});
