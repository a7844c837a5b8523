import { useEffect, useMemo, useRef, useState } from "react";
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

// Among the first rows, one that is still there keeps its key, so that a new row on top moves it and doesn't
// redraw it. The others take the keys left over, so that a new filter reuses what is drawn.
function rowKeys() {
  let keys = new Map();
  return (firstItems) => {
    const kept = new Set(firstItems.map(({ id }) => keys.get(id)));
    const spare = Array.from({ length: FIRST_ROWS }, (_, at) => `first-${at}`).filter(
      (key) => !kept.has(key),
    );
    keys = new Map(firstItems.map(({ id }) => [id, keys.get(id) ?? spare.shift()]));
    return [...keys.values()];
  };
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
  const { data, isError, hasPreviousPage, fetchPreviousPage, hasNextPage, fetchNextPage } = pages;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const skipped = data ? data.pageParams[0] * data.pages[0].items.length : 0;
  const count = skipped + items.length;
  const [{ heights, Cell }] = useState(measuredCells);

  const [keysFor] = useState(rowKeys);
  const firstKeys = useRef([]);
  if (skipped === 0) firstKeys.current = keysFor(items.slice(0, FIRST_ROWS));
  // Rounded to a step, so that scrolling renders the list only now and then.
  const [topRow, setTopRow] = useState(0);
  const [noteTopRow] = useState(() => ({ viewableItems: [top] }) => {
    if (top) setTopRow(top.index - (top.index % STEP));
  });

  const wantsPrevious = hasPreviousPage && topRow < skipped + 2 * STEP;
  const wantsNext = hasNextPage && topRow + 3 * STEP > count;
  // react-query renders for the fields that are read, so a list that needs no page ignores a refresh's start.
  const isFetching = (wantsPrevious || wantsNext) && pages.isFetching;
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
      keyExtractor={(_item, index) => firstKeys.current[index] ?? String(index)}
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
