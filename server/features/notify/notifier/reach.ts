// What the desk is told about whether a patient knows.
import type {Reach} from '#common/contract/reach';
import type {Channel, Topic} from '#common/domain/notifications/channels';
import {iso} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {contactOf} from '../contacts/contacts';
import {pushStateOf} from '../push/reach';
import {channelsOf, textAddressesOf} from './addresses';
import type {Notification} from './tables';

/** A confirmation that goes out together with other news is the lesser of the two. */
export const latestOf = (notifications: readonly Notification[]): Notification | undefined =>
  notifications.toSorted(
    (a, b) => b.rev - a.rev || Number(a.topic === 'confirmed') - Number(b.topic === 'confirmed'),
  )[0];

export function reachFrom(latest: Notification | undefined, [channel]: readonly Channel[], stopped: boolean): Reach {
  const nobody = stopped ? 'stopped' : 'unreachable';
  if (!latest) return {state: channel ? 'ready' : nobody, channel: channel ?? null, topic: null, at: null};
  const state = latest.state === 'unreachable' ? nobody : latest.state;
  return {state, channel: latest.channel, topic: latest.topic, at: iso(latest.changedAt)};
}

/** What became of the latest message about a record, or of the latest on one of these topics. */
export async function reachOf(scope: Scope, recordId: string, topics?: readonly Topic[]): Promise<Reach> {
  const contact = await contactOf(scope, recordId);
  if (!contact) return reachFrom(undefined, [], false);
  const all = await scope.rowsWhere('notifications', 'recordId', recordId);
  const hasPush = (await pushStateOf(scope, contact.deviceRefs)) === 'on';
  const channels = channelsOf(hasPush, textAddressesOf(scope, contact));
  return reachFrom(latestOf(all.filter(({topic}) => topics?.includes(topic) ?? true)), channels, contact.stopped);
}
