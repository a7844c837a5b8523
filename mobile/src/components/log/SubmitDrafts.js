import { countOf, formatWhen, patientTitle } from "@practicum-logbook/domain";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { TYPE_ICONS } from "@/components/entry/entryLooks";
import { skillsLine } from "@/components/patient/PatientCard";
import { Banner, Button, CheckRow, ErrorBanner, FieldError, QueryState, Sheet } from "@/components/ui";
import { useDraftsToSubmit } from "@/hooks/useEntries";
import { useSubmitRecords } from "@/hooks/useRecord";
import { currentTime } from "@/store/clock";
import { space } from "@/theme";

function wordsFor(card) {
  const { type, title, occurredAt } = card.contact ?? card;
  const when = occurredAt && formatWhen(occurredAt, currentTime());
  if (!card.contact) return { icon: TYPE_ICONS[type], title, subtitle: when };
  const subtitle = [when, skillsLine(card.records)].filter(Boolean).join(" · ");
  return { icon: TYPE_ICONS[type], title: patientTitle(card.contact), subtitle };
}

function DraftPicker({ drafts, onDone }) {
  const submit = useSubmitRecords();
  const [ticks, setTicks] = useState({});
  const [problems, setProblems] = useState({});
  // A journal is private until it is submitted, so it goes only if the student ticks it.
  const isTicked = ({ id, type }) => ticks[id] ?? type !== "journal";
  const ticked = drafts.filter(isTicked);
  const problemOf = ({ records }) => records.map(({ id }) => problems[id]).find(Boolean);
  const leftCount = drafts.filter(problemOf).length;

  async function submitTicked() {
    const { ok, value } = await submit.run(ticked.flatMap(({ records }) => records.map(({ id }) => id)));
    if (!ok) return;
    setProblems(value.problems);
    if (Object.keys(value.problems).length === 0) onDone();
  }

  return (
    <>
      {/* In a browser, a FlatList inside the Log's own list would not scroll. */}
      <ScrollView contentContainerStyle={styles.list}>
        {drafts.map((draft) => (
          <CheckRow
            key={draft.id}
            plain
            {...wordsFor(draft)}
            checked={isTicked(draft)}
            onChange={(checked) => setTicks({ ...ticks, [draft.id]: checked })}
          >
            <FieldError message={problemOf(draft)} />
          </CheckRow>
        ))}
      </ScrollView>
      {leftCount > 0 && (
        <Banner
          tone="warning"
          message={`${countOf(leftCount, "draft")} could not be submitted yet. Any others were.`}
        />
      )}
      <ErrorBanner error={submit.error} />
      <Button
        title={`Submit ${countOf(ticked.length, "draft")}`}
        disabled={ticked.length === 0}
        busy={submit.pending}
        onPress={submitTicked}
      />
    </>
  );
}

/** Offers to submit at once the drafts that the Log's `filter` shows, when there are several. */
export function SubmitDrafts({ filter }) {
  const query = useDraftsToSubmit(filter);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      {query.data?.length > 1 && (
        <Banner icon="checkmark-done" title="Submit several drafts" onPress={() => setOpen(true)} />
      )}
      {open && (
        <Sheet title="Submit for sign-off" onClose={close}>
          <QueryState query={query}>{(drafts) => <DraftPicker drafts={drafts} onDone={close} />}</QueryState>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: space.md } });
