import type {ReactElement} from 'react';
import type {Ticket} from '#common/contract/tickets';
import {useTimes} from '#common/data/useTimes';
import {useWords} from '#common/i18n';
import {Notice} from '#components/ui/Notice';

/** The rest of the route, for someone who was sent on and is expected back. */
export function Afterwards({ticket}: {ticket: Ticket | null}): ReactElement | null {
  const t = useWords();
  const {time} = useTimes();
  if (!ticket?.afterwards) return null;
  const {queueName, likely} = ticket.afterwards;
  const turn = likely && t('wait.afterwards.likely', {time: time(likely)});
  return (
    <Notice
      silent
      icon="corner-up-left"
      title={t('wait.afterwards.title', {queue: queueName})}
      text={[t('wait.afterwards.text'), turn].filter(Boolean).join(' ')}
    />
  );
}
