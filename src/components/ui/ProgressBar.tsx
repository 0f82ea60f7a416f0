import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles} from '#common/theme';

export function ProgressBar({label, done, total}: {label: string; done: number; total: number}): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.done, {width: `${(100 * done) / Math.max(total, 1)}%`}]} />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  track: {height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.hairline},
  done: {height: 8, backgroundColor: colors.brand},
}));
