import {setImmediate as letOthersRun} from 'node:timers/promises';
import {importProblems, type ImportChoices, type ImportPreview, type SkippedRow} from '#common/contract/imports';
import type {Kind} from '#common/contract/kinds';
import {runsInto} from '#common/domain/booking/absence';
import {SERIES_YEARS_AHEAD} from '#common/domain/booking/series';
import {kindWords} from '#common/domain/booking/starterKinds';
import {queueFor} from '#common/domain/imports/doctors';
import {LEFT_OUT, type SkipReason} from '#common/domain/imports/terms';
import {isSameName} from '#common/domain/input/sameName';
import {STAFF_LANGUAGES} from '#common/domain/languages';
import {DAY, dayOf, iso, type Day} from '#common/domain/time';
import type {Entry} from '#server/adapters/calendarFiles/entries';
import type {ReadFile} from '#server/adapters/calendarFiles/readFile';
import {inFileWorker, UnusableFile} from '#server/adapters/files';
import type {Staff} from '#server/core/caller';
import {found, Refusal} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import type {Scope} from '#server/db/scope';
import {absentSpans} from '../appointments/absentTime';
import {closedDaysOf} from '../holidays/closedDays';
import {listKinds} from '../kinds/kinds';
import {batchesOf, rowsAtOnce} from './batches';
import {ClashCheck, type Candidate} from './clashCheck';

export interface ImportRequest {
  caller: Staff;
  body: Buffer;
  query: ImportChoices;
  services: Services;
  read: <Value>(work: (scope: Scope) => Promise<Value>) => Promise<Value>;
}

/** What importing the file would do now. */
export interface Plan {
  layout: ReadFile['layout'];
  doctors: ImportPreview['doctors'];
  fileKey: string;
  rows: Candidate[];
  skipped: SkippedRow[];
}

async function readFile({caller, body: file, query: choices, read}: ImportRequest): Promise<ReadFile> {
  const setting = await read(async ({now, practice: {timeZone, country}}) => ({now, timeZone, country}));
  const horizon = setting.now + SERIES_YEARS_AHEAD * 366 * DAY;
  const result = await inFileWorker(caller.practiceId, 'readCalendar', () => ({
    file,
    choices,
    horizon,
    ...setting,
  })).catch((error: unknown) => {
    throw error instanceof UnusableFile ? new Refusal(importProblems.import_unreadable) : error;
  });
  if ('refused' in result) throw new Refusal(importProblems[result.refused]);
  return result;
}

async function fromPieces<Item>(pieces: string[]): Promise<Item[]> {
  const items: Item[] = [];
  for (const piece of pieces) {
    items.push(...(JSON.parse(piece) as Item[]));
    await letOthersRun();
  }
  return items;
}

async function doctorsOf(scope: Scope, {calendars}: ReadFile, chosen = ''): Promise<Plan['doctors']> {
  const queues = await scope.allRows('queues');
  const isOnly = calendars.filter(({rows}) => rows > 0).length === 1;
  const ids = chosen.split(',');
  for (const id of ids) if (id && id !== LEFT_OUT) found(queues.find(queue => queue.id === id));
  return calendars.map((one, place) => ({...one, queueId: ids[place] || queueFor(one.calendar, queues, isOnly)}));
}

/** Finds a kind by its name, in any language that an export may have been made in. */
export async function kindFinder(scope: Scope): Promise<(name: string | null) => Kind | null> {
  const kinds = await listKinds(scope);
  const known = new Map<string | null, Kind | null>([[null, null]]);
  const isCalled = (kind: Kind, name: string): boolean =>
    STAFF_LANGUAGES.some(language => isSameName(kindWords(kind, language).name, name));
  return name => {
    if (!known.has(name)) known.set(name, kinds.find(kind => isCalled(kind, name ?? '')) ?? null);
    return known.get(name) ?? null;
  };
}

/** The entries are by start. */
function closedDaysAmong({practice, now}: Scope, entries: Entry[]): Promise<Set<Day>> {
  return closedDaysOf(practice, dayOf(now, practice.timeZone), dayOf(entries.at(-1)?.start ?? now, practice.timeZone));
}

export async function planImport(request: ImportRequest): Promise<Plan> {
  const {caller, query, services} = request;
  const file = await readFile(request);
  const fileKey = services.keys.hash('import', `${caller.practiceId} ${file.digest}`);
  const entries = await fromPieces<Entry>(file.entries);
  const skipped = await fromPieces<SkippedRow>(file.skipped);
  const skip = ({row, start, name, calendar}: Entry, reason: SkipReason): void =>
    void skipped.push({row, reason, start: iso(start), name, calendar});

  return request.read(async scope => {
    const doctors = await doctorsOf(scope, file, query.doctors);
    const queueIds = new Map(doctors.map(({calendar, queueId}) => [calendar, queueId]));
    const kindCalled = await kindFinder(scope);
    const closedDays = await closedDaysAmong(scope, entries);
    const check = new ClashCheck(fileKey, query.clashes === 'squeeze');
    const rows: Candidate[] = [];
    for (const batch of batchesOf(entries, rowsAtOnce(services.database))) {
      const wanted: Candidate[] = [];
      for (const entry of batch) {
        const queueId = queueIds.get(entry.calendar) ?? null;
        if (queueId === LEFT_OUT) skip(entry, 'doctor_left_out');
        else wanted.push({queueId, ...entry});
      }
      const verdicts = wanted.length > 0 ? await check.verdicts(scope, wanted) : [];
      for (const [place, row] of wanted.entries()) {
        const verdict = verdicts[place];
        if (verdict === 'clashing' || verdict === 'duplicate') {
          skip(row, verdict);
          continue;
        }
        if (row.kind && !kindCalled(row.kind)) row.remarks.push('unknown_kind');
        if (row.queueId && runsInto(row, await absentSpans(scope, row.queueId))) row.remarks.push('doctor_absent');
        if (closedDays.has(dayOf(row.start, scope.practice.timeZone))) row.remarks.push('day_closed');
        rows.push(row);
      }
      await scope.letOthersIn();
    }
    return {layout: file.layout, doctors, fileKey, rows, skipped: skipped.sort((a, b) => a.row - b.row)};
  });
}

export function refuseOpenQuestion({layout: {question, ambiguousDate}}: Plan): void {
  if (!question) return;
  const problem = importProblems[question];
  if (question !== 'import_date_order' || !ambiguousDate) throw new Refusal(problem);
  const {row, value} = ambiguousDate;
  throw new Refusal(problem, {message: `Row ${row}, ${value}: ${problem.message}`, details: ambiguousDate});
}

export async function previewOf({layout, doctors, rows, skipped}: Plan): Promise<ImportPreview> {
  const items: ImportPreview['items'] = [];
  for (const row of rows) if (items.push({...row, start: iso(row.start)}) % 2000 === 0) await letOthersRun();
  return {items, skipped, doctors, ...layout};
}
