import type {ReactNode} from 'react';
import {usePractice} from '#common/data/practice';
import {useNow} from '#common/data/useTimes';
import {DAY, MINUTE} from '#common/domain/time';
import {AbsenceNotice} from '#components/patient/AbsenceNotice';

const ANNOUNCED_AHEAD = 14 * DAY;

/** Who is away now or soon, and who covers for them. */
export default function AbsenceNotices(): ReactNode {
  const {absences, queues} = usePractice();
  const now = useNow(MINUTE);
  return absences
    .filter(({startsAt, endsAt}) => Date.parse(startsAt) < now + ANNOUNCED_AHEAD && Date.parse(endsAt) > now)
    .filter(({queueIds}) => queues.some(({id}) => queueIds.includes(id)))
    .map(absence => (
      <AbsenceNotice key={absence.id} {...{absence, queues}} running={Date.parse(absence.startsAt) <= now} />
    ));
}
