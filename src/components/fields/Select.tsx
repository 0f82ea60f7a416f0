import {useState, type ReactElement, type Ref} from 'react';
import type {View} from 'react-native';
import {useWords} from '#common/i18n';
import {Sheet} from '#components/overlays/Sheet';
import {Icon} from '#components/ui/Icon';
import {Text} from '#components/ui/Text';
import {Touchable} from '#components/ui/Touchable';
import {useBoxStyles} from './boxStyles';
import {ChoiceGroup} from './ChoiceGroup';
import {Field, type FieldProps, type Option} from './Field';

export interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  ref?: Ref<Pick<View, 'focus'>>;
}

/** One answer out of a long list. */
export function Select<Value>({options, value, onChange, ref, ...field}: SelectProps<Value>): ReactElement {
  const t = useWords();
  const styles = useBoxStyles();
  const [open, setOpen] = useState(false);
  const shown = options.find(option => option.value === value)?.label ?? t('common.choose');
  const choose = (chosen: Value): void => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <Field {...field}>
      {described => (
        <>
          <Touchable
            ref={ref as Ref<View>}
            role="combobox"
            aria-expanded={open}
            aria-valuetext={shown}
            onPress={() => setOpen(true)}
            style={[styles.box, {flexDirection: 'row', alignItems: 'center'}, Boolean(field.error) && styles.invalid]}
            {...described}
          >
            <Text style={[styles.text, {flex: 1}]}>{shown}</Text>
            <Icon name="chevron-down" color="quiet" />
          </Touchable>
          {open && (
            <Sheet title={field.label} onClose={() => setOpen(false)}>
              <ChoiceGroup label={field.label} hideLabel options={options} value={value} onChange={choose} />
            </Sheet>
          )}
        </>
      )}
    </Field>
  );
}
