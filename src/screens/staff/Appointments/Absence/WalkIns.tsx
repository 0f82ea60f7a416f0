import type {ReactNode} from 'react';
import type {StaffAbsence} from '#common/contract/absences';
import {deskRoutes, whoWaits, type BoardQueue} from '#common/contract/desk';
import {act} from '#common/data/useAction';
import {useView} from '#common/data/useView';
import {isStation} from '#common/domain/booking/starterKinds';
import {weekdayOf} from '#common/domain/time';
import {useStaffWords} from '#common/i18n';
import {toastWithUndo} from '#common/overlays';
import {Notice} from '#components/ui/Notice';
import {NoticeButtons} from '#components/ui/NoticeButtons';
import {OnlineButton} from '#screens/OnlineButton';

/** Those without an appointment who still wait for a doctor who is away today. */
export function WalkIns({absence}: {absence: StaffAbsence}): ReactNode {
  const t = useStaffWords();
  const board = useView('staff', deskRoutes.board, {}).data;
  if (!board || absence.from > board.day) return null;
  const isAway = ({id}: BoardQueue): boolean => absence.queueIds.includes(id);
  const worksToday = ({hours}: BoardQueue): boolean =>
    hours.length === 0 || hours.some(({weekday}) => weekday === weekdayOf(board.day));
  const colleagues = board.queues.filter(
    queue => !isAway(queue) && !isStation(queue) && queue.closedReason !== 'absence' && worksToday(queue),
  );

  async function handOver({id, waiting}: BoardQueue, to: BoardQueue): Promise<void> {
    const input = {params: {id}, body: {queueId: to.id}, shown: whoWaits(waiting)};
    const outcome = await act('staff', deskRoutes.moveAll, input);
    if (!outcome.ok) return;
    const {count: total, undoId} = outcome.answer;
    if (undoId === null) return;
    toastWithUndo(t('board.did.moveAll', {total, queue: to.name}), () =>
      act('staff', deskRoutes.undo, {params: {id: undoId}}),
    );
  }

  return board.queues
    .filter(queue => isAway(queue) && queue.waiting.some(({bookedFor}) => !bookedFor))
    .map(queue => (
      <Notice
        key={queue.id}
        tone="warning"
        icon="users"
        text={t('absence.waiting', {count: queue.waiting.length, queue: queue.name})}
      >
        <NoticeButtons>
          {colleagues.map(to => (
            <OnlineButton
              key={to.id}
              small
              variant="secondary"
              label={t('absence.handOver', {queue: to.name})}
              onPress={() => void handOver(queue, to)}
            />
          ))}
        </NoticeButtons>
      </Notice>
    ));
}
