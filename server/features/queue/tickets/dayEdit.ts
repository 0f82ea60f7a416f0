import {ticketProblems} from '#common/contract/tickets';
import {LIMITS} from '#common/domain/limits';
import {queueDaySpan} from '#common/domain/queue/opening';
import {inOrder, type Positions} from '#common/domain/queue/order';
import {isWaiting} from '#common/domain/queue/states';
import {queueDayOf, type Day, type Instant} from '#common/domain/time';
import type {Event} from '#server/core/events';
import {found, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {addCard, addContact, addressChanged, type NewCard, type NewContact} from '#server/features/notify';
import {firstForecastOf, lacksFirstForecast} from '../today/firstForecast';
import type {QueueRow} from '../today/queues';
import {FREE, holdRoom} from '../today/rooms';
import {asOf, roomUsedBy, storedTickets, type TicketRow} from '../today/rows';
import {loadQueueToday} from '../today/today';
import {forgetTickets} from './forget';
import {retireNumbers} from './numbers';

declare module '#server/core/events' {
  interface Events {
    /** Only to and from `no_show` and `left`. */
    ticket_state_changed: {ticketId: string; from: TicketRow['state']};
  }
}

export type Notice = Pick<Extract<NewCard, {type: 'notice'}>, 'kind' | 'content' | 'expiresAt'>;
export type QueueChanges = Partial<
  Pick<QueueRow, 'open' | 'closedUntil' | 'joiningClosedUntil' | 'pausedFrom' | 'pausedUntil'>
>;

/** The fields of `after` that differ from `before`. */
export function difference<Fields extends object>(before: Fields, after: Partial<Fields>): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in after) if (after[name] !== undefined && after[name] !== before[name]) changes[name] = after[name];
  return changes;
}

/** An action that writes fewer tickets and cards is not worth a pause. */
export const MANY = 50;

const byId = (rows: readonly TicketRow[]): Map<string, TicketRow> => new Map(rows.map(row => [row.id, row]));

/**
 * One action's changes to a practice's tickets. Rules change it in memory; `save` writes the rows that differ,
 * and keeps rooms, cards and events in step with them.
 */
export class DayEdit {
  readonly day: Day;
  readonly dayEndsAt: Instant;
  /** The tickets as the action found them. */
  readonly before: ReadonlyMap<string, TicketRow>;
  readonly queueChanges: {queue: QueueRow; changes: QueueChanges}[] = [];
  /** Filled by `save`. */
  readonly cardIds: string[] = [];
  blockId?: string;
  private readonly current: Map<string, TicketRow>;
  private readonly notices: [TicketRow, Notice][] = [];
  private readonly contacts = new Map<string, NewContact>();
  private readonly events: Event[] = [];

  private constructor(
    readonly scope: Scope,
    readonly by: 'staff' | 'patient' | 'clock',
    private readonly stored: ReadonlyMap<string, TicketRow>,
  ) {
    this.day = queueDayOf(scope.now, scope.practice.timeZone);
    this.dayEndsAt = queueDaySpan(this.day, scope.practice.timeZone).until;
    this.before = byId(asOf(scope.now, [...stored.values()]));
    this.current = new Map(this.before);
  }

  static async begin(scope: Scope, by: DayEdit['by']): Promise<DayEdit> {
    return new DayEdit(scope, by, byId(await storedTickets(scope)));
  }

  /** Today's, in every state and no order. */
  get tickets(): TicketRow[] {
    return [...this.current.values()].filter(({day}) => day === this.day);
  }

  get changed(): TicketRow[] {
    return [...this.current.values()].filter(ticket => ticket !== this.before.get(ticket.id));
  }

  ticket(id: string): TicketRow {
    return found(this.current.get(id));
  }

  inQueue(queueId: string): TicketRow[] {
    return this.tickets.filter(ticket => ticket.queueId === queueId);
  }

  waitingIn(queueId: string): TicketRow[] {
    return inOrder(this.inQueue(queueId).filter(isWaiting));
  }

  /** The ticket of a check-in has no contact of its own. */
  add(ticket: TicketRow, contact?: NewContact): void {
    // The desk's own are counted apart, so that patients cannot get staff refused.
    const alike = [...this.current.values()].filter(({deviceRef}) => !deviceRef === !ticket.deviceRef);
    if (alike.length >= LIMITS.ticketsADay) throw new Refusal(ticketProblems.queue_full);
    if (contact) this.contacts.set(ticket.id, contact);
    this.current.set(ticket.id, ticket);
  }

  remove(id: string): void {
    this.current.delete(id);
  }

  /** A change after which earlier actions on the ticket can no longer be undone. */
  change(id: string, fields: Partial<TicketRow>): void {
    if (!this.note(id, fields)) return;
    this.note(id, {changedRev: this.scope.rev, staffActedAt: this.by === 'staff' ? this.scope.now : undefined});
  }

  /** Like `change`, but earlier actions can still be undone. Undefined fields are left alone. False if nothing differed. */
  note(id: string, fields: Partial<TicketRow>): boolean {
    const ticket = this.ticket(id);
    const changes = difference(ticket, fields);
    const differs = Object.keys(changes).length > 0;
    if (differs) this.current.set(id, {...ticket, ...changes});
    return differs;
  }

