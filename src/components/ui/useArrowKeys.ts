import {useImperativeHandle, useRef, type Ref} from 'react';
import type {View} from 'react-native';
import type {Focusable} from '#common/data/useFields';
import {useTheme} from '#common/theme';
import type {KeyEvent} from './webProps';

interface ItemProps {
  ref: (item: View | null) => void;
  tabIndex: 0 | -1;
  onKeyDown: (event: KeyEvent) => void;
}

interface Group {
  count: number;
  /** The item that Tab stops at; the first where none is chosen (-1). */
  current: number;
  onMove?: (index: number) => void;
  ref?: Ref<Focusable>;
}

/** One tab stop for a group, and arrow keys within it. Gives the props for each item. */
export function useArrowKeys({count, current, onMove, ref}: Group): (index: number) => ItemProps {
  const items = useRef<(View | null)[]>([]);
  const mirrored = useTheme().direction === 'rtl';
  const stop = Math.max(current, 0);
  useImperativeHandle(ref, () => ({focus: () => items.current[stop]?.focus()}));
  return index => ({
    ref: item => {
      items.current[index] = item;
    },
    tabIndex: index === stop ? 0 : -1,
    onKeyDown: event => {
      const [next, previous] = [(index + 1) % count, (index + count - 1) % count];
      const target = {
        ArrowDown: next,
        ArrowRight: mirrored ? previous : next,
        ArrowUp: previous,
        ArrowLeft: mirrored ? next : previous,
        Home: 0,
        End: count - 1,
      }[event.key];
      if (target === undefined) return;
      event.preventDefault();
      items.current[target]?.focus();
      onMove?.(target);
    },
  });
}
