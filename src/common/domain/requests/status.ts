export const REQUEST_STATES = ['open', 'ready', 'declined'] as const;
export type RequestState = (typeof REQUEST_STATES)[number];

/** The state, with what an open request is waiting for. */
export type RequestStatus = RequestState | 'held' | 'asked' | 'card_needed' | 'with_doctor';

export interface Progress {
  state: RequestState;
  held?: boolean;
  awaitsReply?: boolean;
  cardNeeded?: boolean;
  withDoctor?: boolean;
}

export function statusOf({state, held, awaitsReply, cardNeeded, withDoctor}: Progress): RequestStatus {
  if (state !== 'open') return state;
  if (held) return 'held';
  if (awaitsReply) return 'asked';
  if (cardNeeded) return 'card_needed';
  return withDoctor ? 'with_doctor' : 'open';
}

export const waitsForPatient = (progress: Progress): boolean => ['asked', 'card_needed'].includes(statusOf(progress));

/** Whether its patient would have to send it again if it expired now. A form has done its job once it was read. */
export const isUnfinished = ({kind, state, read}: {kind: string; state: RequestState; read: boolean}): boolean =>
  state === 'open' && !(kind === 'form' && read);
