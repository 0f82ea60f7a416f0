import {openCalendar, TUESDAY} from './appointments';
import type {TestServer} from './server';

/** A wall-clock time on the day of the appointments. */
export const tuesday = (time: string) => new Date(`${TUESDAY}T${time}:00+01:00`).toISOString();

/** Slots every 15 minutes from 09:00, and Ayşe, who has booked 10:00 from home. */
export async function lateMorning(server: TestServer) {
  const calendar = await openCalendar(server);
  const {admin, queueId, addSlots, book} = calendar;
  await admin.patch(`/queues/${queueId}`, {avgMinutes: 15});
  const slots = await addSlots({endTime: '12:00'});
  const slotAt = (time: string) => slots.find(({start}) => start === tuesday(time));
  const ayse = await book(slotAt('10:00'));
  await server.drainOutbox();
  return {
    ...calendar,
    ayse,
    slotAt,
    async clockAt(time: string) {
      server.clock.set(tuesday(time));
      await server.catchUp();
    },
    /** The doctor is called away until then; null brings them back. */
    async pauseUntil(time: string | null) {
      await admin.post(`/queues/${queueId}/pause`, {until: time && tuesday(time)});
      await server.catchUp();
    },
  };
}
