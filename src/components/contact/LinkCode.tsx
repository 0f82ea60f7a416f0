import type {ReactElement} from 'react';
import type {Contact} from '#common/contract/contacts';
import {useWords} from '#common/i18n';
import {copyWithToast} from '#common/toastIfFailed';
import {Button} from '#components/ui/Button';
import {Note} from '#components/ui/Note';
import {QrCode} from '#components/ui/QrCode';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';

/** A personal link, to scan or to copy. */
export function LinkCode({contact: {link, linkedDevices}}: {contact: Contact}): ReactElement {
  const t = useWords();
  return (
    <Stack gap="m">
      <Stack gap="s" style={{alignItems: 'center'}}>
        <QrCode value={link} label={t('link.share.code')} />
        <Text variant="small" color="quiet" center selectable style={{maxWidth: '100%'}}>
          {link}
        </Text>
      </Stack>
      <Button variant="secondary" icon="copy" label={t('link.share.copy')} onPress={() => void copyWithToast(link)} />
      {linkedDevices > 0 && <Note>{t('link.share.devices', {number: linkedDevices})}</Note>}
    </Stack>
  );
}
