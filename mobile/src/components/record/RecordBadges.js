import { StyleSheet, View } from "react-native";
import { Badge, StatusChip } from "@/components/ui";
import { space } from "@/theme";

/** For a list's row: an entry's or shift's status, and what the status alone would hide. */
export function RecordBadges({ record }) {
  return (
    <View style={styles.badges}>
      <StatusChip status={record.status} />
      {record.sentBack ? <Badge label="Sent back" tone="danger" /> : null}
      {record.syncState === "conflict" && <Badge label="Conflict" tone="danger" />}
      {record.correctedCopyId ? <Badge label="Has a corrected copy" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: space.xs, marginTop: 1 },
});
