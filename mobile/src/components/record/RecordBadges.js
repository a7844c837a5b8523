import { StyleSheet, View } from "react-native";
import { Badge, StatusChip } from "@/components/ui";
import { space } from "@/theme";

/** For a list's row: an entry's or shift's status, and whether it is in conflict or has been corrected. */
export function RecordBadges({ record }) {
  return (
    <View style={styles.badges}>
      <StatusChip status={record.status} />
      {record.syncState === "conflict" && <Badge label="Conflict" tone="danger" />}
      {record.correctedCopyId ? <Badge label="Has a corrected copy" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: space.xs, marginTop: 1 },
});
