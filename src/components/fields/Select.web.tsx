import type {ComponentType, ReactElement, ReactNode} from 'react';
// @ts-expect-error Only react-native-web has unstable_createElement.
import {unstable_createElement, View} from 'react-native';
import {useWords} from '#common/i18n';
import {space, useTheme} from '#common/theme';
import {Icon} from '#components/ui/Icon';
import {useBoxStyles} from './boxStyles';
import {Field} from './Field';
import type {SelectProps} from './Select';

const createElement = unstable_createElement as (tag: string, props: object, options: object) => ReactElement;

const BrowserSelect: ComponentType<Record<string, unknown> & {children: ReactNode}> = props =>
  createElement('select', props, {writingDirection: useTheme().direction});

/** The browser's own list: it has type-ahead, and on a phone the system's picker. */
export function Select<Value>({options, value, onChange, ref, ...field}: SelectProps<Value>): ReactElement {
  const t = useWords();
  const styles = useBoxStyles();
  const current = options.findIndex(option => option.value === value);
  const choose = ({target}: {target: HTMLSelectElement}): void => {
    const chosen = options.find(option => String(option.value) === target.value);
    if (chosen) onChange(chosen.value);
  };
  return (
    <Field {...field}>
      {described => (
        <View style={{justifyContent: 'center'}}>
          <BrowserSelect
            {...described}
            accessibilityHint={undefined}
            ref={ref}
            aria-invalid={Boolean(field.error)}
            value={current < 0 ? '' : String(value)}
            onChange={choose}
            style={[styles.box, styles.text, APPEARANCE, Boolean(field.error) && styles.invalid]}
          >
            {current < 0 && (
              <option value="" disabled>
                {t('common.choose')}
              </option>
            )}
            {options.map(option => (
              <option key={String(option.value)} value={String(option.value)}>
                {option.label}
              </option>
            ))}
          </BrowserSelect>
          <View style={{position: 'absolute', end: space.m, zIndex: 2}} pointerEvents="none">
            <Icon name="chevron-down" color="quiet" />
          </View>
        </View>
      )}
    </Field>
  );
}

const APPEARANCE = {
  appearance: 'none',
  width: '100%',
  paddingEnd: 40,
  fontFamily: 'System',
  borderStyle: 'solid',
  textOverflow: 'ellipsis',
  cursor: 'pointer',
};
