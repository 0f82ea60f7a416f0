import type {ReactElement} from 'react';
import {ContactChanges, contactRoutes, type OwnContact} from '#common/contract/contacts';
import {rememberAddresses, useKnownAddresses} from '#common/data/patient/contact';
import {usePractice} from '#common/data/practice';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useOffline} from '#common/data/useOffline';
import {showReply} from '#common/data/useView';
import {tokenOf} from '#common/domain/practice/personalLink';
import {useWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {FormDialog} from '#components/overlays/FormDialog';
import {Note} from '#components/ui/Note';
import {Notice} from '#components/ui/Notice';
import {ContactFields} from './ContactFields';
import {StopMessages} from './StopMessages';

interface Props {
  contact: OwnContact;
  /** The patient asked for an SMS, and must learn if none can come. */
  forSms?: boolean;
  onClose: () => void;
}

export function ContactDialog({contact, forSms, onClose}: Props): ReactElement {
  const t = useWords();
  const params = {code: usePractice().code, id: contact.id};
  const offline = useOffline();
  const known = useKnownAddresses();
  const change = useAction('patient', contactRoutes.change, {inline: true});
  // An address that the patient left out beside another stays out.
  const stored = {phone: contact.phone ?? (forSms ? known.phone : ''), email: contact.email ?? ''};
  const fields = useFields(ContactChanges, (contact.phone ?? contact.email) ? stored : known);

  async function save(): Promise<void> {
    const outcome = await fields.submit(body => change.run({params, body}));
    if (!outcome?.ok) return;
    showReply('patient', contactRoutes.get, {params}, outcome);
    rememberAddresses(outcome.answer);
    onClose();
    toast(t(forSms && outcome.answer.phone && !outcome.answer.bySms ? 'contact.noSms' : 'common.saved'));
  }

  return (
    <FormDialog
      title={t('contact.title')}
      changed={fields.changed}
      onClose={onClose}
      submit={{busy: change.busy, disabledReason: offline?.reason, onPress: save}}
    >
      <ContactFields fields={fields} onSubmit={save} />
      {change.formError ? <Notice tone="error" text={change.formError} /> : null}
      <Note>{t('contact.kept')}</Note>
      {(contact.byMail || contact.bySms) && <StopMessages token={tokenOf(contact)} wasStopped={contact.stopped} />}
    </FormDialog>
  );
}
