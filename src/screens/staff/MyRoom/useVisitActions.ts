import {useState} from 'react';
import {serverNow} from '#common/client/connection';
import {deskRoutes} from '#common/contract/desk';
import {myRoomRoutes} from '#common/contract/myRoom';
import type {Queue} from '#common/contract/queues';
import {ticketRoutes, type BoardTicket} from '#common/contract/tickets';
import {act, useAction, type Outcome} from '#common/data/useAction';
import {useNow} from '#common/data/useTimes';
import {UNDO_MINUTES} from '#common/domain/queue/states';
import {MINUTE, SECOND, type Instant} from '#common/domain/time';
import {useStaffWords} from '#common/i18n';
import {callText, endText, nameOf} from '../shared/ticketTexts';

export interface LastStep {
  text: string;
  undoId: string | null;
  madeAt: Instant;
}

interface VisitActions {
  busy: boolean;
  last?: LastStep;
  next: (present: BoardTicket | null) => Promise<void>;
  sendOn: (ticket: BoardTicket, to: Queue) => Promise<void>;
  end: (ticket: BoardTicket, state: 'done' | 'no_show') => Promise<void>;
  admit: (ticket: BoardTicket) => Promise<void>;
  callAgain: (ticket: BoardTicket) => Promise<void>;
  undo: (step: LastStep) => Promise<void>;
}

const asShown = ({id, queueId, roomId}: BoardTicket): {params: {id: string}; shown: Partial<BoardTicket>} => ({
  params: {id},
  shown: {queueId, roomId},
});

/** The latest step is shown in the page, since a toast would cover the one button in a narrow window. */
export function useVisitActions(queueId: string, roomId?: string): VisitActions {
  const t = useStaffWords();
  const {run, busy} = useAction('staff', myRoomRoutes.nextVisit);
  const [last, setLast] = useState<LastStep>();
  const now = useNow(20 * SECOND);

  function note<Answer extends {undoId: string | null}>(
    outcome: Outcome<Answer>,
    describe: (answer: Answer) => string,
  ): void {
    if (outcome.ok) setLast({text: describe(outcome.answer), undoId: outcome.answer.undoId, madeAt: serverNow()});
  }

  return {
    busy,
    // It names a patient, and the server takes it back only so long.
    last: last && now - last.madeAt < UNDO_MINUTES * MINUTE ? last : undefined,
    next: async present =>
      note(await run({params: {id: queueId}, body: {roomId}, shown: {presentId: present?.id ?? null}}), answer =>
        [answer.ended && endText(answer.ended), answer.called && callText(answer.called)].filter(Boolean).join(' · '),
      ),
    sendOn: async (ticket, to) =>
      note(await act('staff', deskRoutes.move, {...asShown(ticket), body: {queueId: to.id, thenBack: true}}), sent =>
        t('myRoom.sentOn', {who: nameOf(sent), queue: to.name}),
      ),
    end: async (ticket, state) =>
      note(await act('staff', ticketRoutes.change, {...asShown(ticket), body: {state}}), endText),
    admit: async ticket =>
      note(
        await act('staff', ticketRoutes.change, {...asShown(ticket), body: {state: 'in_room', endsVisitOf: null}}),
        inside => t('board.did.in_room', {who: nameOf(inside)}),
      ),
    callAgain: async ticket =>
      note(await act('staff', deskRoutes.callAgain, asShown(ticket)), called =>
        t('board.did.callAgain', {who: nameOf(called)}),
      ),
    async undo({text, undoId}) {
      if (!undoId) return;
      const outcome = await act('staff', deskRoutes.undo, {params: {id: undoId}});
      if (outcome.ok) setLast({text: t('board.undone', {text}), undoId: null, madeAt: serverNow()});
      else if (!outcome.problem.isTransient) setLast(undefined);
    },
  };
}
