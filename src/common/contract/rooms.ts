import * as z from 'zod/mini';
import {LIMITS} from '#common/domain/limits';
import {line, list, TextOrNull} from './fields';
import {problems} from './problems';
import {route} from './route';

const RoomStatus = z.enum(['free', 'busy']);
const RoomName = line(LIMITS.name);

export const Room = z.object({id: z.string(), name: z.string(), status: RoomStatus});
export type Room = z.infer<typeof Room>;

export const roomProblems = problems({room_limit: [422, `A practice can have at most ${LIMITS.rooms} rooms`]});

export const roomRoutes = {
  list: route({
    method: 'GET',
    path: '/rooms',
    summary: "The practice's rooms",
    who: ['staff'],
    answer: list(Room),
    live: true,
  }),
  add: route({
    method: 'POST',
    path: '/rooms',
    summary: 'Adds a room',
    who: ['staff'],
    body: z.object({name: RoomName}),
    answer: Room,
    creates: true,
    problems: [roomProblems.room_limit],
  }),
  change: route({
    method: 'PATCH',
    path: '/rooms/:id',
    summary: 'Renames a room, or marks it free, or busy for the rest of the day',
    who: ['staff'],
    /** `ticketId` is the patient who is called to it or in it. */
    shown: z.extend(Room, {ticketId: TextOrNull}),
    body: z.partial(z.object({name: RoomName, status: RoomStatus})),
    answer: Room,
  }),
  remove: route({method: 'DELETE', path: '/rooms/:id', summary: 'Deletes a room', who: ['staff'], shown: Room}),
};
