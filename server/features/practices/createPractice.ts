import {randomInt, randomUUID} from 'node:crypto';
import {COUNTRY_FACTS, type Country} from '../../../src/common/domain/countries';
import {CODE_ALPHABET, CODE_LENGTH} from '../../../src/common/domain/practiceCode';
import type {Services} from '../../core/services';
import type {Transaction} from '../../core/store';

const DEFAULT_COLOR = '#00668C';

export const randomCode = (length = CODE_LENGTH): string =>
  Array.from({length}, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export async function insertPractice(
  {keys}: Services,
  {db, now}: Transaction,
  details: {name: string; country: Country; city: string},
): Promise<string> {
  const id = randomUUID();
  const row = {
    ...details,
    id,
    timeZone: COUNTRY_FACTS[details.country].timeZone,
    wrappedKey: keys.newPracticeKey(id),
    rev: 0,
    primaryColor: DEFAULT_COLOR,
    createdAt: now,
  };
  for (;;) {
    const inserted = await db
      .insertInto('practices')
      .values({...row, code: randomCode()})
      .onConflict(conflict => conflict.column('code').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (inserted) return id;
  }
}
