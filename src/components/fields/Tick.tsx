import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles, useTheme} from '#common/theme';
import {Icon} from '#components/ui/Icon';

/** The drawn part of a radio button or a tick box. */
export function Tick({checked, round}: {checked: boolean; round?: boolean}): ReactElement {
  const styles = useStyles();
  const {size} = useTheme();
  return (
    <View style={[styles.box, round && styles.round, checked && (round ? styles.ring : styles.filled)]}>
      {checked && (round ? <View style={styles.dot} /> : <Icon name="check" color="onBrand" size={size.icon - 2} />)}
    </View>
  );
}

const useStyles = makeStyles(({colors, size, radius}) => ({
  box: {
    width: size.icon + 4,
    height: size.icon + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: 5,
    backgroundColor: colors.card,
  },
  round: {borderRadius: radius.round},
  ring: {borderColor: colors.brand},
  filled: {borderColor: colors.brand, backgroundColor: colors.brand},
  dot: {width: size.icon - 8, height: size.icon - 8, borderRadius: radius.round, backgroundColor: colors.brand},
}));
