import { goalAmount, goalLabel, successRate } from "@practicum-logbook/domain";
import { StyleSheet, View } from "react-native";
import { Badge, ProgressBar, Text } from "@/components/ui";
import { colors, space } from "@/theme";

function noteOn(goal) {
  const { skill, awaiting, credit } = goal;
  const rate = skill ? successRate(skill) : null;
  const notes = [
    skill?.code,
    awaiting > 0 && `${goalAmount(goal, awaiting)} awaiting sign-off`,
    credit > 0 && `${goalAmount(goal, credit)} as credit`,
    rate !== null && rate < 100 && `${rate}% success`,
  ];
  return notes.filter(Boolean).join(" · ");
}

/** A skill or requirement: its title, what waits, any credit, its count and its bar. */
export function GoalRow({ goal }) {
  const { title, value, minimum, elective, skill } = goal;
  const note = noteOn(goal);
  const isMet = value >= minimum;
  return (
    <View style={styles.goal}>
      <View style={styles.top}>
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        <Text variant="button" color={isMet ? colors.success : colors.text} style={styles.count}>
          {goalLabel(goal)}
        </Text>
      </View>
      {note ? (
        <Text variant="caption" style={styles.note}>
          {note}
        </Text>
      ) : null}
      {(skill?.retired || elective) && <Badge label={skill.retired ? "retired" : "elective"} />}
      <ProgressBar
        fraction={Math.min(1, value / minimum)}
        label={`${value} of ${goalAmount(goal, minimum)} verified`}
        tone={skill?.retired ? "neutral" : isMet ? "success" : "primary"}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  goal: { gap: 6 },
  top: { flexDirection: "row", alignItems: "center", gap: space.md },
  title: { flex: 1 },
  note: { marginTop: -space.xs },
  count: { maxWidth: "45%", textAlign: "right" },
});
