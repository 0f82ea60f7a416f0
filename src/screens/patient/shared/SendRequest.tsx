import type {ReactElement} from 'react';
import type {Route} from '#common/contract/route';
import type {Action} from '#common/data/useAction';
import {useWords} from '#common/i18n';
import {RetentionNotice} from '#components/expiry/RetentionNotice';
import {Notice} from '#components/ui/Notice';
import {Stack} from '#components/ui/Stack';
import {OnlineButton} from '#screens/OnlineButton';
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
  // A failure to reach the server is a toast.
  const refusal = problem?.status !== 0 && ((problem?.code === 'not_found' && goneText) || formError);
  return (
    <Stack gap="m">
      {refusal ? <Notice tone="error" text={refusal} /> : null}
      <OnlineButton label={label} busy={busy} busyLabel={t('common.sending')} onPress={onSend} />
      <Stack gap="none">
        <RetentionNotice />
        <PrivacyLink />
      </Stack>
    </Stack>
  );
}
