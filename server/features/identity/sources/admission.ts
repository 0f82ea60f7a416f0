// A device id costs nothing, so what patients make is also counted by where it came from.
import {ticketProblems} from '#common/contract/tickets';
import {SHARE, WAITING_ROOM_SHARE, type Share} from '#common/domain/practice/shares';
import type {Scope} from '#server/db/scope';
import {refuseBlocked, refusalWithPhone} from '../blocks/blocks';
import {HELD, sentFrom} from './holdings';
import {refusePausedNewcomer} from './newcomers';
import {isOwnNetwork, sourceOf} from './sources';

/** A patient's request, in its practice. */
export interface Sending {
  scope: Scope;
  address: string;
  deviceRef: string;
}

type Kind = 'ticket' | 'booking' | 'message' | 'request' | 'upload';

const sourceOfSending = ({scope, address}: Sending): string | undefined =>
  sourceOf(scope.transaction.serverKeys, scope.practice.id, address);

/** Most sources have sent nothing yet, and one look is much cheaper than counting each measure. */
const isNewSource = async (scope: Scope, sourceRef: string): Promise<boolean> =>
  (await scope.rowsWhere('origins', 'sourceRef', sourceRef)).length === 0;

/** Nobody can come between this count and the write, in any process: a write holds its practice's lock. */
export async function refuseBeyondShare(scope: Scope, sourceRef: string, adding: Partial<Share>): Promise<void> {
  const isOwn = await isOwnNetwork(scope, sourceRef);
  if (!isOwn) await refuseBlocked(scope, sourceRef);
  const share = isOwn ? WAITING_ROOM_SHARE : SHARE;
  const isNew = await isNewSource(scope, sourceRef);
  for (const [measure, added] of Object.entries(adding) as [keyof Share, number][]) {
    if (added > 0 && (isNew ? 0 : await HELD[measure](scope, sourceRef)) + added > share[measure]) {
      throw refusalWithPhone(scope, ticketProblems.address_limit);
    }
  }
}

export async function refuseSending(sending: Sending, adding: Partial<Share>): Promise<void> {
  const sourceRef = sourceOfSending(sending);
  if (!sourceRef) return;
  await refusePausedNewcomer(sending.scope, sourceRef, sending.deviceRef);
  await refuseBeyondShare(sending.scope, sourceRef, adding);
}

/** Call it right after inserting the record. */
export async function noteOrigin(sending: Sending, kind: Kind, id: string): Promise<void> {
  const sourceRef = sourceOfSending(sending);
  if (sourceRef)
    await sending.scope.insertRow('origins', {id, sourceRef, [`${kind}Id`]: id, createdAt: sending.scope.now});
}

/** Makes a patient's record if its source has room for it, and notes where it came from. */
export async function admit<Made extends {id: string}>(
  sending: Sending,
  kind: Kind,
  adding: Partial<Share>,
  make: () => Promise<Made>,
): Promise<Made> {
  await refuseSending(sending, adding);
  const made = await make();
  await noteOrigin(sending, kind, made.id);
  return made;
}

/** Whether this device's chat already counts against the source. */
export async function hasChatFrom(sending: Sending): Promise<boolean> {
  const sourceRef = sourceOfSending(sending);
  if (!sourceRef || (await isNewSource(sending.scope, sourceRef))) return false;
  const sent = await sentFrom(sending.scope, sourceRef, 'messages');
  return sent.some(message => message.deviceRef === sending.deviceRef);
}
