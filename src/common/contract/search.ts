import * as z from 'zod/mini';
import {StaffBooking} from './bookings';
import {text} from './fields';
import {route} from './route';
import {BoardTicket} from './ticketViews';

export const MOST_FOUND = 20;
export const LONGEST_SEARCH = 100;

export const Found = z.object({
  /** Today's, ended ones included. */
  tickets: z.array(BoardTicket),
  /** Earliest first, without cancelled ones. */
  bookings: z.array(StaffBooking),
  /** A list was cut short. */
  more: z.boolean(),
});
export type Found = z.infer<typeof Found>;

export const searchRoutes = {
  find: route({
    method: 'POST',
    path: '/search',
    summary:
      'Finds tickets and bookings by name, number, phone or date of birth. It changes nothing; a POST keeps names out of URLs',
    who: ['staff'],
    body: z.object({text: text(LONGEST_SEARCH)}),
    answer: Found,
  }),
};