  place(positions: Positions): void {
    for (const [id, position] of positions) this.change(id, {position});
  }

  changeQueue(queue: QueueRow, fields: QueueChanges): void {
    const changes = difference<QueueChanges>(queue, fields);
    if (Object.keys(changes).length > 0) this.queueChanges.push({queue, changes});
  }

  /** Leaves a card for the ticket's patient. */
  tell(ticket: TicketRow, notice: Notice): void {
    this.notices.push([ticket, notice]);
  }

  /** Raised once everything is written. */
  emit(event: Event): void {
    this.events.push(event);
  }

  async save(): Promise<void> {
    const {scope} = this;
    let steps = 0;
    const pause = async (): Promise<void> => (++steps > MANY ? scope.letOthersIn() : undefined);
    await this.writeRooms();
    for (const {queue, changes} of this.queueChanges) {
      await scope.updateRow('queues', queue.id, {...changes, staffActedAt: scope.now});
    }
    await this.recordFirstForecasts();
    await this.writeTickets(pause);
    for (const [id, contact] of this.contacts) await addContact(scope, 'ticket', id, contact);
    for (const ticket of this.before.values()) {
      // Whoever was left in a room has had their visit, and needs no telling.
      const {state} = this.stored.get(ticket.id) ?? ticket;
      const endedNow = ticket.endReason === 'day_ended' && (state === 'waiting' || state === 'called');
      // The card expires with the ticket. With 24 hours of its own, the device would be on record for almost two days.
      if (!endedNow || !ticket.deviceRef) continue;
      await pause();
      await this.writeCard(ticket, {kind: 'day_ended', expiresAt: ticket.expiresAt});
    }
    for (const [ticket, notice] of this.notices) {
      await pause();
      this.cardIds.push(await this.writeCard(ticket, notice));
    }
    for (const {id: ticketId, state, queueId, bookedFor} of this.changed) {
      await pause();
      const from = this.before.get(ticketId)?.state ?? state;
      if (from !== state && [from, state].some(one => one === 'no_show' || one === 'left'))
        await scope.emit({type: 'ticket_state_changed', ticketId, from});
      const left = this.before.get(ticketId)?.queueId ?? queueId;
      if (bookedFor && left !== queueId)
        await scope.emit({type: 'check_in_moved', ticketId, bookedFor, from: left, to: queueId});
    }
    for (const event of this.events) await scope.emit(event);
  }

  private async writeTickets(pause: () => Promise<void>): Promise<void> {
    const {scope, stored} = this;
    for (const ticket of this.current.values()) {
      const old = stored.get(ticket.id);
      if (old !== ticket) await pause();
      if (!old) await scope.insertRow('tickets', ticket);
      const changes = old && old !== ticket ? difference(old, ticket) : {};
      if (Object.keys(changes).length > 0) await scope.updateRow('tickets', ticket.id, changes);
      if (old && 'details' in changes)
        await addressChanged(scope, ticket.id, {phone: scope.open(old, 'details').phone});
    }
    const removed = [...stored.values()].filter(({id}) => !this.current.has(id));
    const removedIds = removed.map(({id}) => id);
    for (const id of removedIds) await scope.delete('tickets').where('id', '=', id).execute();
    await forgetTickets(scope, removedIds);
    await retireNumbers(scope, removed);
  }

  /** A room is busy from a call until nobody is called to it or in it. */
  private async writeRooms(): Promise<void> {
    const holds = new Map<string, Instant>();
    for (const ticket of this.changed) {
      const old = this.before.get(ticket.id);
      const [left, entered] = [old && roomUsedBy(old), roomUsedBy(ticket)];
      if (left === entered) continue;
      if (entered) holds.set(entered, this.dayEndsAt);
      if (left && !this.tickets.some(other => roomUsedBy(other) === left)) holds.set(left, FREE);
    }
    for (const [roomId, busyUntil] of holds) await holdRoom(this.scope, roomId, busyUntil);
  }

  private async recordFirstForecasts(): Promise<void> {
    const lacking = this.changed.filter(lacksFirstForecast);
    for (const queueId of new Set(lacking.map(ticket => ticket.queueId))) {
      const tickets = asOf(this.scope.now, this.tickets);
      const {forecast} = (await loadQueueToday(this.scope, queueId)).withTickets(tickets);
      for (const {id} of lacking.filter(ticket => ticket.queueId === queueId)) {
        const window = forecast.tickets.get(id);
        if (window) this.note(id, firstForecastOf(this.ticket(id), window));
      }
    }
  }

  private writeCard({id, deviceRef}: TicketRow, notice: Notice): Promise<string> {
    return addCard(this.scope, {type: 'notice', deviceRef, refId: id, ticketId: id, ...notice});
  }
}

/** For an action that cannot be undone. */
export async function editDay<Result>(
  scope: Scope,
  by: DayEdit['by'],
  action: (edit: DayEdit) => Result | Promise<Result>,
): Promise<Result> {
  const edit = await DayEdit.begin(scope, by);
  const result = await action(edit);
  await edit.save();
  return result;
}
