import { countOf, describeAwaiting, listedIdOf } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { memo, useCallback, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { TYPE_ICONS } from "@/components/entry/entryLooks";
import { askRoute } from "@/components/record/ByMail";
import {
  bodyStyle,
  Button,
  ButtonRow,
  CheckRow,
  Chip,
  ChipGroup,
  EmptyState,
  grow,
  LONG_LIST,
  QueryState,
  Screen,
  SectionLabel,
  Text,
} from "@/components/ui";
import { useReference } from "@/hooks/useOverview";
import { useSignableRecords } from "@/hooks/useRecord";
import { space } from "@/theme";
import { summaryOf } from "./wording";

const NOTHING_WAITS = {
  icon: "checkmark-done-outline",
  title: "Nothing is waiting",
  message: "Submit an entry or a shift, then come back here with your preceptor.",
};

const UNLISTED = {
  icon: "business-outline",
  title: "Nobody is listed to sign these",
  message: "Your program no longer lists their placement. Ask your coordinator to add it again.",
};

const captionOf = (item) =>
  [
    summaryOf(item, { brief: true }),
    item.correctedCopyId && "Has a corrected copy",
    item.awaiting && describeAwaiting(item.awaiting).title,
  ]
    .filter(Boolean)
    .join(" · ");

const ItemRow = memo(function ItemRow({ item, checked, onTick }) {
  return (
    <CheckRow
      icon={TYPE_ICONS[item.type] ?? "time-outline"}
      title={item.title}
      subtitle={captionOf(item)}
      checked={checked}
      onChange={(ticked) => onTick([item], ticked)}
    />
  );
});

// A sitting is at one placement, since each has its own preceptors.
function usePlacementChoice(records) {
  const reference = useReference().data;
  const { placements = [], currentPlacement } = reference ?? {};
  const [chosenId, choose] = useState(null);
  const waiting = placements
    .map((placement) => ({
      ...placement,
      items: records.filter((record) => listedIdOf(placements, record.placementId) === placement.id),
    }))
    .filter(({ items }) => items.length > 0);
  const chosen = waiting.find(({ id }) => id === (chosenId ?? currentPlacement?.id)) ?? waiting[0];
  return { known: Boolean(reference), waiting, chosen, choose };
}

function PlacementChips({ waiting, chosen, choose }) {
  if (waiting.length < 2) return null;
  return (
    <ChipGroup label="Placement">
      {waiting.map(({ id, siteName, items }) => (
        <Chip
          key={id}
          label={`${siteName} (${items.length})`}
          selected={id === chosen.id}
          onPress={() => choose(id)}
        />
      ))}
    </ChipGroup>
  );
}

/** Where the student chooses what a preceptor will see. `onPicked` gets their ids. */
export function ItemPicker({ onPicked }) {
  const query = useSignableRecords();
  const placement = usePlacementChoice(query.data ?? []);
  const [ticks, setTicks] = useState({});
  const items = placement.chosen?.items ?? [];
  // A journal is personal, so the student decides to show it. An entry and its corrected copy would count twice.
  const isTicked = ({ id, type, correctedCopyId, awaiting }) =>
    ticks[id] ?? (type !== "journal" && !correctedCopyId && !awaiting);
  const picked = items.filter(isTicked);
  const pickedIds = picked.map(({ id }) => id);
  const all = picked.length === items.length;
  const tick = useCallback((some, checked) => {
    setTicks((before) => ({ ...before, ...Object.fromEntries(some.map(({ id }) => [id, checked])) }));
  }, []);

  const header = (
    <View style={styles.header}>
      <Text variant="caption">Your preceptor sees only what you tick, and signs it all with one PIN.</Text>
      <PlacementChips {...placement} />
      <View style={styles.count}>
        <SectionLabel>{`${picked.length} of ${items.length} ticked`}</SectionLabel>
        <Button variant="link" title={all ? "Untick all" : "Tick all"} onPress={() => tick(items, !all)} />
      </View>
    </View>
  );

  return (
    <Screen
      title="Choose what to sign"
      subtitle={placement.chosen?.siteName}
      scroll={false}
      footer={
        items.length > 0 && (
          <ButtonRow>
            {picked.length > 0 && (
              <Button
                variant="secondary"
                title="Ask by e-mail"
                onPress={() => router.replace(askRoute(pickedIds))}
                style={grow}
              />
            )}
            <Button
              style={grow}
              title={
                picked.length > 0 ? `Hand over ${countOf(picked.length, "item")}` : "Tick an item to go on"
              }
              disabled={picked.length === 0}
              onPress={() => onPicked(pickedIds)}
            />
          </ButtonRow>
        )
      }
    >
      <QueryState query={query}>
        {(records) => (
          <FlatList
            {...LONG_LIST}
            data={items}
            extraData={ticks}
            contentContainerStyle={[bodyStyle, styles.list]}
            ListHeaderComponent={items.length > 0 ? header : null}
            ListEmptyComponent={
              placement.known ? <EmptyState {...(records.length > 0 ? UNLISTED : NOTHING_WAITS)} /> : null
            }
            renderItem={({ item }) => <ItemRow item={item} checked={isTicked(item)} onTick={tick} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  header: { gap: space.xs, marginBottom: -space.sm },
  count: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
