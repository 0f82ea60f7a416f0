// What is still to be copied is derived: it is where this calendar differs from what the desk has ticked.
import {secondCalendarRoutes, type Uncopied} from '#common/contract/secondCalendar';
import {DAY, iso, type Instant} from '#common/domain/time';
import {implement, type Feature} from '#server/core/feature';
import {found} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import type {QueueTime} from '../appointments/occupancy';
import {bookingView, findBooking} from '../appointments/queries';
import {assumeEntered, saveCopy} from './copies';

const LISTED = 50;
const ROWS_AT_ONCE = 2000;

interface Difference {
  id: string;
  start: number;
}

type Find = (scope: Scope, after: Instant, upTo: Instant) => Promise<Difference[]>;

/** Looks through a table that may be full, a stretch of time after another. */
async function inStretches(
  scope: Scope,
  table: 'bookings' | 'calendarCopies',
  from: Instant,
  find: Find,
): Promise<Difference[]> {
  const all: Difference[] = [];
  for (let after = from; after < Number.MAX_SAFE_INTEGER;) {
    const ahead = scope
      .from(table as 'bookings')
      .select('start')
      .where('start', '>', after)
      .orderBy('start');
    const upTo = (await ahead.limit(1).offset(ROWS_AT_ONCE).executeTakeFirst())?.start ?? Number.MAX_SAFE_INTEGER;
    for (const difference of await find(scope, after, upTo)) all.push(difference);
    after = upTo;
  }
  return all;
}

/** Online bookings that were never ticked. */
const notEntered: Find = (scope, after, upTo) =>
  scope
    .from('bookings')
    .select(['id', 'start'])
    .where('start', '>', after)
    .where('start', '<=', upTo)
    .where('state', '!=', 'cancelled')
    .where('deviceRef', 'is not', null)
    .where(({not, exists, selectFrom}) =>
      not(exists(selectFrom('calendarCopies').select('id').whereRef('calendarCopies.id', '=', 'bookings.id'))),
    )
    .execute();

/** Ticked bookings that have moved or gone since, and ticks that were undone. */
const outOfDate: Find = (scope, after, upTo) =>
  scope
    .from('calendarCopies')
    .leftJoin('bookings', join =>
      join.onRef('bookings.id', '=', 'calendarCopies.id').on('bookings.state', '!=', 'cancelled'),
    )
    .select(eb => ['calendarCopies.id', eb.fn.coalesce('bookings.start', 'calendarCopies.start').as('start')])
    .where('calendarCopies.start', '>', after)
    .where('calendarCopies.start', '<=', upTo)
    .where(eb => eb.or([eb('calendarCopies.start', '>', scope.now), eb('bookings.start', '>', scope.now)]))
    .where(eb =>
      eb.or([
        eb.and([eb('isEntered', '=', true), eb('bookings.id', 'is', null)]),
        eb.and([eb('isEntered', '=', false), eb('bookings.id', 'is not', null)]),
        eb('bookings.start', '!=', eb.ref('calendarCopies.start')),
        eb('bookings.queueId', '!=', eb.ref('calendarCopies.queueId')),
      ]),
    )
    .execute();

const timeView = ({queueId, start, minutes}: QueueTime): NonNullable<Uncopied['entered']> => ({
  queueId,
  start: iso(start),
  minutes,
});

async function uncopied(scope: Scope, id: string): Promise<Uncopied> {
  const [booking, copy] = [await findBooking(scope, id), await scope.findRow('calendarCopies', id)];
  return {
    id,
    entered: copy?.isEntered ? timeView(copy) : null,
    booking: booking && booking.state !== 'cancelled' ? bookingView(scope, booking) : null,
  };
}

export const secondCalendar: Feature = {
  endpoints: implement(secondCalendarRoutes, {
    async list({scope}) {
      const isOn = scope.practice.keepsSecondCalendar;
      const all = isOn
        ? [
            ...(await inStretches(scope, 'bookings', scope.now, notEntered)),
            ...(await inStretches(scope, 'calendarCopies', scope.now - 31 * DAY, outOfDate)),
          ]
        : [];
      const items: Uncopied[] = [];
      for (const {id} of all.sort((a, b) => a.start - b.start).slice(0, LISTED)) items.push(await uncopied(scope, id));
      return {isOn, total: all.length, items};
    },
    set: ({scope, body}) => scope.updatePractice({keepsSecondCalendar: body.isOn}),
    async tick({scope, params: {id}, body: {start, isEntered, ...time}}) {
      const known = found((await scope.findRow('calendarCopies', id)) ?? (await scope.findRow('bookings', id)));
      if (time.queueId !== known.queueId) found(await scope.findRow('queues', time.queueId));
      await saveCopy(scope, id, {...time, start: Date.parse(start)}, isEntered);
    },
  }),
  listeners: {patient_left_time: assumeEntered},
};
