import {useState} from 'react';
import {isSame, mergeList, mergeValue, type Side} from '#common/domain/input/merge';

/** For a list whose items are edited apart, such as a week's days. */
export type KeyOf<Value> = Value extends (infer Item)[] ? (item: Item) => unknown : never;

type Name<Values> = keyof Values & string;
type Edits<Values> = {[Each in Name<Values>]?: {base: Values[Each]; mine: Values[Each]}};

interface Edited<Values> {
  /** Untouched fields have the stored value. In a clash, what was typed stands. */
  values: Values;
  /** The fields that were changed here and in the stored record, in different ways. */
  clashing: Name<Values>[];
  /** The field's value, had this side won its clash. */
  versionOf: (name: Name<Values>, side: Side) => Values[Name<Values>];
  set: (changes: Partial<Values>) => void;
  settle: (name: Name<Values>, side: Side) => void;
  /** The present values are stored now, as these. What is typed in the meantime stays. */
  markSaved: (saved: Values) => void;
  reset: () => void;
}

/** What was typed over stored values that may change at any time. */
export function useEdits<Values extends object>(
  stored: Values,
  fields: {[Each in keyof Values]: {keyOf?: KeyOf<Values[Each]>}},
): Edited<Values> {
  const [edits, setEdits] = useState<Edits<Values>>({});
  const names = Object.keys(edits) as Name<Values>[];

  function versionOf(name: Name<Values>, side: Side): Values[Name<Values>] {
    const theirs = stored[name];
    const versions = {base: theirs, mine: theirs, theirs, ...edits[name]};
    const {keyOf} = fields[name];
    return keyOf ? (mergeList(versions as never, side, keyOf) as typeof theirs) : mergeValue(versions, side);
  }
  const clashing = names.filter(name => !isSame(versionOf(name, 'mine'), versionOf(name, 'theirs')));

  /** A field that is back at the stored value follows it again. */
  function edit(name: Name<Values>, mine: unknown, base: unknown): void {
    setEdits(
      ({[name]: _, ...others}) =>
        (isSame(mine, stored[name]) ? others : {...others, [name]: {base, mine}}) as Edits<Values>,
    );
  }

  return {
    values: {...stored, ...Object.fromEntries(names.map(name => [name, versionOf(name, 'mine')]))},
    clashing,
    versionOf,
    set(changes) {
      // Typing on does not settle a clash.
      for (const name of Object.keys(changes) as Name<Values>[])
        edit(name, changes[name], clashing.includes(name) ? edits[name]?.base : stored[name]);
    },
    settle: (name, side) => edit(name, versionOf(name, side), stored[name]),
    markSaved: saved =>
      setEdits(now => {
        const later = (Object.keys(now) as Name<Values>[]).filter(name => now[name] !== edits[name]);
        const rebased = later.map(name => [name, name in edits ? {...now[name], base: saved[name]} : now[name]]);
        return Object.fromEntries(rebased) as Edits<Values>;
      }),
    reset: () => setEdits({}),
  };
}
