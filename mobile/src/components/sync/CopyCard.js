import { StyleSheet, View } from "react-native";
import { PhotoStrip } from "@/components/record";
import { Card, Icon, StatusChip, Text } from "@/components/ui";
import { colors, space, tones } from "@/theme";
import { CONFLICT_FIELDS, markWords } from "./conflictFields";

function Value({ field, copy, other }) {
  const { read, wide } = CONFLICT_FIELDS[field];
  if (field === "photoIds" && read(copy)) return <PhotoStrip photoIds={copy.photoIds} />;
  const text = read(copy) || "None";
  if (!other) return <Text>{text}</Text>;
  const runs = wide && read(copy) ? markWords(text, read(other) ?? "") : [{ value: text, marked: true }];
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
  return fields.map((field) => (
    <View key={field} style={CONFLICT_FIELDS[field].wide ? styles.block : styles.row}>
      <Text variant="caption" style={styles.label}>
        {CONFLICT_FIELDS[field].label}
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
