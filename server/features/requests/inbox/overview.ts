import {INBOX_FILTERS, INBOX_PAGE, type InboxFilter, type InboxSummary} from '#common/contract/inbox';
import {asksForActivity, nextWorkday} from '#common/domain/requests/delivery';
import {INBOX_KINDS, type InboxKind} from '#common/domain/requests/kinds';
import {waitsForPatient} from '#common/domain/requests/status';
import {isoOrNull, MINUTE, queueDayEnd, queueDayOf} from '#common/domain/time';
import {cached} from '#server/db/cached';
import type {Scope} from '#server/db/scope';
import {isHeld} from '../delivery/holding';
import {openingsOf} from '../delivery/openings';
import type {RequestRow} from '../records/rows';

const MOST_NEWS = 20;
const NEWS_LASTS = 5 * MINUTE;

const PLAIN = [
  ...['id', 'kind', 'state', 'takenBy', 'withDoctor', 'cardNeeded', 'lastQuestion'],
  ...['hold', 'deliverAt', 'expiresAt'],
] as const;
type Entry = Pick<RequestRow, (typeof PLAIN)[number]>;

/** Nothing sealed, so that counting thousands decrypts nothing. Every desk and filter shares it. */
const entriesOf = cached(scope => scope.from('requests').select(PLAIN).orderBy('deliverAt').orderBy('rev').execute());

const MATCHES: Record<InboxFilter, (entry: Entry, accountId: string) => boolean> = {
  open: ({state}) => state === 'open',
  mine: ({state, takenBy}, accountId) => state === 'open' && takenBy === accountId,
  doctor: ({state, withDoctor}) => state === 'open' && withDoctor,
  waiting: ({state, cardNeeded, lastQuestion}) =>
    waitsForPatient({state, cardNeeded, awaitsReply: lastQuestion === 'asked'}),
  done: ({state}) => state !== 'open',
};

/** Open ones come in the order in which they expire, so a new one never moves the rows above it. */
export async function pageOf(
  scope: Scope,
  accountId: string,
  {filter = 'open', kind, page = 0}: {filter?: InboxFilter; kind?: InboxKind; page?: number},
): Promise<RequestRow[]> {
  const matching = (await entriesOf(scope)).filter(
    entry => !isHeld(scope, entry) && (kind ?? entry.kind) === entry.kind && MATCHES[filter](entry, accountId),
  );
  if (filter === 'done') matching.reverse();
  const rows: RequestRow[] = [];
  for (const {id} of matching.slice(page * INBOX_PAGE, (page + 1) * INBOX_PAGE)) {
    rows.push(...(await scope.rowsWhere('requests', 'id', id)));
  }
  return rows;
}

export async function summaryOf(scope: Scope, accountId: string): Promise<InboxSummary> {
  const {timeZone} = scope.practice;
  const entries = await entriesOf(scope);
  const held = entries.filter(entry => isHeld(scope, entry));
  const delivered = entries.filter(entry => !isHeld(scope, entry));
  const openings = await openingsOf(scope);
  const nextWorkdayAt = nextWorkday(openings, queueDayEnd(queueDayOf(scope.now, timeZone), timeZone));
  const kinds = INBOX_KINDS.map(kind => {
    const ofKind = delivered.filter(entry => entry.kind === kind);
    const counts = INBOX_FILTERS.map(filter => [filter, ofKind.filter(one => MATCHES[filter](one, accountId)).length]);
    return {
      kind,
      counts: Object.fromEntries(counts) as Record<InboxFilter, number>,
      expiring: ofKind.filter(({state, expiresAt}) => state === 'open' && expiresAt <= (nextWorkdayAt ?? Infinity))
        .length,
      held: held.filter(entry => entry.kind === kind).length,
    };
  });
  return {
    kinds,
    deliverAt: isoOrNull(held.find(({hold}) => hold === 'opening')?.deliverAt ?? null),
    nextWorkdayAt: isoOrNull(nextWorkdayAt),
    asksForActivity: asksForActivity(openings, scope.now),
    latestNews: [
      ...delivered
        .filter(({deliverAt}) => deliverAt > scope.now - NEWS_LASTS)
        .map(({id}) => id)
        .slice(-MOST_NEWS),
      ...delivered
        .filter(({lastQuestion}) => lastQuestion === 'replied')
        .map(({id}) => `${id}/reply`)
        .slice(-MOST_NEWS),
    ],
  };
}
