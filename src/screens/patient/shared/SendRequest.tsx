import type {ReactElement} from 'react';
import type {Route} from '#common/contract/route';
import type {Action} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useWords} from '#common/i18n';
import {RetentionNotice} from '#components/expiry/RetentionNotice';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {Stack} from '#components/ui/Stack';
import {PrivacyLink} from './PrivacyLink';

interface Props {
  label: string;
  action: Pick<Action<Route, unknown>, 'busy' | 'problem' | 'formError'>;
  /** For a refusal as not found, in place of the general words. */
  goneText?: string;
  onSend: () => void;
}

/** The end of a prescription request or a form: a refusal, the button, and what becomes of what is sent. */
export function SendRequest({label, action: {busy, problem, formError}, goneText, onSend}: Props): ReactElement {
  const t = useWords();
  const offline = useOffline();
  // A failure to reach the server is a toast.
  const refusal = problem?.status !== 0 && ((problem?.code === 'not_found' && goneText) || formError);
  return (
    <Stack gap="m">
      {refusal ? <Notice tone="error" text={refusal} /> : null}
      <Button
        label={label}
        busy={busy}
        busyLabel={t('common.sending')}
        disabledReason={offline?.reason}
        onPress={onSend}
      />
      <Stack gap="none">
        <RetentionNotice />
        <PrivacyLink />
      </Stack>
    </Stack>
  );
}
