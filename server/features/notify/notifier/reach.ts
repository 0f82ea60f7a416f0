// What the desk is told about whether a patient knows.
import type {Reach} from '#common/contract/reach';
import type {Channel, TextChannel, Topic} from '#common/domain/notifications/channels';
import {ACTIVE_STATES, isActive} from '#common/domain/queue/states';
import {iso} from '#common/domain/time';
import {cached} from '#server/db/cached';
import type {Scope} from '#server/db/scope';
import {run} from '#server/db/statements';
import type {Row} from '#server/db/tables';
import {contactOf} from '../contacts/contacts';
import type {ContactRow} from '../contacts/tables';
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

/** By ticket id, where the contact adds something to its ticket: an email address, a stop, or a linked device. */
const contactsOfTickets = cached(async scope => {
  // Not through `scope.from`: a contact comes with its ticket, so a call or a reordering need not read these again.
  scope.noteRead('contacts');
  scope.noteRead('linkedDevices');
  const joinedBy = (column: string): string => `select "contacts".* from "tickets"
    join "contacts" on "contacts"."${column}" = "tickets"."id" where "tickets"."practiceId" = ?
    and ("email" is not null or "stopped" or exists (select 1 from "linkedDevices" where "contactId" = "contacts"."id"))`;
  const {id} = scope.practice;
  const rows = await run<ContactRow>(scope.shared, `${joinedBy('id')} union all ${joinedBy('checkInId')}`, [id, id]);
  return new Map(
    rows.map(row => [row.checkInId ?? row.id, {id: row.id, email: scope.open(row, 'email'), stopped: row.stopped}]),
  );
});

async function latestOfActiveTickets(scope: Scope): Promise<Map<string, Notification>> {
  scope.noteRead('notifications');
  const notifications = await scope
    .from('tickets')
    .innerJoin('notifications', join =>
      join.onRef('notifications.practiceId', '=', 'tickets.practiceId').onRef('recordId', '=', 'tickets.id'),
    )
    .selectAll('notifications')
    .where('tickets.state', 'in', ACTIVE_STATES)
    .execute();
  return new Map(notifications.sort(oldestFirst).map(row => [row.recordId, row]));
}

type Ways = Parameters<typeof textAddressesOf>[1] & {hasPush: boolean};

function ticketReach(rules: Parameters<typeof textAddressesOf>[0], ways: Ways, latest?: Notification): TicketReach {
  const {hasPush, stopped} = ways;
  const addresses = textAddressesOf(rules, ways);
  const textChannel = addresses.sms ? 'sms' : addresses.mail ? 'mail' : null;
  return {hasPush, textChannel, told: reachFrom(latest, hasPush ? 'push' : textChannel, stopped)};
}

/** Its row of `reachOfTickets`, without reading the whole board's. */
export async function reachOfTicket(
  scope: Scope,
  ticket: Pick<Row<'tickets'>, 'id' | 'deviceRef' | 'state'>,
): Promise<ReachOfTicket> {
  const contact = (await contactsOfTickets(scope)).get(ticket.id);
  const {id: contactId = ticket.id, email = null, stopped = false} = contact ?? {};
  const linked = (await scope.allRows('linkedDevices')).filter(row => row.contactId === contactId);
  const deviceRefs = [ticket, ...linked].flatMap(({deviceRef}) => deviceRef ?? []);
  const hasPush = (await pushStateOf(scope, deviceRefs)) === 'on';
  const all = isActive(ticket) ? await scope.rowsWhere('notifications', 'recordId', ticket.id) : [];
  const latest = all.sort(oldestFirst).at(-1);
  return (_, phone) => ticketReach(scope, {hasPush, phone, email, stopped}, latest);
}

/** As `reachOf`, for a whole board at once. */
export async function reachOfTickets(scope: Scope): Promise<ReachOfTicket> {
  const withPush = await devicesWithPush(scope);
  const linked = await scope.allRows('linkedDevices');
  const pushedByLink = new Set(linked.filter(({deviceRef}) => withPush.has(deviceRef)).map(row => row.contactId));
  const contacts = await contactsOfTickets(scope);
  const latest = await latestOfActiveTickets(scope);
  const {config, practice} = scope;

  return ({id, deviceRef}, phone) => {
    const {id: contactId = id, email = null, stopped = false} = contacts.get(id) ?? {};
    const hasPush = withPush.has(deviceRef ?? '') || pushedByLink.has(contactId);
    return ticketReach({config, practice}, {hasPush, phone, email, stopped}, latest.get(id));
  };
}
