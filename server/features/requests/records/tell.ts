import type {Scope} from '#server/db/scope';
import {addCard, withdrawCardsAbout} from '#server/features/notify';
import type {RequestRow} from './rows';

/** Leaves the patient one card that says how the request stands. */
export async function tellOfChange(scope: Scope, row: RequestRow, {wasAnswered = false} = {}): Promise<void> {
  const {id, deviceRef, state, cardNeeded, expiresAt} = row;
  // A "ready" that was taken back must not go on sending the patient to the pharmacy.
  await withdrawCardsAbout(scope, deviceRef, id);
  const about = {type: 'prescription', deviceRef, refId: id} as const;
  if (state !== 'open') await addCard(scope, {...about, kind: state});
  else if (cardNeeded) await addCard(scope, {...about, kind: 'card_needed', expiresAt});
  else if (wasAnswered) await addCard(scope, {...about, kind: 'reopened', expiresAt});
}
