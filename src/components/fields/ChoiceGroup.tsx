import type {ReactElement} from 'react';
import {makeStyles, textWidth, useTheme} from '#common/theme';
import {Stack} from '#components/ui/Stack';
import {Touchable} from '#components/ui/Touchable';
import {Caption} from './Caption';
import {Field, type FieldProps} from './Field';
import {Tick} from './Tick';
import {useRadios, type RadioProps} from './useRadios';

type Props<Value> = FieldProps &
  RadioProps<Value, {hint?: string}> & {
    /** Two to a row, where they fit. */
    halves?: boolean;
  };

/** One answer out of a few, each on a card of its own. */
export function ChoiceGroup<Value>({options, value, onChange, halves, ref, ...field}: Props<Value>): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const radio = useRadios({options, value, onChange, ref});
  return (
    <Field {...field}>
      {described => (
        <Stack gap="s" style={halves && styles.halves} role="radiogroup" {...described}>
          {options.map((option, index) => (
            <Touchable
              key={String(option.value)}
              feedback={{hover: colors.brandTint, pressed: colors.brandTintPressed}}
              style={[styles.choice, halves && styles.half, option.value === value && styles.chosen]}
              {...radio(index)}
            >
              <Tick round checked={option.value === value} />
              <Caption label={option.label} hint={option.hint} bold />
            </Touchable>
          ))}
        </Stack>
      )}
    </Field>
  );
}

const useStyles = makeStyles(({boxes, colors, size, space, density}) => ({
  choice: {
    ...boxes.control,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: density === 'staff' ? space.m : space.l,
    paddingVertical: density === 'staff' ? space.s : space.m,
  },
  halves: {flexDirection: 'row', flexWrap: 'wrap'},
  half: {flexGrow: 1, flexBasis: textWidth(164), gap: space.s, paddingHorizontal: space.s, paddingVertical: space.s},
  chosen: {borderColor: colors.brand, backgroundColor: colors.brandTint},
}));
