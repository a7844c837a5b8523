import { useEffect, useMemo, useState } from "react";
import { Platform, StyleSheet, View, VirtualizedList } from "react-native";
import { space } from "@/theme";
import { ErrorBanner } from "./Banner";
import { FLOATING_CLEARANCE } from "./Button";
import { createRowSlots } from "./rowSlots";
import { QueryState } from "./States";

const STEP = 10;
const ROW_GAP = space.sm;
const TOP_PADDING = space.md;

// How many screens' worth of rows are drawn. Most taps come at the top, where each redraws all that is drawn.
const WINDOW = { atTop: 1.5, scrolled: 5 };

// A browser reports a row's size but not that it has moved. From stale positions the list can't tell which
// rows are in sight, and draws them all, so there it is given positions worked out from the heights.
const REPORTS_MOVES = Platform.OS !== "web";

const stepOf = ({ index }) => index - (index % STEP);

function cellsIn(slots) {
  return function Cell({ cellKey, onLayout, onFocusCapture, children }) {
    function measure(event) {
      const { height } = event.nativeEvent.layout;
      // A browser reports no height for the rows of a screen that is covered.
      if (height > 0) slots.measure(cellKey, height);
      if (REPORTS_MOVES) onLayout(event);
    }
    return (
      <View style={styles.cell} onLayout={measure} onFocusCapture={onFocusCapture}>
        {children}
      </View>
    );
  };
}

/**
 * A long list, of which only a few pages are in memory. Rows whose page has been let go leave a gap of their
 * height, so that the list never jumps, and are read again as the reader scrolls back.
 * @param {object} props
 * @param {object} props.pages what `useLogbookPages` gives
 * @param {(item: object, before?: object) => React.ReactNode} props.renderRow `before` is the row above it
 * @param {React.ReactNode} [props.header]
 * @param {React.ReactNode} props.empty
 */
export function PagedList({ pages, renderRow, header, empty }) {
  const { data, isError, hasPreviousPage, fetchPreviousPage, hasNextPage, fetchNextPage } = pages;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const skipped = data ? data.pageParams[0] * data.pages[0].items.length : 0;
  const count = skipped + items.length;
  const [slots] = useState(createRowSlots);
  const [Cell] = useState(() => cellsIn(slots));
  if (skipped === 0) slots.place(items);

  // Rounded to a step, so that scrolling renders the list only now and then.
  const [topRow, setTopRow] = useState(0);
  const [bottomRow, setBottomRow] = useState(0);
  const [noteRowsInSight] = useState(() => ({ viewableItems: rows }) => {
    if (rows.length === 0) return;
    setTopRow(stepOf(rows[0]));
    setBottomRow(stepOf(rows.at(-1)));
  });

  const [scrolled, setScrolled] = useState(false);

  const wantsPrevious = hasPreviousPage && topRow < skipped + 2 * STEP;
  const wantsNext = hasNextPage && bottomRow + 2 * STEP > count;
  // react-query renders for the fields that are read, so a list that needs no page ignores a refresh's start.
  const isFetching = (wantsPrevious || wantsNext) && pages.isFetching;
  useEffect(() => {
    if (isFetching || isError) return;
    if (wantsPrevious) fetchPreviousPage();
    else if (wantsNext) fetchNextPage();
  }, [count, isFetching, isError, wantsPrevious, wantsNext, fetchPreviousPage, fetchNextPage]);

  function measureHeader({ nativeEvent: { layout } }) {
    if (layout.height > 0) slots.startAt(TOP_PADDING + layout.height);
  }

  function renderItem({ item, index }) {
    if (!item.id) return <View style={{ height: slots.heightAt(index) - ROW_GAP }} />;
    return renderRow(item, items[index - skipped - 1]);
  }

  return (
    <VirtualizedList
      data={items}
      getItemCount={() => count}
      getItem={(rows, index) => rows[index - skipped] ?? {}}
      keyExtractor={(_item, index) => slots.keyAt(index)}
      getItemLayout={REPORTS_MOVES ? undefined : (_rows, index) => slots.layoutAt(index)}
      CellRendererComponent={Cell}
      renderItem={renderItem}
      onViewableItemsChanged={noteRowsInSight}
      initialNumToRender={7}
      maxToRenderPerBatch={5}
      windowSize={scrolled ? WINDOW.scrolled : WINDOW.atTop}
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      tabIndex={0}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header} onLayout={measureHeader}>
          {header}
        </View>
      }
      ListEmptyComponent={<QueryState query={pages}>{() => empty}</QueryState>}
      ListFooterComponent={count > 0 ? <ErrorBanner error={pages.error} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: TOP_PADDING, paddingBottom: FLOATING_CLEARANCE },
  header: { gap: ROW_GAP, paddingBottom: ROW_GAP },
  cell: { paddingBottom: ROW_GAP },
});
