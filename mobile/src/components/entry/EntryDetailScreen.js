import { router, useLocalSearchParams } from "expo-router";
import { RecordScreen } from "@/components/record";
import { Button, ButtonRow, half } from "@/components/ui";

const startFrom = (way, { id }) => router.navigate(`/student/entry/edit?${way}=${id}`);

function renderExtras(entry) {
  // Until the server has checked a rejection the entry stays as it was signed, so the fix goes into a copy.
  if (entry.rejection && entry.status === "signed_pending" && !entry.correctedCopyId) {
    return <Button title="Make a corrected copy" onPress={() => startFrom("correct", entry)} />;
  }
  if (["journal", "evaluation"].includes(entry.type) || entry.rejection || entry.syncState === "conflict")
    return null;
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
  return <RecordScreen id={id} renderExtras={renderExtras} />;
}
