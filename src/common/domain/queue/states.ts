export const TICKET_STATES = ['waiting', 'called', 'in_room', 'done', 'no_show', 'left'] as const;
export type TicketState = (typeof TICKET_STATES)[number];

export const ACTIVE_STATES: readonly TicketState[] = ['waiting', 'called', 'in_room'];

type Moves = Partial<Record<TicketState, readonly TicketState[]>>;

/** Undo, "back to waiting" and removal are actions of their own. */
const MOVES: Record<'staff' | 'patient', Moves> = {
  staff: {waiting: ['called', 'no_show'], called: ['in_room', 'done', 'no_show'], in_room: ['done']},
  patient: {waiting: ['left'], called: ['left']},
};

/** Staff are warned of a call that has had no answer for this long. */
export const UNANSWERED_CALL_MINUTES = 10;

/** How long a board action can be undone. */
export const UNDO_MINUTES = 30;

export const isActive = ({state}: {state: TicketState}): boolean => ACTIVE_STATES.includes(state);

export const isWaiting = ({state}: {state: TicketState}): boolean => state === 'waiting';

export const mayMove = (who: 'staff' | 'patient', from: TicketState, to: TicketState): boolean =>
  MOVES[who][from]?.includes(to) ?? false;
