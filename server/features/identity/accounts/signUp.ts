import type {Db} from '#server/db/tables';

const NAME = 'signUp';

export async function isSignUpOpen(db: Db): Promise<boolean> {
  const setting = await db.selectFrom('serverSettings').select('value').where('name', '=', NAME).executeTakeFirst();
  return setting?.value !== 'closed';
}

export async function setSignUpOpen(db: Db, open: boolean): Promise<void> {
  const value = open ? 'open' : 'closed';
  await db
    .insertInto('serverSettings')
    .values({name: NAME, value})
    .onConflict(conflict => conflict.column('name').doUpdateSet({value}))
    .execute();
}
