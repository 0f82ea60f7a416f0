import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {Ticket} from '#common/contract/tickets';
import {useWords} from '#common/i18n';
import {clearOverlays} from '#common/overlays';
import {makeStyles, space, useTheme} from '#common/theme';
import {fittingType} from '#components/ui/fittingType';
import {Icon} from '#components/ui/Icon';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import FamilyTickets from '../shared/FamilyTickets';
import {PatientCards} from '../shared/PatientCards';
import {PatientScreen} from '../shared/PatientScreen';
import {callSentence} from '../shared/ticketWords';
import {Afterwards} from './Afterwards';
import {Leave} from './Leave';
import {useReportSeen} from './useReportSeen';

interface Props {
  ticket: Ticket;
  /** Where the device follows several. */
  person?: string;
  chat: ReactNode;
}

export function Called({ticket, person, chat}: Props): ReactElement {
  const t = useWords();
  const styles = useStyles();
  const sentence = callSentence(t, ticket.roomName);
  const width = Math.min(useWindowDimensions().width - 2 * space.l, useTheme().size.page);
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
            {person ? t('family.called', {name: person}) : t('wait.called.title')}
          </Text>
          <Text
            level={1}
            variant="title"
            color="onCalled"
            center
            style={fittingType(sentence, width, {least: 24, most: 44})}
          >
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
      <Afterwards ticket={ticket} />
      <FamilyTickets except={ticket.id} replaces />
      {chat}
      <PatientCards ticket={ticket} />
      <Leave ticketId={ticket.id} variant="quietOnCalled" />
    </PatientScreen>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  call: {flexGrow: 1, justifyContent: 'center', paddingVertical: space.xxl},
  words: {alignSelf: 'stretch'},
  bell: {padding: space.xl, borderRadius: radius.round, backgroundColor: colors.calledPressed},
  number: {
    paddingHorizontal: space.xl,
    paddingVertical: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.calledPressed,
  },
}));
