import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Icon} from '#components/ui/Icon';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';

const MOST_DOTS = 6;

/** The line from the door to the reader. It only repeats the sentence above it, so screen readers skip it. */
export function QueueDots({ahead}: {ahead: number}): ReactElement {
  const t = useWords();
  const styles = useStyles();
  const dots = ahead > MOST_DOTS ? MOST_DOTS - 2 : ahead;
  return (
    <Row aria-hidden wrap>
      <Icon name="chevrons-left" color="brand" />
      {Array.from({length: dots}, (_, index) => (
        <View key={index} style={styles.dot} />
      ))}
      {ahead > dots && (
        <Text variant="small" bold color="brand">
          +{ahead - dots}
        </Text>
      )}
      <Row gap="xs" style={styles.you}>
        <Icon name="user" color="onBrand" size={18} />
        <Text variant="small" bold color="onBrand">
          {t('wait.you')}
        </Text>
      </Row>
    </Row>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  dot: {
    width: 20,
    height: 20,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.brandLine,
  },
  you: {
    paddingStart: space.s,
    paddingEnd: space.m,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
}));
