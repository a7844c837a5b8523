const TYPICAL_HEIGHT = 90;
const FIRST_ROWS = 30;
const FIRST_KEYS = Array.from({ length: FIRST_ROWS }, (_, at) => `first-${at}`);

/**
 * Gives each row of a list a key, and remembers the height of what was drawn under it.
 * @returns {{ place: (items: { id: string }[]) => void, keyAt: (index: number) => string,
 *   measure: (key: string, height: number) => void, startAt: (offset: number) => void,
 *   heightAt: (index: number) => number,
 *   layoutAt: (index: number) => { index: number, offset: number, length: number } }}
 *   `place` takes the rows from the top of the list; `startAt` takes the room above the first of them
 */
export function createRowSlots() {
  const heights = new Map();
  let keysById = new Map();
  let firstKeys = [];
  let offsets = [0];

  const keyAt = (index) => firstKeys[index] ?? String(index);
  const heightAt = (index) => heights.get(keyAt(index)) ?? TYPICAL_HEIGHT;

  return {
    keyAt,
    heightAt,
    // Among the first rows, one that is still there keeps its key, so that a new row on top moves it and
    // doesn't redraw it. The others take the keys left over, so that a new filter reuses what is drawn.
    place(items) {
      const ids = items.slice(0, FIRST_ROWS).map(({ id }) => id);
      const kept = new Set(ids.map((id) => keysById.get(id)));
      const spare = [...new Set([...firstKeys, ...FIRST_KEYS])].filter((key) => !kept.has(key));
      keysById = new Map(ids.map((id) => [id, keysById.get(id) ?? spare.shift()]));
      firstKeys = [...keysById.values()];
      offsets = [offsets[0]];
    },
    measure(key, height) {
      heights.set(key, height);
      offsets = [offsets[0]];
    },
    startAt(offset) {
      offsets = [offset];
    },
    layoutAt(index) {
      while (offsets.length <= index) offsets.push(offsets.at(-1) + heightAt(offsets.length - 1));
      return { index, offset: offsets[index], length: heightAt(index) };
    },
  };
}
