import type {Language} from '#common/domain/languages';
import type {RecordKind} from '#common/domain/practice/personalLink';
import type {Day, Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {answerCardOf} from './answerCards';

/** What the record itself knows of its patient. It is read from there each time, so no copy can go out of date. */
export interface RecordFacts {
  deviceRef: string | null;
  language: Language | null;
  phone: string | null;
  birthDate: Day | null;
  expiresAt: Instant;
}

const factsOf = (
  {deviceRef, language, expiresAt}: Omit<RecordFacts, 'phone' | 'birthDate'>,
  {phone, birthDate}: Pick<RecordFacts, 'phone' | 'birthDate'>,
): RecordFacts => ({deviceRef, language, expiresAt, phone, birthDate});

/** Undefined once the record has expired, and with a request its answer too. */
export const FACTS_OF: Record<RecordKind, (scope: Scope, id: string) => Promise<RecordFacts | undefined>> = {
  async ticket(scope, id) {
    const row = (await scope.allRows('tickets')).find(ticket => ticket.id === id);
    return row && factsOf(row, scope.open(row, 'details'));
  },
  async booking(scope, id) {
    const row = await scope.findRow('bookings', id);
    return row && factsOf(row, {phone: scope.open(row, 'phone'), birthDate: scope.open(row, 'birthDate')});
  },
  async request(scope, id) {
    const request = scope.from('requests').select(['id', 'deviceRef', 'language', 'content', 'expiresAt']);
    const row = await request.where('id', '=', id).executeTakeFirst();
    if (row) return factsOf(row, scope.open(row, 'content'));
    const card = await answerCardOf(scope, id);
    return card && {...card, language: null, phone: null, birthDate: card.birthDate ?? null};
  },
};
