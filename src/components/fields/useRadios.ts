import type {Ref} from 'react';
import type {Focusable} from '#common/data/useFields';
import {useArrowKeys} from '#components/ui/useArrowKeys';
import type {Option} from './Field';

export interface RadioProps<Value, More = unknown> {
  options: readonly (Option<Value> & More)[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  ref?: Ref<Focusable>;
}

type Radio = ReturnType<ReturnType<typeof useArrowKeys>> & {
  role: 'radio';
  'aria-checked': boolean;
  onPress: () => void;
};

/** Gives the props for each radio button of a group, in which the arrow keys choose. */
export function useRadios<Value>({options, value, onChange, ref}: RadioProps<Value>): (index: number) => Radio {
  const current = options.findIndex(option => option.value === value);
  const choose = (index: number): void => options[index] && onChange(options[index].value);
  const keysFor = useArrowKeys({count: options.length, current, onMove: choose, ref});
  return index => ({role: 'radio', 'aria-checked': index === current, onPress: () => choose(index), ...keysFor(index)});
}
