import type * as z from 'zod/mini';
import type {Agenda, agendaRoutes, Repeat} from '#common/contract/agenda';
import {stretchesOf} from '#common/domain/booking/agenda';
import {nearestTo} from '#common/domain/booking/booking';
import {withoutDeletedKinds} from '#common/domain/booking/schedule';
import {LIMITS} from '#common/domain/limits';
import {addDays, dayOf, instantOf, iso, wallTimeOf, type Day} from '#common/domain/time';
import {cached} from '#server/db/cached';
import type {Scope} from '#server/db/scope';
import {listFreeSlots} from '../appointments/freeSlots';
import {activeBookings, bookingViews, spanOfDays} from '../appointments/queries';
import {closedDaysOf} from '../holidays/closedDays';
import {kindExists} from '../kinds/kinds';

const stretchesIn = cached(async (scope, queueId: string, firstDay: Day, lastDay: Day) => {
  const {from, before} = spanOfDays(scope, firstDay, lastDay);
  const slots = await scope
    .from('slots')
    .select(['start', 'minutes', 'state', 'kindIds', 'online', 'evenIfClosed'])
    .where('queueId', '=', queueId)
    .where('start', '>=', from)
    .where('start', '<', before)
    .orderBy('start')
    .execute();
  const exists = await kindExists(scope);
  return stretchesOf(slots).map(stored => {
    const {kindIds, ...stretch} = withoutDeletedKinds(stored, exists);
    return {...stretch, queueId, start: iso(stretch.start), kindIds: kindIds?.length ? kindIds : null};
  });
});

export async function readAgenda(scope: Scope, query: z.output<typeof agendaRoutes.view.query>): Promise<Agenda> {
  const isWanted = (queueId: string): boolean => queueId === (query.queueId ?? queueId);
  const queues = (await scope.allRows('queues')).filter(({id}) => isWanted(id));
  const stretches: Agenda['stretches'] = [];
  for (const {id} of queues) stretches.push(...(await stretchesIn(scope, id, query.from, query.until)));
  const bookings = await activeBookings(scope, query.from, query.until);
  return {
    stretches,
    bookings: (
      await bookingViews(
        scope,
        bookings.filter(({queueId}) => isWanted(queueId)),
      )
    ).items,
    closedQueueIds: queues.filter(({closedUntil}) => (closedUntil ?? 0) > scope.now).map(({id}) => id),
  };
}

export async function bookedWhileClosed(scope: Scope): Promise<{day: Day; bookings: number}[]> {
  const today = dayOf(scope.now, scope.practice.timeZone);
  const days = [];
  for (const day of await closedDaysOf(scope.practice, today, addDays(today, LIMITS.bookingHorizonDays))) {
    const {from, before} = spanOfDays(scope, day, day);
    const {length} = await scope
      .from('bookings')
      .select('id')
      .where('start', '>=', Math.max(from, scope.now))
      .where('start', '<', before)
      .where('state', '!=', 'cancelled')
      .execute();
    if (length > 0) days.push({day, bookings: length});
  }
  return days;
}

/** By the wall clock, so that Mondays at 08:00 stay at 08:00 across a clock change. */
export async function proposeRepeats(
  scope: Scope,
  {start, everyDays, count, ...visit}: z.output<typeof agendaRoutes.repeats.query>,
): Promise<Repeat[]> {
  const {timeZone} = scope.practice;
  const first = Date.parse(start);
  const repeats: Repeat[] = [];
  for (let place = 1; place <= count; place++) {
    const day = addDays(dayOf(first, timeZone), place * everyDays);
    const free = await listFreeSlots(scope, {...visit, from: day, until: day, by: 'staff'});
    const [nearest] = nearestTo(iso(instantOf(day, wallTimeOf(first, timeZone), timeZone)), free, 1);
    repeats.push({day, start: nearest?.start ?? null});
  }
  return repeats;
}
