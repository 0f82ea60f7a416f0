import {agendaRoutes} from '#common/contract/agenda';
import {byId, implement, type Feature} from '#server/core/feature';
import {listFreeDays} from '../appointments/freeSlots';
import {bookingView, bookingViews, reachableBooking, staffBooking} from '../appointments/queries';
import {proposeRepeats, readAgenda} from './agenda';
import {blockTime, cancelAndBlock} from './blocking';
import {bookAtDesk, correctBooking, moveAtDesk} from './bookings';

export const desk: Feature = {
  endpoints: implement(agendaRoutes, {
    view: ({scope, query}) => readAgenda(scope, query),
    freeDays: ({scope, query}) => listFreeDays(scope, {...query, by: 'staff'}),
    repeats: async ({scope, query}) => ({items: await proposeRepeats(scope, query)}),
    book: async ({scope, caller, body, language}) =>
      bookingViews(scope, await bookAtDesk(scope, caller, body, language)),
    booking: byId(staffBooking),
    move: {
      current: byId(staffBooking),
      run: async ({scope, caller, params, body}) =>
        bookingView(scope, await moveAtDesk(scope, caller, await reachableBooking(scope, caller, params.id), body)),
    },
    correct: {
      current: byId(staffBooking),
      run: async ({scope, caller, params, body}) =>
        bookingView(scope, await correctBooking(scope, caller, await reachableBooking(scope, caller, params.id), body)),
    },
    cancelAndBlock: {
      current: byId(staffBooking),
      run: async ({scope, caller, params}) => cancelAndBlock(scope, await reachableBooking(scope, caller, params.id)),
    },
    block: async ({scope, body: {start, blocked, ...time}}) => ({
      slots: await blockTime(scope, {...time, start: Date.parse(start)}, blocked),
    }),
  }),
};
