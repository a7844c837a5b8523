import { describePatient, ENTRY_ROLES, ENTRY_TYPES, formatWhen } from "@practicum-logbook/domain";
import { StyleSheet, View } from "react-native";
import { half, Text } from "@/components/ui";
import { space } from "@/theme";

/** A record's fields as labels and values: `rows` maps one to the other. Empty ones are left out. */
export function FieldRows({ rows }) {
  return Object.entries(rows)
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <View key={label} accessible style={styles.row}>
        <Text variant="caption" style={styles.label}>
          {label}
        </Text>
        <Text style={half}>{value}</Text>
      </View>
    ));
}

/**
 * An entry's fields in words, for `FieldRows`.
 * @param {object} entry with its `skill` and `placement`, where those are to be shown
 * @param {number} [today]
 * @returns {Record<string, string | undefined>}
 */
export function entryRows(entry, today = Date.now()) {
  const { skill } = entry;
  return {
    Type: ENTRY_TYPES[entry.type],
    Skill: skill && `${skill.code} · ${skill.title}${skill.retired ? " (retired)" : ""}`,
    Role: ENTRY_ROLES[entry.role],
    When: entry.occurredAt && formatWhen(entry.occurredAt, today),
    Placement: entry.placement?.siteName,
    Patient: describePatient(entry),
  };
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.sm },
  label: { minWidth: 84 },
});
