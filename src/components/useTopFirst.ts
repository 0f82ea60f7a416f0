import {useDeferredValue} from 'react';

/** About as many rows as a tall screen shows. */
const TOP_ROWS = 20;

/** A long list's top rows for its first frame, then all of them, drawn in slices that a press can interrupt. */
export function useTopFirst<Item>(items: readonly Item[]): readonly Item[] {
  return useDeferredValue(true, items.length <= TOP_ROWS) ? items : items.slice(0, TOP_ROWS);
}
