import { describeAwaiting, patientStatus } from "@practicum-logbook/domain";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui";
import { space, statusTones } from "@/theme";

/**
 * For a list's row: the status of a `record`, or of a patient's `records` together, and what that alone would hide.
 * `isStatusKnown` is for a row under a heading that gives its status already.
 */
export function RecordBadges({ record, records = [record], isStatusKnown = false }) {
  const { status, words } = patientStatus(records);
  const waiting = records.filter(({ awaiting }) => awaiting);
  const request = waiting.length > 0 && describeAwaiting(waiting[0].awaiting);
  return (
    <View style={styles.badges}>
      {!isStatusKnown && waiting.length < records.length && (
        <Badge label={words} tone={statusTones[status]} />
      )}
      {request && <Badge label={request.title} tone={request.isStuck ? "danger" : "warning"} />}
      {records.some(({ sentBack }) => sentBack) && <Badge label="Sent back" tone="danger" />}
      {records.some(({ syncState }) => syncState === "conflict") && <Badge label="Conflict" tone="danger" />}
      {records.some(({ syncState }) => syncState === "refused") && (
        <Badge label="Not accepted" tone="danger" />
      )}
      {records.some(({ correctedCopyId }) => correctedCopyId) && <Badge label="Has a corrected copy" />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", gap: space.xs, marginTop: 1 },
});
