import { fieldFact, KINDS } from "@practicum-logbook/domain";
import { StyleSheet, View } from "react-native";
import { PhotoStrip } from "@/components/record";
import { Card, Icon, StatusChip, Text } from "@/components/ui";
import { useToday } from "@/hooks/useToday";
import { colors, space, tones } from "@/theme";
import { markWords } from "./markWords";

// Beside "2" attempts the other copy had "1", not "None".
const unsetWords = ({ unset, words = String }) =>
  ["number", "boolean"].includes(typeof unset) ? words(unset) : "None";

function Value({ field, copy, other }) {
  const today = useToday();
  const fact = fieldFact(copy, field, today);
  if (fact?.shape === "photos") return <PhotoStrip photoIds={fact.value} />;
  const text = fact?.words ?? unsetWords(KINDS[copy.recordType].fields[field]);
  if (!other) return <Text>{text}</Text>;
  const runs =
    fact?.shape === "prose" ? markWords(text, other[field] ?? "") : [{ value: text, marked: true }];
  return (
    <Text>
      {runs.map(({ value, marked }, index) => (
        <Text key={index} style={marked && styles.marked}>
          {value}
        </Text>
      ))}
    </Text>
  );
}

/** Some fields of one copy. Given the `other` copy, whatever differs from it is marked. */
export function CopyFields({ fields, copy, other }) {
  const declared = KINDS[copy.recordType].fields;
  return fields.map((field) => (
    <View key={field} style={declared[field].shape ? styles.block : styles.row}>
      <Text variant="caption" style={styles.label}>
        {declared[field].label}
      </Text>
      <View style={styles.value}>
        <Value field={field} copy={copy} other={other} />
      </View>
    </View>
  ));
}

/** One side of a conflict, under its name and status. */
export function CopyCard({ title, icon, status, children }) {
  return (
    <Card role="group" aria-label={title}>
      <View style={styles.top}>
        <Icon name={icon} color={colors.primary} />
        <Text variant="strong" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {status && <StatusChip status={status} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  title: { flexGrow: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.sm },
  block: { gap: space.xs },
  label: { minWidth: 84 },
  value: { flexGrow: 1, flexShrink: 1 },
  // Bold as well as tinted, so that the mark is not colour alone.
  marked: { fontWeight: "700", color: tones.warning.text, backgroundColor: tones.warning.tint },
});
