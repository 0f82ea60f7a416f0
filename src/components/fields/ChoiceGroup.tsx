import type {ReactElement, Ref} from 'react';
import type {Focusable} from '../../common/data/useFields';
import {makeStyles, useTheme} from '../../common/theme';
import {Caption} from '../Caption';
import {Field, type FieldProps, type Option} from './Field';
import {Stack} from '../Stack';
import {Tick} from './Tick';
import {Touchable} from '../Touchable';
import {useArrowKeys} from '../useArrowKeys';

interface Props<Value> extends FieldProps {
  options: readonly (Option<Value> & {hint?: string})[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  ref?: Ref<Focusable>;
}

/** One answer out of a few, each on a card of its own. */
export function ChoiceGroup<Value>({options, value, onChange, ref, ...field}: Props<Value>): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const current = options.findIndex(option => option.value === value);
  const choose = (index: number): void => options[index] && onChange(options[index].value);
  const keysFor = useArrowKeys({count: options.length, current, onMove: choose, ref});
  return (
    <Field {...field}>
      {described => (
        <Stack gap="s" role="radiogroup" {...described}>
          {options.map((option, index) => (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={index === current}
              onPress={() => choose(index)}
              feedback={{hover: colors.brandTint, pressed: colors.brandTintPressed}}
              style={[styles.choice, index === current && styles.chosen]}
              {...keysFor(index)}
            >
              <Tick round checked={index === current} />
              <Caption label={option.label} hint={option.hint} bold />
            </Touchable>
          ))}
        </Stack>
      )}
    </Field>
  );
}

const useStyles = makeStyles(({colors, size, space, radius, density}) => ({
  choice: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: density === 'staff' ? space.m : space.l,
    paddingVertical: density === 'staff' ? space.s : space.m,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  chosen: {borderColor: colors.brand, backgroundColor: colors.brandTint},
}));
