import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';

const LINE_WIDTHS = ['45%', '90%', '70%'] as const;

/** The outline of what is coming. It stands still: nothing here moves in a loop. */
export function Loading(): ReactElement {
  const t = useWords();
  const styles = useStyles();
  return (
    <Stack gap="m" role="status" aria-busy accessible style={styles.frame}>
      <Text color="quiet">{t('common.loading')}</Text>
      {LINE_WIDTHS.map(width => (
        <View key={width} style={[styles.line, {width}]} />
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({colors, size, space, radius}) => ({
  frame: {padding: space.l},
  line: {height: size.icon - 4, borderRadius: radius.round, backgroundColor: colors.pressed},
}));
