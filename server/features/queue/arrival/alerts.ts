import {ADVICE_KINDS, type AdviceKind} from '#common/domain/queue/waitAdvice';
import {isoOrNull, MINUTE, SECOND, type Instant} from '#common/domain/time';
import type {Job} from '#server/core/feature';
import {perServer} from '#server/core/perServer';
import type {Services} from '#server/core/services';
import type {Scope} from '#server/db/scope';
import {addCard, withdrawCardsOfKinds} from '#server/features/notify';
import {forEachPractice} from '#server/jobs/eachPractice';
import {editDay, MANY} from '../tickets/dayEdit';
import {alertStepOf, delayStepOf, departAtOf} from '../today/advice';
import type {QueueToday} from '../today/queueToday';
import type {TicketRow} from '../today/rows';
import {forecastLongQueues, loadToday} from '../today/today';
import {dueBookingUpdates, practicesAwaitingBookings, sendBookingUpdates} from './bookingAlerts';
import {cardsToPushAgain, pushAgain} from './pushedTimes';

/** What a patient has not yet been told. */
interface Update {
  ticket: TicketRow;
  marks: Partial<TicketRow>;
  /** Takes the place of the ticket's earlier advice. */
  card?: AdviceKind;
  /** The new time to leave. */
  at?: string;
  sentOnHold?: boolean;
}

function updateOf(queue: QueueToday, ticket: TicketRow, now: Instant): Update | null {
  const alert = alertStepOf(queue, ticket, now);
  if (alert === 'fire') return {ticket, marks: {alertedAt: now}, card: 'leave_now'};
  if (alert === 'withdraw') {
    const at = isoOrNull(departAtOf(queue, ticket)) ?? undefined;
    return {ticket, marks: {alertedAt: null}, card: 'leave_later', at, sentOnHold: !queue.calls(ticket)};
  }
  const delay = delayStepOf(queue, ticket, now);
  if (delay !== 'tell') return delay && {ticket, marks: {delayedTo: null}};
  // The delay ends the alert too, so that someone who turns back home is sent off anew.
  const delayedTo = queue.forecast.tickets.get(ticket.id)?.likely;
  return {ticket, marks: {delayedTo, alertedAt: null}, card: 'delayed'};
}

async function dueUpdates(scope: Scope): Promise<Update[]> {
  await forecastLongQueues(scope);
  const {queues} = await loadToday(scope);
  return queues.flatMap(queue => queue.waiting.flatMap(ticket => updateOf(queue, ticket, scope.now) ?? []));
}

/** For a caller whom no message reaches, the stored `alertedAt` makes the board ask the desk to ring. */
async function sendUpdates(scope: Scope): Promise<void> {
  const updates = await dueUpdates(scope);
  await editDay(scope, 'clock', edit => updates.forEach(({ticket, marks}) => edit.note(ticket.id, marks)));
  for (const {ticket, card, at, sentOnHold} of updates) {
    if (updates.length > MANY) await scope.letOthersIn();
    const {deviceRef, id: refId, expiresAt} = ticket;
    await withdrawCardsOfKinds(scope, refId, ADVICE_KINDS);
    const about = {deviceRef, refId, ticketId: refId, expiresAt};
    if (card === 'leave_now') await addCard(scope, {...about, type: 'reminder', kind: card});
    else if (card) await addCard(scope, {...about, type: 'notice', kind: card, content: {at, sentOnHold}});
  }
}

const FORECAST_TABLES = ['tickets', 'queues', 'bookings'] as const;

/** A forecast moves only when its queue changes or a minute begins, so only then is there anything to look at. */
class ChangedPractices {
  private readonly changed = new Set<string>();
  private minute?: number;

  constructor(private readonly services: Services) {
    services.store.on('changed', ({practiceId, tables}) => {
      if (FORECAST_TABLES.some(table => tables.includes(table))) this.changed.add(practiceId);
    });
  }

  async takePractices(): Promise<string[]> {
    const now = this.services.clock();
    if (this.minute !== Math.floor(now / MINUTE)) {
      const rows = await this.services.database.db
        .selectFrom('tickets')
        .select('practiceId')
        .where('state', '=', 'waiting')
        .where('dayEndsAt', '>', now)
        .where('presence', '!=', 'here')
        .groupBy('practiceId')
        .execute();
      const booked = await practicesAwaitingBookings(this.services.database.db, now);
      for (const {practiceId} of [...rows, ...booked]) this.changed.add(practiceId);
      this.minute = Math.floor(now / MINUTE);
    }
    const practiceIds = [...this.changed];
    this.changed.clear();
    return practiceIds;
  }
}

const changedPracticesOf = perServer(services => new ChangedPractices(services));

/** Apart from the writes that make an alert due, so that Call next never waits for one. */
export const leaveNowAlerts: Job = {
  name: 'leaveNowAlerts',
  every: SECOND,
  async run(services) {
    const {store} = services;
    await forEachPractice(services, 'leaveNowAlerts', await changedPracticesOf(services).takePractices(), async id => {
      // The write looks again under the practice's lock, so two processes fire one alert.
      if ((await store.read(id, dueUpdates)).length > 0) await store.write(id, sendUpdates);
      if ((await store.read(id, dueBookingUpdates)).length > 0) await store.write(id, sendBookingUpdates);
      if ((await store.read(id, cardsToPushAgain)).length > 0) await store.write(id, pushAgain);
    });
  },
};
