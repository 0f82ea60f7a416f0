import {bookingRoutes, type CancelledBooking} from '#common/contract/bookings';
import {FIRST_FREE_DAYS, reminderRoutes, slotRoutes} from '#common/contract/slots';
import {byId, idIn, implement, type Feature} from '#server/core/feature';
import {found} from '#server/core/refusal';
import {admit} from '#server/features/identity';
import {linkToRecord, reachOf} from '#server/features/notify';
import {book, changeBooking} from './book';
import {refuseTooManyBookings} from './bookingLimit';
import {calendarFile, cancellationFile} from './calendarFile';
import {
  cancelBooking,
  cancelInSlot,
  eraseBookingsOfDevice,
  eraseCalendarOfQueue,
  eraseIfSeen,
  markTold,
  takeKindOffBookings,
} from './cancel';
import {listFreeDays, needsOf} from './freeSlots';
import {listAllBookings, listInSteps} from './longLists';
import {
  bookingView,
  bookingViewFor,
  bookingViews,
  reachableBooking,
  staffBooking,
  activeBookings,
  untoldBookings,
} from './queries';
import {reminders, remindNow} from './reminders';
import {
  addSeries,
  bookingsToCancel,
  cancelDays,
  changeSlot,
  clearDays,
  listCalendar,
  slotWithBooking,
  staffSlot,
} from './slots';
import type {BookingRow} from './tables';
import {keepVisits} from './ticketLink';

const slotEndpoints = implement(slotRoutes, {
  free: {unscoped: listInSteps},
  freeDays: ({scope, query}) => listFreeDays(scope, query),
  daysToMoveTo: {
    via: idIn('bookings'),
    async run({scope, caller, params, query: {days = FIRST_FREE_DAYS, ...query}}) {
      const booking = await reachableBooking(scope, caller, params.id);
      if (query.queueId) found(await scope.findRow('queues', query.queueId));
      return listFreeDays(scope, {...query, ...needsOf(booking), days, by: caller.kind});
    },
  },
  calendar: async ({scope, query}) => ({items: await listCalendar(scope, query)}),
  addSeries: async ({scope, body}) => ({items: await scope.mapInTurns(await addSeries(scope, body), staffSlot)}),
  change: {
    current: byId(slotWithBooking),
    run: async ({scope, params, body}) => staffSlot(await changeSlot(scope, params.id, body)),
  },
  cancelDays: {
    current: ({scope, body}) => bookingsToCancel(scope, body),
    run: ({scope, body}) => cancelDays(scope, body),
  },
  toCancel: ({scope, query}) => bookingsToCancel(scope, query),
  clearDays: async ({scope, body}) => ({slots: await clearDays(scope, body)}),
});

/** A patient's own list carries the queue's forecast, so the queue answers it. */
const {mine: _mine, ...calendarRoutes} = bookingRoutes;

const bookingEndpoints = implement(calendarRoutes, {
  book: {
    via: idIn('slots'),
    async run({scope, caller, params, body, language, address, services}) {
      const make = (): Promise<BookingRow> =>
        book(scope, caller, {slotId: params.id, kindId: body.kindId}, body, language);
      const booking = await (caller.kind === 'staff'
        ? make()
        : admit({scope, address, deviceRef: caller.deviceRef}, 'booking', {bookings: 1}, make));
      return {...bookingView(scope, booking), link: await linkToRecord(scope, services.publicUrl, booking.id)};
    },
  },
  cancel: {
    via: idIn('slots'),
    current: byId(slotWithBooking),
    run: ({scope, caller, params, query}) => cancelInSlot(scope, caller, params.id, query),
  },
  cancelById: {
    via: idIn('bookings'),
    current: byId(staffBooking),
    run: async ({scope, caller, params, query}) =>
      cancelBooking(scope, caller, await reachableBooking(scope, caller, params.id), query.ifSequence),
  },
  list: async ({scope, query, services}) =>
    query.day ? bookingViews(scope, await activeBookings(scope, query.day)) : listAllBookings(scope, services),
  async untold({scope}) {
    const items: CancelledBooking[] = [];
    for (const booking of (await bookingViews(scope, await untoldBookings(scope))).items)
      items.push({...booking, reach: await reachOf(scope, booking.id, ['cancelled'])});
    return {items};
  },
  told: {via: idIn('bookings'), run: ({scope, caller, params}) => markTold(scope, caller, params.id)},
  change: {
    via: idIn('bookings'),
    current: byId(staffBooking),
    run: async ({scope, caller, params, body}) =>
      bookingViewFor(scope, caller, await changeBooking(scope, caller, params.id, body)),
  },
  calendarFile: {
    via: idIn('bookings'),
    run: async ({scope, caller, params, language, services}) =>
      calendarFile(scope, await reachableBooking(scope, caller, params.id), language, services.publicUrl),
  },
  cancellationFile: ({scope, query, language, services}) =>
    cancellationFile(scope, query, language, services.publicUrl),
});

export const appointments: Feature = {
  endpoints: [
    ...slotEndpoints,
    ...bookingEndpoints,
    ...implement(reminderRoutes, {run: ({scope}) => remindNow(scope)}),
  ],
  listeners: {
    slot_booked: scope => refuseTooManyBookings(scope),
    card_dismissed: eraseIfSeen,
    async queue_deleting(scope, {queueId}) {
      await eraseCalendarOfQueue(scope, queueId);
      await keepVisits(scope, ticket => ticket.queueId === queueId);
    },
    tickets_erasing: (scope, {ticketIds}) => keepVisits(scope, ({id}) => ticketIds.includes(id)),
    kind_deleting: (scope, {kindId}) => takeKindOffBookings(scope, kindId),
    device_erasing: (scope, {deviceRef}) => eraseBookingsOfDevice(scope, deviceRef),
  },
  jobs: [reminders],
};
