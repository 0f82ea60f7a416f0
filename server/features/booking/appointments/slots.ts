import type {SelectQueryBuilder} from 'kysely';
import {bookingProblems, type StaffBooking} from '#common/contract/bookings';
import type {Answer} from '#common/contract/route';
import {calendarProblems, MOST_SLOTS, slotProblems, type CalendarSlot, type slotRoutes} from '#common/contract/slots';
import {awaitedUntil, endOf} from '#common/domain/booking/booking';
import {daysBetween} from '#common/domain/booking/calendar';
import {overlaps} from '#common/domain/booking/fitting';
import {overlapping, planSeries, seriesSpan, type PlannedSlot, type Series} from '#common/domain/booking/series';
import {LIMITS} from '#common/domain/limits';
import {dayOf, iso, wallTimeOf, type Day} from '#common/domain/time';
import {found, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import type {Tables} from '#server/db/tables';
import {closedDaysOf} from '../holidays/closedDays';
import {cancelByPractice, freeTimeOf} from './cancel';
import {offerEarlier} from './earlierSlots';
import {slotView} from './freeSlots';
import {deleteSlots, insertSlots} from './insertSlots';
import {bookingsDuring, markSlotsUnderBookings, slotsDuring} from './occupancy';
import {bookingPages, bookingView, endsAfter, findSlot, spanOfDays, activeBookings} from './queries';
import {deleteSlotsIn, inSlotSteps} from './slotSteps';
import {withStates} from './ticketLink';
import type {BookingRow, SlotRow} from './tables';

interface QueueDays {
  queueId: string;
  from: Day;
  until: Day;
}

function slotsOfDays(
  scope: Scope,
  {queueId, from, until}: Omit<QueueDays, 'queueId'> & {queueId?: string},
): SelectQueryBuilder<Tables, 'slots', object> {
  const span = spanOfDays(scope, from, until);
  const slots = scope.from('slots').where('start', '>=', span.from).where('start', '<', span.before);
  return (queueId ? slots.where('queueId', '=', queueId) : slots).orderBy('start').orderBy('queueId');
}

export const staffSlot = (slot: SlotRow): Omit<CalendarSlot, 'booking'> => ({state: slot.state, ...slotView(slot)});

export async function slotWithBooking(scope: Scope, id: string): Promise<CalendarSlot> {
  const slot = await findSlot(scope, id);
  const [booking] = await bookingsDuring(scope, slot);
  return {...staffSlot(slot), booking: booking ? bookingView(scope, booking) : null};
}

/** A booking is given with each slot that it overlaps; one that was squeezed in only where it is alone. */
async function calendarOn(scope: Scope, day: Day, queueId?: string): Promise<CalendarSlot[]> {
  const byQueue = new Map<string, {row: BookingRow; view: StaffBooking}[]>();
  for (const row of (await activeBookings(scope, day)).sort((a, b) => Number(a.squeezed) - Number(b.squeezed))) {
    if (row.queueId !== (queueId ?? row.queueId)) continue;
    const booking = {row, view: bookingView(scope, row)};
    if (!byQueue.get(row.queueId)?.push(booking)) byQueue.set(row.queueId, [booking]);
  }
  const slots = slotsOfDays(scope, {queueId, from: day, until: day}).select([
    'id',
    'queueId',
    'start',
    'minutes',
    'state',
  ]);
  return (await slots.execute()).map(slot => {
    const bookings = slot.state === 'free' ? undefined : byQueue.get(slot.queueId);
    const booking = bookings?.find(({row}) => overlaps(row, slot))?.view ?? null;
    return {booking, state: slot.state, ...slotView(slot)};
  });
}

export async function listCalendar(
  scope: Scope,
  {from, until, queueId}: Parameters<typeof slotsOfDays>[1],
): Promise<CalendarSlot[]> {
  let slots: CalendarSlot[] = [];
  for (const day of daysBetween(from, until)) {
    slots = slots.concat(await calendarOn(scope, day, queueId));
    if (slots.length > MOST_SLOTS.inCalendar) throw new Refusal(calendarProblems.too_many_slots);
  }
  return slots;
}

function overlapRefusal({practice: {timeZone}}: Scope, clash: SlotRow): Refusal {
  const [from, until] = [wallTimeOf(clash.start, timeZone), wallTimeOf(endOf(clash), timeZone)];
  return new Refusal(slotProblems.slot_overlap, {
    message: `${slotProblems.slot_overlap.message}: ${clash.day}, ${from}-${until}`,
    details: {slotId: clash.id, start: iso(clash.start), day: clash.day, from, until},
  });
}

/** A queue at a time, since counting a full practice takes long. */
async function countSlots(scope: Scope): Promise<number> {
  let total = 0;
  for (const {id} of await scope.allRows('queues')) {
    await scope.letOthersIn();
    // Not through the scope, whose test of expiry would fetch each row.
    const slots = scope.shared.selectFrom('slots').where('queueId', '=', id);
    total += (await slots.select(eb => eb.fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;
  }
  return total;
}

/** The cancelled slots that the planned ones overlap. Refuses if they overlap another. */
async function slotsToReplace(scope: Scope, queueId: string, planned: readonly PlannedSlot[]): Promise<SlotRow[]> {
  const inTheWay: SlotRow[] = [];
  const span = spanOfDays(scope, planned[0]?.day ?? '', planned.at(-1)?.day ?? '');
  await inSlotSteps(scope, queueId, span, async ({from, before}) => {
    const slots = scope.from('slots').selectAll().where('start', '>=', from).where('start', '<', before);
    const met = overlapping(await slots.where('queueId', '=', queueId).orderBy('start').execute(), planned);
    const clash = met.find(({state}) => state !== 'cancelled');
    if (clash) throw overlapRefusal(scope, clash);
    inTheWay.push(...met);
  });
  return inTheWay;
}

export async function addSeries(scope: Scope, series: Series & {queueId: string}): Promise<SlotRow[]> {
  const {practice, now} = scope;
  const {queueId} = series;
  found(await scope.findRow('queues', queueId));
  const span = seriesSpan(series, dayOf(now, practice.timeZone));
  const closed = await closedDaysOf(practice, span.from, span.until);
  const plan = planSeries(series, closed, practice.timeZone, now);
  if (plan.fault) throw new Refusal(slotProblems[plan.fault], {details: {limit: LIMITS.slotsInSeries}});

  const inTheWay = await slotsToReplace(scope, queueId, plan.slots);
  if ((await countSlots(scope)) - inTheWay.length + plan.slots.length > MOST_SLOTS.inPractice) {
    throw new Refusal(slotProblems.slot_limit, {details: {limit: MOST_SLOTS.inPractice}});
  }
  // Cancelled slots give way for good, so a queue's slots never overlap, also when one is offered again.
  await deleteSlots(scope, inTheWay);

  const settings = {kindIds: null, online: 'always', scheduled: false} as const;
  const slots = await insertSlots(
    scope,
    queueId,
    await scope.mapInTurns(plan.slots, slot => ({evenIfClosed: closed.has(slot.day), ...settings, ...slot})),
  );
  await offerEarlier(scope, slots);
  return slots;
}

export async function changeSlot(
  scope: Scope,
  id: string,
  {state, keepBooked}: {state: 'cancelled' | 'free'; keepBooked?: boolean},
): Promise<SlotRow> {
  const slot = await findSlot(scope, id);
  if (slot.state === 'booked' && (keepBooked || state === 'free')) throw new Refusal(bookingProblems.slot_taken);
  if (slot.state === state) return slot;
  await scope.update('slots').set({state}).where('id', '=', id).execute();
  if (state === 'free') {
    if ((await markSlotsUnderBookings(scope, slot)).has(id)) return {...slot, state: 'booked'};
    await offerEarlier(scope, [slot]);
  } else {
    for (const booking of await bookingsDuring(scope, slot))
      await freeTimeOf(scope, await cancelByPractice(scope, booking));
  }
  return {...slot, state};
}

async function awaitedBookings(scope: Scope, {queueId, from, until}: QueueDays): Promise<BookingRow[]> {
  found(await scope.findRow('queues', queueId));
  const span = spanOfDays(scope, from, until);
  const standing: BookingRow[] = [];
  for await (const page of bookingPages(scope, span.from, span.before)) {
    standing.push(
      ...(await withStates(
        scope,
        page.filter(booking => booking.queueId === queueId),
      )),
    );
  }
  return standing.filter(booking => awaitedUntil(booking) > scope.now);
}

export async function bookingsToCancel(scope: Scope, days: QueueDays): Promise<{bookingIds: string[]}> {
  const booked = (await awaitedBookings(scope, days)).filter(({state}) => state === 'booked');
  return {bookingIds: booked.map(({id}) => id).sort()};
}

/** Leaves what is over, and those who have checked in: they are in the queue now. */
export async function cancelDays(scope: Scope, days: QueueDays): Promise<Answer<typeof slotRoutes.cancelDays>> {
  const standing = await awaitedBookings(scope, days);
  const arrived: string[] = [];
  for (const booking of standing.filter(({state}) => state === 'checked_in')) {
    arrived.push(...(await slotsDuring(scope, booking)).map(({id}) => id));
  }
  const span = spanOfDays(scope, days.from, days.until);
  const slots = await inSlotSteps(scope, days.queueId, span, async ({from, before}) => {
    const {numUpdatedRows} = await scope
      .update('slots')
      .set({state: 'cancelled'})
      .where('queueId', '=', days.queueId)
      .where('start', '>=', from)
      .where('start', '<', before)
      .where('state', '!=', 'cancelled')
      .where(endsAfter(scope.now))
      .$if(arrived.length > 0, query => query.where('id', 'not in', arrived))
      .executeTakeFirstOrThrow();
    return numUpdatedRows;
  });
  const bookings: BookingRow[] = [];
  for (const booking of standing.filter(({state}) => state === 'booked')) {
    await scope.letOthersIn();
    bookings.push(await cancelByPractice(scope, booking));
  }
  const unreachable = bookings.filter(({deviceRef}) => !deviceRef).map(({id}) => id);
  return {slots, bookings: bookings.length, unreachable};
}

export async function clearDays(scope: Scope, {queueId, from, until}: QueueDays): Promise<number> {
  found(await scope.findRow('queues', queueId));
  return deleteSlotsIn(scope, queueId, spanOfDays(scope, from, until));
}
