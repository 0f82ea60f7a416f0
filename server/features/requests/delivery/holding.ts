import {requestProblems, type Deliver} from '#common/contract/requests';
import {
  deliveryWhenOpen,
  heldDelivery,
  LONGEST_HOLD,
  offeredDelivery,
  type Delivery,
} from '#common/domain/requests/delivery';
import {RETENTION, type Instant} from '#common/domain/time';
import {Refusal} from '#server/core/refusal';
import {cached} from '#server/db/cached';
import {keptFor} from '#server/db/retention';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {openingsOf} from './openings';

type Schedule = Pick<Row<'requests'>, 'hold' | 'deliverAt' | 'expiresAt'>;

const requestExpiry = keptFor(RETENTION);

export const isHeld = (scope: Scope, {deliverAt}: Pick<Schedule, 'deliverAt'>): boolean => deliverAt > scope.now;

const schedule = (hold: Schedule['hold'], deliverAt: Instant): Schedule => ({
  hold,
  deliverAt,
  expiresAt: requestExpiry(deliverAt),
});

/** Without a known opening it waits for staff, and is delivered after 7 days at the latest. */
const heldSchedule = ({deliverAt}: Delivery, sentAt: Instant): Schedule =>
  deliverAt === null ? schedule('activity', sentAt + LONGEST_HOLD) : schedule('opening', deliverAt);

/** For a record that is sent now. */
export async function scheduleFor(scope: Scope, deliver: Deliver): Promise<Schedule> {
  if (!deliver || deliver === 'now') return schedule(null, scope.now);
  const delivery = (deliver === 'auto' ? offeredDelivery : deliveryWhenOpen)(await openingsOf(scope), scope.now);
  if (delivery.mode === 'closed') throw new Refusal(requestProblems.closed_too_long);
  return delivery.mode === 'now' ? schedule(null, scope.now) : heldSchedule(delivery, scope.now);
}

const heldThisMinute = cached(scope =>
  scope.from('requests').select(['id', 'hold', 'createdAt', 'deliverAt']).where('deliverAt', '>', scope.now).execute(),
);

const heldRows = async (scope: Scope): Promise<Pick<Row<'requests'>, 'id' | 'hold' | 'createdAt' | 'deliverAt'>[]> =>
  (await heldThisMinute(scope)).filter(row => isHeld(scope, row));

export async function deliverHeld(scope: Scope): Promise<number> {
  const held = await heldRows(scope);
  for (const {id, hold} of held) {
    await scope.letOthersIn();
    await scope.updateRow('requests', id, schedule(hold, scope.now));
  }
  return held.length;
}

/** Staff have acted, which may have changed the opening hours, and which delivers what waited for them. */
export async function replanHeld(scope: Scope): Promise<void> {
  const held = await heldRows(scope);
  if (held.length === 0) return;
  const openings = await openingsOf(scope);
  for (const {id, hold, createdAt, deliverAt} of held) {
    await scope.letOthersIn();
    const delivery = heldDelivery(openings, createdAt, scope.now);
    // Where it could not wait for the next opening any more, those who have just closed the practice are its last readers.
    const next = ['now', 'closed'].includes(delivery.mode)
      ? schedule(hold, scope.now)
      : heldSchedule(delivery, createdAt);
    if (next.deliverAt !== deliverAt || next.hold !== hold) await scope.updateRow('requests', id, next);
  }
}
