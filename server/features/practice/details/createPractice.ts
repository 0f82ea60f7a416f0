import {randomUUID} from 'node:crypto';
import {DEFAULT_BRAND_COLOR} from '#common/domain/practice/brandColor';
import {COUNTRY_FACTS, type Country} from '#common/domain/practice/countries';
import {randomCode} from '#server/adapters/crypto/randomCode';
import type {Services} from '#server/core/services';
import type {Transaction} from '#server/db/store';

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
