import type {ReactElement, ReactNode} from 'react';
import {Platform} from 'react-native';
import {useWords, type PatientKey, type Translate} from '../../common/i18n';
import {makeStyles} from '../../common/theme';
import {Card} from '../Card';
import {Row} from '../Row';
import {Text} from '../Text';
import {LINE_BREAK, OWN_LINE} from './ownLine';
import {QueueDots} from './QueueDots';

interface Place {
  ahead: number;
  etaMinutes: number;
}

interface Props extends Place {
  queueName?: string;
  number: string;
  children?: ReactNode;
}

/** "3 ahead, about 36 min" */
export const placeSentence = (t: Translate<PatientKey>, {ahead, etaMinutes}: Place): string =>
  ahead === 0 ? t('wait.next') : `${t('wait.ahead', {count: ahead})} ${t('wait.about', {minutes: etaMinutes})}`;

export function WaitHero({queueName, number, ahead, etaMinutes, children}: Props): ReactElement {
  const t = useWords();
  const styles = useStyles();
  const [before, after] = t('wait.about', {minutes: etaMinutes}).split(String(etaMinutes));
  return (
    <Card tinted gap="l">
      <Row wrap justify="space-between">
        <Text variant="small" bold color="quiet">
          {queueName}
        </Text>
        <Text variant="small" color="quiet" style={styles.number}>
          {t('wait.number')} <Text variant="subheading">{number}</Text>
        </Text>
      </Row>
      {ahead === 0 ? (
        <Text variant="title" color="brand">
          {t('wait.next')}
        </Text>
      ) : (
        <Text variant="title" style={styles.sentence}>
          {t('wait.ahead', {count: ahead})}
          {LINE_BREAK}
          <Text variant="title" color="brand" style={[OWN_LINE, styles.sentence]}>
            {before}
            <Text variant="hero" color="brand" style={styles.sentence}>
              {etaMinutes}
            </Text>
            {after}
          </Text>
        </Text>
      )}
      <QueueDots ahead={ahead} />
      {children}
    </Card>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  number: {
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  // A phone gives each line the height that its type needs only where none is set.
  sentence: Platform.OS === 'web' ? {} : {lineHeight: undefined},
}));
