import { useEffect, useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { space } from "@/theme";
import { ErrorBanner } from "./Banner";
import { FLOATING_CLEARANCE } from "./Button";
import { QueryState } from "./States";

const everyRow = () => true;

/**
 * A long list, read a page at a time as it is scrolled.
 * @param {object} props
 * @param {object} props.pages what `useLogbookPages` gives
 * @param {(item: object, before?: object) => React.ReactNode} props.renderRow `before` is the row above it
 * @param {(item: object) => boolean} [props.shows] which of the items get a row
 * @param {React.ReactNode} [props.header]
 * @param {React.ReactNode} props.empty
 * @param {React.Ref<FlatList>} [props.ref]
 */
export function List({ pages, renderRow, shows = everyRow, header, empty, ref }) {
  const { data, error, hasNextPage, fetchNextPage } = pages;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items).filter(shows) ?? [], [data, shows]);

  // FlatList reports its end only once. Fetching a page would cancel a refresh, so it waits for that to finish.
  const [endReachedAt, setEndReachedAt] = useState(null);
  const readsOn = endReachedAt === items.length && hasNextPage && !error && !pages.isFetching;
  useEffect(() => {
    if (readsOn) fetchNextPage();
  }, [readsOn, fetchNextPage]);

  return (
    <FlatList
      ref={ref}
      data={items}
      renderItem={({ item, index }) => <View style={styles.row}>{renderRow(item, items[index - 1])}</View>}
      onEndReached={() => setEndReachedAt(items.length)}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      tabIndex={0}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={<QueryState query={pages}>{() => empty}</QueryState>}
      ListFooterComponent={items.length > 0 ? <ErrorBanner error={error} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: FLOATING_CLEARANCE },
  header: { gap: space.sm, paddingBottom: space.sm },
  row: { paddingBottom: space.sm },
});
