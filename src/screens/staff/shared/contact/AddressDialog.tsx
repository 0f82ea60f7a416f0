import type {ReactElement} from 'react';
import {ContactChanges, contactRoutes, type StaffContact} from '#common/contract/contacts';
import {useStaff} from '#common/data/practice';
import {useEditor} from '#common/data/staff/useEditor';
import {useAction} from '#common/data/useAction';
import {useStaffWords} from '#common/i18n';
import {TextField} from '#components/fields/TextField';
import {EditorDialog} from '#components/overlays/EditorDialog';
import {Note} from '#components/ui/Note';
import {MessageFields, useChannels} from './MessageFields';

export function AddressDialog({contact, onClose}: {contact: StaffContact; onClose: () => void}): ReactElement {
  const t = useStaffWords();
  const params = {code: useStaff().practice.code, id: contact.id};
  const {sms} = useChannels();
  const change = useAction('staff', contactRoutes.change, {inline: true});
  const editor = useEditor({
    record: contact,
    schema: ContactChanges,
    valuesOf: ({phone, email, language}: StaffContact) => ({phone: phone ?? '', email: email ?? '', language}),
    fields: {
      phone: {label: t('contact.phone')},
      email: {label: t('contact.email')},
      language: {label: t('contact.language'), describe: language => t(`chat.languages.${language}`)},
    },
    change: changes => change.run({params, ...changes}),
    actions: [change],
  });
  return (
    <EditorDialog title={t('contact.edit')} editor={editor} onClose={onClose}>
      {save => (
        <>
          <TextField
            {...editor.text('phone')}
            label={t('contact.phone')}
            hint={sms ? t('contact.smsHint') : undefined}
            optional
            keypad="phone"
            autoComplete="off"
            autoFocus
            onSubmitEditing={save}
          />
          <MessageFields
            email={editor.text('email')}
            language={contact.madeAtDesk ? editor.choice('language') : undefined}
            onSubmit={save}
          />
          <Note>{t('contact.replacing')}</Note>
        </>
      )}
    </EditorDialog>
  );
}
