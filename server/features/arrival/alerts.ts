import {isAlertDue} from '../../../src/common/domain/forecast';
import {MINUTE, SECOND} from '../../../src/common/domain/time';
import type {Job} from '../../core/feature';
import {perServer} from '../../core/perServer';
import type {Scope} from '../../core/scope';
import type {Services} from '../../core/services';
import {forEachPractice} from '../../jobs/eachPractice';
import {addCard} from '../cards/cards';
import {editDay} from '../tickets/dayEdit';
import type {TicketRow} from '../tickets/rows';
import {loadToday} from '../tickets/today';

const awaitsAlert = ({presence, alertedAt}: TicketRow): boolean => presence === 'home' && alertedAt === null;

async function dueTickets(scope: Scope): Promise<TicketRow[]> {
  const {queues} = await loadToday(scope);
  return queues
    .filter(({calling}) => calling)
    .flatMap(queue =>
      queue.waiting.filter(awaitsAlert).filter(({id}) => {
        const forecast = queue.forecast.tickets.get(id);
        return forecast && isAlertDue(forecast, scope.now);
      }),
    );
}

/** For a ticket without a device, the mark alone makes the board ask the desk to ring. */
async function fireAlerts(scope: Scope): Promise<void> {
  const due = await dueTickets(scope);
  await editDay(scope, 'clock', edit => due.forEach(({id}) => edit.note(id, {alertedAt: scope.now})));
  for (const {id, deviceRef} of due) {
    if (deviceRef) await addCard(scope, {type: 'reminder', kind: 'leave_now', deviceRef, refId: id});
  }
}

/** A forecast moves only when its queue changes or a minute begins, so only then is there anything to look at. */
class Watch {
  private readonly changed = new Set<string>();
  private minute?: number;

  constructor(private readonly services: Services) {
    services.store.on('changed', ({practiceId, tables}) => {
      if (tables.includes('tickets') || tables.includes('queues')) this.changed.add(practiceId);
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
        .where('presence', '=', 'home')
        .where('alertedAt', 'is', null)
        .groupBy('practiceId')
        .execute();
      for (const {practiceId} of rows) this.changed.add(practiceId);
      this.minute = Math.floor(now / MINUTE);
    }
    const practiceIds = [...this.changed];
    this.changed.clear();
    return practiceIds;
  }
}

const watchOf = perServer(services => new Watch(services));

/** Apart from the writes that make an alert due, so that Call next never waits for one. */
export const leaveNowAlerts: Job = {
  name: 'leaveNowAlerts',
  every: SECOND,
  async run(services) {
    const {store} = services;
    await forEachPractice(services, 'leaveNowAlerts', await watchOf(services).takePractices(), async id => {
      // The write looks again under the practice's lock, so two processes fire one alert.
      if ((await store.read(id, dueTickets)).length > 0) await store.write(id, fireAlerts);
    });
  },
};
