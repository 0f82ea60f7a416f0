import {bookingRoutes, checkInRoutes} from '../../../src/common/contract/bookings';
import {queueProblems} from '../../../src/common/contract/queues';
import {reminderRoutes, slotRoutes} from '../../../src/common/contract/slots';
import {endOf} from '../../../src/common/domain/booking';
import {idIn, implement, type Feature} from '../../core/feature';
import {found, Refusal} from '../../core/refusal';
import {eraseTickets} from '../tickets';
import {book, changeBooking} from './book';
import {calendarFile} from './calendarFile';
import {cancelBooking, eraseBooking} from './cancel';
import {checkInBooking, undoCheckIn} from './checkIn';
import {listFreeDays, slotView} from './freeSlots';
import {listInSteps} from './longLists';
import {bookingInSlot, bookingsOfDevice, bookingView, findBooking, reachable, standingBookings} from './queries';
import {reminders, remindNow} from './reminders';
import {addSeries, cancelDays, changeSlot, clearDays, listCalendar} from './slots';

const slotEndpoints = implement(slotRoutes, {
  free: {unscoped: async request => ({items: await listInSteps(request)})},
  freeDays: ({scope, query}) => listFreeDays(scope, query),
  calendar: async ({scope, query}) => ({items: await listCalendar(scope, query)}),
  addSeries: async ({scope, body}) => ({
    items: (await addSeries(scope, body)).map(slot => ({...slotView(slot), state: slot.state})),
  }),
  async change({scope, params, body}) {
    const slot = await changeSlot(scope, params.id, body);
    return {...slotView(slot), state: slot.state};
  },
  async cancelDays({scope, body}) {
    const {slots, bookings} = await cancelDays(scope, body);
    return {slots, bookings: bookings.length, unreachable: bookings.filter(row => !row.deviceRef).map(({id}) => id)};
  },
  clearDays: async ({scope, body}) => ({slots: await clearDays(scope, body)}),
});

const bookingEndpoints = implement(bookingRoutes, {
  book: {
    via: idIn('slots'),
    run: async ({scope, caller, params, body, language}) =>
      bookingView(scope, await book(scope, caller, params.id, body, language)),
  },
  cancel: {
    via: idIn('slots'),
    run: async ({scope, caller, params}) =>
      cancelBooking(scope, caller.kind, reachable(caller, await bookingInSlot(scope, params.id))),
  },
  mine: async ({scope, caller}) => ({
    items: (await bookingsOfDevice(scope, caller.deviceRef)).map(row => bookingView(scope, row, caller.kind)),
  }),
  list: async ({scope, query}) => ({
    items: (await standingBookings(scope, query.day)).map(row => bookingView(scope, row)),
  }),
  async untold({scope}) {
    const rows = await scope.from('bookings').selectAll().where('state', '=', 'cancelled').execute();
    return {items: rows.sort((a, b) => a.start - b.start).map(row => bookingView(scope, row))};
  },
  told: {
    via: idIn('bookings'),
    async run({scope, caller, params}) {
      const booking = reachable(caller, await findBooking(scope, params.id));
      await eraseBooking(scope, found(booking.state === 'cancelled' ? booking : undefined));
    },
  },
  change: {
    via: idIn('bookings'),
    async run({scope, caller, params, body}) {
      const booking = reachable(caller, await findBooking(scope, params.id));
      return bookingView(scope, await changeBooking(scope, caller, booking, body));
    },
  },
  calendarFile: {
    via: idIn('bookings'),
    run: async ({scope, caller, params, language, services}) =>
      calendarFile(scope, reachable(caller, await findBooking(scope, params.id)), language, services.publicUrl),
  },
  cancellationFile({scope, query, language, services}) {
    const entry = {...query, start: Date.parse(query.start), sequence: query.sequence + 1, state: 'cancelled'};
    return calendarFile(scope, entry, language, services.publicUrl);
  },
});

const checkInEndpoints = implement(checkInRoutes, {
  checkIn: {
    via: idIn('bookings'),
    async run({scope, caller, params}) {
      const booking = reachable(caller, await findBooking(scope, params.id));
      return bookingView(scope, await checkInBooking(scope, caller, booking), caller.kind);
    },
  },
  undo: async ({scope, params}) => undoCheckIn(scope, found(await findBooking(scope, params.id))),
});

export const appointments: Feature = {
  endpoints: [
    ...slotEndpoints,
    ...bookingEndpoints,
    ...checkInEndpoints,
    ...implement(reminderRoutes, {run: ({scope}) => remindNow(scope)}),
  ],
  listeners: {
    async card_dismissed(scope, {kind, refId}) {
      const booking = kind === 'cancelled' && refId ? await findBooking(scope, refId) : undefined;
      if (booking) await eraseBooking(scope, booking);
    },
    async queue_deleting(scope, {queueId}) {
      const bookings = (await standingBookings(scope)).filter(booking => booking.queueId === queueId);
      if (bookings.some(booking => booking.state === 'booked' && endOf(booking) > scope.now)) {
        throw new Refusal(queueProblems.queue_not_empty);
      }
      for (const booking of bookings) await eraseBooking(scope, booking);
      await scope.delete('slots').where('queueId', '=', queueId).execute();
    },
    async device_erasing(scope, {deviceRef}) {
      for (const booking of await bookingsOfDevice(scope, deviceRef)) {
        if (booking.state === 'booked') await cancelBooking(scope, 'patient', booking);
        else await eraseBooking(scope, booking);
        // A check-in beside another ticket copies the booking's details into one that has no device.
        await eraseTickets(scope, ticket => ticket.id === booking.ticketId && ticket.deviceRef === null);
      }
    },
  },
  jobs: [reminders],
};
