import { useEffect, useState } from "react";
import { View, VirtualizedList } from "react-native";
import { space } from "@/theme";
import { ErrorBanner } from "./Banner";
import { FLOATING_CLEARANCE } from "./Button";
import { QueryState } from "./States";

const STEP = 10;
const TYPICAL_HEIGHT = 90;
const CONTENT = { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: FLOATING_CLEARANCE };
const CELL = { paddingBottom: space.sm };

const FIRST_ROWS = 30;

// The first rows go by id, so that a new row on top moves them and doesn't redraw them. The rest go by
// position, which a row keeps when its page is let go.
function rowKeys() {
  const firstIds = [];
  return (item, index) =>
    (index < FIRST_ROWS && (firstIds[index] = item.id ?? firstIds[index])) || String(index);
}

function measuredCells() {
  const heights = [];
  function Cell({ index, onLayout, onFocusCapture, children }) {
    function measure(event) {
      // A browser reports no height for the rows of a screen that is covered.
      if (event.nativeEvent.layout.height === 0) return;
      heights[index] = event.nativeEvent.layout.height;
      onLayout?.(event);
    }
    return (
      <View style={CELL} onLayout={measure} onFocusCapture={onFocusCapture}>
        {children}
      </View>
    );
  }
  return { heights, Cell };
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
  const { data, items, isFetching, isError, hasPreviousPage, fetchPreviousPage, hasNextPage, fetchNextPage } =
    pages;
  const skipped = data ? data.pageParams[0] * data.pages[0].items.length : 0;
  const count = skipped + items.length;
  const [{ heights, Cell }] = useState(measuredCells);

  const [keyOf] = useState(rowKeys);
  // Rounded to a step, so that scrolling renders the list only now and then.
  const [topRow, setTopRow] = useState(0);
  const [noteTopRow] = useState(() => ({ viewableItems: [top] }) => {
    if (top) setTopRow(top.index - (top.index % STEP));
  });

  const wantsPrevious = hasPreviousPage && topRow < skipped + 2 * STEP;
  const wantsNext = hasNextPage && topRow + 3 * STEP > count;
  useEffect(() => {
    if (isFetching || isError) return;
    if (wantsPrevious) fetchPreviousPage();
    else if (wantsNext) fetchNextPage();
  }, [count, isFetching, isError, wantsPrevious, wantsNext, fetchPreviousPage, fetchNextPage]);

  function renderItem({ item, index }) {
    if (!item.id) return <View style={{ height: (heights[index] ?? TYPICAL_HEIGHT) - CELL.paddingBottom }} />;
    return renderRow(item, items[index - skipped - 1]);
  }

  return (
    <VirtualizedList
      data={items}
      getItemCount={() => count}
      getItem={(rows, index) => rows[index - skipped] ?? {}}
      keyExtractor={keyOf}
      CellRendererComponent={Cell}
      renderItem={renderItem}
      onViewableItemsChanged={noteTopRow}
      initialNumToRender={7}
      maxToRenderPerBatch={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      tabIndex={0}
      contentContainerStyle={CONTENT}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ gap: space.sm, paddingBottom: space.sm }}
      ListEmptyComponent={<QueryState query={pages}>{() => empty}</QueryState>}
      ListFooterComponent={count > 0 ? <ErrorBanner error={pages.error} /> : null}
    />
  );
}
