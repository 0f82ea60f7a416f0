import * as z from 'zod/mini';
import {StaffBooking} from './bookings';
import {Id, InstantInput, InstantText, whole} from './fields';
import {route} from './route';

/** Both for a move. A cancellation has no `booking`, and is known by its time and doctor alone. */
export const Uncopied = z.object({
  id: z.string(),
  /** Where the other calendar has it. */
  entered: z.nullable(z.object({queueId: z.string(), start: InstantText, minutes: z.number()})),
  booking: z.nullable(StaffBooking),
});
export type Uncopied = z.infer<typeof Uncopied>;

export const secondCalendarRoutes = {
  list: route({
    method: 'GET',
    path: '/second-calendar',
    summary: "Online bookings, moves and cancellations that the practice's other calendar lacks: the 50 soonest",
    who: ['staff'],
    answer: z.object({isOn: z.boolean(), total: z.number(), items: z.array(Uncopied)}),
    live: true,
  }),
  set: route({
    method: 'PUT',
    path: '/second-calendar',
    summary: 'Says whether the practice keeps another calendar beside this one',
    who: ['staff'],
    body: z.object({isOn: z.boolean()}),
  }),
  tick: route({
    method: 'PUT',
    path: '/second-calendar/:id',
    summary: 'Says that the other calendar has this booking at this time, or no longer has it',
    who: ['staff'],
    body: z.object({isEntered: z.boolean(), queueId: Id, start: InstantInput, minutes: whole(1, 24 * 60)}),
  }),
};
