import type {ReactElement} from 'react';
import {makeStyles, useTheme} from '#common/theme';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  chosen?: boolean;
}

export function Chip({label, chosen, style, ...rest}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const feedback = chosen
    ? {hover: colors.brandPressed, pressed: colors.brandPressed}
    : {hover: colors.brandTint, pressed: colors.brandTintPressed};
  return (
    <Touchable feedback={feedback} style={[styles.chip, chosen && styles.chosen, style]} {...rest}>
      <Text bold center color={chosen ? 'onBrand' : rest.disabled ? 'quiet' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({boxes, colors, size, space, density}) => {
  const side = density === 'patient' ? 48 : size.control;
  return {
    chip: {
      ...boxes.control,
      minHeight: side,
      minWidth: side,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingHorizontal: space.m,
      paddingVertical: space.xs,
    },
    chosen: {borderColor: colors.brand, backgroundColor: colors.brand},
  };
});
