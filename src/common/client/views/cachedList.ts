import {applyUpdate, queryClient, type ViewKey} from './cache';
import type {Snapshot} from './snapshot';

export const cachedItems = <Item>(key: ViewKey): Item[] =>
  (queryClient.getQueryData<Snapshot>(key)?.view as {items: Item[]} | undefined)?.items ?? [];

/** Shows what a write made at the end of a list, without waiting for the list's next revision. */
export function appendToView<Item extends {id: string}>(key: ViewKey, item: Item): void {
  const items = cachedItems<Item>(key);
  const rev = queryClient.getQueryData<Snapshot>(key)?.rev ?? 0;
  if (!items.some(({id}) => id === item.id)) applyUpdate(key, {view: {items: [...items, item]}, rev});
}
