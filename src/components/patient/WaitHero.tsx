import type {ReactElement, ReactNode} from 'react';
import {Platform} from 'react-native';
import type {TicketForecast} from '#common/contract/tickets';
import {useTimes} from '#common/data/useTimes';
import {headlineFor, type Wait} from '#common/domain/queue/waitAdvice';
import {useWords, type PatientKey, type Translate} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Card} from '#components/ui/Card';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {LINE_BREAK, OWN_LINE} from './ownLine';
import {QueueDots} from './QueueDots';

interface Place extends Wait {
  ahead: number;
  forecast?: TicketForecast | null;
}

interface Props extends Place {
  queueName?: string;
  number: string;
  children?: ReactNode;
}

/** Whoever stands in front, the appointment goes before them. */
const goesByAppointment = ({forecast}: Place): boolean => forecast?.reason?.kind === 'appointment';

/** "3 ahead," */
function position(t: Translate<PatientKey>, place: Place): string {
  if (goesByAppointment(place)) return t('wait.booked');
  return place.ahead === 0 ? t('wait.first') : t('wait.ahead', {count: place.ahead});
}

/** "3 ahead, about 36 min" */
export function placeSentence(t: Translate<PatientKey>, place: Place): string {
  const {minutes} = headlineFor(place, place.forecast);
  if (minutes === null) return `${position(t, place)} ${t('wait.vague.short')}`;
  return place.ahead === 0 && minutes === 0 ? t('wait.next') : `${position(t, place)} ${t('wait.about', {minutes})}`;
}

/** A sentence with one figure in it set large. */
function WithFigure({sentence, figure}: {sentence: string; figure: string}): ReactElement {
  const styles = useStyles();
  const [before, after] = sentence.split(figure);
  return (
    <Text variant="title" color="brand" style={[OWN_LINE, styles.sentence]}>
      {before}
      <Text variant="hero" color="brand" style={styles.sentence}>
        {figure}
      </Text>
      {after}
    </Text>
  );
}

function Headline(place: Place): ReactElement {
  const t = useWords();
  const styles = useStyles();
  const {time} = useTimes();
  const {minutes, turnAt} = headlineFor(place, place.forecast);
  if (turnAt) {
    return (
      <Stack gap="none">
        <WithFigure sentence={t('wait.turnAt', {time: time(turnAt)})} figure={time(turnAt)} />
        <Text variant="label">{placeSentence(t, place)}</Text>
      </Stack>
    );
  }
  if (place.ahead === 0 && minutes === 0) {
    return (
      <Text variant="title" color="brand">
        {placeSentence(t, place)}
      </Text>
    );
  }
  return (
    <Text variant="title" style={styles.sentence}>
      {position(t, place)}
      {LINE_BREAK}
      {minutes === null ? (
        <Text variant="title" color="brand" style={OWN_LINE}>
          {t('wait.vague.short')}
        </Text>
      ) : (
        <WithFigure sentence={t('wait.about', {minutes})} figure={String(minutes)} />
      )}
    </Text>
  );
}

export function WaitHero({queueName, number, children, ...place}: Props): ReactElement {
  const t = useWords();
  const styles = useStyles();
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
      <Headline {...place} />
      {!goesByAppointment(place) && <QueueDots ahead={place.ahead} />}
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
