import type {Import} from '#common/contract/imports';
import {found} from '#server/core/refusal';
import {forgetAnswersAbout} from '#server/db/idempotency';
import type {Services} from '#server/core/services';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {informedAmong} from '#server/features/notify';
import {removeCards} from '../appointments/bookingCards';
import {spansByQueue} from '../appointments/bookMany';
import {cancelByPractice, freeTimeOf} from '../appointments/cancel';
import type {BookingRow} from '../appointments/tables';
import {withStates} from '../appointments/ticketLink';
import {batchesOf, pauseAfter} from './batches';
import {importView, updateImport, type ImportRow} from './tables';

/** Each frees its slots, and may have to be told. */
const REMOVED_AT_ONCE = {nothing: 100, reminder: 100, confirmation: 10};

export async function beginTakingBack(scope: Scope, id: string): Promise<Import> {
  const row = found(await scope.findRow('imports', id));
  return row.state === 'taken_back' ? importView(scope, row) : updateImport(scope, row, {state: 'taking_back'});
}

/** A patient who has heard of the booking is told, as of any cancellation. The others go without a trace. */
async function remove(scope: Scope, bookings: BookingRow[], {tell}: ImportRow): Promise<void> {
  const informed = await informedAmong(
    scope,
    bookings.map(({id}) => id),
  );
  const erased: string[] = [];
  for (const booking of bookings) {
    if (informed.has(booking.id)) await cancelByPractice(scope, booking);
    else {
      if (tell === 'confirmation' || booking.reminded) await removeCards(scope, booking);
      erased.push(booking.id);
    }
  }
  if (erased.length > 0) {
    scope.touch('bookings');
    await scope.shared.deleteFrom('bookings').where('id', 'in', erased).execute();
    await forgetAnswersAbout(scope, erased);
  }
  for (const span of spansByQueue(bookings)) await freeTimeOf(scope, span);
}

/** By id alone, since with the practice in the query SQLite would walk all its rows. The ids are the practice's own. */
async function takeBatchBack(scope: Scope, row: ImportRow, batch: Row<'importedRows'>[]): Promise<Import> {
  const ids = batch.map(({id}) => id);
  const bookings = await scope.shared.selectFrom('bookings').selectAll().where('id', 'in', ids).execute();
  const standing = (await withStates(scope, bookings)).filter(({state}) => state !== 'cancelled');
  const untouched = standing.filter(({sequence, state}) => sequence === 0 && state === 'booked');
  if (untouched.length > 0) await remove(scope, untouched, row);

  const kept = standing.filter(booking => !untouched.includes(booking)).map(({id}) => id);
  const gone = ids.filter(id => !kept.includes(id));
  scope.touch('importedRows');
  const {shared} = scope;
  if (kept.length > 0)
    await shared.updateTable('importedRows').set({isSettled: true}).where('id', 'in', kept).execute();
  if (gone.length > 0) await shared.deleteFrom('importedRows').where('id', 'in', gone).execute();
  return updateImport(scope, row, {removed: row.removed + untouched.length, kept: row.kept + kept.length});
}

async function takeNextBack(scope: Scope, id: string): Promise<Import> {
  const row = found(await scope.findRow('imports', id));
  if (row.state !== 'taking_back') return importView(scope, row);
  const most = REMOVED_AT_ONCE[row.tell];
  const open = scope.from('importedRows').selectAll().where('importId', '=', id).where('isSettled', '=', false);
  const [batch] = batchesOf(await open.orderBy('start').limit(most).execute(), most);
  if (batch) return takeBatchBack(scope, row, batch);
  await scope.emit({type: 'removed'});
  return updateImport(scope, row, {state: 'taken_back'});
}

/** In many short transactions. After an interruption, asking again goes on where it stopped. */
export async function takeBack({store, database}: Services, practiceId: string, id: string): Promise<Import> {
  let batches = 0;
  for (;;) {
    const progress = await store.write(practiceId, scope => takeNextBack(scope, id));
    if (progress.state !== 'taking_back') return progress;
    await pauseAfter(++batches, database);
  }
}
