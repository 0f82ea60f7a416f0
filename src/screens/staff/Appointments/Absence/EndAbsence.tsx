import {useState, type ReactElement} from 'react';
import {absenceRoutes, type StaffAbsence} from '#common/contract/absences';
import {useAction} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useStaffWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {Checkbox} from '#components/fields/Checkbox';
import {FormDialog} from '#components/overlays/FormDialog';
import {Text} from '#components/ui/Text';
import {useAbsenceNames} from './useAbsenceNames';

interface Props {
  absence: StaffAbsence;
  /** Moved bookings whose old time is still ahead. */
  returnable: number;
  onBack: () => void;
  onEnded: () => void;
}

export function EndAbsence({absence, returnable, onBack, onEnded}: Props): ReactElement {
  const t = useStaffWords();
  const offline = useOffline();
  const {ofAbsence} = useAbsenceNames();
  const end = useAction('staff', absenceRoutes.end);
  const [moveBack, setMoveBack] = useState(false);

  async function submit(): Promise<void> {
    const {id, endsAt} = absence;
    const outcome = await end.run({params: {id}, query: {moveBack: `${moveBack}`}, shown: {endsAt}});
    if (!outcome.ok) return;
    toast(
      moveBack
        ? t('absence.end.movedBack', {moved: outcome.answer.movedBack, total: returnable})
        : t('absence.end.done'),
    );
    onEnded();
  }

  return (
    <FormDialog
      title={t('absence.end.question')}
      submit={{label: t('absence.end.label'), busy: end.busy, disabledReason: offline?.reason, onPress: submit}}
      onClose={onBack}
    >
      <Text variant="label">{ofAbsence(absence)}</Text>
      <Text>{t('absence.end.effect')}</Text>
      {returnable > 0 && (
        <Checkbox label={t('absence.end.moveBack', {count: returnable})} value={moveBack} onChange={setMoveBack} />
      )}
    </FormDialog>
  );
}
