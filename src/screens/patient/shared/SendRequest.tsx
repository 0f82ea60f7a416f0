import type {ReactElement} from 'react';
import {useOffline} from '../../../common/data/useOffline';
import {useWords} from '../../../common/i18n';
import {Button} from '../../../components/Button';
import {RetentionNotice} from '../../../components/expiry/RetentionNotice';
import {Stack} from '../../../components/Stack';
import {PrivacyLink} from './PrivacyLink';

interface Props {
  label: string;
  busy: boolean;
  onSend: () => void;
}

/** The end of a prescription request or a form: the button, and what becomes of what is sent. */
export function SendRequest({label, busy, onSend}: Props): ReactElement {
  const t = useWords();
  const offline = useOffline();
  return (
    <Stack gap="m">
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
