import {randomUUID} from 'node:crypto';
import {importProblems, type Import} from '#common/contract/imports';
import {endOf} from '#common/domain/booking/booking';
import type {Telling} from '#common/domain/imports/terms';
import type {Language} from '#common/domain/languages';
import {found, Refusal} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import type {Scope} from '#server/db/scope';
import {refuseTooManyBookings} from '../appointments/bookingLimit';
import {bookMany} from '../appointments/bookMany';
import {bookingExpiry} from '../appointments/tables';
import {batchesOf, pauseAfter, rowsAtOnce} from './batches';
import {ClashCheck, type Candidate} from './clashCheck';
import {repeatsAmong} from './confirmations';
import {kindFinder, type Plan} from './plan';
import {importView, updateImport, type ImportRow} from './tables';

/** Each confirmation takes a dozen queries. */
const CONFIRMED_AT_ONCE = 10;

export async function beginImport(scope: Scope, {rows, layout, fileKey}: Plan, tell: Telling): Promise<Import> {
  if (rows.some(({queueId}) => !queueId)) throw new Refusal(importProblems.import_doctor_unknown);
  await refuseTooManyBookings(scope, rows.length);
  const {now, rev} = scope;
  const row: ImportRow = {
    id: randomUUID(),
    practiceId: scope.practice.id,
    fileKey,
    format: layout.format,
    tell,
    state: 'running',
    total: rows.length,
    added: 0,
    removed: 0,
    kept: 0,
    position: rev,
    createdAt: now,
    changedAt: now,
    expiresAt: bookingExpiry(rows.reduce((last, one) => Math.max(last, endOf(one)), now)),
  };
  await scope.insertRow('imports', row);
  return importView(scope, row);
}

/** Checks again, now under the practice's lock: somebody may have booked or imported since the plan was made. */
async function addBatch(
  scope: Scope,
  running: ImportRow,
  batch: Candidate[],
  check: ClashCheck,
  {repeats, language}: {repeats: ReadonlySet<Candidate>; language: Language},
): Promise<Import> {
  const verdicts = await check.verdicts(scope, batch);
  const [kindCalled, queues] = [await kindFinder(scope), await scope.allRows('queues')];
  const visits = batch.flatMap((row, place) => {
    const [verdict, queue] = [verdicts[place], queues.find(({id}) => id === row.queueId)];
    if (!queue || verdict === 'clashing' || verdict === 'duplicate') return [];
    return {
      ...row,
      queueId: queue.id,
      kind: kindCalled(row.kind),
      squeezed: verdict === 'squeezed',
      isRepeat: repeats.has(row),
    };
  });
  if (visits.length === 0) return updateImport(scope, running, {});
  const bookings = await bookMany(scope, visits, running.tell, language);
  const rows = bookings.map(({id, start, expiresAt}, place) => {
    check.ownIds.add(id);
    return {id, bookingId: id, importId: running.id, row: visits[place]?.row ?? 0, start, isSettled: false, expiresAt};
  });
  await scope.insertRows('importedRows', rows);
  return updateImport(scope, running, {added: running.added + rows.length});
}

/** In many short transactions, so that nobody waits for it. It stops if it is taken back meanwhile. */
export async function runImport(
  {store, database}: Services,
  practiceId: string,
  {id, tell}: Import,
  {rows, fileKey}: Plan,
  {squeezes, language}: {squeezes: boolean; language: Language},
): Promise<Import> {
  const step = (work: (scope: Scope, running: ImportRow) => Promise<Import>): Promise<Import> =>
    store.write(practiceId, async scope => {
      const row = found(await scope.findRow('imports', id));
      return row.state === 'running' ? work(scope, row) : importView(scope, row);
    });
  const check = new ClashCheck(fileKey, squeezes);
  const isHeldBack = ({remarks}: Candidate): boolean =>
    remarks.includes('day_closed') || remarks.includes('doctor_absent');
  const repeats = repeatsAmong(tell === 'confirmation' ? rows.filter(row => !isHeldBack(row)) : []);
  let batches = 0;
  for (const batch of batchesOf(rows, tell === 'confirmation' ? CONFIRMED_AT_ONCE : rowsAtOnce(database))) {
    const progress = await step((scope, running) => addBatch(scope, running, batch, check, {repeats, language}));
    if (progress.state !== 'running') return progress;
    await pauseAfter(++batches, database);
  }
  return step((scope, running) => updateImport(scope, running, {state: 'done'}));
}
