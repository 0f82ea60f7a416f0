export const PRESCRIPTION_STATES = ['open', 'ready', 'declined'] as const;
export type PrescriptionState = (typeof PRESCRIPTION_STATES)[number];

/** To the pharmacy with the card, paper at the desk, or the medicine itself at the desk. */
export const PICKUPS = ['e_prescription', 'paper', 'medicine'] as const;

export type PrescriptionStatus = PrescriptionState | 'card_needed';

/** "Please bring your card first" leaves a request open, but it is an answer. */
export const statusOf = ({state, cardNeeded}: {state: PrescriptionState; cardNeeded: boolean}): PrescriptionStatus =>
  state === 'open' && cardNeeded ? 'card_needed' : state;
