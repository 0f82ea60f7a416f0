import type {ReactElement} from 'react';
import {useOffline} from '#common/data/useOffline';
import {useStaffWords} from '#common/i18n';
import {Button} from '#components/ui/Button';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {useDeskContact} from './useDeskContact';

/** The desk's ways to one record's patient, on a screen that shows the phone number itself. */
export function DeskContact({recordId}: {recordId: string}): ReactElement {
  const t = useStaffWords();
  const {isLoaded, details, open} = useDeskContact(recordId, {withoutPhone: true});
  const button = {small: true, variant: 'secondary', disabled: Boolean(useOffline()) || !isLoaded} as const;
  return (
    <Stack gap="s" role="group" aria-label={t('contact.title')}>
      {details}
      <Row wrap>
        <Button {...button} icon="at-sign" label={t('contact.edit')} onPress={() => open('address')} />
        <Button {...button} icon="link" label={t('contact.link')} onPress={() => open('link')} />
      </Row>
    </Stack>
  );
}
