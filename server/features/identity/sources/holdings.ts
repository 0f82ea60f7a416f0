// What one source holds of a practice now.
import {endOf} from '#common/domain/booking/booking';
import type {Share} from '#common/domain/practice/shares';
import {isUnfinished} from '#common/domain/requests/status';
import type {Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';

const COLUMNS = {
  tickets: ['id', 'deviceRef', 'state', 'persons', 'dayEndsAt'],
  bookings: ['id', 'deviceRef', 'state', 'start', 'minutes'],
  messages: ['id', 'deviceRef', 'threadId'],
  requests: ['id', 'deviceRef', 'kind', 'state', 'read'],
  uploads: ['id', 'deviceRef'],
} as const;

export type SentTable = keyof typeof COLUMNS;
export type Sent<Table extends SentTable> = Pick<Row<Table>, (typeof COLUMNS)[Table][number] & keyof Row<Table>> & {
  originAt: Instant | null;
};

/** The unexpired records of one table that came from this source. */
export async function sentFrom<Table extends SentTable>(
  scope: Scope,
  sourceRef: string,
  table: Table,
): Promise<Sent<Table>[]> {
  // Kysely cannot type a table that is only known at run time, so `uploads` stands for any.
  const records = scope.from(table as 'uploads').select(COLUMNS[table as 'uploads']);
  const origins = scope.from('origins').where('sourceRef', '=', sourceRef);
  const rows = await origins
    .innerJoin(records.as('record'), 'record.id', 'origins.id')
    .selectAll('record')
    .select('origins.createdAt as originAt')
    .execute();
  return rows as Sent<Table>[];
}

export const holdsPlace = ({now}: Scope, {state, dayEndsAt}: Pick<Row<'tickets'>, 'state' | 'dayEndsAt'>): boolean =>
  (state === 'waiting' || state === 'called') && dayEndsAt > now;

export const holdsTime = ({now}: Scope, booking: Pick<Row<'bookings'>, 'state' | 'start' | 'minutes'>): boolean =>
  booking.state === 'booked' && endOf(booking) > now;

export const HELD: Record<keyof Share, (scope: Scope, sourceRef: string) => Promise<number>> = {
  persons: async (scope, sourceRef) =>
    (await sentFrom(scope, sourceRef, 'tickets'))
      .filter(ticket => holdsPlace(scope, ticket))
      .reduce((sum, {persons}) => sum + persons, 0),
  tickets: async (scope, sourceRef) => (await sentFrom(scope, sourceRef, 'tickets')).length,
  bookings: async (scope, sourceRef) =>
    (await sentFrom(scope, sourceRef, 'bookings')).filter(booking => holdsTime(scope, booking)).length,
  conversations: async (scope, sourceRef) =>
    new Set((await sentFrom(scope, sourceRef, 'messages')).map(({threadId}) => threadId)).size +
    (await sentFrom(scope, sourceRef, 'requests')).filter(isUnfinished).length,
  messages: async (scope, sourceRef) => (await sentFrom(scope, sourceRef, 'messages')).length,
  uploads: async (scope, sourceRef) => (await sentFrom(scope, sourceRef, 'uploads')).length,
};
