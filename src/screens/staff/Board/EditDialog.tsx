import type {ReactElement} from 'react';
import {TicketChanges, ticketRoutes, type BoardTicket} from '#common/contract/tickets';
import {useEditor} from '#common/data/staff/useEditor';
import {useAction} from '#common/data/useAction';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {EditorDialog} from '#components/overlays/EditorDialog';
import {useCloseOwnDialog} from './deskState';
import {PatientFields, type PatientValues} from './PatientFields';
import {trackForUndo, offerServerUndo} from './steps';
import {nameOf} from './ticketActions';

export function EditDialog({ticket: opened}: {ticket: BoardTicket}): ReactElement {
  const t = useStaffWords();
  const close = useCloseOwnDialog();
  const {date} = useTimes();
  const params = {id: opened.id};
  // Its own view, since a ticket that ends leaves the board and can still be corrected.
  const view = useView('staff', ticketRoutes.get, {params}, {memoryOnly: true});
  const ticket: BoardTicket | undefined = view.problem?.code === 'not_found' ? undefined : (view.data ?? opened);
  const change = useAction('staff', ticketRoutes.change, {inline: true});
  const editor = useEditor({
    record: ticket,
    schema: TicketChanges,
    valuesOf: (stored: BoardTicket | undefined): PatientValues => ({
      patientName: stored?.patientName ?? '',
      phone: stored?.phone ?? '',
      birthDate: stored?.birthDate ? date(stored.birthDate) : '',
      note: stored?.note ?? '',
      persons: stored?.persons ?? 1,
    }),
    fields: {
      patientName: {label: t('board.walkIn.name')},
      phone: {label: t('board.ticket.phone')},
      birthDate: {label: t('board.ticket.birthDate')},
      note: {label: t('board.note')},
      persons: {label: t('board.walkIn.persons')},
    },
    async change(changes) {
      const outcome = await trackForUndo(change.run({params, ...changes}));
      offerServerUndo(outcome, changed => t('board.did.change', {who: nameOf(changed)}));
      return outcome;
    },
    actions: [change],
  });

  return (
    <EditorDialog title={ticket ? nameOf(ticket) : opened.number} editor={editor} onClose={close}>
      {save => <PatientFields fields={editor} onSubmit={save} />}
    </EditorDialog>
  );
}
