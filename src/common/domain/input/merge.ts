const hasParts = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

/** Deep equality of JSON values. */
export function isSame(a: unknown, b: unknown): boolean {
  if (!hasParts(a) || !hasParts(b)) return a === b;
  return Array.isArray(a) === Array.isArray(b) && Object.keys({...a, ...b}).every(key => isSame(a[key], b[key]));
}

/** One value that two people changed: `base` is what both started from. */
export interface Versions<Value> {
  base: Value;
  mine: Value;
  theirs: Value;
}

/** Whose version counts where both changed the same thing. */
export type Side = 'mine' | 'theirs';

/** A three-way merge of a value that is changed as a whole. */
export function mergeValue<Value>(versions: Versions<Value>, winner: Side): Value {
  const {base, mine, theirs} = versions;
  if (isSame(mine, base)) return theirs;
  return isSame(theirs, base) ? mine : versions[winner];
}

/** A three-way merge of a list in which the items of one key, such as a weekday's times, are changed as a whole. */
export function mergeList<Item>(versions: Versions<Item[]>, winner: Side, keyOf: (item: Item) => unknown): Item[] {
  const {base, mine, theirs} = versions;
  if (isSame(mine, base) || isSame(theirs, base)) return mergeValue(versions, winner);
  const each = <Part>(part: (list: Item[]) => Part): Versions<Part> => ({
    base: part(base),
    mine: part(mine),
    theirs: part(theirs),
  });
  const keysOf = (list: Item[]): unknown[] => [...new Set(list.map(keyOf))];
  const isInAll = (key: unknown): boolean => [base, mine, theirs].every(list => keysOf(list).includes(key));

  const order = [
    ...mergeValue(
      each(list => keysOf(list).filter(isInAll)),
      winner,
    ),
  ];
  for (const keys of [keysOf(mine), keysOf(theirs)]) {
    // A key that one side added goes behind the key that it follows there.
    keys.forEach((key, index) => {
      if (!order.includes(key)) order.splice(index && order.indexOf(keys[index - 1]) + 1, 0, key);
    });
  }
  return order.flatMap(key =>
    mergeValue(
      each(list => list.filter(item => keyOf(item) === key)),
      winner,
    ),
  );
}

/** The fields of `next` that are not so in `before`. */
export const differences = <Next extends object>(next: Next, before: object): Partial<Next> =>
  Object.fromEntries(
    Object.entries(next).filter(([name, value]) => !isSame(value, before[name as never])),
  ) as Partial<Next>;

/** The items that the other list has in another way, or all where only the order differs. */
export function disputedItems<Item>(items: Item[], others: Item[], keyOf: (item: Item) => unknown): Item[] {
  const withKeyOf = (item: Item, list: Item[]): Item[] => list.filter(each => keyOf(each) === keyOf(item));
  const isDisputed = (item: Item): boolean => !isSame(withKeyOf(item, items), withKeyOf(item, others));
  return [...items, ...others].some(isDisputed) ? items.filter(isDisputed) : items;
}
