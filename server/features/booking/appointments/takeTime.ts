import {bookingProblems} from '#common/contract/bookings';
import type {Kind} from '#common/contract/kinds';
import {endOf} from '#common/domain/booking/booking';
import {beyond, covers, overlaps} from '#common/domain/booking/fitting';
import type {Instant} from '#common/domain/time';
import {found, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {isDoctorAbsent} from './absentTime';
import {findKind} from '../kinds/kinds';
import {bookingsDuring, markBooked, slotsDuring, type QueueTime} from './occupancy';
import {blockRule, isKindOffered, offeredQueueIds, offeredSpan, workingTimeOn} from './offers';
import {findSlot, type Booker} from './queries';
import type {BookingRow, SlotRow} from './tables';

/** Where a booking is to go. For one that exists, what is left out stays as it is. */
export interface Place {
  /** It begins with this slot. */
  slotId?: string;
  /** Instead of a slot; for staff only, as are `minutes` and `squeeze`. */
  queueId?: string;
  start?: Instant;
  /** Without it, the kind's minutes, or else the slot's. */
  minutes?: number;
  kindId?: string | null;
  /** On purpose: beside other bookings, outside the slots, or in a block for other kinds. */
  squeeze?: boolean;
}

export type TakenTime = QueueTime & Pick<BookingRow, 'slotId' | 'kindId' | 'kind' | 'keepsLength' | 'squeezed'>;

interface Visit extends QueueTime {
  kind: Kind | null;
  keepsLength: boolean;
}

async function visitAt(scope: Scope, place: Place, slot?: SlotRow, own?: BookingRow): Promise<Visit> {
  const {kindId = own?.kindId} = place;
  const kind = kindId ? await findKind(scope, kindId) : null;
  const queueId = slot?.queueId ?? found(await scope.findRow('queues', place.queueId ?? own?.queueId ?? '')).id;
  const start = slot?.start ?? place.start ?? own?.start;
  const ofNewKind = kind?.id === own?.kindId ? undefined : kind?.minutes;
  const fixed = place.minutes ?? ofNewKind ?? (own?.keepsLength ? own.minutes : undefined);
  const minutes = fixed ?? slot?.minutes ?? own?.minutes;
  if (start === undefined || minutes === undefined)
    throw new Error('A new booking needs a slot, or a start and length');
  return {queueId, start, minutes, kind, keepsLength: fixed !== undefined};
}

/** A patient takes whole slots: free ones, or those that only their own booking holds. */
async function refusePatient(scope: Scope, visit: Visit, slots: SlotRow[], own?: BookingRow): Promise<void> {
  if (!(await offeredQueueIds(scope, 'patient')).includes(visit.queueId))
    throw new Refusal(bookingProblems.kind_not_offered);
  for (const slot of slots) {
    if (slot.state === 'free') continue;
    const holders = own && slot.state === 'booked' ? await bookingsDuring(scope, slot) : [];
    if (holders.length !== 1 || holders[0]?.id !== own?.id) throw new Refusal(bookingProblems.slot_taken);
  }
  const {from, before} = offeredSpan(scope, 'patient');
  if (visit.start < from || visit.start >= before) throw new Refusal(bookingProblems.slot_not_bookable);
  for (const slot of slots) {
    if (!(await workingTimeOn(scope, slot.day))(slot, slot.queueId))
      throw new Refusal(bookingProblems.slot_not_bookable);
  }
}

/** Refuses what only a squeeze-in may do. What a booking holds already is not asked about again. */
async function refuseUnfit(
  scope: Scope,
  by: Booker['kind'],
  visit: Visit,
  slots: SlotRow[],
  own?: BookingRow,
): Promise<void> {
  const {kind, queueId} = visit;
  const held = by === 'staff' && own?.queueId === queueId ? own : undefined;
  const keepsKind = held?.kindId === (kind?.id ?? null);
  const needed = beyond(visit, held);
  const entered = slots.filter(slot => needed.some(part => overlaps(part, slot)));
  if (entered.some(({state}) => state === 'cancelled')) throw new Refusal(bookingProblems.slot_taken);
  if (
    (kind && !keepsKind && !isKindOffered(kind, queueId, by)) ||
    !(keepsKind ? entered : slots).every(await blockRule(scope, by, kind))
  ) {
    throw new Refusal(bookingProblems.kind_not_offered);
  }
  if (!needed.every(part => covers(slots, part))) throw new Refusal(bookingProblems.slot_too_short);
}

/** Time that the booking holds already is not asked about again. */
async function refuseAbsence(scope: Scope, visit: Visit, own?: BookingRow): Promise<void> {
  const {queueId} = visit;
  for (const part of beyond(visit, own?.queueId === queueId ? own : undefined)) {
    if (await isDoctorAbsent(scope, {...part, queueId})) throw new Refusal(bookingProblems.doctor_absent);
  }
}

/** Staff count in minutes. Returns whether the visit is a squeeze-in beside another. */
async function checkStaff(scope: Scope, visit: Visit, squeeze = false, own?: BookingRow): Promise<boolean> {
  const others = (await bookingsDuring(scope, visit)).filter(({id}) => id !== own?.id);
  const needed = beyond(visit, own?.queueId === visit.queueId ? own : undefined);
  const clashes = others.some(other => needed.some(part => overlaps(part, other)));
  if (clashes && !squeeze) throw new Refusal(bookingProblems.slot_taken);
  if (visit.start !== own?.start && endOf(visit) <= scope.now) throw new Refusal(bookingProblems.slot_not_bookable);
  return clashes || (others.length > 0 && own?.squeezed === true);
}

/**
 * Takes every slot that a new booking needs, or that `own` needs in its new place, or refuses. Nobody can come between
 * check and write, in any process: a write holds its practice's lock.
 */
export async function takeTime(scope: Scope, by: Booker['kind'], place: Place, own?: BookingRow): Promise<TakenTime> {
  const first = place.slotId ? await findSlot(scope, place.slotId) : undefined;
  const visit = await visitAt(scope, place, first, own);
  const slots = first && visit.minutes <= first.minutes ? [first] : await slotsDuring(scope, visit);
  if (by === 'patient' || !place.squeeze) await refuseAbsence(scope, visit, own);
  if (by === 'patient') await refusePatient(scope, visit, slots, own);
  const squeezed = by === 'staff' && (await checkStaff(scope, visit, place.squeeze, own));
  if (by === 'patient' || !place.squeeze) await refuseUnfit(scope, by, visit, slots, own);
  await markBooked(scope, slots);
  const slotId = slots.find(({start}) => start === visit.start)?.id ?? null;
  return {...visit, slotId, kindId: visit.kind?.id ?? null, squeezed};
}
