import {agendaRoutes} from '#common/contract/agenda';
import {byId, implement, type Feature} from '#server/core/feature';
import {found} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {listFreeDays} from '../appointments/freeSlots';
import {bookingView, bookingViews, reachableBooking, staffBooking} from '../appointments/queries';
import {bookedWhileClosed, proposeRepeats, readAgenda} from './agenda';
import {blockTime, cancelAndBlock} from './blocking';
import {bookAtDesk, correctBooking, moveAtDesk} from './bookings';

const ofKnownQueue =
  <Query extends {queueId?: string}, Value>(read: (scope: Scope, query: Query) => Promise<Value>) =>
  async ({scope, query}: {scope: Scope; query: Query}): Promise<Value> => {
    if (query.queueId) found(await scope.findRow('queues', query.queueId));
    return read(scope, query);
  };

export const desk: Feature = {
  endpoints: implement(agendaRoutes, {
    view: ofKnownQueue(readAgenda),
    bookedWhileClosed: async ({scope}) => ({items: await bookedWhileClosed(scope)}),
    freeDays: ofKnownQueue((scope, query) => listFreeDays(scope, {...query, by: 'staff'})),
    repeats: ofKnownQueue(async (scope, query) => ({items: await proposeRepeats(scope, query)})),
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
