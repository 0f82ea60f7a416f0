import {randomUUID} from 'node:crypto';
import {DEFAULT_BRAND_COLOR} from '../../../src/common/domain/brandColor';
import {COUNTRY_FACTS, type Country} from '../../../src/common/domain/countries';
import {randomCode} from '../../adapters/crypto/randomCode';
import type {Services} from '../../core/services';
import type {Transaction} from '../../core/store';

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
    primaryColor: DEFAULT_BRAND_COLOR,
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
