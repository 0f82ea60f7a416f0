import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Row} from './Row';
import {Text} from './Text';

/** The row of dots that ends in you, as on My wait. */
export function Wordmark(): ReactElement {
  const t = useWords();
  const styles = useStyles();
  return (
    <Row style={styles.wordmark}>
      <View style={styles.mark}>
        <View style={[styles.dot, {opacity: 0.55}]} />
        <View style={[styles.dot, {opacity: 0.75}]} />
        <View style={[styles.dot, styles.you]} />
      </View>
      <Text variant="label">{t('common.appName')}</Text>
    </Row>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  wordmark: {paddingVertical: space.l, flexShrink: 1},
  mark: {
    width: 36,
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radius.control,
    backgroundColor: colors.brand,
  },
  dot: {width: 4.5, height: 4.5, borderRadius: radius.round, backgroundColor: colors.onBrand},
  you: {width: 11, height: 11},
}));
