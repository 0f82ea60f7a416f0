import type {ReactElement, Ref} from 'react';
import type {Focusable} from '../../common/data/useFields';
import {Chip} from '../Chip';
import {Field, type FieldProps, type Option} from './Field';
import {Row} from '../Row';
import {useArrowKeys} from '../useArrowKeys';

interface Props<Value> extends FieldProps {
  options: readonly (Option<Value> & {spokenLabel?: string})[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Shares the whole width among the options. */
  fill?: boolean;
  ref?: Ref<Focusable>;
}

/** One out of a few short answers, side by side. */
export function Segmented<Value>({options, value, onChange, fill, ref, ...field}: Props<Value>): ReactElement {
  const current = options.findIndex(option => option.value === value);
  const choose = (index: number): void => options[index] && onChange(options[index].value);
  const keysFor = useArrowKeys({count: options.length, current, onMove: choose, ref});
  return (
    <Field {...field}>
      {described => (
        <Row wrap align="stretch" role="radiogroup" {...described}>
          {options.map((option, index) => (
            <Chip
              key={String(option.value)}
              role="radio"
              label={option.label}
              aria-label={option.spokenLabel}
              aria-checked={index === current}
              chosen={index === current}
              onPress={() => choose(index)}
              style={fill && {flexGrow: 1}}
              {...keysFor(index)}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
