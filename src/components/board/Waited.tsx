import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {BoardTicket} from '#common/contract/tickets';
import {useNow} from '#common/data/useTimes';
import {minutesWaited} from '#common/domain/queue/waited';
import {MINUTE} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {Text} from '#components/ui/Text';

const LONG_WAIT_MINUTES = 45;

/** Keeps its own clock, so that a passing minute draws this text and not the row. */
export function Waited({ticket}: {ticket: BoardTicket}): ReactElement {
  const t = useWords();
  const count = minutesWaited(ticket, useNow(MINUTE / 2));
  const long = count >= LONG_WAIT_MINUTES && ticket.presence === 'here';
  return (
    <Text variant="small" bold={long} color={long ? 'warning' : 'quiet'} style={styles.whole}>
      {t('common.min', {count})}
    </Text>
  );
}

const styles = StyleSheet.create({whole: {flexShrink: 0}});
