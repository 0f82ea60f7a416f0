import {useImperativeHandle, useRef, type ReactElement, type Ref} from 'react';
import type {View} from 'react-native';
import type {Focusable} from '#common/data/useFields';
import {Stack} from '#components/ui/Stack';
import {Checkbox} from './Checkbox';
import {Field, type FieldProps, type Option} from './Field';

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
  ref?: Ref<Focusable>;
}

/** Any number out of several answers, each on a line of its own. */
export function CheckboxGroup<Value>({options, value, onChange, ref, ...field}: Props<Value>): ReactElement {
  const first = useRef<View>(null);
  useImperativeHandle(ref, () => ({focus: () => first.current?.focus()}));
  const offered = options.map(option => option.value);
  return (
    <Field {...field}>
      {described => (
        <Stack gap="none" role="group" {...described}>
          {options.map((option, index) => (
            <Checkbox
              key={String(option.value)}
              ref={index === 0 ? first : undefined}
              label={option.label}
              value={value.includes(option.value)}
              onChange={ticked =>
                onChange(offered.filter(each => (each === option.value ? ticked : value.includes(each))))
              }
            />
          ))}
        </Stack>
      )}
    </Field>
  );
}
