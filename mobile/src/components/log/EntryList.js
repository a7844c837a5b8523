import { ENTRY_ROLES, formatDay, writtenDate, writtenTime } from "@practicum-logbook/domain";
import { router, useFocusEffect } from "expo-router";
import { memo, useCallback, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SHORT_TYPES, TYPE_ICONS } from "@/components/entry/entryLooks";
import { PatientCard } from "@/components/patient/PatientCard";
import { detailRoute, RecordBadges } from "@/components/record";
import { List, ListRow, SectionLabel } from "@/components/ui";
import { holdsAny, useEntries, useListedEntries } from "@/hooks/useEntries";
import { useToday } from "@/hooks/useToday";
import { forgetJustSaved, useLogStore } from "@/store/log.store";
import { space } from "@/theme";

function entrySummary({ title, type, role, occurredAt }) {
  return [SHORT_TYPES[type], ENTRY_ROLES[role], occurredAt && writtenTime(occurredAt)]
    .filter((part) => part && part !== title)
    .join(" · ");
}

function EntryCard({ entry }) {
  return (
    <ListRow
      icon={TYPE_ICONS[entry.type]}
      title={entry.title}
      subtitle={entrySummary(entry)}
      onPress={() => router.navigate(detailRoute({ ...entry, recordType: "entry" }))}
    >
      <RecordBadges record={entry} />
    </ListRow>
  );
}

const EntryRow = memo(function EntryRow({ entry, heading }) {
  return (
    <>
      {heading && <SectionLabel style={styles.day}>{heading}</SectionLabel>}
      {entry.contact ? <PatientCard patient={entry} /> : <EntryCard entry={entry} />}
    </>
  );
});

const forgetOnLeaving = () => forgetJustSaved;

// It changes along with the rows, so that old rows are not rearranged while a new filter's are being read.
function useJustSavedIds({ isPlaceholderData }) {
  const latest = useLogStore((log) => log.justSavedIds);
  const [shown, setShown] = useState(latest);
  if (shown !== latest && !isPlaceholderData) setShown(latest);
  return shown;
}

/**
 * Entries, newest first and grouped by day. Those just saved stand above the rest, since their own day may
 * be far down. The list scrolls by itself, so put what goes above it in `header`, or under those in `prompts`.
 * @param {{ filter: import("@/services/logbook/entry.service").LogFilter, header?: React.ReactNode,
 *   prompts?: React.ReactNode, empty: React.ReactNode, byPatient?: boolean }} props `byPatient` makes a patient one card
 */
export function EntryList({ filter, header, prompts, empty, byPatient = false }) {
  const pages = useEntries(filter, byPatient);
  const today = useToday();
  const list = useRef(null);
  const justSavedIds = useJustSavedIds(pages);
  const justSaved = useListedEntries(justSavedIds, byPatient, pages);
  const isAnother = useCallback((item) => !holdsAny(item, justSavedIds), [justSavedIds]);

  useFocusEffect(forgetOnLeaving);
  useEffect(() => {
    if (justSavedIds.length > 0) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [justSavedIds]);

  const renderRow = useCallback(
    (entry, before) => {
      const startsDay = !before || writtenDate(before.listedAt) !== writtenDate(entry.listedAt);
      return <EntryRow entry={entry} heading={startsDay && formatDay(entry.listedAt, today)} />;
    },
    [today],
  );

  return (
    <List
      ref={list}
      pages={pages}
      shows={isAnother}
      renderRow={renderRow}
      header={
        <>
          {header}
          {justSaved?.length > 0 && (
            <View style={styles.justSaved}>
              {justSaved.map((entry, at) => (
                <View key={entry.id}>
                  <EntryRow
                    entry={entry}
                    heading={at === 0 && `Just saved · ${formatDay(entry.listedAt, today)}`}
                  />
                </View>
              ))}
            </View>
          )}
          {prompts}
        </>
      }
      empty={(justSaved ?? justSavedIds).length > 0 ? null : empty}
    />
  );
}

const styles = StyleSheet.create({
  justSaved: { gap: space.sm },
  day: { paddingTop: space.xs, paddingBottom: space.sm },
});
