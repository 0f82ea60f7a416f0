import type {ColumnType, Generated} from 'kysely';
import type {Kind} from '#common/contract/kinds';
import type {BookingState} from '#common/domain/booking/booking';
import type {SlotOnline} from '#common/domain/booking/fitting';
import type {Language} from '#common/domain/languages';
import {DAY, RETENTION, type Day, type Instant} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';
import {keptFor} from '#server/db/retention';
import type {Row} from '#server/db/tables';

declare module '#server/db/tables' {
  interface Tables {
    /** Holds nothing personal, so a slot stays booked when its booking has expired. */
    slots: {
      id: string;
      practiceId: string;
      queueId: string;
      day: Day;
      start: Instant;
      minutes: number;
      state: 'free' | 'booked' | 'cancelled';
      /** Put on a closed day on purpose. Other slots are not offered while their day is closed. */
      evenIfClosed: boolean;
      /** The only kinds that it takes; null for any. Written as JSON. */
      kindIds: ColumnType<string[] | null, string | null | undefined, string | null>;
      online: Generated<SlotOnline>;
      /** Made by the weekly schedule, which may also take it away. */
      scheduled: Generated<boolean>;
      expiresAt: Instant;
    };
    bookings: {
      id: string;
      practiceId: string;
      /** The slot that it begins with; null off the grid. It holds every slot that it overlaps. */
      slotId: string | null;
      queueId: string;
      start: Instant;
      minutes: number;
      kindId: string | null;
      /** Its minutes come from its kind or from the desk, so they move with it. Otherwise it is as long as its slot. */
      keepsLength: boolean;
      /** Put on top of another booking on purpose. */
      squeezed: boolean;
      /** `visited` once the finished visit's ticket is deleted. Being checked in is derived: see `withStates`. */
      state: BookingState['state'] | 'visited';
      deviceRef: string | null;
      language: Language | null;
      name: Sealed<string>;
      reason: Sealed<string> | null;
      birthDate: Sealed<Day> | null;
      phone: Sealed<string> | null;
      sequence: number;
      wantsEarlier: boolean;
      remindAt: Instant | null;
      reminded: boolean;
      travelMinutes: number | null;
      /** When the leave-now alert fired; null again once it is withdrawn. */
      alertedAt: Instant | null;
      /** The latest time at which the patient was advised to come. */
      excusedUntil: Instant | null;
      ticketId: string | null;
      ticketOnDevice: boolean;
      expiresAt: Instant;
    };
  }
}

/** From the end of its slot. */
export const bookingExpiry = keptFor(RETENTION);

/** How far back the calendar shows which slots were booked. */
export const slotExpiry = keptFor(31 * DAY);

export type SlotRow = Row<'slots'>;
export type BookingRow = Row<'bookings'> & BookingState & {kind: Kind | null};
