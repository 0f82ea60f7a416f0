import {randomUUID} from 'node:crypto';
import type {Expression, ExpressionBuilder, SqlBool} from 'kysely';
import {endOf} from '#common/domain/booking/booking';
import {LIMITS} from '#common/domain/limits';
import type {Scope} from '#server/db/scope';
import type {Tables} from '#server/db/tables';
import {markSlotsUnderBookings, timeOfSlots} from './occupancy';
import {slotExpiry, type SlotRow} from './tables';

type NewSlot = Omit<SlotRow, 'id' | 'practiceId' | 'queueId' | 'state' | 'expiresAt'>;

const ROWS_AT_ONCE = 250;
const PLACE_DIGITS = LIMITS.slotsInSeries.toString(16).length;

async function inBatches<Item>(
  scope: Scope,
  items: readonly Item[],
  work: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  for (let first = 0; first < items.length; first += ROWS_AT_ONCE) {
    if (first > 0) await scope.letOthersIn();
    await work(items.slice(first, first + ROWS_AT_ONCE));
  }
}

/** Some slots of one queue, by their starts. For a list of ids, SQLite would go through all of the practice's slots. */
export const isAmong =
  (slots: readonly SlotRow[]) =>
  (eb: ExpressionBuilder<Tables, 'slots'>): Expression<SqlBool> =>
    eb.and([
      eb('queueId', '=', slots[0]?.queueId ?? ''),
      eb(
        'start',
        'in',
        slots.map(({start}) => start),
      ),
    ]);

export const deleteSlots = (scope: Scope, slots: readonly SlotRow[]): Promise<void> =>
  inBatches(scope, slots, batch => scope.delete('slots').where(isAmong(batch)).execute());

/** The new slots are in order. Each is free, unless a booking off the grid is there already. */
export async function insertSlots(scope: Scope, queueId: string, added: readonly NewSlot[]): Promise<SlotRow[]> {
  if (added.length === 0) return [];
  // Ids that follow each other fill a few pages of their index; random ones would each rewrite another.
  const idStart = randomUUID().slice(0, -PLACE_DIGITS);
  const slots = await scope.mapInTurns(added, (slot, place): SlotRow => ({
    id: idStart + place.toString(16).padStart(PLACE_DIGITS, '0'),
    practiceId: scope.practice.id,
    queueId,
    state: 'free',
    expiresAt: slotExpiry(endOf(slot)),
    ...slot,
  }));
  await inBatches(scope, slots, async batch => {
    const rows = batch.map(slot => ({...slot, kindIds: slot.kindIds && JSON.stringify(slot.kindIds)}));
    await scope.insert('slots', rows).execute();
    const taken = await markSlotsUnderBookings(scope, timeOfSlots(batch));
    for (const slot of batch) if (taken.has(slot.id)) slot.state = 'booked';
  });
  return slots;
}
