import type {ReactElement} from 'react';
import type {BoardTicket} from '#common/contract/tickets';
import {useNow, useTimes} from '#common/data/useTimes';
import {isWaiting} from '#common/domain/queue/states';
import {minutesWaited} from '#common/domain/queue/waited';
import {MINUTE} from '#common/domain/time';
import {useLanguage, useStaffWords, useWords} from '#common/i18n';
import {Tags} from '#components/board/Tags';
import {wayLabel, wayOf} from '#components/board/ticketTags';
import {purposeOf} from '#components/board/visitPurpose';
import {ReachStatus} from '#components/reach/ReachStatus';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';

export function TicketFacts({ticket, queueName}: {ticket: BoardTicket; queueName?: string}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const {time, date} = useTimes();
  const {lastCalledAt, travelMinutes, birthDate, language} = ticket;
  const purpose = purposeOf(ticket, useLanguage());
  const waited = minutesWaited(ticket, useNow(MINUTE / 2));
  const facts = [
    ['queue', queueName],
    ['joined', time(ticket.createdAt)],
    ['waited', (isWaiting(ticket) || ticket.calledAt) && words('common.min', {count: waited})],
    ['called', lastCalledAt && `${time(lastCalledAt)} → ${ticket.roomName ?? t('board.reception')}`],
    ['travel', travelMinutes !== null && words('common.min', {count: travelMinutes})],
    ['birthDate', birthDate && date(birthDate)],
    ['language', language && t(`chat.languages.${language}`)],
    ['reach', wayLabel(t, wayOf(ticket))],
  ] as const;
  return (
    <Stack gap="m">
      {purpose ? (
        <Text selectable variant="subheading">
          {purpose}
        </Text>
      ) : null}
      <Tags ticket={ticket} large />
      <Row wrap align="flex-start" style={{columnGap: 24}}>
        {facts.map(([name, value]) =>
          value ? (
            <Stack key={name} gap="none" style={{flexShrink: 1}}>
              <Note>{t(`board.ticket.${name}`)}</Note>
              <Text selectable>{value}</Text>
            </Stack>
          ) : null,
        )}
        {ticket.told.channel && ticket.told.topic ? (
          <Stack gap="none" style={{flexShrink: 1}}>
            <Note>{t('reach.last')}</Note>
            <ReachStatus reach={ticket.told} detailed />
          </Stack>
        ) : null}
      </Row>
    </Stack>
  );
}
