import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {AppState, View} from 'react-native';
import {call} from '../../../common/api/call';
import {ticketRoutes, type Ticket} from '../../../common/contract/tickets';
import {useOffline} from '../../../common/data/useOffline';
import {useWords} from '../../../common/i18n';
import {clearOverlays} from '../../../common/overlays';
import {font, makeStyles} from '../../../common/theme';
import {Icon} from '../../../components/Icon';
import {Stack} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {PatientCards} from '../shared/PatientCards';
import {PatientScreen} from '../shared/PatientScreen';
import {callSentence} from '../shared/ticketWords';
import {Leave} from './Leave';

/** Tells the desk once the call is really before the patient's eyes, not in a pocket or a background tab. */
function useReportSeen({id, callSeen, lastCalledAt}: Ticket): void {
  const online = !useOffline();
  const due = useIsFocused() && online && !callSeen;
  useEffect(() => {
    if (!due) return;
    const report = (state: string): void => {
      // If this fails the desk goes on reading "not seen", which is the safe side.
      if (state === 'active')
        call('patient', ticketRoutes.change, {params: {id}, body: {callSeen: true}}).catch(() => {});
    };
    report(AppState.currentState);
    const watching = AppState.addEventListener('change', report);
    return () => watching.remove();
  }, [id, due, lastCalledAt]);
}

export function Called({ticket}: {ticket: Ticket}): ReactElement {
  const t = useWords();
  const styles = useStyles();
  const sentence = callSentence(t, ticket.roomName);
  useReportSeen(ticket);
  // Nothing may cover the call.
  useEffect(clearOverlays, [ticket.lastCalledAt]);
  return (
    <PatientScreen called pageTitle={t('wait.called.title')}>
      <Stack gap="xl" align="center" style={styles.call}>
        <View style={styles.bell}>
          <Icon name="bell" size={48} color="onCalled" />
        </View>
        <Stack gap="s" style={styles.words}>
          <Text variant="heading" color="onCalled" center>
            {t('wait.called.title')}
          </Text>
          <Text level={1} variant="title" color="onCalled" center style={styles.sentence}>
            {sentence}
          </Text>
        </Stack>
        <Text color="onCalled" center style={styles.number}>
          {t('wait.number')}{' '}
          <Text variant="heading" color="onCalled">
            {ticket.number}
          </Text>
        </Text>
        {ticket.wantsFetching && (
          <Text color="onCalled" center>
            {t('wait.called.fetching')}
          </Text>
        )}
      </Stack>
      <PatientCards ticket={ticket} />
      <Leave ticketId={ticket.id} variant="quietOnCalled" />
    </PatientScreen>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  call: {flexGrow: 1, justifyContent: 'center', paddingVertical: space.xxl},
  words: {alignSelf: 'stretch'},
  bell: {padding: space.xl, borderRadius: radius.round, backgroundColor: colors.calledPressed},
  sentence: font(44, 50, '700'),
  number: {
    paddingHorizontal: space.xl,
    paddingVertical: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.calledPressed,
  },
}));
