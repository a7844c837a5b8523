import { memo, useCallback, useEffect, useMemo, useState } from "react";
import { Dimensions, FlatList, StyleSheet, View } from "react-native";
import { space } from "@/theme";
import { ErrorBanner } from "./Banner";
import { FLOATING_CLEARANCE } from "./Button";
import { QueryState } from "./States";

const everyRow = () => true;

const SHORT_ROW_HEIGHT = 80;
const screenful = () => Math.floor(Dimensions.get("window").height / SHORT_ROW_HEIGHT);

/**
 * FlatList's props for many rows: a screenful is drawn at once, and two more on either side soon after.
 * With `strictMode`, rows are drawn again only when `renderItem` changes.
 */
export const LONG_LIST = { initialNumToRender: 8, windowSize: 5, strictMode: true };

const Row = memo(function Row({ renderRow, item, before }) {
  return <View style={styles.row}>{renderRow(item, before)}</View>;
});

/**
 * A long list, read a page at a time as it is scrolled.
 * @param {object} props
 * @param {object} props.pages what `useLogbookPages` gives
 * @param {(item: object, before?: object) => React.ReactNode} props.renderRow `before` is the row above it.
 *   Rows are drawn again whenever this function changes.
 * @param {(item: object) => boolean} [props.shows] which of the items get a row
 * @param {React.ReactNode} [props.header]
 * @param {React.ReactNode} props.empty
 * @param {React.Ref<FlatList>} [props.ref]
 */
export function List({ pages, renderRow, shows = everyRow, header, empty, ref }) {
  const { data, error, hasNextPage, fetchNextPage, isPlaceholderData } = pages;
  const items = useMemo(() => {
    const all = data?.pages.flatMap((page) => page.items).filter(shows) ?? [];
    // FlatList replaces all the rows that it holds in one go, so it holds only a screenful while others are read.
    return isPlaceholderData ? all.slice(0, screenful()) : all;
  }, [data, shows, isPlaceholderData]);

  // FlatList reports its end only once. Fetching a page would cancel a refresh, so it waits for that to finish.
  const [endReachedAt, setEndReachedAt] = useState(null);
  const readsOn = endReachedAt === items.length && hasNextPage && !error && !pages.isFetching;
  useEffect(() => {
    if (readsOn) fetchNextPage();
  }, [readsOn, fetchNextPage]);

  const renderItem = useCallback(
    ({ item, index }) => <Row renderRow={renderRow} item={item} before={items[index - 1]} />,
    [renderRow, items],
  );

  return (
    <FlatList
      {...LONG_LIST}
      ref={ref}
      data={items}
      renderItem={renderItem}
      onEndReached={() => setEndReachedAt(items.length)}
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
