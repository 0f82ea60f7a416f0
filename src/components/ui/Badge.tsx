import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles} from '#common/theme';
import {Text} from './Text';

interface Props {
  count: number;
  /** What the number means: "3 unread". */
  label?: string;
  /** Grey, for a count that asks for nothing. */
  quiet?: boolean;
}

const MOST_SHOWN = 99;

export function Badge({count, label, quiet}: Props): ReactElement | null {
  const styles = useStyles();
  if (count === 0 && !quiet) return null;
  return (
    <View accessible role={label ? 'img' : undefined} aria-label={label} style={[styles.badge, quiet && styles.quiet]}>
      <Text variant="small" bold center color={quiet ? 'neutral' : 'onDanger'}>
        {count > MOST_SHOWN && !quiet ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, size}) => ({
  badge: {
    minWidth: size.icon + 4,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
  quiet: {backgroundColor: colors.neutral.tint},
}));
