import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {Deliver} from '#common/contract/requests';
import type {Route} from '#common/contract/route';
import type {Action} from '#common/data/useAction';
import {useNow, useTimes} from '#common/data/useTimes';
import {DAY, MINUTE} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {RetentionNotice} from '#components/expiry/RetentionNotice';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {Stack} from '#components/ui/Stack';
import {OnlineButton} from '#screens/OnlineButton';
import {PhoneInstead} from './PhoneInstead';
import {PrivacyLink} from './PrivacyLink';
import {useDelivery} from './useDelivery';

interface Props {
  label: string;
  action: Pick<Action<Route, unknown>, 'busy' | 'problem' | 'formError'>;
  /** For a refusal as not found, in place of the general words. */
  goneText?: string;
  onSend: (deliver: Deliver) => void;
}

/** The end of a request or a form: a refusal, the button, and what becomes of what is sent. */
export function SendRequest({label, action: {busy, problem, formError}, goneText, onSend}: Props): ReactElement {
  const t = useWords();
  const times = useTimes();
  const now = useNow(MINUTE);
  const {goBack} = useNavigation();
  const {mode = 'now', deliverAt, atWork} = useDelivery() ?? {};
  // A failure to reach the server is a toast.
  const refusal = problem?.status !== 0 && ((problem?.code === 'not_found' && goneText) || formError);

  function heldLabel(): string {
    if (!deliverAt) return t('delivery.whenBack');
    // Nearly a week ahead, the weekday alone could be this one.
    const day = Date.parse(deliverAt) - now < 6 * DAY ? times.moment(deliverAt).format('dddd') : times.day(deliverAt);
    return t('delivery.on', {day, time: times.time(deliverAt)});
  }

  function keepDraft(): void {
    toast(t('delivery.draftKept'));
    goBack();
  }

  return (
    <Stack gap="m">
      {refusal ? <Notice tone="error" text={refusal} /> : null}
      <PhoneInstead refusal={problem?.code} />
      {mode === 'closed' ? (
        <Button label={t('delivery.keepDraft')} onPress={keepDraft} />
      ) : (
        <OnlineButton
          label={mode === 'now' ? label : heldLabel()}
          busy={busy}
          busyLabel={t('common.sending')}
          onPress={() => onSend('auto')}
        />
      )}
      {mode !== 'now' && atWork && (
        <OnlineButton
          variant="secondary"
          label={t('delivery.nowInstead')}
          disabled={busy}
          onPress={() => onSend('now')}
        />
      )}
      <Stack gap="none">
        <RetentionNotice held={mode === 'at_opening' || mode === 'when_active'} />
        <PrivacyLink />
      </Stack>
    </Stack>
  );
}
