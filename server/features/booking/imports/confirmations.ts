// What an import tells patients, beyond each visit's own confirmation.
import {runsInto} from '#common/domain/booking/absence';
import {reminderTime} from '#common/domain/booking/booking';
import type {Span} from '#common/domain/forecast/types';
import {DAY, dayOf} from '#common/domain/time';
import type {Events} from '#server/core/events';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {contactOf, isStillToTell, notifyPatient, reachOf, withdrawNews} from '#server/features/notify';
import {isDoctorAbsent} from '../appointments/absentTime';
import type {Details} from '../appointments/book';
import {closedDaysAmong} from '../appointments/bookMany';
import {bookingPages} from '../appointments/queries';

/** As at the desk, one SMS confirms a person's series of visits. A mail is sent for each, with its calendar file. */
export function repeatsAmong<Visit extends Details>(byStart: readonly Visit[]): Set<Visit> {
  const bySms = byStart.filter(({email}) => !email);
  const firsts = new Map(bySms.toReversed().map(visit => [`${visit.phone} ${visit.name}`, visit]));
  const confirmed = new Set(firsts.values());
  return new Set(bySms.filter(visit => !confirmed.has(visit)));
}

/** By booking. By id alone, since with the practice in the query SQLite would walk all its rows. */
async function importIdsOf(scope: Scope, bookings: Row<'bookings'>[]): Promise<Map<string, string>> {
  const ids = bookings.map(({id}) => id);
  const rows = await scope.shared
    .selectFrom('importedRows')
    .select(['id', 'importId'])
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map(({id, importId}) => [id, importId]));
}

/** Makes up for what imports held back from the bookings that `wasHeldBack` picks, where these can now take place. */
async function tellLate(
  scope: Scope,
  {from, until}: Span,
  wasHeldBack: (booking: Row<'bookings'>) => boolean,
): Promise<void> {
  const {timeZone} = scope.practice;
  const imports = (await scope.allRows('imports')).filter(
    ({tell, state}) => tell !== 'nothing' && (state === 'running' || state === 'done'),
  );
  if (imports.length === 0) return;
  const unconfirmed: (Details & Pick<Row<'bookings'>, 'id' | 'start'>)[] = [];
  for await (const page of bookingPages(scope, Math.max(from, scope.now), until)) {
    const held = page.filter(wasHeldBack);
    if (held.length === 0) continue;
    const [closedDays, importIds] = [await closedDaysAmong(scope, held), await importIdsOf(scope, held)];
    for (const booking of held) {
      const {id, start} = booking;
      const tell = imports.find(one => one.id === importIds.get(id))?.tell;
      if (!tell || closedDays.has(dayOf(start, timeZone))) continue;
      await scope.letOthersIn();
      if (booking.remindAt === null)
        await scope.updateRow('bookings', id, {remindAt: reminderTime(start, scope.now, timeZone)});
      if (tell !== 'confirmation' || (await isDoctorAbsent(scope, booking))) continue;
      // Only a patient who can be reached, and has had no message so far.
      if ((await reachOf(scope, id)).state !== 'ready') continue;
      const {phone, email} = (await contactOf(scope, id)) ?? {};
      unconfirmed.push({id, start, phone, email, name: scope.open(booking, 'name')});
    }
  }
  const repeats = repeatsAmong(unconfirmed);
  for (const {id, start} of unconfirmed.filter(visit => !repeats.has(visit))) {
    await scope.letOthersIn();
    await notifyPatient(scope, id, 'confirmed', {at: start});
  }
}

/** A confirmation may wait for days. If its day is closed meanwhile, the booking is as if imported onto that day. */
async function holdBackOnClosedDays(scope: Scope): Promise<void> {
  if (!(await scope.allRows('imports')).some(({tell}) => tell === 'confirmation')) return;
  for await (const page of bookingPages(scope, scope.now)) {
    const unmoved = page.filter(({sequence}) => sequence === 0);
    if (unmoved.length === 0) continue;
    const [closedDays, importIds] = [await closedDaysAmong(scope, unmoved), await importIdsOf(scope, unmoved)];
    for (const {id, start} of unmoved) {
      if (!importIds.has(id) || !closedDays.has(dayOf(start, scope.practice.timeZone))) continue;
      await scope.letOthersIn();
      if (!(await isStillToTell(scope, id, 'confirmed'))) continue;
      await withdrawNews(scope, id, 'confirmed');
      await scope.updateRow('bookings', id, {remindAt: null});
    }
  }
}

export async function followClosedDays(scope: Scope): Promise<void> {
  await holdBackOnClosedDays(scope);
  // An import gives a booking on a closed day no time for its reminder.
  await tellLate(scope, {from: 0, until: Number.MAX_SAFE_INTEGER}, ({remindAt}) => remindAt === null);
}

export const tellAfterAbsence = (scope: Scope, {queueIds, ...span}: Events['absence_ended']): Promise<void> =>
  tellLate(
    scope,
    {...span, from: span.from - DAY},
    booking => queueIds.includes(booking.queueId) && runsInto(booking, [span]),
  );
