import {useState} from 'react';
import type {View} from 'react-native';
import type {KeyEvent} from '#components/ui/webProps';

interface Item {
  id: string;
}

interface ItemProps {
  ref: (tile: View | null) => void;
  tabIndex: 0 | -1;
  onFocus: () => void;
  onKeyDown: (event: KeyEvent) => void;
}

/** One tab stop for hundreds of slots: up and down within a column, left and right to the same row of the next. */
export function useGridKeys(allColumns: readonly (readonly Item[])[]): (item: Item) => ItemProps {
  const [tiles] = useState(() => new Map<string, View | null>());
  const [focused, setFocused] = useState<string>();
  const columns = allColumns.filter(column => column.length > 0);
  const stop = columns.flat().some(({id}) => id === focused) ? focused : columns[0]?.[0]?.id;

  function neighbour(item: Item, key: string): Item | undefined {
    const column = columns.findIndex(items => items.includes(item));
    const row = columns[column]?.indexOf(item) ?? 0;
    const beside = (items?: readonly Item[]): Item | undefined => items?.[row] ?? items?.at(-1);
    return {
      ArrowUp: columns[column]?.[row - 1],
      ArrowDown: columns[column]?.[row + 1],
      ArrowLeft: beside(columns[column - 1]),
      ArrowRight: beside(columns[column + 1]),
    }[key];
  }

  return item => ({
    ref: tile => void (tile ? tiles.set(item.id, tile) : tiles.delete(item.id)),
    tabIndex: item.id === stop ? 0 : -1,
    onFocus: () => setFocused(item.id),
    onKeyDown: event => {
      const target = neighbour(item, event.key);
      if (!target) return;
      event.preventDefault();
      tiles.get(target.id)?.focus();
    },
  });
}
