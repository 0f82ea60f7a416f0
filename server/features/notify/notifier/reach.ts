// What the desk is told about whether a patient knows.
import type {Reach} from '#common/contract/reach';
import type {Channel, TextChannel, Topic} from '#common/domain/notifications/channels';
import {ACTIVE_STATES} from '#common/domain/queue/states';
import {iso} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {contactOf} from '../contacts/contacts';
import {devicesWithPush, pushStateOf} from '../push/reach';
import {channelsOf, textAddressesOf} from './addresses';
import type {Notification} from './tables';

/** A confirmation that goes out together with other news is the lesser of the two. */
const oldestFirst = (a: Notification, b: Notification): number =>
  a.rev - b.rev || Number(b.topic === 'confirmed') - Number(a.topic === 'confirmed');

function reachFrom(latest: Notification | undefined, channel: Channel | null, stopped: boolean): Reach {
  const nobody = stopped ? 'stopped' : 'unreachable';
  if (!latest) return {state: channel ? 'ready' : nobody, channel, topic: null, at: null};
  if (latest.state === 'unreachable') return {state: nobody, channel: null, topic: null, at: null};
  return {state: latest.state, channel: latest.channel, topic: latest.topic, at: iso(latest.changedAt)};
}

/** What became of the latest message about a record, or of the latest on one of these topics. */
export async function reachOf(scope: Scope, recordId: string, topics?: readonly Topic[]): Promise<Reach> {
  const contact = await contactOf(scope, recordId);
  if (!contact) return reachFrom(undefined, null, false);
  const all = await scope.rowsWhere('notifications', 'recordId', recordId);
  const hasPush = (await pushStateOf(scope, contact.deviceRefs)) === 'on';
  const [channel = null] = channelsOf(hasPush, textAddressesOf(scope, contact));
  const meant = all.filter(({topic}) => topics?.includes(topic) ?? true);
  return reachFrom(meant.sort(oldestFirst).at(-1), channel, contact.stopped);
}

interface TicketReach {
  hasPush: boolean;
  /** The way that a call takes without push. */
  textChannel: TextChannel | null;
  told: Reach;
}

export type ReachOfTicket = (ticket: {id: string; deviceRef: string | null}, phone: string | null) => TicketReach;

/** As `reachOf`, for a whole board at once. */
export async function reachOfTickets(scope: Scope): Promise<ReachOfTicket> {
  const withPush = await devicesWithPush(scope);
  scope.noteRead('contacts');
  scope.noteRead('notifications');
  const contactsBy = (column: 'contacts.id' | 'contacts.checkInId'): Promise<Row<'contacts'>[]> =>
    scope
      .from('tickets')
      .innerJoin('contacts', column, 'tickets.id')
      .selectAll('contacts')
      .where(eb => eb.or([eb('contacts.email', 'is not', null), eb('contacts.stopped', '=', true)]))
      .execute();
  const contacts = new Map([
    ...(await contactsBy('contacts.id')).map(row => [row.id, row] as const),
    ...(await contactsBy('contacts.checkInId')).map(row => [row.checkInId, row] as const),
  ]);
  const notifications = await scope
    .from('tickets')
    .innerJoin('notifications', join =>
      join.onRef('notifications.practiceId', '=', 'tickets.practiceId').onRef('recordId', '=', 'tickets.id'),
    )
    .selectAll('notifications')
    .where('tickets.state', 'in', ACTIVE_STATES)
    .execute();
  const latest = new Map(notifications.sort(oldestFirst).map(row => [row.recordId, row]));
  const emails = new Map([...contacts].map(([id, row]) => [id, scope.open(row, 'email')]));
  const {config, practice} = scope;

  return ({id, deviceRef}, phone) => {
    const [hasPush, stopped] = [withPush.has(deviceRef ?? ''), contacts.get(id)?.stopped ?? false];
    const addresses = textAddressesOf({config, practice}, {phone, email: emails.get(id) ?? null, stopped});
    const textChannel = addresses.sms ? 'sms' : addresses.mail ? 'mail' : null;
    return {hasPush, textChannel, told: reachFrom(latest.get(id), hasPush ? 'push' : textChannel, stopped)};
  };
}
