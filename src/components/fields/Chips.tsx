import {useImperativeHandle, useRef, type ReactElement, type Ref} from 'react';
import type {View} from 'react-native';
import type {Focusable} from '#common/data/useFields';
import {textWidth} from '#common/theme';
import {Chip} from '#components/ui/Chip';
import {Row} from '#components/ui/Row';
import {Field, type FieldProps, type Option} from './Field';

interface Props<Value> extends FieldProps {
  options: readonly (Option<Value> & {spokenLabel?: string})[];
  value: readonly Value[];
  /** Gets the chosen values in the options' order. */
  onChange: (value: Value[]) => void;
  /** Two to a row, for answers of a word or two. */
  halves?: boolean;
  ref?: Ref<Focusable>;
}

/** So that a week fits one line on a phone. */
const NARROW = {minWidth: 44, paddingHorizontal: 8};
const HALF = {flexGrow: 1, flexBasis: textWidth(164)};

/** Any number out of a few short answers, such as weekdays. */
export function Chips<Value>({options, value, onChange, halves, ref, ...field}: Props<Value>): ReactElement {
  const first = useRef<View>(null);
  useImperativeHandle(ref, () => ({focus: () => first.current?.focus()}));
  const toggle = (toggled: Value): void =>
    onChange(options.map(option => option.value).filter(each => value.includes(each) !== (each === toggled)));
  return (
    <Field {...field}>
      {described => (
        <Row wrap gap={halves ? 's' : 'xs'} align="stretch" role="group" {...described}>
          {options.map((option, index) => (
            <Chip
              key={String(option.value)}
              ref={index === 0 ? first : undefined}
              role="checkbox"
              label={option.label}
              aria-label={option.spokenLabel}
              aria-checked={value.includes(option.value)}
              chosen={value.includes(option.value)}
              onPress={() => toggle(option.value)}
              style={[NARROW, halves && HALF]}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
