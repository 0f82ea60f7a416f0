import type {ReactElement} from 'react';
import {DeskMessage, deskMessageRoutes, type StaffContact} from '#common/contract/contacts';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useOffline} from '#common/data/useOffline';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {TextField} from '#components/fields/TextField';
import {FormDialog} from '#components/overlays/FormDialog';
import {Note} from '#components/ui/Note';
import {Notice} from '#components/ui/Notice';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';

export function WriteDialog({contact, onClose}: {contact: StaffContact; onClose: () => void}): ReactElement {
  const t = useStaffWords();
  const {dayAndTime} = useTimes();
  const offline = useOffline();
  const params = {id: contact.id};
  const earlier = useView('staff', deskMessageRoutes.list, {params}, {memoryOnly: true}).data?.items ?? [];
  const write = useAction('staff', deskMessageRoutes.send, {inline: true});
  const fields = useFields(DeskMessage, {text: ''});

  async function send(): Promise<void> {
    if ((await fields.submit(body => write.run({params, body})))?.ok) onClose();
  }

  return (
    <FormDialog
      title={t('contact.write.action')}
      changed={fields.changed}
      onClose={onClose}
      submit={{label: t('contact.write.send'), busy: write.busy, disabledReason: offline?.reason, onPress: send}}
    >
      {earlier.map(({id, text, sentAt}) => (
        <Stack key={id} gap="none">
          <Note>{t('contact.write.earlier', {when: dayAndTime(sentAt)})}</Note>
          <Text selectable>{text}</Text>
        </Stack>
      ))}
      {contact.openWithoutBirthDate && <Notice silent tone="warning" text={t('contact.write.open')} />}
      <TextField
        {...fields.text('text')}
        label={t('contact.write.label')}
        hint={t('contact.write.hint')}
        multiline
        autoFocus
      />
      {write.formError ? <Notice tone="error" text={write.formError} /> : null}
    </FormDialog>
  );
}
