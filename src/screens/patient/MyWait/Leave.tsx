import type {ReactElement} from 'react';
import {useTicketChange} from '#common/data/patient/myTicket';
import {useWords} from '#common/i18n';
import {confirm} from '#common/overlays';
import {OnlineButton} from '#screens/OnlineButton';

export function Leave({ticketId, variant}: {ticketId: string; variant: 'quietDanger' | 'quietOnCalled'}): ReactElement {
  const t = useWords();
  const change = useTicketChange(ticketId);

  async function leave(): Promise<void> {
    const sure = await confirm({
      title: t('wait.leave.question'),
      body: t('wait.leave.body'),
      confirmLabel: t('wait.leave.confirm'),
      cancelLabel: t('wait.leave.stay'),
      destructive: true,
    });
    if (sure) await change.run({state: 'left'});
  }

  return (
    <OnlineButton variant={variant} icon="log-out" label={t('wait.leave.action')} busy={change.busy} onPress={leave} />
  );
}
