import type {ReactElement, ReactNode} from 'react';
import {List} from '#components/ui/List';
import {Loaded, type Loadable} from './Loaded';

interface Props<Item> {
  view: Loadable<{items: readonly Item[]}>;
  label: string;
  /** Shown in place of a list without items. */
  empty?: ReactNode;
  children: (item: Item, index: number) => ReactElement;
}

/** A row for each item that the server lists, with the states for loading, failed and empty. */
export function LoadedList<Item>({view, label, empty, children}: Props<Item>): ReactElement {
  return (
    <Loaded view={view}>
      {({items}) => (items.length === 0 ? empty : <List label={label}>{items.map(children)}</List>)}
    </Loaded>
  );
}
