import {defaultRangeExtractor, Virtualizer, type VirtualizerOptions} from '@tanstack/virtual-core';
import type {View} from 'react-native';
import type {Viewport} from './useViewport';

export interface Rows {
  ids: readonly string[];
  /** Of a row that has not been drawn yet. */
  usualHeight: number;
  /** Drawn even while out of view. */
  keptIds: readonly (string | null | undefined)[];
}

/** The rows to draw, and the empty space that stands for the others. */
export interface Placement {
  rows: {index: number; spaceAbove: number}[];
  spaceBelow: number;
}

export interface RowWindow {
  place: (rows: Rows) => Placement;
  /** Reads the drawn rows' heights and what is in view. True if the list must be drawn again. */
  measure: (list: View | null, viewport: Viewport) => boolean;
  /** The top of each row, drawn or not, and the bottom of the last, from the top of the list. */
  edges: () => number[];
  /** This row stays drawn, or scrolling away would lose the focus. */
  noteFocus: (id: string) => void;
}

/** Beyond each edge, refilled once none is left. Tab or a screen reader that moves onto one scrolls it into view. */
const SPARE_ROWS = 3;

const has = ({rows}: Placement, index: number): boolean => rows.some(row => row.index === index);

const nothing = (): void => {};

/** The library's own observers need a DOM, so `measure` reports to it instead, which works on phones too. */
const UNOBSERVED = {
  getScrollElement: () => null,
  observeElementRect: nothing,
  observeElementOffset: nothing,
  scrollToFn: nothing,
  overscan: SPARE_ROWS,
} satisfies Partial<VirtualizerOptions<Element, Element>>;

/** Knows which rows of one list are in view. Until it has measured, it takes `firstHeight` to be. */
export function createRowWindow(firstHeight: number): RowWindow {
  const virtualizer = new Virtualizer({...UNOBSERVED, count: 0, estimateSize: () => 0});
  virtualizer.scrollRect = {width: 0, height: firstHeight};
  virtualizer.shouldAdjustScrollPositionOnItemSizeChange = () => false;
  let focusedId: string | undefined;
  let drawn: Placement = {rows: [], spaceBelow: 0};

  function placement(): Placement {
    const items = virtualizer.getVirtualItems();
    return {
      rows: items.map(({index, start}, at) => ({index, spaceAbove: Math.round(start - (items[at - 1]?.end ?? 0))})),
      spaceBelow: Math.round(virtualizer.getTotalSize() - (items.at(-1)?.end ?? 0)),
    };
  }

  return {
    place({ids, usualHeight, keptIds}) {
      virtualizer.setOptions({
        ...UNOBSERVED,
        count: ids.length,
        estimateSize: () => usualHeight,
        getItemKey: index => ids[index] ?? index,
        rangeExtractor(range) {
          const kept = [...keptIds, focusedId].map(id => (id ? ids.indexOf(id) : -1)).filter(index => index >= 0);
          return [...new Set([...defaultRangeExtractor(range), ...kept])].sort((a, b) => a - b);
        },
      });
      drawn = placement();
      return drawn;
    },
    measure(list, viewport) {
      const frame = viewport.frame();
      // A hidden screen has no height.
      if (!list || !frame || frame.bottom === frame.top) return false;
      const {top} = list.getBoundingClientRect();
      const heights = Array.from(list.children, row => row.getBoundingClientRect().height);
      drawn.rows.forEach(({index}, at) => heights[at] && virtualizer.resizeItem(index, Math.round(heights[at])));
      virtualizer.scrollOffset = Math.max(0, frame.top - top);
      virtualizer.scrollRect = {width: 0, height: Math.max(1, frame.bottom - Math.max(frame.top, top))};
      const range = virtualizer.calculateRange();
      const needed = range ? defaultRangeExtractor({...range, overscan: 1, count: virtualizer.options.count}) : [];
      const allowed = placement();
      return !needed.every(index => has(drawn, index)) || !drawn.rows.every(({index}) => has(allowed, index));
    },
    edges() {
      const bottom = virtualizer.getTotalSize();
      const {options, measurementsCache} = virtualizer;
      return [...Array.from({length: options.count}, (_, index) => measurementsCache[index]?.start ?? 0), bottom];
    },
    noteFocus: id => void (focusedId = id),
  };
}
