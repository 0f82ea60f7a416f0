import {randomUUID} from 'node:crypto';
import type {Kind} from '#common/contract/kinds';
import {runsInto} from '#common/domain/booking/absence';
import {endOf} from '#common/domain/booking/booking';
import {overlaps} from '#common/domain/booking/fitting';
import type {Telling} from '#common/domain/imports/terms';
import type {Language} from '#common/domain/languages';
import {dayOf, MINUTE, type Day} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {addSilentContacts, notifyPatient} from '#server/features/notify';
import {closedDaysOf} from '../holidays/closedDays';
import {absentSpansByQueue} from './absentTime';
import {newBooking, type Details} from './book';
import {refuseTooManyBookings} from './bookingLimit';
import {markBooked, slotsDuring, type QueueTime} from './occupancy';
import type {SlotRow} from './tables';

export interface Visit extends QueueTime, Details {
  kind: Kind | null;
  squeezed: boolean;
  /** An earlier visit's confirmation stands for this one's. */
  isRepeat: boolean;
}

/** For each queue, from the first start to the last end. */
export function spansByQueue(times: readonly QueueTime[]): QueueTime[] {
  return [...new Set(times.map(({queueId}) => queueId))].map(queueId => {
    const own = times.filter(time => time.queueId === queueId);
    const start = Math.min(...own.map(time => time.start));
    return {queueId, start, minutes: (Math.max(...own.map(endOf)) - start) / MINUTE};
  });
}

/** Marks the slots that the visits overlap, and gives the slot that each begins with. */
async function takeSlots(scope: Scope, visits: readonly Visit[]): Promise<Map<Visit, string | undefined>> {
  const firstSlots = new Map<Visit, string | undefined>();
  const taken: SlotRow[] = [];
  for (const span of spansByQueue(visits)) {
    const own = visits.filter(({queueId}) => queueId === span.queueId);
    const slots = await slotsDuring(scope, span);
    taken.push(...slots.filter(slot => own.some(visit => overlaps(visit, slot))));
    for (const visit of own) firstSlots.set(visit, slots.find(({start}) => start === visit.start)?.id);
  }
  await markBooked(scope, taken);
  return firstSlots;
}

export function closedDaysAmong({practice}: Scope, visits: readonly QueueTime[]): Promise<Set<Day>> {
  const starts = visits.map(({start}) => start);
  const {timeZone} = practice;
  return closedDaysOf(practice, dayOf(Math.min(...starts), timeZone), dayOf(Math.max(...starts), timeZone));
}

/**
 * What `book` does for the desk with `squeeze`, for some hundred visits of a few days in a handful of queries. The caller
 * has looked for clashes. Returns the bookings in the order of the visits. Nobody is told to come on a closed day or to
 * an absent doctor.
 */
export async function bookMany(
  scope: Scope,
  visits: readonly Visit[],
  tell: Telling,
  language: Language,
): Promise<Row<'bookings'>[]> {
  await refuseTooManyBookings(scope, visits.length);
  const firstSlots = await takeSlots(scope, visits);
  const closedDays = tell === 'nothing' ? undefined : await closedDaysAmong(scope, visits);
  const isTold = ({start}: Visit): boolean => closedDays?.has(dayOf(start, scope.practice.timeZone)) === false;
  // Ids that follow each other fill a few pages of their index; random ones would each rewrite another.
  const idStart = randomUUID().slice(0, -3);
  const idAt = (place: number): string => idStart + place.toString(16).padStart(3, '0');
  const bookings = visits.map((visit, place) => {
    const {queueId, start, minutes, kind, squeezed} = visit;
    const slotId = firstSlots.get(visit) ?? null;
    const time = {queueId, start, minutes, kind, squeezed, slotId, kindId: kind?.id ?? null, keepsLength: true};
    const booking = newBooking(scope, idAt(place), time, visit);
    return isTold(visit) ? booking : {...booking, remindAt: null};
  });
  await scope.insertRows('bookings', bookings);
  await addSilentContacts(
    scope,
    visits.map(({email}, place) => ({id: idAt(place), email, language})),
  );
  if (tell !== 'confirmation') return bookings;
  const absent = await absentSpansByQueue(scope);
  for (const [place, visit] of visits.entries()) {
    const {queueId, phone, email} = visit;
    if ((!phone && !email) || !isTold(visit) || runsInto(visit, absent.get(queueId) ?? [])) continue;
    if (!visit.isRepeat) await notifyPatient(scope, idAt(place), 'confirmed', {at: visit.start});
    await scope.emit({type: 'slot_booked', bookingId: idAt(place), queueId});
  }
  return bookings;
}
