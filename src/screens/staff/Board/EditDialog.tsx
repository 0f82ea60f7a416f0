import {useState, type ReactElement} from 'react';
import {TicketChanges, ticketRoutes, type BoardTicket} from '../../../common/contract/tickets';
import {useAction} from '../../../common/data/useAction';
import {useFields} from '../../../common/data/useFields';
import {useTimes} from '../../../common/data/useTimes';
import {useStaffWords} from '../../../common/i18n';
import {Notice} from '../../../components/Notice';
import {FormDialog} from '../../../components/overlays/FormDialog';
import {useCloseOwnDialog} from './deskState';
import {PatientFields, type PatientValues} from './PatientFields';
import {asStep, noteStep} from './steps';
import {nameOf} from './ticketActions';

export function EditDialog({ticket}: {ticket: BoardTicket}): ReactElement {
  const t = useStaffWords();
  const close = useCloseOwnDialog();

  const {date} = useTimes();
  const [before] = useState<PatientValues>({
    patientName: ticket.patientName,
    phone: ticket.phone ?? '',
    birthDate: ticket.birthDate ? date(ticket.birthDate) : '',
    note: ticket.note ?? '',
    persons: ticket.persons,
  });
  // Only what was changed here is sent, so that another desk's note survives a corrected name.
  const changesIn = (values: PatientValues): [string, unknown][] =>
    Object.entries(values).filter(([name, value]) => before[name as keyof PatientValues] !== value);
  const change = useAction('staff', ticketRoutes.change, {inline: true});
  const fields = useFields(TicketChanges, before, values => Object.fromEntries(changesIn(values)));

  async function save(): Promise<void> {
    if (change.busy) return;
    const outcome = await asStep(fields.submit(body => change.run({params: {id: ticket.id}, body})));
    if (noteStep(outcome, changed => t('board.did.change', {who: nameOf(changed)}))) close();
  }

  return (
    <FormDialog
      title={nameOf(ticket)}
      changed={fields.changed}
      onClose={close}
      submit={{busy: change.busy, onPress: save}}
    >
      <PatientFields fields={fields} onSubmit={save} />
      {change.formError ? <Notice tone="error" text={change.formError} /> : null}
    </FormDialog>
  );
}
