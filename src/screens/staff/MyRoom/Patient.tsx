import type {ReactElement} from 'react';
import type {BoardTicket} from '#common/contract/tickets';
import {useNow} from '#common/data/useTimes';
import {minutesWaited} from '#common/domain/queue/waited';
import {MINUTE} from '#common/domain/time';
import {useLanguage, useStaffWords} from '#common/i18n';
import {Tags} from '#components/board/Tags';
import {purposeOf} from '#components/board/visitPurpose';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';

/** Who it is, why they come, and how long they have waited. */
export function Patient({ticket, large}: {ticket: BoardTicket; large?: boolean}): ReactElement {
  const t = useStaffWords();
  const purpose = purposeOf(ticket, useLanguage());
  const minutes = minutesWaited(ticket, useNow(MINUTE / 2));
  return (
    <Stack gap="xs">
      <Text variant={large ? 'title' : 'heading'}>{ticket.patientName}</Text>
      {purpose ? <Text variant="subheading">{purpose}</Text> : null}
      <Text color="quiet">
        {ticket.number} · {t(ticket.state === 'waiting' ? 'myRoom.waits' : 'myRoom.waited', {minutes})}
      </Text>
      <Tags ticket={ticket} large />
    </Stack>
  );
}
