import {useState, type ReactElement} from 'react';
import {absenceRoutes, type StaffAbsence} from '#common/contract/absences';
import {useView} from '#common/data/useView';
import {AbsenceForm, type AbsenceDraft} from './AbsenceForm';
import {Rebooking} from './Rebooking';
import {useAbsenceNames} from './useAbsenceNames';

interface Props extends AbsenceDraft {
  /** Without it, the dialog begins with the form for a new one. */
  absence?: StaffAbsence;
  onClose: () => void;
}

export function AbsenceDialog({absence, onClose, ...draft}: Props): ReactElement | null {
  const {queues} = useAbsenceNames();
  const [opened, setOpened] = useState(absence);
  const current = useView('staff', absenceRoutes.list, {}).data?.items.find(({id}) => id === opened?.id);
  if (opened) return <Rebooking absence={current ?? opened} onClose={onClose} />;
  return queues ? <AbsenceForm {...draft} queues={queues} onAdded={setOpened} onClose={onClose} /> : null;
}
