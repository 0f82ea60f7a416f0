import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Ticket, TicketForecast} from '#common/contract/tickets';
import {useNow, useTimes} from '#common/data/useTimes';
import {DEFAULT_TRAVEL_MINUTES} from '#common/domain/forecast/arrival';
import {adviceFor, arrivesEarly, headlineFor, type Advice as AdviceOf} from '#common/domain/queue/waitAdvice';
import {SECOND, type Instant} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {makeStyles, type Tone} from '#common/theme';
import {LINE_BREAK, OWN_LINE} from '#components/patient/ownLine';
import {Icon, type IconName} from '#components/ui/Icon';
import {IconTile} from '#components/ui/IconTile';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {Touchable} from '#components/ui/Touchable';

const LOOKS: Record<AdviceOf['kind'], {name: IconName; tone: Tone}> = {
  leaveAt: {name: 'home', tone: 'success'},
  beThereBy: {name: 'clock', tone: 'info'},
  leaveNow: {name: 'navigation', tone: 'warning'},
  onWay: {name: 'navigation', tone: 'info'},
  delayed: {name: 'clock', tone: 'warning'},
  here: {name: 'map-pin', tone: 'success'},
  hold: {name: 'home', tone: 'neutral'},
  noTelling: {name: 'home', tone: 'neutral'},
};

function Instruction({advice}: {advice: AdviceOf}): ReactElement {
  const t = useWords();
  const {time} = useTimes();
  if (advice.kind === 'delayed') return <Text variant="label">{t('cards.delayed')}</Text>;
  const sentence = t(`wait.advice.${advice.kind}`, 'at' in advice ? {time: time(advice.at)} : {});
  if (advice.kind !== 'leaveAt')
    return <Text variant={advice.kind === 'leaveNow' ? 'heading' : 'label'}>{sentence}</Text>;
  return (
    <Text>
      {t('wait.advice.stayHome')}
      {LINE_BREAK}
      <Text variant="heading" style={OWN_LINE}>
        {sentence}
      </Text>
    </Text>
  );
}

function Reason({reason}: {reason: NonNullable<TicketForecast['reason']>}): ReactElement {
  const t = useWords();
  const {time} = useTimes();
  if ('until' in reason) return <Note>{t(`wait.reason.${reason.kind}`, {time: time(reason.until)})}</Note>;
  const kind = reason.kind === 'doctors' && reason.count === 1 ? 'oneDoctor' : reason.kind;
  return <Note>{t(`wait.reason.${kind}`, reason)}</Note>;
}

interface NotesProps {
  ticket: Ticket;
  forecast: TicketForecast;
  advice: AdviceOf;
  now: Instant;
}

/** What the instruction rests on. */
function Notes({ticket, forecast, advice: {kind}, now}: NotesProps): ReactElement {
  const t = useWords();
  const {time} = useTimes();
  if (forecast.vague) return <Note>{t('wait.vague.text', {time: time(forecast.latest)})}</Note>;
  const {travelMinutes} = ticket;
  const {reason} = forecast;
  const assumed = travelMinutes === null && (kind === 'leaveNow' || kind === 'beThereBy');
  const toBeSafe = kind === 'leaveNow' && arrivesEarly(travelMinutes, forecast.earliest, now);
  // "Slower than that" speaks of the minutes; a clock time has the pace in it already.
  const namesTurn = kind === 'delayed' || headlineFor(ticket, forecast).turnAt !== null;
  const isPace = reason?.kind === 'faster' || reason?.kind === 'slower';
  return (
    <>
      {kind === 'delayed' && <Text>{t('cards.delayedText', {time: time(forecast.likely)})}</Text>}
      {assumed && <Note>{t('wait.advice.assumed', {minutes: DEFAULT_TRAVEL_MINUTES})}</Note>}
      {toBeSafe && <Note>{t('wait.advice.toBeSafe')}</Note>}
      {reason && !(isPace && namesTurn) && <Reason reason={reason} />}
    </>
  );
}

function LikelyWindow({forecast}: {forecast: TicketForecast}): ReactElement {
  const t = useWords();
  const styles = useStyles();
  const {time} = useTimes();
  const [shown, setShown] = useState(false);
  const [from, until] = [time(forecast.earliest), time(forecast.latest)];
  return (
    <View style={styles.window}>
      <Touchable aria-expanded={shown} onPress={() => setShown(!shown)} style={styles.opener}>
        <Text variant="small" bold color="brand">
          {t('wait.window.show')}
        </Text>
        <Icon name={shown ? 'chevron-up' : 'chevron-down'} color="brand" />
      </Touchable>
      {shown && (
        <Stack gap="none" style={styles.span}>
          <Text variant="label">
            {from === until ? t('wait.window.around', {time: from}) : t('wait.window.span', {from, until})}
          </Text>
          <Note>{t('wait.window.hint')}</Note>
        </Stack>
      )}
    </View>
  );
}

/** The forecast as an instruction with a clock time, never as a second number of minutes. */
export function Advice({ticket}: {ticket: Ticket}): ReactElement {
  const styles = useStyles();
  const now = useNow(10 * SECOND);
  const advice = adviceFor(ticket, now);
  const forecast = ticket.calling ? ticket.forecast : null;
  const urgent = advice.kind === 'leaveNow';
  return (
    <View style={[styles.panel, urgent && styles.urgent]}>
      <Row gap="m" wrap style={styles.instruction}>
        <IconTile {...LOOKS[advice.kind]} />
        <Stack gap="none" style={styles.words}>
          <Instruction advice={advice} />
          {forecast && <Notes {...{ticket, forecast, advice, now}} />}
        </Stack>
      </Row>
      {forecast && <LikelyWindow forecast={forecast} />}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, size, space}) => ({
  panel: {borderRadius: radius.control, borderWidth: 2, borderColor: colors.card, backgroundColor: colors.card},
  urgent: {borderColor: colors.warning.text},
  instruction: {padding: space.m},
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 200},
  window: {borderTopWidth: 1, borderColor: colors.hairline},
  opener: {
    minHeight: size.small,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.m,
    borderRadius: radius.control,
  },
  span: {paddingHorizontal: space.m, paddingBottom: space.m},
}));
