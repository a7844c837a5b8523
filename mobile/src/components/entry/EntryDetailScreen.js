import { router, useLocalSearchParams } from "expo-router";
import { StyleSheet } from "react-native";
import { entryRows, FieldRows, PhotoStrip, RecordScreen } from "@/components/record";
import { Button, ButtonRow, half, Text } from "@/components/ui";
import { space } from "@/theme";

const startFrom = (way, { id }) => router.navigate(`/student/entry/edit?${way}=${id}`);

function renderFields(entry, today) {
  return (
    <>
      <FieldRows rows={entryRows(entry, today)} />
      {entry.narrative ? (
        <Text selectable style={styles.narrative}>
          {entry.narrative}
        </Text>
      ) : null}
      <PhotoStrip photoIds={entry.photoIds} />
    </>
  );
}

function renderExtras(entry) {
  // Until the server has checked a rejection the entry stays as it was signed, so the fix goes into a copy.
  if (entry.rejection && entry.status === "signed_pending" && !entry.correctedCopyId) {
    return <Button title="Make a corrected copy" onPress={() => startFrom("correct", entry)} />;
  }
  if (entry.type === "journal" || entry.rejection || entry.syncState === "conflict") return null;
  return (
    <ButtonRow>
      <Button compact variant="secondary" title="Log again" onPress={() => startFrom("repeat", entry)} />
      <Button
        compact
        variant="secondary"
        title="Another skill, same patient"
        onPress={() => startFrom("samePatient", entry)}
        style={half}
      />
    </ButtonRow>
  );
}

/** One entry in full, with the quick ways to start the next from it. */
export function EntryDetailScreen() {
  const { id } = useLocalSearchParams();
  return <RecordScreen id={id} renderFields={renderFields} renderExtras={renderExtras} />;
}

const styles = StyleSheet.create({
  narrative: { marginTop: space.xs },
});
