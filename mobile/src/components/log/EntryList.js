import { ENTRY_ROLES, formatDay, writtenDate, writtenTime } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { SHORT_TYPES, TYPE_ICONS } from "@/components/entry/entryLooks";
import { detailRoute, RecordBadges } from "@/components/record";
import { ListRow, PagedList, SectionLabel } from "@/components/ui";
import { useEntries } from "@/hooks/useEntries";
import { useToday } from "@/hooks/useToday";
import { space } from "@/theme";

function entrySummary({ title, type, role, occurredAt }) {
  return [SHORT_TYPES[type], ENTRY_ROLES[role], occurredAt && writtenTime(occurredAt)]
    .filter((part) => part && part !== title)
    .join(" · ");
}

const EntryRow = memo(function EntryRow({ entry, startsDay, today }) {
  return (
    <>
      {startsDay && <SectionLabel style={styles.day}>{formatDay(entry.listedAt, today)}</SectionLabel>}
      <ListRow
        icon={TYPE_ICONS[entry.type]}
        title={entry.title}
        subtitle={entrySummary(entry)}
        onPress={() => router.navigate(detailRoute({ ...entry, recordType: "entry" }))}
      >
        <RecordBadges record={entry} />
      </ListRow>
    </>
  );
});

/**
 * Entries, newest first and grouped by day. It scrolls by itself, so put what goes above it in `header`.
 * @param {{ filter: { status?: string, type?: string, skillId?: string, search?: string },
 *   header?: React.ReactNode, empty: React.ReactNode }} props
 */
export function EntryList({ filter, header, empty }) {
  const pages = useEntries(filter);
  const today = useToday();

  function renderRow(entry, before) {
    const startsDay = !before || writtenDate(before.listedAt) !== writtenDate(entry.listedAt);
    return <EntryRow entry={entry} startsDay={startsDay} today={today} />;
  }

  return <PagedList pages={pages} renderRow={renderRow} header={header} empty={empty} />;
}

const styles = StyleSheet.create({
  day: { paddingTop: space.xs, paddingBottom: space.sm },
});
