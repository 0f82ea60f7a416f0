import type {ReactElement} from 'react';
import {countedReminderRoutes} from '#common/contract/reminders';
import {useAction} from '#common/data/useAction';
import {useStaffWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {Row} from '#components/ui/Row';
import {OnlineButton} from '#screens/OnlineButton';

/** For trying the rules out: on an ordinary day the reminders go by themselves. */
export function RemindNow(): ReactElement {
  const t = useStaffWords();
  const {run, busy} = useAction('staff', countedReminderRoutes.send);

  async function remind(): Promise<void> {
    const outcome = await run({});
    if (!outcome.ok) return;
    const counts = outcome.answer;
    const parts = (['sent', 'already', 'unreachable', 'withoutRule'] as const).filter(
      part => part === 'sent' || counts[part] > 0,
    );
    toast(parts.map(part => t(`appointments.reminders.${part}`, {total: counts[part]})).join(' '));
  }

  return (
    <Row>
      <OnlineButton variant="secondary" icon="bell" label={t('appointments.remind')} busy={busy} onPress={remind} />
    </Row>
  );
}
