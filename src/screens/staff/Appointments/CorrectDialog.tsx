import type {ReactElement} from 'react';
import {agendaRoutes, BookingDetails} from '#common/contract/agenda';
import type {StaffBooking} from '#common/contract/bookings';
import {useEditor} from '#common/data/staff/useEditor';
import {useAction} from '#common/data/useAction';
import {useTimes} from '#common/data/useTimes';
import {useStaffWords, useWords} from '#common/i18n';
import {EditorDialog} from '#components/overlays/EditorDialog';
import {KindSelect} from './KindSelect';
import {PatientFields} from './PatientFields';
import {useKinds} from './useColumns';

interface Props {
  /** Undefined once it has been cancelled. */
  booking: StaffBooking | undefined;
  onClose: () => void;
}

export function CorrectDialog({booking, onClose}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const {date} = useTimes();
  const kinds = useKinds();
  const correct = useAction('staff', agendaRoutes.correct, {inline: true});
  const editor = useEditor({
    record: booking,
    schema: BookingDetails,
    valuesOf: (stored: StaffBooking | undefined) => ({
      name: stored?.name ?? '',
      phone: stored?.phone ?? '',
      birthDate: stored?.birthDate ? date(stored.birthDate) : '',
      reason: stored?.reason ?? '',
      kindId: stored?.kindId ?? '',
    }),
    toInput: values => ({...values, kindId: values.kindId || null}),
    fields: {
      name: {label: words('booking.name')},
      phone: {label: t('appointments.phone')},
      birthDate: {label: words('booking.birthDate')},
      reason: {label: words('booking.reason')},
      kindId: {
        label: t('appointments.kind'),
        describe: kindId => kinds.find(({id}) => id === kindId)?.name ?? t('appointments.noKind'),
      },
    },
    change: (changes, {id}) => correct.run({params: {id}, ...changes}),
    actions: [correct],
  });
  return (
    <EditorDialog title={t('appointments.correct')} editor={editor} onClose={onClose}>
      {save => (
        <>
          <PatientFields fields={editor} autoFocus onSubmit={save} />
          <KindSelect {...editor.choice('kindId')} />
        </>
      )}
    </EditorDialog>
  );
}
