import { patientDetails, patientTitle, writtenTime } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { RecordBadges } from "@/components/record";
import { cardStyle, Text, Touchable } from "@/components/ui";
import { colors, space } from "@/theme";

/** The titles of the skills among a patient's entries, on one line. */
export const skillsLine = (records) =>
  records
    .filter(({ skillId }) => skillId)
    .map(({ title }) => title)
    .join(", ");

/** A patient in the Log. When a filter finds only some of its skills, they are the ones in bold. */
export function PatientCard({ patient: { contact, records } }) {
  const skills = records.filter(({ skillId }) => skillId);
  const isPartMatch = records.some(({ matches }) => !matches);
  const found = isPartMatch ? skills.filter(({ matches }) => matches) : [];
  const rest = skills.filter((skill) => !found.includes(skill));
  const details = [contact.occurredAt && writtenTime(contact.occurredAt), patientDetails(contact)];
  return (
    <Touchable
      style={[cardStyle, styles.card]}
      onPress={() => router.navigate(`/student/patient/${contact.id}`)}
    >
      <View style={styles.top}>
        <Text variant="strong" style={styles.title}>
          {patientTitle(contact)}
        </Text>
        <RecordBadges records={records} />
      </View>
      <Text variant="caption">{details.filter(Boolean).join(" · ")}</Text>
      {skills.length > 0 && (
        <Text numberOfLines={3} color={colors.label} style={styles.skills}>
          {found.length > 0 && (
            <Text variant="control" color={colors.text}>
              {skillsLine(found) + (rest.length > 0 ? ", " : "")}
            </Text>
          )}
          {skillsLine(rest)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  title: { flexShrink: 1 },
  skills: { fontSize: 14, lineHeight: 19 },
});
