import type {ReactElement} from 'react';
import {absenceRoutes, type StaffAbsence} from '#common/contract/absences';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {Button} from '#components/ui/Button';
import {Row} from '#components/ui/Row';
import {useAbsenceNames} from './useAbsenceNames';

/** A button for each absence. One with work left says how much. */
export function Absences({onOpen}: {onOpen: (absence: StaffAbsence) => void}): ReactElement | null {
  const t = useStaffWords();
  const {ofAbsence} = useAbsenceNames();
  const absences = useView('staff', absenceRoutes.list, {}).data?.items ?? [];
  if (absences.length === 0) return null;
  return (
    <Row wrap gap="xs" role="group" aria-label={t('absence.list')}>
      {absences.map(absence => {
        const work = (['toMove', 'toTell'] as const)
          .filter(key => absence[key] > 0)
          .map(key => t(`absence.work.${key}`, {total: absence[key]}));
        return (
          <Button
            key={absence.id}
            small
            variant={work.length > 0 ? 'secondary' : 'quiet'}
            icon={work.length > 0 ? 'alert-triangle' : 'user-x'}
            label={[ofAbsence(absence), ...work].join(' · ')}
            onPress={() => onOpen(absence)}
          />
        );
      })}
    </Row>
  );
}
